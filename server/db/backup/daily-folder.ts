import { join } from "node:path";
import { Client } from "pg";
import { digest } from "../../lib/secrets";
import type { Settings } from "../../settings";

/** Servers on different databases may share a DATA_DIR, and must not take each other's backups for their own. */
export function dailyBackupFolder({ dataDir, databaseUrl }: Settings): string {
  if (!databaseUrl) return join(dataDir, "backups");
  const { host, port, database } = new Client(databaseUrl);
  return join(dataDir, "backups", `postgres-${digest(`${host}:${port}/${database}`).slice(0, 8)}`);
}
