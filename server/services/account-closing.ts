import { eq, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change } from "../db/change";
import { childParents, memberships } from "../db/schema";
import { prepared } from "../db/statement";
import { tellClaimers, viewersOfList } from "../visibility";
import { coParentsOf } from "./parents";
import { erasePeople, groupsOf, ROSTER_KEYS, settleRosters } from "./rosters";
import { endSessions } from "./sessions";

const selectOnlyChildren = prepared(
  { parent: "uuid" },
  ({ parent }) => sql<{ id: string }>`
    select own.child_id as id from child_parents own where own.user_id = ${parent} and not exists (
      select from child_parents other where other.child_id = own.child_id and other.user_id <> ${parent})`,
);

const keepGroupsGoverned = prepared(
  { groupIds: "uuid[]" },
  ({ groupIds }) => sql<never>`
    with heirs as (
      select distinct on (group_id) group_id, person_id from memberships
      where group_id = any(${groupIds}) and role <> 'child' order by group_id, role = 'admin' desc, seq
    ), promoted as (
      update memberships set role = 'admin' where (group_id, person_id) in (select * from heirs)
    )
    delete from groups where id = any(${groupIds}) and id not in (select group_id from heirs)`,
);

/** Deletes an account with its wishes, claims and memberships, and the children who have no other parent. */
export async function deleteAccount(caller: Caller): Promise<void> {
  const ended = await change(caller, ALL_VISIBILITY, async (closing) => {
    const { db, actorId: userId } = closing;
    const groupIds = await groupsOf(db, userId);
    const orphanIds = (await selectOnlyChildren(db, { parent: userId })).map(({ id }) => id);
    const owners = [userId, ...orphanIds];
    closing.signal([...(await viewersOfList(db, userId)), ...(await coParentsOf(db, userId))], ROSTER_KEYS);

    // The lists go first, so that their claimers hear of a removal and not of a release.
    await tellClaimers(closing, "claimed_item_removed", { ownerIds: owners });
    await db.execute(sql`delete from items where owner_id in ${owners}`);

    await db.delete(memberships).where(eq(memberships.personId, userId));
    await db.delete(childParents).where(eq(childParents.userId, userId));
    await settleRosters(closing, { groupIds, people: [userId], departure: { userId, groupId: null } });
    await keepGroupsGoverned(db, { groupIds });

    const sessionIds = await endSessions(db, userId);
    await erasePeople(db, owners);
    return sessionIds;
  });
  caller.live.closeSessions(ended);
}
