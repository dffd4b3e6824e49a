import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { QUIET_BROWSER_FLAGS, findBrowser } from "./scripts/lib/browser";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  // Tests make their own people, so they can share a worker's server in any order.
  fullyParallel: true,
  // Each worker runs a browser and a server.
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    locale: "en-GB",
    // With one process for all tabs of a device, only its first tab compiles the app.
    launchOptions: { executablePath: findBrowser(), args: [...QUIET_BROWSER_FLAGS, "--process-per-site"] },
    // Requests that pass through one cannot be held or failed by a test.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
