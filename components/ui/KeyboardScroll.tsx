import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Room for a field's error between the field and the keyboard. */
const CLEARANCE = 56;

export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}
