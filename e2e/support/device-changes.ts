import type { CDPSession, Page } from "@playwright/test";

/** What tests have done to a device, other than to cookies and stored data, which are left to `showAfresh`. */
export interface Changes {
  areLasting(): boolean;
  undo(): Promise<void>;
}

/** Not `close` and `crash`, for which Playwright itself listens. */
const EVENTS = [
  ...["console", "dialog", "domcontentloaded", "download", "filechooser", "framenavigated", "load", "page"],
  ...[
    "pageerror",
    "popup",
    "request",
    "requestfailed",
    "requestfinished",
    "response",
    "weberror",
    "websocket",
  ],
];

const LASTING_ON_BOTH = [
  ...["addInitScript", "close", "exposeBinding", "exposeFunction", "routeWebSocket"],
  ...["setDefaultTimeout", "setExtraHTTPHeaders"],
];

/** Calls that cannot be undone. */
const LASTING_CALLS = {
  context: [...LASTING_ON_BOTH, "grantPermissions", "route", "setGeolocation"],
  tab: [...LASTING_ON_BOTH, "addLocatorHandler"],
  clock: ["fastForward", "install", "pauseAt", "resume", "runFor", "setFixedTime", "setSystemTime"],
};

function onCall(target: object, methods: string[], notice: (result: any) => void): void {
  for (const method of methods) {
    const original = Reflect.get(target, method).bind(target);
    Reflect.set(target, method, (...args: unknown[]) => {
      const result = original(...args);
      notice(result);
      return result;
    });
  }
}

/** Follows a tab and its context from now on. Undoing leaves the tab blank, with no history, route or listener. */
export async function followChanges(tab: Page): Promise<Changes> {
  const context = tab.context();
  const firstTabs = context.pages();
  const devtools = await context.newCDPSession(tab);
  const testsDevtools: Promise<CDPSession>[] = [];
  let areLasting = false;

  const noteLasting = () => (areLasting = true);
  onCall(context, LASTING_CALLS.context, noteLasting);
  onCall(tab, LASTING_CALLS.tab, noteLasting);
  onCall(context.clock, LASTING_CALLS.clock, noteLasting);
  onCall(context, ["newCDPSession"], (opening) => testsDevtools.push(opening));

  return {
    areLasting: () => areLasting,
    async undo() {
      for (const event of EVENTS) for (const source of [context, tab]) source.removeAllListeners(event);
      // A test may have detached its own already.
      await Promise.allSettled(testsDevtools.splice(0).map(async (opening) => (await opening).detach()));
      for (const page of context.pages()) if (!firstTabs.includes(page)) await page.close();
      await tab.goto("about:blank");
      await Promise.all([
        devtools.send("Page.resetNavigationHistory"),
        tab.unrouteAll({ behavior: "ignoreErrors" }),
        // Otherwise the next test's screen would start with something hovered.
        tab.mouse.move(-1, -1),
        context.setOffline(false),
      ]);
    },
  };
}
