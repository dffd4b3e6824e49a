// Loaded into every thread of a server under test, ahead of its own code. See watchedDisk.
import fs from "node:fs";
import { join } from "node:path";

const controls = process.env.WATCHED_DISK!;
const { openSync, writeSync, fsyncSync, fdatasyncSync } = fs;
const synced = openSync(join(controls, "synced"), "a");

const paths = new Map<number, string>();
const unsynced = new Map<string, Buffer[]>();

fs.openSync = (path, flags, mode) => {
  const file = openSync(path, flags, mode);
  paths.set(file, String(path));
  return file;
};

fs.writeSync = ((file: number, bytes: Int8Array, offset: number, length: number, position?: number) => {
  const path = paths.get(file) ?? "";
  if (path.includes("cluster") && fs.existsSync(join(controls, "full")))
    throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  if (path.includes("pg_wal")) {
    const written = Buffer.from(bytes.subarray(offset, offset + length));
    unsynced.set(path, [...(unsynced.get(path) ?? []), written]);
  }
  return writeSync(file, bytes, offset, length, position);
}) as typeof fs.writeSync;

const recording = (sync: (file: number) => void) => (file: number) => {
  sync(file);
  const path = paths.get(file) ?? "";
  for (const bytes of unsynced.get(path) ?? []) writeSync(synced, bytes);
  unsynced.delete(path);
};

fs.fsyncSync = recording(fsyncSync);
fs.fdatasyncSync = recording(fdatasyncSync);
