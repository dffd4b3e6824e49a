import { characterCount, firstCharacters } from "@shared/input/text";

const MOST_CHARACTERS = 40;

/** A wish's title inside a sentence or a question, which a long one would otherwise swamp. */
export function quoted(title: string): string {
  if (characterCount(title) <= MOST_CHARACTERS) return `“${title}”`;
  const start = firstCharacters(title, MOST_CHARACTERS);
  const withoutBrokenWord = start.replace(/[ ,]+\S{0,12}$/, "");
  return `“${withoutBrokenWord}…”`;
}
