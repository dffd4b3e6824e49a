/** Adds people to groups and takes them out, with all that follows for children, events and claims. */
import { CHANGES, type ShownWishes } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, inArray, isNotNull, not, notExists } from "drizzle-orm";
import type { Change } from "../db/change";
import { isAmong } from "../db/expressions";
import { childParents, events, memberships } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { limitReached } from "../lib/http-error";
import {
  detachOutsiders,
  isInGroup,
  settleClaims,
  signallingOtherParents,
  type Departure,
} from "../visibility";
import { showBirthdays } from "./birthdays";
import { membersOf } from "./rosters";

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
