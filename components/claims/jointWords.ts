/** Words for gifts that are given together, and for wishes for several. */
import type { Claim, ClaimGiver, MyClaim, Wish } from "@shared/api";
import { countLeft, countTaken, ownPart } from "@shared/claim-parts";
import { counted, inSeries } from "@/lib/wording/words";

/** "you, Sam and 2 others", with at most `most` names. Empty when no name is known. */
export function giversInWords(givers: ClaimGiver[], most = Infinity): string {
  const others = givers.flatMap(({ mine, giver }) => (giver && !mine ? giver.name : []));
  const known = givers.some(({ mine }) => mine) ? ["you", ...others] : others;
  const names = known.slice(0, givers.length > most ? most - 1 : most);
  const unnamed = givers.length - names.length;
  return names.length === 0
    ? ""
    : inSeries(unnamed > 0 ? [...names, counted(unnamed, "other")] : names, Infinity);
}

/** A line of its own for one part: "You and Sam", or "2 anonymous givers". */
export function partInWords(part: ClaimGiver[]): string {
  const names = giversInWords(part);
  if (part.some(({ mine }) => mine)) return `Y${names.slice(1)}`;
  return names || (part.length === 1 ? "Someone" : `${part.length} anonymous givers`);
}

/** Nothing for a wish for one. */
export function quantityInWords({ quantity }: Pick<Wish, "quantity">): string | undefined {
  if (quantity === 1) return undefined;
  return quantity === null ? "Any number" : `${quantity} wanted`;
}

/** "2 of 4 left" */
export function leftInWords(quantity: number | null, { givers }: Pick<Claim, "givers">): string {
  const [left, taken] = [countLeft(quantity, givers), countTaken(givers)];
  if (quantity === null) return `${taken} claimed`;
  if (taken > quantity) return `${taken} claimed, ${quantity} wanted`;
  return left > 0 ? `${left} of ${quantity} left` : `All ${quantity} claimed`;
}

/** For a row of My claims. */
export function jointFactsOf({ item, claim }: Pick<MyClaim, "item" | "claim">): string[] {
  if (!claim) return [];
  const part = ownPart(claim);
  const partners = part.filter(({ mine }) => !mine);
  const count = countTaken(part);
  const isOpen = item.quantity === 1 && claim.open;
  return [
    (item.quantity !== 1 || count > 1) && `× ${count}`,
    partners.length > 0 && `With ${giversInWords(partners, 2) || counted(partners.length, "other")}`,
    isOpen && partners.length === 0 && "Open to join",
  ].filter((fact) => fact !== false);
}
