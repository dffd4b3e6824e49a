import type { ChangeKey, IdeaInput, Wish, WishInput } from "@shared/api";
import { http } from "@/lib/http";
import { photoForm } from "@/lib/photoForm";
import { listChanges } from "./lists";
import { useWrite, type Write } from "./useWrite";

/** One wish or idea, and the list that it is on. */
export interface WishRef {
  ownerId: string;
  itemId: string;
}

const wishChanges = ({ ownerId }: { ownerId: string }): ChangeKey[] => [...listChanges(ownerId), "activity"];

export function useAddWish(): Write<WishInput & { ownerId: string }, Wish> {
  return useWrite({
    request: ({ ownerId, ...wish }, key) => http.create<Wish>(`/lists/${ownerId}/items`, wish, key),
    changes: wishChanges,
  });
}

export function useAddIdea(): Write<IdeaInput & { ownerId: string }, Wish> {
  return useWrite({
    request: ({ ownerId, ...idea }, key) => http.create<Wish>(`/lists/${ownerId}/ideas`, idea, key),
    changes: wishChanges,
  });
}

export function useEditWish(): Write<WishRef & { changes: Partial<WishInput> }, Wish> {
  return useWrite({
    request: ({ itemId, changes }) => http.patch<Wish>(`/items/${itemId}`, changes),
    changes: wishChanges,
  });
}

export function useDeleteWish(): Write<WishRef> {
  return useWrite({ request: ({ itemId }) => http.delete(`/items/${itemId}`), changes: wishChanges });
}

/** Takes the `uri` from `choosePhoto`, or null to remove the photo. */
export function useChangeWishPhoto(): Write<WishRef & { uri: string | null }, Wish> {
  return useWrite({
    request: async ({ itemId, uri }) =>
      uri
        ? http.upload<Wish>(`/items/${itemId}/photo`, await photoForm(uri))
        : http.delete<Wish>(`/items/${itemId}/photo`),
    changes: wishChanges,
  });
}

/** Marks a wish as received, or an idea as given; `received: false` restores it. */
export function useSetReceived(): Write<WishRef & { received: boolean }> {
  return useWrite({
    request: ({ itemId, received }) =>
      received ? http.put(`/items/${itemId}/received`) : http.delete(`/items/${itemId}/received`),
    changes: wishChanges,
  });
}
