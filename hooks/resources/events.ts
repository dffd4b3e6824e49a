import type { ChangeKey, EventsReply, GroupEvent, GroupEventInput } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/api/http";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

// A group's card shows its next event.
const OCCASION_CHANGES: ChangeKey[] = ["events", "groups"];

export function useGroupEvents(): UseQueryResult<GroupEvent[]> {
  return useQuery({
    queryKey: ["events"],
    queryFn: async ({ signal }) => (await http.get<EventsReply>("/events", { signal })).events,
  });
}

export function useAddEvent(): ApiMutation<GroupEventInput, GroupEvent> {
  return useApiMutation({
    request: (event: GroupEventInput, key) => http.create<GroupEvent>("/events", event, key),
    changes: OCCASION_CHANGES,
  });
}

export function useEditEvent(): ApiMutation<Partial<GroupEventInput> & { eventId: string }, GroupEvent> {
  return useApiMutation({
    request: ({ eventId, ...changes }) => http.patch<GroupEvent>(`/events/${eventId}`, changes),
    changes: OCCASION_CHANGES,
  });
}

export function useDeleteEvent(): ApiMutation<string> {
  return useApiMutation({
    request: (eventId: string) => http.delete(`/events/${eventId}`),
    changes: OCCASION_CHANGES,
  });
}
