import { CHANGES, type NoticePage, type NoticesRead } from "@shared/api";
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import type { Feed } from "../ui/useOlderPage";

/** Its `notices` are those of all the pages fetched so far, newest first. */
export type NoticeFeed = Feed & Omit<NoticePage, "nextCursor">;

export function useNotices(): UseInfiniteQueryResult<NoticeFeed> {
  return useInfiniteQuery({
    queryKey: ["notices"],
    queryFn: ({ pageParam, signal }) => callApi("GET /notices", { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      notices: pages.flatMap((page) => page.notices),
      unreadCount: pages[0]?.unreadCount ?? 0,
      unreadAboutClaims: pages[0]?.unreadAboutClaims ?? [],
      mutedGroupIds: pages[0]?.mutedGroupIds ?? [],
      pageCount: pages.length,
    }),
  });
}

export function useMarkNoticesRead(): ApiMutation<NoticesRead> {
  return useApiMutation({
    request: (body: NoticesRead) => callApi("PUT /notices/read", { body }),
    changes: CHANGES.notices,
  });
}

export function useMuteGroup(id: string): ApiMutation<boolean> {
  const cache = useQueryClient();
  function show(muted: boolean): void {
    const setIn = (page: NoticePage): NoticePage => ({
      ...page,
      mutedGroupIds: page.mutedGroupIds.filter((other) => other !== id).concat(muted ? id : []),
    });
    cache.setQueryData<InfiniteData<NoticePage>>(
      ["notices"],
      (feed) => feed && { ...feed, pages: feed.pages.map(setIn) },
    );
  }
  return useApiMutation({
    request: (muted: boolean) =>
      callApi(muted ? "PUT /groups/:id/mute" : "DELETE /groups/:id/mute", { params: { id } }),
    optimistic: (muted) => {
      show(muted);
      return () => show(!muted);
    },
    changes: CHANGES.notices,
  });
}
