import type { ReactNode } from "react";
import { answerQuestion, openQuestion } from "@/lib/ui/confirmation";
import { useStoreValue } from "@/lib/utils/store";
import { AppText } from "./AppText";
import { ConfirmButtons } from "./ConfirmButtons";
import { DialogFrame } from "./DialogFrame";

/** Draws the question that `askToConfirm` has open. */
export function ConfirmDialog(): ReactNode {
  const question = useStoreValue(openQuestion);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  return (
    <DialogFrame title={title} onClose={() => answerQuestion(false)}>
      {message ? <AppText ink="muted">{message}</AppText> : null}
      <ConfirmButtons
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        destructive={destructive}
        onConfirm={() => answerQuestion(true)}
        onCancel={() => answerQuestion(false)}
      />
    </DialogFrame>
  );
}
