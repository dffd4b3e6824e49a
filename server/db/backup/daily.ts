import { mkdir, readdir, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";
import type { Log } from "../../lib/log";
import { SetupError } from "../../lib/setup-error";
import type { Settings } from "../../settings";
import { withExistingDatabase } from "../existing";
import { locateDatabase } from "../open";
import { accounts } from "../schema";
import { dbOn, type Db } from "../statement";
import { withTransaction } from "../transaction";
import { startChores } from "../upkeep";
import { dailyBackupFolder } from "./daily-folder";
import type { Source } from "./snapshot";
import { removeUnfinished, saveBackup, streamBackup } from "./write";

const SHARE_OF_DISK = 0.2;
const BYTES_LEFT_FREE = 1e9;
const OWN_NAME = /^automatic-\d{4}-\d\d-\d\d\.backup$/;

export interface BackupFolder {
  folder: string;
  keep: number;
  measureDisk(): Promise<{ bsize: number; blocks: number; bavail: number }>;
}

interface KeptBackup {
  file: string;
  size: number;
}

class NoRoom extends SetupError {
  constructor(folder: string) {
    super(
      `Today's backup does not fit in ${folder}: daily backups take at most ${SHARE_OF_DISK * 100}% of the disk, ` +
        `and leave ${BYTES_LEFT_FREE / 1e9} GB free. Make room, or set DAILY_BACKUPS=0 and back up to another disk.`,
    );
  }
}

const sizeOf = (backups: KeptBackup[]): number => backups.reduce((sum, { size }) => sum + size, 0);

/** Oldest first. */
async function listKept(folder: string): Promise<KeptBackup[]> {
  const files = (await readdir(folder, { withFileTypes: true }))
    .filter((entry) => entry.isFile() && OWN_NAME.test(entry.name))
    .map(({ name }) => join(folder, name));
  return Promise.all(files.sort().map(async (file) => ({ file, size: (await stat(file)).size })));
}

/** A backup's size is not known ahead, so old ones give way as it grows. The newest never does. */
async function* makingRoom(
  target: BackupFolder,
  kept: KeptBackup[],
  bytes: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let written = 0;
  for await (const chunk of bytes) {
    const { bsize, blocks, bavail } = await target.measureDisk();
    let room = Math.min(
      SHARE_OF_DISK * blocks * bsize - sizeOf(kept) - written,
      bavail * bsize - BYTES_LEFT_FREE,
    );
    if (chunk.length > room + sizeOf(kept.slice(0, -1))) throw new NoRoom(target.folder);
    while (chunk.length > room) {
      const oldest = kept.shift()!;
      await rm(oldest.file, { force: true });
      room += oldest.size;
    }
    written += chunk.length;
    yield chunk;
  }
}

/** Gives the new file, or nothing if that day has its backup. */
export async function backUpDay(
  database: Source,
  target: BackupFolder,
  day: string,
  stopped?: AbortSignal,
): Promise<string | undefined> {
  const { folder, keep } = target;
  const file = join(folder, `automatic-${day}.backup`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const kept = await listKept(folder);
  if (kept.some((backup) => backup.file === file)) return undefined;

  await removeUnfinished(folder, (name) => OWN_NAME.test(name));
  await saveBackup(file, (save) =>
    streamBackup(database, (bytes) => save(makingRoom(target, kept, bytes)), stopped),
  );
  for (const surplus of kept.reverse().slice(keep - 1)) await rm(surplus.file, { force: true });
  return file;
}

/** On connections without a request's deadlines. Does nothing while another server is at it. */
const withPostgresBackupLock = (
  settings: Settings,
  log: Log,
  work: (database: Source) => Promise<void>,
): Promise<void> =>
  withExistingDatabase(locateDatabase(settings), log, (database) =>
    withTransaction(database.pool, "begin", async (client) => {
      const turn = await client.query(
        "select where pg_try_advisory_xact_lock(hashtext('gift-list backup'), 0)",
      );
      if (turn.rowCount) await work(database);
    }),
  );

/** Looks every hour whether the day has its backup. Returns a function that stops it. */
export function startDailyBackups(served: Source, settings: Settings, log: Log): () => void {
  const folder = dailyBackupFolder(settings);
  const target: BackupFolder = { folder, keep: settings.dailyBackups, measureDisk: () => statfs(folder) };
  let finishedDay: string | undefined;

  async function run(db: Db, stopped: AbortSignal): Promise<void> {
    const day = new Date().toISOString().slice(0, 10);
    // A database that was lost and made anew must not push out the backups of the old one.
    if (day === finishedDay || (await db.$count(accounts)) === 0) return;
    const backUp = async (database: Source): Promise<void> => {
      const file = await backUpDay(database, target, day, stopped);
      if (file) log.info({ file }, "made the daily backup");
      finishedDay = day;
    };
    try {
      await (served.kind === "postgres" ? withPostgresBackupLock(settings, log, backUp) : backUp(served));
    } catch (error) {
      if (stopped.aborted || !(error instanceof SetupError)) throw error;
      // Finding that out may have taken gigabytes of writing, which is not worth repeating every hour.
      if (error instanceof NoRoom) finishedDay = day;
      log.error(error.message);
    }
  }

  return startChores(
    dbOn(served.pool),
    log,
    target.keep > 0 ? [{ name: "daily backup", everyMs: 3_600_000, run }] : [],
  );
}
