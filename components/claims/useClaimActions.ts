import type { MyClaim } from "@shared/api";
import { quoted } from "@/components/wishes/quoted";
import { useChangeClaim, useClaimWish, useUnclaimWish } from "@/hooks/resources/claims";
import { useSetReceived, type WishRef } from "@/hooks/resources/wishes";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { showFailure, showToast } from "@/lib/ui/toast";

type GiftFor = Pick<MyClaim, "item" | "recipient">;

export interface ClaimActions {
  claim: (gift: GiftFor, anonymous: boolean) => void;
  unclaim: (claim: MyClaim) => Promise<void>;
  setPurchased: (gift: GiftFor, purchased: boolean) => void;
  setAnonymous: (gift: GiftFor, anonymous: boolean) => void;
  clearChanged: (gift: GiftFor) => void;
  setGiven: (gift: GiftFor, given: boolean, onDone?: () => void) => void;
  isGiving: boolean;
  /** Whether a claim or an unclaim of it awaits the server. */
  isBusy: (itemId: string) => boolean;
}

const wishOf = ({ item, recipient }: GiftFor): WishRef => ({ ownerId: recipient.id, itemId: item.id });

/** All that a giver does to a gift, on a list or in My claims. Held above the rows, which are recycled. */
export function useClaimActions(): ClaimActions {
  const claiming = useClaimWish();
  const unclaiming = useUnclaimWish();
  const changing = useChangeClaim();
  const giving = useSetReceived();

  const claim: ClaimActions["claim"] = (gift, anonymous) =>
    void claiming.send({ ...wishOf(gift), anonymous }).then(
      (made) =>
        showToast(`You claimed ${quoted(gift.item.title)}${made.anonymous ? " anonymously" : ""}`, {
          label: "Undo",
          onPress: () => release(gift),
        }),
      (error: unknown) => showFailure(error, () => claim(gift, anonymous), quoted(gift.item.title)),
    );

  const release = (gift: GiftFor, undo?: () => void): void =>
    unclaiming.attempt(wishOf(gift), () =>
      showToast(`You unclaimed ${quoted(gift.item.title)}`, undo && { label: "Undo", onPress: undo }),
    );

  /** Offers Undo where the wish can be claimed again, and asks first where it cannot. */
  async function unclaim(held: MyClaim): Promise<void> {
    if (refuseIfOffline()) return;
    if (held.inSight && !held.noLongerNeeded && !held.given)
      return release(held, () => claim(held, held.anonymous));
    const agreed = await askToConfirm({
      title: `Unclaim ${quoted(held.item.title)}?`,
      message: "It is no longer on a list that you can see, so you won't be able to claim it again.",
      confirmLabel: "Unclaim",
      destructive: true,
    });
    if (agreed) release(held);
  }

  const setGiven: ClaimActions["setGiven"] = (gift, given, onDone) =>
    giving.attempt({ ...wishOf(gift), received: given }, () => {
      const { title } = gift.item;
      onDone?.();
      if (given)
        showToast(`${quoted(title)} marked as given`, {
          label: "Undo",
          onPress: () => setGiven(gift, false),
        });
      else showToast(`${quoted(title)} is back among your claims`);
    });

  return {
    claim,
    unclaim,
    setPurchased: (gift, purchased) =>
      changing.attempt({ ...wishOf(gift), status: purchased ? "purchased" : "claimed" }),
    setAnonymous: (gift, anonymous) => changing.attempt({ ...wishOf(gift), anonymous }),
    clearChanged: (gift) => changing.attempt({ ...wishOf(gift), changeSeen: true }),
    setGiven,
    isGiving: giving.isPending,
    isBusy: (itemId) => [claiming, unclaiming].some(({ pendingInput }) => pendingInput?.itemId === itemId),
  };
}
