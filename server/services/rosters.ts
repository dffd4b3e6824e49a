/** Reads who is in which group, and in what role. `roster-changes.ts` changes that. */
import type { Role, ShownWishes } from "@shared/api";
import { and, eq, ne, not, or, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { isAmong, NO_TABLE } from "../db/expressions";
import { memberships } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { forbidden, found, notFound } from "../lib/http-error";
import { sharedGroups } from "../visibility";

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

const selectMembers = statement({ groupIds: "uuid[]", onlyAdmins: "boolean" }, ({ groupIds, onlyAdmins }) =>
  qb
    .selectDistinct({ id: memberships.personId })
    .from(memberships)
    .where(
      and(
        isAmong(memberships.groupId, groupIds),
        isAccount,
        or(not(onlyAdmins), eq(memberships.role, "admin")),
      ),
    ),
);

export async function membersOf(db: Db, groupIds: string[], role?: "admin"): Promise<string[]> {
  const members = await selectMembers(db, { groupIds, onlyAdmins: role === "admin" });
  return members.map(({ id }) => id);
}

/** The chosen ids, each once and all of them allowed. With no choice made, all that are allowed. */
export function chosenAmong(allowed: string[], chosen: string[] = allowed): string[] {
  const wanted = new Set(chosen);
  const valid = allowed.filter((id) => wanted.has(id));
  if (valid.length < wanted.size) throw notFound();
  return valid;
}
