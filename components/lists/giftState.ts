/** What a gift's badge shows, and what a screen reader says for it. */
import type { Claim, Wish } from "@shared/api";
import { countLeft, countTaken, ownPart } from "@shared/claim-parts";
import { giversInWords, leftInWords } from "@/components/claims/jointWords";

type Claimable = Pick<Wish, "quantity"> & { claim: Claim | null };

/** Free, or a wish for several of which some are left. */
export const isAvailable = ({ quantity, claim }: Claimable): boolean =>
  countLeft(quantity, claim?.givers) > 0;

/** Someone else's gift that its givers have opened. */
export const isOpenToJoin = ({ quantity, claim }: Claimable): boolean =>
  quantity === 1 && claim !== null && claim.open && !claim.mine;

function severalInWords(quantity: number | null, claim: Claim): string {
  const count = countTaken(ownPart(claim));
  if (count === 0) return leftInWords(quantity, claim);
  const left = countLeft(quantity, claim.givers);
  return quantity !== null && left > 0 ? `You give ${count} · ${left} left` : `You give ${count}`;
}

export function claimWords(quantity: number | null, claim: Claim): { shown: string; spoken: string } {
  if (claim.given) {
    const shown = claim.mine ? "Given by you" : "Given";
    return { shown, spoken: shown };
  }
  if (quantity !== 1) {
    const shown = severalInWords(quantity, claim);
    return { shown, spoken: shown };
  }
  const names = giversInWords(claim.givers, 2);
  const claimed = names ? `Claimed by ${names}` : "Claimed";
  const spoken = claim.anonymous ? `${claimed}${names ? "," : ""} anonymously` : claimed;
  return isOpenToJoin({ quantity, claim })
    ? { shown: "Open to join", spoken: `${spoken}, open to join` }
    : { shown: claimed, spoken };
}

/** With some left, a wish is not done with, whatever was bought. */
export const isPurchasedByAnother = (gift: Claimable): boolean =>
  gift.claim?.status === "purchased" && !gift.claim.mine && !isAvailable(gift);

/** The month of another giver's claim that has long gone unpurchased. */
export const oldClaimMonth = ({ claim }: Claimable): string | undefined =>
  claim?.mine ? undefined : claim?.oldSince;

export function claimState(gift: Claimable): string {
  const { quantity, claim } = gift;
  if (!claim) return "Available";
  const isPurchased = claim.mine ? claim.status === "purchased" : isPurchasedByAnother(gift);
  return claimWords(quantity, claim).spoken + (isPurchased ? ", purchased" : "");
}
