import type { FlashList, FlashListProps, FlashListRef } from "@shopify/flash-list";
import { lazy, Suspense, type ReactNode, type Ref } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/metrics";
import { Spinner } from "./Spinner";

const LazyFlashList = lazy(() => import("./FlashListChunk")) as unknown as typeof FlashList;

/** Fetches it ahead, so that the first long list neither waits nor needs a network. */
export const preloadLongList = (): void => void Promise.allSettled([import("./FlashListChunk")]);

/** FlashList with the page's gutters. It scrolls by itself, so its screen takes `scroll={false}`. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  return (
    <Suspense fallback={<Spinner />}>
      <LazyFlashList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
});
