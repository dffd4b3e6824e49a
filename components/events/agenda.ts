import type { GroupEvent } from "@shared/api";
import { calendarDate, nextOccurrence, upcomingEvents } from "@shared/occurrences";
import { remindersFor } from "@shared/reminders";
import { parseISO } from "date-fns/parseISO";
import { dateInWords, daysAway, timeOfDay } from "@/lib/wording/dateWords";

const WEEK = 7;

export type AgendaLine = { kind: "heading"; key: string } | { kind: "event"; key: string; event: GroupEvent };

export interface ReminderNote {
  text: string;
  /** Due today or in the week ahead. */
  isDue: boolean;
}

function under(heading: string, events: GroupEvent[]): AgendaLine[] {
  const lines = events.map((event): AgendaLine => ({ kind: "event", key: event.id, event }));
  return lines.length > 0 ? [{ kind: "heading", key: heading }, ...lines] : [];
}

/** Soonest first, and then the one-offs that have passed, latest first. */
export function agendaLines(events: GroupEvent[], today: string): AgendaLine[] {
  const upcoming = upcomingEvents(events, today);
  const soon = upcoming.filter(({ nextDate }) => daysAway(nextDate, today) <= WEEK);
  const past = events.filter((event) => nextOccurrence(event, today) === null);
  return [
    ...under("Within a week", soon),
    ...under("Coming up", upcoming.slice(soon.length)),
    ...under(
      "Past",
      past.sort((a, b) => b.date.localeCompare(a.date)),
    ),
  ];
}

/** The reminders still to come for an event's next date, those from `firstReminderDate` on. */
export function reminderNotes(event: GroupEvent, today: string, firstReminderDate: string): ReminderNote[] {
  const nextDate = nextOccurrence(event, today);
  return remindersFor([event], parseISO(firstReminderDate))
    .filter((reminder) => reminder.event.nextDate === nextDate)
    .map(({ at }) => {
      const date = calendarDate(at);
      const days = daysAway(date, today);
      const day = ["today", "tomorrow"][days] ?? dateInWords(date, today);
      return { text: `Reminder ${day}, ${timeOfDay(at.toISOString())}`, isDue: days <= WEEK };
    });
}
