import { expect, type Page } from "@playwright/test";
import { READY_PAGE_ID } from "@shared/ready-page";
import { ACCOUNT_KEY } from "@/lib/session/storageKeys";
import type { Actor } from "@/scripts/lib/actor";

export const readyPage = (page: Page) => page.locator(`#${READY_PAGE_ID}`);

/** Opens an address with the app's script held back. The result lets it through, and waits until the app has taken over. */
export async function openWithoutApp(page: Page, path: string): Promise<() => Promise<void>> {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/_expo/**", (route) => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: "commit" });
  await page.waitForFunction(() => document.readyState === "interactive");
  return async () => {
    release();
    await expect(readyPage(page)).toHaveCount(0);
  };
}

export const storeAccount = (page: Page, { id, token }: Actor): Promise<void> =>
  page.evaluate((stored) => void Object.assign(localStorage, stored), {
    [ACCOUNT_KEY]: JSON.stringify({ userId: id, token }),
  });
