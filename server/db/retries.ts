import { sql } from "drizzle-orm";
import type { Retry } from "../backend";
import { invalidField } from "../lib/http-error";
import { prepared, type Db } from "./statement";

const findKey = prepared(
  { userId: "uuid", key: "text" },
  ({ userId, key }) => sql<{ fingerprint: string; result: unknown }>`
    select fingerprint, result from retry_keys where user_id = ${userId} and key = ${key}`,
);

const storeKey = prepared(
  { userId: "uuid", key: "text", fingerprint: "text", result: "text" },
  ({ userId, key, fingerprint, result }) => sql<never>`
    insert into retry_keys (user_id, key, fingerprint, result, expires_at)
    values (${userId}, ${key}, ${fingerprint}, ${result}::json, now() + interval '1 day')
    on conflict do nothing`,
);

export async function recallResult<Result>(
  db: Db,
  userId: string,
  retry: Retry,
): Promise<{ result: Result } | null> {
  const [earlier] = await findKey(db, { userId, key: retry.key });
  if (!earlier) return null;
  if (earlier.fingerprint !== retry.fingerprint) {
    throw invalidField("Idempotency-Key", "This Idempotency-Key was already used for a different request.");
  }
  return { result: earlier.result as Result };
}

export async function rememberResult(db: Db, userId: string, retry: Retry, result: unknown): Promise<void> {
  await storeKey(db, { userId, ...retry, result: JSON.stringify(result ?? null) });
}
