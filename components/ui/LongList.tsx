import type { FlashList, FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/metrics";
import { preloadable } from "./preloadable";

const chunk = preloadable(() => import("./FlashListChunk"));
const LazyFlashList = chunk.Component as typeof FlashList;

/** Fetches it ahead, so that the first long list neither waits nor needs a network. */
export const preloadLongList = chunk.preload;

/** FlashList with the page's gutters. It scrolls by itself, so its screen takes `scroll={false}`. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  return (
    <LazyFlashList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
});
