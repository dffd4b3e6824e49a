import { asSearchable } from "@shared/input/text";

/** From this many names, finding one by eye takes longer than typing it. */
export const SEARCH_FROM = 12;

/** A test for whether a name holds what was typed, whatever its case and accents. */
export function nameMatcher(search: string): (named: { name: string }) => boolean {
  const wanted = asSearchable(search.trim());
  return ({ name }) => wanted === "" || asSearchable(name).includes(wanted);
}
