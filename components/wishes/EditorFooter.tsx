import type { Wish } from "@shared/api";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { useDeleteWish, useSetReceived } from "@/hooks/resources/wishes";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import type { ItemKind } from "./editorSubject";
import { quoted } from "./quoted";

interface EditorFooterProps {
  ownerId: string;
  kind: ItemKind;
  item: Wish;
  /** Unsaved edits, which marking it as received would drop. */
  hasEdits: boolean;
  run: (action: () => Promise<unknown>) => void;
  onDone: (message: string) => void;
}

// The same whether or not it is claimed, since other words would tell the owner.
const DELETION_WARNING: Record<ItemKind, string> = {
  wish: "It leaves the list for good. If anyone has claimed it, they will be told.",
  idea: "It is removed for every giver. If anyone else has claimed it, they will be told.",
};

export function EditorFooter({ ownerId, kind, item, hasEdits, run, onDone }: EditorFooterProps): ReactNode {
  const deleteWish = useDeleteWish();
  const setReceived = useSetReceived();
  const target = { ownerId, itemId: item.id };

  async function askToDelete(): Promise<void> {
    if (refuseIfOffline()) return;
    const confirmed = await askToConfirm({
      title: `Delete ${quoted(item.title)}?`,
      message: DELETION_WARNING[kind],
      confirmLabel: `Delete ${kind}`,
      destructive: true,
    });
    if (confirmed) run(() => deleteWish.send(target).then(() => onDone(`${quoted(item.title)} deleted`)));
  }

  const markReceived = (): void =>
    run(() =>
      setReceived
        .send({ ...target, received: true })
        .then(() => onDone(`${quoted(item.title)} marked as received`)),
    );

  return (
    <View>
      {kind === "wish" && (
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
