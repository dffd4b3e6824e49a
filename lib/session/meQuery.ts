import type { Me } from "@shared/api";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { callApi } from "../api/client";
import { appQueryClient } from "../api/queryCache";
import { dispatchSession } from "./store";

export const meQuery = (userId: string | undefined): UseQueryOptions<Me> =>
  queryOptions<Me>({
    queryKey: ["me", userId],
    queryFn: async ({ signal }) => {
      const me = await callApi("GET /me", { signal });
      dispatchSession({ type: "accountSeen", userId: me.id });
      return me;
    },
    enabled: userId !== undefined,
  });

export function storeMe(me: Me): void {
  appQueryClient.setQueryData(meQuery(me.id).queryKey, me);
}
