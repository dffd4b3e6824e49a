import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { READY_PAGE_ID } from "@shared/ready-page";
import { followChanges, type Changes } from "./device-changes";
import { makeSignalsOptional } from "./tabs";

interface Device {
  context: BrowserContext;
  /** A tab without the app. It keeps the renderer, and so the compiled app, alive between tests. */
  keeper: Page;
  /** The tab that is lent. A new one would first start a renderer of its own. */
  tab: Page;
  kind: string;
  reusable: boolean;
  changes: Changes;
}

const MOST_IDLE = 5;

/** Lends browser contexts again and again, since a new one has to compile the app. */
export class DevicePool {
  private readonly idle = new Set<Device>();
  private readonly lent: Device[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly serverUrl: string,
  ) {}

  /** Gives a blank tab for `showAfresh`. A running app is never lent again: its state would reach the next test. */
  async borrow(options: BrowserContextOptions): Promise<Page> {
    const kind = JSON.stringify(options);
    const device =
      [...this.idle].findLast((each) => each.kind === kind) ?? (await this.create(kind, options));
    this.idle.delete(device);
    this.lent.push(device);
    return device.tab;
  }

  async takeAllBack(): Promise<void> {
    for (const device of this.lent.splice(0)) {
      if (device.reusable && !device.changes.areLasting()) {
        await device.changes.undo();
        this.idle.add(device);
      } else await device.context.close();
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
    const tab = await context.newPage();
    const reusable = options.serviceWorkers === "block" && options.baseURL === this.serverUrl;
    return { context, keeper, tab, kind, reusable, changes: await followChanges(tab) };
  }
}
