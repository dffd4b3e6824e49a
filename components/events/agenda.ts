import type { GroupEvent, UpcomingEvent } from "@shared/api";
import { mergeOccasions, type SameOccasion } from "@shared/occasions";
import { calendarDate, nextOccurrence, upcomingEvents } from "@shared/occurrences";
import { remindersFor } from "@shared/reminders";
import { parseISO } from "date-fns/parseISO";
import { dayOf, daysAway, shortMonthOf, timeOfDay } from "@/lib/wording/dateWords";

const WEEK = 7;

export type AgendaLine =
  { kind: "heading"; key: string } | { kind: "occasion"; key: string; events: SameOccasion<GroupEvent> };

export interface ReminderNote {
  text: string;
  /** Due today or in the week ahead. */
  isDue: boolean;
}

function under(heading: string, dated: UpcomingEvent[]): AgendaLine[] {
  const lines = mergeOccasions(dated).map((events): AgendaLine => ({
    kind: "occasion",
    key: events[0].id,
    events,
  }));
  return lines.length > 0 ? [{ kind: "heading", key: heading }, ...lines] : [];
}

/** One line for each occasion: soonest first, and then the one-offs that have passed, latest first. */
export function agendaLines(events: GroupEvent[], today: string): AgendaLine[] {
  const upcoming = upcomingEvents(events, today);
  const soon = upcoming.filter(({ nextDate }) => daysAway(nextDate, today) <= WEEK);
  const past = events
    .filter((event) => nextOccurrence(event, today) === null)
    .map((event) => ({ ...event, nextDate: event.date }))
    .sort((a, b) => b.date.localeCompare(a.date));
  return [
    ...under("Within a week", soon),
    ...under("Coming up", upcoming.slice(soon.length)),
    ...under("Past", past),
  ];
}

/** The reminders still to come for an event's next date, those from `firstReminderDate` on, as one short line. */
export function reminderNote(
  event: GroupEvent,
  today: string,
  firstReminderDate: string,
): ReminderNote | null {
  const nextDate = nextOccurrence(event, today);
  const times = remindersFor([event], parseISO(firstReminderDate))
    .filter((reminder) => reminder.event.nextDate === nextDate)
    .map(({ at }) => at);
  const [first] = times;
  if (!first) return null;
  // With two reminders, "tomorrow" would not fit on the line.
  const nearDays = times.length > 1 ? ["today"] : ["today", "tomorrow"];
  const days = times
    .map(calendarDate)
    .map((date) => nearDays[daysAway(date, today)] ?? `${dayOf(date)} ${shortMonthOf(date)}`);
  return {
    text: `${days.length > 1 ? "Reminders" : "Reminder"} ${days.join(" and ")}, ${timeOfDay(first.toISOString())}`,
    isDue: daysAway(calendarDate(first), today) <= WEEK,
  };
}
