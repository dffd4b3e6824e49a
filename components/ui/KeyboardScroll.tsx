import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Room for a field's error and the form's button between the field and the keyboard. */
const CLEARANCE = 120;

export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}
