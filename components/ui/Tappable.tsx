import { useId, useLayoutEffect, type ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { RADIUS, TARGET } from "@/constants/metrics";
import { controlPressed, controlReplaced } from "@/lib/ui/tapGuard";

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
  /** Meant to be tapped in quick succession, so every tap counts. */
  repeatable?: boolean;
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

/** The base of everything that can be pressed. A double tap presses it once (see lib/ui/tapGuard.ts). */
export function Tappable({
  label,
  role = "button",
  checked,
  disabled,
  repeatable,
  onPress,
  style,
  ...rest
}: TappableProps): ReactNode {
  const id = useId();
  // With a new label it is a new control, as when Mark as given becomes Restore.
  useLayoutEffect(() => () => controlReplaced(id), [id, label]);

  const press = (): void => {
    if (!repeatable) controlPressed(id);
    onPress();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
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
