import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** A browser keeps the focused field in view by itself. */
export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
