import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { ThrowawayServer } from "@/scripts/lib/throwaway-server";

export interface ForkedServer extends ThrowawayServer {
  /** Adds "Member 1" and so on to a group, without signing them up. */
  addCrowd(groupId: string, size: number): Promise<void>;
}

/** Starts the real server, on a database in memory and a free port. */
export async function forkServer(): Promise<ForkedServer> {
  const child = fork(join(__dirname, "server-process.ts"), { execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  const [address] = await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The test server stopped before it was ready."))),
  ]);
  return {
    ...address,
    addCrowd: async (groupId, size) => {
      child.send({ groupId, size });
      await once(child, "message");
    },
    close: async () => {
      child.disconnect();
      await exited;
    },
  };
}
