import type { ReactNode } from "react";
import { answerQuestion, openQuestion } from "@/lib/ui/confirmation";
import { useStoreValue } from "@/lib/utils/store";
import { ConfirmDialog } from "./ConfirmDialog";
import { DialogFrame, DialogModal, type DialogProps } from "./DialogFrame";
import { useLayer } from "./overlayLayers";
import { ToastBar } from "./ToastBar";

function OpenSheet({ title, onClose, children }: DialogProps): ReactNode {
  const onTop = useLayer("sheet");
  const asking = useStoreValue(openQuestion) !== null && onTop;
  return (
    <DialogModal title={title} covered={asking} onClose={asking ? () => answerQuestion(false) : onClose}>
      <DialogFrame title={title} onClose={onClose} covered={asking} above={onTop && <ToastBar />}>
        {children}
      </DialogFrame>
      {onTop && <ConfirmDialog inSheet />}
    </DialogModal>
  );
}

/** A bottom sheet on a phone, a dialog on a tablet. Toasts stand above it, and a confirmation covers it. */
export function Sheet({ visible, ...dialog }: DialogProps & { visible: boolean }): ReactNode {
  return visible && <OpenSheet {...dialog} />;
}
