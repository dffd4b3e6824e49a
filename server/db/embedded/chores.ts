import type { Pool } from "pg";

// The thresholds are autovacuum's defaults. ANALYZE passes over pg_statistic, which would stay due.
const TABLES_DUE = `
  select oid::regclass::text as name, untidy
  from pg_class, lateral (
    select pg_stat_get_dead_tuples(oid) > 50 + 0.2 * reltuples
        or pg_stat_get_ins_since_vacuum(oid) > 1000 + 0.2 * reltuples
        or age(relfrozenxid) > 200000000 as untidy,
      pg_stat_get_mod_since_analyze(oid) > 50 + 0.1 * reltuples and relname <> 'pg_statistic' as changed
  ) as state
  where relkind = 'r' and (untidy or changed)`;

export async function vacuumChangedTables(pool: Pool): Promise<void> {
  const due = await pool.query<{ name: string; untidy: boolean }>({ name: "tables_due", text: TABLES_DUE });
  // One table at a time, so that requests get their turns in between.
  for (const { name, untidy } of due.rows) await pool.query(`${untidy ? "vacuum " : ""}analyze ${name}`);
}

/** Bounds the log that a start after a crash has to replay. */
export async function checkpoint(pool: Pool): Promise<void> {
  await pool.query("checkpoint");
}
