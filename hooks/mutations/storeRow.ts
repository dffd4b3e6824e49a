import type { QueryKey } from "@tanstack/react-query";
import { appQueryClient } from "@/lib/api/queryCache";

/** Puts a saved row into a cached array, so that a form that opens before the refetch starts from it. */
export function storeRow<Row extends { id: string }>(queryKey: QueryKey, saved: Row): void {
  appQueryClient.setQueryData<Row[]>(queryKey, (rows) =>
    rows?.map((row) => (row.id === saved.id ? saved : row)),
  );
}
