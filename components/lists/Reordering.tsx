import { lazy, Suspense, use, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { ColumnMargin } from "@/components/ui/ScreenBody";
import { Spinner } from "@/components/ui/Spinner";
import { useReorderWishes } from "@/hooks/resources/lists";
import { refuseIfOffline, useIsOffline } from "@/lib/api/connectivity";
import { tapHaptic } from "@/lib/device/haptics";
import { ModeBar, type ListModeProps } from "./ModeBar";
import { PositionSheet } from "./PositionSheet";
import { ReorderRow } from "./ReorderRow";

const DragList = lazy(() => import("./DragList"));

/** Rows that can be dragged are all drawn at once, so a long list is shown a stretch at a time. */
const STRETCH = 40;

const stretchesOf = (count: number): { value: string; label: string }[] =>
  Array.from({ length: Math.ceil(count / STRETCH) }, (_, nth) => ({
    value: String(nth * STRETCH),
    label: `${nth * STRETCH + 1}–${Math.min(count, (nth + 1) * STRETCH)}`,
  }));

/** Reorders by dragging, by arrows, or by typing a position. Each move is saved as it is made. */
export function Reordering({ ownerId, wishes, onDone }: ListModeProps): ReactNode {
  const reorder = useReorderWishes(ownerId);
  const margin = use(ColumnMargin);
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
    <>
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
      <Suspense fallback={<Spinner />}>
        <DragList
          key={first}
          wishes={wishes.slice(first, first + STRETCH)}
          enabled={!offline}
          margin={margin}
          renderRow={(wish, index, Handle) => (
            <ReorderRow
              wish={wish}
              index={first + index}
              count={wishes.length}
              Handle={Handle}
              onMove={(to) => move(wish.id, to)}
              onPlace={() => setPlacingId(wish.id)}
            />
          )}
          onLift={tapHaptic}
          onDrop={(itemId, index) => move(itemId, first + index)}
        />
      </Suspense>
      {placing && (
        <PositionSheet
          title={placing.title}
          count={wishes.length}
          onMove={(to) => move(placing.id, to)}
          onClose={() => setPlacingId(undefined)}
        />
      )}
    </>
  );
}
