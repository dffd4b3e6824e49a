import { and, eq, sql } from "drizzle-orm";
import type { Retry } from "../backend";
import { invalidField } from "../lib/http-error";
import { retryKeys } from "./schema";
import { qb, statement, type Db } from "./statement";

const findKey = statement({ userId: "uuid", key: "text" }, ({ userId, key }) =>
  qb
    .select({ fingerprint: retryKeys.fingerprint, result: retryKeys.result })
    .from(retryKeys)
    .where(and(eq(retryKeys.userId, userId), eq(retryKeys.key, key))),
);

const storeKey = statement(
  { userId: "uuid", key: "text", fingerprint: "text", result: retryKeys.result },
  (values) =>
    qb
      .insert(retryKeys)
      .values({ ...values, expiresAt: sql`now() + interval '1 day'` })
      .onConflictDoNothing(),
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
  await storeKey(db, { userId, ...retry, result: result ?? null });
}
