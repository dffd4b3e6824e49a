import type { Occasion } from "@shared/api";
import { occasionsFor } from "@shared/occasions";
import { useGroupEvents } from "@/hooks/resources/events";
import { usePeople } from "@/hooks/resources/people";
import { useToday } from "@/hooks/ui/useToday";

/** Only an occasion whose event is still there can be chosen. */
type ComingOccasion = Occasion & { eventId: string };

export const hasEvent = (occasion: Occasion | null): occasion is ComingOccasion => Boolean(occasion?.eventId);

/** Gives the occasions still to come for a person, soonest first. */
export function useOccasions(): (personId: string) => ComingOccasion[] {
  const people = usePeople().data;
  const events = useGroupEvents().data;
  const today = useToday();
  return (personId) => {
    const person = people?.find(({ id }) => id === personId);
    if (!person || !events) return [];
    return occasionsFor(person, events, today).map(({ id, title, nextDate }) => ({
      eventId: id,
      title,
      date: nextDate,
    }));
  };
}
