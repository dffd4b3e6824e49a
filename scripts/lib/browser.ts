import which from "which";

// The headless shell is the same engine without the windows, which cost more to open than a page of the app.
const BROWSER_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];

/** The browser in CHROMIUM_PATH or on PATH. With none, Playwright uses its own. */
export function findBrowser(): string | undefined {
  const onPath = BROWSER_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return process.env.CHROMIUM_PATH || onPath[0];
}

/** Keeps Chromium from calling its maker's servers while it runs. */
export const QUIET_BROWSER_FLAGS = ["--disable-quic", "--disable-background-networking", "--disable-sync"];
