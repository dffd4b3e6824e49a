import { CHANGES, type GroupEvent, type GroupEventInput } from "@shared/api";
import { hasYear } from "@shared/input/date";
import { LIMITS } from "@shared/limits";
import { eq, isNotNull, isNull } from "drizzle-orm";
import type { Caller } from "../backend";
import { change, type Change } from "../db/change";
import { allOf, anyOf, coalesce, holds } from "../db/expressions";
import { events, groups, memberships, people } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { forbidden, found, invalidField, limitReached } from "../lib/http-error";
import { followEvent } from "../visibility";
import { groupsOf, membersOf, roleIn } from "./rosters";

const selectEvents = statement({ viewer: "uuid", only: "uuid?" }, ({ viewer, only }) =>
  qb
    .select({
      id: events.id,
      groupId: events.groupId,
      groupName: groups.name,
      title: events.title,
      date: events.date,
      type: events.type,
      yearly: events.yearly,
      personId: events.personId,
      personName: people.name,
      fromProfile: holds(isNotNull(events.birthdayOf)),
      canEdit: holds(
        allOf(isNull(events.birthdayOf), anyOf(eq(memberships.role, "admin"), eq(events.createdBy, viewer))),
      ),
    })
    .from(memberships)
    .innerJoin(events, eq(events.groupId, memberships.groupId))
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(people, eq(people.id, events.personId))
    .where(allOf(eq(memberships.personId, viewer), eq(events.id, coalesce(only, events.id))))
    .orderBy(events.date, events.seq),
);

export const readEvents = (db: Db, viewer: string, only: string | null = null): Promise<GroupEvent[]> =>
  selectEvents(db, { viewer, only });

async function requireRoomIn({ db, actorId }: Change, groupId: string): Promise<void> {
  await roleIn(db, groupId, actorId);
  if (
    (await db.$count(events, allOf(eq(events.groupId, groupId), isNull(events.birthdayOf)))) >=
    LIMITS.eventsPerGroup
  ) {
    throw limitReached("A group", LIMITS.eventsPerGroup, "events");
  }
}

async function requirePersonIn(db: Db, groupId: string, personId?: string | null): Promise<void> {
  if (personId && !(await groupsOf(db, personId)).includes(groupId)) {
    throw invalidField("personId", "Choose someone who is in that group.");
  }
}

/** A date without a year can only repeat. For a birthday that goes without saying. */
function repeatsYearly({ date, type, yearly }: GroupEventInput): boolean {
  if (yearly || hasYear(date)) return yearly;
  if (type !== "birthday") throw invalidField("date", "Give the year, or let the event repeat yearly.");
  return true;
}

async function requireEditableEvent({ db, actorId }: Change, id: string): Promise<GroupEvent> {
  const event = found(await readEvents(db, actorId, id));
  if (event.fromProfile) throw forbidden("This birthday comes from a profile, and is changed there.");
  if (!event.canEdit) throw forbidden("Only the person who added this event, or an admin, can change it.");
  return event;
}

async function signalMembers({ db, signal }: Change, groupIds: string[]): Promise<void> {
  signal(await membersOf(db, groupIds), CHANGES.event);
}

export const addEvent = (caller: Caller, input: GroupEventInput): Promise<GroupEvent> =>
  change(caller, input.groupId, async (addition) => {
    const { db, actorId } = addition;
    await requireRoomIn(addition, input.groupId);
    await requirePersonIn(db, input.groupId, input.personId);
    const values = { ...input, yearly: repeatsYearly(input), createdBy: actorId };
    const { id } = onlyRow(await db.insert(events).values(values).returning({ id: events.id }));
    await signalMembers(addition, [input.groupId]);
    return onlyRow(await readEvents(db, actorId, id));
  });

export const editEvent = (
  caller: Caller,
  id: string,
  changes: Partial<GroupEventInput>,
): Promise<GroupEvent> =>
  change(caller, id, async (edit) => {
    const before = await requireEditableEvent(edit, id);
    const after = { ...before, ...changes };
    const { groupId, personId } = after;
    if (groupId !== before.groupId) await requireRoomIn(edit, groupId);
    await requirePersonIn(edit.db, groupId, personId);
    await edit.db
      .update(events)
      .set({ ...changes, yearly: repeatsYearly(after) })
      .where(eq(events.id, id));
    await signalMembers(edit, [before.groupId, groupId]);
    const saved = onlyRow(await readEvents(edit.db, edit.actorId, id));
    await followEvent(edit.db, before, saved);
    return saved;
  });

export const deleteEvent = (caller: Caller, id: string): Promise<void> =>
  change(caller, id, async (removal) => {
    const { groupId } = await requireEditableEvent(removal, id);
    await removal.db.delete(events).where(eq(events.id, id));
    await signalMembers(removal, [groupId]);
  });
