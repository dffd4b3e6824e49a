import { CHANGES, type Notice } from "@shared/api";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import type { Feed } from "../ui/useOlderPage";

export interface NoticeFeed extends Feed {
  /** Of all the pages fetched so far, newest first. */
  notices: Notice[];
  unreadCount: number;
}

export function useNotices(): UseInfiniteQueryResult<NoticeFeed> {
  return useInfiniteQuery({
    queryKey: ["notices"],
    queryFn: ({ pageParam, signal }) => callApi("GET /notices", { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      notices: pages.flatMap((page) => page.notices),
      unreadCount: pages[0]?.unreadCount ?? 0,
      pageCount: pages.length,
    }),
  });
}

/** Takes the id of the newest notice that was shown. */
export function useMarkNoticesRead(): ApiMutation<string> {
  return useApiMutation({
    request: (upToId: string) => callApi("PUT /notices/read", { body: { upToId } }),
    changes: CHANGES.notices,
  });
}
