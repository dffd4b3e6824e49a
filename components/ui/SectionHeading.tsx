import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/metrics";
import { Txt } from "./Txt";

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Txt kind="heading" level={2} style={styles.heading}>
      {title}
    </Txt>
  );
}

// With a screen's gap between cards, the margin makes the space between sections.
const styles = StyleSheet.create({ heading: { marginTop: SPACE.section - SPACE.md } });
