import type { Db } from "../statement";

// The thresholds are autovacuum's defaults, but capped: the engine does nothing else meanwhile, so no vacuum may find
// much to do. That goes for the photos' bytes above all, which lie in a TOAST table (relkind t) of their own.
// ANALYZE passes over those and over pg_statistic, which would stay due.
const TABLES_DUE = `
  select oid::regclass::text as name, untidy, changed
  from pg_class, lateral (
    select pg_stat_get_dead_tuples(oid) > least(50 + 0.2 * reltuples, 10000)
        or pg_stat_get_ins_since_vacuum(oid) > least(1000 + 0.2 * reltuples, 10000)
        or age(relfrozenxid) > 200000000 as untidy,
      pg_stat_get_mod_since_analyze(oid) > 50 + 0.1 * reltuples and relkind = 'r' and relname <> 'pg_statistic'
        as changed
  ) as state
  where relkind in ('r', 't') and (untidy or changed)`;

interface TableDue {
  name: string;
  untidy: boolean;
  changed: boolean;
}

export async function vacuumChangedTables({ $client }: Db): Promise<void> {
  const due = await $client.query<TableDue>({ name: "tables_due", text: TABLES_DUE });
  // One step at a time, so that requests get their turns in between.
  for (const { name, untidy, changed } of due.rows) {
    if (untidy) await $client.query(`vacuum (process_toast false) ${name}`);
    if (changed) await $client.query(`analyze ${name}`);
  }
}

/** Bounds the log that a start after a crash has to replay. */
export async function checkpoint({ $client }: Db): Promise<void> {
  await $client.query("checkpoint");
}
