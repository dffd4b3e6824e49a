import type { GroupEntry } from "@shared/api";
import { and, eq, inArray } from "drizzle-orm";
import type { Change } from "../db/change";
import { memberships } from "../db/schema";
import { signallingOtherParents } from "../visibility";
import { reportArrival } from "./activity";
import { askNamesakes } from "./namesakes";
import { childrenOf } from "./parents";
import { settleRosters } from "./roster-changes";
import { chosenAmong, groupsOf } from "./rosters";

async function linkChild(change: Change, childId: string, groupIds: string[]): Promise<string[]> {
  if (groupIds.length === 0) return [];
  const linked = await change.db
    .insert(memberships)
    .values(groupIds.map((groupId) => ({ groupId, personId: childId, role: "child" as const })))
    .onConflictDoNothing()
    .returning({ id: memberships.groupId });
  const newGroupIds = linked.map(({ id }) => id);
  await reportArrival(change, "child_added", childId, newGroupIds);
  await askNamesakes(change, childId, newGroupIds);
  return newGroupIds;
}

/** Links the actor's chosen children to a group that the actor has just entered. */
export async function bringChildren(change: Change, groupId: string, entry: GroupEntry): Promise<string[]> {
  const chosen = entry.childIds ?? (entry.shows === "picked" ? [] : undefined);
  const childIds = chosenAmong(await childrenOf(change.db, change.actorId), chosen);
  for (const childId of childIds) await linkChild(change, childId, [groupId]);
  // One of the children who were there already may be the actor.
  await askNamesakes(change, change.actorId, [groupId]);
  return childIds;
}

/**
 * Sets which of the actor's groups show the child: by default, those that see all of the actor's wishes.
 * Other parents' groups stay as they are.
 */
export async function setChildGroups(change: Change, childId: string, chosen?: string[]): Promise<void> {
  const { db, actorId } = change;
  const ownGroupIds = await groupsOf(db, actorId);
  const wanted = new Set(chosenAmong(ownGroupIds, chosen ?? (await groupsOf(db, actorId, "all"))));
  const unwanted = ownGroupIds.filter((id) => !wanted.has(id));

  const unlinked = await signallingOtherParents(change, unwanted, () =>
    db
      .delete(memberships)
      .where(and(eq(memberships.personId, childId), inArray(memberships.groupId, unwanted)))
      .returning({ id: memberships.groupId }),
  );
  const linked = await linkChild(change, childId, [...wanted]);
  await settleRosters(change, { groupIds: [...linked, ...unlinked.map(({ id }) => id)], people: [childId] });
}
