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
    // Dropping the connection rolls back, and cannot fail in turn and hide the first error.
    client.release(true);
    throw error;
  }
}
