import type { MyClaim } from "@shared/api";
import { useChangeClaim, useClaimWish, useUnclaimWish } from "@/hooks/claims";
import { useSetReceived, type WishRef } from "@/hooks/wishes";
import { askToConfirm } from "@/lib/confirmation";
import { refuseIfOffline } from "@/lib/connectivity";
import { showToast } from "@/lib/toast";

export interface ShoppingActions {
  setPurchased: (claim: MyClaim, purchased: boolean) => void;
  setAnonymous: (claim: MyClaim, anonymous: boolean) => void;
  clearChanged: (claim: MyClaim) => void;
  setGiven: (claim: MyClaim, given: boolean, onDone: () => void) => void;
  isGiving: boolean;
  unclaim: (claim: MyClaim) => Promise<void>;
  isUnclaiming: boolean;
}

const wishOf = ({ item, recipient }: MyClaim): WishRef => ({ ownerId: recipient.id, itemId: item.id });

/** All that can be done to a claim from My claims. */
export function useShoppingActions(): ShoppingActions {
  const change = useChangeClaim();
  const release = useUnclaimWish();
  const reclaim = useClaimWish();
  const receive = useSetReceived();

  /** Offers Undo where the wish can be claimed again, and asks first where it cannot. */
  async function unclaim(claim: MyClaim): Promise<void> {
    if (refuseIfOffline()) return;
    const canUndo = claim.inSight && !claim.noLongerNeeded && !claim.given;
    const question = {
      title: `Unclaim “${claim.item.title}”?`,
      message: "It is no longer on a list that you can see, so you won't be able to claim it again.",
      confirmLabel: "Unclaim",
      destructive: true,
    };
    if (!canUndo && !(await askToConfirm(question))) return;
    const undo = (): void => reclaim.attempt({ ...wishOf(claim), anonymous: claim.anonymous });
    release.attempt(wishOf(claim), () =>
      showToast(
        `You unclaimed “${claim.item.title}”`,
        canUndo ? { label: "Undo", onPress: undo } : undefined,
      ),
    );
  }

  return {
    setPurchased: (claim, purchased) =>
      change.attempt({ ...wishOf(claim), status: purchased ? "purchased" : "claimed" }),
    setAnonymous: (claim, anonymous) => change.attempt({ ...wishOf(claim), anonymous }),
    clearChanged: (claim) => change.attempt({ ...wishOf(claim), changeSeen: true }),
    setGiven: (claim, given, onDone) =>
      receive.attempt({ ...wishOf(claim), received: given }, () => {
        onDone();
        showToast(given ? "Moved to Given" : "Back among your claims");
      }),
    isGiving: receive.isPending,
    unclaim,
    isUnclaiming: release.isPending,
  };
}
