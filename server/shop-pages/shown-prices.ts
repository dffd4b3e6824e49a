/** The prices that a visitor would see on a page, each scored by how much it looks like the product's own. */
import type { Price } from "@shared/api";
import { readAmount } from "@shared/prices";
import { isTag, isText, type Element, type ParentNode } from "domhandler";
import { classAndId, type Page } from "./page";

export interface ShownPrice extends Price {
  score: number;
  /** Struck out, or marked as the price before a reduction. */
  isFormer: boolean;
}

const NO_TEXT = new Set(["script", "style", "template", "noscript", "svg", "head", "select", "textarea"]);
const STRUCK = new Set(["del", "s", "strike"]);
const PAGE_EDGES = new Set(["nav", "footer"]);
const LONGEST_PRICE = 48;
const BARE_AMOUNT = /^\D{0,12}\d[\d ,.]*[.,]\d\d\D{0,8}$/;

const HIDDEN_STYLE = /display:\s*none/;
const PRICE_LABEL = /pri[cjsx]|pre[cçiz][iosz]|cena|fiyat|cost|amount/i;
const CURRENT_LABEL = /final|current|special|sale|now|new|our|actual|offer|main|product/i;
const FORMER_LABEL =
  /(?:^|[^a-z])(?:old|was|rrp|msrp|uvp|before|previous|former)|strike|crossed|compare.?(?:at|price)|line-through|(?:list|retail|market|original).?price|price.?(?:old|was|list|retail|original|standard)/i;
const FORMER_WORDS = /\b(?:was|rrp|msrp|uvp|statt|antes|list|retail|regular|original|compare)\b/i;
const OTHER_PRODUCTS =
  /related|up-?sell|cross-?sell|recommend|similar|recently|also|carousel|mini-?(?:cart|basket|bag)|footer|menu/i;
const OTHER_AMOUNT_LABEL = /shipping|delivery|saving|you-?save|instal?lment|per-?unit|unit-?price|subtotal/i;
const OTHER_AMOUNT_WORDS =
  /\b(?:sav(?:e|ings?)|shipping|delivery|postage|over|orders?|spend|month|payments|versand\w*|livraison|env[ií]o)\b|\d ?x |^\+/i;

/** What the elements around a text say about it. */
interface Context {
  score: number;
  isFormer: boolean;
  /** How many levels up the nearest element is that calls itself a price. */
  fromPriceLabel: number;
}

interface Candidate {
  price: Price;
  text: string;
  /** The text before it, such as "Price:". */
  textBefore: string;
  container: ParentNode;
  context: Context;
  /** How many texts come before it. */
  textIndex: number;
}

function contextIn(element: Element, outer: Context): Context {
  const { name, attribs } = element;
  const label = classAndId(element);
  const isPrice = PRICE_LABEL.test(label) || attribs.itemprop === "price";
  let score = outer.score;
  if (isPrice && CURRENT_LABEL.test(label)) score = Math.min(score + 1, 1);
  if (PAGE_EDGES.has(name) || OTHER_PRODUCTS.test(label) || OTHER_AMOUNT_LABEL.test(label)) score -= 4;
  if (name === "a" && !/^(?:#|javascript|$)/.test(attribs.href ?? "")) score -= 4;
  if ("hidden" in attribs || HIDDEN_STYLE.test(attribs.style ?? "")) score -= 3;
  const isFormer = STRUCK.has(name) || FORMER_LABEL.test(`${label} ${attribs.style ?? ""}`);
  return {
    score,
    isFormer: outer.isFormer || isFormer,
    fromPriceLabel: isPrice ? 0 : outer.fromPriceLabel + 1,
  };
}

const NO_CONTEXT: Context = { score: 0, isFormer: false, fromPriceLabel: Infinity };

/** Worked out on demand, since few elements hold a price. */
function contextReader({ heading }: Page): (node: ParentNode) => Context {
  const known = new Map<ParentNode, Context>();
  // What holds the heading holds the product, whatever it is called.
  for (let node = heading?.parent; node; node = node.parent) known.set(node, NO_CONTEXT);
  return function contextOf(node: ParentNode): Context {
    if (!isTag(node) || !node.parent || node.name === "body" || node.name === "html") return NO_CONTEXT;
    const context = known.get(node) ?? contextIn(node, contextOf(node.parent));
    known.set(node, context);
    return context;
  };
}

/** Whether a price is only part of a longer one: "$19" of "$19.99", or an amount whose currency stands beside it. */
const isPartOf = (whole: string, { price, text }: Candidate): boolean =>
  !price.currency || /^[.,] ?\d\d(?!\d)/.test(whole.split(text)[1] ?? "");

function findCandidates(page: Page): { candidates: Candidate[]; headingIndex?: number } {
  const candidates: Candidate[] = [];
  const texts: string[] = [];
  const amounts = new Map<string, Price | null>();
  const contextOf = contextReader(page);
  let headingIndex: number | undefined;

  function candidateIn(spaced: string, textIndex: number, container: ParentNode): Candidate | undefined {
    const text = spaced.replace(/ +/g, " ").trim();
    if (text.length > LONGEST_PRICE || !/\d/.test(text)) return undefined;
    if (!amounts.has(text)) amounts.set(text, readAmount(text));
    const price = amounts.get(text);
    if (!price?.amount) return undefined;
    const isPrice = price.currency || (BARE_AMOUNT.test(text) && contextOf(container).fromPriceLabel === 0);
    return isPrice
      ? {
          price,
          text,
          textBefore: texts[textIndex - 1] ?? "",
          container,
          context: contextOf(container),
          textIndex,
        }
      : undefined;
  }

  /** Gives the text within, or null once that is too long for a price. */
  function visit(parent: ParentNode): string | null {
    const [textIndex, firstInner] = [texts.length, candidates.length];
    const ownIndexes: number[] = [];
    let whole: string | null = "";
    for (const child of parent.children) {
      let part: string | null = "";
      if (isText(child)) {
        const text = child.data.trim();
        part = text ? child.data.replace(/\s+/g, " ") : " ";
        if (text) ownIndexes.push(texts.push(part.trim()) - 1);
      } else if (isTag(child) && !NO_TEXT.has(child.name)) {
        if (child === page.heading) headingIndex = texts.length;
        part = visit(child);
        // Cents that are raised, with no separator.
        if (part && whole && /^ ?\d\d ?$/.test(part) && /(?:^|[^\d.,])\d[\d,]* ?$/.test(whole))
          whole = `${whole.trimEnd()}.`;
      }
      whole = whole === null || part === null || whole.length > LONGEST_PRICE * 2 ? null : whole + part;
    }

    // A price is often set in several elements, so it is read from the smallest that holds it whole.
    const inner = candidates[firstInner];
    const mayJoin =
      !inner || (candidates.length === firstInner + 1 && whole !== null && isPartOf(whole, inner));
    const joined = whole && mayJoin ? candidateIn(whole, textIndex, inner?.container ?? parent) : undefined;
    if (joined) candidates[firstInner] = joined;
    else
      for (const own of ownIndexes) {
        const candidate = candidateIn(texts[own] ?? "", own, parent);
        if (candidate) candidates.push(candidate);
      }
    return whole;
  }

  visit(page.document);
  return { candidates, headingIndex };
}

/** A product's price follows its name closely, and now and then comes just before it. */
function nearness(distance: number): number {
  if (distance < 0) return distance > -8 ? 1.5 : -2;
  return 4 - Math.log2(1 + distance / 8);
}

export function shownPrices(page: Page): ShownPrice[] {
  const { candidates, headingIndex } = findCandidates(page);
  return candidates.map(({ price, text, textBefore, context, textIndex }) => {
    const words = textBefore.length < 30 && !/\d/.test(textBefore) ? `${textBefore} ${text}` : text;
    const isFormer = context.isFormer || FORMER_WORDS.test(words);
    const score =
      context.score +
      (context.fromPriceLabel <= 2 || PRICE_LABEL.test(words) ? 2 : 0) +
      (headingIndex === undefined ? 1 - textIndex / 1000 : nearness(textIndex - headingIndex)) -
      (OTHER_AMOUNT_WORDS.test(words) ? 4 : 0) -
      (isFormer ? 2.5 : 0);
    return { ...price, score, isFormer };
  });
}
