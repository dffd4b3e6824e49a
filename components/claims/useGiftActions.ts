import { quoted } from "@/components/wishes/quoted";
import { useChangeGift } from "@/hooks/resources/gifts";
import { useSetReceived } from "@/hooks/resources/wishes";
import { localToday } from "@/hooks/ui/useToday";
import { showToast, type ToastAction } from "@/lib/ui/toast";
import { dateInWords } from "@/lib/wording/dateWords";
import { claimEntry, refOf, type GiftEntry } from "./giftEntries";
import { hasEvent, useOccasions } from "./useOccasions";

export interface GiftActions {
  setGiven: (entry: GiftEntry, given: boolean, onDone?: () => void) => void;
  /** Moves a gift that was not given to its recipient's next occasion, or to none if there is none. */
  keep: (entry: GiftEntry) => void;
  isBusy: boolean;
}

/** Held above the rows, which are recycled. */
export function useGiftActions(): GiftActions {
  const changing = useChangeGift();
  const archiving = useSetReceived();
  const occasionsOf = useOccasions();

  const setGiven: GiftActions["setGiven"] = (entry, given, onDone) => {
    const { claim, title } = entry;
    const done = (): void => {
      onDone?.();
      if (!given) return showToast(`${quoted(title)} is back among your claims`);
      // As the server now has it.
      const marked = claim?.isIdea ? claimEntry({ ...claim, received: true }) : entry;
      showToast(`${quoted(title)} marked as given`, {
        label: "Undo",
        onPress: () => setGiven(marked, false),
      });
    };
    // A given idea leaves the list altogether, since no owner will ever take it off.
    if (claim?.isIdea && claim.inSight && (given || claim.received))
      archiving.attempt({ ownerId: claim.recipient.id, itemId: claim.item.id, received: given }, done);
    else changing.attempt({ gift: refOf(entry), changes: { given } }, done);
  };

  function keep(entry: GiftEntry): void {
    const { occasion: before, title, recipient } = entry;
    const gift = refOf(entry);
    const [next = null] = occasionsOf(recipient.id);
    const undo: ToastAction | undefined = hasEvent(before)
      ? { label: "Undo", onPress: () => changing.attempt({ gift, changes: { occasion: before } }) }
      : undefined;
    const purpose = next ? `${next.title}, ${dateInWords(next.date, localToday())}` : "later";
    changing.attempt({ gift, changes: { occasion: next } }, () =>
      showToast(`${quoted(title)} is kept for ${purpose}`, undo),
    );
  }

  return { setGiven, keep, isBusy: changing.isPending || archiving.isPending };
}
