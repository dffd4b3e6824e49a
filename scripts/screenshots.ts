// `npm run screenshots`: the README's picture, from the demo's family in a real browser.
import { chromium, type Browser } from "@playwright/test";
import sharp from "sharp";
import { seedSample } from "./demo/seed";
import type { Actor } from "./lib/actor";
import { findBrowser, QUIET_BROWSER_FLAGS } from "./lib/browser";
import { deviceOf, type DeviceOptions } from "./lib/device";
import { startThrowawayServer } from "./lib/throwaway-server";

const GAP = 48;
/** For the data and photos that follow the heading. */
const SETTLE_MS = 3000;
const EDGE = 2;
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

async function capture(
  browser: Browser,
  person: Actor,
  path: string,
  options?: DeviceOptions,
): Promise<Buffer> {
  const device = await browser.newContext(
    await deviceOf(person, { deviceScaleFactor: 2, locale: "en-GB", ...options }),
  );
  const page = await device.newPage();
  await page.goto(person.serverUrl + path);
  await page.getByRole("heading").first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  return sharp(await page.screenshot())
    .extend({ top: EDGE, right: EDGE, bottom: EDGE, left: EDGE, background: "darkgray" })
    .toBuffer();
}

async function saveRow(file: string, pictures: Buffer[]): Promise<void> {
  const row =
    pictures.length > 1
      ? sharp(pictures, { join: { across: pictures.length, shim: GAP, background: CLEAR } })
      : sharp(pictures[0]);
  await row.webp({ quality: 88 }).toFile(`docs/images/${file}.webp`);
}

async function takeScreenshots(): Promise<void> {
  const server = await startThrowawayServer({ READ_LINKS: "off" });
  const { people, groups } = await seedSample(server.url);
  const { maya, tom } = people;
  // The server shares this process, and has limited what sharp reads to its own uploads.
  sharp.unblock({ operation: ["VipsForeignLoadPngBuffer"] });
  const browser = await chromium.launch({ executablePath: findBrowser(), args: QUIET_BROWSER_FLAGS });
  await saveRow("phones", [
    await capture(browser, maya, "/"),
    await capture(browser, maya, "/my-list"),
    await capture(browser, tom, `/lists/${maya.id}`),
    await capture(browser, maya, "/claims", { colorScheme: "dark" }),
  ]);
  await saveRow("tablet", [
    await capture(browser, tom, `/groups/${groups.family.id}?person=${maya.id}`, { size: "desktop" }),
  ]);
  await browser.close();
  await server.close();
}

void takeScreenshots();
