import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import type { SectionLine } from "./giftLines";
import { OCCASION_LOOKS } from "./occasionLooks";

export function SectionHead({ line: { title, when, summary, type } }: { line: SectionLine }): ReactNode {
  const palette = usePalette();
  const ink = type ? OCCASION_LOOKS[type].ink : "muted";
  return (
    <View style={[styles.band, { backgroundColor: palette.tint[ink], borderColor: palette.hairline }]}>
      <AppText kind="strong" level={2} numberOfLines={2} style={styles.words}>
        {title}
      </AppText>
      <AppText kind="label" ink={ink} style={styles.when}>
        {when}
      </AppText>
      {summary !== "" && (
        <AppText kind="detail" style={styles.words}>
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  words: { flexShrink: 1, maxWidth: "100%" },
  when: { flexGrow: 1 },
});
