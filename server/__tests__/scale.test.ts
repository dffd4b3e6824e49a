import assert from "node:assert/strict";
import { test } from "node:test";
import { Client } from "pg";
import { addClaims } from "./support/bulk-claims";
import { addClubs, addCrowd, addItems } from "./support/crowd";
import { ok } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

test("home, Group, My claims, Events and Notices cost the same queries in 500 groups and among 2,000 people", async (t) => {
  const { pool } = server.backend;
  const [ann, bo] = await server.people("Ann", "Bo");
  const group = await ann.createGroup("Firm", [bo]);
  await ann.claim(await bo.addWish("Mug"));

  const query = t.mock.method(pool, "query");
  const measure = async () => {
    const costs = [];
    for (const path of ["/groups", `/groups/${group.id}`, "/people", "/claims", "/events", "/notices"]) {
      query.mock.resetCalls();
      const reply = await ok(ann, `GET ${path}`);
      // Requests run named statements; upkeep and the socket relay do not.
      const queries = query.mock.calls.filter((call) =>
        call.arguments[0].name?.startsWith("statement_"),
      ).length;
      costs.push({
        queries,
        rows: (reply.groups ?? reply.members ?? reply.people ?? reply.claims ?? reply.events ?? reply.notices)
          .length,
      });
    }
    return costs;
  };
  const small = await measure();

  const crowd = await addCrowd(pool, group.id, 1998);
  await addClubs(pool, ann.id, 499);
  const owners = crowd.slice(0, 99);
  await pool.query(
    "insert into items (owner_id, title, rank) select id, 'Wish', n from unnest($1::uuid[]) id, generate_series(1, 3) n",
    [owners],
  );
  await addClaims(pool, owners, [ann.id]);
  await pool.query(
    `insert into events (group_id, title, date, type, yearly)
    select group_id, 'Christmas', '2020-12-25', 'holiday', true from memberships where person_id = $1`,
    [ann.id],
  );
  await pool.query(
    `insert into notices (user_id, kind, message, list_owner_id, wishes_from, wishes_until)
    select $1, 'item_added', 'New wishes.', id, '-infinity', now() from unnest($2::uuid[]) id`,
    [ann.id, owners],
  );
  const large = await measure();

  assert.deepEqual(
    large.map(({ rows }) => rows),
    [500, 2000, 1999, 100, 500, 30],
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

test("a long list is reordered, and marked received in steps, keeping its order and telling each giver once", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await ann.createGroup("Family", [bo]);
  await addItems(server.backend.pool, ann.id, 450);
  await addClaims(server.backend.pool, [ann.id], [bo.id]);
  const idsAt = async (path) => (await ok(ann, `GET /lists/${ann.id}${path}`)).items.map(({ id }) => id);
  const itemIds = (await idsAt("")).reverse();

  await ok(ann, `PUT /lists/${ann.id}/order`, { itemIds: itemIds.map((id) => id.toUpperCase()) });
  assert.deepEqual(await idsAt(""), itemIds);
  await ok(ann, `PUT /lists/${ann.id}/received`, { itemIds });
  assert.deepEqual(await idsAt(""), []);
  assert.deepEqual(await idsAt("/received"), itemIds);
  const told = await server.backend.pool.query(
    "select from notices where user_id = $1 and kind = 'claimed_item_received'",
    [bo.id],
  );
  assert.equal(told.rowCount, 150);
});

test("an account whose children have long lists is deleted in steps, and leaves givers their records", async () => {
  const { pool } = server.backend;
  const [pat, bo] = await server.people("Pat", "Bo");
  const childIds = [];
  for (const name of ["Kit", "Lou", "Max"]) childIds.push((await pat.addChild(name)).id);
  await pat.createGroup("Family", [bo]);
  for (const id of childIds) await addItems(pool, id, 600);
  await addClaims(pool, childIds, [bo.id]);

  await ok(pat, "DELETE /me");
  assert.equal(
    (await pool.query("select from people where id = any($1)", [[pat.id, ...childIds]])).rowCount,
    0,
  );
  const { claims, records } = await ok(bo, "GET /claims");
  assert.deepEqual([claims.length, records.length], [0, 300]);
  const told = await pool.query("select from notices where user_id = $1 and kind = 'claimed_item_removed'", [
    bo.id,
  ]);
  assert.equal(told.rowCount, 600);
});
