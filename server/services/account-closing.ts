import { CHANGES } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, desc, eq, inArray, ne, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { changeInSteps, type Change } from "../db/change";
import { childParents, groups, items, memberships } from "../db/schema";
import type { Db } from "../db/statement";
import { tellMembers } from "../notices/members";
import { deleteClaimsOnList, viewersOfList } from "../visibility";
import { eraseChild } from "./children";
import { coParentsOf } from "./parents";
import { erasePeople, prepareToErase } from "./person-deletion";
import { settleRosters } from "./roster-changes";
import { groupsOf } from "./rosters";
import { endSessions } from "./sessions";

function childrenWithNoOtherParent(db: Db, parentId: string): Promise<{ id: string }[]> {
  const other = alias(childParents, "other");
  const otherParents = db
    .select({})
    .from(other)
    .where(and(eq(other.childId, childParents.childId), ne(other.userId, parentId)));
  return db
    .select({ id: childParents.childId })
    .from(childParents)
    .where(and(eq(childParents.userId, parentId), notExists(otherParents)));
}

/** Where a group has no admin left, its longest-standing member becomes one. A group with no member is deleted. */
async function replaceLostAdmins(closing: Change, groupIds: string[]): Promise<void> {
  const { db } = closing;
  const member = alias(memberships, "member");
  const successors = db
    .selectDistinctOn([member.groupId], { groupId: member.groupId, personId: member.personId })
    .from(member)
    .where(and(inArray(member.groupId, groupIds), ne(member.role, "child")))
    .orderBy(member.groupId, desc(eq(member.role, "admin")), member.seq);
  const promoted = await db
    .update(memberships)
    .set({ role: "admin" })
    .where(
      and(
        inArray(sql`(${memberships.groupId}, ${memberships.personId})`, successors),
        ne(memberships.role, "admin"),
      ),
    )
    .returning();
  for (const { groupId, personId } of promoted)
    await tellMembers(closing, "member_promoted", groupId, [personId]);
  const members = db
    .select({})
    .from(member)
    .where(and(eq(member.groupId, groups.id), ne(member.role, "child")));
  await db.delete(groups).where(and(inArray(groups.id, groupIds), notExists(members)));
}

/** Gives the sessions that it ended. */
async function eraseAccount(closing: Change, orphanIds: string[]): Promise<string[]> {
  const { db, actorId: userId } = closing;
  const groupIds = await groupsOf(db, userId);
  const owners = [userId, ...orphanIds];
  closing.signal(
    [...(await viewersOfList(db, userId)), ...(await coParentsOf(db, userId))],
    CHANGES.membership,
  );

  // The lists go first, so that their claimers hear of a removal and not of a release.
  await prepareToErase(closing, owners);
  await erasePeople(db, orphanIds);
  await deleteClaimsOnList(db, userId);

  await db.delete(memberships).where(eq(memberships.personId, userId));
  await db.delete(childParents).where(eq(childParents.userId, userId));
  await settleRosters(closing, {
    groupIds,
    people: [userId],
    departure: { userId, groupId: null, how: "closedAccount" },
  });
  await replaceLostAdmins(closing, groupIds);

  const sessionIds = await endSessions(db, userId);
  await erasePeople(db, [userId]);
  return sessionIds;
}

async function holdMoreThanAFullList(db: Db, ownerIds: string[]): Promise<boolean> {
  const beyond = await db
    .select({ id: items.id })
    .from(items)
    .where(inArray(items.ownerId, ownerIds))
    .offset(LIMITS.wishesPerList)
    .limit(1);
  return beyond.length > 0;
}

/**
 * Deletes an account with its wishes, claims and memberships, and the children who have no other parent. That is one
 * transaction, unless the children's lists are so long that it would hold up everyone: then they go first, one by one.
 */
export async function deleteAccount(caller: Caller): Promise<void> {
  let ended: string[] = [];
  await changeInSteps(caller, async (closing) => {
    const orphanIds = (await childrenWithNoOtherParent(closing.db, closing.actorId)).map(({ id }) => id);
    const [first] = orphanIds;
    if (first && (await holdMoreThanAFullList(closing.db, orphanIds))) {
      await eraseChild(closing, first);
      return "more";
    }
    ended = await eraseAccount(closing, orphanIds);
    return "done";
  });
  caller.live.closeSessions(ended);
}
