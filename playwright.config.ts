import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { QUIET_BROWSER_FLAGS, findBrowser } from "./scripts/lib/browser";

/** These make the app's start cheaper. None changes what a page does. */
const FAST_START_FLAGS = [
  // With one process for all tabs of a device, only its first tab compiles the app.
  "--process-per-site",
  // A streamed script is parsed again at every start, and optimizing costs more than it wins back.
  "--js-flags=--no-script-streaming --no-flush-bytecode --no-maglev --no-turbofan --single-threaded-gc",
  "--disable-gpu",
];

/**
 * Fewer processes, and so fewer messages between them. A full browser is spared these, because they replace the
 * lists of features by which Playwright keeps it from calling its maker.
 */
const HEADLESS_SHELL_FLAGS = [
  "--in-process-gpu",
  "--enable-features=NetworkServiceInProcess2",
  "--disable-features=RenderDocument,SpareRendererForSitePerProcess,PaintHolding,AvoidUnnecessaryBeforeUnloadCheckSync",
];

const executablePath = findBrowser();
const args = [
  ...QUIET_BROWSER_FLAGS,
  ...FAST_START_FLAGS,
  ...(executablePath?.includes("headless-shell") ? HEADLESS_SHELL_FLAGS : []),
];

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: "./e2e/support/shared-server.ts",
  // Tests make their own people, so they can share the server in any order.
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 8),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    locale: "en-GB",
    launchOptions: { executablePath, args },
    // Requests that pass through one cannot be held or failed by a test.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
