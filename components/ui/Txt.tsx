import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { Ink } from "@/constants/palette";
import { TYPE, type TypeStyle } from "@/constants/typography";
import { usePalette } from "@/context/appearance";

interface TxtProps extends TextProps {
  kind?: TypeStyle;
  ink?: Ink | "onFill";
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Txt({ kind = "body", ink = "text", centered, level, style, ...rest }: TxtProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={kind === "title" ? 1.4 : 2}
      {...(level && { role: "heading", "aria-level": level })}
      style={[TYPE[kind], { color: palette[ink] }, centered && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
