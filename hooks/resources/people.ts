import type { Recipient } from "@shared/api";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";

/** Everyone else whose list the viewer can see, once each. */
export const peopleQuery: UseQueryOptions<Recipient[]> = {
  queryKey: ["people"],
  queryFn: async ({ signal }) => (await callApi("GET /people", { signal })).people,
};

export function usePeople(): UseQueryResult<Recipient[]> {
  return useQuery(peopleQuery);
}
