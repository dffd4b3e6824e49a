import { escapeIdentifier, type ClientBase } from "pg";
import type { Log } from "../../lib/log";
import { SetupError } from "../../lib/setup-error";
import {
  appliedMigrations,
  applyMigrations,
  BEGIN_SCHEMA_CHANGE,
  createLedger,
  knownMigrations,
  leadsUpTo,
} from "../migrate";
import { connectTo, type DatabaseLocation } from "../open";
import { asSetupError } from "../problem";
import { withTransaction } from "../transaction";
import { listForeignKeys, listTables, qualified, type Table } from "./catalogue";
import type { Entry } from "./format";
import { fromNewerRelease, readBackup, type Backup } from "./read";

const BATCH_CHARACTERS = 1_000_000;
const USE_A_NEW_ONE = "Restore into a new DATA_DIR, or a newly created database named by DATABASE_URL.";

async function refuseUnlessEmpty(client: ClientBase): Promise<void> {
  for (const { name } of await listTables(client)) {
    // The lock keeps a running server from adding a row after the check.
    await client.query(`lock table ${qualified(name)}`);
    const { rowCount } = await client.query(`select from ${qualified(name)} limit 1`);
    if (rowCount) throw new SetupError(`This database is not empty. ${USE_A_NEW_ONE}`);
  }
}

/** An insert whose one parameter is a JSON array of rows. Types come from the database, never from the file. */
function insertInto(tables: Table[], table: string, columns: string[]): string {
  const known = tables.find(({ name }) => name === table)?.columns;
  const values = columns.map((column, index) => {
    const type = known?.find(({ name }) => name === column)?.type;
    if (!type) throw new Error(`it holds ${table}.${column}, which its migrations do not create`);
    return `(cells ->> ${index})::${type}`;
  });
  return `insert into ${qualified(table)} (${columns.map(escapeIdentifier).join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1) as cells`;
}

async function load(client: ClientBase, entries: AsyncIterable<Entry>): Promise<void> {
  const tables = await listTables(client);
  let insert = "";
  let batch = "";
  for await (const entry of entries) {
    const isRow = Array.isArray(entry);
    if (batch && (!isRow || batch.length > BATCH_CHARACTERS)) {
      await client.query(insert, [`[${batch}]`]);
      batch = "";
    }
    if (isRow) batch += (batch && ",") + JSON.stringify(entry);
    else if ("table" in entry) insert = insertInto(tables, entry.table, entry.columns);
    else if ("sequence" in entry)
      await client.query("select setval($1, $2)", [qualified(entry.sequence), entry.lastValue]);
  }
}

async function restoreInto(client: ClientBase, { header, entries }: Backup): Promise<void> {
  await refuseUnlessEmpty(client);
  await createLedger(client);
  if ((await appliedMigrations(client)).length > header.migrations.length)
    throw new SetupError(
      `This database is already set up for a later release than the backup's. ${USE_A_NEW_ONE}`,
    );

  // The rows fit the schema of their own day. Later migrations then treat them as in any upgrade.
  await applyMigrations(client, knownMigrations().slice(0, header.migrations.length));
  // Without foreign keys the tables load in any order. Putting them back checks every row.
  const foreignKeys = await listForeignKeys(client);
  for (const { drop } of foreignKeys) await client.query(drop);
  await load(client, entries);
  for (const { name } of await listTables(client)) await client.query(`analyze ${qualified(name)}`);
  for (const { add } of foreignKeys) await client.query(add);
  await applyMigrations(client, knownMigrations());
}

/** Fills an empty database from a backup of this or an earlier release, wholly or not at all. */
export async function restoreBackup(location: DatabaseLocation, file: string, log: Log): Promise<void> {
  try {
    await readBackup(file, async (backup) => {
      if (!leadsUpTo(backup.header.migrations, knownMigrations())) throw fromNewerRelease(file);
      const { pool, close } = await connectTo(location, log);
      await withTransaction(pool, BEGIN_SCHEMA_CHANGE, (client) => restoreInto(client, backup)).finally(
        close,
      );
    });
  } catch (error) {
    throw asSetupError(error, `Cannot restore ${file}`);
  }
}
