/** The counts behind the rate limits. They are in the database, so that they hold across servers and restarts. */
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { digest } from "../lib/secrets";
import { attempts } from "./schema";
import { onlyRow, type Db } from "./statement";

export type AttemptCount = Pick<typeof attempts.$inferSelect, "count" | "expiresAt">;

const isCurrent = gt(attempts.expiresAt, sql`now()`);

/** In the order of the keys; undefined where nothing is counted. */
export async function readAttempts(db: Db, keys: string[]): Promise<(AttemptCount | undefined)[]> {
  const hashes = keys.map(digest);
  const rows = await db
    .select()
    .from(attempts)
    .where(and(inArray(attempts.keyHash, hashes), isCurrent));
  return hashes.map((hash) => rows.find(({ keyHash }) => keyHash === hash));
}

/** The first attempt opens a window of this many minutes. */
export async function countAttempt(db: Db, key: string, minutes: number): Promise<AttemptCount> {
  const expiresAt = sql`now() + make_interval(mins => ${minutes})`;
  const isOpen = sql`${isCurrent} and ${attempts.count} > 0`;
  return onlyRow(
    await db
      .insert(attempts)
      .values({ keyHash: digest(key), count: 1, expiresAt })
      .onConflictDoUpdate({
        target: attempts.keyHash,
        set: {
          count: sql`case when ${isOpen} then ${attempts.count} + 1 else 1 end`,
          expiresAt: sql`case when ${isOpen} then ${attempts.expiresAt} else ${expiresAt} end`,
        },
      })
      .returning(),
  );
}

export async function refundAttempt(db: Db, key: string): Promise<void> {
  await db
    .update(attempts)
    .set({ count: sql`${attempts.count} - 1` })
    .where(and(eq(attempts.keyHash, digest(key)), gt(attempts.count, 0)));
}
