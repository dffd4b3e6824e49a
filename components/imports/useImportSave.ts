import { useState } from "react";
import { listAddress } from "@/components/lists/addresses";
import { wishCount } from "@/components/lists/listWords";
import { useImportWishes } from "@/hooks/resources/imports";
import { readLinks } from "@/hooks/resources/linkDetails";
import { useIsStillHere } from "@/hooks/ui/useIsStillHere";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { isTemporary } from "@/lib/api/failure";
import { randomKey } from "@/lib/device/randomKey";
import { leaveScreen } from "@/lib/ui/navigation";
import { dismissToast, showFailure, showToast } from "@/lib/ui/toast";
import type { PreviewRow } from "./previewRows";

interface ImportSave {
  save: () => void;
  isBusy: boolean;
  /** The server may have the wishes that were sent, so only the same ones can be sent again. */
  isSent: boolean;
}

/** Only those that had no title may take their shop's title. */
function readLinksOf(ownerId: string, rows: PreviewRow[], itemIds: string[]): void {
  const saved = rows.map((row, at) => ({ ...row, id: itemIds[at] ?? "" }));
  readLinks(
    ownerId,
    saved.filter(({ isTitledByLink }) => isTitledByLink),
    "",
  );
  readLinks(
    ownerId,
    saved.filter(({ isTitledByLink }) => !isTitledByLink),
  );
}

/** One preview has one idempotency key, so no number of taps and retries adds its wishes twice. */
export function useImportSave(ownerId: string, wishes: PreviewRow[]): ImportSave {
  const [key] = useState(randomKey);
  const [isSent, setSent] = useState(false);
  const importWishes = useImportWishes(ownerId);
  const isStillHere = useIsStillHere();
  useUnsavedInput(
    wishes.length > 0 && !importWishes.isSent,
    `These wishes ${isSent ? "may not have" : "have not"} been added.`,
  );

  function save(): void {
    if (refuseIfOffline()) return;
    dismissToast();
    setSent(true);
    importWishes
      .send(
        wishes.map(({ draft }) => draft),
        key,
      )
      .then(
        ({ itemIds }) => {
          readLinksOf(ownerId, wishes, itemIds);
          showToast(`Added ${wishCount(wishes.length)}`);
          if (isStillHere()) leaveScreen(listAddress(ownerId));
        },
        (error: unknown) => {
          if (!isTemporary(error)) setSent(false);
          showFailure(error, save, `Adding ${wishCount(wishes.length)}`);
        },
      );
  }
  return { save, isBusy: importWishes.isPending, isSent };
}
