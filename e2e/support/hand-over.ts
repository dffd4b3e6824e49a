import { expect, type Locator, type Page } from "@playwright/test";
import { button, control } from "./controls";

export const PIN = "2412";

export const pinField = (page: Page): Locator => page.getByLabel("PIN", { exact: true });

export const childsGreeting = (page: Page): Locator => control(page, "heading", /^Hi, .*!$/);

/** From the hand-over form. */
export async function handOver(page: Page): Promise<void> {
  await pinField(page).fill(PIN);
  await button(page, "Hand over").click();
  await expect(childsGreeting(page)).toBeVisible();
}
