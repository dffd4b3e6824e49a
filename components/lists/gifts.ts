import type { Audience, Claim, GiverList, GiverWish, Idea, MyClaim, Person } from "@shared/api";

/** What a giver can claim: a wish, or another giver's idea. */
export type Gift = GiverWish | Idea;

export const isIdea = (gift: Gift): gift is Idea => "canEdit" in gift;

export const giftsOf = ({ items, ideas }: GiverList): Gift[] => [...items, ...ideas];

/** The viewer's claim on a gift that is on a list. `held` is its row in My claims, which may come later. */
export const asMyClaim = (gift: Gift, claim: Claim, recipient: Person, held?: MyClaim): MyClaim => ({
  item: gift,
  recipient,
  status: claim.status,
  anonymous: claim.anonymous,
  claim,
  isIdea: isIdea(gift),
  inSight: true,
  given: claim.given === true,
  received: false,
  noLongerNeeded: false,
  changed: held?.changed ?? false,
  purchasedAs: held?.purchasedAs ?? null,
  occasion: held ? held.occasion : (claim.occasion ?? null),
  paid: held?.paid ?? null,
  cost: held?.cost ?? null,
  since: held?.since ?? gift.createdAt,
});

/** Only a parent is told which groups see a wish. Nothing for one that they all see. */
export const audienceOf = (gift: Gift): Audience | undefined =>
  isIdea(gift) || !gift.groupIds ? undefined : { groupIds: gift.groupIds, inOtherGroups: gift.inOtherGroups };
