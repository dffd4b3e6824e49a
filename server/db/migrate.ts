import { readMigrationFiles, type MigrationMeta } from "drizzle-orm/migrator";
import type { ClientBase, Pool } from "pg";
import { MIGRATIONS_FOLDER } from "../lib/paths";
import { SetupError } from "../lib/setup-error";
import { withTransaction } from "./transaction";

/** Of two servers that start at once, the second waits here and then finds nothing left to do. */
export const BEGIN_SCHEMA_CHANGE = "begin; select pg_advisory_xact_lock(hashtext('gift-list schema'), 0)";

// The ledger is Drizzle's own, so drizzle-kit reads it too. Drizzle's runner is not used because it
// takes no lock and cannot stop half-way, which restoring an older backup needs.
export async function createLedger(client: ClientBase): Promise<void> {
  await client.query(`
    create schema if not exists drizzle;
    create table if not exists drizzle.__drizzle_migrations
      (id serial primary key, hash text not null, created_at bigint)`);
}

export const knownMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });

/** A migration goes by the time it was generated, which unlike its hash survives a change of line endings. */
export async function appliedMigrations(client: Pick<ClientBase, "query">): Promise<number[]> {
  const { rows } = await client.query<{ created_at: string }>(
    "select created_at from drizzle.__drizzle_migrations order by created_at",
  );
  return rows.map((row) => Number(row.created_at));
}

export const leadsUpTo = (applied: number[], migrations: MigrationMeta[]): boolean =>
  applied.every((generatedAt, step) => generatedAt === migrations[step]?.folderMillis);

/** Applies those of `migrations` that are missing, inside the caller's BEGIN_SCHEMA_CHANGE. */
export async function applyMigrations(client: ClientBase, migrations: MigrationMeta[]): Promise<void> {
  await createLedger(client);
  const applied = await appliedMigrations(client);
  if (!leadsUpTo(applied, migrations))
    throw new SetupError(
      "This database was last used by a newer release of Gift List. Upgrade, or restore an earlier backup into an empty database.",
    );
  for (const { sql, hash, folderMillis } of migrations.slice(applied.length)) {
    for (const statement of sql) await client.query(statement);
    await client.query("insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)", [
      hash,
      folderMillis,
    ]);
  }
}

export const migrateToLatest = (pool: Pool): Promise<void> =>
  withTransaction(pool, BEGIN_SCHEMA_CHANGE, (client) => applyMigrations(client, knownMigrations()));
