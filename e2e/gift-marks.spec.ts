import { expect } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import { textbox } from "./support/lists";

test("a renamed purchase is marked on the list, with its note, and keeps its title in My claims", async ({
  circle: { ann, bo },
  open,
}) => {
  const scarf = await ann.addWish({ title: "Scarf", note: "Size M" });
  await bo.claim(scarf, { purchased: true });
  const page = await open(bo, `/lists/${ann.id}`);
  await ann.call("PATCH", `/items/${scarf.id}`, { title: "Bicycle" });
  const row = button(page, /^Bicycle,/);
  await expect(row).toContainText("Changed");
  await expect(row.getByText("Size M")).toBeInViewport({ ratio: 1 });
  await row.click();
  await expect(page.getByText("You purchased “Scarf”. The wish now says “Bicycle”.")).toBeVisible();

  await page.goto("/claims");
  await expect(button(page, "Details of Scarf, Changed, Now “Bicycle”")).toBeVisible();
});

test("the idea form warns of a claimed wish of the same name", async ({ circle: { ann, bo, cy }, open }) => {
  await bo.claim(await ann.addWish("Headphones"));
  const page = await open(cy, `/lists/${ann.id}`);
  await button(page, /^Add idea/).click();
  await textbox(page, "Title").fill("headphones");
  await expect(page.getByText("The wish “Headphones” is already claimed.")).toBeVisible();
});

test("a wish for the other parent's group does not read Private until it is made so", async ({
  circle: { ann, bo },
  person,
  open,
}) => {
  const kit = await ann.addChild("Kit");
  await ann.call("PUT", `/children/${kit.id}/parents/${bo.id}`);
  const gran = await person("Gran");
  const inLaws = await ann.createGroup("In-laws", [gran]);
  await ann.addWish({ title: "Kite", groupIds: [inLaws.id] }, kit);

  const page = await open(bo, `/lists/${kit.id}`);
  await button(page, /^Kite, Other parent's group/).click();
  await button(page, "Edit wish").click();
  await expect(page.getByRole("checkbox", { name: "Other parent's group" })).toBeChecked();
  await page.getByRole("radio", { name: "Private" }).click();
  await button(page, "Save").click();
  await expect(button(page, /^Kite, Private/)).toBeVisible();
  expect((await gran.listOf(kit)).items).toEqual([]);
});
