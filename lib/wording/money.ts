import type { Price } from "@shared/api";

/** "£24", "£24.50" or "349 kr". */
export function moneyInWords({ amount, currency }: Price): string {
  const digits = { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2, maximumFractionDigits: 3 };
  if (currency && /^[A-Z]{3}$/.test(currency))
    return amount.toLocaleString("en", { ...digits, style: "currency", currency });
  return [amount.toLocaleString("en", digits), currency].filter(Boolean).join(" ");
}

/** One sum for each currency. A bare number counts in the others' currency when they have only one. */
function sumsOf(prices: Price[]): Price[] {
  const [only = null, another] = new Set(prices.flatMap(({ currency }) => currency ?? []));
  const thousandths = new Map<string | null, number>();
  for (const price of prices) {
    const currency = price.currency ?? (another ? null : only);
    thousandths.set(currency, (thousandths.get(currency) ?? 0) + Math.round(price.amount * 1000));
  }
  return [...thousandths].map(([currency, sum]) => ({ amount: sum / 1000, currency }));
}

/** "£54 + €20, 1 with no price". Nothing when no gift has a price. */
export function totalInWords(prices: (Price | null)[]): string {
  const known = prices.filter((price) => price !== null);
  if (known.length === 0) return "";
  const total = sumsOf(known).map(moneyInWords).join(" + ");
  const unpriced = prices.length - known.length;
  return unpriced > 0 ? `${total}, ${unpriced} with no price` : total;
}
