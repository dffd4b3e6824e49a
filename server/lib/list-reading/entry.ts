import type { DraftsReply } from "@shared/api";
import { readLink } from "@shared/input/link";
import { fitTitle, titleFromLink } from "@shared/input/link-title";
import type { Reader } from "@shared/input/reading";
import { readNote, readPrice, readTitle } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { invalidField, type HttpError } from "../http-error";

/** A wish as it is gathered from a line or a row, before its fields are checked. */
export interface Entry {
  /** Such as "Row 7", for a refusal. */
  place: string;
  /** The line or the cell that the title was taken from. */
  typed: string;
  title: string;
  url: string | null;
  priceText: string | null;
  notes: string[];
  quantity?: number | null;
  private?: boolean;
}

export const unreadable = (message: string): HttpError => invalidField("text", message);

const LONGEST_PIECE = LIMITS.link + 4 * (LIMITS.title + LIMITS.note);

/** Comes before any pattern runs on a line or a cell. */
export function requireShort(piece: string, place: string): void {
  if (piece.length > LONGEST_PIECE) throw unreadable(`${place} is too long for one wish.`);
}

/** By the readers that a save uses, so that whatever the preview shows can be saved. */
export function draftOf(entry: Entry): DraftsReply["drafts"][number] {
  const { place, notes, quantity } = entry;
  function checked<Value>(read: Reader<Value>, text: string | null): Value {
    const reading = read(text ?? "");
    if (!reading.ok) throw unreadable(`${place}: ${reading.message}`);
    return reading.value;
  }
  const url = checked(readLink, entry.url);
  const title = fitTitle(entry.title);
  if (!title && !url) throw unreadable(`${place} has no title and no link.`);
  return {
    title: checked(readTitle, title || titleFromLink(url ?? "")),
    url,
    note: checked(readNote, (title === entry.title ? notes : [entry.title, ...notes]).join("\n")),
    priceText: checked(readPrice, entry.priceText),
    ...(quantity !== undefined && quantity !== 1 && { quantity }),
    ...(entry.private && { private: true }),
  };
}
