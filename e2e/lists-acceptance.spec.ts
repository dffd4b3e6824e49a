// Checks 1 to 3 are steps of three-browsers.spec.ts.
import { expect, expectAccessible } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import { addWishes, chip, claimFirstTime, wishRow } from "./support/lists";

test("acceptance check 4: a parent sees who claimed a child's wish", async ({
  circle: { ann, bo },
  open,
}) => {
  const kit = await ann.addChild("Kit");
  await ann.addWish("Kite", kit);
  const giver = await open(bo, `/lists/${kit.id}`);
  await button(giver, "Claim Kite").click();
  await expect(giver.getByText("Kit's parents always see your name.")).toBeVisible();
  await button(giver, "Claim anonymously").click();

  const parent = await open(ann, "/my-list");
  await chip(parent, "Kit").click();
  await expect(parent.getByText("Claimed by Bo", { exact: true })).toBeVisible();
  await expectAccessible(parent);
});

test("acceptance check 5: a claim from a stale screen is refused", async ({
  circle: { ann, bo, cy, annsList },
  open,
  expectFailure,
}) => {
  const mug = await ann.addWish("Blue mug");
  const page = await open(cy, annsList, { signals: false });
  await expect(button(page, "Claim Blue mug")).toBeVisible();
  await bo.claim(mug);

  expectFailure(409, "/claim");
  await claimFirstTime(page, "Blue mug");
  await expect(page.getByRole("alert")).toHaveText("“Blue mug”: Already claimed");
  await expect(wishRow(page, "Blue mug")).toContainText("Claimed by Bo");
});

test("acceptance check 9: a second nudge is refused", async ({
  circle: { ann, bo, annsList },
  open,
  expectFailure,
}) => {
  await ann.addWish("Blue mug");
  const page = await open(bo, annsList);
  await button(page, "Nudge").click();
  await expect(page.getByRole("alert")).toHaveText("Your nudge is waiting for Ann in Gift List");
  expectFailure(409, "/nudge");
  await button(page, "Nudge").click();
  await expect(page.getByRole("alert")).toHaveText("Already nudged recently.");

  await addWishes(ann, ["Scarf", "Atlas"]);
  await expect(wishRow(page, "Atlas")).toBeVisible();
  await expect(button(page, "Nudge")).toBeDisabled();
  await expect(page.getByText("when a list has fewer than 3")).toBeVisible();
});

test("Nudge is in view above a sparse list that ideas have made long", async ({
  circle: { ann, bo, annsList },
  open,
}) => {
  for (let nth = 1; nth <= 15; nth += 1) await bo.addIdea(`Idea ${nth}`, ann);
  const page = await open(bo, annsList, { size: "smallPhone" });
  await expect(button(page, "Nudge")).toBeInViewport();
  await button(page, "Nudge").click();
  await expect(page.getByRole("alert")).toHaveText("Your nudge is waiting for Ann in Gift List");
});
