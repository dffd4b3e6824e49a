/** A member's own choices for one group: what it sees of their list, and whom they give to. */
import { CHANGES, type Group, type MembershipChanges } from "@shared/api";
import { and, eq, inArray, ne, not, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { itemGroups, items, memberships, recipients } from "../db/schema";
import { groupViews, isOpenWish, settleClaims, viewersAffectedBy } from "../visibility";
import { showIn } from "./audiences";
import { readGroup } from "./group-views";
import { isMembership, roleIn } from "./rosters";

type WishChoices = Omit<MembershipChanges, "giveToIds">;

async function saveWishChoices(edit: Change, groupId: string, choices: WishChoices): Promise<void> {
  const { db, actorId } = edit;
  const { shows, pickIds = [], unpickIds = [] } = choices;
  const isOwn = eq(items.ownerId, actorId);
  const isPick = and(eq(itemGroups.groupId, groupId), eq(itemGroups.ownerId, actorId));
  if (shows) await db.update(memberships).set({ shows }).where(isMembership(groupId, actorId));

  await db.delete(itemGroups).where(and(isPick, inArray(itemGroups.itemId, unpickIds)));
  const picked = await db
    .select({ id: items.id })
    .from(items)
    .where(and(isOwn, isOpenWish(items), inArray(items.id, pickIds)));
  await showIn(db, { ownerId: actorId, itemIds: picked.map(({ id }) => id), groupIds: [groupId] });

  // Picks mean nothing to a group that sees all wishes, and must not come back unseen with a later change.
  if ((await db.$count(memberships, and(isMembership(groupId, actorId), eq(memberships.shows, "all")))) > 0) {
    const unlimited = db
      .select({ id: items.id })
      .from(items)
      .where(and(isOwn, not(items.limited)));
    await db.delete(itemGroups).where(and(isPick, inArray(itemGroups.itemId, unlimited)));
  }
}

async function chooseWishes(edit: Change, groupId: string, choices: WishChoices): Promise<void> {
  const { db, actorId } = edit;
  const affected = await viewersAffectedBy(groupViews(db, groupId, actorId), () =>
    saveWishChoices(edit, groupId, choices),
  );
  edit.signal([actorId, ...affected], CHANGES.wish(actorId));
  await settleClaims(edit, [actorId]);
}

async function chooseRecipients(edit: Change, groupId: string, personIds: string[] | null): Promise<void> {
  const { db, actorId } = edit;
  await db
    .update(memberships)
    .set({ givesToAll: personIds === null })
    .where(isMembership(groupId, actorId));
  await db.delete(recipients).where(and(eq(recipients.groupId, groupId), eq(recipients.giverId, actorId)));
  await db.insert(recipients).select(
    db
      .select({
        groupId: memberships.groupId,
        giverId: sql`${actorId}::uuid`.as("giver_id"),
        personId: memberships.personId,
      })
      .from(memberships)
      .where(
        and(
          eq(memberships.groupId, groupId),
          inArray(memberships.personId, personIds ?? []),
          ne(memberships.personId, actorId),
        ),
      ),
  );
  edit.signal([actorId], CHANGES.recipients);
}

export function editMembership(
  caller: Caller,
  groupId: string,
  { giveToIds, ...choices }: MembershipChanges,
): Promise<Group> {
  const changesWishes = Object.values(choices).some(Boolean);
  return change(caller, changesWishes ? ALL_VISIBILITY : groupId, async (edit) => {
    await roleIn(edit.db, groupId, edit.actorId);
    if (changesWishes) await chooseWishes(edit, groupId, choices);
    if (giveToIds !== undefined) await chooseRecipients(edit, groupId, giveToIds);
    return readGroup(caller, edit.db, groupId);
  });
}
