import { expect } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import { addWishes, chip, claimFirstTime, holdThenFail, loseNextReply, wishRow } from "./support/lists";

test("rows keep their place and size when claimed, also under Available", async ({
  circle: { ann, bo, cy, annsList },
  open,
}) => {
  const titles = ["Blue mug", "A scarf whose title is long enough to wrap", "Atlas", "Kite"];
  await ann.addWish({ title: titles[0]!, priceText: "£12", note: "The large one" });
  await addWishes(ann, titles.slice(1));
  const { items } = await ann.listOf(ann);
  const page = await open(bo, annsList);
  await chip(page, "Available").click();
  const boxes = () => Promise.all(titles.map((title) => wishRow(page, title).boundingBox()));
  const before = await boxes();

  await claimFirstTime(page, "Blue mug");
  await button(page, "Claim Atlas").click();
  await cy.claim(items[1]!, { purchased: true });
  await expect(page.getByText("Claimed by you")).toHaveCount(2);
  await expect(page.getByText("Claimed by Cy")).toBeVisible();
  expect(await boxes()).toEqual(before);

  await chip(page, "Available").click();
  await expect(page.getByText(/^Claimed by/)).toHaveCount(0);
  await expect(wishRow(page, "Kite")).toBeVisible();
});

test("on the smallest phone, a purchased gift still says who claimed it", async ({
  circle: { ann, bo, cy, annsList },
  open,
}) => {
  await cy.call("PATCH", "/me", { displayName: "Grandma Rose" });
  await cy.claim(await ann.addWish("Blue mug"), { purchased: true });
  const row = wishRow(await open(bo, annsList, { size: "smallPhone" }), "Blue mug");
  await expect(row).toContainText("Purchased");
  const badge = row.getByText("Claimed by Grandma Rose");
  expect(await badge.evaluate((words) => words.scrollWidth - words.clientWidth)).toBe(0);
});

test("an unclaim on a list is undone as it was", async ({ circle: { ann, bo, annsList }, open }) => {
  await bo.claim(await ann.addWish("Blue mug"), { anonymous: true });
  const page = await open(bo, annsList);
  await wishRow(page, "Blue mug").click();
  await button(page, "Unclaim").click();
  await button(page, "Undo").click();
  await expect.poll(async () => (await bo.listOf(ann)).items[0]?.claim).toMatchObject({ anonymous: true });
});

test("a claim whose reply is lost turns out to be mine", async ({
  circle: { ann, bo, annsList },
  open,
  expectFailure,
}) => {
  await ann.addWish("Blue mug");
  const page = await open(bo, annsList, { signals: false });
  await loseNextReply(page, "**/claim");
  expectFailure("network");
  await claimFirstTime(page, "Blue mug");

  await expect(button(page, "Retry")).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
  await button(page, "Retry").click();
  await expect(page.getByRole("alert")).toContainText("You claimed “Blue mug”");
  await expect(wishRow(page, "Blue mug")).toContainText("Claimed by you");
});

test("purchased shows at once, and rolls back when the server fails", async ({
  circle: { ann, bo, annsList },
  open,
  expectFailure,
}) => {
  await bo.claim(await ann.addWish("Blue mug"));
  const page = await open(bo, annsList);
  const purchased = page.getByRole("checkbox", { name: "Blue mug purchased" });
  const fail = await holdThenFail(page, "**/claim");
  expectFailure(500, "/claim");

  await purchased.press("Space");
  await expect(purchased).toBeChecked();
  fail();
  await expect(purchased).not.toBeChecked();
  await button(page, "Retry").click();
  await expect.poll(async () => (await bo.listOf(ann)).items[0]?.claim?.status).toBe("purchased");
  await expect(purchased).toBeChecked();
});

test("a list goes when its viewer is removed from the group", async ({
  circle: { ann, bo, group, annsList },
  open,
  expectFailure,
}) => {
  await ann.addWish("Blue mug");
  const page = await open(bo, annsList);
  await wishRow(page, "Blue mug").click();
  expectFailure(404);
  await ann.call("DELETE", `/groups/${group.id}/members/${bo.id}`);
  await expect(page.getByText("This list isn't available")).toBeVisible();
  await expect(page.getByText("Blue mug")).toHaveCount(0);
});

test("a wish that a giver has already bought as an idea is flagged", async ({
  circle: { ann, bo, cy, annsList },
  open,
}) => {
  await cy.addIdea({ title: "Head torch", claim: { status: "purchased", anonymous: true } }, ann);
  await cy.addIdea("Atlas", ann);
  for (const title of ["A head-torch", "Head torchlight", "Atlas of birds"]) await ann.addWish(title);
  const page = await open(bo, annsList);
  await expect(wishRow(page, "A head-torch")).toContainText("May be a double");
  await expect(page.getByText("May be a double")).toHaveCount(1);
  await wishRow(page, "A head-torch").click();
  await expect(page.getByText("The idea “Head torch” is already claimed.")).toBeVisible();
});
