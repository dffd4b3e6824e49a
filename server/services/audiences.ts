import { CHANGES } from "@shared/api";
import { and, eq, inArray } from "drizzle-orm";
import type { Change } from "../db/change";
import { itemGroups, items } from "../db/schema";
import { audienceViews, settleClaims, viewersAffectedBy, type ItemAccess } from "../visibility";
import { chosenAmong, commonGroups } from "./rosters";

type WishRef = Pick<ItemAccess, "id" | "ownerId">;

/** Null shows a wish in all groups. A parent chooses only among their own groups, and leaves the others as they are. */
export async function setAudience(
  { db, actorId }: Change,
  wish: WishRef,
  groupIds: string[] | null,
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
    .where(and(eq(itemGroups.itemId, itemId), groupIds ? inArray(itemGroups.groupId, choosable) : undefined));
  if (chosen.length > 0)
    await db.insert(itemGroups).values(chosen.map((groupId) => ({ itemId, groupId, ownerId })));
}

/** For a wish that others may have seen and claimed. Needs an `ALL_VISIBILITY` change. */
export async function changeAudience(edit: Change, wish: WishRef, groupIds: string[] | null): Promise<void> {
  const affected = await viewersAffectedBy(audienceViews(edit.db, wish.id), () =>
    setAudience(edit, wish, groupIds),
  );
  edit.signal(affected, CHANGES.wish(wish.ownerId));
  await settleClaims(edit, [wish.ownerId]);
}
