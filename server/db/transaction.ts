import pLimit, { type LimitFunction } from "p-limit";
import type { Pool, PoolClient } from "pg";
import { DatabaseBusy } from "./outage";

/** A transaction that waits for a lock holds its connection. These are never lent to one, so reads go on. */
const CONNECTIONS_KEPT_FREE = 4;

const queues = new WeakMap<Pool, LimitFunction>();

/** Runs `work` on a connection of its own, between the statement `begin` and a commit. */
export function withTransaction<Result>(
  pool: Pool,
  begin: string,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const { max, connectionTimeoutMillis } = pool.options;
  const inTurn = queues.get(pool) ?? pLimit(max - CONNECTIONS_KEPT_FREE);
  queues.set(pool, inTurn);
  const giveUpAt = performance.now() + (connectionTimeoutMillis || Infinity);
  return inTurn(() => {
    if (performance.now() > giveUpAt) throw new DatabaseBusy();
    return runTransaction(pool, begin, work);
  });
}

async function runTransaction<Result>(
  pool: Pool,
  begin: string,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is broken, and releasing it with its error discards it.
    await client.query("rollback").then(() => client.release(), client.release);
    throw error;
  }
}
