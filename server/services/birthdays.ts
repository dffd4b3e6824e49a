/**
 * A birthday is stored once. While it is shared, each of the person's groups holds an ordinary event for it, without
 * the year, so reminders and occasions need to know nothing of birthdays. The event goes with the membership.
 */
import { CHANGES, type Birthday } from "@shared/api";
import { NO_YEAR } from "@shared/input/date";
import { eq, inArray, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "../db/change";
import { AS_TEXT } from "../db/decoders";
import { allOf, expression, holds, isAmong } from "../db/expressions";
import { birthdays, events, memberships, people } from "../db/schema";
import { qb, statement } from "../db/statement";
import { followEvent } from "../visibility";
import { membersOf } from "./rosters";

/** For a select with a left join on `birthdays`. */
export const BIRTHDAY_FIELDS = { birthday: birthdays.date, shareBirthday: holds(birthdays.shared) };

/** The events that these people's shared birthdays call for, where a group has none or one that is out of date. */
const selectDue = statement({ personIds: "uuid[]" }, ({ personIds }) => {
  const title = expression(sql`coalesce(nullif(${people.name}, '') || '''s birthday', 'Birthday')`, AS_TEXT);
  const date = expression(sql`(${NO_YEAR} || to_char(${birthdays.date}, '-MM-DD'))::date`, AS_TEXT);
  const current = qb
    .select({})
    .from(events)
    .where(
      allOf(
        eq(events.birthdayOf, people.id),
        eq(events.groupId, memberships.groupId),
        eq(events.title, title),
        eq(events.date, date),
      ),
    );
  return qb
    .select({ groupId: memberships.groupId, personId: people.id, title, date })
    .from(birthdays)
    .innerJoin(people, eq(people.id, birthdays.personId))
    .innerJoin(memberships, eq(memberships.personId, people.id))
    .where(allOf(isAmong(birthdays.personId, personIds), birthdays.shared, notExists(current)))
    .orderBy(memberships.seq);
});

async function signalGroups({ db, signal }: Change, changed: { groupId: string }[]): Promise<void> {
  const groupIds = changed.map(({ groupId }) => groupId);
  signal(await membersOf(db, groupIds), CHANGES.event);
}

/** PostgreSQL takes 65,535 values in one statement, and a person can be in any number of groups. */
const EVENTS_PER_INSERT = 5000;

/** Call it after people joined a group or were renamed. An event keeps its id, since claims point at it. */
export async function showBirthdays(change: Change, personIds: string[]): Promise<void> {
  const due = await selectDue(change.db, { personIds });
  if (due.length === 0) return;
  const rows = due.map((event) => ({
    ...event,
    birthdayOf: event.personId,
    type: "birthday" as const,
    yearly: true,
  }));
  const outdated = await change.db.select().from(events).where(inArray(events.birthdayOf, personIds));
  for (const before of outdated) {
    const after = due.find(
      ({ groupId, personId }) => groupId === before.groupId && personId === before.birthdayOf,
    );
    if (after) await followEvent(change.db, before, { ...before, ...after });
  }
  for (let start = 0; start < rows.length; start += EVENTS_PER_INSERT) {
    await change.db
      .insert(events)
      .values(rows.slice(start, start + EVENTS_PER_INSERT))
      .onConflictDoUpdate({
        target: [events.birthdayOf, events.groupId],
        set: { title: sql`excluded.title`, date: sql`excluded.date` },
      });
  }
  await signalGroups(change, due);
}

async function settleEvents(change: Change, personId: string): Promise<void> {
  const { db } = change;
  const isShared = allOf(eq(birthdays.personId, personId), birthdays.shared);
  if (await db.$count(birthdays, isShared)) return showBirthdays(change, [personId]);
  await signalGroups(
    change,
    await db.delete(events).where(eq(events.birthdayOf, personId)).returning({ groupId: events.groupId }),
  );
}

/** A new birthday is not shared until someone says so, and removing it also ends the sharing. */
export async function saveBirthday(
  change: Change,
  personId: string,
  { birthday: date, shareBirthday: shared }: Partial<Birthday>,
): Promise<void> {
  if (date === undefined && shared === undefined) return;
  const { db } = change;
  const isTheirs = eq(birthdays.personId, personId);
  if (date === null) await db.delete(birthdays).where(isTheirs);
  else if (date === undefined) await db.update(birthdays).set({ shared }).where(isTheirs);
  else {
    await db
      .insert(birthdays)
      .values({ personId, date, shared })
      .onConflictDoUpdate({ target: birthdays.personId, set: { date, shared } });
  }
  await settleEvents(change, personId);
}

/**
 * For a child who gets an account, once it is in the child's groups. A birthday that the account already has wins.
 * The events pass over too, so claims made for the next birthday keep their occasion.
 */
export async function moveBirthday(change: Change, childId: string, userId: string): Promise<void> {
  const { db } = change;
  if ((await db.$count(birthdays, eq(birthdays.personId, userId))) === 0)
    await db.update(birthdays).set({ personId: userId }).where(eq(birthdays.personId, childId));
  const own = alias(events, "own");
  const ownInGroup = db
    .select({})
    .from(own)
    .where(allOf(eq(own.birthdayOf, userId), eq(own.groupId, events.groupId)));
  await db
    .update(events)
    .set({ personId: userId, birthdayOf: userId })
    .where(allOf(eq(events.birthdayOf, childId), notExists(ownInGroup)));
  await settleEvents(change, userId);
  change.signal([userId], CHANGES.me);
}
