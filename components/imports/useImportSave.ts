import type { WishDraft } from "@shared/api";
import { useState } from "react";
import { listAddress } from "@/components/lists/addresses";
import { wishCount } from "@/components/lists/listWords";
import { useImportWishes } from "@/hooks/resources/imports";
import { useIsStillHere } from "@/hooks/ui/useIsStillHere";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { failedWith, isWorthRetrying } from "@/lib/api/failure";
import { randomKey } from "@/lib/device/randomKey";
import { leaveScreen } from "@/lib/ui/navigation";
import { dismissToast, showFailure, showToast } from "@/lib/ui/toast";

interface ImportSave {
  save: (wishes: WishDraft[]) => void;
  isBusy: boolean;
  /** The server may have the wishes that were sent, so only the same ones can be sent again. */
  isSent: boolean;
}

/** One preview has one idempotency key, so no number of taps and retries adds its wishes twice. */
export function useImportSave(ownerId: string): ImportSave {
  const [key] = useState(randomKey);
  const [isSent, setSent] = useState(false);
  const importWishes = useImportWishes(ownerId);
  const isStillHere = useIsStillHere();

  function save(wishes: WishDraft[]): void {
    if (refuseIfOffline()) return;
    dismissToast();
    setSent(true);
    importWishes.send(wishes, key).then(
      () => {
        showToast(`Added ${wishCount(wishes.length)}`);
        if (isStillHere()) leaveScreen(listAddress(ownerId));
      },
      (error: unknown) => {
        if (!isWorthRetrying(error) && !failedWith(error, "OFFLINE")) setSent(false);
        showFailure(error, () => save(wishes), `Adding ${wishCount(wishes.length)}`);
      },
    );
  }
  return { save, isBusy: importWishes.isPending, isSent };
}
