import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Icon, type IconName } from "./Icon";
import { useIsLargeText } from "./screenSize";

interface IconDiscProps {
  icon: IconName;
  ink: Ink;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a tint of its colour. It only decorates, so in large text it is left out. */
export function IconDisc({ icon, ink, size = 40, style }: IconDiscProps): ReactNode {
  const palette = usePalette();
  if (useIsLargeText()) return null;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: palette.tint[ink] }, style]}>
      <Icon name={icon} size={Math.max(20, size / 2)} ink={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: "center", justifyContent: "center" },
});
