import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { ThrowawayServer } from "@/scripts/lib/throwaway-server";
// Jest loads this file before its path aliases.
import { TEST_NODE_FLAGS } from "../../scripts/lib/test-node";

export interface ForkedServer extends ThrowawayServer {
  /** Adds "Member 1" and so on to a group, without signing them up. */
  addCrowd(groupId: string, size: number): Promise<void>;
  /** Puts "Wish 1" and so on, in that order, on an empty list. */
  addNumberedWishes(ownerId: string, count: number): Promise<void>;
  /** Makes the person the admin of "Club 1" and so on, joined in that order. */
  addClubs(personId: string, count: number): Promise<void>;
  /** Makes the claim on a wish a year old. */
  ageClaim(itemId: string): Promise<void>;
  /** Needs `movableClock`. The clock runs on from that moment. */
  moveClockTo(moment: number): Promise<void>;
}

/** Starts the real server, on a database in memory and a free port. */
export async function forkServer({ movableClock = false } = {}): Promise<ForkedServer> {
  // Unlike a flag, this reaches the database's thread too.
  const NODE_OPTIONS = `--require ${JSON.stringify(join(__dirname, "movable-clock.cjs"))}`;
  const child = fork(join(__dirname, "server-process.ts"), {
    execArgv: [...TEST_NODE_FLAGS, "--import", "tsx"],
    env: { ...process.env, ...(movableClock && { NODE_OPTIONS }) },
  });
  const exited = once(child, "exit");
  const [address] = await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The test server stopped before it was ready."))),
  ]);
  const seeding =
    (name: string) =>
    async (...args: unknown[]) => {
      child.send([name, ...args]);
      await once(child, "message");
    };
  return {
    ...address,
    addCrowd: seeding("addCrowd"),
    addNumberedWishes: seeding("addNumberedWishes"),
    addClubs: seeding("addClubs"),
    ageClaim: seeding("ageClaim"),
    moveClockTo: seeding("moveClockTo"),
    close: async () => {
      child.disconnect();
      await exited;
    },
  };
}
