import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import axios from "axios";
import type { Pool } from "pg";
// Jest loads this file before its path aliases.
import { TEST_NODE_FLAGS } from "../../scripts/lib/test-node";
import { bundleScript } from "../../scripts/lib/test-suites";
import type * as seeds from "./seeds";

export interface ServerAddress {
  url: string;
  /** The folder that its mail is written to. */
  outbox: string;
  seedUrl: string;
}

type WithoutPool<Seed> = Seed extends (pool: Pool, ...args: infer Args) => infer Result
  ? (...args: Args) => Result
  : never;

export type TestServer = ServerAddress & { [Name in keyof typeof seeds]: WithoutPool<(typeof seeds)[Name]> };

export function serverAt(address: ServerAddress): TestServer {
  const seed =
    (name: keyof typeof seeds) =>
    async (...args: unknown[]) => {
      const options = { proxy: false, headers: { Connection: "close" } } as const;
      const { data } = await axios.post(address.seedUrl, [name, ...args], options);
      if (data.error) throw new Error(`${name}: ${data.error}`);
      return data.result;
    };
  return {
    ...address,
    addAccount: seed("addAccount"),
    addSession: seed("addSession"),
    addCrowd: seed("addCrowd"),
    addNumberedWishes: seed("addNumberedWishes"),
    addClubs: seed("addClubs"),
    ageClaim: seed("ageClaim"),
    moveClockTo: seed("moveClockTo"),
  };
}

/** Starts the real server, on a database in memory and a free port. `variables` are its settings. Needs a build. */
export async function forkServer({
  movableClock = false,
  nodeFlags = TEST_NODE_FLAGS,
  variables = {},
} = {}): Promise<TestServer & { close(): Promise<void> }> {
  // Unlike a flag, this reaches the database's thread too.
  const NODE_OPTIONS = `--require ${JSON.stringify(join(__dirname, "movable-clock.cjs"))}`;
  const folder = await mkdtemp("dist/test-server-");
  const script = await bundleScript("e2e/support/server-process.ts", join(folder, "server.cjs"));
  const child = fork(script, [JSON.stringify(variables)], {
    execArgv: [...nodeFlags, "--enable-source-maps"],
    env: { ...process.env, ...(movableClock && { NODE_OPTIONS }) },
  });
  const exited = once(child, "exit");
  const [address] = await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The test server stopped before it was ready."))),
  ]).finally(() => rm(folder, { recursive: true }));
  return {
    ...serverAt(address),
    close: async () => {
      child.disconnect();
      await exited;
    },
  };
}
