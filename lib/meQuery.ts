import type { Me } from "@shared/api";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { http } from "./http";
import { serverCache } from "./queryCache";

export const meQuery = (userId: string | undefined): UseQueryOptions<Me> =>
  queryOptions<Me>({
    queryKey: ["me", userId],
    queryFn: ({ signal }) => http.get<Me>("/me", { signal }),
    enabled: userId !== undefined,
  });

export function storeMe(me: Me): void {
  serverCache.setQueryData(meQuery(me.id).queryKey, me);
}
