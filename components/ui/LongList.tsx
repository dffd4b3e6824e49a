import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, use, useRef, type ReactNode, type RefObject } from "react";
import { SPACE } from "@/constants/metrics";
import { HasGutters } from "./gutters";
import { ListCell } from "./ListCell";
import { ColumnMargin } from "./ScreenBody";
import { TOAST_ROOM } from "./ToastBar";
import { useScrollPlace, type ScrollMemory } from "./useScrollPlace";

/** Lets the list in a pane keep its place while the pane is not drawn. */
export const PaneScroll = createContext<ScrollMemory | undefined>(undefined);

/** FlashList would fill its first screen two rows at a time, with a layout of the page after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

type LongListProps<Row> = FlashListProps<Row> & { ref?: RefObject<FlashListRef<Row> | null> };

/** FlashList with the page's gutters. It scrolls by itself, so its screen takes `scroll={false}`. */
export function LongList<Row>({ ref, ...props }: LongListProps<Row>): ReactNode {
  const margin = use(ColumnMargin);
  const ownRef = useRef<FlashListRef<Row>>(null);
  const list = ref ?? ownRef;
  const paneScroll = use(PaneScroll);
  const keepingPlace = useScrollPlace(list, props.horizontal ? undefined : paneScroll);
  return (
    <HasGutters value>
      <FlashList
        ref={list}
        keyboardShouldPersistTaps="handled"
        overrideProps={FIRST_DRAW}
        CellRendererComponent={ListCell}
        style={props.horizontal ? undefined : { marginHorizontal: -margin }}
        // A toast shortens the list, and must not cut off its last row.
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter + margin, paddingBottom: TOAST_ROOM }}
        {...(!props.horizontal && keepingPlace)}
        {...props}
      />
    </HasGutters>
  );
}
