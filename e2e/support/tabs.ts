import type { BrowserContext, Page } from "@playwright/test";
import { ACCOUNT_KEY } from "@/lib/session/storageKeys";

/** Whose session a device holds. Null: nobody's. */
export type Holder = { id: string; token: string } | null;

const NO_SIGNALS_COOKIE = "no-signals";

const storedAccount = (holder: Holder) => ({
  key: ACCOUNT_KEY,
  value: holder && JSON.stringify({ userId: holder.id, token: holder.token }),
});

/** Lets `showAfresh` silence the socket. Playwright's own routing of a socket cannot be undone. */
export async function makeSignalsOptional(context: BrowserContext): Promise<void> {
  await context.addInitScript((cookie) => {
    window.WebSocket = new Proxy(WebSocket, {
      construct: (real, args) =>
        document.cookie.includes(cookie) ? { close() {} } : Reflect.construct(real, args),
    });
  }, NO_SIGNALS_COOKIE);
}

async function start(page: Page, holder: Holder, address: string): Promise<void> {
  const [keeper] = page.context().pages();
  await keeper!.evaluate(async ({ key, value }) => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
    for (const name of await caches.keys()) await caches.delete(name);
    localStorage.clear();
    if (value) localStorage.setItem(key, value);
  }, storedAccount(holder));
  if (address !== "about:blank") await page.goto(address);
}

/** Shows an address in a tab from the pool, on a device that holds nothing but the holder's session. */
export async function showAfresh(
  page: Page,
  holder: Holder,
  address: string,
  { signals = true } = {},
): Promise<void> {
  if (page.url() !== "about:blank") await page.goto("about:blank");

  const context = page.context();
  await context.clearCookies();
  if (!signals)
    await context.addCookies([{ name: NO_SIGNALS_COOKIE, value: "1", url: context.pages()[0]!.url() }]);
  await start(page, holder, address);
}
