/** Who is in which group, and what follows when that changes. */
import { CLAIM_NOTICE_KINDS, type ChangeKey, type Role } from "@shared/api";
import { and, eq, inArray, ne, notInArray, sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { memberships, notices, people } from "../db/schema";
import { onlyRow, prepared, type Db } from "../db/statement";
import { forbidden, found, notFound } from "../lib/http-error";
import { isInGroup, settleClaims, sharedGroups, type Departure } from "../visibility";

/** What a change of membership can touch. Everyone gets all of it, so the keys say nothing about claims. */
export const ROSTER_KEYS: ChangeKey[] = [
  "activity",
  "children",
  "events",
  "groups",
  "lists",
  "notices",
  "people",
];

const isAccount = ne(memberships.role, "child");

const selectRole = prepared(
  { groupId: "uuid", userId: "uuid" },
  ({ groupId, userId }) => sql<{ role: Role }>`
    select role from memberships where group_id = ${groupId} and person_id = ${userId} and role <> 'child'`,
);

/** To anyone outside it, a group does not exist. */
export const roleIn = async (db: Db, groupId: string, userId: string): Promise<Role> =>
  found(await selectRole(db, { groupId, userId })).role;

export async function requireAdmin({ db, actorId }: Change, groupId: string): Promise<void> {
  if ((await roleIn(db, groupId, actorId)) !== "admin")
    throw forbidden("Only an admin of the group can do that.");
}

export async function groupsOf(db: Db, personId: string): Promise<string[]> {
  const places = await db
    .select({ id: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.personId, personId))
    .orderBy(memberships.seq);
  return places.map(({ id }) => id);
}

const selectCommonGroups = prepared(
  { viewer: "uuid", other: "uuid" },
  ({ viewer, other }) => sql<{ ids: string[] }>`select ${sharedGroups(viewer, other)} as ids`,
);

export const commonGroups = async (db: Db, viewer: string, other: string): Promise<string[]> =>
  onlyRow(await selectCommonGroups(db, { viewer, other })).ids;

export async function membersOf(db: Db, groupIds: string[], role?: Role): Promise<string[]> {
  const members = await db
    .selectDistinct({ id: memberships.personId })
    .from(memberships)
    .where(and(inArray(memberships.groupId, groupIds), role ? eq(memberships.role, role) : isAccount));
  return members.map(({ id }) => id);
}

/** The chosen ids, each once and all of them allowed. With no choice made, all that are allowed. */
export function chosenAmong(allowed: string[], chosen: string[] = allowed): string[] {
  const wanted = new Set(chosen);
  const valid = allowed.filter((id) => wanted.has(id));
  if (valid.length < wanted.size) throw notFound();
  return valid;
}

export async function erasePeople(db: Db, personIds: string[]): Promise<void> {
  // News of them would show to nobody, and still hold their name. A claimer keeps the word that a gift is gone.
  await db
    .delete(notices)
    .where(and(inArray(notices.listOwnerId, personIds), notInArray(notices.kind, [...CLAIM_NOTICE_KINDS])));
  await db.delete(people).where(inArray(people.id, personIds));
}

const unlinkUnaccompanied = prepared(
  { groupIds: "uuid[]" },
  ({ groupIds }) => sql<{ id: string }>`
    delete from memberships place where place.group_id = any(${groupIds}) and place.role = 'child' and not exists (
      select from child_parents link
      where link.child_id = place.person_id and ${isInGroup(sql`link.user_id`, sql`place.group_id`)})
    returning place.person_id as id`,
);

const clearAbsentFromEvents = prepared(
  { groupIds: "uuid[]" },
  ({ groupIds }) => sql<never>`
    update events event set person_id = null
    where event.group_id = any(${groupIds}) and event.person_id is not null
      and not ${isInGroup(sql`event.person_id`, sql`event.group_id`)}`,
);

interface RosterChange {
  /** The groups that gained or lost someone. */
  groupIds: string[];
  /** Those who came or went. */
  people: string[];
  departure?: Departure;
}

/** The last step of every change of membership or parenthood. */
export async function settleRosters(
  change: Change,
  { groupIds, people, departure }: RosterChange,
): Promise<void> {
  const { db } = change;
  const unlinked = await unlinkUnaccompanied(db, { groupIds });
  await clearAbsentFromEvents(db, { groupIds });
  await settleClaims(change, [...people, ...unlinked.map(({ id }) => id)], departure);
  change.signal([change.actorId, ...(await membersOf(db, groupIds))], ROSTER_KEYS);
}
