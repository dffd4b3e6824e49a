import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeOccasions, occasionsFor, recentOccasionFor } from "../occasions";
import { upcomingEvents } from "../occurrences";

const event = (groupId: string, title: string, date: string, personId: string | null = null) => ({
  groupId,
  title,
  date,
  personId,
  yearly: true,
  type: /birthday/.test(title) ? ("birthday" as const) : ("holiday" as const),
});

const EVENTS = [
  event("family", "Christmas", "2020-12-25"),
  event("friends", "christmas", "2024-12-25"),
  event("family", "Dad's birthday", "1960-01-13", "dad"),
  event("friends", "Tom's birthday", "1960-01-13", "dad"),
  event("family", "Mum's birthday", "1962-03-02", "mum"),
  event("family", "Gran's birthday", "1940-02-01"),
  event("work", "Summer party", "2020-07-01"),
];
const dad = { id: "dad", groupIds: ["family", "friends"] };

test("a person's occasions are their own events and their groups', each once, soonest first", () => {
  const from = (today: string) => occasionsFor(dad, EVENTS, today).map((e) => `${e.title} ${e.nextDate}`);
  assert.deepEqual(from("2027-01-13"), ["Dad's birthday 2027-01-13", "Christmas 2027-12-25"]);
  assert.deepEqual(from("2027-01-14"), ["Christmas 2027-12-25", "Dad's birthday 2028-01-13"]);
});

test("on one day, a person's own event comes first", () => {
  const events = [...EVENTS, event("family", "Noel's birthday", "1990-12-25", "noel")];
  const [likely] = occasionsFor({ id: "noel", groupIds: ["family"] }, events, "2027-12-01");
  assert.equal(likely?.title, "Noel's birthday");
});

test("events merge across groups, and one group's different titles stay apart", () => {
  const events = [...EVENTS.slice(0, 4), event("family", "Dad retires", "2027-01-13", "dad")];
  assert.deepEqual(
    mergeOccasions(upcomingEvents(events, "2027-01-01")).map((same) => same.map(({ title }) => title)),
    [["Dad's birthday", "Tom's birthday"], ["Dad retires"], ["Christmas", "christmas"]],
  );
});

test("an occasion is recent from the day after it, for some weeks", () => {
  const recent = (today: string) => recentOccasionFor(dad, EVENTS, today)?.title;
  assert.deepEqual(["2027-12-25", "2027-12-26", "2028-01-14", "2028-06-01"].map(recent), [
    undefined,
    "Christmas",
    "Dad's birthday",
    undefined,
  ]);
});
