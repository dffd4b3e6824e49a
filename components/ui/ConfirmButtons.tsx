import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import type { Question } from "@/lib/ui/confirmation";
import { ActionButton } from "./ActionButton";

interface ConfirmButtonsProps extends Pick<Question, "confirmLabel" | "cancelLabel" | "destructive"> {
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The two answers to a question. The safe one is not coral, which beside a red button reads as a warning. */
export function ConfirmButtons(props: ConfirmButtonsProps): ReactNode {
  const { confirmLabel, cancelLabel = "Cancel", destructive, busy, onConfirm, onCancel } = props;
  return (
    <View style={styles.buttons}>
      <ActionButton
        title={confirmLabel}
        look={destructive ? "destructive" : "filled"}
        busy={busy}
        onPress={onConfirm}
      />
      <ActionButton title={cancelLabel} look="neutral" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.xs, marginTop: SPACE.sm } });
