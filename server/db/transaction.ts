import type { Pool, PoolClient } from "pg";

/** Runs `work` on a connection of its own, between the statement `begin` and a commit. */
export async function withTransaction<Result>(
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
