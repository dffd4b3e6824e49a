// Not parse-price or price-parser: docs/performance.md has their scores beside this reader's.
import type { Price } from "./api";
import { currencyNamed, THOUSANDTHS } from "./currencies";
import { asPlainLine } from "./input/text";

// Digits with their separators. A space or an apostrophe only ever parts thousands.
const NUMBER = /((?:\d{1,3}(?:[ '’]\d{3}(?!\d))+|\d+)(?:[.,]\d+)*)/;
const WORD = "[a-z$\\u00c0-\\u024f\\u0400-\\u04ff\\u0e01-\\u0e3a]+";
const SIGN = "cn¥|[€£¥฿\\u20a0-\\u20bf円元원]";
const CURRENCY_BEFORE = new RegExp(`(${SIGN}|${WORD})[.:]? ?$`);
// Also after the dash that stands for no cents: "50,- Kč".
const CURRENCY_AFTER = new RegExp(`^(?:[.,:] ?[-–]+|k\\b|万)? ?(${SIGN}|${WORD})`);
const RANGE = /^\D{0,5}?(?:[-–—~〜]|\b(?:to|and|or|bis|tot)\b| à )\D{0,5}$/;
const NO_MONEY_AFTER = /^ ?(?:%|(?:[kcm]?[gml]|oz|lbs?|pcs?|pack|years?|months?|million|mio|mln)\b|млн|тыс)/;
const NO_PRICE_AFTER = /^\S{0,3} ?\S{0,3} ?\boff\b/;
const NO_PRICE_BEFORE = /\b(?:save|size|age|aged|qty)\b[^a-z]{0,4}$/;
const FORMER_BEFORE = /\b(?:was|rrp|msrp|uvp|statt)\b[^a-z]{0,4}$/;
const FREE = /^(?:free|gratis|gratuit|kostenlos|zdarma|бесплатно)[!.]*$/;

const tidied = (text: string): string =>
  asPlainLine(text)
    .toLowerCase()
    .replace(/٫/g, ".")
    .replace(/٬/g, ",")
    // "$.75", "12€50", and the "8. 94" of a page that sets its cents apart.
    .replace(/(^|[$£€] ?)([.,]\d\d)(?![\d.,])/, "$10$2")
    .replace(/^([\d .,]*\d) ?€ ?(\d\d)$/, "$1.$2 €")
    .replace(/^(\D*[\d .,]*\d[.,]) (\d\d\D*)$/, "$1$2");

/** Null for digits that are no amount, such as a date. */
function amountOf(digits: string, currency: string | null): number | null {
  const [, whole = "", mark, fraction = ""] = /^(.*?)(?:([.,])(\d+))?$/.exec(digits) ?? [];
  const isThousands =
    fraction.length === 3 &&
    /^[1-9]\d{0,2}(?:\D|$)/.test(whole) &&
    !whole.includes(mark === "." ? "," : ".") &&
    !(mark === "." && THOUSANDTHS.includes(currency ?? ""));
  const integer = isThousands ? digits : whole;
  // In threes, or in twos before the last three, as in India.
  if (!/^(?:\d{1,12}|\d{1,3}(?:\D\d{2,3}){0,2}\D\d{3})$/.test(integer)) return null;
  return Number(`${integer.replace(/\D/g, "")}.${isThousands ? "" : fraction}`);
}

interface Figure {
  digits: string;
  before: string;
  after: string;
  currency: string | null;
}

function figuresIn(text: string): Figure[] {
  const parts = text.split(NUMBER);
  return parts.flatMap((digits, index) => {
    if (index % 2 === 0) return [];
    const [before = "", after = ""] = [parts[index - 1], parts[index + 1]];
    const leading = currencyNamed(CURRENCY_BEFORE.exec(before)?.[1] ?? "");
    // In "2 £10" the sign is the next figure's.
    const isNextOnes = index + 2 < parts.length && /^ [$£]$/.test(after);
    const trailing = isNextOnes ? null : currencyNamed(CURRENCY_AFTER.exec(after)?.[1] ?? "");
    // "$20 CAD" says which dollar.
    const currency = leading === "USD" ? (trailing ?? leading) : (leading ?? trailing);
    return { digits, before, after, currency };
  });
}

function priceOf({ digits, after }: Figure, currency: string | null): Price | null {
  const amount = amountOf(digits, currency);
  if (amount === null) return null;
  if (/^k\b/.test(after)) return { amount: Math.round(amount * 1000), currency };
  if (/^ ?万/.test(after)) return { amount: Math.round(amount * 10_000), currency };
  if (/^\d\d?$/.test(digits) && /^(?:p\b| ?pence)/.test(after))
    return { amount: amount / 100, currency: "GBP" };
  if (/^\d\d?$/.test(digits) && /^(?:c\b| ?¢| ?cents)/.test(after)) return { amount: amount / 100, currency };
  return { amount, currency };
}

/** `priceIn` without its memory, for texts that will not come again. */
export function readAmount(typed: string): Price | null {
  const text = tidied(typed);
  if (FREE.test(text)) return { amount: 0, currency: null };
  const amounts = figuresIn(text).filter(
    ({ before, after, currency }) =>
      !NO_MONEY_AFTER.test(after) &&
      (currency !== null || !/^ ?[x×](?![a-z])/.test(after)) &&
      !NO_PRICE_AFTER.test(after) &&
      !NO_PRICE_BEFORE.test(before),
  );
  const current = amounts.filter(({ before }) => !FORMER_BEFORE.test(before));
  const figures = current.length > 0 ? current : amounts;

  const [first, second] = figures;
  if (!first) return null;
  const isRange = second?.before === first.after && RANGE.test(first.after);
  if (isRange && (figures.length === 2 || first.currency || second.currency)) {
    const ends = [
      priceOf(first, first.currency ?? second.currency),
      priceOf(second, second.currency ?? first.currency),
    ];
    const [low, high] = ends;
    // "£1-2k" could start at one pound or a thousand.
    if (/^k\b/.test(second.after) && !/^k\b/.test(first.after)) return null;
    return low && high && !first.currency && high.amount < low.amount ? high : (low ?? null);
  }
  // Among several figures, as in "2 for £10", the price is the first with a currency or else with cents.
  const chosen = second
    ? (figures.find(({ currency }) => currency) ?? figures.find(({ digits }) => /[.,]\d\d$/.test(digits)))
    : first;
  return chosen ? priceOf(chosen, chosen.currency) : null;
}

const MOST_REMEMBERED = 20_000;
const remembered = new Map<string, Price | null>();

/**
 * The amount and currency in a price as it was typed; the low end of a range. Null where that is unclear.
 * Results are remembered and shared, since every read of a list asks for the same ones.
 */
export function priceIn(text: string | null): Price | null {
  if (text === null) return null;
  let price = remembered.get(text);
  if (price === undefined) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    price = readAmount(text);
    remembered.set(text, price);
  }
  return price;
}

/** What a gift counts for in totals. A bare amount paid is in the wish's currency. */
export function costOf(paidText: string | null, priceText: string | null, count: number): Price | null {
  const [paid, price] = [priceIn(paidText), priceIn(priceText)];
  if (paid) return { amount: paid.amount, currency: paid.currency ?? price?.currency ?? null };
  if (!price || count === 1) return price;
  return { amount: Math.round(price.amount * count * 1000) / 1000, currency: price.currency };
}
