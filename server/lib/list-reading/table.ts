/** Finds out whether a text is a table, and by which separator. */
import { withoutMarkers } from "@shared/input/wish-line";
import Papa from "papaparse";
import { unreadable } from "./entry";
import { isHeading } from "./headings";

export interface Table {
  rows: string[][];
  /** The index of the row that names the columns, or -1. */
  headingAt: number;
}

const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_LINES = 30;
const SAMPLE_WIDTH = 6000;
// A link may hold a separator, but ends at one that is followed by a capital, a symbol or another link.
const LINK = /https?:\/\/(?:[^\s,;|]|[,;|](?=[a-z\d%])(?!https?:))+/g;

/** Every row gets an index of its own, blank ones too, so that a refusal names the row that a spreadsheet shows. */
function parse(text: string, delimiter: string): Papa.ParseResult<string[]> {
  const parsed = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // Copied cells have no quotes around a title such as `"Dune" box set`.
  const isUnquoted = parsed.errors.length > 0 && delimiter === "\t";
  return isUnquoted ? Papa.parse<string[]>(text, { delimiter, newline: "\n", quoteChar: "\0" }) : parsed;
}

function rowsOf(text: string, delimiter: string, isSpaced: boolean): string[][] {
  // After "a, " a quote would not count as the start of a cell.
  const { data, errors } = parse(isSpaced ? text.replace(/([,;|]) {1,80}"(?!")/g, '$1"') : text, delimiter);
  const [fault] = errors;
  if (fault)
    throw unreadable(`Row ${(fault.row ?? 0) + 1} has a quotation mark that is not closed, or not doubled.`);
  return data;
}

/** Prose has commas too, but with a space after them or between digits, and seldom around a link. */
function separatesCells(line: string, separator: string): boolean {
  const bare = withoutMarkers(line.trim()).replace(LINK, "link");
  if (separator !== ",") return bare.includes(separator);
  const cells = bare.split(", ");
  if (cells.length > 2 && cells.includes("link")) return true;
  return /,[^\s,]/.test(bare.replace(/(^|[^,\d])(\d+),(?=\d)/g, "$1$2."));
}

const namesColumns = (cells: string[] = []): boolean =>
  cells.filter((cell) => cell.trim() !== "").length > 1 && isHeading(cells);

/** Null for a list with a wish to a line. */
export function findTable(whole: string): Table | null {
  const [declaration = "", declared] = /^"?sep=(.)"?\n/i.exec(whole) ?? [];
  const text = whole.slice(declaration.length);
  const separators = declared ? [declared] : SEPARATORS;
  const sample = text
    .split("\n")
    .filter((line) => /[^\s,;|"]/.test(line))
    .slice(0, SAMPLE_LINES)
    .map((line) => line.slice(0, SAMPLE_WIDTH));

  for (const [at, line] of sample.entries()) {
    for (const separator of separators) {
      if (!namesColumns(parse(line, separator).data[0])) continue;
      // Beneath rows with links, it is a wish that only sounds like a heading.
      if (sample.slice(0, at).filter((above) => above.includes("://")).length > 1) continue;
      const rows = rowsOf(text, separator, line.includes(`${separator} `));
      return { rows, headingAt: rows.findIndex(namesColumns) };
    }
  }
  const separator = separators.find((mark) => {
    const separated = sample.filter((line) => separatesCells(line, mark)).length;
    return separated * 2 >= sample.length && separated >= (mark === "\t" ? 1 : 2);
  });
  return separator ? { rows: rowsOf(text, separator, false), headingAt: -1 } : null;
}
