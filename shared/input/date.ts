import { addYears } from "date-fns/addYears";
import { isExists } from "date-fns/isExists";
import { calendarDate } from "../occurrences";
import { accept, reject, type Reader, type Reading } from "./reading";
import { asOneLine, asPlainLine } from "./text";

/** The year of a date that has none, such as a shared birthday. It has a 29 February, and nobody living was born in it. */
export const NO_YEAR = "1904";
export const hasYear = (date: string): boolean => !date.startsWith(NO_YEAR);

const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;
// date-fns' `parse` would know these, but adds more to the app than all the readers together.
const MONTHS = "January February March April May June July August September October November December".split(
  " ",
);
const FILLER = /^(?:st|nd|rd|th|of|the|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
const NOT_A_DATE = "Enter a day, month and year, such as 25 Dec 2027 or 2027-12-25.";
const NOT_A_BIRTHDAY = "Enter a day and month, such as 14 March. The year is optional.";

/** 1 to 12, or 0 for anything but a month's name or its first letters. */
const monthNamed = (word: string): number =>
  word.length < 3 ? 0 : MONTHS.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

function calendarDay(year: number, month: number, day: number): Reading<string> {
  if (year < FIRST_YEAR || year > LAST_YEAR)
    return reject(`Choose a year from ${FIRST_YEAR} to ${LAST_YEAR}.`);
  if (!isExists(year, month - 1, day)) return reject("That day is not in the calendar.");
  return accept([year, month, day].map((part) => String(part).padStart(2, "0")).join("-"));
}

function partsOf(typed: string): string[] {
  const text = asPlainLine(typed)
    .toLowerCase()
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, "$1-$2-$3");
  return (text.match(/\d+|[a-z]+/g) ?? []).filter((part) => !FILLER.test(part));
}

/** Any spelling that can mean only one day. 01/02/2027 means different days in different countries. */
export const readDate: Reader<string> = (typed) => {
  const parts = partsOf(typed);
  const year = parts.find((part) => /^\d{4}$/.test(part));
  const rest = parts.filter((part) => part !== year);
  const [first, second] = rest.filter((part) => /^\d\d?$/.test(part)).map(Number);
  const named = rest.map(monthNamed).find(Boolean);

  if (!first || !(named || second) || parts.length > 3) return reject(NOT_A_DATE);
  if (!year) return reject("Give the year with four digits, such as 25 Dec 2027.");
  if (named || !second) return calendarDay(+year, named ?? 0, first);
  if (parts[0] === year || second > 12 || first === second) return calendarDay(+year, first, second);
  if (first > 12) return calendarDay(+year, second, first);
  const [dayFirst, monthFirst] = [`${first} ${MONTHS[second - 1]}`, `${second} ${MONTHS[first - 1]}`];
  return reject(`That could be ${dayFirst} or ${monthFirst}. Write the month's name, or use the calendar.`);
};

/** Also takes a day and month alone, and gives them in `NO_YEAR`. */
export const readYearlyDate: Reader<string> = (typed) => {
  const parts = partsOf(typed);
  const isDayAndMonth = parts.length === 2 && !parts.some((part) => /\d{3}/.test(part));
  return readDate(isDayAndMonth ? `${parts.join(" ")} ${NO_YEAR}` : typed);
};

/** Optional, with or without a year. A due date counts. */
export const readBirthday: Reader<string | null> = (typed) => {
  if (!asOneLine(typed)) return accept(null);
  const reading = readYearlyDate(typed);
  if (!reading.ok) return reading.message === NOT_A_DATE ? reject(NOT_A_BIRTHDAY) : reading;
  const isFarAhead = reading.value > calendarDate(addYears(new Date(), 1));
  return isFarAhead ? reject("That is more than a year from now. Check the year, or leave it out.") : reading;
};
