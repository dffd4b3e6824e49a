import { useState, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import { MOST_SCALE, TYPE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { Icon, type IconName } from "./Icon";
import { useIsLargeText } from "./screenSize";

export interface InputBoxProps extends TextInputProps {
  /** For screen readers. `TextField` shows it as well. */
  label: string;
  icon?: IconName;
  /** A button inside the box, on the right. */
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare input, for bars whose purpose is plain from their place, such as search and quick add. */
export function InputBox({
  label,
  icon,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputBoxProps): ReactNode {
  const palette = usePalette();
  const largeText = useIsLargeText();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? palette.text : palette.outline;
  const edge = invalid ? palette.danger : restingEdge;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: palette.card, borderColor: edge },
        focused && { boxShadow: `0 0 0 1px ${edge}` },
      ]}
    >
      {icon && !largeText && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} ink="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={MOST_SCALE.text}
        // Enter keeps the focus, so that a refused value can be corrected. The web knows only the older prop.
        blurOnSubmit={false}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, { color: palette.text }, style]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.control },
  icon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    textAlignVertical: "top",
    // A phone's field grows with its text by itself.
    ...Platform.select<object>({ web: { fieldSizing: "content" } }),
  },
});
