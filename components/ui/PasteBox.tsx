import type { ReactNode } from "react";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";
import { SPACE } from "@/constants/metrics";
import { InputBox, type InputBoxProps } from "./InputBox";

/** Looks and submits like a one-line field, but a paste keeps its line breaks, which such a field would drop. */
export function PasteBox(props: InputBoxProps & { onSubmitEditing: () => void }): ReactNode {
  // React Native for the web does not know `submitBehavior`.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== "Enter" || isComposing) return;
    event.preventDefault();
    props.onSubmitEditing();
  }
  const onWeb = Platform.OS === "web" && { onKeyPress: submitOnEnter, rows: 1 };
  return <InputBox multiline submitBehavior="submit" style={styles.line} {...onWeb} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    maxHeight: 120,
    textAlignVertical: "center",
    ...Platform.select<object>({
      web: {
        fieldSizing: "fixed",
        whiteSpace: "pre",
        overflow: "hidden",
        paddingVertical: 14,
        paddingLeft: 0,
        marginLeft: SPACE.md,
        borderRadius: 0,
      },
    }),
  },
});
