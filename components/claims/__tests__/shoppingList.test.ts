import assert from "node:assert/strict";
import { test } from "node:test";
import { entriesOf } from "../giftEntries";
import { progressOf } from "../giftLines";
import { historyLines } from "../givenHistory";
import { shoppingLines } from "../shoppingList";

const people: any[] = ["Ann", "Cy", "Di"].map((name) => ({ id: name, name, groupIds: ["family", "club"] }));
const [ann, cy] = people;
const event = (id, groupId, title, date, personId = null) => ({
  id,
  groupId,
  title,
  date,
  personId,
  yearly: true,
});
const events: any[] = [
  event("xmas", "family", "Christmas", "2020-12-25"),
  event("xmas2", "club", "Christmas", "2020-12-25"),
  event("ann", "family", "Ann's day", "2020-01-13", ann.id),
];
const christmas = { eventId: "xmas", title: "Christmas", date: "2030-12-25" };
const birthday = { eventId: "ann", title: "Ann's day", date: "2030-01-13" };
const pounds = (amount) => ({ amount, currency: "GBP" });

const FACTS = { occasion: null, cost: null, since: "2030-01-02T10:00:00.000Z", given: false };
const claim = (id: string, facts = {}) => ({
  ...FACTS,
  item: { id },
  recipient: ann,
  status: "claimed",
  inSight: true,
  ...facts,
});
const record = (id: string, facts = {}) => ({
  ...FACTS,
  id,
  recipientId: "Ann",
  recipientName: "Ann",
  ...facts,
});
const entries = (claims, records = []) => entriesOf({ claims, records });

const inWords = (lines) =>
  lines.flatMap((line) => {
    if (line.kind === "section") return `# ${line.title}: ${line.summary}`;
    if (line.kind === "subtotal") return line.text;
    if (line.kind === "missing") return `nothing for ${line.people.map(({ name }) => name)}`;
    return [line.recipient?.person.name ?? [], line.key + (line.isOverdue ? "?" : "")].flat();
  });

const shopping = (sources) =>
  inWords(
    shoppingLines({
      filter: "all",
      ticked: {},
      people,
      groups: [],
      events,
      today: "2030-11-01",
      ...sources,
    }),
  );

const YEAR = entries([
  claim("atlas", { occasion: christmas, status: "purchased", cost: pounds(30) }),
  claim("teapot", { occasion: birthday, status: "purchased" }),
  claim("kite", {
    occasion: { ...christmas, eventId: "xmas2" },
    recipient: cy,
    status: "purchased",
    cost: pounds(12.5),
  }),
  claim("mug", { occasion: { ...christmas, eventId: null }, recipient: cy }),
  claim("pen"),
]);

test("gifts stand by occasion, then by person, the unfinished first, with totals and who has nothing", () => {
  assert.deepEqual(shopping({ entries: YEAR }), [
    ...["# Ann's day: What did you give?", "Ann", "teapot?"],
    "# Christmas: £42.50, 1 with no price",
    ...["Cy", "mug", "kite", "Total for Cy: £12.50, 1 with no price", "Ann", "atlas", "nothing for Di"],
    ...["# No occasion: ", "Ann", "pen"],
  ]);
});

test("a card repeats no price of a lone gift, and counts purchases from four gifts", () => {
  const mug = { item: { id: "mug", price: pounds(6) }, cost: pounds(6) };
  const headOf = (...claims) => shopping({ entries: entries(claims) })[0];
  assert.equal(headOf(claim("mug", mug)), "# Shopping list: ");
  assert.equal(headOf(claim("mug", { ...mug, cost: pounds(18) })), "# Shopping list: £18");
  assert.equal(
    headOf(claim("mug", mug), claim("pen", { status: "purchased" }), claim("kite"), claim("atlas")),
    "# Shopping list: 1 of 4 purchased · £6, 3 with no price",
  );
});

test("a row that is ticked keeps its place and stays under its filter", () => {
  const ticked = entries([claim("atlas", { status: "purchased" }), claim("mug")]);
  assert.deepEqual(shopping({ entries: ticked }).slice(2), ["mug", "atlas"]);
  assert.deepEqual(shopping({ entries: ticked, filter: "claimed", ticked: { atlas: false } }).slice(2), [
    "atlas",
    "mug",
  ]);
});

test("a near occasion shows before anything is claimed for it, for those whom I give to", () => {
  const teapot = entries([
    claim("teapot", { given: true, occasion: birthday }),
    claim("pen", { given: true }),
  ]);
  const groups = ["family", "club"].map((id) => ({ id, giveToIds: ["Ann", "Di"] }));
  assert.deepEqual(shopping({ entries: teapot }), []);
  assert.deepEqual(shopping({ entries: teapot, today: "2030-12-01", groups }), [
    "# Christmas: ",
    "nothing for Ann,Di",
  ]);
});

test("a group's own occasion asks only for those whom I give to in that group", () => {
  const groups = [
    { id: "family", giveToIds: null },
    { id: "club", giveToIds: [cy.id] },
  ];
  const swap = event("swap", "club", "Swap", "2030-11-10");
  assert.deepEqual(shopping({ entries: [], groups, events: [swap] }), ["# Swap: ", "nothing for Cy"]);
});

test("the filters list just what the counts call still to buy and purchased", () => {
  const mixed = entries([claim("mug"), claim("lamp", { noLongerNeeded: true })], [record("scarf")]);
  assert.deepEqual(shopping({ entries: mixed, filter: "claimed" }).slice(2), ["mug"]);
  assert.deepEqual(shopping({ entries: mixed, filter: "purchased" }).slice(2), ["scarf"]);
  assert.deepEqual(progressOf(mixed), { purchased: 1, total: 2 });
});

test("the history is by year, person and occasion", () => {
  const given = entries(
    [
      claim("teapot", { occasion: birthday, cost: pounds(20) }),
      claim("atlas", { occasion: christmas, cost: pounds(30) }),
    ],
    [record("vase", { recipientId: null, recipientName: null, since: "2029-05-01T10:00:00.000Z" })],
  );
  assert.deepEqual(inWords(historyLines(given, people)), [
    ...["# 2030: 2 gifts · £50", "Ann", "atlas", "teapot"],
    ...["# 2029: 1 gift", "Deleted profile", "vase"],
  ]);
});
