import assert from "node:assert/strict";
import { mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { it } from "node:test";
import { backUpDay, type BackupFolder } from "../db/backup/daily";
import { dailyBackupFolder } from "../db/backup/daily-folder";
import { readSettings } from "../settings";
import { scratchFolder } from "./faults/rig/scratch";
import { useTestServer } from "./support/server";

const server = useTestServer();

const OLD_BYTES = 100_000;
const nameOf = (day: number): string => `automatic-2030-01-0${day}.backup`;
const namesIn = ({ folder }: BackupFolder): string[] => readdirSync(folder).sort();

function folderWith(days: number[], { total = 1e12, free = 1e11, keep = 7 }): BackupFolder {
  const folder = scratchFolder();
  for (const day of days) writeFileSync(join(folder, nameOf(day)), Buffer.alloc(OLD_BYTES));
  const used = () => readdirSync(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0);
  const freeWhenEmpty = free + used();
  return {
    folder,
    keep,
    measureDisk: async () => ({ bsize: 1, blocks: total, bavail: freeWhenEmpty - used() }),
  };
}

const backUp = (target: BackupFolder, day: number, stopped?: AbortSignal) =>
  backUpDay(
    { pool: server.backend.pool, kind: process.env.TEST_DATABASE_URL ? "postgres" : "memory" },
    target,
    `2030-01-0${day}`,
    stopped,
  );

it("keeps one private backup for each of the last days, and touches no other file", async () => {
  const target = folderWith([2, 3, 4], { keep: 2 });
  const others = [`${nameOf(2)}.copy`, "family.backup", "family.backup.0123abcd.unfinished"];
  for (const name of [...others, `${nameOf(3)}.0123abcd.unfinished`])
    writeFileSync(join(target.folder, name), "");
  mkdirSync(join(target.folder, nameOf(1)));

  assert.equal(statSync((await backUp(target, 5))!).mode & 0o777, 0o600);
  assert.equal(await backUp(target, 5), undefined);
  assert.deepEqual(namesIn(target), [...[1, 4, 5].map(nameOf), ...others].sort());
});

it("keeps the new backup when a wrong clock has dated others after it", async () => {
  const target = folderWith([8, 9], { keep: 1 });
  await backUp(target, 1);
  assert.deepEqual(namesIn(target), [nameOf(1)]);
});

it("gives up the oldest backup to stay within its share, or to leave the disk room", async () => {
  for (const disk of [{ total: 5 * 3 * OLD_BYTES }, { free: 1e9 }]) {
    const target = folderWith([1, 2, 3], disk);
    await backUp(target, 4);
    assert.deepEqual(namesIn(target), [2, 3, 4].map(nameOf));
  }
});

it("says when a backup does not fit, and deletes neither the last one nor any in vain", async () => {
  for (const target of [
    folderWith([3], { total: 5 * OLD_BYTES, keep: 1 }),
    folderWith([1, 2, 3], { free: 5e8 }),
  ]) {
    const before = namesIn(target);
    await assert.rejects(backUp(target, 4), /does not fit in .* 20% of the disk, and leave 1 GB free/);
    assert.deepEqual(namesIn(target), before);
  }
});

it("leaves the old backup, and no cursor, when the server stops in mid-backup", async () => {
  const target = folderWith([1], { keep: 1 });
  const stop = new AbortController();
  const measureDisk = () => (stop.abort(), target.measureDisk());
  await assert.rejects(backUp({ ...target, measureDisk }, 2, stop.signal), /aborted/);
  assert.deepEqual(namesIn(target), [nameOf(1)]);
  assert.equal((await server.backend.pool.query("select from pg_cursors where name <> ''")).rowCount, 0);
});

it("gives each database a folder of its own, whatever its password", () => {
  const folders = ["", "postgres://a:1@db/one", "postgres://b:2@db/one", "postgres://a:1@db/two"].map(
    (DATABASE_URL) => dailyBackupFolder(readSettings({ DATABASE_URL })),
  );
  assert.equal(folders[1], folders[2]);
  assert.equal(new Set(folders).size, 3);
});
