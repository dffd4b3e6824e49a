import { LIMITS } from "../limits";
import { findLink, hostAlone, type FoundLink } from "./link-search";
import { MARKS } from "./marks";
import { accept, reject, type Reader, type Reading } from "./reading";
import { asOneLine, characterCount, firstCharacters } from "./text";

const OTHER_SCHEME = /^(?:javascript|data|vbscript|file|blob):\S/i;
// Empty, "www" alone, two dots in a row, or a mark that no host has.
const NO_HOST = /^(?:www)?\.?$|\.\.|[!-,;=]/;
const ELLIPSIS = /^(?:…|\.{3})/;
// After a break in a link comes a piece of a query or a long path. "S/M" and "black/white" are only words.
const REST_OF_LINK = /^ (?:> )?(?!https?:|www\.)[\w.~+/?&-]{0,200}(?:\w=\w|%[\dA-F]{2}|(?:-\w+){3})/;
// A link that ends in a hyphen or a dot, and goes on after a space: "www. shop.example/mug".
const REST_OF_PATH = /^(?:-|.\.) [a-z][\w.-]+\//;
const NOT_A_LINK = "Enter a web link, such as https://shop.example/mug.";

function parseAddress(link: string): URL | null {
  try {
    return new URL(link);
  } catch {
    return null;
  }
}

/** Half a link would be saved without complaint, and lead the giver nowhere. */
function checkLink({ link, after }: FoundLink): Reading<string> {
  if (link.length > LIMITS.link) return reject(`Keep the link to ${LIMITS.link} characters or fewer.`);
  if (ELLIPSIS.test(after)) return reject("The link is cut short by “…”. Copy it from the shop's page.");
  if (REST_OF_LINK.test(after) || REST_OF_PATH.test(link.slice(-1) + after))
    return reject("The link is split by a space or a line break. Remove it, or paste the link alone.");
  return NO_HOST.test(parseAddress(link)?.hostname ?? "") ? reject(NOT_A_LINK) : accept(link);
}

/** Takes the link out of whatever a share sheet or a keyboard put around it. Empty means none. */
export const readLink: Reader<string | null> = (typed) => {
  const text = asOneLine(typed);
  if (!text) return accept(null);
  const found = findLink(text) ?? hostAlone(text);
  return found && !OTHER_SCHEME.test(text) ? checkLink(found) : reject(NOT_A_LINK);
};

/** How a link is shown: `shop.example`. */
export const hostOf = (link: string): string => parseAddress(link)?.hostname.replace(/^www\./, "") ?? link;

export interface QuickWish {
  title: string;
  url: string | null;
  /** The words that have no room in the title. */
  note: string | null;
}

const HAS_WORDS = new RegExp(`[^${MARKS}]`);
const LEADS_TO_LINK = /[\s,:|(<[«“"*_~`–—-]{1,9}$/;
const FOLLOWS_LINK = /^[\s.,;:!?|)>\]»”"*_~`–—-]+/;

/** Splits one line of the quick-add bar, typed or pasted from a shop, into a title, a link and a note. */
export function splitQuickWish(typed: string): QuickWish {
  const text = asOneLine(typed);
  const found = findLink(text);
  if (!found) return { title: text, url: null, note: null };
  // A faulty link goes on as it was typed, so that the refusal names its fault.
  const url = checkLink(found).ok ? found.link : text;

  const before = found.before.replace(LEADS_TO_LINK, "").replace(/^\[([^\]]*)\]$/, "$1");
  const after = found.after.replace(FOLLOWS_LINK, "");
  const parts = [before, after].filter((part) => HAS_WORDS.test(part));
  const words = parts.find((part) => !/^https?:/i.test(part)) ?? hostOf(found.link);
  const fits = characterCount(words) <= LIMITS.title;
  const rest = parts.filter((part) => part !== words || !fits).join("\n");
  return {
    title: fits ? words : `${firstCharacters(words, LIMITS.title - 1).trimEnd()}…`,
    url,
    note: firstCharacters(rest, LIMITS.note) || null,
  };
}
