import { useState, type ReactNode } from "react";
import { leaveOrAsk, UnsavedInSheet } from "@/hooks/ui/useUnsavedInput";
import { answerQuestion, openQuestion } from "@/lib/ui/confirmation";
import { useStoreValue } from "@/lib/utils/store";
import { ConfirmDialog } from "./ConfirmDialog";
import { DialogFrame, DialogModal, type DialogProps } from "./DialogFrame";
import { useLayer } from "./overlayLayers";
import { ToastBar } from "./ToastBar";

function OpenSheet({ title, onClose, children }: DialogProps): ReactNode {
  const onTop = useLayer("sheet");
  const asking = useStoreValue(openQuestion) !== null && onTop;
  const [unsaved] = useState(() => new Map<string, string>());
  const close = (): void => leaveOrAsk(onClose, unsaved.values());
  return (
    <DialogModal title={title} covered={asking} onClose={asking ? () => answerQuestion(false) : close}>
      <DialogFrame title={title} onClose={close} covered={asking} above={onTop && <ToastBar />}>
        <UnsavedInSheet value={unsaved}>{children}</UnsavedInSheet>
      </DialogFrame>
      {onTop && <ConfirmDialog inSheet />}
    </DialogModal>
  );
}

/** A bottom sheet on a phone, a dialog on a tablet. Toasts stand above it, and a confirmation covers it. */
export function Sheet({ visible, ...dialog }: DialogProps & { visible: boolean }): ReactNode {
  return visible && <OpenSheet {...dialog} />;
}
