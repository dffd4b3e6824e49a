import assert from "node:assert/strict";
import { test } from "node:test";
import { byNextOccasion, namesakeGroups } from "../peopleOrder";

const TODAY = "2027-12-01";
const person = (id: string, groupIds: string[], more = {}): any => ({
  id,
  name: id,
  groupIds,
  itemCount: 1,
  ...more,
});
const group = (id: string, giveToIds: string[] | null = null): any => ({ id, name: id, giveToIds });
const event = (groupId: string, date: string, more = {}): any => ({
  ...{ groupId, date, title: date, type: "holiday", yearly: true, personId: null },
  ...more,
});
const order = (people, groups, events) =>
  byNextOccasion(people, groups, events, TODAY).people.map(({ id }) => id);

test("people are ordered by their next occasion, their own or a shared group's", () => {
  const people = [
    person("Ann", ["Club"]),
    person("Bo", ["Family"], { itemCount: 0 }),
    person("Cy", ["Family"]),
    person("Di", ["Family"]),
    person("Eve", ["Family"]),
    person("Wes", ["Office"]),
  ];
  const events = [
    event("Family", "2020-12-25"),
    event("Office", "2027-12-17"),
    event("Family", "1980-12-09", { type: "birthday", personId: "Eve" }),
    event("Family", "1980-12-25", { type: "birthday", personId: "Di" }),
    event("Club", "1980-12-02", { type: "birthday" }),
    event("Club", "2027-11-30", { yearly: false }),
  ];
  const groups = [group("Club"), group("Family")];
  assert.deepEqual(order(people, [...groups, group("Office")], events), [
    "Eve",
    "Wes",
    "Di",
    "Cy",
    "Bo",
    "Ann",
  ]);
  assert.equal(order(people, [...groups, group("Office", [])], events).at(-1), "Wes");
  assert.equal(byNextOccasion(people, groups, events, TODAY).byOccasion, true);
  assert.equal(byNextOccasion(people, groups, [], TODAY).byOccasion, false);
});

test("two of one name each get the shared group that tells them apart", () => {
  const people = [
    person("a", ["Family"], { name: "Zoë" }),
    person("b", ["Family", "Office"], { name: "zoe" }),
    person("c", [], { name: "Zoe" }),
    person("Bo", ["Family"]),
  ];
  assert.deepEqual(Object.fromEntries(namesakeGroups(people, [group("Family"), group("Office")])), {
    a: "Family",
    b: "Office",
    c: "Your child",
  });
});
