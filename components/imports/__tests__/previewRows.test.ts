import assert from "node:assert/strict";
import { test } from "node:test";
import { previewRows } from "../previewRows";

test("a draft is on the list by its link, or by its title unless the links differ", () => {
  const [a, b] = ["https://shop.example/a", "https://shop.example/b"];
  const listed = [
    { title: "Crème mug", url: a },
    { title: "Kite", url: null },
  ];
  const isOnList = (title, url = null) =>
    previewRows({ drafts: [{ title, url, note: null, priceText: null }], titledByLink: [] }, listed)[0]
      .isOnList;
  assert.deepEqual([isOnList("creme mug!"), isOnList("Cup", a), isOnList("Kite", b)], [true, true, true]);
  assert.deepEqual([isOnList("Crème mug", b), isOnList("Kite string")], [false, false]);
});
