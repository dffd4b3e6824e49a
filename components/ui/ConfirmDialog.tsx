import type { ReactNode } from "react";
import { useCell } from "@/lib/cell";
import { answerQuestion, openQuestion } from "@/lib/confirmation";
import { ActionButton } from "./ActionButton";
import { DialogFrame } from "./DialogFrame";
import { Txt } from "./Txt";

/** Draws the question that `askToConfirm` has open. */
export function ConfirmDialog(): ReactNode {
  const question = useCell(openQuestion);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = "Cancel", destructive } = question;
  return (
    <DialogFrame title={title} onClose={() => answerQuestion(false)}>
      {message ? <Txt ink="muted">{message}</Txt> : null}
      <ActionButton
        title={confirmLabel}
        look={destructive ? "destructive" : "filled"}
        onPress={() => answerQuestion(true)}
      />
      <ActionButton title={cancelLabel} look="quiet" onPress={() => answerQuestion(false)} />
    </DialogFrame>
  );
}
