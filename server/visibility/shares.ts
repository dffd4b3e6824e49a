/** The two ways in which a claim's givers change. Everything that adds or removes one comes through here. */
import type { ClaimStatus } from "@shared/api";
import { eq, isNull, lt, notExists, sql, type Column, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, anyOf, holds, isAmong, scalar } from "../db/expressions";
import { items } from "../db/schema";
import { claims, shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { tellClaimers } from "./claimer-notices";
import { likelyOccasion, occasionColumns } from "./occasions";
import { syncPurchases, takeBackRecord } from "./purchases";

const ofItem = (itemId: SQL, column: Column): SQL =>
  scalar(
    qb
      .select({ value: sql`${column}` })
      .from(items)
      .where(eq(items.id, itemId)),
  );

const itemCopies = (itemId: SQL) => ({
  itemId,
  ownerId: ofItem(itemId, items.ownerId),
  isOnList: ofItem(itemId, items.isOnList),
});

const insertClaim = statement({ itemId: "uuid" }, ({ itemId }) =>
  qb
    .insert(claims)
    .values({ ...itemCopies(itemId), isCommon: ofItem(itemId, items.isCommon) })
    .onConflictDoNothing()
    .returning({ itemId: claims.itemId }),
);

/** False if the item has a claim already. Follow it with `addShare`. */
export const startClaim = async (db: Db, itemId: string): Promise<boolean> =>
  (await insertClaim(db, { itemId })).length > 0;

const updateSomeLeft = statement({ itemIds: "uuid[]" }, ({ itemIds }) => {
  const parts = qb
    .selectDistinctOn([shares.part], { count: shares.count })
    .from(shares)
    .where(eq(shares.itemId, claims.itemId))
    .as("parts");
  const taken = qb.select({ taken: sql`sum(${parts.count})` }).from(parts);
  return qb
    .update(claims)
    .set({ someLeft: holds(anyOf(isNull(items.quantity), lt(sql`${taken}`, items.quantity))) })
    .from(items)
    .where(allOf(eq(items.id, claims.itemId), isAmong(claims.itemId, itemIds)));
});

/** Call after a count or a wish's quantity changes. It is the same statement whether or not there is a claim. */
export async function recountClaims(db: Db, itemIds: string[]): Promise<void> {
  await updateSomeLeft(db, { itemIds });
}

export interface NewShare {
  giverId: string;
  anonymous: boolean;
  part: number;
  count: number;
  status: ClaimStatus;
  teamId: string | null;
  /** The actor's own date, if their device sent it. */
  today?: string;
}

const insertShare = statement(
  {
    itemId: "uuid",
    giverId: "uuid",
    anonymous: "boolean",
    part: "int",
    count: "int",
    status: shares.status,
    teamId: "uuid?",
    paid: "text?",
    occasionEventId: shares.occasionEventId,
    occasionTitle: shares.occasionTitle,
    occasionDate: shares.occasionDate,
  },
  (share) =>
    qb
      .insert(shares)
      .values({ ...share, ...itemCopies(share.itemId) })
      .returning({ id: shares.id }),
);

/** Makes someone a giver, whether they claimed, joined or were added, for their own likely occasion. Gives the share's id. */
export async function addShare(
  { db }: Change,
  item: { id: string; ownerId: string; quantity: number | null },
  share: NewShare,
): Promise<string> {
  const isPurchase = share.status === "purchased";
  const occasion = occasionColumns(await likelyOccasion(db, share.giverId, item.ownerId, share.today));
  const [record] = await takeBackRecord(db, { giverId: share.giverId, itemId: item.id, isPurchase });
  const paid = record?.paid ?? null;
  const { id } = onlyRow(await insertShare(db, { ...share, ...occasion, paid, itemId: item.id }));
  if (item.quantity !== 1) await recountClaims(db, [item.id]);
  if (isPurchase) await syncPurchases(db, [item.id]);
  return id;
}

const deleteShares = statement({ shareIds: "uuid[]" }, ({ shareIds }) =>
  qb.delete(shares).where(isAmong(shares.id, shareIds)).returning({ itemId: shares.itemId }),
);

const deleteEmptyClaims = statement({ itemIds: "uuid[]" }, ({ itemIds }) =>
  qb
    .delete(claims)
    .where(
      allOf(
        isAmong(claims.itemId, itemIds),
        notExists(qb.select({}).from(shares).where(eq(shares.itemId, claims.itemId))),
      ),
    ),
);

/** Tells the givers who stay, and ends each claim that has none. Gives the items concerned. */
export async function removeShares(change: Change, shareIds: string[]): Promise<string[]> {
  const { db } = change;
  const itemIds = [...new Set((await deleteShares(db, { shareIds })).map(({ itemId }) => itemId))];
  await deleteEmptyClaims(db, { itemIds });
  await recountClaims(db, itemIds);
  await tellClaimers(change, "claim_giver_left", { itemIds });
  return itemIds;
}
