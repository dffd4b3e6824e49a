import { randomUUID } from "node:crypto";
import { Client } from "pg";
import type { DatabaseLocation } from "../../db/open";

const adminUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const admin = new Client(adminUrl);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty database: on the PostgreSQL of TEST_DATABASE_URL when that is set, and otherwise in memory. */
export async function freshDatabase(): Promise<{ location: DatabaseLocation; drop: () => Promise<void> }> {
  if (!adminUrl) return { location: { kind: "memory" }, drop: async () => {} };
  const name = `gift_list_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return {
    location: { kind: "postgres", url: Object.assign(new URL(adminUrl), { pathname: name }).href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
