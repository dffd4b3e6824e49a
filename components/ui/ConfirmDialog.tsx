import { useEffect, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import { answerQuestion, openQuestion } from "@/lib/ui/confirmation";
import { useStoreValue } from "@/lib/utils/store";
import { AppText } from "./AppText";
import { ConfirmButtons } from "./ConfirmButtons";
import { DialogFrame, DialogModal } from "./DialogFrame";

const decline = (): void => answerQuestion(false);

/** Draws the question that `askToConfirm` has open. */
export function ConfirmDialog({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const question = useStoreValue(openQuestion);
  useEffect(() => {
    if (question && Platform.OS !== "web") Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  const dialog = (
    <DialogFrame title={title} onClose={decline}>
      {message ? <AppText ink="muted">{message}</AppText> : null}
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
