import type { GiverList, GiverWish, Idea } from "@shared/api";

/** What a giver can claim: a wish, or another giver's idea. */
export type Gift = GiverWish | Idea;

export const isIdea = (gift: Gift): gift is Idea => "canEdit" in gift;

export const giftsOf = ({ items, ideas }: GiverList): Gift[] => [...items, ...ideas];

/** Only a parent is told which groups see a wish. */
export const audienceOf = (gift: Gift): string[] | null => (isIdea(gift) ? null : (gift.groupIds ?? null));
