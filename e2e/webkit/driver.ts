/** Debian's WebKitGTK, over plain WebDriver. Playwright can drive only a WebKit that it has built itself. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import type { TestContext } from "node:test";
import { expect } from "@playwright/test";
import { globSync } from "tinyglobby";

/** Posts a command to the browser's session, and gives its value. */
export type Command = <Value>(path: string, body?: object) => Promise<Value>;

const PATIENCE_MS = 45_000;

export const eventually = (step: () => Promise<unknown>): Promise<void> =>
  expect(step).toPass({ timeout: PATIENCE_MS, intervals: [200] });

async function freePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

async function request(method: string, url: string, body?: object) {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const response = await fetch(url, { method, body: JSON.stringify(body), signal });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${method} ${url}: ${value.error} ${value.message}`);
  return value;
}

/** Starts a browser with an empty profile, until the end of the test. */
export async function startWebKit(t: TestContext): Promise<Command> {
  const [binary] = globSync("*/webkit*gtk-*/MiniBrowser", { cwd: "/usr/lib", absolute: true });
  if (!binary) throw new Error("This test needs Debian's webkit2gtk-driver.");
  const port = await freePort();
  const address = `http://127.0.0.1:${port}`;
  const driver = spawn("WebKitWebDriver", ["--host=127.0.0.1", `--port=${port}`], { stdio: "ignore" });
  let session: string | undefined;
  t.after(async () => {
    try {
      if (session) await request("DELETE", session);
    } finally {
      driver.kill();
    }
  });

  await eventually(() => request("GET", `${address}/status`));
  const alwaysMatch = { "webkitgtk:browserOptions": { binary, args: ["--automation"] } };
  const { sessionId } = await request("POST", `${address}/session`, { capabilities: { alwaysMatch } });
  session = `${address}/session/${sessionId}`;
  return (path, body = {}) => request("POST", session + path, body);
}
