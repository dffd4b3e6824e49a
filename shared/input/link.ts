import { LIMITS } from "../limits";
import { accept, reject, type Reader } from "./reading";
import { asOneLine, characterCount, firstCharacters } from "./text";

// A scheme, "www." or a path marks a link among other words. Without one, "Node.js" would be a link.
const LINK_START = /\bhttps?:\/\/|(?:^|[\s(<[])(?=www\.|(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}\/)/i;
const LINK_BODY = /^[^\s<>"“”«»「」【】，。！\u2600-\u27bf\ud83c-\ud83e]*/;
const BARE_HOST = /^(?:[^\s/:@.?#]{1,63}\.)+[^\s/:@.?#\d]{2,63}(?::\d+)?(?:[/?#]\S*)?$/;
const OTHER_SCHEME = /^(?:javascript|data|vbscript|file|blob):/i;
const OPENER_OF: Record<string, string> = { ")": "(", "]": "[", "}": "{" };
const NOT_A_LINK = "Enter a web link, such as https://shop.example/mug.";

const countOf = (text: string, mark: string): number => text.split(mark).length - 1;

/** Drops the punctuation of the sentence around a link, but not a bracket that the link opened. */
function withoutSentenceEnd(link: string, marksLeft = 8): string {
  const last = link.slice(-1);
  const opener = OPENER_OF[last];
  const isOutside = opener ? countOf(link, last) > countOf(link, opener) : /[.,;:!?'’…*]/.test(last);
  return isOutside && marksLeft > 0 ? withoutSentenceEnd(link.slice(0, -1), marksLeft - 1) : link;
}

interface FoundLink {
  link: string;
  before: string;
  after: string;
}

function findLink(text: string): FoundLink | null {
  const marker = LINK_START.exec(text);
  if (!marker) return null;
  const start = marker.index + (marker[0].endsWith("/") ? 0 : marker[0].length);
  const [whole = ""] = LINK_BODY.exec(text.slice(start)) ?? [];
  return {
    link: withoutSentenceEnd(whole),
    before: text.slice(0, start),
    after: text.slice(start + whole.length),
  };
}

function parseAddress(link: string): URL | null {
  try {
    return new URL(link);
  } catch {
    return null;
  }
}

/** Takes the link out of whatever a share sheet or a keyboard put around it. Empty means none. */
export const readLink: Reader<string | null> = (typed) => {
  const text = asOneLine(typed);
  if (!text) return accept(null);
  const found = findLink(text)?.link ?? BARE_HOST.exec(text)?.[0];
  if (!found || OTHER_SCHEME.test(text)) return reject(NOT_A_LINK);

  // Phone keyboards capitalise the first letter.
  const link = /^https?:\/\//i.test(found)
    ? found.replace(/^https?/i, (scheme) => scheme.toLowerCase())
    : `https://${found.replace(/^[^/?#]+/, (host) => host.toLowerCase())}`;
  if (link.length > LIMITS.link) return reject(`Keep the link to ${LIMITS.link} characters or fewer.`);
  return parseAddress(link)?.hostname ? accept(link) : reject(NOT_A_LINK);
};

/** How a link is shown: `shop.example`. */
export const hostOf = (link: string): string => parseAddress(link)?.hostname.replace(/^www\./, "") ?? link;

export interface QuickWish {
  title: string;
  url: string | null;
  /** The whole text, when it was too long for a title. */
  note: string | null;
}

/** Splits one line of the quick-add bar, typed or pasted from a shop, into a title and a link. */
export function splitQuickWish(typed: string): QuickWish {
  const text = asOneLine(typed);
  const found = findLink(text);
  const reading = found && readLink(found.link);
  const url = reading?.ok ? reading.value : null;
  if (!found || !url) return { title: text, url: null, note: null };

  const words =
    found.before.replace(/[\s:|(<[«“–—-]{1,9}$/, "") ||
    found.after.replace(/^[\s:|)>\]»”–—-]+/, "") ||
    hostOf(url);
  if (characterCount(words) <= LIMITS.title) return { title: words, url, note: null };
  return {
    title: `${firstCharacters(words, LIMITS.title - 1).trimEnd()}…`,
    url,
    note: firstCharacters(words, LIMITS.note),
  };
}
