import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { showAfresh } from "./support/tabs";
import { tracesIn } from "./support/traces";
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

test("a device is lent again with nothing of the last test on it, or not at all", async ({
  person,
  open,
  devices,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const leaveTraces = (page: Page) => page.evaluate(`localStorage.left = document.cookie = "left=behind"`);
  const annsPage = await open(ann, "/settings");
  const device = annsPage.context();
  await expect(annsPage.getByText(ann.email).first()).toBeVisible();
  await leaveTraces(annsPage);
  const overheard: string[] = [];
  annsPage.on("request", (request) => overheard.push(request.url()));
  await annsPage.route("**/settings", (route) => route.abort());
  const devtools = await device.newCDPSession(annsPage);
  await devtools.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Chatham" });
  await devices.takeAllBack();

  const page = await open(bo, "/settings");
  expect(page.context()).toBe(device);
  await expect(page.getByText(bo.email).first()).toBeVisible();
  expect(await tracesIn(page, [ann.email, ann.id, "left=behind", `"behind"`])).toEqual([]);
  expect(overheard).not.toContain(page.url());
  expect(await page.evaluate("Intl.DateTimeFormat().resolvedOptions().timeZone")).not.toBe("Pacific/Chatham");
  await leaveTraces(page);
  await showAfresh(page, null, "about:blank");
  expect(await device.storageState()).toEqual({ cookies: [], origins: [] });
  await devices.takeAllBack();
  expect([page.url(), await page.evaluate("history.length")], "the app is gone, and its history").toEqual([
    "about:blank",
    1,
  ]);

  const next = (await open(null, "about:blank")).context();
  await next.clock.setFixedTime(0);
  await devices.takeAllBack();
  expect(next.pages(), "a device whose clock was set is closed").toEqual([]);
});
