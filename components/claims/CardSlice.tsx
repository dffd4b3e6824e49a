import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";

interface CardSliceProps {
  isLast: boolean;
  /** Draws a hairline above it. */
  isParted: boolean;
  children: ReactNode;
}

/** One line of a card, beneath its `SectionHead`. A virtualised list draws lines one by one, so no single view can be the card. */
export function CardSlice({ isLast, isParted, children }: CardSliceProps): ReactNode {
  const palette = usePalette();
  const colours = { backgroundColor: palette.card, borderColor: palette.hairline };
  return (
    <View style={[styles.slice, colours, isParted && styles.parted, isLast && styles.last]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1 },
  parted: { borderTopWidth: 1 },
  last: {
    marginBottom: SPACE.md,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
