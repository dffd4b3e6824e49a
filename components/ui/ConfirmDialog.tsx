import type { ReactNode } from "react";
import { useCell } from "@/lib/cell";
import { answerQuestion, openQuestion } from "@/lib/confirmation";
import { ConfirmButtons } from "./ConfirmButtons";
import { DialogFrame } from "./DialogFrame";
import { Txt } from "./Txt";

/** Draws the question that `askToConfirm` has open. */
export function ConfirmDialog(): ReactNode {
  const question = useCell(openQuestion);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  return (
    <DialogFrame title={title} onClose={() => answerQuestion(false)}>
      {message ? <Txt ink="muted">{message}</Txt> : null}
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
