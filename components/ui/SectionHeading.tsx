import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/metrics";
import { AppText } from "./AppText";

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText kind="heading" level={2} style={styles.heading}>
      {title}
    </AppText>
  );
}

// With a screen's gap between cards, the margin makes the space between sections.
const styles = StyleSheet.create({ heading: { marginTop: SPACE.section - SPACE.md } });
