/** Which column holds what: by its heading, or else by its cells. */
import { priceAlone, hasWords } from "@shared/input/wish-line";
import { unreadable } from "./entry";
import { roleOf, TITLE_ROLES, type Role } from "./headings";

export interface Column {
  /** A column without a role goes into the note, under its heading. */
  role?: Role;
  heading: string;
}

const SAMPLE_ROWS = 50;

const isLink = (cell: string): boolean => /^(?:https?:\/\/|www\.|[\w.-]{1,99}\.[a-z]{2,9}\/)\S+$/i.test(cell);
const isFigure = (cell: string): boolean => /^[\d.,' –-]{1,20}$/.test(cell);
const isTick = (cell: string): boolean =>
  /^(?:true|false|yes|no|x|\[[ x]?\])$/i.test(cell) || !hasWords(cell);
const mostly = (cells: string[], test: (cell: string) => unknown): boolean =>
  cells.length > 0 && cells.filter(test).length * 2 >= cells.length;
const countsUp = (cells: string[]): boolean =>
  cells.length > 1 &&
  cells.every((cell, at) => cell.replace(/[.)]$/, "") === String(at + (cells[0] === "0" ? 0 : 1)));

export function columnsOf(heading: string[] | undefined, rows: string[][]): Column[] {
  const width = Math.max(heading?.length ?? 0, ...rows.map((row) => row.length));
  const columns = Array.from({ length: width }, (_, at) => ({
    heading: heading?.[at] ?? "",
    role: roleOf(heading?.[at] ?? ""),
    cells: rows.flatMap((row) => row[at] || []).slice(0, SAMPLE_ROWS),
  }));
  const has = (wanted: Role): boolean => columns.some(({ role }) => role === wanted);
  function assign(role: Role, test: (cells: string[], heading: string) => boolean): void {
    const column = columns.find((one) => !one.role && test(one.cells, one.heading));
    if (column && !has(role)) column.role = role;
  }

  const named = TITLE_ROLES.map((wanted) => columns.find(({ role }) => role === wanted)).find(Boolean);
  for (const column of columns) {
    if (column === named) column.role = "title";
    else if (column.role === "description") column.role = "note";
    else if (TITLE_ROLES.includes(column.role)) column.role = undefined;
    else if (!column.heading && (countsUp(column.cells) || column.cells.every(isTick)))
      column.role = "ignored";
  }
  assign("link", (cells) => mostly(cells, isLink));
  assign("price", (cells) => mostly(cells, priceAlone));
  assign("price", (cells, name) => !name && mostly(cells, isFigure));
  // The fullest column of words, and of those the first.
  const worded = columns.filter(
    ({ role, cells }) => !role && !mostly(cells, (cell) => isFigure(cell) || isLink(cell)),
  );
  const most = Math.max(...worded.map(({ cells }) => cells.length));
  const fullest = worded.find(({ cells }) => cells.length === most);
  if (fullest && !has("title")) fullest.role = "title";
  if (!has("title") && !has("link"))
    throw unreadable("No column holds titles or links. Put “Title” above the one that does.");
  return columns;
}
