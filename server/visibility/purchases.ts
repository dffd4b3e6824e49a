/** A giver's own record of what they purchased or gave. It outlives the wish, the claim and the group. */
import { CHANGES } from "@shared/api";
import { eq, isNotNull, inArray, isNull, ne, not, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { Change } from "../db/change";
import { allOf, anyOf, coalesce, holds, idArray, isAmong, when } from "../db/expressions";
import { items, people } from "../db/schema";
import { purchases, shares } from "../db/schema/claims";
import { qb, statement, type Db } from "../db/statement";
import { found } from "../lib/http-error";

const isPurchased = eq(shares.status, "purchased");
export const isGiven = shares.given;
export const isPaidFor = anyOf(isPurchased, isGiven);

/** With `people` joined as the list's owner: the words that the claimer sees, or saw last. */
export const GIFT_AS_SEEN = {
  title: coalesce(shares.keptTitle, items.title),
  recipientName: coalesce(shares.keptRecipient, people.name),
};

const updateGiven = statement({ itemIds: "uuid[]" }, ({ itemIds }) => {
  const hasArrived = allOf(isNotNull(items.receivedAt), anyOf(items.isIdea, isPurchased));
  const given = anyOf(shares.markedGiven, hasArrived);
  return qb
    .update(shares)
    .set({ given })
    .from(items)
    .where(allOf(eq(items.id, shares.itemId), isAmong(shares.itemId, itemIds), ne(shares.given, given)));
});

const insertPurchases = statement({ itemIds: "uuid[]" }, ({ itemIds }) => {
  const followsShare = {
    given: holds(isGiven),
    occasionEventId: shares.occasionEventId,
    occasionTitle: shares.occasionTitle,
    occasionDate: shares.occasionDate,
    paid: shares.paid,
    count: shares.count,
  };
  const values = {
    ...GIFT_AS_SEEN,
    ...followsShare,
    shareId: shares.id,
    itemId: shares.itemId,
    giverId: shares.giverId,
    recipientId: shares.ownerId,
    priceText: when(isNull(shares.keptTitle), items.priceText),
  } satisfies Partial<Record<keyof typeof purchases.$inferInsert, unknown>>;
  const gifts = qb
    .select(values)
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .innerJoin(people, eq(people.id, shares.ownerId))
    .where(allOf(isAmong(shares.itemId, itemIds), isPaidFor))
    .orderBy(shares.seq);
  // Drizzle's own insert from a select cannot leave columns to their defaults.
  const columns = (fields: object, prefix = ""): SQL =>
    sql.raw(
      Object.keys(fields)
        .map((key) => prefix + toSnakeCase(key))
        .join(", "),
    );
  return sql`insert into ${purchases} (${columns(values)}) ${gifts}
    on conflict (share_id) do update set (${columns(followsShare)}) = (${columns(followsShare, "excluded.")})`;
});

const deleteUndone = statement({ itemIds: "uuid[]" }, ({ itemIds }) => {
  const unpaid = qb
    .select({ id: shares.id })
    .from(shares)
    .where(allOf(isAmong(shares.itemId, itemIds), not(isPaidFor)));
  return qb.delete(purchases).where(isAmong(purchases.shareId, idArray(unpaid)));
});

/**
 * Brings the records of these items' givers up to date. Call it after a gift is purchased, given or received, after
 * that is taken back, and after a giver's occasion or amount changes. The statements are the same without a claim.
 */
export async function syncPurchases(db: Db, itemIds: string[]): Promise<void> {
  await updateGiven(db, { itemIds });
  await insertPurchases(db, { itemIds });
  await deleteUndone(db, { itemIds });
}

/** A giver who corrects the title of their own idea means its record too. */
export async function retitleOwnPurchase(
  { db, actorId }: Change,
  ideaId: string,
  title: string,
): Promise<void> {
  const own = db
    .select({ id: shares.id })
    .from(shares)
    .where(allOf(eq(shares.itemId, ideaId), eq(shares.giverId, actorId)));
  await db.update(purchases).set({ title }).where(inArray(purchases.shareId, own));
}

const clearRecipients = statement({ personIds: "uuid[]" }, ({ personIds }) =>
  qb
    .update(purchases)
    .set({
      recipientId: null,
      recipientName: null,
      // A birthday's title holds the name too.
      occasionTitle: sql`regexp_replace(${purchases.occasionTitle}, '^.+''s birthday$', 'Birthday')`,
    })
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
  allOf(eq(purchases.giverId, giver), isNull(purchases.shareId));

/**
 * A giver who returns to a gift has it as a claim again, so its record must go or it would count twice. One that
 * was given is history, unless they return to the purchase itself.
 */
export const takeBackRecord = statement(
  { giverId: "uuid", itemId: "uuid", isPurchase: "boolean" },
  ({ giverId, itemId, isPurchase }) =>
    qb
      .delete(purchases)
      .where(
        allOf(isRecordOf(giverId), eq(purchases.itemId, itemId), anyOf(not(purchases.given), isPurchase)),
      )
      .returning({ paid: purchases.paid }),
);

export async function deleteRecord({ db, actorId, signal }: Change, id: string): Promise<void> {
  const isThatRecord = allOf(eq(purchases.id, id), isRecordOf(actorId));
  found(await db.delete(purchases).where(isThatRecord).returning({ id: purchases.id }));
  signal([actorId], CHANGES.myClaims);
}
