import { test as base, expect, type Page } from "@playwright/test";
import { Actor } from "@/scripts/lib/actor";
import { deviceOf, type DeviceOptions } from "@/scripts/lib/device";
import { DevicePool } from "./devices";
import { waitForMail, type Mail } from "./outbox";
import { forkServer, type ForkedServer } from "./server";
import { PageWatch, type ExpectedFailure } from "./watch";

export { expect };
export { freshEmail, SAMPLE_PASSWORD, type Actor } from "@/scripts/lib/actor";
export { expectAccessible } from "./accessibility";
export { SCREENS } from "@/scripts/lib/screens";

interface JourneyFixtures {
  /** Signs someone up through the API. With an empty name, the app will ask for one. */
  person: (name: string) => Promise<Actor>;
  /** Opens an address on a device of the person's own, signed in; with null, signed out. */
  open: (person: Actor | null, path?: string, options?: DeviceOptions) => Promise<Page>;
  /** Requires a failed request, perhaps to a certain path, by the end of this test. */
  expectFailure: (failure: ExpectedFailure, path?: string) => void;
  /** For a request that fails or is never sent, as a race decides. Say which race. */
  allowFailure: (failure: ExpectedFailure, path?: string) => void;
  mailTo: (address: string, nth?: number) => Promise<Mail>;
  watch: PageWatch;
}

/** Called while the pages are open, since a browser may report a failure after the test's last step. */
async function awaitExpectedFailures(watch: PageWatch): Promise<void> {
  if (base.info().status !== "passed") return;
  await expect
    .configure({ soft: true })
    .poll(() => watch.missing, "expected failures that never happened")
    .toEqual([]);
}

export const test = base.extend<JourneyFixtures, { server: ForkedServer; devices: DevicePool }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await forkServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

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
    ({ browser, server }, provide) => provide(new DevicePool(browser, server.url)),
    { scope: "worker" },
  ],

  // Devices are reused by their options, so any option that a file sets with `test.use` must be named here.
  open: async ({ devices, watch, serviceWorkers, timezoneId, locale, hasTouch, permissions }, provide) => {
    const ofFile = { serviceWorkers, timezoneId, locale, hasTouch, permissions };
    await provide(async (person, path = "/", options) => {
      const device = await devices.borrow({ ...ofFile, ...(await deviceOf(person, options)) });
      watch.observe(device);
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await awaitExpectedFailures(watch);
    await (base.info().status === "passed" ? devices.takeAllBack() : devices.closeLent());
  },

  person: ({ server }, provide) => provide((name) => Actor.signUp(server.url, name)),
  expectFailure: ({ watch }, provide) => provide((failure, path) => watch.expectFailure(failure, path)),
  allowFailure: ({ watch }, provide) => provide((failure, path) => watch.allowFailure(failure, path)),
  mailTo: ({ server }, provide) => provide((address, nth) => waitForMail(server.outbox, address, nth)),
});
