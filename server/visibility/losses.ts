/** What a departure from a group costs the person who brings it about, by the rule that `settleClaims` applies. */
import type { GiftAtStake, Losses } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, coalesce, holds } from "../db/expressions";
import { items, people } from "../db/schema";
import { purchases, shares } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { GIFT_AS_SEEN } from "./purchases";
import { affectedClaims, outcomeOf, type Departure } from "./release";
import { isOpenWish, isPrivate, isShownToOthers } from "./rules";

const selectOwnWishes = statement({ owner: "uuid" }, ({ owner }) =>
  qb
    .select({
      id: items.id,
      title: items.title,
      isPrivate: holds(isPrivate(items)),
      isShown: holds(isShownToOthers(items)),
    })
    .from(items)
    .where(allOf(eq(items.ownerId, owner), isOpenWish(items)))
    .orderBy(items.rank),
);

const selectOwnGifts = statement({ giver: "uuid" }, ({ giver }) =>
  qb
    .select({
      id: items.id,
      title: coalesce(purchases.title, GIFT_AS_SEEN.title),
      recipientName: GIFT_AS_SEEN.recipientName,
    })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .innerJoin(people, eq(people.id, shares.ownerId))
    .leftJoin(purchases, eq(purchases.shareId, shares.id))
    .where(eq(shares.giverId, giver))
    .orderBy(shares.seq),
);

/** `depart` changes the memberships and nothing else. The caller undoes it afterwards. */
export async function lossesBy(
  { db, actorId }: Change,
  departure: Departure,
  depart: () => Promise<unknown>,
): Promise<Losses> {
  const before = new Map((await selectOwnWishes(db, { owner: actorId })).map((wish) => [wish.id, wish]));
  await depart();

  const wishes = (await selectOwnWishes(db, { owner: actorId })).flatMap(({ id, title, isShown, ...now }) => {
    const becomesPrivate = now.isPrivate && !before.get(id)?.isPrivate;
    return becomesPrivate || (!isShown && before.get(id)?.isShown) ? { id, title, becomesPrivate } : [];
  });

  const releasing: Departure = { ...departure, how: "leftAndReleased" };
  const kinds = new Map<string, "claims" | "purchases">();
  // Claims on the actor's own list are not read, so the time that this takes says nothing about them.
  for (const claim of await affectedClaims(db, { claimerIds: [actorId], ownerIds: [] }, departure)) {
    const outcome = outcomeOf(claim, departure);
    if (claim.isGiven) continue;
    if (outcome === "release") kinds.set(claim.itemId, "claims");
    else if (outcome === "keep" || outcomeOf(claim, releasing) === "release")
      kinds.set(claim.itemId, "purchases");
  }
  const gifts = await selectOwnGifts(db, { giver: actorId });
  const giftsAmong = (kind: "claims" | "purchases"): GiftAtStake[] =>
    gifts.filter(({ id }) => kinds.get(id) === kind);
  return { claims: giftsAmong("claims"), purchases: giftsAmong("purchases"), wishes };
}
