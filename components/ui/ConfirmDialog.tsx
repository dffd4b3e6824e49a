import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import { answerQuestion, openQuestion, type Question } from "@/lib/ui/confirmation";
import { useStoreValue } from "@/lib/utils/store";
import { AppText } from "./AppText";
import { ConfirmButtons } from "./ConfirmButtons";
import { DialogFrame, DialogModal } from "./DialogFrame";
import { CheckRow, RowGroup } from "./Rows";

const decline = (): void => answerQuestion(false);

function QuestionOption({ label, onChange }: NonNullable<Question["option"]>): ReactNode {
  const [checked, setChecked] = useState(false);
  const tick = (next: boolean): void => {
    setChecked(next);
    onChange(next);
  };
  return (
    <RowGroup>
      <CheckRow title={label} checked={checked} onChange={tick} />
    </RowGroup>
  );
}

/** Draws the question that `askToConfirm` has open. */
export function ConfirmDialog({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const question = useStoreValue(openQuestion);
  useEffect(() => {
    if (question && Platform.OS !== "web") Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const { title, message, option, confirmLabel, cancelLabel, destructive } = question;
  const dialog = (
    <DialogFrame title={title} onClose={decline}>
      {message ? <AppText ink="muted">{message}</AppText> : null}
      {option && <QuestionOption {...option} />}
      <ConfirmButtons
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        destructive={destructive}
        onConfirm={() => answerQuestion(true)}
        onCancel={decline}
      />
    </DialogFrame>
  );
  // iOS can freeze when two native modals close together (react-native issues 54856 and 58326), and an
  // answer often closes a sheet or a form as well. So the question is drawn inside whatever is in front.
  if (Platform.OS === "ios" || (Platform.OS === "android" && inSheet)) return dialog;
  return (
    <DialogModal title={title} onClose={decline}>
      {dialog}
    </DialogModal>
  );
}
