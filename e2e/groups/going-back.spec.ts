import type { Locator, Page } from "@playwright/test";
import { SCREENS, expect, test } from "../support";
import { button } from "../support/controls";
import { card, heading, shown } from "./steps";

const SMALL_TABLET = { upright: { width: 744, height: 1133 }, onItsSide: { width: 1133, height: 744 } };

const topOf = async (row: Locator): Promise<number> => (await row.boundingBox())?.y ?? Infinity;

/** Scrolls down to a row, opens its list, goes back, and finds the row where it was. */
async function expectPlaceKept(page: Page, from: Locator, row: Locator, goBack: () => Promise<unknown>) {
  await from.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row).toBeAttached({ timeout: 300 });
  }).toPass();
  await row.click({ trial: true });
  const top = await topOf(row);
  await row.click();
  await expect(button(page, "New wish")).toBeVisible();
  await goBack();
  await expect(button(page, "New wish")).toBeHidden();
  // FlashList keeps an estimated height that is within a pixel of the true one, which adds up over a screenful.
  await expect.poll(async () => Math.abs((await topOf(row)) - top)).toBeLessThan(15);
}

test("Back from a list keeps the place in the roster and the feed", async ({ person, open }) => {
  const ann = await person("Ann");
  const group = await ann.createGroup("Family");
  for (let n = 10; n < 38; n++) await ann.addChild(`Kit ${n}`);
  const page = await open(ann, `/groups/${group.id}`);
  const entry = (n: number) => button(page, new RegExp(`^Ann added.* Kit ${n}\\b`));

  await expectPlaceKept(page, card(page, "Kit 10"), card(page, "Kit 30"), () => button(page, "Back").click());
  await page.goto(`/groups/${group.id}/activity`);
  await expectPlaceKept(page, entry(37), entry(15), () => page.goBack());

  await page.setViewportSize(SCREENS.tablet);
  await page.goto(`/groups/${group.id}`);
  await expectPlaceKept(page, entry(37), entry(15), () => button(page, "Activity").click());
  await expectPlaceKept(page, card(page, "Kit 10"), card(page, "Kit 30"), () => page.goBack());
  await expect(entry(15)).toBeInViewport();
});

test("on a tablet that has two panes only on its side, a list from Groups turns with it", async ({
  person,
  open,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  await ann.addWish("Blue mug");
  await bo.createGroup("Family", [ann]);
  const page = await open(bo, "/", { viewport: SMALL_TABLET.upright });

  for (const [first, second] of [
    ["upright", "onItsSide"],
    ["onItsSide", "upright"],
  ] as const) {
    await page.setViewportSize(SMALL_TABLET[first]);
    await card(page, "Ann").click();
    await expect(shown(page, /^Blue mug$/)).toBeVisible();
    await page.setViewportSize(SMALL_TABLET[second]);
    await expect(heading(page, "Groups")).toHaveCount(second === "upright" ? 0 : 1);
    await expect(shown(page, /^Blue mug$/)).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL("/");
    await expect(heading(page, "Groups")).toBeVisible();
  }

  await test.step("a step through a group leaves one Groups screen behind", async () => {
    await page.setViewportSize(SMALL_TABLET.onItsSide);
    await card(page, "Ann").click();
    await card(page, "Family").click();
    await button(page, "Back").click();
    await expect(page).toHaveURL("/");
    await expect(page.getByRole("heading", { name: "Groups", exact: true, includeHidden: true })).toHaveCount(
      1,
    );
  });
});
