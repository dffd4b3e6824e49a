import assert from "node:assert/strict";
import { test } from "node:test";
import { doubleFinder } from "../likelyDoubles";

const [FREE, MINE, THEIRS] = [null, { mine: true }, { mine: false }];
const wish = (claim): any => ({ title: "Headphones", claim });
const idea = (claim): any => ({ title: "Blue headphones", claim, canEdit: false });
const warnings = (...gifts) => gifts.map((gift) => doubleFinder(gifts).ofGift(gift) !== undefined);

test("each giver of a wish and a like idea is warned on their own row", () => {
  assert.deepEqual(warnings(wish(MINE), idea(THEIRS)), [true, false]);
  assert.deepEqual(warnings(wish(THEIRS), idea(MINE)), [false, true]);
});

test("a free gift is marked when its like is claimed", () => {
  assert.deepEqual(warnings(wish(FREE), idea(THEIRS)), [true, false]);
  assert.deepEqual(warnings(wish(THEIRS), idea(FREE)), [false, true]);
});

test("two wishes, or two gifts of one's own, are no double", () => {
  assert.deepEqual(warnings(wish(MINE), wish(THEIRS)), [false, false]);
  assert.deepEqual(warnings(wish(MINE), idea(MINE)), [false, false]);
});

test("a new idea is compared by whole words, and not before it has any", () => {
  const { ofNewIdea } = doubleFinder([wish(THEIRS)]);
  assert.deepEqual(
    ["", "head", "HEADPHONES, wireless"].map((title) => Boolean(ofNewIdea(title))),
    [false, false, true],
  );
});
