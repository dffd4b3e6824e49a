import { isGiverList, type Claim, type OwnWish, type Person, type Wish, type WishList } from "@shared/api";

export const wishCount = (count: number): string =>
  count === 1 ? "1 wish" : `${count.toLocaleString("en")} wishes`;

export function listSummary(list: WishList): string {
  if (list.items.length === 0) return "No wishes yet";
  const count = wishCount(list.items.length);
  if (!isGiverList(list)) return count;
  return `${count} · ${list.items.filter(({ claim }) => !claim).length.toLocaleString("en")} available`;
}

/** What a claim's badge shows, and what a screen reader says for it. */
export function claimWords({ mine, anonymous, claimer }: Claim): { shown: string; spoken: string } {
  const name = mine ? "you" : claimer?.name;
  if (!name) return { shown: "Claimed", spoken: "Claimed anonymously" };
  const shown = `Claimed by ${name}`;
  return { shown, spoken: anonymous ? `${shown}, anonymously` : shown };
}

export function claimState(claim: Claim | null): string {
  if (!claim) return "Available";
  return claimWords(claim).spoken + (claim.status === "purchased" ? ", purchased" : "");
}

/** Nothing for a wish that every group sees. */
export function audienceMark(groupIds: OwnWish["groupIds"] | undefined): string | undefined {
  if (!groupIds) return undefined;
  if (groupIds.length === 0) return "Private";
  return groupIds.length === 1 ? "1 group only" : `${groupIds.length} groups only`;
}

/** Who never learns of a claim or an idea. */
export const secrecyPromise = ({ name }: Person, secrets: "claims" | "ideas"): string =>
  `${name} never sees ${secrets}.`;

const folded = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

export function matchesSearch({ title, note, url, priceText }: Wish, search: string): boolean {
  if (search === "") return true;
  const text = folded([title, note, url, priceText].join(" "));
  return folded(search)
    .split(" ")
    .every((word) => text.includes(word));
}
