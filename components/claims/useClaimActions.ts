import type { Claim, ClaimInput, MyClaim, Person } from "@shared/api";
import { countTaken, fullClaimOf, ownPart } from "@shared/claim-parts";
import { quoted } from "@/components/wishes/quoted";
import {
  useAddGiver,
  useChangeClaim,
  useClaimWish,
  useRemoveGiver,
  useUnclaimWish,
} from "@/hooks/resources/claims";
import type { WishRef } from "@/hooks/resources/wishes";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { showFailure, showToast } from "@/lib/ui/toast";
import { useClaimToast, type GiftFor } from "./useClaimToast";
import { hasEvent } from "./useOccasions";

type Named = Pick<Person, "id" | "name">;

interface HowToClaim extends ClaimInput {
  /** Others are giving it already. */
  joins?: boolean;
  /** Is added once the claim is made. */
  partner?: Named;
}

export interface ClaimActions {
  claim: (gift: GiftFor, how: HowToClaim) => void;
  giveWith: (gift: GiftFor, person: Named) => void;
  /** Who is being added. */
  addingId: string | undefined;
  unclaim: (claim: MyClaim) => Promise<void>;
  setPurchased: (gift: GiftFor, purchased: boolean) => void;
  setAnonymous: (gift: GiftFor, anonymous: boolean) => void;
  clearChanged: (gift: GiftFor) => void;
  /** Whether a claim or an unclaim of it awaits the server. */
  isBusy: (itemId: string) => boolean;
}

const wishOf = ({ item, recipient }: GiftFor): WishRef => ({ ownerId: recipient.id, itemId: item.id });

/** Others give the viewer's part with them. */
export const isShared = (held: MyClaim): boolean => ownPart(fullClaimOf(held)).length > 1;

function claimingAgain(held: MyClaim): HowToClaim {
  const before = fullClaimOf(held);
  const { anonymous, paid } = held;
  const occasion = hasEvent(held.occasion) ? held.occasion : undefined;
  const share = { anonymous, paid, occasion, count: countTaken(ownPart(before)) };
  if (before.givers.length > 1) return { ...share, joins: true };
  return { ...share, open: held.item.quantity === 1 && before.open, note: before.note };
}

/** All that a giver does to a gift, on a list or in My claims. Held above the rows, which are recycled. */
export function useClaimActions(): ClaimActions {
  const claiming = useClaimWish();
  const unclaiming = useUnclaimWish();
  const changing = useChangeClaim();
  const adding = useAddGiver();
  const removing = useRemoveGiver();
  const showClaimToast = useClaimToast();

  /** Undo takes the added person off again, and then does `alsoUndo`. */
  function add(gift: GiftFor, person: Named, message: string, alsoUndo?: () => void): void {
    const giver = { ...wishOf(gift), userId: person.id };
    adding.send(giver).then(
      ({ occasion }) =>
        showClaimToast(gift, message, occasion, {
          label: "Undo",
          onPress: () => removing.attempt(giver, alsoUndo),
        }),
      (error: unknown) =>
        showFailure(error, () => add(gift, person, message, alsoUndo), `${person.name} was not added`),
    );
  }

  const claim: ClaimActions["claim"] = (gift, how) => {
    const { joins = false, partner, ...input } = how;
    const { title, quantity } = gift.item;
    const undo = (): void => release(gift);
    function announce(made: Claim): void {
      const what = quantity === 1 ? quoted(title) : `${countTaken(ownPart(made))} of ${quoted(title)}`;
      const message = `You ${joins && quantity === 1 ? "joined" : "claimed"} ${what}`;
      if (partner && !made.givers.some(({ giver }) => giver?.id === partner.id))
        add(gift, partner, `${message} with ${partner.name}`, undo);
      else
        showClaimToast(gift, message + (made.anonymous ? " anonymously" : ""), made.occasion, {
          label: "Undo",
          onPress: undo,
        });
    }
    // Someone may have taken some of several a moment ago, which must not turn the viewer away.
    const asShare = joins || (quantity !== 1 && !input.note);
    claiming
      .send({ ...wishOf(gift), ...input, asShare })
      .then(announce, (error: unknown) => showFailure(error, () => claim(gift, how), quoted(title)));
  };

  const release = (gift: GiftFor, undo?: () => void, verb = "unclaimed"): void =>
    unclaiming.attempt(wishOf(gift), () =>
      showToast(`You ${verb} ${quoted(gift.item.title)}`, undo && { label: "Undo", onPress: undo }),
    );

  async function stepOut(held: MyClaim): Promise<void> {
    const record = held.status === "purchased" ? " You keep a record of the purchase." : "";
    const agreed = await askToConfirm({
      title: `Step out of ${quoted(held.item.title)}?`,
      message: `The others go on giving it, and are told that someone has left.${record}`,
      confirmLabel: "Step out",
      destructive: true,
    });
    if (agreed) release(held, undefined, "stepped out of");
  }

  /** Offers Undo where the wish can be claimed again, and asks first where it cannot. */
  async function unclaim(held: MyClaim): Promise<void> {
    if (refuseIfOffline()) return;
    if (isShared(held)) return stepOut(held);
    if (held.inSight && !held.noLongerNeeded && !held.given)
      return release(held, () => claim(held, claimingAgain(held)));
    const agreed = await askToConfirm({
      title: `Unclaim ${quoted(held.item.title)}?`,
      message: "You won't be able to claim it again.",
      confirmLabel: "Unclaim",
      destructive: true,
    });
    if (agreed) release(held);
  }

  return {
    claim,
    giveWith: (gift, person) => add(gift, person, `You give ${quoted(gift.item.title)} with ${person.name}`),
    addingId: adding.pendingInput?.userId,
    unclaim,
    setPurchased: (gift, purchased) =>
      changing.attempt({ ...wishOf(gift), status: purchased ? "purchased" : "claimed" }),
    setAnonymous: (gift, anonymous) => changing.attempt({ ...wishOf(gift), anonymous }),
    clearChanged: (gift) => changing.attempt({ ...wishOf(gift), changeSeen: true }),
    isBusy: (itemId) => [claiming, unclaiming].some(({ pendingInput }) => pendingInput?.itemId === itemId),
  };
}
