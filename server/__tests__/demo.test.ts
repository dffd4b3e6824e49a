import assert from "node:assert/strict";
import { test } from "node:test";
import { seedSample } from "@/scripts/demo/seed";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

test("the demo's sample goes into an empty server", async () => {
  const { maya, rose } = (await seedSample(server.serverUrl)).people;
  const { items, ideas } = await maya.listOf(rose);
  assert.equal(typeof items[0].photoUrl, "string");
  assert.equal(items[0].claim.claimer.name, "Uncle Jack");
  assert.equal(ideas.length, 1);
  const { claims } = await maya.call("GET", "/claims");
  const book = claims.find(({ item }) => item.title === "Photo book of the grandchildren");
  assert.equal(book.paid, "£27.50");
  assert.match(book.occasion.title, /Rose's birthday/);
});
