/** A shop's page, parsed once into the parts that the readers of title, price and photo share. */
import { isUtf8 } from "node:buffer";
import { asOneLine, asSearchable } from "@shared/input/text";
import { isTag, type Document, type Element, type ParentNode } from "domhandler";
import { textContent } from "domutils";
import { decodeBuffer } from "encoding-sniffer";
import { parseDocument } from "htmlparser2";

export interface Download {
  /** After any redirects. */
  url: string;
  bytes: Uint8Array;
  /** From the `Content-Type` header. */
  charset?: string;
}

export interface Page {
  url: string;
  document: Document;
  /** In the order of the source. */
  elements: Element[];
  /** The first `<meta>` of each property or name, in lower case. */
  meta: Map<string, string>;
  /** The text of `<title>`. */
  title: string;
  /** The heading that names what the page is about. */
  heading: Element | undefined;
}

export const textOf = (element: Element): string => asOneLine(textContent(element));

/** The class and id, in which shops say what a part is for. */
export const classAndId = ({ attribs }: Element): string => `${attribs.class ?? ""} ${attribs.id ?? ""}`;

const wordsIn = (text: string): string[] => asSearchable(text.slice(0, 300)).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Gives a measure of how well a name fits these titles: the words it shares with them, less those it does not. */
export function wordOverlapWith(...titles: (string | undefined)[]): (name: string) => number {
  const known = new Set(titles.flatMap((title) => wordsIn(title ?? "")));
  return (name) => [...new Set(wordsIn(name))].reduce((sum, word) => sum + (known.has(word) ? 1 : -0.5), 0);
}

/** The item with the highest score, and of several the first. */
export function highest<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

function collectElements(parent: ParentNode, found: Element[]): Element[] {
  for (const child of parent.children) {
    if (!isTag(child)) continue;
    found.push(child);
    if (child.name !== "svg") collectElements(child, found);
  }
  return found;
}

function mainHeading(elements: Element[], fit: (name: string) => number): Element | undefined {
  const headings = elements.filter(({ name }) => name === "h1" || name === "h2" || name === "h3");
  const scoreOf = (heading: Element): number => {
    const text = textOf(heading);
    return text ? fit(text) + (heading.name === "h1" ? 2.5 : -1) : -Infinity;
  };
  const best = highest(headings, scoreOf);
  return best && (scoreOf(best) > 0 || best.name === "h1") ? best : undefined;
}

/** Most of a page is code and styles, which a pattern skips many times faster than the parser does. JSON-LD is kept. */
const SCRIPTS_AND_COMMENTS =
  /<!--[^]*?(?:-->|$)|<script\b[^>]{0,500}ld\+json[^]*?(?:<\/script>|$)|<(script|style)[\s>][^]*?(?:<\/\1\s*>|$)/gi;

const withoutCode = (html: string): string =>
  html.replace(SCRIPTS_AND_COMMENTS, (part, code) => (code || part.startsWith("<!") ? "" : part));

function markupOf(bytes: Uint8Array, charset: string | undefined): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  // Text in another encoding is almost never valid UTF-8, while pages often misstate theirs.
  if (!isUtf8(buffer)) return withoutCode(decodeBuffer(buffer, { transportLayerEncodingLabel: charset }));
  // Byte for byte at first, so that only what is kept needs decoding.
  return Buffer.from(withoutCode(buffer.toString("latin1")), "latin1").toString();
}

export function parsePage({ url, bytes, charset }: Download): Page {
  const document = parseDocument(markupOf(bytes, charset));
  const elements = collectElements(document, []);
  const meta = new Map<string, string>();
  for (const { name, attribs } of elements) {
    const key = name === "meta" && (attribs.property ?? attribs.name)?.toLowerCase();
    if (key && attribs.content?.trim() && !meta.has(key)) meta.set(key, attribs.content.trim());
  }
  const titleElement = elements.find(({ name }) => name === "title");
  const title = titleElement ? textOf(titleElement) : "";
  const heading = mainHeading(elements, wordOverlapWith(title, meta.get("og:title")));
  return { url, document, elements, meta, title, heading };
}
