import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/constants/metrics";
import { Chips } from "./Chips";

/** Chips on one line that scrolls sideways, however many there are. `children` follow the last chip. */
export function ChipStrip<Value extends string>({
  children,
  ...chips
}: ComponentProps<typeof Chips<Value>> & { children?: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Chips {...chips} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACE.gutter },
});
