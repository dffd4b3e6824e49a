import assert from "node:assert/strict";
import { test } from "node:test";
import { splitAtLinks } from "../linked-text";

test("every web link in a note is found, and the words around it stay", () => {
  const long = `https://other.example/${"a".repeat(60)}`;
  assert.deepEqual(splitAtLinks(`See www.shop.example/mug, or (${long}).\nBlue`), [
    { text: "See " },
    { text: "shop.example/mug", link: "https://www.shop.example/mug" },
    { text: ", or (" },
    { text: "other.example/…", link: long },
    { text: ")." },
    { text: "\n" },
    { text: "Blue" },
  ]);
});

test("nothing else becomes a link", () => {
  for (const text of ["javascript:alert(1)", "Size S/M, e.g. 12.5", "<a href=x>St.Ives</a>", "https://"])
    assert.deepEqual(splitAtLinks(text), [{ text }]);
});
