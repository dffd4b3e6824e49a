import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Glyph, type GlyphName } from "./Glyph";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  ink?: Ink;
  /** Drawn in the corner when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function GlyphButton({ icon, ink = "text", count = 0, ...rest }: GlyphButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Tappable style={styles.round} {...rest}>
      <Glyph name={icon} size={24} ink={ink} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: palette.fill }]}>
          <Txt kind="tab" ink="onFill" maxFontSizeMultiplier={1.2}>
            {count > 99 ? "99+" : count}
          </Txt>
        </View>
      )}
    </Tappable>
  );
}

export function PlusButton(props: Pick<GlyphButtonProps, "label" | "onPress" | "disabled">): ReactNode {
  const palette = usePalette();
  return (
    <Tappable style={[styles.round, { backgroundColor: palette.fill }]} {...props}>
      <Glyph name="add" size={26} ink="onFill" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  count: {
    position: "absolute",
    top: 2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
