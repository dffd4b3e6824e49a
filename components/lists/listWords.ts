import { isGiverList, type Audience, type Wish, type WishList } from "@shared/api";
import { hostOf } from "@shared/input/link";
import { nameMatcher } from "@/components/ui/nameSearch";
import { counted, inOneLine } from "@/lib/wording/words";
import { isAvailable } from "./giftState";

export const wishCount = (count: number): string => counted(count, "wish", "wishes");

/** "5 wishes" and, for a giver, "3 available". */
export function wishesInWords(count: number, available: number | undefined): string[] {
  if (count === 0) return ["No wishes yet"];
  if (available === undefined) return [wishCount(count)];
  return [wishCount(count), available === 0 ? "all claimed" : `${available.toLocaleString("en")} available`];
}

/** Nothing for an empty list, which says so itself. */
export function listSummary(list: WishList): string | undefined {
  if (list.items.length === 0) return undefined;
  const available = isGiverList(list) ? list.items.filter(isAvailable).length : undefined;
  return inOneLine(wishesInWords(list.items.length, available));
}

export const isPrivate = ({ groupIds, inOtherGroups }: Audience): boolean =>
  groupIds?.length === 0 && !inOtherGroups;

/** Nothing for a wish that every group sees. */
export function audienceMark(audience: Audience | undefined): string | undefined {
  if (!audience?.groupIds)
    return audience?.alsoGroupIds?.length
      ? `Picked for ${counted(audience.alsoGroupIds.length, "group")}`
      : undefined;
  if (isPrivate(audience)) return "Private";
  if (!audience.inOtherGroups) return `${counted(audience.groupIds.length, "group")} only`;
  return audience.groupIds.length === 0 ? "Other parent's group" : "Some groups only";
}

/** A test for whether a wish holds every word typed, in any of its fields. */
export function wishMatcher(search: string): (wish: Wish) => boolean {
  const wordMatchers = search.split(" ").map(nameMatcher);
  return ({ title, note, url, priceText }) =>
    wordMatchers.every((matches) =>
      matches({ name: [title, note, priceText, url && hostOf(url)].join(" ") }),
    );
}

/** For a wish that is called by the host of its link. */
export const ADD_A_NAME = "Add a name";
