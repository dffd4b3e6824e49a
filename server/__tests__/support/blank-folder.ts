import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import envPaths from "env-paths";
import { clusterIn } from "../../db/embedded/folder";
import { POSTGRES_MAJOR } from "../../db/embedded/tuning";

const KEPT = join(envPaths("gift-list", { suffix: "" }).cache, `blank-folder-${POSTGRES_MAJOR}`);

async function keepBlankFolder(): Promise<void> {
  await mkdir(dirname(KEPT), { recursive: true });
  const unfinished = await mkdtemp(`${KEPT}.`);
  await clusterIn(unfinished);
  // Another test file may have got there first.
  await rename(unfinished, KEPT).catch(() => rm(unfinished, { recursive: true }));
}

/** Gives a data folder what initdb would, which takes seconds, from a copy that is kept between runs. */
export async function copyBlankDatabase(dataDir: string): Promise<void> {
  if (!existsSync(KEPT)) await keepBlankFolder();
  await cp(KEPT, join(dataDir, "database"), { recursive: true });
}
