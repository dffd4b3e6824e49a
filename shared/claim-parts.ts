/** Counting on a wish for several. The server and the app share it. */
import type { Claim, ClaimGiver } from "./api";

export const countTaken = (givers: Pick<ClaimGiver, "count">[]): number =>
  givers.reduce((sum, { count }) => sum + count, 0);

/** Infinite for a wish for any number. Never negative, although the owner may have lowered the number. */
export const countLeft = (quantity: number | null, givers: Pick<ClaimGiver, "count">[] = []): number =>
  Math.max(0, (quantity ?? Infinity) - countTaken(givers));

/** The givers, grouped by what they give together. The first of each part carries its count. */
export function partsOf({ givers }: Pick<Claim, "givers">): ClaimGiver[][] {
  const parts: ClaimGiver[][] = [];
  for (const giver of givers) {
    if (giver.count > 0) parts.push([giver]);
    else parts.at(-1)?.push(giver);
  }
  return parts;
}

/** The viewer and those whom they give with. Empty when the viewer is not a giver. */
export const ownPart = (claim: Pick<Claim, "givers">): ClaimGiver[] =>
  partsOf(claim).find((part) => part.some(({ mine }) => mine)) ?? [];
