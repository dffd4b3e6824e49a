import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { READY_PAGE_ID } from "@shared/ready-page";
import { makeSignalsOptional } from "./tabs";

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

/** Lends browser contexts again and again, since a new one spends two seconds compiling the app. */
export class DevicePool {
  private readonly idle = new Set<Device>();
  private readonly lent: Device[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly serverUrl: string,
  ) {}

  /** Gives a blank tab for `showAfresh`. A running app is never lent again: its history would reach the next test. */
  async borrow(options: BrowserContextOptions): Promise<Page> {
    const kind = JSON.stringify(options);
    const device =
      [...this.idle].findLast((each) => each.kind === kind) ?? (await this.create(kind, options));
    this.idle.delete(device);
    this.lent.push(device);
    return device.context.newPage();
  }

  async takeAllBack(): Promise<void> {
    for (const device of this.lent.splice(0)) {
      const { context, keeper, reusable } = device;
      if (!reusable) {
        await context.close();
        continue;
      }
      for (const event of WATCHED_EVENTS) context.removeAllListeners(event);
      for (const page of context.pages()) if (page !== keeper) await page.close();
      await context.setOffline(false);
      this.idle.add(device);
    }
    for (const device of [...this.idle].slice(0, -MOST_IDLE)) {
      this.idle.delete(device);
      await device.context.close();
    }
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
    await makeSignalsOptional(context);
    const keeper = await context.newPage();
    await keeper.goto("/manifest.webmanifest");
    const reusable = options.serviceWorkers === "block" && options.baseURL === this.serverUrl;
    const device = { context, keeper, kind, reusable };
    const retire = () => (device.reusable = false);
    onCall(context, LASTING_CALLS.context, retire);
    onCall(context.clock, LASTING_CALLS.clock, retire);
    return device;
  }
}
