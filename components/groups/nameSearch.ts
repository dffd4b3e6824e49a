/** From this many names, finding one by eye takes longer than typing it. */
export const SEARCH_FROM = 12;

const plain = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** A test for whether a name holds what was typed, whatever its case and accents. */
export function nameMatcher(search: string): (named: { name: string }) => boolean {
  const sought = plain(search.trim());
  return ({ name }) => sought === "" || plain(name).includes(sought);
}
