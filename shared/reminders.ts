import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import type { GroupEvent, UpcomingEvent } from "./api";
import { mergeOccasions } from "./occasions";
import { calendarDate, upcomingEvents } from "./occurrences";

export interface Reminder {
  /** Its `nextDate` is the occurrence that this reminder is about. */
  event: UpcomingEvent;
  kind: "week" | "day";
  at: Date;
}

const DAYS_AHEAD: Record<Reminder["kind"], number> = { week: 7, day: 0 };
const WHEN: Record<Reminder["kind"], string> = { week: "In one week", day: "Today" };

export const REMINDER_HOUR = 9;

const morningOf = (date: string): Date => new Date(parseISO(date).setHours(REMINDER_HOUR));

/** The date of the next 09:00 on this device's clock: the first day on which a reminder can still come. */
export const firstReminderDate = (now: Date): string =>
  calendarDate(morningOf(calendarDate(now)) > now ? now : addDays(now, 1));

function remindersOfKind(kind: Reminder["kind"], events: GroupEvent[], firstMorning: Date): Reminder[] {
  const upcoming = upcomingEvents(events, calendarDate(addDays(firstMorning, DAYS_AHEAD[kind])));
  return mergeOccasions(upcoming).map(([event]) => ({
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
  const firstMorning = morningOf(firstReminderDate(now));
  return [
    ...remindersOfKind("day", events, firstMorning),
    ...remindersOfKind("week", events, firstMorning),
  ].sort((a, b) => a.at.getTime() - b.at.getTime());
}

/** The reminders that come on one calendar date, whatever the clock's time zone. */
export const remindersOn = (events: GroupEvent[], date: string): Reminder[] =>
  remindersFor(events, parseISO(date)).filter(({ at }) => calendarDate(at) === date);

/** The dates that those reminders are about. */
export const datesRemindedOn = (date: string): string[] =>
  Object.values(DAYS_AHEAD).map((days) => calendarDate(addDays(parseISO(date), days)));

/** What a notification or a mail says, and the screen that it leads to. */
export function reminderInWords(
  { event: { title, groupName, personId }, kind }: Reminder,
  readerId: string,
): Record<"title" | "when" | "body" | "path", string> {
  const path = personId && personId !== readerId ? `/lists/${personId}` : "/events";
  return { title, when: WHEN[kind], body: `${WHEN[kind]} · ${groupName}`, path };
}
