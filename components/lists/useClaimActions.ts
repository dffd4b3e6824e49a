import type { ClaimChanges } from "@shared/api";
import { useChangeClaim, useClaimWish, useUnclaimWish } from "@/hooks/claims";
import { showToast } from "@/lib/toast";
import type { Gift } from "./gifts";

export interface ClaimActions {
  claim: (gift: Gift, anonymous: boolean) => void;
  unclaim: (gift: Gift) => void;
  change: (gift: Gift, changes: ClaimChanges) => void;
  setPurchased: (gift: Gift, purchased: boolean) => void;
  /** Whether a claim or an unclaim of it awaits the server. */
  isBusy: (gift: Gift) => boolean;
}

/** What a giver does on one list. Held above the rows, which are recycled. */
export function useClaimActions(ownerId: string): ClaimActions {
  const claiming = useClaimWish();
  const unclaiming = useUnclaimWish();
  const changing = useChangeClaim();

  const unclaim = ({ id, title }: Gift): void =>
    unclaiming.attempt({ ownerId, itemId: id }, () => showToast(`“${title}” is available again`));
  const change = ({ id }: Gift, changes: ClaimChanges): void =>
    changing.attempt({ ownerId, itemId: id, ...changes });

  return {
    claim: (gift, anonymous) =>
      claiming.attempt({ ownerId, itemId: gift.id, anonymous }, (claim) =>
        showToast(`You claimed “${gift.title}”${claim.anonymous ? " anonymously" : ""}`, {
          label: "Undo",
          onPress: () => unclaim(gift),
        }),
      ),
    unclaim,
    change,
    setPurchased: (gift, purchased) => change(gift, { status: purchased ? "purchased" : "claimed" }),
    isBusy: ({ id }) => claiming.pendingInput?.itemId === id || unclaiming.pendingInput?.itemId === id,
  };
}
