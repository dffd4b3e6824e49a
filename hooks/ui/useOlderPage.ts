import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

export interface Feed {
  pageCount: number;
}

export interface OlderPage {
  isComing: boolean;
  fetch: () => void;
}

/** Cutting a refresh short would lose its news. */
const AFTER_ANY_REFRESH = { cancelRefetch: false };

/** The way to a feed's next page, until the oldest is in. */
export function useOlderPage(feed: UseInfiniteQueryResult<Feed>): OlderPage | undefined {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = feed;
  const pageCount = data?.pageCount ?? 0;
  const [wantedCount, setWantedCount] = useState(0);
  const isOwed = hasNextPage && pageCount < wantedCount && !error;

  // A feed has one request at a time, so a page that gave way to a refresh is asked for again.
  useEffect(() => {
    if (isOwed && !isFetching) void fetchNextPage(AFTER_ANY_REFRESH);
  }, [isOwed, isFetching, fetchNextPage]);

  function fetch(): void {
    setWantedCount(pageCount + 1);
    void fetchNextPage(AFTER_ANY_REFRESH);
  }

  return hasNextPage ? { isComing: isOwed || isFetchingNextPage, fetch } : undefined;
}
