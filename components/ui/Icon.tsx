import type { ReactNode } from "react";
import { StyleSheet, Text, type ColorValue } from "react-native";
import glyphs from "@/constants/iconGlyphs.json";
import type { Ink } from "@/constants/palette";
import { FONT } from "@/constants/typography";
import { usePalette } from "@/context/appearance";

/** The Ionicons in the bundled font. `scripts/subset-fonts.ts` adds more. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink | "onFill";
  color?: ColorValue;
}

/** An icon. Screen readers skip it, so what it means must be said in words nearby. */
export function Icon({ name, size = 22, ink = "text", color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, width: size, color: color ?? palette[ink] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: FONT.icons, flexShrink: 0, textAlign: "center", userSelect: "none" },
});
