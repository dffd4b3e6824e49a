import { CHANGES, type Wish, type WishInput, type WishList } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { items } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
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

const selectRanks = statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) =>
  qb
    .select({ id: items.id, rank: items.rank })
    .from(items)
    .where(and(eq(items.ownerId, owner), isListedFor(viewer, items)))
    .orderBy(items.rank),
);

const updateRanks = statement({ itemIds: "uuid[]", ranks: "int[]" }, ({ itemIds, ranks }) =>
  qb
    .update(items)
    .set({ rank: sql`moved.rank` })
    .from(sql`unnest(${itemIds}, ${ranks}) moved (id, rank)`)
    .where(eq(items.id, sql`moved.id`)),
);

/** The wishes that the viewer finds trade ranks among themselves, so a received or hidden one keeps its place. */
async function tradeRanks(db: Db, viewer: string, owner: string, wanted: string[]): Promise<void> {
  const listed = await selectRanks(db, { viewer, owner });
  const listedIds = new Set(listed.map(({ id }) => id));
  const order = [...new Set([...wanted.filter((id) => listedIds.has(id)), ...listedIds])];
  const hasMoved = (_: unknown, place: number): boolean => order[place] !== listed[place]?.id;
  await updateRanks(db, {
    itemIds: order.filter(hasMoved),
    ranks: listed.filter(hasMoved).map(({ rank }) => rank),
  });
}

/** Unknown ids are ignored, and wishes left out follow in their order. */
export const reorderWishes = (caller: Caller, owner: string, itemIds: string[]): Promise<void> =>
  change(caller, owner, async ({ db, actorId, signal }) => {
    await requireManagedList(db, actorId, owner);
    signal(
      await viewersAffectedBy(await orderViews(db, owner), () => tradeRanks(db, actorId, owner, itemIds)),
      CHANGES.list(owner),
    );
  });
