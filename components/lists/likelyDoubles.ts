import { comparableTitle, soundAlike } from "@shared/similar-titles";
import { quoted } from "@/components/wishes/quoted";
import { isIdea, type Gift } from "./gifts";

export interface DoubleFinder {
  /** For a gift that is free or the viewer's own. Two wishes are never doubles: their owner wants both. */
  ofGift: (gift: Gift) => Gift | undefined;
  ofNewIdea: (title: string) => Gift | undefined;
}

/**
 * Finds a claimed gift that sounds like the same thing. An owner cannot know what was bought off the list,
 * and a giver who adds an idea may not have read it all.
 */
export function doubleFinder(gifts: Gift[]): DoubleFinder {
  const taken = gifts
    .filter(({ claim }) => claim)
    .map((gift) => ({ gift, words: comparableTitle(gift.title) }));
  const find = (title: string, counts: (other: Gift) => boolean): Gift | undefined => {
    const wanted = comparableTitle(title);
    return taken.find(({ gift, words }) => counts(gift) && soundAlike(words, wanted))?.gift;
  };
  return {
    ofNewIdea: (title) => find(title, () => true),
    ofGift: (gift) =>
      gift.claim && !gift.claim.mine
        ? undefined
        : find(gift.title, (other) => (isIdea(gift) || isIdea(other)) && !(gift.claim && other.claim?.mine)),
  };
}

export const doubleInWords = (double: Gift): string =>
  `The ${isIdea(double) ? "idea" : "wish"} ${quoted(double.title)} is already claimed. Check that it is not the same gift.`;
