import { closeSync, existsSync, mkdirSync, openSync, readFileSync, statSync } from "node:fs";
import { chmod, mkdtemp, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { SetupError } from "../../lib/setup-error";
import { asSetupError } from "../problem";
import { runInitdb } from "./blank-cluster";
import { POSTGRES_MAJOR } from "./tuning";

const UNFINISHED = "unfinished-";

/**
 * Two engines on one folder silently lose rows. The lock is the operating system's, so it ends with the
 * process however that ends. Returns a function that unlocks.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  // A native addon, which a server on PostgreSQL has no need to load.
  const { tryLock } = await import("fs-native-extensions");
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = openSync(join(folder, "lock"), "a", 0o600);
  if (tryLock(lock)) return () => closeSync(lock);
  closeSync(lock);
  throw new SetupError(
    `Another Gift List is already using ${folder}. Stop it first, or set DATA_DIR to a different folder.`,
  );
}

/** Root could open a service's folder, but would leave files in it that the service cannot read. */
export function refuseOthersFolder(folder: string): void {
  try {
    const owner = statSync(folder, { throwIfNoEntry: false })?.uid;
    if (owner !== undefined && process.getuid && owner !== process.getuid())
      throw new Error("it belongs to another user. Run the command as that user, with the same settings");
  } catch (error) {
    throw asSetupError(error, `Cannot open the database in ${folder}`);
  }
}

async function makePrivateAndDurable(path: string): Promise<void> {
  const isFolder = (await stat(path)).isDirectory();
  await chmod(path, isFolder ? 0o700 : 0o600);
  if (isFolder && process.platform === "win32") return;
  const handle = await open(path, isFolder ? "r" : "r+");
  await handle.sync().finally(() => handle.close());
}

/** Builds beside the final place and renames, so a first start that is cut short leaves nothing half made. */
async function createCluster(cluster: string): Promise<void> {
  const folder = dirname(cluster);
  // The initdb of a killed start may still be writing, so its folder is neither reused nor sure to go.
  for (const name of await readdir(folder))
    if (name.startsWith(UNFINISHED)) await rm(join(folder, name), { recursive: true }).catch(() => {});
  const unfinished = await mkdtemp(join(folder, UNFINISHED));
  await runInitdb("folder", unfinished);
  const entries = ["", ...(await readdir(unfinished, { recursive: true }))];
  while (entries.length > 0)
    await Promise.all(entries.splice(0, 64).map((entry) => makePrivateAndDurable(join(unfinished, entry))));
  await rename(unfinished, cluster);
  await makePrivateAndDurable(folder);
}

const clusterPath = (folder: string): string => join(folder, "cluster");

export const holdsDatabase = (folder: string): boolean => existsSync(clusterPath(folder));

/** The path of the PostgreSQL files in a locked folder, which are made on the first start. */
export async function clusterIn(folder: string): Promise<string> {
  const cluster = clusterPath(folder);
  if (!holdsDatabase(folder)) await createCluster(cluster);
  const major = readFileSync(join(cluster, "PG_VERSION"), "utf8").trim();
  if (major !== POSTGRES_MAJOR)
    throw new SetupError(
      `${folder} holds the files of PostgreSQL ${major}, and this release embeds PostgreSQL ${POSTGRES_MAJOR}. ` +
        `Run "gift-list backup" with the release that wrote it, then "gift-list restore" with this one and a new DATA_DIR.`,
    );
  return cluster;
}
