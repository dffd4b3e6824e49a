import { LIMITS } from "../limits";
import { findLink, hostAlone, type FoundLink } from "./link-search";
import { accept, reject, type Reader, type Reading } from "./reading";
import { asOneLine } from "./text";

const OTHER_SCHEME = /^(?:javascript|data|vbscript|file|blob):\S/i;
// Empty, "www" alone, two dots in a row, or a mark that no host has.
const NO_HOST = /^(?:www)?\.?$|\.\.|[!-,;=]/;
const ELLIPSIS = /^(?:…|\.{3})/;
// The word after a link, which may be the rest of it: mail programs break long lines.
const NEXT_WORD = /^ (?:> )?(?!https?:|www\.)([\w.~+/?&=%-]{1,200})/;
const LONG_SLUG = /(?:-\w+){3}/;
// A link that ends in a hyphen or a dot, and goes on after a space: "www. shop.example/mug".
const REST_OF_PATH = /^(?:-|.\.) [a-z][\w.-]+\//;
const NOT_A_LINK = "Enter a web link, such as https://shop.example/mug.";

export function parseAddress(link: string): URL | null {
  try {
    return new URL(link);
  } catch {
    return null;
  }
}

/** "S/M", "size=M" and "black-and-white-one" are only words, unless the link plainly stops halfway. */
function goesOn({ link, after }: FoundLink): boolean {
  const word = NEXT_WORD.exec(after)?.[1] ?? "";
  if (/%[\dA-F]{2}/.test(word) || REST_OF_PATH.test(link.slice(-1) + after)) return true;
  if (/\w=\w/.test(word)) return link.includes("?") || /[/?&]/.test(word);
  const isCutMidWord = /-[a-z]{0,2}$/.test(link) || (/-[a-z]+$/.test(link) && /^[a-z]{1,2}-/.test(word));
  return LONG_SLUG.test(word) && (isCutMidWord || /^-|[/?]\w|\.html?|\d{5}/.test(word));
}

/** Half a link would be saved without complaint, and lead the giver nowhere. */
export function checkLink(found: FoundLink): Reading<string> {
  const { link, after } = found;
  if (link.length > LIMITS.link) return reject(`Keep the link to ${LIMITS.link} characters or fewer.`);
  if (ELLIPSIS.test(after)) return reject("The link is cut short by “…”. Copy it from the shop's page.");
  if (goesOn(found))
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
