import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { EmptyView } from "./EmptyView";
import { LongList } from "./LongList";
import { SEARCH_FROM } from "./nameSearch";
import { SearchField } from "./SearchField";

interface SearchableListProps<Row> {
  searchLabel: string;
  /** How many names there are to find. A few need no search. */
  size: number;
  rowsFor: (search: string) => Row[];
  renderRow: (row: Row) => ReactNode;
  /** Both give way to the results of a search. */
  header?: ReactElement;
  footer?: ReactElement;
}

/** A long column of cards, under a search field once there are many. */
export function SearchableList<Row extends { key: string; kind?: string }>(
  props: SearchableListProps<Row>,
): ReactNode {
  const { searchLabel, size, rowsFor, renderRow, header, footer } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const [typed, setTyped] = useState("");
  const search = typed.trim();

  const searchFor = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      {(size >= SEARCH_FROM || typed !== "") && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={typed} onChangeText={searchFor} />
        </View>
      )}
      <LongList
        ref={list}
        data={rowsFor(search)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        automaticallyAdjustKeyboardInsets
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={search ? null : header}
        ListFooterComponent={search ? null : footer}
        ListEmptyComponent={
          <EmptyView
            icon="search"
            ink="muted"
            title="No matches"
            message="Check the spelling, or type less."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingTop: 2, paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.md },
});
