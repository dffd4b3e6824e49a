import type { WishText } from "@shared/api";
import { readLink } from "@shared/input/link";
import { splitQuickWish } from "@shared/input/wish-line";
import { commonEnds } from "@/lib/utils/commonEnds";

type Texts = Record<keyof WishText, string>;

/** Keyboards add a word at a time at most, and a link is half typed for most of the way. */
const SHORTEST_PASTE = 12;

function addedLength(before: string, after: string): number {
  const { start, end } = commonEnds(before, after);
  return after.length - start - end;
}

/** What a change of the editor's Title makes of the fields. A shop's text is split as in the bar, and overwrites nothing. */
export function withTitleTyped(texts: Texts, typed: string): Partial<Texts> {
  if (addedLength(texts.title, typed) < SHORTEST_PASTE) return { title: typed };
  const { title, url, priceText, note } = splitQuickWish(typed);
  if (!url || !readLink(url).ok) return { title: typed };
  const fields = { url: texts.url.trim() || url, priceText: texts.priceText.trim() || (priceText ?? "") };
  const leftOver = [note, fields.priceText !== priceText && priceText, fields.url !== url && url];
  return { title, ...fields, note: [texts.note, ...leftOver].filter(Boolean).join("\n") };
}
