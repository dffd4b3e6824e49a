import assert from "node:assert/strict";
import { test } from "node:test";
import { Client } from "pg";
import { addCrowd, addItems } from "./support/crowd";
import { ok } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer();

test("home, Group, people and My claims cost the same queries in 500 groups and among 2,000 people", async (t) => {
  const { pool } = server.backend;
  const [ann, bo] = await server.people("Ann", "Bo");
  const group = await ann.createGroup("Firm", [bo]);
  await ann.claim(await bo.addWish("Mug"));

  const query = t.mock.method(pool, "query");
  const measure = async () => {
    const costs = [];
    for (const path of ["/groups", `/groups/${group.id}`, "/people", "/claims"]) {
      query.mock.resetCalls();
      const reply = await ok(ann, `GET ${path}`);
      // Requests run named statements; upkeep and the socket relay do not.
      const queries = query.mock.calls.filter((call) =>
        call.arguments[0].name?.startsWith("statement_"),
      ).length;
      costs.push({ queries, rows: (reply.groups ?? reply.members ?? reply.people ?? reply.claims).length });
    }
    return costs;
  };
  const small = await measure();

  const crowd = await addCrowd(pool, group.id, 1998);
  for (let n = 1; n < 500; n++) await ok(ann, "POST /groups", { name: `Group ${n}` });
  for (const id of crowd.slice(0, 99)) {
    await addItems(pool, id, 3);
    await ann.claim((await ann.listOf({ id })).items[0]);
  }
  const large = await measure();

  assert.deepEqual(
    large.map(({ rows }) => rows),
    [500, 2000, 1999, 100],
  );
  assert.deepEqual(
    large.map(({ queries }) => queries),
    small.map(({ queries }) => queries),
  );
  assert.ok(small.every(({ queries }) => queries >= 1 && queries <= 3));
});

test("a thousand ideas that go among 2,000 people bring the givers out of the database once, not once each", async (t) => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const group = await ann.createGroup("Firm", [bo]);
  await addCrowd(server.backend.pool, group.id, 1998);
  await addItems(server.backend.pool, ann.id, 1000, bo.id);

  const query = t.mock.method(Client.prototype, "query");
  await ok(ann, `DELETE /groups/${group.id}/members/${bo.id}`);
  const results = await Promise.all(query.mock.calls.map(({ result }) => result));
  const giverIds = results
    .flatMap((result) => result?.rows ?? [])
    .flatMap((row) => Object.values(row).filter(Array.isArray).flat());
  assert.equal(giverIds.length, 1998);
});
