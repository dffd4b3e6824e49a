import type { Summary } from "@shared/api";
import { giftCovers } from "@shared/coverage";
import { occasionsFor } from "@shared/occasions";
import { useMyGifts } from "@/hooks/resources/claims";
import { useGroupEvents } from "@/hooks/resources/events";
import { usePeople } from "@/hooks/resources/people";
import { useToday } from "@/hooks/ui/useToday";
import { entriesOf, plannedFor } from "./giftEntries";

/** How many gifts the viewer has for a person's next occasion. */
export function useGiftCount({ id }: Summary): number {
  const gifts = useMyGifts().data;
  const events = useGroupEvents().data;
  const people = usePeople().data;
  const today = useToday();
  const own = gifts ? entriesOf(gifts).filter(({ recipient }) => recipient.id === id) : [];
  const person = own.length > 0 && people?.find((other) => other.id === id);
  if (!person || !events) return 0;
  const date = occasionsFor(person, events, today)[0]?.nextDate ?? null;
  return plannedFor(person, own).filter((gift) => giftCovers(gift, date, events, today)).length;
}
