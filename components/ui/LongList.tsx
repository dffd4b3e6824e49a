import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { use, type ReactNode, type Ref } from "react";
import { SPACE } from "@/constants/metrics";
import { HasGutters } from "./gutters";
import { ListCell } from "./ListCell";
import { ColumnMargin } from "./ScreenBody";
import { TOAST_ROOM } from "./ToastBar";

/** FlashList with the page's gutters. It scrolls by itself, so its screen takes `scroll={false}`. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  const margin = use(ColumnMargin);
  return (
    <HasGutters value>
      <FlashList
        keyboardShouldPersistTaps="handled"
        CellRendererComponent={ListCell}
        style={props.horizontal ? undefined : { marginHorizontal: -margin }}
        // A toast shortens the list, and must not cut off its last row.
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter + margin, paddingBottom: TOAST_ROOM }}
        {...props}
      />
    </HasGutters>
  );
}
