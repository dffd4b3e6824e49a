/** Who is in which group, and what follows when that changes. */
import { CHANGES, type Role, type ShownWishes } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, inArray, isNotNull, ne, not, notExists, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { isAmong, NO_TABLE } from "../db/expressions";
import { childParents, events, memberships, people } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { forbidden, found, limitReached, notFound } from "../lib/http-error";
import {
  detachOutsiders,
  forgetRecipients,
  isInGroup,
  settleClaims,
  sharedGroups,
  signallingOtherParents,
  tellClaimers,
  type Departure,
} from "../visibility";
import { showBirthdays } from "./birthdays";

const isAccount = ne(memberships.role, "child");

export const isMembership = (groupId: string, personId: string): SQL | undefined =>
  and(eq(memberships.groupId, groupId), eq(memberships.personId, personId));

const selectRole = statement({ groupId: "uuid", userId: "uuid" }, ({ groupId, userId }) =>
  qb
    .select({ role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.personId, userId))),
);

/** To anyone outside it, a group does not exist. */
export async function roleIn(db: Db, groupId: string, userId: string): Promise<Role> {
  const { role } = found(await selectRole(db, { groupId, userId }));
  if (role === "child") throw notFound();
  return role;
}

export async function requireAdmin({ db, actorId }: Change, groupId: string): Promise<void> {
  if ((await roleIn(db, groupId, actorId)) !== "admin")
    throw forbidden("Only an admin of the group can do that.");
}

export async function groupsOf(db: Db, personId: string, shows?: ShownWishes): Promise<string[]> {
  const rows = await db
    .select({ id: memberships.groupId })
    .from(memberships)
    .where(and(eq(memberships.personId, personId), shows && eq(memberships.shows, shows)))
    .orderBy(memberships.seq);
  return rows.map(({ id }) => id);
}

const selectCommonGroups = statement({ viewer: "uuid", other: "uuid" }, ({ viewer, other }) =>
  qb.select({ ids: sharedGroups(viewer, other) }).from(NO_TABLE),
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

export async function addMember(
  db: Db,
  groupId: string,
  personId: string,
  shows?: ShownWishes,
): Promise<void> {
  if ((await membersOf(db, [groupId])).length >= LIMITS.membersPerGroup)
    throw limitReached("A group", LIMITS.membersPerGroup, "members");
  await db.insert(memberships).values({ groupId, personId, role: "member", shows });
}

/** Follow it with `settleRosters`. */
export async function dropMembers(db: Db, groupId: string, personIds: string[]): Promise<void> {
  await db
    .delete(memberships)
    .where(and(eq(memberships.groupId, groupId), inArray(memberships.personId, personIds)));
  await detachOutsiders(db, groupId);
}

/** The chosen ids, each once and all of them allowed. With no choice made, all that are allowed. */
export function chosenAmong(allowed: string[], chosen: string[] = allowed): string[] {
  const wanted = new Set(chosen);
  const valid = allowed.filter((id) => wanted.has(id));
  if (valid.length < wanted.size) throw notFound();
  return valid;
}

/** Their claims and memberships go at once. Their items and notices then show to nobody, and `sweep.ts` takes them. */
export async function erasePeople(db: Db, personIds: string[]): Promise<void> {
  await db.delete(people).where(inArray(people.id, personIds));
}

export const unlinkChildrenWithoutParent = statement({ groupIds: "uuid[]" }, ({ groupIds }) => {
  const parentsInGroup = qb
    .select({})
    .from(childParents)
    .where(
      and(
        eq(childParents.childId, memberships.personId),
        isInGroup(childParents.userId, memberships.groupId),
      ),
    );
  return qb
    .delete(memberships)
    .where(
      and(isAmong(memberships.groupId, groupIds), eq(memberships.role, "child"), notExists(parentsInGroup)),
    )
    .returning({ id: memberships.personId });
});

const clearAbsentFromEvents = statement({ groupIds: "uuid[]" }, ({ groupIds }) =>
  qb
    .update(events)
    .set({ personId: null })
    .where(
      and(
        isAmong(events.groupId, groupIds),
        isNotNull(events.personId),
        not(isInGroup(events.personId, events.groupId)),
      ),
    ),
);

/** The first step of deleting people, while they are still in their groups: what others hold of them goes. */
export async function retirePeople(deletion: Change, personIds: string[]): Promise<void> {
  await tellClaimers(deletion, "claimed_item_removed", { ownerIds: personIds });
  await forgetRecipients(deletion, personIds);
  await deletion.db
    .delete(events)
    .where(and(inArray(events.personId, personIds), eq(events.type, "birthday")));
}

interface RosterChange {
  /** The groups that gained or lost someone. */
  groupIds: string[];
  /** Those who came or went. */
  people: string[];
  departure?: Departure;
  /** See `settleClaims`. */
  signalLater?: string[];
}

/** The last step of every change of membership or parenthood. */
export async function settleRosters(
  change: Change,
  { groupIds, people, departure, signalLater }: RosterChange,
): Promise<void> {
  const { db } = change;
  const unlinked = await signallingOtherParents(change, groupIds, () =>
    unlinkChildrenWithoutParent(db, { groupIds }),
  );
  await clearAbsentFromEvents(db, { groupIds });
  await showBirthdays(change, people);
  await settleClaims(change, [...people, ...unlinked.map(({ id }) => id)], { departure, signalLater });
  change.signal([change.actorId, ...(await membersOf(db, groupIds))], CHANGES.membership);
}
