import type { GroupEvent, UpcomingEvent } from "@shared/api";
import { mergeOccasions, type SameOccasion } from "@shared/occasions";
import { calendarDate, nextOccurrence, upcomingEvents } from "@shared/occurrences";
import { remindersFor } from "@shared/reminders";
import { parseISO } from "date-fns/parseISO";
import { dayOf, daysAway, shortMonthOf, timeOfDay } from "@/lib/wording/dateWords";

const WEEK = 7;

export type AgendaLine =
  { kind: "heading"; key: string } | { kind: "row"; key: string; occasions: SameOccasion<GroupEvent>[] };

export interface ReminderNote {
  text: string;
  /** The day of the next one, such as "2 Dec". */
  nextDay: string;
  /** Due today or in the week ahead. */
  isDue: boolean;
}

function under(heading: string, dated: UpcomingEvent[], perRow: number): AgendaLine[] {
  const lines = mergeOccasions(dated).flatMap(([{ id }], index, all): AgendaLine[] =>
    index % perRow === 0 ? [{ kind: "row", key: id, occasions: all.slice(index, index + perRow) }] : [],
  );
  return lines.length > 0 ? [{ kind: "heading", key: heading }, ...lines] : [];
}

/** Rows of occasions: soonest first, and then the one-offs that have passed, latest first. */
export function agendaLines(events: GroupEvent[], today: string, perRow: number): AgendaLine[] {
  const upcoming = upcomingEvents(events, today);
  const soon = upcoming.filter(({ nextDate }) => daysAway(nextDate, today) <= WEEK);
  const past = events
    .filter((event) => nextOccurrence(event, today) === null)
    .map((event) => ({ ...event, nextDate: event.date }))
    .sort((a, b) => b.date.localeCompare(a.date));
  return [
    ...under("Within a week", soon, perRow),
    ...under("Coming up", upcoming.slice(soon.length), perRow),
    ...under("Past", past, perRow),
  ];
}

const shortDate = (date: string): string => `${dayOf(date)} ${shortMonthOf(date)}`;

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
  const days = times.map(calendarDate).map((date) => nearDays[daysAway(date, today)] ?? shortDate(date));
  return {
    text: `${days.length > 1 ? "Reminders" : "Reminder"} ${days.join(" and ")}, ${timeOfDay(first.toISOString())}`,
    nextDay: shortDate(calendarDate(first)),
    isDue: daysAway(calendarDate(first), today) <= WEEK,
  };
}
