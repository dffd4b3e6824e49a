import assert from "node:assert/strict";
import { test } from "node:test";
import { priceIn } from "../prices";

const READ: [string, number, string | null][] = [
  ["£35", 35, "GBP"],
  ["12,34 €", 12.34, "EUR"],
  ["0", 0, null],
  ["Free", 0, null],
  ["about 20", 20, null],
  ["20ish quid", 20, null],
  ["15 quid", 15, "GBP"],
  ["$1,249.50", 1249.5, "USD"],
  ["$20 CAD", 20, "CAD"],
  ["NZ$48", 48, "NZD"],
  ["1.249,50 EUR", 1249.5, "EUR"],
  ["2\u00a0340 Kč", 2340, "CZK"],
  ["CHF 1'200.–", 1200, "CHF"],
  ["349,- kr", 349, "kr"],
  ["Rs.75", 75, "Rs"],
  ["₹1,25,000", 125000, "INR"],
  ["KWD 12.500", 12.5, "KWD"],
  ["￥３，２００", 3200, "JPY"],
  ["3万円", 30000, "JPY"],
  ["٢٥ AED", 25, "AED"],
  ["12€50", 12.5, "EUR"],
  ["£.60", 0.6, "GBP"],
  ["50p", 0.5, "GBP"],
  ["£1.5k", 1500, "GBP"],
  ["£20-30", 20, "GBP"],
  ["20 – 30 €", 20, "EUR"],
  ["between 20 and 30 euros", 20, "EUR"],
  ["2 for £10", 10, "GBP"],
  ["4 x £5", 5, "GBP"],
  ["£5 x 4", 5, "GBP"],
  ["was £40, now £30", 30, "GBP"],
  ["RRP £40", 40, "GBP"],
  ["£18 (20% off)", 18, "GBP"],
  ["£12 + £3 postage", 12, "GBP"],
  ["500g £4", 4, "GBP"],
];

test("a price is read as people type it", () => {
  for (const [text, amount, currency] of READ) assert.deepEqual(priceIn(text), { amount, currency }, text);
});

test("what is unclear stays unread", () => {
  const unclear = ["", "cheap", "$$", "free delivery", "30% off", "£5 off", "Save £5", "size 10", "2 for 10"];
  for (const text of [...unclear, "12.05.2027", "2027-05-12", "£1-2k", "9".repeat(30), null])
    assert.equal(priceIn(text), null, String(text));
});
