import type { Wish } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { SPACE } from "@/constants/metrics";
import { MOST_SCALE } from "@/constants/typography";

export interface ListModeProps {
  ownerId: string;
  wishes: Wish[];
  onDone: () => void;
}

interface ModeBarProps {
  /** What to do in this mode. */
  hint: string;
  /** The button that ends it. */
  children: ReactNode;
}

/** Stands in the quick-add bar's place while a list is reordered or ticked off. Like a header, it grows little. */
export function ModeBar({ hint, children }: ModeBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <AppText kind="detail" ink="muted" maxFontSizeMultiplier={MOST_SCALE.frame} style={column.fill}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
});
