import assert from "node:assert/strict";
import { test } from "node:test";
import { listKey } from "@shared/api";
import sharp from "sharp";
import { listTables, qualified } from "../db/backup/catalogue";
import { sweepDeleted } from "../db/sweep";
import { eventually } from "./faults/rig/scratch";
import { ok } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

async function tablesHolding(ids: string[]) {
  const { pool } = server.backend;
  const holding = [];
  for (const { name } of await listTables(pool)) {
    const found = await pool.query(`select from ${qualified(name)} stored where stored::text ~ $1`, [
      ids.join("|"),
    ]);
    if (found.rowCount) holding.push(name);
  }
  return holding;
}

/** Ann and her child Kit each have a claimed wish with a photo, an idea, a nudge and an event. */
async function busyFamily() {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  const kit = await ann.addChild("Kit");
  const group = await ann.createGroup("Family", [bo, cy]);
  await bo.createGroup("Work", [cy]);
  await cy.claim(await bo.addWish("Atlas"));
  const picture = await sharp({ create: { width: 4, height: 4, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  const idsOf = async (owner) => {
    const wish = await ann.addWish({ title: "Kite", groupIds: [group.id] }, owner);
    await ann.setPhoto(wish, picture);
    await bo.claim(wish);
    await ok(bo, `POST /lists/${owner.id}/nudge`, { groupId: group.id });
    await bo.addEvent({
      groupId: group.id,
      title: "Party",
      date: "2030-01-01",
      type: "other",
      yearly: false,
      personId: owner.id,
    });
    return [owner.id, wish.id, (await cy.addIdea("Drum", owner)).id];
  };
  return { ann, bo, cy, group, annsIds: await idsOf(ann), kitsIds: await idsOf(kit) };
}

const DELETIONS = {
  "a child": ({ kitsIds }) => [`/children/${kitsIds[0]}`, kitsIds],
  "a group": ({ group }) => [`/groups/${group.id}`, [group.id]],
  "an account": ({ annsIds, kitsIds }) => ["/me", [...annsIds, ...kitsIds]],
};

for (const [what, deletionIn] of Object.entries(DELETIONS)) {
  test(`deleting ${what} with live claims leaves its ids in no table, and other lists as they were`, async () => {
    const family = await busyFamily();
    const { ann, bo, cy } = family;
    const [path, ids] = deletionIn(family);
    const bosList = await cy.listOf(bo);
    assert.ok((await tablesHolding(ids)).length >= 5);

    await ok(ann, `DELETE ${path}`);
    await sweepDeleted(server.backend.db);
    await eventually(async () => assert.deepEqual(await tablesHolding(ids), []));
    assert.deepEqual(await cy.listOf(bo), bosList);
  });
}

test("a group too large to delete at once ends like a small one", async () => {
  const [ann, bo, cy, dee] = await server.people("Ann", "Bo", "Cy", "Dee");
  const group = await ann.createGroup("Firm", [bo, cy]);
  // These ids sort last, which puts Bo and Cy in the first step.
  await server.backend.pool.query(
    `with persons as (
        insert into people (id, type, name)
        select overlay(gen_random_uuid()::text placing 'ffffffff' from 1)::uuid, 'user', 'Member'
        from generate_series(1, 160) returning id),
      accounts as (insert into users (id, email) select id, id || '@example.test' from persons)
    insert into memberships (group_id, person_id, role) select $1, id, 'member' from persons`,
    [group.id],
  );
  await ann.createGroup("Family", [dee]);
  await bo.claim(await ann.addWish("Mug"));
  await cy.claim(await ann.addWish("Atlas"), { purchased: true });
  const { heard } = await server.listen(dee);
  await heard();

  await ok(ann, `DELETE /groups/${group.id}`);
  assert.deepEqual(await tablesHolding([group.id]), []);
  assert.deepEqual(
    (await dee.listOf(ann)).items.map(({ claim }) => claim?.status),
    [undefined, "purchased"],
  );
  assert.ok((await heard()).flat().includes(listKey(ann.id)));
  assert.equal((await ok(bo, "GET /notices")).notices[0].kind, "claim_released");
});
