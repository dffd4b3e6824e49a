import { expect, test } from "./support";
import { PageWatch } from "./support/watch";

test("the watch on every page reports errors and other hosts, and failures that were expected in vain", async ({
  browser,
  server,
}) => {
  const watch = new PageWatch(server.url);
  watch.expectFailure(404, "/declared.png");
  watch.expectFailure(500, "/declared.png");
  watch.allowFailure("network");
  const device = await browser.newContext();
  watch.observe(device);
  // Answered here, so that nothing leaves the browser.
  await device.route("http://elsewhere.test/", (route) => route.fulfill({ body: "" }));
  const page = await device.newPage();

  await page.goto(server.url);
  await page.evaluate(`Promise.all([fetch("/declared.png"), fetch("/surprise.png")])`);
  await page.evaluate(`console.error("logged"); void Promise.reject(new Error("thrown"))`);
  await (await device.newPage()).goto("http://elsewhere.test/");

  await expect
    .poll(() => watch.problems.toSorted())
    .toEqual([
      "Contacted another host: http://elsewhere.test/",
      expect.stringMatching(/404.*surprise\.png/),
      expect.stringMatching(/^Uncaught Error: thrown/),
      expect.stringMatching(/^logged/),
    ]);
  expect(watch.missing).toEqual([{ failure: 500, path: "/declared.png" }]);
  await device.close();
});

test("a device is lent again with nothing of the last test on it, or not at all", async ({ devices }) => {
  const options = { serviceWorkers: "block" } as const;
  const first = await devices.borrow(options);
  const page = await first.newPage();
  await page.goto("/manifest.webmanifest");
  await page.evaluate(`localStorage.left = document.cookie = "left=behind"`);
  await devices.takeAllBack();

  expect(await devices.borrow(options)).toBe(first);
  expect(page.isClosed()).toBe(true);
  expect(await first.storageState()).toEqual({ cookies: [], origins: [] });

  await first.clock.setFixedTime(0);
  await devices.takeAllBack();
  expect(await devices.borrow(options)).not.toBe(first);
  await devices.takeAllBack();
});
