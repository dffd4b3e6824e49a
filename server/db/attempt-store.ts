/** The counts behind the rate limits. They are in the database, so that they hold across servers and restarts. */
import { and, eq, gt, sql } from "drizzle-orm";
import { digest } from "../lib/secrets";
import { isAmong } from "./expressions";
import { attempts } from "./schema";
import { onlyRow, qb, statement, type Db } from "./statement";

export type AttemptCount = Pick<typeof attempts.$inferSelect, "count" | "expiresAt">;

const isCurrent = gt(attempts.expiresAt, sql`now()`);

const selectCurrent = statement({ hashes: "text[]" }, ({ hashes }) =>
  qb
    .select()
    .from(attempts)
    .where(and(isAmong(attempts.keyHash, hashes), isCurrent)),
);

/** In the order of the keys; undefined where nothing is counted. */
export async function readAttempts(db: Db, keys: string[]): Promise<(AttemptCount | undefined)[]> {
  const hashes = keys.map(digest);
  const rows = await selectCurrent(db, { hashes });
  return hashes.map((hash) => rows.find(({ keyHash }) => keyHash === hash));
}

const addOne = statement({ keyHash: attempts.keyHash, minutes: "int" }, ({ keyHash, minutes }) => {
  const expiresAt = sql`now() + make_interval(mins => ${minutes})`;
  const isOpen = sql`${isCurrent} and ${attempts.count} > 0`;
  return qb
    .insert(attempts)
    .values({ keyHash, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: attempts.keyHash,
      set: {
        count: sql`case when ${isOpen} then ${attempts.count} + 1 else 1 end`,
        expiresAt: sql`case when ${isOpen} then ${attempts.expiresAt} else ${expiresAt} end`,
      },
    })
    .returning();
});

/** The first attempt opens a window of this many minutes. */
export const countAttempt = async (db: Db, key: string, minutes: number): Promise<AttemptCount> =>
  onlyRow(await addOne(db, { keyHash: digest(key), minutes }));

export async function refundAttempt(db: Db, key: string): Promise<void> {
  await db
    .update(attempts)
    .set({ count: sql`${attempts.count} - 1` })
    .where(and(eq(attempts.keyHash, digest(key)), gt(attempts.count, 0)));
}
