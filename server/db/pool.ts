import { Pool, type PoolConfig } from "pg";
import type { Log } from "../lib/log";

export interface Connection {
  pool: Pool;
  close(): Promise<void>;
}

/** A pool whose lost connections fail their queries and never the process. */
export function createPool(log: Log, config: PoolConfig): Pool {
  const pool = new Pool(config);
  pool.on("error", (error) => log.warn({ error }, "lost an idle database connection"));
  // The pool stops listening to a client that it has lent out. The borrower learns from its next query.
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}
