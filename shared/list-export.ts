/** A list as a message. It is made from what the viewer's own screen holds. */
import { isGiverList, type Audience, type GiverWish, type OwnWish, type Wish, type WishList } from "./api";
import { countLeft } from "./claim-parts";
import { quantityAsTyped } from "./input/quantity";

export const SHOWN_TO = { all: "All groups", some: "Some groups", none: "Private" } as const;

/** A giver who is no parent is not told, and may pass on what they see. */
export function shownTo({ groupIds, inOtherGroups }: Partial<Audience>): keyof typeof SHOWN_TO {
  if (!groupIds) return "all";
  return groupIds.length > 0 || inOtherGroups ? "some" : "none";
}

/** On a giver's copy, a wish asks for only as many as are left. */
function stillWanted(wish: OwnWish | GiverWish): Wish {
  const givers = "claim" in wish ? wish.claim?.givers : undefined;
  return { ...wish, quantity: wish.quantity && countLeft(wish.quantity, givers) };
}

/** What may be passed on: never a private wish or an idea, and on a giver's copy only what is free. */
export function wishesToShare(list: WishList, withLimited: boolean): Wish[] {
  const shown = withLimited ? ["all", "some"] : ["all"];
  const wishes: (OwnWish | GiverWish)[] = list.items;
  const open = wishes.filter((wish) => shown.includes(shownTo(wish)));
  return isGiverList(list) ? open.map(stillWanted).filter(({ quantity }) => quantity !== 0) : open;
}

function wishAsText({ title, priceText, url, note, quantity }: Wish): string {
  const howMany = quantity !== 1 && `How many: ${quantityAsTyped(quantity).toLowerCase()}`;
  const details = [priceText && `Price: ${priceText}`, howMany, ...(note?.split("\n") ?? []), url];
  return [`• ${title}`, ...details.filter(Boolean)].join("\n  ");
}

/** The heading is the same on every copy, so that it tells nothing if it reaches the owner. */
export const listAsText = (ownerName: string, wishes: Wish[]): string =>
  `${[`${ownerName}'s wish list`, ...wishes.map(wishAsText)].join("\n\n")}\n`;
