import { CHANGES, type GiftRecord } from "@shared/api";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { editMyGifts } from "./claims";

const editRecords = (edit: (records: GiftRecord[]) => GiftRecord[]): void =>
  editMyGifts((gifts) => ({ ...gifts, records: edit(gifts.records) }));

export function useRemoveRecord(): ApiMutation<string> {
  return useApiMutation({
    request: (id: string) => callApi("DELETE /records/:id", { params: { id } }),
    onDone: (_, id) => editRecords((records) => records.filter((record) => record.id !== id)),
    changes: CHANGES.myClaims,
  });
}
