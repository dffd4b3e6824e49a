import { CHANGES, isGiverList, type ChangeKey, type IdeaInput, type Wish, type WishInput } from "@shared/api";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { editCachedList } from "./lists";

/** One wish or idea, and the list that it is on. */
export interface WishRef {
  ownerId: string;
  itemId: string;
}

const wishChanges = ({ ownerId }: { ownerId: string }): ChangeKey[] => CHANGES.ownWish(ownerId);

/** So that an editor that opens before the refetch starts from what was saved. A wish's place stays as listed. */
function storeWish(ownerId: string, saved: Wish): void {
  const merge = <Row extends Wish>(row: Row): Row =>
    row.id === saved.id ? { ...row, ...saved, position: row.position } : row;
  editCachedList(ownerId, (list) =>
    isGiverList(list)
      ? { ...list, items: list.items.map(merge), ideas: list.ideas.map(merge) }
      : { ...list, items: list.items.map(merge) },
  );
}

export function useAddWish(): ApiMutation<WishInput & { ownerId: string }, Wish> {
  return useApiMutation({
    request: ({ ownerId, ...wish }, key) =>
      callApi("POST /lists/:ownerId/items", { params: { ownerId }, body: wish, idempotencyKey: key }),
    changes: wishChanges,
  });
}

export function useAddIdea(): ApiMutation<IdeaInput & { ownerId: string }, Wish> {
  return useApiMutation({
    request: ({ ownerId, ...idea }, key) =>
      callApi("POST /lists/:ownerId/ideas", { params: { ownerId }, body: idea, idempotencyKey: key }),
    changes: wishChanges,
  });
}

export function useEditWish(): ApiMutation<WishRef & { changes: Partial<WishInput> }, Wish> {
  return useApiMutation({
    request: ({ itemId, changes }) => callApi("PATCH /items/:id", { params: { id: itemId }, body: changes }),
    onDone: (wish, { ownerId, changes }) => storeWish(ownerId, { ...changes, ...wish }),
    changes: wishChanges,
  });
}

export function useDeleteWish(): ApiMutation<WishRef> {
  return useApiMutation({
    request: ({ itemId }) => callApi("DELETE /items/:id", { params: { id: itemId } }),
    changes: wishChanges,
  });
}

/** Takes the `uri` from `choosePhoto`, or null to remove the photo. */
export function useChangeWishPhoto(): ApiMutation<WishRef & { uri: string | null }, Wish> {
  return useApiMutation({
    request: ({ itemId, uri }) =>
      uri
        ? callApi("PUT /items/:id/photo", { params: { id: itemId }, photo: uri })
        : callApi("DELETE /items/:id/photo", { params: { id: itemId } }),
    onDone: (wish, { ownerId }) => wish && storeWish(ownerId, wish),
    changes: wishChanges,
  });
}

/** Adds a fresh, free copy of a received wish. */
export function useWishAgain(): ApiMutation<WishRef, Wish> {
  return useApiMutation({
    request: ({ itemId }, key) =>
      callApi("POST /items/:id/wish-again", { params: { id: itemId }, idempotencyKey: key }),
    changes: wishChanges,
  });
}

/** Marks a wish as received, or an idea as given; `received: false` restores it. */
export function useSetReceived(): ApiMutation<WishRef & { received: boolean }> {
  return useApiMutation({
    request: ({ itemId, received }) =>
      received
        ? callApi("PUT /items/:id/received", { params: { id: itemId } })
        : callApi("DELETE /items/:id/received", { params: { id: itemId } }),
    changes: wishChanges,
  });
}
