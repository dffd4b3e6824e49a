import { commonEnds } from "../utils/commonEnds";

const LETTERS = /^\p{L}{1,2}$/u;

/**
 * Whether one edit corrects a text, and does not replace it. It must keep half, and only add, only remove, or
 * swap a letter or two within a word: a second link from the same shop, pasted over the first, is another wish.
 */
export function isCorrection(before: string, after: string): boolean {
  const { start, end } = commonEnds(before, after);
  if ((start + end) * 2 < before.length) return false;
  if (start + end === Math.min(before.length, after.length)) return true;
  const swapped = [before, after].map((text) => text.slice(start, text.length - end));
  const neighbours = before.charAt(start - 1) + before.charAt(before.length - end);
  return !before.includes("/") && swapped.every((part) => LETTERS.test(part)) && /\p{L}/u.test(neighbours);
}
