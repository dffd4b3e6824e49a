import { expect, expectAccessible, test } from "../support";
import { button } from "../support/controls";
import { card, dialog, heading, shown } from "./steps";

test("a parent adds a child to chosen groups, opens their list, edits and deletes them", async ({
  person,
  open,
  allowFailure,
}) => {
  const [pat, ann, bo] = [await person("Pat"), await person("Ann"), await person("Bo")];
  const family = await pat.createGroup("Family", [ann]);
  await pat.createGroup("Work", [bo]);
  const annPage = await open(ann, `/groups/${family.id}`);

  const page = await open(pat, "/children");
  await button(page, "Add a child").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Kit");
  await page.getByRole("checkbox", { name: "Work", checked: true }).click();
  await expectAccessible(page);
  await button(page, "Add child").click();
  await expect(card(annPage, "Kit")).toBeVisible();
  expect(await bo.call("GET", "/people")).toMatchObject({ people: [{ name: "Pat" }] });
  await expect(shown(page, /^Shown in Family$/)).toBeVisible();
  await expect(shown(page, "Not shown in Work")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Open list of Kit").click();
  await expect(shown(page, "Add your first wish")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Edit Kit").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Kitty");
  await page.getByRole("checkbox", { name: "Work", checked: false }).click();
  await button(page, "Save").click();
  await expect(shown(page, "Shown in Family and Work")).toBeVisible();
  await expect(card(annPage, "Kitty")).toBeVisible();

  // The signal may refetch the list before its screen has closed.
  allowFailure(404, "/lists/");
  await button(page, "Delete Kitty").click();
  await button(dialog(page, "Delete Kitty's profile?"), "Delete").click();
  await expect(heading(page, "Keep a list for a child")).toBeVisible();
  await expect(card(annPage, "Kitty")).toHaveCount(0);
});

test("co-parents are added with a warning, removed only by the first, and can step down", async ({
  person,
  open,
}) => {
  const [pat, sam, cy] = [await person("Pat"), await person("Sam"), await person("Cy")];
  await pat.createGroup("Family", [sam, cy]);
  const kit = await pat.addChild("Kit");
  const page = await open(pat, `/child?childId=${kit.id}`);
  await expect(heading(page, "Parents")).toBeVisible();
  await expect(button(page, "Step down")).toHaveCount(0);

  for (const name of ["Sam", "Cy"]) {
    await button(page, "Add a co-parent").click();
    await button(page, `${name}, Family`).click();
    await expect(dialog(page, `Make ${name} a co-parent?`)).toContainText("even anonymous ones");
    await button(page, "Add co-parent").click();
    await expect(button(page, `Remove ${name}`)).toBeVisible();
  }
  await expectAccessible(page);

  const samPage = await open(sam, "/children");
  await expect(shown(samPage, "Managed with Pat and Cy")).toBeVisible();
  await button(samPage, "Edit Kit").click();
  await expect(shown(samPage, "Only Pat can remove a parent")).toBeVisible();
  await expect(button(samPage, /^Remove/)).toHaveCount(0);
  await button(samPage, "Step down").click();
  await button(dialog(samPage, "Step down as a parent?"), "Step down").click();
  await expect(heading(samPage, "Keep a list for a child")).toBeVisible();

  await button(page, "Remove Cy").click();
  await button(page, "Remove").click();
  await expect(button(page, /^(Remove|Step down)/)).toHaveCount(0);
  expect(await pat.call("GET", "/children")).toMatchObject({ children: [{ parentIds: [pat.id] }] });
});

test("two would-be co-parents named Sam can be told apart", async ({ person, open }) => {
  const [pat, sam, otherSam] = [await person("Pat"), await person("Sam"), await person("Sam")];
  await otherSam.addChild("Lou");
  await pat.createGroup("Family", [sam, otherSam]);
  const page = await open(pat, `/child?childId=${(await pat.addChild("Kit")).id}`);
  await button(page, "Add a co-parent").click();
  await expect(button(page, /^Sam, Family Joined/)).toHaveCount(2);
  await expect(button(page, /Parent of Lou$/)).toHaveCount(1);
});

test("a birthday typed in Auckland is the same day in Los Angeles", async ({ person, open }) => {
  const pat = await person("Pat");
  const auckland = await open(pat, "/child", { timezoneId: "Pacific/Auckland" });
  await auckland.getByRole("textbox", { name: "Name" }).fill("Kit");
  await auckland.getByRole("textbox", { name: "Birthday" }).fill("2015-12-09");
  await button(auckland, "Add child").click();
  await expect(shown(auckland, "Born 9 December 2015")).toBeVisible();

  const losAngeles = await open(pat, "/children", { timezoneId: "America/Los_Angeles" });
  await expect(shown(losAngeles, "Born 9 December 2015")).toBeVisible();
});
