import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { ThrowawayServer } from "@/scripts/lib/throwaway-server";

/** Starts the real server, on a database in memory and a free port. */
export async function forkServer(): Promise<ThrowawayServer> {
  const child = fork(join(__dirname, "server-process.ts"), { execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  const [address] = await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The test server stopped before it was ready."))),
  ]);
  return {
    ...address,
    close: async () => {
      child.disconnect();
      await exited;
    },
  };
}
