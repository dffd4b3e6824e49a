/** A list with a wish to a line, as in a note, a chat or a mail. */
import { readLink } from "@shared/input/link";
import { readQuantity } from "@shared/input/quantity";
import { asOneLine } from "@shared/input/text";
import { hasWords, priceAlone, splitWishLine, withoutMarkers } from "@shared/input/wish-line";
import { requireShort, type Entry } from "./entry";
import { isListTitle, isTotal, roleOf } from "./headings";

interface Line {
  place: string;
  /** Without its marker. */
  text: string;
  isMarked: boolean;
  isIndented: boolean;
  followsBlank: boolean;
}

const LINK_ALONE = /^(?:(?:link|url): ?)?<?((?:https?:\/\/|www\.)\S+)$/i;
const LABELLED = /^(price|how many|quantity|qty|note): ?(.+)/i;

/** A spreadsheet with one column writes quotes around a comma, and separators for columns that were emptied. */
function unquoted(line: string): string {
  const cell = line.replace(/^[,;]+|[,;]{1,99}$/g, "");
  return /^"((?:[^"]|"")*)"$/.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell;
}

function linesOf(text: string): Line[] {
  const all = text.split("\n");
  const lines = all.flatMap((raw, index) => {
    const place = `Line ${index + 1}`;
    requireShort(raw, place);
    const whole = unquoted(asOneLine(raw));
    const rest = withoutMarkers(whole);
    if (!hasWords(rest) && !/\p{Extended_Pictographic}/u.test(rest)) return [];
    const [isIndented, followsBlank] = [/^\s/.test(raw), !all[index - 1]?.trim()];
    return { place, text: rest, isMarked: rest !== whole, isIndented, followsBlank };
  });
  // Bare numbers are markers only where they count up: "2 mugs" is a wish.
  const countsUp = lines.length > 2 && lines.every((line, at) => line.text.startsWith(`${at + 1} `));
  return countsUp
    ? lines.map((line) => ({ ...line, text: withoutMarkers(line.text.replace(/^\d+ /, "")) }))
    : lines;
}

/** The list's title, a section's, or the names of columns that are lined up with spaces. */
function isCaption(
  { text, isMarked, followsBlank }: Line,
  next: Line | undefined,
  isFirst: boolean,
): boolean {
  if (isMarked || LINK_ALONE.test(next?.text ?? "") || /https?:|www\./i.test(text)) return false;
  if (/^#+ |:$/.test(text) || (followsBlank && next?.isMarked && !priceAlone(text))) return true;
  return isFirst && (roleOf(text) !== undefined || text.split(/[ ,]+/).every(roleOf));
}

/** Gives whether the line only says more about the wish above it: its link, its price or a note. */
function addTo(entry: Entry, above: Line, line: Line): boolean {
  const { text } = line;
  const isBeneath = above.isMarked && line.isIndented && !above.isIndented;
  if (line.isMarked && !isBeneath) return false;
  const [, label = "", value = ""] = LABELLED.exec(text) ?? [];
  const price = /^price/i.test(label) ? value : priceAlone(text);
  const link = readLink(LINK_ALONE.exec(text)?.[1] ?? "");
  const quantity = readQuantity(value);

  if (price && !entry.priceText) entry.priceText = price;
  else if (link.ok && link.value && !entry.url) entry.url = link.value;
  else if (/^[hq]/i.test(label) && quantity.ok) entry.quantity = quantity.value;
  else if (/^note/i.test(label)) entry.notes.push(value);
  else if (isBeneath && !line.isMarked) entry.notes.push(text);
  else return false;
  return true;
}

/** Some apps share the link first, and the title beneath it. */
function withTitlesFirst(lines: Line[]): Line[] {
  const alternates = lines.every(
    ({ text, isMarked }, at) => !isMarked && LINK_ALONE.test(text) === (at % 2 === 0),
  );
  return alternates && lines.length % 2 === 0 ? lines.map((line, at) => lines[at ^ 1] ?? line) : lines;
}

export function* entriesOfLines(text: string): Generator<Entry> {
  const lines = withTitlesFirst(linesOf(text));
  let open: { entry: Entry; line: Line } | undefined;
  for (const [at, line] of lines.entries()) {
    if (open && addTo(open.entry, open.line, line)) continue;
    const isTitled = !open && !line.isMarked && isListTitle(line.text);
    if (isTitled || isCaption(line, lines[at + 1], !open)) continue;
    const { note, ...wish } = splitWishLine(line.text);
    if (isTotal(wish.title)) continue;
    if (open) yield open.entry;
    open = { line, entry: { ...wish, place: line.place, typed: line.text, notes: note ? [note] : [] } };
  }
  if (open) yield open.entry;
}
