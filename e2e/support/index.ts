import { test as base, expect, type Page } from "@playwright/test";
import { freshEmail, SAMPLE_PASSWORD, type Actor } from "@/scripts/lib/actor";
import type { DeviceOptions } from "@/scripts/lib/device";
import { SCREENS } from "@/scripts/lib/screens";
import { DevicePool } from "./devices";
import { waitForMail, type Mail } from "./outbox";
import { addPerson } from "./people";
import type { TestServer } from "./server";
import { sharedServer } from "./shared-server";
import { showAfresh } from "./tabs";
import { PageWatch, type ExpectedFailure } from "./watch";

export { expect, freshEmail, SAMPLE_PASSWORD, SCREENS, type Actor };
export { expectAccessible } from "./accessibility";

// Playwright takes a stack trace for each message to the browser, and would have each hold 200 calls.
Error.stackTraceLimit = 10;

interface OpenOptions extends DeviceOptions {
  /** With false, the socket never delivers, so that the screen goes stale. */
  signals?: boolean;
  /** Runs before the app shows the address, to set up routes. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface JourneyFixtures {
  /** Gives someone an account. With an empty name, the app will ask for one. */
  person: (name: string) => Promise<Actor>;
  /** Opens an address on a device of the person's own, signed in; with null, signed out. */
  open: (person: Actor | null, path?: string, options?: OpenOptions) => Promise<Page>;
  /** The first half of `open`, for a test that calls `showAfresh` itself. */
  borrowTab: (options?: OpenOptions) => Promise<Page>;
  /** Requires a failed request, perhaps to a certain path, by the end of this test. */
  expectFailure: (failure: ExpectedFailure, path?: string) => void;
  /** For a request that fails or is never sent, as a race decides. Say which race. */
  allowFailure: (failure: ExpectedFailure, path?: string) => void;
  mailTo: (address: string, nth?: number) => Promise<Mail>;
  watch: PageWatch;
  /** The one of the whole run. A file that needs other settings overrides it with `forkServer`. */
  server: TestServer;
}

/** Called while the pages are open, since a browser may report a failure after the test's last step. */
async function awaitExpectedFailures(watch: PageWatch): Promise<void> {
  if (base.info().status !== "passed") return;
  await expect
    .configure({ soft: true })
    .poll(() => watch.missing, "expected failures that never happened")
    .toEqual([]);
}

export const test = base.extend<JourneyFixtures, { devices: DevicePool }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: ({}, provide) => provide(sharedServer()),

  baseURL: ({ server }, provide) => provide(server.url),

  watch: async ({ server }, provide) => {
    const watch = new PageWatch(server.url);
    await provide(watch);
    expect(watch.problems, "console errors, uncaught errors and requests to other hosts").toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    watch.observe(context);
    await provide(context);
    await awaitExpectedFailures(watch);
  },

  devices: [
    ({ browser }, provide) => provide(new DevicePool(browser, sharedServer().url)),
    { scope: "worker" },
  ],

  // Devices are reused by their options, so any option that a file sets with `test.use` must be named here.
  borrowTab: async (
    { devices, watch, baseURL, serviceWorkers, timezoneId, locale, hasTouch, permissions },
    provide,
  ) => {
    const ofFile = {
      viewport: SCREENS.phone,
      baseURL,
      serviceWorkers,
      timezoneId,
      locale,
      hasTouch,
      permissions,
    };
    await provide(async ({ size = "phone", ...options } = {}) => {
      // What a tab can set for itself needs no device of its own.
      const { viewport, colorScheme = "light", reducedMotion = "no-preference", ...ofDevice } = options;
      const page = await devices.borrow({ ...ofFile, ...ofDevice });
      await page.setViewportSize(viewport ?? SCREENS[size]);
      await page.emulateMedia({ colorScheme, reducedMotion });
      watch.observe(page.context());
      return page;
    });
    await awaitExpectedFailures(watch);
    await (base.info().status === "passed" ? devices.takeAllBack() : devices.closeLent());
  },

  open: ({ server, borrowTab }, provide) =>
    provide(async (person, path = "/", { signals, prepare, ...options } = {}) => {
      const holder = person && { id: person.id, token: await server.addSession(person.id) };
      const page = await borrowTab(options);
      await prepare?.(page);
      await showAfresh(page, holder, path, { signals });
      return page;
    }),

  person: ({ server }, provide) => provide((name) => addPerson(server, name)),
  expectFailure: ({ watch }, provide) => provide((failure, path) => watch.expectFailure(failure, path)),
  allowFailure: ({ watch }, provide) => provide((failure, path) => watch.allowFailure(failure, path)),
  mailTo: ({ server }, provide) => provide((address, nth) => waitForMail(server.outbox, address, nth)),
});
