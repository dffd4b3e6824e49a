import type { MyClaim, Occasion } from "@shared/api";
import { useChangeGift } from "@/hooks/resources/gifts";
import { showToast, type ToastAction } from "@/lib/ui/toast";
import { useOccasions } from "./useOccasions";

export type GiftFor = Pick<MyClaim, "item" | "recipient">;
type ShowClaimToast = (
  gift: GiftFor,
  message: string,
  occasion: Occasion | undefined,
  undo: ToastAction,
) => void;

/** The toast after a claim names its occasion, and offers the one after it. */
export function useClaimToast(): ShowClaimToast {
  const occasionsOf = useOccasions();
  const changing = useChangeGift();

  return ({ item, recipient }, message, occasion, undo) => {
    if (!occasion) return showToast(message, undo);
    const other = occasionsOf(recipient.id).find(({ date }) => date > occasion.date);
    const gift = { ownerId: recipient.id, itemId: item.id };
    showToast(
      `${message} for ${occasion.title}`,
      undo,
      other && {
        label: `For ${other.title}`,
        onPress: () =>
          changing.attempt({ gift, changes: { occasion: other } }, () =>
            showToast(`${message} for ${other.title}`, undo),
          ),
      },
    );
  };
}
