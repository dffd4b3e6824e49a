import { LIMITS } from "../limits";
import { accept, reject, type Reader } from "./reading";
import { asOneLine, characterCount, firstCharacters } from "./text";

const MARKED_LINK = /(?:\bhttps?:\/\/|(?<![\w@.:/-])www\.)[^\s<>"“”«»「」【】，。！]+/i;
const BARE_LINK = /^(?:[^\s/:@.?#]{1,63}\.)+[^\s/:@.?#\d]{2,63}(?::\d+)?(?:[/?#]\S*)?$/;
const OTHER_SCHEME = /^(?:javascript|data|vbscript|file|blob):/i;
const CLOSERS: Record<string, string> = { ")": "(", "]": "[", "}": "{" };
const NOT_A_LINK = "Enter a web link, such as https://shop.example/mug.";

/** Drops the punctuation of the sentence around a link, but not a bracket that the link opened. */
function withoutSentenceEnd(link: string): string {
  let end = link.length;
  for (; end > 0; end -= 1) {
    const last = link.charAt(end - 1);
    const opener = CLOSERS[last];
    if (opener ? link.includes(opener) : !".,;:!?'’…".includes(last)) break;
  }
  return link.slice(0, end);
}

interface FoundLink {
  link: string;
  before: string;
  after: string;
}

function findLink(text: string): FoundLink | null {
  const marked = MARKED_LINK.exec(text);
  if (!marked) return BARE_LINK.test(text) ? { link: withoutSentenceEnd(text), before: "", after: "" } : null;
  return {
    link: withoutSentenceEnd(marked[0]),
    before: text.slice(0, marked.index),
    after: text.slice(marked.index + marked[0].length),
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
  const found = OTHER_SCHEME.test(text) ? null : findLink(text);
  if (!found) return reject(NOT_A_LINK);

  const link = /^https?:\/\//i.test(found.link)
    ? found.link.replace(/^https?/i, (scheme) => scheme.toLowerCase())
    : `https://${found.link.replace(/^www\./i, "www.")}`;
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
  // Without a scheme, "www." or a path, "Node.js" is a title.
  const found = MARKED_LINK.test(text) || text.includes("/") ? findLink(text) : null;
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
