import type { Db } from "../statement";

// The thresholds are autovacuum's defaults, but capped to keep each vacuum short, since it blocks every request.
// For the same reason TOAST tables (relkind t), which hold the photos' bytes, are vacuumed by themselves.
// ANALYZE skips those and pg_statistic, so they are left out, or they would be due for ever.
const TABLES_DUE = `
  select oid::regclass::text as name, needs_vacuum, needs_analyze
  from pg_class, lateral (
    select pg_stat_get_dead_tuples(oid) > least(50 + 0.2 * reltuples, 10000)
        or pg_stat_get_ins_since_vacuum(oid) > least(1000 + 0.2 * reltuples, 10000)
        or age(relfrozenxid) > 200000000 as needs_vacuum,
      pg_stat_get_mod_since_analyze(oid) > 50 + 0.1 * reltuples and relkind = 'r' and relname <> 'pg_statistic'
        as needs_analyze
  ) as state
  where relkind in ('r', 't') and (needs_vacuum or needs_analyze)`;

interface TableDue {
  name: string;
  needs_vacuum: boolean;
  needs_analyze: boolean;
}

export async function vacuumChangedTables({ $client }: Db): Promise<void> {
  const due = await $client.query<TableDue>({ name: "tables_due", text: TABLES_DUE });
  // One step at a time, so that requests get their turns in between.
  for (const { name, needs_vacuum, needs_analyze } of due.rows) {
    if (needs_vacuum) await $client.query(`vacuum (process_toast false) ${name}`);
    if (needs_analyze) await $client.query(`analyze ${name}`);
  }
}

/** Bounds the log that a start after a crash has to replay. */
export async function checkpoint({ $client }: Db): Promise<void> {
  await $client.query("checkpoint");
}
