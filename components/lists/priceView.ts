import type { Price, Wish } from "@shared/api";
import { moneyInWords } from "@/lib/wording/money";

export const PRICE_ORDERS = [
  { value: "listed", label: "As listed" },
  { value: "lowest", label: "Lowest first" },
  { value: "highest", label: "Highest first" },
] as const;

/** How a giver narrows and orders a long list. */
export interface PriceView {
  upTo: Price | null;
  order: (typeof PRICE_ORDERS)[number]["value"];
}

export const ANY_PRICE: PriceView = { upTo: null, order: "listed" };

type Priced = Pick<Wish, "price">;

/** The currency that most of a list's prices name. A bare number is taken to be in it. */
export function usualCurrency(wishes: Priced[]): string | null {
  const counts = new Map<string, number>();
  for (const { price } of wishes)
    if (price?.currency) counts.set(price.currency, (counts.get(price.currency) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

export interface PricedRows<Row> {
  rows: Row[];
  /** How many a limit leaves out because they have no price in its currency. */
  incomparable: number;
}

/** Amounts in different currencies are never compared: those in another one follow, with the unpriced. */
export function byPrice<Row extends Priced>(
  rows: Row[],
  { upTo, order }: PriceView,
  usual: string | null,
): PricedRows<Row> {
  if (!upTo && order === "listed") return { rows, incomparable: 0 };
  const currency = upTo?.currency ?? usual;
  const isComparable = ({ price }: Row): boolean => price !== null && (price.currency ?? usual) === currency;
  const amountOf = ({ price }: Row): number => price?.amount ?? 0;
  const direction = { listed: 0, lowest: 1, highest: -1 }[order];
  const sorted = rows.filter(isComparable).sort((a, b) => direction * (amountOf(a) - amountOf(b)));
  const others = rows.filter((row) => !isComparable(row));
  return upTo
    ? { rows: sorted.filter((row) => amountOf(row) <= upTo.amount), incomparable: others.length }
    : { rows: [...sorted, ...others], incomparable: 0 };
}

/** Empty while the list is as its owner left it. */
export function priceViewInWords(
  { upTo, order }: PriceView,
  usual: string | null,
  incomparable: number,
): string {
  return [
    upTo && `Up to ${moneyInWords({ amount: upTo.amount, currency: upTo.currency ?? usual })}.`,
    order !== "listed" && `${order === "lowest" ? "Lowest" : "Highest"} price first.`,
    incomparable > 0 && `Leaves out ${incomparable} with no price to compare.`,
  ]
    .filter(Boolean)
    .join(" ");
}
