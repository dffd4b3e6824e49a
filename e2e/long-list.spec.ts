import type { Page } from "@playwright/test";
import { LIMITS } from "@shared/limits";
import { expect } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import { chip, claimFirstTime, savedTitles, textbox, wishRow } from "./support/lists";

const NEAR_THE_SCREEN = 60;
const drawnRows = (page: Page) => page.getByRole("button", { name: /^Wish \d+/ });

async function expectOnlyNearbyRows(page: Page): Promise<void> {
  await wishRow(page, "Wish 1").hover();
  expect(await drawnRows(page).count()).toBeLessThan(NEAR_THE_SCREEN);
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(wishRow(page, "Wish 1000")).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await drawnRows(page).count()).toBeLessThan(NEAR_THE_SCREEN);
}

test("a list of 1,000 wishes draws only the rows near the screen", async ({
  circle: { ann, bo, annsList },
  open,
  server,
}) => {
  test.slow();
  await server.addNumberedWishes(ann.id, LIMITS.wishesPerList);

  const giver = await open(bo, annsList);
  await textbox(giver, "Search this list").pressSequentially("wish 777");
  await expect(drawnRows(giver)).toHaveCount(1);
  await claimFirstTime(giver, "Wish 777");
  await expect(wishRow(giver, "Wish 777")).toContainText("Claimed by you");
  await button(giver, "Clear").click();
  await expectOnlyNearbyRows(giver);

  const owner = await open(ann, "/my-list");
  await expectOnlyNearbyRows(owner);
  await owner.reload();
  await button(owner, "Reorder").click();
  await chip(owner, "961–1000").click();
  await wishRow(owner, "Wish 962").click();
  await button(owner, "Move to the top").click();
  await expect(wishRow(owner, "Wish 962")).toHaveAccessibleName(/position 1 of 1000/);
  expect(await drawnRows(owner).count()).toBeLessThan(NEAR_THE_SCREEN);
  await expect.poll(async () => (await savedTitles(ann)).slice(0, 2)).toEqual(["Wish 962", "Wish 1"]);
});

test("at least five full rows fit on a phone, for giver, owner and parent", async ({
  circle: { ann, bo, annsList },
  open,
}) => {
  const kit = await ann.addChild("Kit");
  const details = { priceText: "£20", url: "https://shop.example/a", note: "The large one, in blue" };
  for (const owner of [ann, kit])
    for (let nth = 1; nth <= 8; nth += 1) await ann.addWish({ title: `Wish ${nth}`, ...details }, owner);

  for (const [viewer, path] of [
    [bo, annsList],
    [ann, "/my-list"],
    [ann, `/my-list?child=${kit.id}`],
  ] as const) {
    const page = await open(viewer, path);
    await expect(wishRow(page, "Wish 5")).toBeInViewport({ ratio: 1 });
  }
});
