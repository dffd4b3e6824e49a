import type { Wish } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { CheckMark } from "@/components/ui/RoundCheck";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import type { TickedRows } from "@/hooks/ui/useTicks";
import { WishCard } from "./WishCard";

interface TickCardProps {
  wish: Wish;
  ticks: TickedRows;
  badges?: ReactNode;
  state?: string;
}

export function TickCard({ ticks, ...card }: TickCardProps): ReactNode {
  const { id } = card.wish;
  const checked = ticks.has(id);
  return (
    <WishCard
      {...card}
      press={{ role: "checkbox", checked, onPress: () => ticks.toggle(id) }}
      mark={<CheckMark checked={checked} />}
    />
  );
}

interface TickBarProps {
  /** Offers to tick all, or none. */
  all?: { ticked: boolean; onChange: (ticked: boolean) => void };
  title: string;
  disabled?: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** The buttons beneath a list that is being ticked. */
export function TickBar({ all, ...main }: TickBarProps): ReactNode {
  return (
    <View style={styles.buttons}>
      {all && (
        <ActionButton
          title={all.ticked ? "None" : "All"}
          label={all.ticked ? "Select none" : "Select all"}
          look="quiet"
          compact
          onPress={() => all.onChange(!all.ticked)}
        />
      )}
      <ActionButton {...main} compact={useIsLargeText()} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  main: { flex: 1 },
});
