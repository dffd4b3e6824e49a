import { asSearchable } from "@shared/input/text";

/** From this many names, finding one by eye takes longer than typing it. */
export const SEARCH_FROM = 12;

/** A test for whether a name holds what was typed, whatever its case and accents. */
export function nameMatcher(search: string): (named: { name: string }) => boolean {
  const sought = asSearchable(search.trim());
  return ({ name }) => sought === "" || asSearchable(name).includes(sought);
}
