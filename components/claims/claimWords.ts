import type { MyClaim, Person } from "@shared/api";
import { quoted } from "@/components/wishes/quoted";
import type { Ink } from "@/constants/palette";
import { moneyInWords } from "@/lib/wording/money";
import type { GiftEntry } from "./giftEntries";
import { progressOf } from "./giftLines";
import { jointFactsOf } from "./jointWords";

interface GiftFact {
  text: string;
  ink: Ink;
}

type Words = string | false | null | undefined;

const inInk = (ink: Ink, ...texts: Words[]): GiftFact[] =>
  texts.flatMap((text) => (text ? { text, ink } : []));

/** The price and shop of a renamed wish may be another thing's. */
function aboutTheWish({ title, paid }: GiftEntry, claim: MyClaim): Words[] {
  const { item } = claim;
  const isRenamed = title !== item.title;
  return [
    isRenamed && `Now ${quoted(item.title)}`,
    !isRenamed && !paid && item.priceText,
    ...jointFactsOf(claim),
    !claim.inSight && "No longer shared",
    claim.isIdea && "Idea",
    claim.anonymous && "Anonymous",
  ];
}

/** The second line of a row of My claims, the most pressing first. */
export function factsOf(entry: GiftEntry, inHistory: boolean): GiftFact[] {
  const { claim, given, occasion, paid, cost } = entry;
  const amount = cost && moneyInWords(cost);
  if (inHistory) return inInk("muted", occasion?.title, amount);
  return [
    ...inInk("warning", claim?.noLongerNeeded && "No longer needed", claim?.changed && "Changed"),
    ...inInk("success", given && "Given"),
    ...inInk("muted", paid && `Paid ${amount ?? paid}`),
    ...inInk("muted", ...(claim ? aboutTheWish(entry, claim) : [!given && "Purchased, no longer claimed"])),
  ];
}

/** Whether a gift's row already says what it costs. */
export const showsItsCost = ({ paid, claim, title, cost }: GiftEntry): boolean =>
  Boolean(paid) || (claim?.item.title === title && claim?.item.price?.amount === cost?.amount);

export function whoSeesTheName(anonymous: boolean, recipient: Person): string {
  if (!anonymous) return "Other givers see your name";
  return recipient.type === "child" ? "Only the parents see your name" : "Other givers don't see your name";
}

export function leftToBuyInWords(entries: GiftEntry[]): string {
  const { purchased, total } = progressOf(entries);
  return total > purchased ? `${total - purchased} still to buy` : "Nothing left to buy";
}
