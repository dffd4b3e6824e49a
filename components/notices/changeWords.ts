import type { WishChange } from "@shared/api";
import { hostOf } from "@shared/input/link";

const FIELD_NAMES = { title: "title", url: "link", note: "note", priceText: "price", photo: "photo" };

/** What a field of a claimed wish was, and what it is now. */
export function changeInWords({ field, was, now }: WishChange): string {
  if (field === "quantity")
    return `It now asks for ${now ?? "any number"} instead of ${was ?? "any number"}.`;
  const subject = `The ${FIELD_NAMES[field]}`;
  const [before, after] = [was, now].map((text) => text && `“${field === "url" ? hostOf(text) : text}”`);
  // A note often brings its own full stop.
  const stop = /[.!?]”$/.test(after ?? "") ? "" : ".";
  if (before === after) return `${subject} changed.`;
  if (!before) return `${subject} is now ${after}${stop}`;
  return after ? `${subject} was ${before}, and is now ${after}${stop}` : `${subject} ${before} was removed.`;
}
