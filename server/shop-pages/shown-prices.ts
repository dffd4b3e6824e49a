/** The prices that a visitor would see on a page, each scored by how much it looks like the product's own. */
import type { Price } from "@shared/api";
import { readAmount } from "@shared/prices";
import { isTag, isText, type Element, type ParentNode } from "domhandler";
import { labelOf, type Page } from "./page";

export interface ShownPrice extends Price {
  score: number;
  /** Struck out, or marked as the price before a reduction. */
  isFormer: boolean;
}

const NO_TEXT = new Set(["script", "style", "template", "noscript", "svg", "head", "select", "textarea"]);
const STRUCK = new Set(["del", "s", "strike"]);
const MARGINS = new Set(["nav", "footer"]);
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
interface Setting {
  score: number;
  isFormer: boolean;
  /** How many levels up the nearest element is that calls itself a price. */
  fromPriceLabel: number;
}

interface Sighting {
  price: Price;
  text: string;
  /** The text before it, such as "Price:". */
  lead: string;
  holder: ParentNode;
  setting: Setting;
  /** How many texts come before it. */
  place: number;
}

function settingIn(element: Element, outer: Setting): Setting {
  const { name, attribs } = element;
  const label = labelOf(element);
  const isPrice = PRICE_LABEL.test(label) || attribs.itemprop === "price";
  let score = outer.score;
  if (isPrice && CURRENT_LABEL.test(label)) score = Math.min(score + 1, 1);
  if (MARGINS.has(name) || OTHER_PRODUCTS.test(label) || OTHER_AMOUNT_LABEL.test(label)) score -= 4;
  if (name === "a" && !/^(?:#|javascript|$)/.test(attribs.href ?? "")) score -= 4;
  if ("hidden" in attribs || HIDDEN_STYLE.test(attribs.style ?? "")) score -= 3;
  const isFormer = STRUCK.has(name) || FORMER_LABEL.test(`${label} ${attribs.style ?? ""}`);
  return {
    score,
    isFormer: outer.isFormer || isFormer,
    fromPriceLabel: isPrice ? 0 : outer.fromPriceLabel + 1,
  };
}

const PLAIN: Setting = { score: 0, isFormer: false, fromPriceLabel: Infinity };

/** Worked out on demand, since few elements hold a price. */
function settingReader({ heading }: Page): (node: ParentNode) => Setting {
  const known = new Map<ParentNode, Setting>();
  // What holds the heading holds the product, whatever it is called.
  for (let node = heading?.parent; node; node = node.parent) known.set(node, PLAIN);
  return function settingOf(node: ParentNode): Setting {
    if (!isTag(node) || !node.parent || node.name === "body" || node.name === "html") return PLAIN;
    const setting = known.get(node) ?? settingIn(node, settingOf(node.parent));
    known.set(node, setting);
    return setting;
  };
}

/** Whether a price is only part of a longer one: "$19" of "$19.99", or an amount whose currency stands beside it. */
const isPartOf = (whole: string, { price, text }: Sighting): boolean =>
  !price.currency || /^[.,] ?\d\d(?!\d)/.test(whole.split(text)[1] ?? "");

function findSightings(page: Page): { sightings: Sighting[]; headingPlace?: number } {
  const sightings: Sighting[] = [];
  const texts: string[] = [];
  const amounts = new Map<string, Price | null>();
  const settingOf = settingReader(page);
  let headingPlace: number | undefined;

  function look(spaced: string, place: number, holder: ParentNode): Sighting | undefined {
    const text = spaced.replace(/ +/g, " ").trim();
    if (text.length > LONGEST_PRICE || !/\d/.test(text)) return undefined;
    if (!amounts.has(text)) amounts.set(text, readAmount(text));
    const price = amounts.get(text);
    if (!price?.amount) return undefined;
    const isPrice = price.currency || (BARE_AMOUNT.test(text) && settingOf(holder).fromPriceLabel === 0);
    return isPrice
      ? { price, text, lead: texts[place - 1] ?? "", holder, setting: settingOf(holder), place }
      : undefined;
  }

  /** Gives the text within, or null once that is too long for a price. */
  function visit(parent: ParentNode): string | null {
    const [place, seen] = [texts.length, sightings.length];
    const ownPlaces: number[] = [];
    let whole: string | null = "";
    for (const child of parent.children) {
      let part: string | null = "";
      if (isText(child)) {
        const text = child.data.trim();
        part = text ? child.data.replace(/\s+/g, " ") : " ";
        if (text) ownPlaces.push(texts.push(part.trim()) - 1);
      } else if (isTag(child) && !NO_TEXT.has(child.name)) {
        if (child === page.heading) headingPlace = texts.length;
        part = visit(child);
        // Cents that are raised, with no separator.
        if (part && whole && /^ ?\d\d ?$/.test(part) && /(?:^|[^\d.,])\d[\d,]* ?$/.test(whole))
          whole = `${whole.trimEnd()}.`;
      }
      whole = whole === null || part === null || whole.length > LONGEST_PRICE * 2 ? null : whole + part;
    }

    // A price is often set in several elements, so it is read from the smallest that holds it whole.
    const inner = sightings[seen];
    const isOpen = !inner || (sightings.length === seen + 1 && whole !== null && isPartOf(whole, inner));
    const joined = whole && isOpen ? look(whole, place, inner?.holder ?? parent) : undefined;
    if (joined) sightings[seen] = joined;
    else
      for (const own of ownPlaces) {
        const sighting = look(texts[own] ?? "", own, parent);
        if (sighting) sightings.push(sighting);
      }
    return whole;
  }

  visit(page.document);
  return { sightings, headingPlace };
}

/** A product's price follows its name closely, and now and then comes just before it. */
function nearness(distance: number): number {
  if (distance < 0) return distance > -8 ? 1.5 : -2;
  return 4 - Math.log2(1 + distance / 8);
}

export function shownPrices(page: Page): ShownPrice[] {
  const { sightings, headingPlace } = findSightings(page);
  return sightings.map(({ price, text, lead, setting, place }) => {
    const words = lead.length < 30 && !/\d/.test(lead) ? `${lead} ${text}` : text;
    const isFormer = setting.isFormer || FORMER_WORDS.test(words);
    const score =
      setting.score +
      (setting.fromPriceLabel <= 2 || PRICE_LABEL.test(words) ? 2 : 0) +
      (headingPlace === undefined ? 1 - place / 1000 : nearness(place - headingPlace)) -
      (OTHER_AMOUNT_WORDS.test(words) ? 4 : 0) -
      (isFormer ? 2.5 : 0);
    return { ...price, score, isFormer };
  });
}
