import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { MOST_SCALE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { useIsOffline } from "@/lib/api/connectivity";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function OfflineBanner(): ReactNode {
  const palette = usePalette();
  if (!useIsOffline()) return null;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: palette.tint.warning }]}>
      <Icon name="cloud-offline-outline" size={16} ink="warning" />
      <AppText kind="label" ink="warning" maxFontSizeMultiplier={MOST_SCALE.frame}>
        Offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm, padding: 6 },
});
