import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { createLog } from "@/server/lib/log";

export const quiet = createLog("silent");

const root = mkdtempSync(join(tmpdir(), "gift-list-faults-"));
process.on("exit", () => rmSync(root, { recursive: true, force: true }));

/** An empty folder that is removed when the test file ends. */
export const scratchFolder = (): string => mkdtempSync(join(root, "folder-"));

/** Repeats `check` until it stops throwing. The patience only keeps a broken test from hanging. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  const giveUpAt = Date.now() + 60_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await pause(25);
    }
  }
}
