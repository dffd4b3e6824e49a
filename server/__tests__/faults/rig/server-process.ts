import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import type { TestContext } from "node:test";
import { fileURLToPath } from "node:url";
import { TEST_NODE_FLAGS } from "@/scripts/lib/test-node";
import { locateDatabase, type DatabaseLocation } from "@/server/db/open";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { copyBlankDatabase } from "../../support/blank-folder";
import { scratchFolder } from "./scratch";

export type Variables = Record<string, string>;
/** Never without a DATA_DIR, so that no test touches the user's own data. */
export type Place = Variables & { DATA_DIR: string };

export const newPlace = (variables: Variables = {}): Place => ({ DATA_DIR: scratchFolder(), ...variables });

/** A new place in which initdb has run, for tests that are not about the first start. */
export async function initializedPlace(variables: Variables = {}): Promise<Place> {
  const place = newPlace(variables);
  await copyBlankDatabase(place.DATA_DIR);
  return place;
}

export const locationOf = (place: Place): DatabaseLocation => locateDatabase(readSettings(place));

/** The bundle that ships, which `npm run test:server` builds first. */
const CLI = fileURLToPath(new URL("../../../../dist/server/cli.mjs", import.meta.url));
/** These processes end too soon to gain from optimized JavaScript either. */
const NODE_FLAGS = [...TEST_NODE_FLAGS, "--no-opt"];
const SETTING = /^(HOST|DATA_DIR|DATABASE_URL|PUBLIC_URL|SMTP_URL|MAIL_FROM|TRUST_PROXY|NODE_TEST_CONTEXT)$/;
const inherited = { ...process.env };
for (const name of Object.keys(inherited)) if (SETTING.test(name)) delete inherited[name];

const TEST_SETTINGS = {
  PORT: "0",
  LOG_LEVEL: "warn",
  READ_LINKS: "loopback",
  RATE_LIMIT_SCALE: "1000",
  WRITE_PADDING_MS: "0",
  DAILY_BACKUPS: "0",
};

export interface Outcome {
  exitCode: number | null;
  output: string;
}

/** The gift-list command in a process of its own, which is killed when the test ends. */
export class Command {
  readonly ended: Promise<Outcome>;
  output = "";
  private readonly child: ChildProcess;

  constructor(t: TestContext, variables: Place, args: string[] = []) {
    const env = { ...inherited, ...TEST_SETTINGS, ...variables };
    this.child = spawn(process.execPath, [...NODE_FLAGS, CLI, ...args], { env });
    for (const stream of [this.child.stdout, this.child.stderr])
      stream?.setEncoding("utf8").on("data", (text: string) => (this.output += text));
    this.ended = once(this.child, "close").then(([exitCode]) => ({ exitCode, output: this.output }));
    t.after(() => this.stop("SIGKILL"));
  }

  /** The server's address, once it has printed it. */
  address(): Promise<string> {
    return new Promise((resolve, reject) => {
      this.child.stdout?.on("data", () => {
        const [, url] = /ready at (\S+)\n/.exec(this.output) ?? [];
        if (url) resolve(url);
      });
      void this.ended.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
    });
  }

  stop(signal: NodeJS.Signals = "SIGTERM"): Promise<Outcome> {
    this.child.kill(signal);
    return this.ended;
  }
}

export async function serve(t: TestContext, variables: Place): Promise<Command & { url: string }> {
  const command = new Command(t, variables);
  return Object.assign(command, { url: await command.address() });
}

/** Far cheaper than `serve`, for a test that only reads what a place holds. Gives the server's address. */
export async function serveInProcess(t: TestContext, place: Place): Promise<string> {
  const { url, close } = await startServer(readSettings({ ...TEST_SETTINGS, ...place }));
  t.after(close);
  return url;
}

/** For a server that has to come back at the same address. */
export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}
