/**
 * Reads the whole database as it was at one moment. On PostgreSQL that is one long transaction. On the embedded
 * database a transaction stops every request, so there it ends as soon as each table has a cursor WITH HOLD, into
 * which the commit copies the rows. The photos' bytes are too many to copy, and are read afterwards: they never
 * change, and the sweep, which alone erases them, waits while such a cursor is open.
 */
import { randomUUID } from "node:crypto";
import { getTableName } from "drizzle-orm";
import { escapeIdentifier, type ClientBase } from "pg";
import { appliedMigrations } from "../migrate";
import type { Database } from "../open";
import { photos } from "../schema";
import { onlyRow } from "../statement";
import { withTransaction } from "../transaction";
import {
  listTables,
  listUsedSequences,
  qualified,
  type Column,
  type Sequence,
  type Table,
} from "./catalogue";
import { FORMAT, FORMAT_VERSION, type Cells, type Entry, type Header } from "./format";

const BEGIN_SNAPSHOT = "begin isolation level repeatable read, read only";

export type Source = Pick<Database, "pool" | "kind">;
type Reader = Pick<ClientBase, "query">;
type OpenTable = Table & { cursor: string };

interface Snapshot {
  header: Header;
  tables: OpenTable[];
  sequences: Sequence[];
}

const asLines = (values: (Header | Entry)[]): string =>
  values.map((value) => `${JSON.stringify(value)}\n`).join("");

const asText = (column: Column): string => `${escapeIdentifier(column.name)}::text`;

const isReadLater = (table: Table, column: Column): boolean =>
  table.name === getTableName(photos) && column.type === "bytea";

async function takeSnapshot(client: ClientBase, hold: "with hold" | "without hold"): Promise<Snapshot> {
  const tables = (await listTables(client)).map((table) => ({ ...table, cursor: `"${randomUUID()}"` }));
  for (const table of tables) {
    const values = table.columns.map((column) => (isReadLater(table, column) ? "null" : asText(column)));
    await client.query(
      `declare ${table.cursor} no scroll cursor ${hold} for select ${values.join()} from ${qualified(table.name)}`,
    );
  }
  const migrations = await appliedMigrations(client);
  return {
    header: { format: FORMAT, version: FORMAT_VERSION, createdAt: new Date().toISOString(), migrations },
    tables,
    sequences: await listUsedSequences(client),
  };
}

async function withPhotoBytes(reader: Reader, table: Table, row: Cells): Promise<Cells> {
  const { rows } = await reader.query<Cells>({
    text: `select ${table.columns.map(asText).join()} from ${qualified(table.name)} where id = $1`,
    values: [row[table.columns.findIndex(({ name }) => name === "id")]],
    rowMode: "array",
  });
  const current = onlyRow(rows);
  return table.columns.map((column, index) => (isReadLater(table, column) ? current : row)[index] ?? null);
}

async function* tableLines(reader: Reader, table: OpenTable): AsyncGenerator<string> {
  yield asLines([{ table: table.name, columns: table.columns.map(({ name }) => name) }]);
  const lacksBytes = table.columns.some((column) => isReadLater(table, column));
  for (;;) {
    const { rows } = await reader.query<Cells>({ text: `fetch 1000 from ${table.cursor}`, rowMode: "array" });
    if (rows.length === 0) return;
    if (lacksBytes) for (const row of rows) yield asLines([await withPhotoBytes(reader, table, row)]);
    else yield asLines(rows);
  }
}

async function* backupLines(reader: Reader, { header, tables, sequences }: Snapshot): AsyncGenerator<string> {
  yield asLines([header]);
  for (const table of tables) yield* tableLines(reader, table);
  yield asLines([...sequences, { end: true }]);
}

/** Gives `consume` the lines of a backup. However slowly it reads them, no request waits for it. */
export async function withSnapshot(
  { pool, kind }: Source,
  consume: (lines: AsyncIterable<string>) => Promise<void>,
): Promise<void> {
  if (kind === "postgres")
    return withTransaction(pool, BEGIN_SNAPSHOT, async (client) =>
      consume(backupLines(client, await takeSnapshot(client, "without hold"))),
    );

  const snapshot = await withTransaction(pool, BEGIN_SNAPSHOT, (client) => takeSnapshot(client, "with hold"));
  try {
    await consume(backupLines(pool, snapshot));
  } finally {
    // This fails only if the engine has stopped, which took the cursors with it.
    await pool.query(snapshot.tables.map(({ cursor }) => `close ${cursor}`).join(";")).catch(() => {});
  }
}
