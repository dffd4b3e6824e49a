import assert from "node:assert/strict";
import { test } from "node:test";
import { progressOf, shoppingLines } from "../shoppingList";

const ann = { id: "ann", type: "user", name: "Ann", avatarUrl: null };
const claim = (id: string, facts = {}) => ({
  item: { id },
  recipient: ann,
  status: "claimed",
  inSight: true,
  ...facts,
});
const gifts: any = {
  claims: [claim("mug"), claim("lamp", { noLongerNeeded: true }), claim("atlas", { status: "purchased" })],
  records: [
    { id: "scarf", recipientId: "ann", recipientName: "Ann", given: false },
    { id: "vase", recipientId: null, recipientName: null, given: true },
  ],
};

const under = (filter) =>
  shoppingLines({ ...gifts, filter, lingering: [], people: [], events: [], today: "2030-01-01" }).map(
    (line) => (line.kind === "recipient" ? line.recipient.name : line.key),
  );

test("the Claimed filter lists just what the counts call still to buy", () => {
  assert.deepEqual(under("claimed"), ["Ann", "mug"]);
  assert.deepEqual(progressOf(gifts), { purchased: 2, total: 3 });
});

test("a record stands with its recipient's other gifts until it is given", () => {
  assert.deepEqual(under("all"), ["Ann", "mug", "lamp", "atlas", "scarf"]);
  assert.deepEqual(under("purchased"), ["Ann", "atlas", "scarf"]);
  assert.deepEqual(under("given"), ["Deleted profile", "vase"]);
});
