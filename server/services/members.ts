import { CHANGES, type Group, type JoinRequest, type Losses, type Role } from "@shared/api";
import { sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { memberships } from "../db/schema";
import type { Db } from "../db/statement";
import { HttpError } from "../lib/http-error";
import { tellMembers } from "../notices/members";
import { lossesBy, type Departure } from "../visibility";
import { reportArrival } from "./activity";
import { bringChildren } from "./child-groups";
import { readGroup } from "./group-views";
import { groupWithCode } from "./invitations";
import { addMember, dropMembers, settleRosters, unlinkChildrenWithoutParent } from "./roster-changes";
import { isMembership, membersOf, requireAdmin, roleIn } from "./rosters";

export const joinByCode = (caller: Caller, { code, ...entry }: JoinRequest): Promise<Group> =>
  change(caller, ALL_VISIBILITY, async (joining) => {
    const { db, actorId } = joining;
    const { id: groupId } = await groupWithCode(db, code);
    if ((await membersOf(db, [groupId])).includes(actorId))
      throw new HttpError("ALREADY_MEMBER", "Already a member", { groupId });

    await addMember(db, groupId, actorId, entry.shows);
    await reportArrival(joining, "member_joined", actorId, [groupId]);
    const brought = await bringChildren(joining, groupId, entry);
    await settleRosters(joining, { groupIds: [groupId], people: [actorId, ...brought] });
    return readGroup(caller, db, groupId);
  });

async function requireAnotherAdmin(db: Db, groupId: string, userId: string): Promise<void> {
  const admins = await membersOf(db, [groupId], "admin");
  if (admins.every((id) => id === userId)) {
    throw new HttpError("LAST_ADMIN", "A group needs an admin. Make someone else an admin first.");
  }
}

export const assignRole = (caller: Caller, groupId: string, userId: string, role: Role): Promise<void> =>
  change(caller, groupId, async (edit) => {
    const { db } = edit;
    await requireAdmin(edit, groupId);
    if ((await roleIn(db, groupId, userId)) === role) return;
    if (role === "member") await requireAnotherAdmin(db, groupId, userId);
    await db.update(memberships).set({ role }).where(isMembership(groupId, userId));
    await tellMembers(edit, role === "admin" ? "member_promoted" : "member_demoted", groupId, [userId]);
    edit.signal(await membersOf(db, [groupId]), CHANGES.group);
  });

/** Anyone may leave, and an admin may remove anyone. Only a leaver has a say over their purchases. */
async function requireDeparture(
  removal: Change,
  groupId: string,
  userId: string,
  releasePurchases: boolean,
): Promise<Departure> {
  const isLeaving = userId === removal.actorId;
  if (!isLeaving) await requireAdmin(removal, groupId);
  await roleIn(removal.db, groupId, userId);
  if (!isLeaving) return { userId, groupId, how: "removed" };
  return { userId, groupId, how: releasePurchases ? "leftAndReleased" : "left" };
}

/** Removes a member. Removing oneself is leaving. */
export const endMembership = (
  caller: Caller,
  groupId: string,
  userId: string,
  releasePurchases: boolean,
): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (removal) => {
    const { db } = removal;
    const departure = await requireDeparture(removal, groupId, userId, releasePurchases);
    await requireAnotherAdmin(db, groupId, userId);
    await dropMembers(db, groupId, [userId]);
    await tellMembers(removal, "member_removed", groupId, [userId]);
    await settleRosters(removal, { groupIds: [groupId], people: [userId], departure });
    removal.signal([userId], CHANGES.membership);
  });

/**
 * Ends the membership, looks, and takes it back, so that the answer comes from the real rules. Deleting a group
 * costs the caller the same as leaving it.
 */
export const foreseeLosses = (caller: Caller, groupId: string, userId: string): Promise<Losses> =>
  change(caller, ALL_VISIBILITY, async (trial) => {
    const { db } = trial;
    const departure = await requireDeparture(trial, groupId, userId, false);
    await db.execute(sql`savepoint trial`);
    const losses = await lossesBy(trial, departure, async () => {
      await db.delete(memberships).where(isMembership(groupId, userId));
      await unlinkChildrenWithoutParent(db, { groupIds: [groupId] });
    });
    await db.execute(sql`rollback to savepoint trial`);
    return losses;
  });
