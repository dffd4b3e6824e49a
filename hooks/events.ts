import type { ChangeKey, EventsReply, Occasion, OccasionInput } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/http";
import { useWrite, type Write } from "./useWrite";

// A group's card shows its next event.
const OCCASION_CHANGES: ChangeKey[] = ["events", "groups"];

export function useOccasions(): UseQueryResult<Occasion[]> {
  return useQuery({
    queryKey: ["events"],
    queryFn: async ({ signal }) => (await http.get<EventsReply>("/events", { signal })).events,
  });
}

export function useAddOccasion(): Write<OccasionInput, Occasion> {
  return useWrite({
    request: (occasion: OccasionInput, key) => http.create<Occasion>("/events", occasion, key),
    changes: OCCASION_CHANGES,
  });
}

export function useEditOccasion(): Write<Partial<OccasionInput> & { eventId: string }, Occasion> {
  return useWrite({
    request: ({ eventId, ...changes }) => http.patch<Occasion>(`/events/${eventId}`, changes),
    changes: OCCASION_CHANGES,
  });
}

export function useDeleteOccasion(): Write<string> {
  return useWrite({
    request: (eventId: string) => http.delete(`/events/${eventId}`),
    changes: OCCASION_CHANGES,
  });
}
