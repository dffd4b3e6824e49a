import { LIMITS } from "@shared/limits";
import { and, eq, inArray, isNotNull, isNull, not, sql, type SQL } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, changeInSteps, type Change } from "../db/change";
import { items } from "../db/schema";
import {
  requireItemAccess,
  requireManagedList,
  requireOwnClaim,
  syncPurchases,
  tellClaimers,
  type ItemAccess,
} from "../visibility";
import { requireRoomForIdea } from "./ideas";
import { signalWatchers, signalWatchersOfMany } from "./items";
import { listIsFull } from "./lists";

/** A wish is marked by its owner or a parent; an idea by its claimer. */
async function requireMarkableItem(marking: Change, itemId: string): Promise<ItemAccess> {
  const item = await requireItemAccess(marking.db, marking.actorId, itemId);
  if (item.isIdea) await requireOwnClaim(marking, itemId);
  else await requireManagedList(marking.db, marking.actorId, item.ownerId);
  return item;
}

/** Gives the time that it stored, if it marked anything. */
async function receive(
  marking: Change,
  { ownerId, isIdea }: Omit<ItemAccess, "id" | "canEdit">,
  which?: SQL,
  at?: Date | null,
): Promise<Date | null | undefined> {
  const { db } = marking;
  const open = await db
    .select({ id: items.id })
    .from(items)
    .where(and(which, isNull(items.receivedAt)));
  const itemIds = open.map(({ id }) => id);
  await signalWatchersOfMany(marking, { ownerId, isIdea }, itemIds);
  const [marked] = await db
    .update(items)
    .set({ receivedAt: at ?? sql`statement_timestamp()` })
    .where(inArray(items.id, itemIds))
    .returning({ at: items.receivedAt });
  await syncPurchases(db, itemIds);
  await tellClaimers(marking, "claimed_item_received", { itemIds });
  return marked?.at;
}

export const markReceived = (caller: Caller, itemId: string): Promise<void> =>
  change(caller, itemId, async (marking) => {
    await receive(marking, await requireMarkableItem(marking, itemId), eq(items.id, itemId));
  });

const WISHES_PER_STEP = 200;

/** Ids that are not open wishes of this list are ignored. All get one time, which keeps their order in Received. */
export function markManyReceived(caller: Caller, ownerId: string, itemIds: string[]): Promise<void> {
  const waiting = [...new Set(itemIds)];
  let at: Date | null | undefined;
  return changeInSteps(caller, async (marking) => {
    await requireManagedList(marking.db, marking.actorId, ownerId);
    const next = waiting.splice(0, WISHES_PER_STEP);
    const chosenWishes = and(eq(items.ownerId, ownerId), not(items.isIdea), inArray(items.id, next));
    at = (await receive(marking, { ownerId, isIdea: false }, chosenWishes, at)) ?? at;
    return waiting.length > 0 ? "more" : "done";
  });
}

export const restoreReceived = (caller: Caller, itemId: string): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (restoring) => {
    const { db, actorId } = restoring;
    const item = await requireMarkableItem(restoring, itemId);
    if ((await db.$count(items, and(eq(items.id, itemId), isNotNull(items.receivedAt)))) === 0) return;

    if (item.isIdea) await requireRoomForIdea(db, item.ownerId);
    else if ((await requireManagedList(db, actorId, item.ownerId)).wishCount >= LIMITS.wishesPerList)
      throw listIsFull();
    await db.update(items).set({ receivedAt: null }).where(eq(items.id, itemId));
    await syncPurchases(db, [itemId]);
    await tellClaimers(restoring, "claimed_item_restored", { itemIds: [itemId] });
    await signalWatchers(restoring, item);
  });
