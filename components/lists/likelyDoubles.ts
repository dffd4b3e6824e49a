import type { Idea } from "@shared/api";
import { asSearchable } from "@shared/input/text";
import type { Gift } from "./gifts";

/** Between spaces, so that only whole words match. */
const wordsOf = (title: string): string =>
  ` ${asSearchable(title)
    .split(/[\s.,;:!?()"“”-]+/)
    .filter(Boolean)
    .join(" ")} `;

/**
 * Finds the claimed idea, if any, whose title holds a free gift's or is part of it. An owner cannot know
 * what was bought off the list, and may wish for it later.
 */
export function doubleFinder(ideas: Idea[]): (gift: Gift) => Idea | undefined {
  const taken = ideas.filter(({ claim }) => claim).map((idea) => ({ idea, words: wordsOf(idea.title) }));
  return ({ title, claim }) => {
    if (claim) return undefined;
    const wanted = wordsOf(title);
    return taken.find(({ words }) => words.includes(wanted) || wanted.includes(words))?.idea;
  };
}
