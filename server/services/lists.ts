import { listKey, type Wish, type WishInput, type WishList } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { prepared } from "../db/statement";
import { limitReached, type HttpError } from "../lib/http-error";
import {
  isOpenWish,
  requireManagedList,
  orderViews,
  readGiverList,
  readOwnerList,
  readWish,
  whoNotices,
} from "../visibility";
import { reportWish } from "./activity";
import { setAudience } from "./audiences";
import { appendItem, signalWatchers } from "./items";

export const listIsFull = (): HttpError => limitReached("A list", LIMITS.wishesPerList, "wishes");

/** An owner gets the owner's shape whatever they ask for. A parent gets it on request. */
export async function readList({ db, userId }: Caller, ownerId: string, asOwner: boolean): Promise<WishList> {
  if (ownerId === userId) return readOwnerList(db, userId, ownerId);
  if (!asOwner) return readGiverList(db, userId, ownerId);
  await requireManagedList(db, userId, ownerId);
  return readOwnerList(db, userId, ownerId);
}

export const addWish = (caller: Caller, ownerId: string, { groupIds, ...text }: WishInput): Promise<Wish> =>
  change(caller, ownerId, async (addition) => {
    const { db, actorId } = addition;
    const { wishCount } = await requireManagedList(db, actorId, ownerId);
    if (wishCount >= LIMITS.wishesPerList) throw listIsFull();

    const wish = await appendItem(addition, ownerId, null, text);
    if (groupIds) await setAudience(addition, wish, groupIds);
    await reportWish(addition, wish.id, await signalWatchers(addition, wish));
    return readWish(db, actorId, wish.id);
  });

// The open wishes trade ranks among themselves, so a received one comes back where it was.
const updateRanks = prepared(
  { owner: "uuid", itemIds: "uuid[]" },
  ({ owner, itemIds }) => sql<never>`
    with open as (select wish.id, wish.rank from items wish where wish.owner_id = ${owner} and ${isOpenWish(sql`wish`)})
    update items set rank = placed.rank
    from unnest(
      array(select id from open order by array_position(${itemIds}, id), rank),
      array(select rank from open order by rank)) placed (id, rank)
    where items.id = placed.id and items.rank <> placed.rank`,
);

/** Unknown ids are ignored, and wishes left out follow in their order. */
export const reorderWishes = (caller: Caller, owner: string, itemIds: string[]): Promise<void> =>
  change(caller, owner, async ({ db, actorId, signal }) => {
    await requireManagedList(db, actorId, owner);
    signal(await whoNotices(orderViews(db, owner), () => updateRanks(db, { owner, itemIds })), [
      listKey(owner),
    ]);
  });
