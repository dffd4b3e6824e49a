import { CHANGES, type GiftRecord } from "@shared/api";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { editMyGifts } from "./claims";

const editRecords = (edit: (records: GiftRecord[]) => GiftRecord[]): void =>
  editMyGifts((gifts) => ({ ...gifts, records: edit(gifts.records) }));

const showGiven = (id: string, given: boolean): void =>
  editRecords((records) => records.map((record) => (record.id === id ? { ...record, given } : record)));

export function useSetRecordGiven(): ApiMutation<Pick<GiftRecord, "id" | "given">> {
  return useApiMutation({
    request: ({ id, given }) => callApi("PATCH /records/:id", { params: { id }, body: { given } }),
    optimistic: ({ id, given }) => {
      showGiven(id, given);
      return () => showGiven(id, !given);
    },
    changes: CHANGES.myClaims,
  });
}

export function useRemoveRecord(): ApiMutation<string> {
  return useApiMutation({
    request: (id: string) => callApi("DELETE /records/:id", { params: { id } }),
    onDone: (_, id) => editRecords((records) => records.filter((record) => record.id !== id)),
    changes: CHANGES.myClaims,
  });
}
