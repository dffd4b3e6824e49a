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
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

const wishesKey = (ownerId: string | undefined): QueryKey => ["lists", ownerId, "wishes"];

/** For `useQuery`, or for fetching a list ahead with `appQueryClient.prefetchQuery`. */
export const wishListQuery = (ownerId: string | undefined): UseQueryOptions<WishList> => ({
  queryKey: wishesKey(ownerId),
  queryFn: ownerId
    ? ({ signal }) => callApi("GET /lists/:ownerId", { params: { ownerId }, signal })
    : skipToken,
});

export function useWishList(ownerId: string): UseQueryResult<WishList> {
  return useQuery(wishListQuery(ownerId));
}

/** The list if the device has it. It asks the server for nothing. */
export function useStoredWishList(ownerId: string): WishList | undefined {
  return useQuery({ ...wishListQuery(ownerId), enabled: false }).data;
}

const cachedList = (ownerId: string): WishList | undefined => appQueryClient.getQueryData(wishesKey(ownerId));

/** Edits the cached list, and drops any fetch under way, whose reply would be older. */
export function editCachedList(ownerId: string, edit: (list: WishList) => WishList): void {
  const queryKey = wishesKey(ownerId);
  void appQueryClient.cancelQueries({ queryKey });
  appQueryClient.setQueryData<WishList>(queryKey, (list) => list && edit(list));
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

export function useSetAbout(ownerId: string): ApiMutation<string | null> {
  return useApiMutation({
    request: (about: string | null) =>
      callApi("PUT /lists/:ownerId/about", { params: { ownerId }, body: { about } }),
    onDone: (_, about) => editCachedList(ownerId, (list) => ({ ...list, about })),
    changes: CHANGES.list(ownerId),
  });
}
