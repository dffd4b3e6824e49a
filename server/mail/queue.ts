/** Servers share the queue by leasing one mail at a time, so no lock or connection is held while SMTP answers. */
import { addMinutes } from "date-fns/addMinutes";
import { eq, lte, sql } from "drizzle-orm";
import { allOf } from "../db/expressions";
import { mails } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";

export type QueuedMail = typeof mails.$inferSelect;
export type PlannedMail = Omit<QueuedMail, "dueAt" | "tries">;

/** Longer than a delivery takes. After it, the mail of a server that died is tried again. */
const LEASE_MINUTES = 10;
const LONGEST_PAUSE_MINUTES = 60;

export async function enqueue(db: Db, planned: PlannedMail[], dueAt: Date): Promise<void> {
  if (planned.length === 0) return;
  await db
    .insert(mails)
    .values(planned.map((mail) => ({ ...mail, dueAt })))
    .onConflictDoNothing();
}

const updateOldestDue = statement({ now: mails.dueAt, until: mails.dueAt }, ({ now, until }) => {
  const oldest = qb
    .select({ userId: mails.userId, kind: mails.kind, topic: mails.topic })
    .from(mails)
    .where(lte(mails.dueAt, now))
    .orderBy(mails.dueAt)
    .limit(1)
    .for("update", { skipLocked: true });
  return qb
    .update(mails)
    .set({ dueAt: until, tries: sql`${mails.tries} + 1` })
    .where(sql`(${mails.userId}, ${mails.kind}, ${mails.topic}) = ${oldest}`)
    .returning();
});

export const leaseNext = async (db: Db, now: Date): Promise<QueuedMail | undefined> =>
  (await updateOldestDue(db, { now, until: addMinutes(now, LEASE_MINUTES) }))[0];

const updateDue = statement(
  { userId: "uuid", kind: "text", topic: "text", dueAt: mails.dueAt },
  ({ userId, kind, topic, dueAt }) =>
    qb
      .update(mails)
      .set({ dueAt })
      .where(allOf(eq(mails.userId, userId), eq(mails.kind, kind), eq(mails.topic, topic))),
);

export const markDone = (db: Db, mail: QueuedMail): Promise<unknown> =>
  updateDue(db, { ...mail, dueAt: null });

export const retryLater = (db: Db, mail: QueuedMail, now: Date): Promise<unknown> =>
  updateDue(db, { ...mail, dueAt: addMinutes(now, Math.min(2 ** (mail.tries - 1), LONGEST_PAUSE_MINUTES)) });
