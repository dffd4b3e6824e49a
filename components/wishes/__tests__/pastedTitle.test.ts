import assert from "node:assert/strict";
import { test } from "node:test";
import { withTitleTyped } from "../pastedTitle";

const url = "https://shop.example/d/9xQ";
const EMPTY = { title: "", url: "", priceText: "", note: "" };

test("a shop's text pasted into the title is split, also over an older title", () => {
  for (const title of ["", "A title that was longer than what is pasted over it now"])
    assert.deepEqual(withTitleTyped({ ...EMPTY, title }, `Blue mug £8 ${url} in large`), {
      title: "Blue mug",
      url,
      priceText: "£8",
      note: "in large",
    });
});

test("what has no empty field goes into the note", () => {
  const filled = { title: "", url: "https://other.example", priceText: "£5", note: "Large" };
  assert.deepEqual(withTitleTyped(filled, `Mug £8 ${url}`), {
    ...filled,
    title: "Mug",
    note: `Large\n£8\n${url}`,
  });
});

test("typing, and a paste without a whole link, change only the title", () => {
  assert.deepEqual(withTitleTyped({ ...EMPTY, title: `Mug ${url}` }, `Mug ${url}x`), {
    title: `Mug ${url}x`,
  });
  for (const title of ["Blue mug with dots", `Mug ${url}…`])
    assert.deepEqual(withTitleTyped(EMPTY, title), { title });
});
