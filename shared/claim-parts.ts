/** Counting on a wish for several. The server and the app share it. */
import type { Claim, ClaimGiver, MyClaim } from "./api";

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

/** A row of My claims leaves out a claim that is only the viewer's one gift. */
export const fullClaimOf = ({ claim, status, anonymous }: MyClaim): Claim =>
  claim ?? {
    status,
    anonymous,
    mine: true,
    claimer: null,
    open: false,
    note: null,
    givers: [{ mine: true, count: 1, giver: null }],
  };

/** The givers once the viewer's part has this count. */
export function withOwnCount(claim: Claim, count: number): ClaimGiver[] {
  const [first] = ownPart(claim);
  return claim.givers.map((giver) => (giver === first ? { ...giver, count } : giver));
}

/** What is left of a claim once the viewer has stepped out. Their part's count stays with those who share it. */
export function withoutViewer(claim: Claim): Claim | null {
  const givers = partsOf(claim).flatMap((part) =>
    part
      .filter(({ mine }) => !mine)
      .map((giver, at) => ({ ...giver, count: at === 0 ? countTaken(part) : 0 })),
  );
  const [first] = givers;
  return first ? { ...claim, mine: false, anonymous: !first.giver, claimer: first.giver, givers } : null;
}
