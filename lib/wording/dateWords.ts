import { hasYear } from "@shared/input/date";
import { calendarDate } from "@shared/occurrences";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

/** Further off than this, a date says more than a count of days. */
const COUNTED_DAYS = 30;

// Formatters are slow to make. Pinned to UTC, they give a calendar date the same name in every time zone.
function namer(part: Intl.DateTimeFormatOptions): (date: string) => string {
  const formatter = new Intl.DateTimeFormat("en", { ...part, timeZone: "UTC" });
  return (date) => formatter.format(new Date(`${date}T12:00:00Z`));
}

const monthOf = namer({ month: "long" });
export const shortMonthOf = namer({ month: "short" });
export const weekdayOf = namer({ weekday: "long" });
export const dayOf = (date: string): number => Number(date.slice(8));

export const daysAway = (date: string, today: string): number =>
  differenceInCalendarDays(parseISO(date), parseISO(today));

/** "9 December", with the year when it is not this one. */
export function dateInWords(date: string, today: string): string {
  const year = date.slice(0, 4);
  return `${dayOf(date)} ${monthOf(date)}${today.startsWith(year) || !hasYear(date) ? "" : ` ${year}`}`;
}

/** "January 2027", from `2027-01`. */
export const monthInWords = (month: string): string => `${monthOf(`${month}-01`)} ${month.slice(0, 4)}`;

/** As a date field shows it: "9 Dec 2015", or "9 Dec" if it has no year. */
export const dateAsTyped = (date: string | null | undefined): string =>
  date ? `${dayOf(date)} ${shortMonthOf(date)}${hasYear(date) ? ` ${date.slice(0, 4)}` : ""}` : "";

/** To follow an event's title: "today", "tomorrow", "in 12 days" or "on 9 December". */
export function whenInWords(date: string, today: string): string {
  const days = daysAway(date, today);
  if (days === 0) return "today";
  if (days === 1) return "tomorrow";
  return days > 0 && days <= COUNTED_DAYS ? `in ${days} days` : `on ${dateInWords(date, today)}`;
}

/** Where a line is short: "in 12 days", or further off "9 Dec". A year or more away, it has its year. */
export function whenInBrief(date: string, today: string): string {
  const days = daysAway(date, today);
  if (days <= COUNTED_DAYS) return whenInWords(date, today);
  return days < 365 ? `${dayOf(date)} ${shortMonthOf(date)}` : dateAsTyped(date);
}

/** The local day of a moment that has passed: "Today", "Yesterday" or "9 December". */
export function pastDayInWords(moment: string, today: string): string {
  const date = calendarDate(new Date(moment));
  return ["Today", "Yesterday"][daysAway(today, date)] ?? dateInWords(date, today);
}

const clock = new Intl.DateTimeFormat("en-GB", { hour: "2-digit", minute: "2-digit" });

/** The device's time of day at a moment that the server recorded. */
export const timeOfDay = (moment: string): string => clock.format(new Date(moment));
