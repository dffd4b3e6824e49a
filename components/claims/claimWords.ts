import type { ClaimsReply, MyClaim, Person } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { IconName } from "@/components/ui/Icon";
import type { Ink } from "@/constants/palette";
import { progressOf } from "./shoppingList";

export interface ClaimFlag {
  text: string;
  ink: Ink;
  icon: IconName;
}

/** What is worth knowing about a claim before buying, the most pressing first. */
export function flagsOf(claim: MyClaim): ClaimFlag[] {
  const flags: (ClaimFlag | false)[] = [
    claim.noLongerNeeded && { text: "No longer needed", ink: "warning", icon: "remove-circle-outline" },
    claim.changed && { text: "Changed", ink: "warning", icon: "alert-circle-outline" },
    claim.given && { text: "Given", ink: "success", icon: "gift-outline" },
    !claim.inSight && { text: "No longer shared", ink: "muted", icon: "lock-closed-outline" },
    claim.isIdea && { text: "Idea", ink: "muted", icon: "bulb-outline" },
    claim.anonymous && { text: "Anonymous", ink: "muted", icon: "eye-off-outline" },
  ];
  return flags.filter((flag) => flag !== false);
}

/** A purchase keeps the title that it had when bought. */
export const titleOf = ({ purchasedAs, item }: MyClaim): string => purchasedAs ?? item.title;

/** "£24 · shop.example" */
export const priceAndShop = ({ item }: MyClaim): string =>
  [item.priceText, item.url && hostOf(item.url)].filter(Boolean).join(" · ");

export function whoSeesTheName(anonymous: boolean, recipient: Person): string {
  if (!anonymous) return "Other givers see your name";
  return recipient.type === "child" ? "Only the parents see your name" : "Other givers don't see your name";
}

export function leftToBuyInWords(gifts: ClaimsReply): string {
  const { purchased, total } = progressOf(gifts);
  return total > purchased ? `${total - purchased} still to buy` : "Nothing left to buy";
}
