import type { ActivityEntry, ActivityPage } from "@shared/api";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/http";

/** The entries of all the pages fetched so far, newest first. */
export function useActivity(groupId: string): UseInfiniteQueryResult<ActivityEntry[]> {
  return useInfiniteQuery({
    queryKey: ["activity", groupId],
    queryFn: ({ pageParam, signal }) =>
      http.get<ActivityPage>(`/groups/${groupId}/activity`, { params: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}
