import { expect } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { claimFirstTime, wishRow } from "./support/lists";

test("a couple give together, and then take some of several in one tap", async ({
  circle: { ann, bo, cy, annsList },
  open,
}) => {
  await ann.addWish("Bike");
  const plates = await ann.addWish({ title: "Plates", quantity: 4 });
  const claims = async () => (await cy.listOf(ann)).items.map(({ claim }) => claim);
  const page = await open(bo, annsList);

  await claimFirstTime(page, "Bike");
  await wishRow(page, "Bike").click();
  await button(page, /^Give together/).click();
  await expect(button(page, "Give with Ann")).toHaveCount(0);
  await button(page, "Give with Cy").click();
  await control(page, "switch", /^Usually give with Cy/).click();
  await control(page, "switch", /^Let others join/).click();
  // Closing the sheet saves the note.
  await page.getByLabel("Note for other givers").fill("Ordered the blue one");
  await page.keyboard.press("Escape");
  await expect(wishRow(page, "Bike")).toContainText("Claimed by you and Cy");
  await expect.poll(claims).toMatchObject([{ mine: true, open: true, note: "Ordered the blue one" }, null]);

  await button(page, "Claim Plates").click();
  await expect(page.getByText("You claimed 1 of “Plates” with Cy")).toBeVisible();
  await button(page, "Undo").click();
  await expect.poll(async () => (await claims())[1]).toBeNull();

  await cy.call("PUT", `/items/${plates.id}/claim/share`, { anonymous: false, count: 2 });
  await expect(wishRow(page, "Plates")).toContainText("2 of 4 left");
  await button(page, "Claim Plates").click();
  await wishRow(page, "Plates").click();
  await button(page, "One more").click();
  await expect(button(page, "One more")).toBeDisabled();
  await expect.poll(async () => (await claims())[1]?.givers.map(({ count }) => count)).toEqual([2, 2]);
});

test("the editor takes how many", async ({ circle: { ann }, open }) => {
  const { id } = await ann.addWish({ title: "Socks", quantity: 3 });
  const page = await open(ann, `/wish?ownerId=${ann.id}&itemId=${id}`);
  await expect(control(page, "textbox", "How many")).toHaveValue("3");
  await button(page, "Any number").click();
  await button(page, "Save").click();
  await expect(wishRow(page, "Socks")).toContainText("Any number");
});
