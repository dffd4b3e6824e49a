import { useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { ActionButton } from "@/components/ui/ActionButton";
import { SPACE } from "@/constants/metrics";
import { useReorderWishes } from "@/hooks/lists";
import { refuseIfOffline, useIsOffline } from "@/lib/connectivity";
import { feelTap } from "@/lib/haptics";
import { ChipStrip } from "./ChipStrip";
import { ModeBar } from "./ModeBar";
import { PositionSheet } from "./PositionSheet";
import type { ListModeProps } from "./ReceivedPicker";
import { ReorderRow } from "./ReorderRow";

/** Rows that can be dragged are all drawn at once, so a long list is shown a stretch at a time. */
const STRETCH = 40;

const stretchesOf = (count: number): { value: string; label: string }[] =>
  Array.from({ length: Math.ceil(count / STRETCH) }, (_, nth) => ({
    value: String(nth * STRETCH),
    label: `${nth * STRETCH + 1}–${Math.min(count, (nth + 1) * STRETCH)}`,
  }));

/** Reorders by dragging, by arrows, or by typing a position. Each move is saved as it is made. */
export default function Reordering({ ownerId, wishes, onDone }: ListModeProps): ReactNode {
  const reorder = useReorderWishes(ownerId);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offline = useIsOffline();
  const [indexInView, setIndexInView] = useState(0);
  const [placingId, setPlacingId] = useState<string>();
  const first = Math.floor(Math.min(indexInView, wishes.length - 1) / STRETCH) * STRETCH;
  const placing = wishes.find(({ id }) => id === placingId);

  function move(itemId: string, to: number): void {
    if (wishes[to]?.id === itemId || refuseIfOffline()) return;
    const order = wishes.map(({ id }) => id).filter((id) => id !== itemId);
    order.splice(to, 0, itemId);
    reorder.attempt(order);
    setIndexInView(to);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${to + 1} of ${wishes.length}`);
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <ModeBar hint="Drag a wish, or use its arrows.">
        <ActionButton title="Done" compact onPress={onDone} />
      </ModeBar>
      {wishes.length > STRETCH && (
        <ChipStrip
          label="Positions shown"
          options={stretchesOf(wishes.length)}
          value={String(first)}
          onChange={(start) => setIndexInView(Number(start))}
        />
      )}
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.rows}>
        <Sortable.Grid
          key={first}
          data={wishes.slice(first, first + STRETCH)}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ReorderRow
              wish={item}
              index={first + index}
              count={wishes.length}
              onMove={(to) => move(item.id, to)}
              onPlace={() => setPlacingId(item.id)}
            />
          )}
          columns={1}
          rowGap={SPACE.sm}
          customHandle
          sortEnabled={!offline}
          scrollableRef={scroller}
          overDrag="vertical"
          dragActivationDelay={0}
          // A handle has no other use, so a quick start must not be taken for a scroll.
          dragActivationFailOffset={Number.MAX_SAFE_INTEGER}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={feelTap}
          onDragEnd={({ key, toIndex }) => move(key, first + toIndex)}
        />
      </Animated.ScrollView>
      {placing && (
        <PositionSheet
          title={placing.title}
          count={wishes.length}
          onMove={(to) => move(placing.id, to)}
          onClose={() => setPlacingId(undefined)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.section },
});
