import { CHANGES, type ChangeKey, type IdeaInput, type Wish, type WishInput } from "@shared/api";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

/** One wish or idea, and the list that it is on. */
export interface WishRef {
  ownerId: string;
  itemId: string;
}

const wishChanges = ({ ownerId }: { ownerId: string }): ChangeKey[] => CHANGES.ownWish(ownerId);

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
