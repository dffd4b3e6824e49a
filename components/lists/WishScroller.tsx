import type { Wish } from "@shared/api";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { column } from "@/components/ui/column";
import { EmptyView } from "@/components/ui/EmptyView";
import { LongList } from "@/components/ui/LongList";
import { SEARCH_FROM } from "@/components/ui/nameSearch";
import { SearchField } from "@/components/ui/SearchField";
import { SPACE } from "@/constants/metrics";
import { wishMatcher } from "./listWords";

/** What a screen puts around its rows. All of it scrolls with them, which leaves a small phone its room. */
export interface ListSurround {
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  /** A wish to scroll to as soon as it is on the list. */
  revealId?: string;
}

interface WishScrollerProps<Row> extends ListSurround {
  rows: Row[];
  /** The list's length before any filter. */
  total?: number;
  besideSearch?: ReactNode;
  /** Between the search field and the rows. */
  aboveRows?: ReactNode;
  /** For rows without a control, which a keyboard could not otherwise scroll. */
  focusable?: boolean;
  renderRow: (row: Row, previous: Row | undefined) => ReactElement;
}

const noMatches = (
  <EmptyView icon="search" ink="muted" title="Nothing matches" message="Try fewer or other words." />
);

/** Draws only the rows near the screen. */
export function WishScroller<Row extends Wish>(props: WishScrollerProps<Row>): ReactNode {
  const {
    rows,
    total = rows.length,
    renderRow,
    header,
    empty,
    footer,
    revealId,
    besideSearch,
    aboveRows,
    focusable,
  } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const revealed = useRef(revealId);
  const [search, setSearch] = useState("");
  // A search would hide the new wish, which would then seem not to have been added.
  const [searchedSince, setSearchedSince] = useState(revealId);
  if (searchedSince !== revealId) {
    setSearchedSince(revealId);
    setSearch("");
  }
  const found = search === "" ? rows : rows.filter(wishMatcher(search));
  const revealIndex = found.findIndex(({ id }) => id === revealId);

  useEffect(() => {
    if (revealIndex < 0 || revealed.current === revealId) return;
    revealed.current = revealId;
    void list.current?.scrollToIndex({ index: revealIndex, viewPosition: 0.5 });
  }, [revealId, revealIndex]);

  return (
    <LongList
      ref={list}
      focusable={focusable}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, found[index - 1])}
      // It would scroll the header away whenever a filter brings rows back.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {(total >= SEARCH_FROM || search !== "") && (
            <View style={styles.search}>
              <View style={column.fill}>
                <SearchField label="Search this list" value={search} onChangeText={setSearch} />
              </View>
              {besideSearch}
            </View>
          )}
          {aboveRows ? <View style={styles.aboveRows}>{aboveRows}</View> : null}
        </View>
      }
      ListEmptyComponent={<View>{rows.length > 0 ? noMatches : empty}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.xs },
  search: { flexDirection: "row", alignItems: "center", paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  aboveRows: { paddingVertical: SPACE.xs },
  footer: { gap: SPACE.md, paddingTop: SPACE.lg },
});
