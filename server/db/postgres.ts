import type { Log } from "../lib/log";
import { createPool, type Connection } from "./pool";
import { asSetupError } from "./problem";
import { SESSION_SETTINGS } from "./session";

interface Deadlines {
  queryMs: number;
  idleInTransactionMs: number;
}

/** For requests. Migrations and backups take as long as they need. */
export const REQUEST_DEADLINES: Deadlines = {
  // A connection whose other end has vanished would keep its place in the pool.
  queryMs: 12_000,
  // A server that vanished in mid-transaction would keep its locks from the others.
  idleInTransactionMs: 30_000,
};

export async function connectToPostgres(url: string, log: Log, deadlines?: Deadlines): Promise<Connection> {
  // Sent as statements, because PgBouncer refuses a connection that has them as startup parameters.
  const applySettings = Object.entries({
    ...SESSION_SETTINGS,
    ...(deadlines && { idle_in_transaction_session_timeout: deadlines.idleInTransactionMs }),
  })
    .map(([name, value]) => `set ${name} = '${value}'`)
    .join("; ");
  const pool = createPool(log, {
    connectionString: url,
    fallback_application_name: "gift-list",
    connectionTimeoutMillis: 5_000,
    // A new connection has to prepare every statement again.
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    onConnect: (client) => client.query(applySettings),
    query_timeout: deadlines?.queryMs,
  });
  try {
    await pool.query("select 1");
  } catch (error) {
    // The driver's messages never quote the address, which holds the password.
    throw asSetupError(error, "Cannot connect to the PostgreSQL that DATABASE_URL names");
  }
  return { pool, close: () => pool.end() };
}
