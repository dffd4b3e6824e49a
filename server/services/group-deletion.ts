import { CHANGES } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { change, changeInSteps, type Change } from "../db/change";
import { groups } from "../db/schema";
import { HttpError } from "../lib/http-error";
import { tellMembers } from "../notices/members";
import { signallingOtherParents, signalReleased } from "../visibility";
import { dropMembers, settleRosters } from "./roster-changes";
import { membersOf, requireAdmin } from "./rosters";

/** A group of up to this many goes in one transaction. A larger one would hold up everyone, and is emptied first. */
const MEMBERS_AT_ONCE = 100;
const SIGNALS_PER_STEP = 2000;

/** The first steps are the heaviest, since they end claims both by and for those who go. They take 20 of 2,000. */
const membersPerStep = (remaining: number): number => Math.min(50, Math.ceil(40_000 / remaining));

/** Removes some members, or else deletes the group. Each step leaves a group that is whole. */
async function takeStep(
  removal: Change,
  groupId: string,
  ifAlone: boolean,
  released: string[],
): Promise<"more" | "done"> {
  const { db, actorId } = removal;
  await requireAdmin(removal, groupId);
  const members = await membersOf(db, [groupId]);
  if (ifAlone && members.length > 1)
    throw new HttpError("LAST_ADMIN", "Someone has just joined, so the group was not deleted.");
  removal.signal(members, CHANGES.membership);

  if (members.length <= MEMBERS_AT_ONCE) {
    await tellMembers(removal, "group_deleted", groupId, members);
    await signallingOtherParents(removal, [groupId], () => db.delete(groups).where(eq(groups.id, groupId)));
    // Only members claim or add ideas, so settling theirs settles the children's lists too.
    await settleRosters(removal, { groupIds: [], people: members });
    return "done";
  }
  const people = members
    .filter((id) => id !== actorId)
    .sort()
    .slice(0, membersPerStep(members.length));
  await tellMembers(removal, "group_deleted", groupId, people);
  await dropMembers(db, groupId, people);
  await settleRosters(removal, { groupIds: [groupId], people, signalLater: released });
  return "more";
}

/** `ifAlone` is for the only member's leave, which must not take the group from someone who has just joined. */
export async function deleteGroup(caller: Caller, groupId: string, ifAlone: boolean): Promise<void> {
  const released: string[] = [];
  await changeInSteps(caller, (removal) => takeStep(removal, groupId, ifAlone, released));
  // For givers in other groups. Finding them earlier would have gone through every member again for each list.
  while (released.length > 0)
    await change(caller, groupId, (signalling) =>
      signalReleased(signalling, released.splice(0, SIGNALS_PER_STEP)),
    );
}
