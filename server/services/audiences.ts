import { CHANGES, type Audience, type AudienceChange } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, inArray, notInArray, sql, type SQL } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { itemGroups, items } from "../db/schema";
import { qb, statement } from "../db/statement";
import { HttpError } from "../lib/http-error";
import {
  audienceViews,
  isOpenWish,
  requireManagedList,
  settleClaims,
  viewersAffectedBy,
} from "../visibility";
import { chosenAmong, commonGroups, groupsOf } from "./rosters";

/** Some wishes of one list. */
interface Wishes {
  ownerId: string;
  itemIds: string[];
}

/** Picks each of the wishes for each of the groups. */
export const showIn = statement(
  { ownerId: "uuid", itemIds: "uuid[]", groupIds: "uuid[]" },
  ({ ownerId, itemIds, groupIds }) =>
    qb
      .insert(itemGroups)
      .select(sql`select wish, chosen, ${ownerId} from unnest(${itemIds}) wish, unnest(${groupIds}) chosen`)
      .onConflictDoNothing(),
);

/** The groups to add to a wish, and a condition for those that it loses. Without one, it loses all that it had. */
async function planAudience(
  { db, actorId }: Change,
  ownerId: string,
  { groupIds, alsoGroupIds, inOtherGroups = Boolean(groupIds?.length) }: Audience,
): Promise<{ added: string[]; dropped?: SQL }> {
  const choosable = await commonGroups(db, actorId, ownerId);
  if (groupIds) {
    // A parent chooses among their own groups. Another parent's stay as they are, unless the wish is made private.
    const dropped = inOtherGroups ? inArray(itemGroups.groupId, choosable) : undefined;
    return { added: chosenAmong(choosable, groupIds), dropped };
  }
  const picking = await groupsOf(db, ownerId, "picked");
  // Opening a wish to all groups must not hide it from one that it was picked for.
  if (!alsoGroupIds) return { added: [], dropped: notInArray(itemGroups.groupId, picking) };
  return { added: chosenAmong(choosable, alsoGroupIds).filter((id) => picking.includes(id)) };
}

export async function setAudience(edit: Change, wishes: Wishes, audience: Audience): Promise<void> {
  const { db } = edit;
  const { ownerId, itemIds } = wishes;
  const { added, dropped } = await planAudience(edit, ownerId, audience);
  if (added.length * itemIds.length > LIMITS.wishesTimesGroups) {
    const most = Math.floor(LIMITS.wishesTimesGroups / added.length);
    throw new HttpError("LIMIT_REACHED", `With so many groups, change at most ${most} wishes at a time.`);
  }
  await db
    .update(items)
    .set({ limited: audience.groupIds !== null })
    .where(inArray(items.id, itemIds));
  await db.delete(itemGroups).where(and(inArray(itemGroups.itemId, itemIds), dropped));
  await showIn(db, { ownerId, itemIds, groupIds: added });
}

/**
 * For wishes that others may have seen and claimed. Needs an `ALL_VISIBILITY` change.
 * `editText` is told only to claimers who see the wish both before and after.
 */
export async function changeAudience(
  edit: Change,
  wishes: Wishes,
  audience: Audience,
  editText?: () => Promise<void>,
): Promise<void> {
  const affected = await viewersAffectedBy(await audienceViews(edit.db, wishes.itemIds), () =>
    setAudience(edit, wishes, audience),
  );
  edit.signal(affected, CHANGES.wish(wishes.ownerId));
  await settleClaims(edit, [wishes.ownerId], { meanwhile: editText });
}

/** Ids that are not open wishes of this list are ignored. */
export const changeManyAudiences = (
  caller: Caller,
  ownerId: string,
  { itemIds, ...audience }: AudienceChange,
): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (edit) => {
    await requireManagedList(edit.db, edit.actorId, ownerId);
    const open = await edit.db
      .select({ id: items.id })
      .from(items)
      .where(and(eq(items.ownerId, ownerId), isOpenWish(items), inArray(items.id, itemIds)));
    await changeAudience(edit, { ownerId, itemIds: open.map(({ id }) => id) }, audience);
  });
