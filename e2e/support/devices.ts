import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { READY_PAGE_ID } from "@shared/ready-page";

interface Device {
  context: BrowserContext;
  /** A tab without the app. It keeps the renderer, and so the compiled app, alive between tests. */
  keeper: Page;
  kind: string;
  reusable: boolean;
}

const MOST_IDLE = 5;
const WATCHED_EVENTS = ["console", "weberror", "request", "page"];

/** Calls that change a whole context. One that has had any is closed after its test. */
const LASTING_CALLS = {
  context: [
    ...["addInitScript", "close", "exposeBinding", "exposeFunction", "grantPermissions", "route"],
    ...["routeWebSocket", "setExtraHTTPHeaders", "setGeolocation"],
  ],
  clock: ["fastForward", "install", "pauseAt", "resume", "runFor", "setFixedTime", "setSystemTime"],
};

function onCall(target: object, methods: string[], notice: () => void): void {
  for (const method of methods) {
    const original = Reflect.get(target, method).bind(target);
    Reflect.set(target, method, (...args: unknown[]) => {
      notice();
      return original(...args);
    });
  }
}

type Stored = Record<string, string>;

/** What the web app leaves in storage after a sign-in; see lib/session/tokenStore.web.ts. */
export const storedAccount = (who: { id: string; token: string } | null): Stored =>
  who ? { "gift-list.account": JSON.stringify({ userId: who.id, token: who.token }) } : {};

/** Leaves a lent device with nothing but this in its storage. No tab may be running the app. */
export async function resetStorage(context: BrowserContext, stored: Stored): Promise<void> {
  const [keeper] = context.pages();
  await context.clearCookies();
  await keeper!.evaluate(async (entries) => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
    for (const name of await caches.keys()) await caches.delete(name);
    localStorage.clear();
    Object.assign(localStorage, entries);
  }, stored);
}

/** Lends browser contexts and wipes them for the next test, since a new one spends a second compiling the app. */
export class DevicePool {
  private readonly idle: Device[] = [];
  private readonly lent: Device[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly serverUrl: string,
  ) {}

  async borrow(options: BrowserContextOptions, stored: Stored = {}): Promise<BrowserContext> {
    const kind = JSON.stringify(options);
    const place = this.idle.findLastIndex((device) => device.kind === kind);
    const device = place < 0 ? await this.create(kind, options) : this.idle.splice(place, 1)[0]!;
    this.lent.push(device);
    await resetStorage(device.context, stored);
    return device.context;
  }

  async takeAllBack(): Promise<void> {
    for (const device of this.lent.splice(0)) {
      const { context, keeper, reusable } = device;
      if (!reusable) {
        await context.close();
        continue;
      }
      for (const page of context.pages()) if (page !== keeper) await page.close();
      await context.setOffline(false);
      for (const event of WATCHED_EVENTS) context.removeAllListeners(event);
      this.idle.push(device);
    }
    while (this.idle.length > MOST_IDLE) await this.idle.shift()!.context.close();
  }

  /** After a failed test. Playwright describes a closing context's first tab, which must be the app's. */
  async closeLent(): Promise<void> {
    for (const { context, keeper } of this.lent.splice(0)) {
      await keeper.close();
      await context.close();
    }
  }

  private async create(kind: string, options: BrowserContextOptions): Promise<Device> {
    const context = await this.browser.newContext(options);
    // So a form that a test can see is the app's own. ready-page.spec.ts covers what comes before it.
    await context.addInitScript(
      (id) => addEventListener("DOMContentLoaded", () => document.getElementById(id)?.remove()),
      READY_PAGE_ID,
    );
    const keeper = await context.newPage();
    await keeper.goto(`${this.serverUrl}/manifest.webmanifest`);
    const device = { context, keeper, kind, reusable: options.serviceWorkers === "block" };
    const retire = () => (device.reusable = false);
    onCall(context, LASTING_CALLS.context, retire);
    onCall(context.clock, LASTING_CALLS.clock, retire);
    return device;
  }
}
