import type { Occasion, OccasionInput } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { eq, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change, type Change } from "../db/change";
import { occasions } from "../db/schema";
import { onlyRow, prepared, type Db } from "../db/statement";
import { forbidden, found, invalidField, limitReached } from "../lib/refusal";
import { groupsOf, membersOf, roleIn } from "./rosters";

const selectOccasions = prepared(
  { viewer: "uuid", only: "uuid" },
  ({ viewer, only }) => sql<Occasion>`
    select event.id, event.group_id as "groupId", circle.name as "groupName", event.title, event.date::text, event.type,
      event.yearly, event.person_id as "personId", person.name as "personName",
      own.role = 'admin' or event.created_by is not distinct from ${viewer} as "canEdit"
    from memberships own join events event on event.group_id = own.group_id join groups circle on circle.id = own.group_id
    left join people person on person.id = event.person_id
    where own.person_id = ${viewer} and event.id = coalesce(${only}, event.id) order by event.date, event.seq`,
);

export const readOccasions = (db: Db, viewer: string, only: string | null = null): Promise<Occasion[]> =>
  selectOccasions(db, { viewer, only });

async function requireRoomIn({ db, actorId }: Change, groupId: string): Promise<void> {
  await roleIn(db, groupId, actorId);
  if ((await db.$count(occasions, eq(occasions.groupId, groupId))) >= LIMITS.eventsPerGroup) {
    throw limitReached("A group", LIMITS.eventsPerGroup, "events");
  }
}

async function requirePersonIn(db: Db, groupId: string, personId?: string | null): Promise<void> {
  if (personId && !(await groupsOf(db, personId)).includes(groupId)) {
    throw invalidField("personId", "Choose someone who is in that group.");
  }
}

async function openToEdit({ db, actorId }: Change, id: string): Promise<Occasion> {
  const occasion = found(await readOccasions(db, actorId, id));
  if (!occasion.canEdit) throw forbidden("Only the person who added this event, or an admin, can change it.");
  return occasion;
}

async function signalMembers({ db, signal }: Change, groupIds: string[]): Promise<void> {
  signal(await membersOf(db, groupIds), ["events", "groups"]);
}

export const addOccasion = (caller: Caller, input: OccasionInput): Promise<Occasion> =>
  change(caller, input.groupId, async (addition) => {
    const { db, actorId } = addition;
    await requireRoomIn(addition, input.groupId);
    await requirePersonIn(db, input.groupId, input.personId);
    const values = { ...input, createdBy: actorId };
    const { id } = onlyRow(await db.insert(occasions).values(values).returning({ id: occasions.id }));
    await signalMembers(addition, [input.groupId]);
    return onlyRow(await readOccasions(db, actorId, id));
  });

export const editOccasion = (
  caller: Caller,
  id: string,
  changes: Partial<OccasionInput>,
): Promise<Occasion> =>
  change(caller, id, async (edit) => {
    const before = await openToEdit(edit, id);
    const { groupId, personId } = { ...before, ...changes };
    if (groupId !== before.groupId) await requireRoomIn(edit, groupId);
    await requirePersonIn(edit.db, groupId, personId);
    await edit.db
      .update(occasions)
      .set({ ...changes, groupId })
      .where(eq(occasions.id, id));
    await signalMembers(edit, [before.groupId, groupId]);
    return onlyRow(await readOccasions(edit.db, edit.actorId, id));
  });

export const deleteOccasion = (caller: Caller, id: string): Promise<void> =>
  change(caller, id, async (removal) => {
    const { groupId } = await openToEdit(removal, id);
    await removal.db.delete(occasions).where(eq(occasions.id, id));
    await signalMembers(removal, [groupId]);
  });
