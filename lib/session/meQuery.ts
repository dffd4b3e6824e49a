import type { Me } from "@shared/api";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { http } from "../api/http";
import { appQueryClient } from "../api/queryCache";

export const meQuery = (userId: string | undefined): UseQueryOptions<Me> =>
  queryOptions<Me>({
    queryKey: ["me", userId],
    queryFn: ({ signal }) => http.get<Me>("/me", { signal }),
    enabled: userId !== undefined,
  });

export function storeMe(me: Me): void {
  appQueryClient.setQueryData(meQuery(me.id).queryKey, me);
}
