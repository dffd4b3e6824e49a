import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import { CARD_SHADOW } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Tappable } from "./Tappable";

type PanelProps = {
  children: ReactNode;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  /** The one that is open in the other pane. */
  selected?: boolean;
  /** The colour of a stripe down the left edge. */
  stripe?: string;
  style?: StyleProp<ViewStyle>;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

/** The white rounded card. One that can be pressed must hold no other control. */
export function Panel({ children, flush, selected, stripe, style, onPress, label }: PanelProps): ReactNode {
  const palette = usePalette();
  const look = [
    styles.panel,
    !flush && styles.padded,
    { backgroundColor: palette.card, borderColor: selected ? palette.fill : palette.hairline },
    style,
  ];
  const content = (
    <>
      {stripe !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <View style={[styles.stripe, { backgroundColor: stripe }]} />
        </View>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Tappable label={label} onPress={onPress} {...(selected && { "aria-current": true })} style={look}>
      {content}
    </Tappable>
  );
}

export function Hairline(): ReactNode {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, borderWidth: 1, boxShadow: CARD_SHADOW },
  // The card itself cannot clip, or it would lose its shadow.
  clip: { borderRadius: RADIUS.card - 1, overflow: "hidden", pointerEvents: "none" },
  stripe: { flex: 1, width: 4 },
  padded: { padding: SPACE.lg },
});
