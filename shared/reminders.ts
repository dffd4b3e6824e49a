import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import type { Occasion, UpcomingOccasion } from "./api";
import { calendarDate, upcomingOccasions } from "./occurrences";

export interface Reminder {
  /** Its `nextDate` is the occurrence that this reminder is about. */
  occasion: UpcomingOccasion;
  kind: "week" | "day";
  at: Date;
}

const DAYS_AHEAD: Record<Reminder["kind"], number> = { week: 7, day: 0 };

const morningOf = (date: string): Date => parseISO(`${date}T09:00`);

/** Equal for one person's birthday, whichever groups it was entered in. */
function identityOf({ id, type, personId, title, nextDate }: UpcomingOccasion): string {
  return type === "birthday" ? `${nextDate} ${personId ?? title.toLowerCase()}` : id;
}

function remindersOfKind(kind: Reminder["kind"], occasions: Occasion[], firstMorning: Date): Reminder[] {
  const upcoming = upcomingOccasions(occasions, calendarDate(addDays(firstMorning, DAYS_AHEAD[kind])));
  const distinct = new Map(upcoming.map((occasion) => [identityOf(occasion), occasion]));
  return [...distinct.values()].map((occasion) => ({
    occasion,
    kind,
    at: addDays(morningOf(occasion.nextDate), -DAYS_AHEAD[kind]),
  }));
}

/**
 * Each event's next reminder of each kind, soonest first, at 09:00 on this device's clock. Once a yearly
 * event's reminder has passed, next year's takes its place, so the result always covers a whole year.
 */
export function remindersFor(occasions: Occasion[], now: Date): Reminder[] {
  const thisMorning = morningOf(calendarDate(now));
  const firstMorning = thisMorning > now ? thisMorning : addDays(thisMorning, 1);
  return [
    ...remindersOfKind("day", occasions, firstMorning),
    ...remindersOfKind("week", occasions, firstMorning),
  ].sort((a, b) => a.at.getTime() - b.at.getTime());
}
