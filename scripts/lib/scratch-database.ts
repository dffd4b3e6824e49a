import { randomUUID } from "node:crypto";
import { Client } from "pg";

export async function runSql(url: string | undefined, statement: string): Promise<unknown[]> {
  const client = new Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** An empty database on the PostgreSQL at `adminUrl`, for a test or a benchmark. */
export async function createScratchDatabase(
  adminUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `gift_list_scratch_${randomUUID().replaceAll("-", "")}`;
  await runSql(adminUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(adminUrl), { pathname: name }).href,
    drop: async () => void (await runSql(adminUrl, `drop database ${name} with (force)`)),
  };
}
