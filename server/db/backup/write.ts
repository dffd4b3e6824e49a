import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { open, readdir, rename, rm, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import type { Log } from "../../lib/log";
import { withExistingDatabase } from "../existing";
import type { DatabaseLocation } from "../open";
import { asSetupError } from "../problem";
import { withSnapshot, type Source } from "./snapshot";

/** Takes the bytes of a backup. They end in an error if it is not whole. */
export type BackupSink = (bytes: AsyncIterable<Buffer>) => Promise<void>;

export const streamBackup = (database: Source, sink: BackupSink, signal?: AbortSignal): Promise<void> =>
  withSnapshot(database, (lines) => pipeline(lines, createGzip({ chunkSize: 256 * 1024 }), sink, { signal }));

const UNFINISHED_SUFFIX = /\.[0-9a-f]{8}\.unfinished$/;

/** Deletes the partial files of backups that were killed. `isOurs` is given each one's final name. */
export async function removeUnfinished(folder: string, isOurs: (name: string) => boolean): Promise<void> {
  for (const name of await readdir(folder))
    if (UNFINISHED_SUFFIX.test(name) && isOurs(name.replace(UNFINISHED_SUFFIX, "")))
      await rm(join(folder, name), { force: true });
}

/** Makes a rename outlast a power cut. Windows and some network disks cannot sync a folder. */
const syncFolder = (folder: string): Promise<void> =>
  open(folder)
    .then((handle) => handle.sync().finally(() => handle.close()))
    .catch(() => {});

/** `file` is replaced only once `produce` has ended, and all that it saved is on the disk. */
export async function saveBackup(file: string, produce: (save: BackupSink) => Promise<void>): Promise<void> {
  const unfinished = `${file}.${randomUUID().slice(0, 8)}.unfinished`;
  const discard = (): void => rmSync(unfinished, { force: true });
  try {
    await removeUnfinished(dirname(file), (name) => name === basename(file));
    const handle = await open(unfinished, "wx", 0o600);
    process.once("exit", discard);
    await produce((bytes) => writeFile(handle, bytes))
      .then(() => handle.sync())
      .finally(() => handle.close())
      .then(() => rename(unfinished, file))
      .finally(discard);
    await syncFolder(dirname(file));
  } catch (error) {
    throw asSetupError(error, `Cannot back up to ${file}`);
  } finally {
    process.off("exit", discard);
  }
}

/** Opens the database and backs it up as it is, without migrating it. */
export const writeBackup = (location: DatabaseLocation, file: string, log: Log): Promise<void> =>
  saveBackup(file, (save) => withExistingDatabase(location, log, (database) => streamBackup(database, save)));
