import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { RADIUS, TARGET } from "@/constants/metrics";

export interface TappableProps extends Omit<
  PressableProps,
  "style" | "children" | "role" | "onPress" | "disabled"
> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio" | "switch";
  /** For a checkbox, radio or switch. */
  checked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web lets Space press only buttons. */
const pressedBySpace = (onPress: () => void): object => ({
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});

/** The base of everything that can be pressed. On the web, the browser draws the keyboard's focus ring. */
export function Tappable({
  label,
  role = "button",
  checked,
  disabled,
  onPress,
  style,
  ...rest
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      {...(Platform.OS === "web" && role !== "button" && !disabled && pressedBySpace(onPress))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, borderRadius: RADIUS.control },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
