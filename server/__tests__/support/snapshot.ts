import { escapeIdentifier, type Pool } from "pg";
import { listTables, qualified } from "../../db/backup/catalogue";
import { withTransaction } from "../../db/transaction";

/** Foreign keys are checked when a statement ends, so within one the tables may come in any order. */
const asOneStatement = (writes: string[]) =>
  `with ${writes.map((write, index) => `step${index} as (${write})`)} select`;

/** Remembers every row of every table. Gives a function that puts them back, with some ids replaced. */
export async function takeSnapshot(pool: Pool): Promise<(newIds: Map<string, string>) => Promise<void>> {
  const tables = (await listTables(pool)).map(({ name, columns }) => ({
    table: qualified(name),
    columns: columns.map((column) => escapeIdentifier(column.name)).join(),
  }));
  const reads = tables.map(({ table }) => `(select json_agg(stored)::text from ${table} stored)`);
  const [stored] = (await pool.query({ text: `select ${reads}`, rowMode: "array" })).rows;

  const clear = asOneStatement(tables.map(({ table }) => `delete from ${table}`));
  const fill = asOneStatement(
    tables.map(
      ({ table, columns }, index) =>
        `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $${index + 1})`,
    ),
  );
  return (newIds) =>
    withTransaction(pool, "begin", async (client) => {
      const oldId = new RegExp([...newIds.keys()].join("|"), "g");
      const values = stored.map((json) => json?.replace(oldId, (id) => newIds.get(id) ?? id));
      await client.query({ name: "snapshot_clear", text: clear });
      // A trigger has just listed everyone there.
      await client.query("delete from deleted_people");
      await client.query({ name: "snapshot_fill", text: fill, values });
    });
}
