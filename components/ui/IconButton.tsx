import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  ink?: Ink;
  /** Drawn in the corner when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, ink = "text", count = 0, ...rest }: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Tappable style={styles.round} {...rest}>
      <Icon name={icon} size={24} ink={ink} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: palette.fill }]}>
          <AppText kind="tab" ink="onFill" maxFontSizeMultiplier={1.2}>
            {count > 99 ? "99+" : count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

export function PlusButton(props: Pick<IconButtonProps, "label" | "onPress" | "disabled">): ReactNode {
  const palette = usePalette();
  return (
    <Tappable style={[styles.round, { backgroundColor: palette.fill }]} {...props}>
      <Icon name="add" size={26} ink="onFill" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  count: {
    position: "absolute",
    top: 2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
