import type { Locator, Page } from "@playwright/test";
import { expect, SCREENS } from "./support";
import { test } from "./support/circle";
import { control } from "./support/controls";

const MOST_STOPS = 30;

/** Presses Tab until the control has the focus, and checks that this can be seen. */
async function tabTo(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  const hasFocus = (): Promise<boolean> => target.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++) await page.keyboard.press("Tab");
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS("outline-style", "none");
}

test("a gift is claimed and ticked off with the keyboard alone", async ({ circle, open }) => {
  await circle.ann.addWish("Boots");
  const page = await open(circle.bo, circle.annsList);

  await tabTo(page, control(page, "button", "Claim Boots"));
  await page.keyboard.press("Enter");
  await tabTo(page, control(page, "button", "Claim with my name"));
  await page.keyboard.press("Enter");

  const purchased = control(page, "checkbox", "Boots purchased");
  await tabTo(page, purchased);
  await page.keyboard.press("Space");
  await expect(purchased).toBeChecked();

  const anonymously = control(page, "switch", "Claim anonymously");
  await tabTo(page, anonymously);
  await page.keyboard.press("Space");
  await expect(anonymously).toBeChecked();
});

test("a sheet takes the focus, keeps it, and gives it back on an early Escape", async ({ circle, open }) => {
  await circle.ann.addWish("Boots");
  const page = await open(circle.bo, circle.annsList);
  const row = control(page, "button", /^Boots/);
  const sheet = page.getByRole("dialog");

  await tabTo(page, row);
  await page.keyboard.press("Enter");
  await expect(control(page, "button", "Close")).toBeFocused();
  for (let stop = 0; stop < 6; stop++) {
    await page.keyboard.press("Tab");
    await expect(sheet.locator("[aria-label]:focus")).toBeVisible();
  }
  await page.keyboard.press("Escape");
  await expect(row).toBeFocused();

  await page.keyboard.press("Enter");
  await page.keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await expect(row).toBeFocused();
});

test("the wheel scrolls a list from the empty room beside it, also while reordering", async ({
  circle,
  open,
  server,
}) => {
  await server.addNumberedWishes(circle.ann.id, 20);
  const page = await open(circle.ann, "/my-list", { size: "desktop" });

  async function wheelFromFirstToLast(labelOf: (title: string) => string): Promise<void> {
    await expect(control(page, "button", labelOf("Wish 1"))).toBeInViewport();
    await page.mouse.move(SCREENS.desktop.width - 40, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(control(page, "button", labelOf("Wish 20"))).toBeInViewport({ timeout: 1000 });
    }).toPass();
  }

  await wheelFromFirstToLast((title) => title);
  await control(page, "button", "Reorder").click();
  await wheelFromFirstToLast((title) => `Move ${title} down`);
});

test("Tab follows a long list's rows in order, down and back up", async ({ circle, open, server }) => {
  const titles = Array.from({ length: 30 }, (_, index) => `Wish ${index + 1}`);
  await server.addNumberedWishes(circle.ann.id, titles.length);
  const page = await open(circle.ann, "/my-list", { size: "smallPhone" });

  await tabTo(page, control(page, "button", "Wish 1"));
  for (const title of titles.slice(1)) {
    await expect(control(page, "button", title)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(control(page, "button", title)).toBeFocused();
  }
  for (const title of titles.reverse().slice(1)) {
    await expect(control(page, "button", title)).toBeAttached();
    await page.keyboard.press("Shift+Tab");
    await expect(control(page, "button", title)).toBeFocused();
  }
});
