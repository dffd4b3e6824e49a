import { isGiverList, type Claim, type OwnWish, type Wish, type WishList } from "@shared/api";
import { hostOf } from "@shared/input/link";
import { counted } from "@/components/groups/groupWords";
import { nameMatcher } from "@/components/groups/nameSearch";

export const wishCount = (count: number): string => counted(count, "wish", "wishes");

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
  return `${counted(groupIds.length, "group")} only`;
}

/** A test for whether a wish holds every word typed, in any of its fields. */
export function wishMatcher(search: string): (wish: Wish) => boolean {
  const wordMatchers = search.split(" ").map(nameMatcher);
  return ({ title, note, url, priceText }) =>
    wordMatchers.every((matches) =>
      matches({ name: [title, note, priceText, url && hostOf(url)].join(" ") }),
    );
}
