import { expect, expectAccessible } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import { addWishes, chip, claimFirstTime, goWithoutSignals, wishRow } from "./support/lists";

test("acceptance checks 1 to 3: who sees a claim", async ({ circle: { ann, bo, cy, annsList }, open }) => {
  await ann.addWish("Blue mug");
  const bosPage = await open(bo, annsList);

  await test.step("acceptance check 1: a claim is hidden from the owner", async () => {
    await button(bosPage, "Claim Blue mug").click();
    await expect(bosPage.getByRole("dialog")).toContainText(
      "Ann won't see your claim. Other givers will, in any group.",
    );
    await expectAccessible(bosPage);
    await button(bosPage, "Claim with my name").click();
    await expect(wishRow(bosPage, "Blue mug")).toContainText("Claimed by you");

    // Her own tab, and the address that givers use, also with a filter added.
    const owner = await open(ann, "about:blank");
    for (const path of ["/my-list", annsList, `${annsList}?view=giver&filter=claimed`]) {
      await owner.goto(path);
      await expect(wishRow(owner, "Blue mug")).toHaveAccessibleName("Blue mug");
      expect(await owner.getByRole("main").ariaSnapshot()).not.toMatch(/claim|available|purchased|\bBo\b/i);
    }
  });

  const cysPage = await open(cy, annsList);

  await test.step("acceptance check 2: a named claim is visible to others", async () => {
    await expect(cysPage.getByText("Claimed by Bo", { exact: true })).toBeVisible();
    await expect(button(cysPage, "Claim Blue mug")).toBeHidden();
    await expectAccessible(cysPage);
  });

  await test.step("acceptance check 3: an anonymous claim shows no name", async () => {
    await ann.addWish("Scarf");
    await claimFirstTime(cysPage, "Scarf", "anonymous");
    await expect(bosPage.getByText("Claimed", { exact: true })).toBeVisible();
    await expect(wishRow(bosPage, "Scarf")).toHaveAccessibleName("Scarf, Claimed anonymously");
    await wishRow(bosPage, "Scarf").click();
    await expect(bosPage.getByRole("dialog").getByRole("img", { name: "Claimed anonymously" })).toBeVisible();
    await expect(bosPage.getByText(/\bCy\b/).filter({ visible: true })).toHaveCount(0);
  });
});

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
  const page = await open(cy, "about:blank");
  await goWithoutSignals(page, annsList);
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
