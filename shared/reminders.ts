import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import type { GroupEvent, UpcomingEvent } from "./api";
import { calendarDate, upcomingEvents } from "./occurrences";

export interface Reminder {
  /** Its `nextDate` is the occurrence that this reminder is about. */
  event: UpcomingEvent;
  kind: "week" | "day";
  at: Date;
}

const DAYS_AHEAD: Record<Reminder["kind"], number> = { week: 7, day: 0 };

const morningOf = (date: string): Date => parseISO(`${date}T09:00`);

/** Equal for one person's birthday, whichever groups it was entered in. */
function identityOf({ id, type, personId, title, nextDate }: UpcomingEvent): string {
  return type === "birthday" ? `${nextDate} ${personId ?? title.toLowerCase()}` : id;
}

function remindersOfKind(kind: Reminder["kind"], events: GroupEvent[], firstMorning: Date): Reminder[] {
  const upcoming = upcomingEvents(events, calendarDate(addDays(firstMorning, DAYS_AHEAD[kind])));
  const distinct = new Map(upcoming.map((event) => [identityOf(event), event]));
  return [...distinct.values()].map((event) => ({
    event,
    kind,
    at: addDays(morningOf(event.nextDate), -DAYS_AHEAD[kind]),
  }));
}

/**
 * Each event's next reminder of each kind, soonest first, at 09:00 on this device's clock. Once a yearly
 * event's reminder has passed, next year's takes its place, so the result always covers a whole year.
 */
export function remindersFor(events: GroupEvent[], now: Date): Reminder[] {
  const thisMorning = morningOf(calendarDate(now));
  const firstMorning = thisMorning > now ? thisMorning : addDays(thisMorning, 1);
  return [
    ...remindersOfKind("day", events, firstMorning),
    ...remindersOfKind("week", events, firstMorning),
  ].sort((a, b) => a.at.getTime() - b.at.getTime());
}
