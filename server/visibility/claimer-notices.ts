import { CHANGES, type ClaimNoticeKind } from "@shared/api";
import { eq, isNotNull, isNull, ne } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, anyOf, coalesce, holds, isAmong } from "../db/expressions";
import { items, people } from "../db/schema";
import { claims } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { sendNotices } from "../notices";

const selectClaimers = statement({ itemIds: "uuid[]", ownerIds: "uuid[]" }, ({ itemIds, ownerIds }) =>
  qb
    .select({
      userId: claims.claimerId,
      listOwnerId: items.ownerId,
      itemTitle: coalesce(claims.keptTitle, items.title),
      recipientName: coalesce(claims.keptRecipient, people.name),
      isHidden: holds(isNotNull(claims.keptTitle)),
    })
    .from(items)
    .innerJoin(claims, eq(claims.itemId, items.id))
    .innerJoin(people, eq(people.id, items.ownerId))
    .where(anyOf(isAmong(items.id, itemIds), isAmong(items.ownerId, ownerIds)))
    .orderBy(claims.seq),
);

const markChanged = statement({ actor: "uuid", itemIds: "uuid[]" }, ({ actor, itemIds }) =>
  qb
    .update(claims)
    .set({ changed: true })
    .where(allOf(isAmong(claims.itemId, itemIds), ne(claims.claimerId, actor), isNull(claims.keptTitle))),
);

/**
 * Leaves a notice for whoever claimed these items, or anything on these lists, unless it was their own doing.
 * It runs the same statements whether or not there is a claim, so that an owner's edit takes as long either way.
 */
export async function tellClaimers(
  change: Change,
  kind: ClaimNoticeKind,
  { itemIds = [], ownerIds = [] }: { itemIds?: string[]; ownerIds?: string[] },
): Promise<void> {
  const { db, actorId, signal } = change;
  const isEdit = kind === "claimed_item_changed";
  // An edit is no news to someone who can no longer see the wish.
  const told = (await selectClaimers(db, { itemIds, ownerIds })).filter(
    ({ isHidden }) => !(isEdit && isHidden),
  );
  if (isEdit) await markChanged(db, { actor: actorId, itemIds });
  await sendNotices(change, kind, told);
  signal(
    told.map(({ userId }) => userId),
    CHANGES.claimedWish,
  );
}
