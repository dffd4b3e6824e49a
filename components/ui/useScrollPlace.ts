import type { FlashListRef } from "@shopify/flash-list";
import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState, type RefObject } from "react";

/** A row and the distance past its top, which holds even when the rows are measured anew. */
interface ScrollPlace {
  index: number;
  viewOffset: number;
}

/** Where a list was scrolled to. Whoever holds it can hand it to a list that takes the first one's place. */
export class ScrollMemory {
  place: ScrollPlace | undefined;

  remember(place: ScrollPlace | undefined): void {
    this.place = place;
  }
}

function placeOf<Row>(list: FlashListRef<Row>): ScrollPlace | undefined {
  const offset = list.getAbsoluteLastScrollOffset();
  const index = Math.max(0, list.getFirstVisibleIndex());
  const row = list.getLayout(index);
  return row && offset > 0 ? { index, viewOffset: offset - list.getFirstItemOffset() - row.y } : undefined;
}

interface ScrollPlaceHandlers {
  onScroll: () => void;
  onCommitLayoutEffect: () => void;
}

/**
 * Scrolls a list back to its place when its screen returns. A browser gives a hidden screen no size, so
 * FlashList forgets the rows' heights meanwhile.
 */
export function useScrollPlace<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  sharedMemory?: ScrollMemory,
): ScrollPlaceHandlers {
  const navigation = useNavigation();
  const [ownMemory] = useState(() => new ScrollMemory());
  const memory = sharedMemory ?? ownMemory;
  const hasSize = useRef(false);
  const returningTo = useRef<ScrollPlace>(undefined);

  const scrollBack = useCallback(() => {
    const place = returningTo.current;
    if (!place || !hasSize.current) return;
    returningTo.current = undefined;
    void list.current?.scrollToIndex(place);
  }, [list]);

  useFocusEffect(
    useCallback(() => {
      returningTo.current = memory.place;
      scrollBack();
    }, [memory, scrollBack]),
  );

  return {
    onScroll: () => {
      if (list.current && navigation.isFocused() && !returningTo.current)
        memory.remember(placeOf(list.current));
    },
    onCommitLayoutEffect: () => {
      hasSize.current = Boolean(list.current?.getLayout(0) && list.current.getWindowSize().height > 0);
      scrollBack();
    },
  };
}
