import type { PoolConfig } from "pg";
import type { Log } from "../lib/log";
import { createPool, type Connection } from "./pool";
import { asSetupError } from "./problem";
import { SESSION_SETTINGS } from "./session";

const APPLY_SESSION_SETTINGS = Object.entries(SESSION_SETTINGS)
  .map(([name, value]) => `set ${name} = '${value}'`)
  .join("; ");

/** For requests. Migrations and backups take as long as they need. */
export const REQUEST_DEADLINES: PoolConfig = {
  // A connection whose other end vanished without a word would keep its place in the pool.
  query_timeout: 12_000,
  // Likewise a server that vanished in mid-transaction would keep its locks from the others.
  idle_in_transaction_session_timeout: 30_000,
};

export async function connectToPostgres(url: string, log: Log, deadlines?: PoolConfig): Promise<Connection> {
  const pool = createPool(log, {
    connectionString: url,
    fallback_application_name: "gift-list",
    connectionTimeoutMillis: 5_000,
    // A new connection has to prepare every statement again.
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    onConnect: (client) => client.query(APPLY_SESSION_SETTINGS),
    ...deadlines,
  });
  try {
    await pool.query("select 1");
  } catch (error) {
    // The driver's messages never quote the address, which holds the password.
    throw asSetupError(error, "Cannot connect to the PostgreSQL that DATABASE_URL names");
  }
  return { pool, close: () => pool.end() };
}
