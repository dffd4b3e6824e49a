import type { PeopleReply, Recipient } from "@shared/api";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/api/http";

/** Everyone else whose list the viewer can see, once each. */
export const peopleQuery: UseQueryOptions<Recipient[]> = {
  queryKey: ["people"],
  queryFn: async ({ signal }) => (await http.get<PeopleReply>("/people", { signal })).people,
};

export function usePeople(): UseQueryResult<Recipient[]> {
  return useQuery(peopleQuery);
}
