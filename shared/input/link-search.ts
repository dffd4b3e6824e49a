// Not linkify-it or linkifyjs: they take emoji and chat markup next to a link for part of it, or miss the link.
import { HIDDEN, PICTURES, WIDE_MARKS } from "./marks";

export interface FoundLink {
  /** With its scheme, which is https if none was written. */
  link: string;
  before: string;
  after: string;
}

// "https://", also as "https//", "https:/", "https:// " or "http://https://".
const SCHEME = "(?:(https?)(?::?//|:/) ?){1,2}";
// One part of a host name: up to 63 letters, digits or hyphens, in any script.
const LABEL = `[^\\s!-,./:-@[-\`{-~${WIDE_MARKS}\\udc00-\\udfff]{1,63}`;
// Without a scheme, "www." or a path marks a link among other words. Otherwise "St.Ives" would be one.
const BARE_HOST = `www\\.|((?:${LABEL}\\.){1,8}[a-z]{2,24})/`;
// The endings that shops use. The whole register would weigh more than all the readers, and holds words like "set".
const GENERAL_ENDING =
  /\.(?:com|org|net|info|biz|edu|gov|shop|store|online|site|app|link|page|market|shopping|boutique|gifts?|club|art|design|studio|xyz|asia|example|test)$/i;
const COUNTRY_ENDING =
  /\.(?:a[eirtu]|b[egry]|c[achlnoyz]|d[ek]|e[egsu]|f[imr]|g[dglr]|h[kru]|i[delnorst]|jp|k[erz]|l[iktuvy]|m[aetxy]|n[gloz]|p[ehklt]|r[osu]|s[aegik]|t[horvw]|u[aksy]|vn|za)$/i;
// "32.in/34" and "incl.de/en": before a country's ending, a number or an abbreviation is no shop.
const NO_SHOP_NAME = /^(?:[\d.x-]+|incl?|excl?|approx|max|min|no|nr|vol|sz|size)\.\w+$/i;
// The start of the line, a space, an opening mark or an emoji.
const BEFORE_HOST = `^|[\\s(<[*_~|\`'":${WIDE_MARKS}\\udc00-\\udfff]`;
// A pair of CJK brackets is part of a path where a slash stands before it, or more of the path follows.
const PAIR = "[〈《「『【][^\\s〈-】:]{1,60}[〉》」』】]";
const PAIR_IN_PATH = `[/=](?:${PAIR})+|${PAIR}(?=[^\\s:]{0,200}/[\\w%]{2})`;
// Runs to a space, a quote, an emoji, CJK punctuation, or the "](" between a Markdown link's label and address.
const BODY = `(?:${PAIR_IN_PATH}|(?!\\]\\()[^\\s<>"\`“”„«»‹›—…、。，！？；\\u3008-\\u3011${PICTURES}])+`;
// Captures the scheme, the mark before a bare host, that host, and the body.
const LINKS = new RegExp(`(?:${SCHEME}|(${BEFORE_HOST})(?=${BARE_HOST}))(${BODY})`, "gi");

const SENTENCE_END = new RegExp(`[.,;:!?'’*~|،؛؟।${HIDDEN}]`);
const OPENER_OF: Record<string, string> = { ")": "(", "）": "（", "}": "{" };
// A second link with no space before it. After one of = / ? # : it is part of the first, as in a redirect.
const NEXT_LINK = /([^=/?#:])https?:\/\/.*/i;
const FULL_WIDTH_LINK = /(?:https?：|ｈｔｔｐ|ｗｗｗ．)\S*/gi;

const countOf = (text: string, mark: string): number => text.split(mark).length - 1;

/** Drops the punctuation of the sentence around a link, but not a bracket that the link opened. */
function withoutSentenceEnd(link: string): string {
  const last = link.slice(-1);
  const opener = OPENER_OF[last];
  const isOutside = opener ? countOf(link, last) > countOf(link, opener) : SENTENCE_END.test(last);
  return isOutside ? link.slice(0, -1) : link;
}

/** Many shops' filters hold square brackets, nested too. One that the link did not open is markup. */
function upToMarkup(link: string): string {
  let depth = 0;
  for (const { 0: bracket, index } of link.matchAll(/[[\]]/g)) {
    depth += bracket === "[" ? 1 : -1;
    if (depth < 0) return link.slice(0, index);
  }
  return link.replace(/\[\/.*/, "");
}

function asFound(text: string, match: RegExpExecArray): FoundLink {
  const [whole, scheme = "https", lead = "", , body = ""] = match;
  const before = text.slice(0, match.index) + lead;
  let address = upToMarkup(body.replace(NEXT_LINK, "$1"));
  // Slack writes <link|label>. In a query the bar is more likely a shop's filter.
  if (before.endsWith("<")) address = address.replace(/^([^?|]*)\|.*/, "$1");
  for (let marks = 0; marks < 16; marks++) address = withoutSentenceEnd(address);
  // Many links end in an underscore. It is a chat app's italics only as one of a pair.
  if (before.endsWith("_")) address = address.replace(/_$/, "");
  // Copied out of a page's or a mail's source, a query has its signs escaped.
  const link = `${scheme}://${address}`.replaceAll("&amp;", "&");
  return {
    // Phone keyboards capitalise the first letter.
    link: link.replace(/^\w+:\/\/[^/?#]*/, (origin) => origin.toLowerCase()),
    before,
    after: text.slice(match.index + whole.length - body.length + address.length),
  };
}

/** "Mr.Men/Little Miss", "Node.js/Express" and "incl.block/sharpener" are titles. */
const isLikelyHost = (host: string): boolean =>
  !/\.[A-Z][a-z]+$/.test(host) &&
  (GENERAL_ENDING.test(host) || (COUNTRY_ENDING.test(host) && !NO_SHOP_NAME.test(host)));

/** The link that one line of text is about. A shop's name or a title before it may look like one too. */
export function findLink(line: string): FoundLink | null {
  const text = line.replace(FULL_WIDTH_LINK, (link) => link.normalize("NFKC"));
  const matches = [...text.matchAll(LINKS)].filter(([, , , host]) => !host || isLikelyHost(host));
  const best =
    matches.find(({ index }) => text.endsWith("](", index)) ??
    matches.find(([, scheme]) => scheme) ??
    matches[0];
  return best ? asFound(text, best) : null;
}

// A whole line that is a host with an optional path, perhaps in brackets or quotes. "12.50" and "e.g." are not.
const HOST_ALONE = new RegExp(
  `^[(<["'“‘/]{0,2}((?:${LABEL}\\.)+(?=[^\\d.]{2})${LABEL})([:/?#]\\S*|[.,!)>\\]"'”’]{0,3})$`,
);

/** Where a link is expected, `shop.example` alone is one. */
export function hostAlone(line: string): FoundLink | null {
  const [, host, rest = ""] = HOST_ALONE.exec(line) ?? [];
  return host ? findLink(`https://${host}${rest}`) : null;
}
