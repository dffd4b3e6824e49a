import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";

interface ProgressLineProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressLine({ label, done, total }: ProgressLineProps): ReactNode {
  const palette = usePalette();
  const percent = total > 0 ? Math.min(100, (done / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.line, { backgroundColor: palette.hairline }]}
    >
      <View style={[styles.line, { width: `${percent}%`, backgroundColor: palette.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { height: 5, borderRadius: RADIUS.round } });
