import type { Wish } from "@shared/api";
import type { ReactNode } from "react";
import { View } from "react-native";
import { listAddress } from "@/components/lists/addresses";
import { ActionButton } from "@/components/ui/ActionButton";
import { useHandedOverChildId } from "@/context/session";
import type { RunAction } from "@/hooks/mutations/useTypedForm";
import { useDeleteWish, useSetReceived } from "@/hooks/resources/wishes";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { leaveScreen } from "@/lib/ui/navigation";
import type { ItemKind } from "./editorSubject";
import { quoted } from "./quoted";

interface EditorFooterProps {
  ownerId: string;
  kind: ItemKind;
  item: Wish;
  /** Unsaved edits, which marking it as received would drop. */
  hasEdits: boolean;
  run: RunAction;
}

// The same whether or not it is claimed, since other words would tell the owner.
const DELETION_WARNING: Record<ItemKind, string> = {
  wish: "It leaves the list for good. If anyone has claimed it, they will be told.",
  idea: "It is removed for every giver. If anyone else has claimed it, they will be told.",
};

export function EditorFooter({ ownerId, kind, item, hasEdits, run }: EditorFooterProps): ReactNode {
  const deleteWish = useDeleteWish();
  const setReceived = useSetReceived();
  const isChild = useHandedOverChildId() !== undefined;
  const target = { ownerId, itemId: item.id };
  const runAndLeave = (verb: string, action: () => Promise<unknown>): void =>
    run(action, {
      verb,
      message: `${quoted(item.title)} ${verb}`,
      onDone: () => leaveScreen(listAddress(ownerId)),
    });

  async function askToDelete(): Promise<void> {
    if (refuseIfOffline()) return;
    const confirmed = await askToConfirm({
      title: `Delete ${quoted(item.title)}?`,
      message: isChild ? "It leaves your list for good." : DELETION_WARNING[kind],
      confirmLabel: `Delete ${kind}`,
      destructive: true,
    });
    if (confirmed) runAndLeave("deleted", () => deleteWish.send(target));
  }

  const markReceived = (): void =>
    runAndLeave("marked as received", () => setReceived.send({ ...target, received: true }));

  return (
    <View>
      {kind === "wish" && !isChild && (
        <ActionButton
          title="Mark as received"
          icon="checkmark-done"
          look="quiet"
          disabled={hasEdits}
          onPress={markReceived}
        />
      )}
      <ActionButton
        title="Delete"
        icon="trash-outline"
        look="quietDestructive"
        onPress={() => void askToDelete()}
      />
    </View>
  );
}
