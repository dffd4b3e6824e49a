/** The occasion of a giver's share or record. It is always an event of a group that this giver is in. */
import { isDeepStrictEqual } from "node:util";
import type { GroupEvent, Occasion, OccasionChoice } from "@shared/api";
import { occasionsFor } from "@shared/occasions";
import { calendarDate, nextOccurrence } from "@shared/occurrences";
import { eq, inArray, isNull, not, sql } from "drizzle-orm";
import { allOf, anyOf, isAmong } from "../db/expressions";
import { events } from "../db/schema";
import { purchases, shares } from "../db/schema/claims";
import { qb, statement, type Db } from "../db/statement";
import { found, invalidField } from "../lib/http-error";
import { isInGroup, sharedGroups } from "./rules";

const { id, groupId, title, date, type, yearly, personId } = events;
const EVENT_COLUMNS = { id, groupId, title, date, type, yearly, personId };

const selectCandidates = statement({ giver: "uuid", recipient: "uuid" }, ({ giver, recipient }) =>
  qb
    .select(EVENT_COLUMNS)
    .from(events)
    .where(
      allOf(
        isAmong(groupId, sharedGroups(giver, recipient)),
        anyOf(isNull(personId), eq(personId, recipient)),
      ),
    )
    .orderBy(date, events.seq),
);

const selectVisibleEvent = statement({ viewer: "uuid", eventId: "uuid" }, ({ viewer, eventId }) =>
  qb
    .select(EVENT_COLUMNS)
    .from(events)
    .where(allOf(eq(id, eventId), isInGroup(viewer, groupId)))
    // Held until the gift points at it, so that it cannot be deleted or moved in between.
    .for("share"),
);

/** The next occasion that concerns the recipient. `today` is the giver's own date, where their device sent it. */
export async function likelyOccasion(
  db: Db,
  giver: string,
  recipient: string,
  today: string = calendarDate(new Date()),
): Promise<Occasion | null> {
  const candidates = await selectCandidates(db, { giver, recipient });
  const person = { id: recipient, groupIds: candidates.map((event) => event.groupId) };
  const [next] = occasionsFor(person, candidates, today);
  if (!next) return null;

  const [held] = await selectVisibleEvent(db, { viewer: giver, eventId: next.id });
  const isUnchanged = candidates.some((event) => isDeepStrictEqual(event, held));
  if (!isUnchanged) return likelyOccasion(db, giver, recipient, today);
  return { eventId: next.id, title: next.title, date: next.nextDate };
}

export async function requireOccasion(
  db: Db,
  viewer: string,
  choice: OccasionChoice | null,
): Promise<Occasion | null> {
  if (!choice) return null;
  const event = found(await selectVisibleEvent(db, { viewer, eventId: choice.eventId }));
  if (nextOccurrence(event, choice.date) !== choice.date)
    throw invalidField("occasion", "That event is not on that date.");
  return { eventId: event.id, title: event.title, date: choice.date };
}

export interface OccasionColumns {
  occasionEventId: string | null;
  occasionTitle: string | null;
  occasionDate: string | null;
}

/** For a select from `shares` or `purchases`. */
export const occasionFields = <Gifts extends typeof shares | typeof purchases>(
  gifts: Gifts,
): Pick<Gifts, keyof OccasionColumns> => ({
  occasionEventId: gifts.occasionEventId,
  occasionTitle: gifts.occasionTitle,
  occasionDate: gifts.occasionDate,
});

export const occasionColumns = (occasion: Occasion | null): OccasionColumns => ({
  occasionEventId: occasion?.eventId ?? null,
  occasionTitle: occasion?.title ?? null,
  occasionDate: occasion?.date ?? null,
});

export const occasionOf = ({
  occasionEventId,
  occasionTitle,
  occasionDate,
}: OccasionColumns): Occasion | null =>
  occasionTitle === null || occasionDate === null
    ? null
    : { eventId: occasionEventId, title: occasionTitle, date: occasionDate };

/** Call after someone leaves a group, or an event moves to it, so that outsiders learn no more of its events. */
export async function detachOutsiders(db: Db, group: string): Promise<void> {
  const ofGroup = qb.select({ id }).from(events).where(eq(groupId, group));
  for (const gifts of [shares, purchases]) {
    const isOutsiders = allOf(
      inArray(gifts.occasionEventId, ofGroup),
      not(isInGroup(gifts.giverId, sql`${group}::uuid`)),
    );
    await db.update(gifts).set({ occasionEventId: null }).where(isOutsiders);
  }
}

type Dated = Pick<GroupEvent, "id" | "groupId" | "title" | "date" | "yearly">;

/** Gifts for an event's coming date follow a correction of its title or date. Earlier ones stay as they were. */
export async function followEvent(db: Db, before: Dated, after: Dated): Promise<void> {
  if (after.groupId !== before.groupId) await detachOutsiders(db, after.groupId);
  const today = calendarDate(new Date());
  const coming = nextOccurrence(before, today);
  if (!coming) return;
  const moved = { occasionTitle: after.title, occasionDate: nextOccurrence(after, today) ?? after.date };
  for (const gifts of [shares, purchases]) {
    await db
      .update(gifts)
      .set(moved)
      .where(allOf(eq(gifts.occasionEventId, before.id), eq(gifts.occasionDate, coming)));
  }
}
