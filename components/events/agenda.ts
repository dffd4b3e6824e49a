import type { Occasion } from "@shared/api";
import { calendarDate, nextOccurrence, upcomingOccasions } from "@shared/occurrences";
import { remindersFor } from "@shared/reminders";
import { parseISO } from "date-fns/parseISO";
import { dateInWords, daysAway, timeOfDay } from "@/lib/dateWords";

const WEEK = 7;

export type AgendaLine =
  { kind: "heading"; key: string } | { kind: "occasion"; key: string; occasion: Occasion };

export interface ReminderNote {
  text: string;
  /** Due today or in the week ahead. */
  isDue: boolean;
}

function under(heading: string, occasions: Occasion[]): AgendaLine[] {
  const lines = occasions.map((occasion): AgendaLine => ({ kind: "occasion", key: occasion.id, occasion }));
  return lines.length > 0 ? [{ kind: "heading", key: heading }, ...lines] : [];
}

/** Soonest first, and then the one-offs that have passed, latest first. */
export function agendaLines(occasions: Occasion[], today: string): AgendaLine[] {
  const upcoming = upcomingOccasions(occasions, today);
  const soon = upcoming.filter(({ nextDate }) => daysAway(nextDate, today) <= WEEK);
  const past = occasions.filter((occasion) => nextOccurrence(occasion, today) === null);
  return [
    ...under("Within a week", soon),
    ...under("Coming up", upcoming.slice(soon.length)),
    ...under(
      "Past",
      past.sort((a, b) => b.date.localeCompare(a.date)),
    ),
  ];
}

/** The reminders of an event's next occurrence. Counted from midnight, so that today's stays in view all day. */
export function reminderNotes(occasion: Occasion, today: string): ReminderNote[] {
  const nextDate = nextOccurrence(occasion, today);
  return remindersFor([occasion], parseISO(today))
    .filter((reminder) => reminder.occasion.nextDate === nextDate)
    .map(({ at }) => {
      const date = calendarDate(at);
      const days = daysAway(date, today);
      const day = ["today", "tomorrow"][days] ?? dateInWords(date, today);
      return { text: `Reminder ${day}, ${timeOfDay(at.toISOString())}`, isDue: days <= WEEK };
    });
}
