import assert from "node:assert/strict";
import { test } from "node:test";
import { priceIn } from "@shared/prices";
import { totalInWords } from "@/lib/wording/money";
import { byPrice, usualCurrency } from "../priceView";

const wishes = ["£30", "ask me", "£20-40", "€5", "25", "£25.01"].map((text) => ({
  text,
  price: priceIn(text),
}));
const view = (upTo, order) => {
  const { rows, incomparable } = byPrice(wishes, { upTo: priceIn(upTo), order }, usualCurrency(wishes));
  return [rows.map(({ text }) => text).join(" | "), incomparable];
};

test("sorting leaves other currencies and the unpriced at the end", () => {
  assert.deepEqual(view(null, "lowest"), ["£20-40 | 25 | £25.01 | £30 | ask me | €5", 0]);
  assert.deepEqual(view(null, "highest"), ["£30 | £25.01 | 25 | £20-40 | ask me | €5", 0]);
});

test("a limit includes its amount, and counts what it cannot compare", () => {
  assert.deepEqual(view("25", "listed"), ["£20-40 | 25", 2]);
  assert.deepEqual(view("€25", "listed"), ["€5", 5]);
});

test("totals keep currencies apart, and say how many gifts have no price", () => {
  const total = (...texts) => totalInWords(texts.map(priceIn));
  assert.equal(total("£0.10", "£0.20", "12"), "£12.30");
  assert.equal(total("£30", "€5", "7", "349 kr", null), "£30 + €5 + 7 + 349 kr, 1 with no price");
  assert.equal(total(null, "ask me"), "");
});
