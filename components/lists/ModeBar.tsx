import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/constants/metrics";

interface ModeBarProps {
  /** What to do in this mode. */
  hint: string;
  /** The button that ends it. */
  children: ReactNode;
}

/** Stands in the quick-add bar's place while a list is reordered or ticked off. */
export function ModeBar({ hint, children }: ModeBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Txt kind="detail" ink="muted" style={styles.hint}>
        {hint}
      </Txt>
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
  hint: { flex: 1 },
});
