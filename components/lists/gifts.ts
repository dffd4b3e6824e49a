import type { Claim, GiverList, GiverWish, Idea, MyClaim, Person } from "@shared/api";

/** What a giver can claim: a wish, or another giver's idea. */
export type Gift = GiverWish | Idea;

export const isIdea = (gift: Gift): gift is Idea => "canEdit" in gift;

/** One's own purchase is shown by its check. */
export const isPurchasedByAnother = ({ claim }: Gift): boolean =>
  claim?.status === "purchased" && !claim.mine;

export const giftsOf = ({ items, ideas }: GiverList): Gift[] => [...items, ...ideas];

/** The viewer's claim on a gift that is on a list, as My claims would hold it. */
export const asMyClaim = (gift: Gift, { status, anonymous }: Claim, recipient: Person): MyClaim => ({
  item: gift,
  recipient,
  status,
  anonymous,
  isIdea: isIdea(gift),
  inSight: true,
  given: false,
  noLongerNeeded: false,
  changed: false,
});

/** Only a parent is told which groups see a wish. */
export const audienceOf = (gift: Gift): string[] | null => (isIdea(gift) ? null : (gift.groupIds ?? null));
