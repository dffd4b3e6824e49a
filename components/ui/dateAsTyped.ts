const spelling = new Intl.DateTimeFormat("en-GB", {
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});

/** A calendar date as a `CalendarField` shows it: "9 Dec 2015". */
export const dateAsTyped = (date: string | null | undefined): string =>
  date ? spelling.format(new Date(`${date}T12:00:00Z`)) : "";
