import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { Ink } from "@/constants/palette";
import { MOST_SCALE, TYPE, type TypeStyle } from "@/constants/typography";
import { usePalette } from "@/context/appearance";

interface AppTextProps extends TextProps {
  kind?: TypeStyle;
  ink?: Ink | "onFill";
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

const HEADING_MAX_SCALES: Partial<Record<TypeStyle, number>> = {
  title: MOST_SCALE.frame,
  heading: MOST_SCALE.heading,
};

export function AppText({
  kind = "body",
  ink = "text",
  centered,
  level,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={HEADING_MAX_SCALES[kind] ?? MOST_SCALE.text}
      {...(level && { role: "heading", "aria-level": level })}
      style={[styles.text, TYPE[kind], { color: palette[ink] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Without a minimum width, one long word pushes its neighbours off a browser's screen.
  text: { minWidth: 0 },
  centered: { textAlign: "center" },
});
