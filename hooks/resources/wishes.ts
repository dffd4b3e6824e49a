import type { ChangeKey, IdeaInput, Wish, WishInput } from "@shared/api";
import { http } from "@/lib/api/http";
import { photoForm } from "@/lib/api/photoForm";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { listChanges } from "./lists";

/** One wish or idea, and the list that it is on. */
export interface WishRef {
  ownerId: string;
  itemId: string;
}

const wishChanges = ({ ownerId }: { ownerId: string }): ChangeKey[] => [...listChanges(ownerId), "activity"];

export function useAddWish(): ApiMutation<WishInput & { ownerId: string }, Wish> {
  return useApiMutation({
    request: ({ ownerId, ...wish }, key) => http.create<Wish>(`/lists/${ownerId}/items`, wish, key),
    changes: wishChanges,
  });
}

export function useAddIdea(): ApiMutation<IdeaInput & { ownerId: string }, Wish> {
  return useApiMutation({
    request: ({ ownerId, ...idea }, key) => http.create<Wish>(`/lists/${ownerId}/ideas`, idea, key),
    changes: wishChanges,
  });
}

export function useEditWish(): ApiMutation<WishRef & { changes: Partial<WishInput> }, Wish> {
  return useApiMutation({
    request: ({ itemId, changes }) => http.patch<Wish>(`/items/${itemId}`, changes),
    changes: wishChanges,
  });
}

export function useDeleteWish(): ApiMutation<WishRef> {
  return useApiMutation({ request: ({ itemId }) => http.delete(`/items/${itemId}`), changes: wishChanges });
}

/** Takes the `uri` from `choosePhoto`, or null to remove the photo. */
export function useChangeWishPhoto(): ApiMutation<WishRef & { uri: string | null }, Wish> {
  return useApiMutation({
    request: async ({ itemId, uri }) =>
      uri
        ? http.upload<Wish>(`/items/${itemId}/photo`, await photoForm(uri))
        : http.delete<Wish>(`/items/${itemId}/photo`),
    changes: wishChanges,
  });
}

/** Marks a wish as received, or an idea as given; `received: false` restores it. */
export function useSetReceived(): ApiMutation<WishRef & { received: boolean }> {
  return useApiMutation({
    request: ({ itemId, received }) =>
      received ? http.put(`/items/${itemId}/received`) : http.delete(`/items/${itemId}/received`),
    changes: wishChanges,
  });
}
