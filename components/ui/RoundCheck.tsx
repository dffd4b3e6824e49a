import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { tapHaptic } from "@/lib/device/haptics";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

interface RoundCheckProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The drawing alone, for a row that is itself the control. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const palette = usePalette();
  const colours = checked
    ? { backgroundColor: palette.success, borderColor: palette.success }
    : { borderColor: palette.outline };
  return (
    <View style={[styles.mark, colours]}>{checked && <Icon name="checkmark" size={18} ink="onFill" />}</View>
  );
}

export function RoundCheck({ onChange, ...rest }: RoundCheckProps): ReactNode {
  const toggle = (): void => {
    tapHaptic();
    onChange(!rest.checked);
  };
  return (
    <Tappable role="checkbox" onPress={toggle} style={styles.target} {...rest}>
      <CheckMark checked={rest.checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  mark: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
