import { CHANGES, type DraftsReply, type ImportReply, type WishDraft } from "@shared/api";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

/** Takes pasted text, or the form from `chooseListFile`. Nothing is saved. */
export const readDrafts = (list: string | FormData): Promise<DraftsReply> =>
  callApi("POST /drafts", typeof list === "string" ? { body: { text: list } } : { form: list });

export function useImportWishes(ownerId: string): ApiMutation<WishDraft[], ImportReply> {
  return useApiMutation({
    request: (wishes, key) =>
      callApi("POST /lists/:ownerId/imports", { params: { ownerId }, body: { wishes }, idempotencyKey: key }),
    changes: CHANGES.ownWish(ownerId),
  });
}
