/** A table with a wish to a row, as in a spreadsheet. */
import { readLink } from "@shared/input/link";
import { readQuantity } from "@shared/input/quantity";
import { asOneLine, readPrice } from "@shared/input/text";
import { hasWords, splitWishLine, withoutMarkers } from "@shared/input/wish-line";
import { SHOWN_TO } from "@shared/list-export";
import { unguardFormulas } from "@shared/spreadsheet-text";
import { columnsOf, type Column } from "./columns";
import { requireShort, unreadable, type Entry } from "./entry";
import { isListTitle, isTotal } from "./headings";
import type { Table } from "./table";

interface Row {
  place: string;
  cells: string[];
}

const MOST_COLUMNS = 100;
const NOTHING = /^(?:[-–—]+|#?n\/a|null|nan)$/i;
const FOR_EVERYONE = new RegExp(`^(?:${SHOWN_TO.all}|all|everyone|public)$`, "i");

function rowOf(raw: string[], index: number): Row {
  const place = `Row ${index + 1}`;
  const used = raw.slice(0, raw.findLastIndex((cell) => cell.trim() !== "") + 1);
  if (used.length > MOST_COLUMNS) throw unreadable(`${place} has more than ${MOST_COLUMNS} cells.`);
  for (const cell of used) requireShort(cell, place);
  return { place, cells: used.map((cell) => cell.trim()) };
}

/** Gives whether the cell fitted its field. What does not fit is kept in the note. */
function fill(entry: Entry, { role }: Column, cell: string): boolean {
  if (role === "title") entry.typed = entry.title = asOneLine(cell);
  else if (role === "shownTo") entry.private ||= !FOR_EVERYONE.test(cell);
  else if (role === "private") entry.private ||= !/^(?:no?|false|0)$/i.test(cell);
  else if (role === "price" && !entry.priceText && readPrice(cell).ok) entry.priceText = cell;
  else if (role === "link" && !entry.url && !/\s/.test(cell) && readLink(cell).ok) entry.url = cell;
  else if (role === "quantity") {
    const quantity = readQuantity(cell.replace(/[.,]0+$/, ""));
    if (quantity.ok) entry.quantity = quantity.value;
    return quantity.ok;
  } else return role === "ignored";
  return true;
}

function entryOf({ place, cells }: Row, columns: Column[], isOwnExport: boolean): Entry {
  const entry: Entry = { place, typed: "", title: "", url: null, priceText: null, notes: [] };
  for (const [at, column] of columns.entries()) {
    const cell = unguardFormulas(cells[at] ?? "");
    const isBlank = cell === "" || (!isOwnExport && NOTHING.test(cell));
    if (isBlank || fill(entry, column, cell)) continue;
    const isBare = !column.heading || column.role === "note" || column.role === "link";
    entry.notes.push(isBare ? cell : `${column.heading.replace(/:$/, "")}: ${cell}`);
  }
  return entry;
}

/** A title's cell may hold a marker, and a link or a price that has no cell of its own. */
function withTitleSplit(entry: Entry): Entry {
  const { title, url, priceText, note } = splitWishLine(entry.title);
  if ((url && entry.url) || (priceText && entry.priceText))
    return { ...entry, title: withoutMarkers(entry.title) };
  const notes = note ? [note, ...entry.notes] : entry.notes;
  return { ...entry, title, url: url ?? entry.url, priceText: priceText ?? entry.priceText, notes };
}

/** A blank row, a rule or a comment. */
const isDecoration = (cells: string[]): boolean =>
  cells.every((cell) => /^[\s:=_-]*$/.test(cell)) || (cells.length === 1 && /^#+ /.test(cells.join()));

/** Without a heading, lone cells above the first full row are the table's title if a gap or their words say so. */
function firstWishAt(rows: Row[]): number {
  const isLone = ({ cells }: Row): boolean => cells.filter(Boolean).length < 2;
  const above = rows.slice(
    0,
    Math.max(
      0,
      rows.findIndex((row) => !isLone(row)),
    ),
  );
  return above.findLastIndex(({ cells }) => cells.length === 0 || isListTitle(cells.join(" ").trim())) + 1;
}

export function* entriesOfRows({ rows: raw, headingAt }: Table): Generator<Entry> {
  const all = raw.map(rowOf);
  const heading = all[headingAt]?.cells;
  const rows = all
    .slice(heading ? headingAt + 1 : firstWishAt(all))
    // A heading may come again on each page.
    .filter(({ cells }) => !isDecoration(cells) && cells.join() !== heading?.join());
  if (rows.length === 0) return;
  const columns = columnsOf(
    heading,
    rows.map(({ cells }) => cells),
  );
  // Our own file is taken word for word, so that it gives back the same wishes.
  const isOwnExport = columns.some(({ role }) => role === "shownTo");

  for (const row of rows) {
    if (heading && row.cells.length > (raw[headingAt]?.length ?? 0))
      throw unreadable(
        `${row.place} has more cells than the heading. Put quotation marks around text that holds a separator.`,
      );
    const read = entryOf(row, columns, isOwnExport);
    const entry = isOwnExport ? read : withTitleSplit(read);
    const isSum = !entry.url && (entry.title === "" ? !entry.notes.some(hasWords) : isTotal(entry.title));
    if (!isSum || (isOwnExport && entry.title)) yield entry;
  }
}
