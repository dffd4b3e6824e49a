import type { BrowserContext, BrowserContextOptions, Page, ViewportSize } from "@playwright/test";

export interface TabOptions extends Pick<BrowserContextOptions, "colorScheme" | "reducedMotion"> {
  viewport?: ViewportSize | null;
  /** With false, the socket never delivers, so that the screen goes stale. */
  signals?: boolean;
}

/** Whose session a device holds. Null: nobody's. */
export type Holder = { id: string; token: string } | null;

/** Addresses at which no app runs, where a test can prepare a page. */
const OUTSIDE_THE_APP = /^(about:blank|\/api\/|\/manifest)/;

export async function newTab(context: BrowserContext, options: TabOptions): Promise<Page> {
  const { viewport, colorScheme, reducedMotion, signals = true } = options;
  const page = await context.newPage();
  if (viewport) await page.setViewportSize(viewport);
  if (colorScheme || reducedMotion) await page.emulateMedia({ colorScheme, reducedMotion });
  if (!signals) await page.routeWebSocket(/socket\.io/, () => undefined);
  return page;
}

/** What the web app leaves in storage after a sign-in; see lib/session/tokenStore.web.ts. */
const accountEntry = (holder: Holder) => ({
  key: "gift-list.account",
  value: holder && JSON.stringify({ userId: holder.id, token: holder.token }),
});

/** Leaves a device with nothing but the session. No tab may be running the app. */
async function resetStorage(context: BrowserContext, holder: Holder): Promise<void> {
  const [keeper] = context.pages();
  await context.clearCookies();
  await keeper!.evaluate(async ({ key, value }) => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
    for (const name of await caches.keys()) await caches.delete(name);
    localStorage.clear();
    if (value) localStorage.setItem(key, value);
  }, accountEntry(holder));
}

/** Whether an app that is running for someone else can show this. */
export const needsNoStart = (holder: Holder, address: string): boolean =>
  holder !== null && !OUTSIDE_THE_APP.test(address);

export const runsSignedInApp = (page: Page): Promise<boolean> =>
  page
    .mainFrame()
    .evaluate(
      ({ key }) => document.querySelector("#root h1") !== null && key in localStorage,
      accountEntry(null),
    );

/**
 * Has a running app follow a sign-out and a sign-in, as it does another tab's, and then a change of address. It
 * forgets the last person and draws every screen afresh, at under half the cost of a start.
 */
async function changeHolder(page: Page, holder: Holder, address: string): Promise<void> {
  await page.context().clearCookies();
  await page.mainFrame().evaluate(
    async ({ key, value, address }) => {
      const tellApp = () => {
        dispatchEvent(new StorageEvent("storage"));
        return new Promise((resolve) => setTimeout(resolve));
      };
      localStorage.clear();
      await tellApp();
      localStorage.setItem(key, value!);
      await tellApp();
      history.replaceState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
    },
    { ...accountEntry(holder), address },
  );
}

/** Shows an address in a tab from the pool, on a device that then holds nothing but the holder's session. */
export async function showAfresh(page: Page, holder: Holder, address: string): Promise<void> {
  if (page.url() !== "about:blank") {
    if (needsNoStart(holder, address) && (await runsSignedInApp(page)))
      return changeHolder(page, holder, address);
    await page.goto("about:blank");
  }
  await resetStorage(page.context(), holder);
  if (address !== "about:blank") await page.goto(address);
}
