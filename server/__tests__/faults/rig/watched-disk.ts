import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { scratchFolder } from "./scratch";
import type { Variables } from "./server-process";

const PRELOAD = fileURLToPath(new URL("disk-preload.ts", import.meta.url));

export interface WatchedDisk {
  /** For the server's process. */
  variables: Variables;
  /** Every byte written to the database's log that a sync has since covered: what a power cut would leave. */
  syncedLog(): Buffer;
  /** Refuses even overwrites, as copy-on-write file systems do. That is the case in which PostgreSQL panics. */
  fill(): void;
  makeRoom(): void;
}

/** Watches the embedded database at Node's file calls. Unlike mounting a small disk, this needs no privileges. */
export function watchedDisk(): WatchedDisk {
  const controls = scratchFolder();
  return {
    variables: {
      WATCHED_DISK: controls,
      NODE_OPTIONS: `--require tsx/cjs --require ${JSON.stringify(PRELOAD)}`,
    },
    syncedLog: () => readFileSync(join(controls, "synced")),
    fill: () => writeFileSync(join(controls, "full"), ""),
    makeRoom: () => rmSync(join(controls, "full")),
  };
}
