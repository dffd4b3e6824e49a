/** Queues each reader's reminders and digest at 09:00 on their own clock. */
import { TZDate } from "@date-fns/tz";
import { groupedBy } from "@shared/grouping";
import { calendarDate } from "@shared/occurrences";
import { datesRemindedOn, REMINDER_HOUR } from "@shared/reminders";
import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { eq, exists, lte, notExists, sql } from "drizzle-orm";
import { allOf, holds, isAmong } from "../db/expressions";
import { accounts, events, mails, memberships } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { enqueue, type PlannedMail } from "./queue";
import { gatherNotices } from "./unread-notices";

const READERS_AT_ONCE = 100;

const selectDue = statement({ now: accounts.morningAt }, ({ now }) =>
  qb
    .select({
      id: accounts.id,
      timeZone: accounts.timeZone,
      isFirstLook: holds(sql`${accounts.morningAt} = 'epoch'`),
    })
    .from(accounts)
    .where(allOf(accounts.emailProven, lte(accounts.morningAt, now)))
    .orderBy(accounts.morningAt)
    .limit(READERS_AT_ONCE)
    .for("no key update", { skipLocked: true }),
);

type Reader = Awaited<ReturnType<typeof selectDue>>[number];

const updateMorning = statement({ ids: "uuid[]", morningAt: accounts.morningAt }, ({ ids, morningAt }) =>
  qb.update(accounts).set({ morningAt }).where(isAmong(accounts.id, ids)),
);

const selectWithEvents = statement({ ids: "uuid[]", days: "text[]" }, ({ ids, days }) => {
  const onThoseDays = qb
    .select({})
    .from(events)
    .where(
      allOf(eq(events.groupId, memberships.groupId), isAmong(sql`right(${events.date}::text, 5)`, days)),
    );
  return qb
    .selectDistinct({ userId: memberships.personId })
    .from(memberships)
    .where(allOf(isAmong(memberships.personId, ids), holds(exists(onThoseDays))));
});

/** A change of time zone brings a morning round again. News since that day's digest must stay for the next one. */
const selectAwaitingDigest = statement({ ids: "uuid[]", date: "text" }, ({ ids, date }) => {
  const queued = qb
    .select({})
    .from(mails)
    .where(allOf(eq(mails.userId, accounts.id), eq(mails.kind, "digest"), eq(mails.topic, date)));
  return qb
    .select({ id: accounts.id })
    .from(accounts)
    .where(allOf(isAmong(accounts.id, ids), accounts.mailDigest, holds(notExists(queued))));
});

const idsOf = (readers: { id: string }[]): string[] => readers.map(({ id }) => id);

async function mailOfDay(db: Db, readers: Reader[], now: TZDate): Promise<PlannedMail[]> {
  const topic = calendarDate(now);
  const expiresAt = new Date(startOfDay(addDays(now, 1)).getTime());
  // Only people with an event on such a day and month get a row. `remindersOn` decides when the mail is written.
  const days = [...datesRemindedOn(topic).map((date) => date.slice("YYYY-".length)), "02-29"];
  const reminded = await selectWithEvents(db, { ids: idsOf(readers), days });
  const awaitingDigest = await selectAwaitingDigest(db, { ids: idsOf(readers), date: topic });
  const digests = await gatherNotices(db, "digest", idsOf(awaitingDigest), now);
  return [
    ...reminded.map(({ userId }) => ({
      userId,
      kind: "reminders" as const,
      topic,
      noticeIds: [],
      expiresAt,
    })),
    ...digests.map((digest) => ({ ...digest, topic })),
  ];
}

/** A morning that was missed is made up for on that day only. Says whether more readers may be due. */
export async function queueMornings(db: Db, now: Date): Promise<boolean> {
  const due = await selectDue(db, { now });
  for (const readers of groupedBy(due, ({ timeZone }) => String(timeZone))) {
    // Until a reader's app has reported a zone, the server's counts.
    const localNow = new TZDate(now, readers[0].timeZone ?? undefined);
    const morning = setHours(startOfDay(localNow), REMINDER_HOUR);
    const hasCome = morning <= now;
    // Someone who is new to mail starts with the next morning.
    const known = readers.filter(({ isFirstLook }) => !isFirstLook);
    if (hasCome) await enqueue(db, await mailOfDay(db, known, localNow), now);
    const morningAt = new Date(addDays(morning, hasCome ? 1 : 0).getTime());
    await updateMorning(db, { ids: idsOf(readers), morningAt });
  }
  return due.length === READERS_AT_ONCE;
}
