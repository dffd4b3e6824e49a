/** One line, typed into the quick-add bar or pasted from a shop or a list, as a wish. */
import type { WishText } from "../api";
import { LIMITS } from "../limits";
import { checkLink } from "./link";
import { findLink } from "./link-search";
import { fitTitle, titleFromLink } from "./link-title";
import { MARKS } from "./marks";
import { asOneLine, firstCharacters } from "./text";

const HAS_WORDS = new RegExp(`[^${MARKS}]`);
const LEADS_TO_LINK = /[\s,;:|(<[«“"*_~`–—-]{1,9}$/;
const FOLLOWS_LINK = /^[\s.,;:!?|)>\]»”"*_~`–—-]+/;

// Among other words, only a currency that can be nothing else marks a price: "6 ft" and "5 pounds" are sizes.
const SIGN =
  "(?:\\b[A-Z]{1,3})?\\$|[€£¥฿\\u20a0-\\u20bf]|\\b(?:USD|EUR|GBP|CAD|AUD|NZD|CHF|SEK|NOK|DKK|PLN|CZK|JPY|INR)";
const UNIT = `${SIGN}|EUR|[Ee]uros?|dollars|bucks|quid|kr\\.?|zł|Kč|руб\\.?|[円元원]`;
const FIGURE = "\\d{1,7}(?:[.,' ]\\d{3}){0,2}(?:[.,](?:\\d\\d?|-))?";
const TO = " ?(?:[-–]|to) ?";
const ROUGHLY = "(?:(?:[Aa]bout|[Aa]round|[Aa]pprox\\.?|[Uu]nder|[Uu]p to|[Ff]rom|ca\\.) |~ ?)?";
const PRICE = `${ROUGHLY}(?:(?:${SIGN}) ?${FIGURE}(?:${TO}(?:${SIGN})?${FIGURE})?(?: (?:USD|CAD|AUD|NZD))?|(?:${FIGURE}[-–])?${FIGURE} ?(?:${UNIT}))(?:\\+|-?ish| each)?`;
const PRICE_ALONE = new RegExp(`^(?:[Pp]rice: ?)?\\(?(${PRICE})\\)?$`);
// A price ends the words, or a mark parts it from what follows. In "£20 book token" it belongs to the title.
const PRICE_AMONG_WORDS = new RegExp(
  `(?:^|[ (]|(\\D)[,;|])(?:for |at |[Pp]rice: ?)?(${PRICE})(?:[).!]?$|\\) |[,;|](?!\\d)| [-–—|·] )`,
);

// A bullet, a check box or a number such as "1." or "(2)". "3.5mm cable" and "-10° sleeping bag" have none.
const MARKER =
  /^(?:[•◦‣⁃·●○▪▫■□◻◽➢➤►▶→☐☑☒✅✓✔・\uf0a7\uf0b7]\ufe0f?|[-–—](?![\d-])|[*+>](?= )|\[[ xX✓]?\](?!\()|\(?\d{1,4}[.)](?= |[A-Za-z]{3})|#\d{1,4}[.:]? |[a-z][.)](?= ))\s*/;

export const hasWords = (text: string): boolean => HAS_WORDS.test(text);

export function withoutMarkers(line: string): string {
  const rest = line.replace(MARKER, "");
  // "- [ ] Socks" has two. In "- 1. FC Köln shirt" the number is the title's.
  return /^[^\w(]/.test(rest) ? rest.replace(MARKER, "") : rest;
}

/** The price, where a line or a cell holds nothing else. */
export const priceAlone = (text: string): string | null =>
  (text.length <= LIMITS.priceText && PRICE_ALONE.exec(text)?.[1]) || null;

/** Takes the first price out of the words, and leaves what stood before and after it. */
function takePrice(parts: string[]): { words: string[]; priceText: string | null } {
  for (const [place, part] of parts.entries()) {
    const match = PRICE_AMONG_WORDS.exec(part);
    const [whole = "", lastLetter = "", priceText = ""] = match ?? [];
    if (!match || priceText.length > LIMITS.priceText) continue;
    const before = (part.slice(0, match.index) + lastLetter).replace(/[\s,;:|(@·–—-]{1,9}$/, "");
    const after = part.slice(match.index + whole.length).replace(FOLLOWS_LINK, "");
    const words = [...parts.slice(0, place), before, after, ...parts.slice(place + 1)];
    return { words: words.filter(hasWords), priceText };
  }
  return { words: parts.filter(hasWords), priceText: null };
}

/** Splits a line into a title, a link, a price and a note. The note may be over its limit. */
export function splitWishLine(typed: string): Required<WishText> {
  const text = withoutMarkers(asOneLine(typed));
  const found = findLink(text);
  if (!found) {
    const { words, priceText } = takePrice([text]);
    const [title, ...rest] = words;
    return title && priceText
      ? { title, url: null, priceText, note: rest.join("\n") || null }
      : { title: text, url: null, priceText: null, note: null };
  }
  const before = found.before.replace(LEADS_TO_LINK, "").replace(/^\[([^\]]*)\]$/, "$1");
  const { words, priceText } = takePrice([before, found.after.replace(FOLLOWS_LINK, "")]);
  const name = words.find((part) => !/^https?:/i.test(part)) ?? titleFromLink(found.link);
  const title = fitTitle(name);
  return {
    title,
    // A faulty link goes on as it was typed, so that the refusal names its fault.
    url: checkLink(found).ok ? found.link : text,
    priceText,
    note: words.filter((part) => part !== title).join("\n") || null,
  };
}

/** The same for the bar and the editor, where a shop's long sales talk is cut to fit the note. */
export function splitQuickWish(typed: string): Required<WishText> {
  const wish = splitWishLine(typed);
  return { ...wish, note: wish.note && firstCharacters(wish.note, LIMITS.note) };
}

/** Whether pasted text holds several wishes. A shop's share text, with its link or price on a line below, is one. */
export function isSeveralWishes(pasted: string): boolean {
  const lines = pasted
    .split(/[\r\n\u2028\u2029]+/, 20)
    .map((line) => line.trim())
    .filter((line) => line !== "");
  if (lines.length < 2) return false;
  if (lines.length > 3 || lines.some((line) => line.includes("\t") || MARKER.test(line))) return true;
  const links = lines.map((line) => findLink(line.slice(0, LIMITS.link)));
  const named = lines.filter((line, at) => !priceAlone(line) && links[at]?.before !== "");
  return named.length > 1 || links.filter(Boolean).length > 1;
}
