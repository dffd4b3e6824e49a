// A download of its own on the web, because these libraries are large. It imports nothing of the signed-in
// screens: Metro would move whatever two downloads share into the first.
import type { Wish } from "@shared/api";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { SPACE } from "@/constants/metrics";

interface DragListProps {
  wishes: Wish[];
  enabled: boolean;
  /** The empty room on each side, from which it scrolls too. */
  margin: number;
  /** `Handle` wraps the part of the row that starts a drag. */
  renderRow: (wish: Wish, index: number, Handle: ComponentType<PropsWithChildren>) => ReactNode;
  onLift: () => void;
  onDrop: (itemId: string, index: number) => void;
}

export default function DragList({
  wishes,
  enabled,
  margin,
  renderRow,
  onLift,
  onDrop,
}: DragListProps): ReactNode {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <GestureHandlerRootView style={[styles.fill, { marginHorizontal: -margin }]}>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={[styles.rows, { paddingHorizontal: SPACE.gutter + margin }]}
      >
        <Sortable.Grid
          data={wishes}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderRow(item, index, Sortable.Handle)}
          columns={1}
          rowGap={SPACE.sm}
          customHandle
          sortEnabled={enabled}
          scrollableRef={scroller}
          overDrag="vertical"
          dragActivationDelay={0}
          // A handle has no other use, so a quick start must not be taken for a scroll.
          dragActivationFailOffset={Number.MAX_SAFE_INTEGER}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={onLift}
          onDragEnd={({ key, toIndex }) => onDrop(key, toIndex)}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { paddingTop: SPACE.xs, paddingBottom: SPACE.section },
});
