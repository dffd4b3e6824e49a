import { BACKGROUNDS, type Background } from "@shared/api";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useIsLargeText } from "@/components/ui/screenSize";
import { Tappable } from "@/components/ui/Tappable";
import { RADIUS, SPACE } from "@/constants/metrics";
import { SWATCHES } from "@/constants/palette";
import { usePalette } from "@/context/appearance";

interface BackgroundSwatchesProps {
  chosen: Background;
  onChoose: (background: Background) => void;
}

export function BackgroundSwatches({ chosen, onChoose }: BackgroundSwatchesProps): ReactNode {
  const palette = usePalette();
  const largeText = useIsLargeText();
  return (
    <View style={styles.block}>
      <AppText kind="strong" aria-hidden style={styles.title}>
        Background
      </AppText>
      <View role="radiogroup" aria-label="Background" style={styles.grid}>
        {BACKGROUNDS.map((name) => {
          const { label, [palette.scheme]: wash } = SWATCHES[name];
          const isChosen = name === chosen;
          const edge = isChosen
            ? { borderWidth: 2, borderColor: palette.fill }
            : { borderColor: palette.outline };
          return (
            <Tappable
              key={name}
              role="radio"
              label={label}
              checked={isChosen}
              onPress={() => onChoose(name)}
              style={[styles.cell, largeText && styles.wideCell]}
            >
              <View style={[styles.swatch, edge]}>
                <LinearGradient colors={wash} style={StyleSheet.absoluteFill} />
                {isChosen && <Icon name="checkmark" ink="accent" />}
              </View>
              <AppText kind="badge" ink={isChosen ? "text" : "muted"} numberOfLines={1}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.xs, padding: SPACE.md },
  title: { paddingHorizontal: SPACE.xs },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "25%", alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.xs },
  wideCell: { width: "50%" },
  swatch: {
    alignSelf: "stretch",
    height: 48,
    marginHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
