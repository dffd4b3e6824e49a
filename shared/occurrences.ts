import { addYears } from "date-fns/addYears";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { GroupEvent } from "./api";

type Dated = Pick<GroupEvent, "date" | "yearly">;

/** The local calendar date of a moment, as `YYYY-MM-DD`. */
export const calendarDate = (moment: Date): string => formatISO(moment, { representation: "date" });

/** The first date on or after `today` on which an event falls; null once a one-off has passed. */
export function nextOccurrence({ date, yearly }: Dated, today: string): string | null {
  if (date >= today) return date;
  if (!yearly) return null;
  // Counting from the first date each time keeps 29 February in leap years, and gives the 28th in others.
  const afterYears = (years: number): string => calendarDate(addYears(parseISO(date), years));
  const years = Number(today.slice(0, 4)) - Number(date.slice(0, 4));
  const thisYear = afterYears(years);
  return thisYear >= today ? thisYear : afterYears(years + 1);
}

/** The events that are still to come, soonest first. */
export function upcomingEvents<Event extends Dated>(
  events: Event[],
  today: string,
): (Event & { nextDate: string })[] {
  return events
    .flatMap((event) => {
      const nextDate = nextOccurrence(event, today);
      return nextDate ? [{ ...event, nextDate }] : [];
    })
    .sort((a, b) => Number(a.nextDate > b.nextDate) - Number(a.nextDate < b.nextDate));
}
