import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/metrics";

/** FlashList with the page's gutters. It scrolls by itself, so its screen takes `scroll={false}`. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  return <FlashList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
});
