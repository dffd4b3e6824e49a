/** What becomes of gifts when the actor takes over a child's list. */
import { CHANGES } from "@shared/api";
import { eq, exists, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, anyOf, coalesce, scalar, when } from "../db/expressions";
import { items, people } from "../db/schema";
import { purchases, shares } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { tellClaimers } from "./claimer-notices";
import { seesList, type Id } from "./rules";
import { removeShares } from "./shares";

/** Whether someone has a claim or an idea of their own on a list. */
export const hasGiftFor = (giver: Id, owner: Id): SQL =>
  anyOf(
    exists(
      qb
        .select({})
        .from(shares)
        .where(allOf(eq(shares.giverId, giver), eq(shares.ownerId, owner))),
    ),
    exists(
      qb
        .select({})
        .from(items)
        .where(allOf(eq(items.authorId, giver), eq(items.ownerId, owner))),
    ),
  );

const selectShares = statement({ owner: "uuid" }, ({ owner }) =>
  qb
    .select({ id: shares.id, giverId: shares.giverId })
    .from(items)
    .innerJoin(shares, eq(shares.itemId, items.id))
    .where(eq(items.ownerId, owner)),
);

/** Nobody gives to themselves. A purchase's record stays, as after any release. */
export async function releaseOwnShares(move: Change, childId: string): Promise<void> {
  const onList = await selectShares(move.db, { owner: childId });
  const shareIds = onList.filter(({ giverId }) => giverId === move.actorId).map(({ id }) => id);
  move.signal(
    onList.map(({ giverId }) => giverId),
    CHANGES.myClaims,
  );
  await tellClaimers(move, "claim_released", { shareIds });
  await removeShares(move, shareIds);
}

const updateRecipient = statement({ child: "uuid", account: "uuid" }, ({ child, account }) => {
  const newName = scalar(qb.select({ name: people.name }).from(people).where(eq(people.id, account)));
  return qb
    .update(purchases)
    .set({
      recipientId: account,
      recipientName: coalesce(when(seesList(purchases.giverId, account), newName), purchases.recipientName),
    })
    .where(eq(purchases.recipientId, child))
    .returning({ id: purchases.giverId });
});

/** Records take the new name, but for a giver who cannot see that account. */
export async function movePurchases({ db, actorId, signal }: Change, childId: string): Promise<void> {
  const givers = await updateRecipient(db, { child: childId, account: actorId });
  signal(
    givers.map(({ id }) => id),
    CHANGES.myClaims,
  );
}
