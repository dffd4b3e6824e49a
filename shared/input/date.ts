import { isExists } from "date-fns/isExists";
import { accept, reject, type Reader } from "./reading";
import { asOneLine } from "./text";

const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;

/** Year first only: 01/02/2027 means different days in different countries. */
export const readDate: Reader<string> = (typed) => {
  const parts = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(asOneLine(typed.normalize("NFKC")));
  if (!parts) return reject("Enter the date as year-month-day, such as 2027-12-25.");
  const [, year = "", month = "", day = ""] = parts;
  if (+year < FIRST_YEAR || +year > LAST_YEAR)
    return reject(`Choose a year from ${FIRST_YEAR} to ${LAST_YEAR}.`);
  if (!isExists(+year, +month - 1, +day)) return reject("That day is not in the calendar.");
  return accept(`${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`);
};

export const readOptionalDate: Reader<string | null> = (typed) =>
  asOneLine(typed) ? readDate(typed) : accept(null);
