/** What a page declares about its product in schema.org's terms, as JSON-LD or as microdata. */
import { isTag, type Element } from "domhandler";
import { textContent } from "domutils";
import { wordOverlapWith, highest, textOf, type Page } from "./page";

type Thing = Record<string, unknown>;

export interface DeclaredPrice {
  /** As written, which should be a plain number and often is not. */
  amount: string;
  currency: string | undefined;
}

export interface DeclaredProduct {
  name: string | undefined;
  images: string[];
  /** Several when it comes in sizes or colours. */
  prices: DeclaredPrice[];
}

const PRODUCT_TYPE = /(?:^|[/:])(?:(?:Individual)?Product(?:Group|Model)?|Book|VideoGame|Vehicle|Car)\/?$/i;
/** These hold other products than the page's own. */
const LEADS_ELSEWHERE = /^(?:isRelatedTo|isSimilarTo|isAccessoryOrSparePartFor|itemListElement|hasVariant)$/;
const FORMER_PRICE = /ListPrice|Strikethrough|MSRP/i;

const listOf = (value: unknown): unknown[] => [value ?? []].flat(2);
const isThing = (value: unknown): value is Thing => typeof value === "object" && value !== null;
const thingsIn = (value: unknown): Thing[] => listOf(value).filter(isThing);
const textsIn = (value: unknown): string[] =>
  listOf(value).flatMap(
    (one) => ((typeof one === "string" || typeof one === "number") && `${one}`.trim()) || [],
  );

function jsonLdIn({ elements }: Page): unknown[] {
  return elements.flatMap((element) => {
    if (element.name !== "script" || !/ld\+json/i.test(element.attribs.type ?? "")) return [];
    const source = textContent(element);
    try {
      // Shops wrap it in comments, and leave line breaks in strings and commas after the last field.
      const json = source.slice(source.search(/\{|\[\s*\{/)).replace(/[\0-\x1f]+/g, " ");
      const end = json.lastIndexOf(json.startsWith("{") ? "}" : "]") + 1;
      return JSON.parse(json.slice(0, end).replace(/,\s*(?=[}\]])/g, "")) as unknown;
    } catch {
      return [];
    }
  });
}

function valueOf(element: Element, property: string): string {
  const { content, src, href } = element.attribs;
  return content ?? (property === "image" ? (src ?? href) : undefined) ?? textOf(element);
}

/** Gives each item that is no property of another, shaped like JSON-LD. */
function microdataIn({ document, elements }: Page): Thing[] {
  if (!elements.some(({ attribs }) => attribs.itemtype)) return [];
  const items: Thing[] = [];
  function visit(element: Element, scope: Thing | undefined): void {
    const { itemscope, itemtype, itemprop } = element.attribs;
    const item: Thing | undefined = (itemscope ?? itemtype) === undefined ? undefined : { "@type": itemtype };
    if (item && !(scope && itemprop)) items.push(item);
    if (scope && itemprop)
      for (const property of itemprop.split(/\s+/)) {
        if (!item && !/^(?:name|image|url|contentUrl|lowPrice|price\w*)$/.test(property)) continue;
        scope[property] = [...listOf(scope[property]), item ?? valueOf(element, property)];
      }
    for (const child of element.children) if (isTag(child)) visit(child, item ?? scope);
  }
  for (const root of document.children) if (isTag(root)) visit(root, undefined);
  return items;
}

const productsIn = (value: unknown): Thing[] =>
  thingsIn(value).flatMap((thing) =>
    textsIn(thing["@type"]).some((type) => PRODUCT_TYPE.test(type))
      ? [thing]
      : Object.entries(thing).flatMap(([key, inner]) => (LEADS_ELSEWHERE.test(key) ? [] : productsIn(inner))),
  );

function pricesOf(thing: Thing, outerCurrency?: string): DeclaredPrice[] {
  if (FORMER_PRICE.test(textsIn(thing.priceType).join())) return [];
  const currency = textsIn(thing.priceCurrency)[0] ?? outerCurrency;
  const own = textsIn([thing.price, thing.lowPrice]).map((amount) => ({ amount, currency }));
  const parts = thingsIn([thing.offers, thing.Offers, thing.priceSpecification, thing.hasVariant]);
  return [...own, ...parts.flatMap((part) => pricesOf(part, currency))];
}

const describe = (product: Thing): DeclaredProduct => ({
  name: textsIn(product.name)[0],
  images: listOf(product.image).flatMap((image) =>
    textsIn(isThing(image) ? (image.contentUrl ?? image.url) : image),
  ),
  prices: pricesOf(product),
});

/** The page's own product, once for each time that it is declared. Recommended ones are told apart by their names. */
export function declaredProducts(page: Page): DeclaredProduct[] {
  const products = productsIn([jsonLdIn(page), microdataIn(page)]).map(describe);
  if (products.length < 2) return products;
  const fit = wordOverlapWith(page.title, page.meta.get("og:title"), page.heading && textOf(page.heading));
  const fitOf = ({ name }: DeclaredProduct): number => fit(name ?? "");
  const best = highest(products, fitOf);
  return products.filter((product) => best && (fitOf(product) === fitOf(best) || product.name === undefined));
}
