import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { AppText } from "./AppText";
import { column } from "./column";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface StepperRowProps {
  title: string;
  value: number;
  most: number;
  onChange: (value: number) => void;
}

/** A row for a small number, from 1. */
export function StepperRow({ title, value, most, onChange }: StepperRowProps): ReactNode {
  const step = (icon: IconName, label: string, to: number, disabled: boolean): ReactNode => (
    <Tappable label={label} repeatable disabled={disabled} onPress={() => onChange(to)} style={styles.step}>
      <Icon name={icon} size={26} ink="accent" />
    </Tappable>
  );
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <AppText kind="strong" style={column.fill}>
        {title}
      </AppText>
      {step("remove-circle-outline", "One fewer", value - 1, value <= 1)}
      <AppText kind="name" centered aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      {step("add-circle-outline", "One more", value + 1, value >= most)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  step: { alignItems: "center", justifyContent: "center" },
  value: { minWidth: 28 },
});
