import assert from "node:assert/strict";
import { test } from "node:test";
import { offlineListOwners } from "../offlineLists";

const person = (id: string, itemCount = 1) => ({ id, itemCount });
const claimFor = (id: string, given = false) => ({ recipient: { id }, given });
const ownersFor = (interests: object) =>
  offlineListOwners({
    managedIds: ["me"],
    people: [],
    claims: [],
    events: [],
    today: "2027-01-06",
    ...interests,
  });

test("open claims come first, then one's own lists, coming events, other lists, and empty ones", () => {
  const owners = ownersFor({
    people: [person("empty", 0), person("given"), person("birthday"), person("claimed")],
    claims: [claimFor("given", true), claimFor("claimed")],
    events: [{ personId: "birthday", date: "1990-02-01", yearly: true }],
  });
  assert.deepEqual(owners, ["claimed", "me", "birthday", "given", "empty"]);
});

test("a purchase for someone who has left does not ask for their list", () => {
  assert.deepEqual(ownersFor({ claims: [claimFor("gone")] }), ["me"]);
});

test("in a large group, thirty lists are kept", () => {
  const people = Array.from({ length: 100 }, (_, index) => person(`member-${index}`));
  const owners = ownersFor({ people, claims: [claimFor("member-99")] });
  assert.deepEqual([owners.length, owners[0]], [30, "member-99"]);
});
