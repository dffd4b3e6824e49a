import { and, eq, sql } from "drizzle-orm";
import type { Retry } from "../backend";
import { HttpError } from "../lib/http-error";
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
      .onConflictDoNothing()
      .returning({ key: retryKeys.key }),
);

/** It names what the key made, so that a client whose draft has changed since can send the rest as an edit. */
function keyIsUsed(result: unknown): HttpError {
  const message = "This Idempotency-Key was already used for a different request.";
  const createdId = (result as { id?: string } | null)?.id;
  return new HttpError("INVALID_INPUT", message, {
    "Idempotency-Key": message,
    ...(createdId && { createdId }),
  });
}

export async function recallResult<Result>(
  db: Db,
  userId: string,
  retry: Retry,
): Promise<{ result: Result } | null> {
  const [earlier] = await findKey(db, { userId, key: retry.key });
  if (!earlier) return null;
  if (earlier.fingerprint !== retry.fingerprint) throw keyIsUsed(earlier.result);
  return { result: earlier.result as Result };
}

export async function rememberResult(db: Db, userId: string, retry: Retry, result: unknown): Promise<void> {
  const stored = await storeKey(db, { userId, ...retry, result: result ?? null });
  // A different request with this key ran under another lock and came first. Refusing undoes this one.
  if (stored.length === 0) await recallResult(db, userId, retry);
}
