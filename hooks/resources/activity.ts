import type { ActivityEntry, ActivityPage } from "@shared/api";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/api/http";
import type { Feed } from "../ui/useOlderPage";

interface GroupFeed extends Feed {
  /** Of all the pages fetched so far, newest first. */
  entries: ActivityEntry[];
}

export function useActivity(groupId: string): UseInfiniteQueryResult<GroupFeed> {
  return useInfiniteQuery({
    queryKey: ["activity", groupId],
    queryFn: ({ pageParam, signal }) =>
      http.get<ActivityPage>(`/groups/${groupId}/activity`, { params: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ entries: pages.flatMap((page) => page.entries), pageCount: pages.length }),
  });
}
