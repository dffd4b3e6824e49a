import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

export interface Feed {
  pageCount: number;
}

export interface OlderPage {
  isComing: boolean;
  fetch: () => void;
}

/** Lets a refetch finish first. Cancelling it would lose the newest entries. */
const AFTER_ANY_REFRESH = { cancelRefetch: false };

/** Loads a feed's next page. Undefined once the oldest page has been loaded. */
export function useOlderPage(feed: UseInfiniteQueryResult<Feed>): OlderPage | undefined {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = feed;
  const pageCount = data?.pageCount ?? 0;
  const [wantedCount, setWantedCount] = useState(0);
  const isWanted = hasNextPage && pageCount < wantedCount && !error;

  // A feed has one request at a time, so a page that a refetch cancelled is asked for again.
  useEffect(() => {
    if (isWanted && !isFetching) void fetchNextPage(AFTER_ANY_REFRESH);
  }, [isWanted, isFetching, fetchNextPage]);

  function fetch(): void {
    setWantedCount(pageCount + 1);
    void fetchNextPage(AFTER_ANY_REFRESH);
  }

  return hasNextPage ? { isComing: isWanted || isFetchingNextPage, fetch } : undefined;
}
