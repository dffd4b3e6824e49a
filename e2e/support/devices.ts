import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { READY_PAGE_ID } from "@shared/ready-page";
import { makeSignalsOptional, vacate } from "./tabs";

interface Device {
  context: BrowserContext;
  /** A tab without the app. It keeps the renderer, and so the compiled app, alive between tests. */
  keeper: Page;
  kind: string;
  reusable: boolean;
  /** The tab that was lent last, while it could be lent again. */
  tab?: Page;
}

const MOST_IDLE = 5;

const WATCHED_EVENTS = {
  context: ["console", "weberror", "request", "page"],
  page: ["request", "requestfailed", "response", "websocket", "filechooser"],
};

const SCRIPTING = ["addInitScript", "exposeBinding", "exposeFunction", "routeWebSocket"];

/** Calls whose effect would outlast a test. A context or tab that has had any is closed after it. */
const LASTING_CALLS = {
  context: [...SCRIPTING, "close", "grantPermissions", "route", "setExtraHTTPHeaders", "setGeolocation"],
  clock: ["fastForward", "install", "pauseAt", "resume", "runFor", "setFixedTime", "setSystemTime"],
  page: [...SCRIPTING, "close", "addScriptTag", "addStyleTag", "evaluate"],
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

async function resetTab(tab: Page): Promise<void> {
  for (const event of WATCHED_EVENTS.page) tab.removeAllListeners(event);
  await tab.unrouteAll({ behavior: "ignoreErrors" });
}

/** Lends browser contexts again and again, since a new one spends two seconds compiling the app. */
export class DevicePool {
  private readonly idle = new Set<Device>();
  private readonly lent: Device[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly serverUrl: string,
  ) {}

  /** Gives a tab for `showAfresh`: a blank one, or unless that is asked for, one whose app has been signed out. */
  async borrow(options: BrowserContextOptions, { blank }: { blank: boolean }): Promise<Page> {
    const kind = JSON.stringify(options);
    const fitting = [...this.idle].filter((device) => device.kind === kind);
    const device =
      fitting.findLast(({ tab }) => blank === !tab) ?? fitting[0] ?? (await this.create(kind, options));
    this.idle.delete(device);
    this.lent.push(device);
    if (device.tab && !blank) return device.tab;

    await device.tab?.close();
    device.tab = await device.context.newPage();
    onCall(device.tab, LASTING_CALLS.page, () => delete device.tab);
    return device.tab;
  }

  async takeAllBack(): Promise<void> {
    for (const device of this.lent.splice(0)) {
      const { context, keeper, reusable, tab } = device;
      if (!reusable) {
        await context.close();
        continue;
      }
      for (const event of WATCHED_EVENTS.context) context.removeAllListeners(event);
      for (const page of context.pages()) if (page !== keeper && page !== tab) await page.close();
      if (tab) await ((await vacate(tab)) ? resetTab(tab) : tab.close());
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
