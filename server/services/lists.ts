import { CHANGES, type Wish, type WishInput, type WishList } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { items } from "../db/schema";
import { qb, statement } from "../db/statement";
import { limitReached, type HttpError } from "../lib/http-error";
import {
  isListedFor,
  requireManagedList,
  orderViews,
  readGiverList,
  readOwnerList,
  readWish,
  viewersAffectedBy,
} from "../visibility";
import { reportWishes } from "./activity";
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

export const addWish = (
  caller: Caller,
  ownerId: string,
  { groupIds = null, alsoGroupIds, inOtherGroups, ...text }: WishInput,
): Promise<Wish> =>
  change(caller, ownerId, async (addition) => {
    const { db, actorId } = addition;
    const { wishCount } = await requireManagedList(db, actorId, ownerId);
    if (wishCount >= LIMITS.wishesPerList) throw listIsFull();

    const wish = await appendItem(addition, ownerId, null, text);
    if (groupIds || alsoGroupIds?.length)
      await setAudience(addition, { ownerId, itemIds: [wish.id] }, { groupIds, alsoGroupIds, inOtherGroups });
    await reportWishes(addition, ownerId, [wish.id], await signalWatchers(addition, wish));
    return readWish(db, actorId, wish.id);
  });

// The wishes that the viewer finds trade ranks among themselves, so a received or hidden one keeps its place.
const updateRanks = statement(
  { viewer: "uuid", owner: "uuid", itemIds: "uuid[]" },
  ({ viewer, owner, itemIds }) => {
    const wish = alias(items, "wish");
    const ranked = qb
      .select({
        id: wish.id,
        newRank:
          sql`(array_agg(${wish.rank}) over (order by ${wish.rank} rows between unbounded preceding and unbounded following))
        [row_number() over (order by array_position(${itemIds}, ${wish.id}), ${wish.rank})]`.as("new_rank"),
      })
      .from(wish)
      .where(and(eq(wish.ownerId, owner), isListedFor(viewer, wish)))
      .as("ranked");
    return qb
      .update(items)
      .set({ rank: sql`${ranked.newRank}` })
      .from(ranked)
      .where(and(eq(items.id, ranked.id), ne(items.rank, ranked.newRank)));
  },
);

/** Unknown ids are ignored, and wishes left out follow in their order. */
export const reorderWishes = (caller: Caller, owner: string, itemIds: string[]): Promise<void> =>
  change(caller, owner, async ({ db, actorId, signal }) => {
    await requireManagedList(db, actorId, owner);
    signal(
      await viewersAffectedBy(orderViews(db, owner), () =>
        updateRanks(db, { viewer: actorId, owner, itemIds }),
      ),
      CHANGES.list(owner),
    );
  });
