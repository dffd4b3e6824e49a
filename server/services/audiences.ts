import { CHANGES, type Audience } from "@shared/api";
import { and, eq, inArray } from "drizzle-orm";
import type { Change } from "../db/change";
import { itemGroups, items } from "../db/schema";
import { audienceViews, settleClaims, viewersAffectedBy, type ItemAccess } from "../visibility";
import { chosenAmong, commonGroups } from "./rosters";

type WishRef = Pick<ItemAccess, "id" | "ownerId">;

/** A parent chooses among their own groups. Another parent's stay as they are, unless the wish is made private. */
export async function setAudience(
  { db, actorId }: Change,
  wish: WishRef,
  { groupIds, inOtherGroups = Boolean(groupIds?.length) }: Audience,
): Promise<void> {
  const { id: itemId, ownerId } = wish;
  const choosable = await commonGroups(db, actorId, ownerId);
  const chosen = chosenAmong(choosable, groupIds ?? []);

  await db
    .update(items)
    .set({ limited: groupIds !== null })
    .where(eq(items.id, itemId));
  await db
    .delete(itemGroups)
    .where(
      and(
        eq(itemGroups.itemId, itemId),
        groupIds && inOtherGroups ? inArray(itemGroups.groupId, choosable) : undefined,
      ),
    );
  if (chosen.length > 0)
    await db.insert(itemGroups).values(chosen.map((groupId) => ({ itemId, groupId, ownerId })));
}

/**
 * For a wish that others may have seen and claimed. Needs an `ALL_VISIBILITY` change.
 * `editText` is told only to claimers who see the wish both before and after.
 */
export async function changeAudience(
  edit: Change,
  wish: WishRef,
  audience: Audience,
  editText: () => Promise<void>,
): Promise<void> {
  const affected = await viewersAffectedBy(audienceViews(edit.db, wish.id), () =>
    setAudience(edit, wish, audience),
  );
  edit.signal(affected, CHANGES.wish(wish.ownerId));
  await settleClaims(edit, [wish.ownerId], { meanwhile: editText });
}
