// The app follows a sign-out or sign-in in another tab: it forgets the last person, and draws every screen afresh.
// That costs under half of a start, so tabs change hands in the same way between tests.
import type { BrowserContext, Page } from "@playwright/test";
import { ACCOUNT_KEY, progressKey } from "@/lib/session/storageKeys";

/** Whose session a device holds. Null: nobody's. */
export type Holder = { id: string; token: string } | null;

const NO_SIGNALS_COOKIE = "no-signals";
/** Addresses at which no app runs. */
const OUTSIDE_THE_APP = /^(about:blank|\/api\/|\/manifest)/;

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

/** Whether an app that is already running can show this. */
export const needsNoStart = (holder: Holder, address: string): boolean =>
  holder !== null && !OUTSIDE_THE_APP.test(address);

/** Tabs whose app has been signed out here, and waits for the next person. */
const vacant = new WeakSet<Page>();

/** Signs a running app out. False if nobody was using it, or a link in it would await the next person. */
export async function vacate(page: Page): Promise<boolean> {
  if (vacant.has(page)) return true;
  const isVacant = await page.mainFrame().evaluate(
    async ({ account, link }) => {
      if (!document.querySelector("#root h1") || !(account in localStorage) || link in localStorage)
        return false;
      localStorage.clear();
      dispatchEvent(new StorageEvent("storage"));
      for (let frames = 0; frames < 60 && location.pathname !== "/sign-in"; frames++)
        await new Promise(requestAnimationFrame);
      return location.pathname === "/sign-in" && !(link in localStorage);
    },
    { account: ACCOUNT_KEY, link: progressKey("pendingRedirect") },
  );
  if (isVacant) vacant.add(page);
  return isVacant;
}

async function moveIn(page: Page, holder: Holder, address: string): Promise<void> {
  await page.mainFrame().evaluate(
    async ({ key, value, address }) => {
      localStorage.setItem(key, value!);
      dispatchEvent(new StorageEvent("storage"));
      // The screens are gone by now, and the router keeps the address for the new ones, as at a start.
      await new Promise((resolve) => setTimeout(resolve));
      history.replaceState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
    },
    { ...storedAccount(holder), address },
  );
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
  const isBlank = page.url() === "about:blank";
  const keepsRunning = !isBlank && needsNoStart(holder, address) && (await vacate(page));
  vacant.delete(page);
  if (!isBlank && !keepsRunning) await page.goto("about:blank");

  const context = page.context();
  await context.clearCookies();
  if (!signals)
    await context.addCookies([{ name: NO_SIGNALS_COOKIE, value: "1", url: context.pages()[0]!.url() }]);
  await (keepsRunning ? moveIn : start)(page, holder, address);
}
