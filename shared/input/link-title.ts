/** What a wish is called until its shop's page has been read, or when it cannot be. */
import { LIMITS } from "../limits";
import { hostOf, parseAddress } from "./link";
import { asOneLine, characterCount, firstCharacters } from "./text";

/** Parts of a path that say what kind of page it is, and nothing about the product. */
const PAGE_KIND =
  /^(?:(?:products?|produkte?|produits?|productos?|prodotto|items?|itm|listing|artikel|article|goods|catalog(?:ue)?|category|collections?|details?|view|show|info|page|index|default|home|shop|store|buy|search|cart|basket|share|link|redirect|dp|gp|pdp?|sku|ref|offer|site|www|html|watch|pin|file|edit)\b ?)+$/i;
const LOCALE = /^[a-z]{2}[-_][a-z]{2}$/i;
const EXTENSION = /\.(?:s?html?|php|aspx?|jsp|do|prd|p|product(?:\.\d+)?)$/i;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
/** A stock number has five digits or more. "12", "500ml" and "2024" belong to the name. */
const STOCK_NUMBER = /^(?:\D*\d){5}/;
// Letters in one case after the first, as in "mug" or "LEGO", or any script beyond ASCII. A short link's "xQbT" is none.
const WORD = /^(?:[A-Z]?[a-z']{2,}|[A-Z]{3,})$|[^\0-\x7f]/;

/** Shortens a title that is too long, and marks the cut. */
export const fitTitle = (words: string): string =>
  characterCount(words) <= LIMITS.title ? words : `${firstCharacters(words, LIMITS.title - 1).trimEnd()}…`;

function decoded(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    // Escaped in an older encoding than UTF-8.
    return "";
  }
}

function wordsOf(part: string): string[] {
  if (LOCALE.test(part) || part.includes("=")) return [];
  const text = asOneLine(
    decoded(part)
      .replace(EXTENSION, "")
      .replace(UUID, "")
      .replace(/[-_+,]/g, " "),
  );
  const words = text.split(" ");
  while (STOCK_NUMBER.test(words[0] ?? "")) words.shift();
  while (STOCK_NUMBER.test(words.at(-1) ?? "")) {
    words.pop();
    if (/^(?:p|id|sku|dp)$/i.test(words.at(-1) ?? "")) words.pop();
  }
  const isName = words.some((word) => WORD.test(word) && !/^[a-z]{2}$/i.test(word));
  return isName && !PAGE_KIND.test(words.join(" ")) ? words : [];
}

/** "Cast Iron Skillet" from `https://shop.example/Cast-Iron-Skillet/dp/B000`. The host, when a link holds no words. */
export function titleFromLink(link: string): string {
  const address = parseAddress(link);
  if (!address) return fitTitle(link);
  const names = address.pathname
    .split("/")
    .map(wordsOf)
    .filter((words) => words.length > 0);
  // Categories come before the product. A single word after a longer name is a colour or a tab.
  const words = names.filter(({ length }) => length > 1).pop() ?? names.pop();
  if (!words) return fitTitle(hostOf(link));
  const title = words.join(" ");
  return fitTitle(/^[a-z][A-Z]/.test(title) ? title : title.charAt(0).toUpperCase() + title.slice(1));
}

/** Its link held no words, and its page gave no name. */
export const lacksName = ({ title, url }: { title: string; url: string | null }): boolean =>
  url !== null && title === hostOf(url);

/**
 * Whether a shop's title may take this one's place. `typed` is the text that the wish was made from, since
 * someone may have written the very words that are in the link.
 */
export function isTitledByLink(title: string, url: string, typed: string | undefined): boolean {
  if (title !== titleFromLink(url)) return false;
  if (lacksName({ title, url })) return true;
  return (
    typed !== undefined &&
    !typed
      .split(url.replace(/^https?:\/\//, ""))
      .join(" ")
      .includes(title)
  );
}
