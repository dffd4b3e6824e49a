import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { Txt } from "./Txt";

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Txt kind="heading" level={2} style={styles.title}>
        {title}
      </Txt>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // With a screen's gap between cards, the margin makes the space between sections.
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, marginTop: SPACE.section - SPACE.md },
  title: { flex: 1 },
});
