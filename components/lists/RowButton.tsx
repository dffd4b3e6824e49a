import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";

/** A `WishCard`'s action. Beside the title it has a slim slot; in large text, a line of its own. */
export function RowButton(props: ComponentProps<typeof ActionButton>): ReactNode {
  return <ActionButton look="tinted" compact style={!useIsLargeText() && styles.slim} {...props} />;
}

const styles = StyleSheet.create({ slim: { paddingHorizontal: SPACE.xs } });
