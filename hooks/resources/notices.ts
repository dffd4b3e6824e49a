import type { Notice, NoticePage } from "@shared/api";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/api/http";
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
    queryFn: ({ pageParam, signal }) =>
      http.get<NoticePage>("/notices", { params: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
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
    request: (upToId: string) => http.put("/notices/read", { upToId }),
    changes: ["notices"],
  });
}
