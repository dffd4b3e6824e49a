import type { ActivityEntry } from "@shared/api";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import type { Feed } from "../ui/useOlderPage";

interface GroupFeed extends Feed {
  /** Of all the pages fetched so far, newest first. */
  entries: ActivityEntry[];
}

export function useActivity(groupId: string): UseInfiniteQueryResult<GroupFeed> {
  return useInfiniteQuery({
    queryKey: ["activity", groupId],
    queryFn: ({ pageParam, signal }) =>
      callApi("GET /groups/:id/activity", { params: { id: groupId }, query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ entries: pages.flatMap((page) => page.entries), pageCount: pages.length }),
  });
}
