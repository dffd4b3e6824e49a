/** Chooses a page's price: the declared one, checked against what the page shows. In doubt there is none. */
import type { Price } from "@shared/api";
import { readAmount } from "@shared/prices";
import { highest, type Page } from "./page";
import type { DeclaredPrice, DeclaredProduct } from "./schema-org";
import { shownPrices, type ShownPrice } from "./shown-prices";

/** With no declared price, a shown one needs this score, and must lead every other by the margin. */
const LIKELY = 3;
const MARGIN = 0.25;
/** From this score, a shown price overrules a declared one that the page does not show as current. */
const CONVINCING = 5;

function readDeclared({ amount, currency }: DeclaredPrice): Price[] {
  // By the standard a point is always decimal, also in "12.500".
  const price = /^\d{1,9}(?:\.\d+)?$/.test(amount) ? { amount: +amount, currency: null } : readAmount(amount);
  const code = currency && /^[a-z]{3}$/i.test(currency) ? currency.toUpperCase() : null;
  // Shops declare 0 for "ask us".
  return price?.amount
    ? [{ amount: price.amount, currency: code ?? (price.currency === "USD" ? null : price.currency) }]
    : [];
}

const openGraphPrices = ({ meta }: Page): DeclaredPrice[] =>
  ["product:sale_price", "product:price", "og:price"].flatMap((key) => {
    const amount = meta.get(`${key}:amount`);
    return amount ? { amount, currency: meta.get(`${key}:currency`) } : [];
  });

export const isSameAmount = (one: Price, other: Price): boolean =>
  Math.abs(one.amount - other.amount) < 0.006;

/** Signs that several countries write ($, ¥, 元, kr, Rs), as they are first read, and what they mean in a country's domain. */
const LOCAL_MEANINGS: Record<string, Record<string, string>> = {
  USD: { ca: "CAD", au: "AUD", nz: "NZD", mx: "MXN", cl: "CLP", ar: "ARS", sg: "SGD", hk: "HKD", tw: "TWD" },
  JPY: { cn: "CNY" },
  CNY: { tw: "TWD", hk: "HKD" },
  kr: { se: "SEK", no: "NOK", dk: "DKK", is: "ISK" },
  Rs: { in: "INR", pk: "PKR", lk: "LKR" },
};

function withCurrency({ url }: Page, { amount, currency }: ShownPrice, declared: Price | undefined): Price {
  const meanings = currency === null ? {} : LOCAL_MEANINGS[currency];
  if (!meanings) return { amount, currency };
  const country = new URL(url).hostname.split(".").pop() ?? "";
  return { amount, currency: declared?.currency ?? meanings[country] ?? currency };
}

/** In a table of prices, or a list of products, the first is no likelier than the next. */
const standsOut = (best: ShownPrice, shown: ShownPrice[]): boolean =>
  best.score >= CONVINCING ||
  (best.score >= LIKELY &&
    !shown.some((other) => !isSameAmount(other, best) && other.score > best.score - MARGIN));

export function choosePrice(page: Page, products: DeclaredProduct[]): Price | null {
  const declared = [...products.flatMap(({ prices }) => prices), ...openGraphPrices(page)].flatMap(
    readDeclared,
  );
  const shown = shownPrices(page);
  const best = highest(shown, ({ score }) => score);
  const declaredAs = (price: Price): Price | undefined => declared.find((one) => isSameAmount(one, price));

  const confirmed = highest(shown.filter(declaredAs), ({ score }) => score);
  const isOverruled = best && best.score >= CONVINCING && (!confirmed || confirmed.isFormer);
  if (confirmed && !isOverruled) return withCurrency(page, confirmed, declaredAs(confirmed));
  // The declared price may be without tax, in cents, or from before a sale.
  if (best && (isOverruled || (declared.length === 0 && standsOut(best, shown))))
    return withCurrency(page, best, declared[0]);
  return declared[0] ?? null;
}
