import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

interface ChipsProps<Value> {
  /** What is being chosen. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few; the chosen one is solid. */
export function Chips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colours = chosen
          ? { backgroundColor: palette.fill, borderColor: palette.fill }
          : { backgroundColor: palette.card, borderColor: palette.hairline };
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={option.label}
            checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, colours]}>
              <AppText kind="label" ink={chosen ? "onFill" : "text"} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
  // One long name must not push the other choices out of sight.
  chip: {
    maxWidth: 240,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 7,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
});
