/** A giver's own record of what they purchased or gave. It outlives the wish, the claim and the group. */
import { CHANGES } from "@shared/api";
import { eq, isNotNull, isNull, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, anyOf, coalesce, holds, isAmong } from "../db/expressions";
import { items, people } from "../db/schema";
import { claims, purchases } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { found } from "../lib/http-error";

// For a query that joins claims to items.
const isPurchased = eq(claims.status, "purchased");
export const isGiven = allOf(isNotNull(items.receivedAt), anyOf(items.isIdea, isPurchased));
export const isPaidFor = anyOf(isPurchased, isGiven);

/** With `people` joined as the list's owner: the words that the claimer sees, or saw last. */
export const GIFT_AS_SEEN = {
  title: coalesce(claims.keptTitle, items.title),
  recipientName: coalesce(claims.keptRecipient, people.name),
};

const selectGift = statement({ itemId: "uuid" }, ({ itemId }) =>
  qb
    .select({
      ...GIFT_AS_SEEN,
      giverId: claims.claimerId,
      recipientId: claims.ownerId,
      given: holds(isGiven),
      paidFor: holds(isPaidFor),
    })
    .from(claims)
    .innerJoin(items, eq(items.id, claims.itemId))
    .innerJoin(people, eq(people.id, claims.ownerId))
    .where(eq(claims.itemId, itemId)),
);

const upsertPurchase = statement(
  {
    itemId: "uuid",
    giverId: "uuid",
    recipientId: "uuid",
    recipientName: "text",
    title: "text",
    given: "boolean",
  },
  (purchase) =>
    qb
      .insert(purchases)
      .values(purchase)
      .onConflictDoUpdate({ target: [purchases.itemId, purchases.giverId], set: { given: purchase.given } }),
);

/** Call after a claimer purchases or gives a gift, or takes that back. */
export async function syncPurchase(db: Db, itemId: string): Promise<void> {
  const { paidFor, ...gift } = onlyRow(await selectGift(db, { itemId }));
  if (paidFor) await upsertPurchase(db, { ...gift, itemId });
  else await db.delete(purchases).where(eq(purchases.itemId, itemId));
}

const updateGiven = statement({ itemIds: "uuid[]", given: "boolean" }, ({ itemIds, given }) =>
  qb.update(purchases).set({ given }).where(isAmong(purchases.itemId, itemIds)),
);

/** Call after wishes are received or restored. It is the same statement whether or not any was purchased. */
export async function setPurchasesGiven(db: Db, itemIds: string[], given: boolean): Promise<void> {
  await updateGiven(db, { itemIds, given });
}

/** A giver who corrects the title of their own idea means its record too. */
export async function retitleOwnPurchase(
  { db, actorId }: Change,
  ideaId: string,
  title: string,
): Promise<void> {
  await db
    .update(purchases)
    .set({ title })
    .where(allOf(eq(purchases.itemId, ideaId), eq(purchases.giverId, actorId)));
}

const clearRecipients = statement({ personIds: "uuid[]" }, ({ personIds }) =>
  qb
    .update(purchases)
    .set({ recipientId: null, recipientName: null })
    .where(isAmong(purchases.recipientId, personIds))
    .returning({ id: purchases.giverId }),
);

/** Call before these people are deleted. */
export async function forgetRecipients({ db, signal }: Change, personIds: string[]): Promise<void> {
  const givers = await clearRecipients(db, { personIds });
  signal(
    givers.map(({ id }) => id),
    CHANGES.myClaims,
  );
}

export const isRecordOf = (giver: SQL | string): SQL =>
  allOf(eq(purchases.giverId, giver), isNull(purchases.itemId));

export async function setRecordGiven(
  { db, actorId, signal }: Change,
  id: string,
  given: boolean,
): Promise<void> {
  const isThatRecord = allOf(eq(purchases.id, id), isRecordOf(actorId));
  found(await db.update(purchases).set({ given }).where(isThatRecord).returning({ id: purchases.id }));
  signal([actorId], CHANGES.myClaims);
}

export async function deleteRecord({ db, actorId, signal }: Change, id: string): Promise<void> {
  const isThatRecord = allOf(eq(purchases.id, id), isRecordOf(actorId));
  found(await db.delete(purchases).where(isThatRecord).returning({ id: purchases.id }));
  signal([actorId], CHANGES.myClaims);
}
