import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { CheckMark } from "@/components/ui/RoundCheck";
import { useIsLargeText } from "@/components/ui/screenSize";
import { SPACE } from "@/constants/metrics";
import { useMarkReceived } from "@/hooks/resources/lists";
import { showToast } from "@/lib/ui/toast";
import { openReceived } from "./addresses";
import { wishCount } from "./listWords";
import { ModeBar, type ListModeProps } from "./ModeBar";
import { WishCard } from "./WishCard";
import { WishScroller } from "./WishScroller";

/** Ticks off one or several wishes after the event. */
export function ReceivedPicker({ ownerId, wishes, onDone }: ListModeProps): ReactNode {
  const markReceived = useMarkReceived(ownerId);
  const largeText = useIsLargeText();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const allIds = wishes.map(({ id }) => id);
  const chosenIds = allIds.filter((id) => ticked.has(id));
  const allChosen = chosenIds.length === wishes.length;

  const toggle = (id: string): void =>
    setTicked(new Set(ticked.has(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]));

  const finish = (): void =>
    markReceived.attempt(chosenIds, () => {
      showToast(`${wishCount(chosenIds.length)} marked as received`, {
        label: "View",
        onPress: () => openReceived(ownerId),
      });
      onDone();
    });

  return (
    <>
      <ModeBar hint="Tick what was received.">
        <ActionButton title="Cancel" look="outline" compact onPress={onDone} />
      </ModeBar>
      <WishScroller
        rows={wishes}
        renderRow={(wish) => (
          <WishCard
            wish={wish}
            press={{ role: "checkbox", checked: ticked.has(wish.id), onPress: () => toggle(wish.id) }}
            mark={<CheckMark checked={ticked.has(wish.id)} />}
          />
        )}
      />
      <View style={styles.buttons}>
        <ActionButton
          title={allChosen ? "None" : "All"}
          label={allChosen ? "Select none" : "Select all"}
          look="quiet"
          compact
          onPress={() => setTicked(new Set(allChosen ? [] : allIds))}
        />
        <ActionButton
          title={chosenIds.length > 0 ? `Mark ${chosenIds.length} as received` : "Mark as received"}
          compact={largeText}
          disabled={chosenIds.length === 0}
          busy={markReceived.isPending}
          onPress={finish}
          style={styles.main}
        />
      </View>
    </>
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
