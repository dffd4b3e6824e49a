import type { GiftRecord } from "@shared/api";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { quoted } from "@/components/wishes/quoted";
import { useRemoveRecord } from "@/hooks/resources/records";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { showToast } from "@/lib/ui/toast";
import { GiftDetails } from "./GiftDetails";
import { recordEntry } from "./giftEntries";

export function RecordSheet({ record, onClose }: { record: GiftRecord; onClose: () => void }): ReactNode {
  const { id, title, recipientName } = record;
  const removeRecord = useRemoveRecord();

  async function remove(): Promise<void> {
    if (refuseIfOffline()) return;
    const agreed = await askToConfirm({
      title: `Remove ${quoted(title)}?`,
      message: "It leaves My claims for good.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (agreed) removeRecord.attempt(id, () => showToast(`${quoted(title)} was removed`));
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <AppText ink="muted">
        {`${recipientName ? `For ${recipientName}. ` : ""}The claim is gone, so only you see this record.`}
      </AppText>
      <GiftDetails entry={recordEntry(record)} onClose={onClose} />
      <ActionButton
        title="Remove"
        look="quietDestructive"
        busy={removeRecord.isPending}
        onPress={() => void remove()}
      />
    </Sheet>
  );
}
