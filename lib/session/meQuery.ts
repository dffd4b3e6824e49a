import type { Me } from "@shared/api";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { callApi } from "../api/client";
import { appQueryClient } from "../api/queryCache";

export const meQuery = (userId: string | undefined): UseQueryOptions<Me> =>
  queryOptions<Me>({
    queryKey: ["me", userId],
    queryFn: ({ signal }) => callApi("GET /me", { signal }),
    enabled: userId !== undefined,
  });

export function storeMe(me: Me): void {
  appQueryClient.setQueryData(meQuery(me.id).queryKey, me);
}
