import { randomUUID } from "node:crypto";
import { createWriteStream, rmSync } from "node:fs";
import { readdir, rename, rm } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { escapeIdentifier, type ClientBase } from "pg";
import type { Log } from "../../lib/log";
import { SetupError } from "../../lib/setup-error";
import { holdsDatabase } from "../embedded/folder";
import { appliedMigrations } from "../migrate";
import { connectTo, type DatabaseLocation } from "../open";
import { asSetupError } from "../problem";
import { withTransaction } from "../transaction";
import { listTables, listUsedSequences, qualified, type Table } from "./catalogue";
import { FORMAT, FORMAT_VERSION, type Entry, type Header, type Cells } from "./format";

const BEGIN_SNAPSHOT = "begin isolation level repeatable read, read only";

const asLines = (values: (Header | Entry)[]): string =>
  values.map((value) => `${JSON.stringify(value)}\n`).join("");

const nothingAt = (place: string): SetupError =>
  new SetupError(`There is no Gift List database in ${place}, so nothing was backed up.`);

async function* tableLines(client: ClientBase, { name, columns }: Table): AsyncGenerator<string> {
  yield asLines([{ table: name, columns: columns.map((column) => column.name) }]);
  const values = columns.map((column) => `${escapeIdentifier(column.name)}::text`);
  const rowsAtOnce = columns.some(({ type }) => type === "bytea") ? 8 : 1000;
  await client.query(
    `declare backup_rows no scroll cursor for select ${values.join()} from ${qualified(name)}`,
  );
  for (;;) {
    const { rows } = await client.query<Cells>({
      text: `fetch ${rowsAtOnce} from backup_rows`,
      rowMode: "array",
    });
    if (rows.length === 0) break;
    yield asLines(rows);
  }
  await client.query("close backup_rows");
}

async function* backupLines(client: ClientBase): AsyncGenerator<string> {
  const tables = await listTables(client);
  if (tables.length === 0) throw nothingAt("the PostgreSQL that DATABASE_URL names");
  const migrations = await appliedMigrations(client);
  const createdAt = new Date().toISOString();
  yield asLines([{ format: FORMAT, version: FORMAT_VERSION, createdAt, migrations }]);
  for (const table of tables) yield* tableLines(client, table);
  yield asLines([...(await listUsedSequences(client)), { end: true }]);
}

const UNFINISHED_SUFFIX = /\.[0-9a-f]{8}\.unfinished$/;

/** Those of earlier backups to this file that were killed outright. */
async function removeUnfinished(file: string): Promise<void> {
  const folder = dirname(file);
  for (const name of await readdir(folder))
    if (UNFINISHED_SUFFIX.test(name) && name.replace(UNFINISHED_SUFFIX, "") === basename(file))
      await rm(join(folder, name), { force: true });
}

/** Writes one snapshot of the database as it is, without migrating it. `file` is replaced only by a whole backup. */
export async function writeBackup(location: DatabaseLocation, file: string, log: Log): Promise<void> {
  // Otherwise a mistyped DATA_DIR would put an empty backup in the place of a good one.
  if (location.kind === "embedded" && !holdsDatabase(location.folder)) throw nothingAt(location.folder);
  const { pool, close } = await connectTo(location, log);
  const unfinished = `${file}.${randomUUID().slice(0, 8)}.unfinished`;
  const discard = (): void => rmSync(unfinished, { force: true });
  process.once("exit", discard);
  try {
    await removeUnfinished(file);
    await withTransaction(pool, BEGIN_SNAPSHOT, (client) =>
      pipeline(
        backupLines(client),
        createGzip(),
        createWriteStream(unfinished, { mode: 0o600, flush: true }),
      ),
    );
    await rename(unfinished, file);
  } catch (error) {
    discard();
    throw asSetupError(error, `Cannot back up to ${file}`);
  } finally {
    process.off("exit", discard);
    await close();
  }
}
