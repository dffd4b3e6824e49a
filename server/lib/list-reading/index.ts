/** Reads wishes out of a pasted list or a file. It saves and fetches nothing. */
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import type { DraftsReply } from "@shared/api";
import { isTitledByLink } from "@shared/input/link-title";
import { LIMITS } from "@shared/limits";
import { HttpError } from "../http-error";
import { draftOf, unreadable } from "./entry";
import { entriesOfLines } from "./lines";
import { entriesOfRows } from "./rows";
import { findTable } from "./table";

const WISHES_PER_TURN = 50;
/** A wish may take several lines, so this only bounds the work before wishes can be counted. */
const MOST_LINES = 20 * LIMITS.wishesPerList;

/** Chat apps put these lines around what is copied. */
const CODE_FENCE = /^```\w*$/gm;

const COPY_CELLS = "Open it, copy its cells and paste them here.";
const COPY_TEXT = "Open it, copy the list and paste it here.";
/** How other kinds of file begin, or what is left of them as text. */
const NOT_TEXT: [sign: RegExp, message: string][] = [
  [/^PK\x03\x04|^\ufffd{1,4}\x11|^\s*<\?xml/, `That is a workbook or a document. ${COPY_CELLS}`],
  [/^%PDF-|^\{\\rtf|^\s*<(?:!doctype|html)/i, `That is a document, not plain text. ${COPY_TEXT}`],
  [/\0/, `That is not a CSV or text file. ${COPY_TEXT}`],
  [
    /\ufffd/,
    "Some letters or signs can't be read, since the list was not saved as UTF-8. Save it as “CSV UTF-8”, or copy its cells and paste them here.",
  ],
];

export const listTooLarge = (): HttpError =>
  new HttpError("TOO_LARGE", `A pasted list or a file can be at most ${LIMITS.listBytes / 1024 / 1024} MB.`);

const tooMany = (most: number, what: string): HttpError =>
  new HttpError("LIMIT_REACHED", `Add at most ${most.toLocaleString("en")} ${what} at a time.`);

/** UTF-8, or what a byte-order mark says. */
export const decodeFile = (bytes: Uint8Array): string => legacyHookDecode(bytes, "utf-8");

export async function readDrafts(pasted: string): Promise<DraftsReply> {
  if (Buffer.byteLength(pasted) > LIMITS.listBytes) throw listTooLarge();
  const [, fault] = NOT_TEXT.find(([sign]) => sign.test(pasted)) ?? [];
  if (fault) throw unreadable(fault);
  const text = pasted
    .replace(/^\ufeff+/, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(CODE_FENCE, "");
  if (text.split("\n", MOST_LINES + 1).length > MOST_LINES) throw tooMany(MOST_LINES, "lines");

  const table = findTable(text);
  const drafts: DraftsReply["drafts"] = [];
  const titledByLink: number[] = [];
  for (const entry of table ? entriesOfRows(table) : entriesOfLines(text)) {
    if (drafts.length === LIMITS.wishesPerList) throw tooMany(LIMITS.wishesPerList, "wishes");
    const draft = draftOf(entry);
    if (draft.url && isTitledByLink(draft.title, draft.url, entry.typed)) titledByLink.push(drafts.length);
    drafts.push(draft);
    if (drafts.length % WISHES_PER_TURN === 0) await yieldToOthers();
  }
  if (drafts.length === 0) throw unreadable("No wishes were found. Put each on a line or a row of its own.");
  return { drafts, titledByLink };
}
