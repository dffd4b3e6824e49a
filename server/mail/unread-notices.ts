/** Turns unread notices into queued mail. A notice loses its `awaitedMail` in the same transaction, so it is told once. */
import type { NoticeMailKind } from "@shared/api";
import { groupedBy } from "@shared/grouping";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { eq, exists, lte, ne, not, notExists, type SQL } from "drizzle-orm";
import { allOf, anyOf, holds, idArray, isAmong } from "../db/expressions";
import { accounts, notices, sessions } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { enqueue, type PlannedMail } from "./queue";

/** How long a notice must stay unread. */
const WAIT_MINUTES = { nudges: 0, claims: 10 };
/** Older news is never mailed, as after a restore or when SMTP is first set. */
const FRESH_DAYS = 2;
const NOTICES_AT_ONCE = 100;

/** A deleted account's notices stay until they are swept. */
const readerExists = exists(qb.select({}).from(accounts).where(eq(accounts.id, notices.userId)));

/** A mail's preview would show on that device, and tell the child that the wish they just edited is claimed. */
const listOwnerHoldsNoDevice = notExists(
  qb
    .select({})
    .from(sessions)
    .where(
      allOf(
        eq(sessions.userId, notices.userId),
        sessions.isHandedOver,
        eq(sessions.childId, notices.listOwnerId),
      ),
    ),
);

const awaitsMail = (kind: SQL): SQL =>
  allOf(
    eq(notices.awaitedMail, kind),
    not(notices.read),
    holds(readerExists),
    anyOf(ne(notices.awaitedMail, "claims"), listOwnerHoldsNoDevice),
  );

const takeAwaited = statement({ kind: "text", userIds: "uuid[]" }, ({ kind, userIds }) => {
  const awaited = qb
    .select({ id: notices.id })
    .from(notices)
    .where(allOf(isAmong(notices.userId, userIds), awaitsMail(kind)))
    .for("update", { skipLocked: true });
  return qb
    .update(notices)
    .set({ awaitedMail: null })
    .where(isAmong(notices.id, idArray(awaited)))
    .returning({ id: notices.id, userId: notices.userId, createdAt: notices.createdAt, seq: notices.seq });
});

/** One mail for each of these people who has such notices, with all of them in it. */
export async function gatherNotices(
  db: Db,
  kind: NoticeMailKind,
  userIds: string[],
  now: Date,
): Promise<PlannedMail[]> {
  const fresh = (await takeAwaited(db, { kind, userIds }))
    .map((notice) => ({ ...notice, expiresAt: addDays(notice.createdAt, FRESH_DAYS) }))
    .filter(({ expiresAt }) => expiresAt > now)
    .sort((a, b) => b.seq - a.seq);
  return groupedBy(fresh, ({ userId }) => userId).map((theirs) => {
    const [{ id: topic, userId, expiresAt }] = theirs;
    return { userId, kind, topic, noticeIds: theirs.map(({ id }) => id), expiresAt };
  });
}

const selectOverdue = statement({ kind: "text", before: notices.createdAt }, ({ kind, before }) =>
  qb
    .select({ userId: notices.userId })
    .from(notices)
    .where(
      allOf(
        awaitsMail(kind),
        // Spelled out so that the plan can use the partial index.
        ne(notices.awaitedMail, "digest"),
        lte(notices.createdAt, before),
      ),
    )
    .orderBy(notices.createdAt)
    .limit(NOTICES_AT_ONCE),
);

/** A reader's younger notices go along, so that a run of edits makes one mail. Says whether more may be due. */
export async function queueNotices(db: Db, kind: keyof typeof WAIT_MINUTES, now: Date): Promise<boolean> {
  const overdue = await selectOverdue(db, { kind, before: addMinutes(now, -WAIT_MINUTES[kind]) });
  const userIds = overdue.map(({ userId }) => userId);
  if (userIds.length > 0) await enqueue(db, await gatherNotices(db, kind, userIds, now), now);
  return overdue.length === NOTICES_AT_ONCE;
}
