import { CHANGES, type GroupEvent, type GroupEventInput } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { storeRow } from "../mutations/storeRow";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

export function useGroupEvents(): UseQueryResult<GroupEvent[]> {
  return useQuery({
    queryKey: ["events"],
    queryFn: async ({ signal }) => (await callApi("GET /events", { signal })).events,
  });
}

export function useAddEvent(): ApiMutation<GroupEventInput, GroupEvent> {
  return useApiMutation({
    request: (event: GroupEventInput, key) => callApi("POST /events", { body: event, idempotencyKey: key }),
    changes: CHANGES.event,
  });
}

export function useEditEvent(): ApiMutation<Partial<GroupEventInput> & { eventId: string }, GroupEvent> {
  return useApiMutation({
    request: ({ eventId, ...changes }) =>
      callApi("PATCH /events/:id", { params: { id: eventId }, body: changes }),
    onDone: (event) => storeRow(["events"], event),
    changes: CHANGES.event,
  });
}

export function useDeleteEvent(): ApiMutation<string> {
  return useApiMutation({
    request: (eventId: string) => callApi("DELETE /events/:id", { params: { id: eventId } }),
    changes: CHANGES.event,
  });
}
