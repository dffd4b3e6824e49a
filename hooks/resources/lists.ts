import { CHANGES, type Wish, type WishList } from "@shared/api";
import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { appQueryClient } from "@/lib/api/queryCache";
import { usePreferences } from "@/lib/session/preferences";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useChildren } from "./children";

/** "owner" is a child's list as the child may see it, for a parent who hands over the phone. */
export type ListView = "default" | "owner";

const wishesKey = (ownerId: string | undefined): QueryKey => ["lists", ownerId, "wishes"];

/** For `useQuery`, or for fetching a list ahead with `appQueryClient.prefetchQuery`. */
export const wishListQuery = (
  ownerId: string | undefined,
  view: ListView = "default",
): UseQueryOptions<WishList> => ({
  queryKey: [...wishesKey(ownerId), view],
  queryFn: ownerId
    ? ({ signal }) =>
        callApi("GET /lists/:ownerId", {
          params: { ownerId },
          query: view === "owner" ? { view } : {},
          signal,
        })
    : skipToken,
});

/** A list as this device shows it: the child's own view while a parent has surprises hidden. */
export function useShownList(ownerId: string): UseQueryResult<WishList> {
  const hidden = usePreferences().surprisesHiddenFor?.includes(ownerId);
  const children = useChildren().data;
  // Someone who is no longer a parent would be refused that view.
  const mayBeParent = children?.some(({ id }) => id === ownerId) ?? true;
  return useQuery(wishListQuery(ownerId, hidden && mayBeParent ? "owner" : "default"));
}

const cachedList = (ownerId: string): WishList | undefined =>
  appQueryClient.getQueriesData<WishList>({ queryKey: wishesKey(ownerId) }).find(([, list]) => list)?.[1];

/** Edits every cached view of a list, and drops any fetch under way, whose reply would be older. */
export function editCachedList(ownerId: string, edit: (list: WishList) => WishList): void {
  const filter = { queryKey: wishesKey(ownerId) };
  void appQueryClient.cancelQueries(filter);
  appQueryClient.setQueriesData<WishList>(filter, (list) => list && edit(list));
}

function putInOrder(ownerId: string, itemIds: string[]): void {
  const ranks = new Map(itemIds.map((id, rank) => [id, rank]));
  const rankOf = (wish: Wish): number => ranks.get(wish.id) ?? itemIds.length + wish.position;
  editCachedList(ownerId, (list) => {
    const items = [...list.items]
      .sort((a, b) => rankOf(a) - rankOf(b))
      .map((wish, position) => ({ ...wish, position }));
    return { ...list, items } as WishList;
  });
}

/** Takes the wishes' ids in their new order. */
export function useReorderWishes(ownerId: string): ApiMutation<string[]> {
  return useApiMutation({
    request: (itemIds: string[]) =>
      callApi("PUT /lists/:ownerId/order", { params: { ownerId }, body: { itemIds } }),
    optimistic: (itemIds) => {
      const before = cachedList(ownerId)?.items.map(({ id }) => id) ?? [];
      putInOrder(ownerId, itemIds);
      return () => putInOrder(ownerId, before);
    },
    changes: CHANGES.list(ownerId),
  });
}

export function useReceivedWishes(ownerId: string): UseQueryResult<Wish[]> {
  return useQuery({
    queryKey: ["lists", ownerId, "received"],
    queryFn: async ({ signal }) =>
      (await callApi("GET /lists/:ownerId/received", { params: { ownerId }, signal })).items,
  });
}

/** Takes the ids of several wishes. */
export function useMarkReceived(ownerId: string): ApiMutation<string[]> {
  return useApiMutation({
    request: (itemIds: string[]) =>
      callApi("PUT /lists/:ownerId/received", { params: { ownerId }, body: { itemIds } }),
    changes: CHANGES.ownWish(ownerId),
  });
}

/** Takes the id of a group shared with the list's owner. */
export function useNudge(ownerId: string): ApiMutation<string> {
  return useApiMutation({
    request: (groupId: string, key) =>
      callApi("POST /lists/:ownerId/nudge", { params: { ownerId }, body: { groupId }, idempotencyKey: key }),
  });
}
