import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

/** Kit is in Family with both parents, and in In-laws with Pat and Gran. */
async function household() {
  const [pat, sam, gran] = await server.people("Pat", "Sam", "Gran");
  const kit = await pat.addChild("Kit");
  const family = await pat.createGroup("Family", [sam]);
  await ok(pat, `PUT /children/${kit.id}/parents/${sam.id}`);
  const inLaws = await pat.createGroup("In-laws", [gran]);
  const kite = await pat.addWish({ title: "Kite", groupIds: [family.id, inLaws.id] }, kit);
  const audienceFor = async (parent, query = "") => {
    const [{ groupIds, inOtherGroups }] = (await ok(parent, `GET /lists/${kit.id}${query}`)).items;
    return [groupIds, inOtherGroups];
  };
  const granSeesIt = async () => (await gran.listOf(kit)).items.length === 1;
  return { pat, sam, gran, family, inLaws, kite, audienceFor, granSeesIt };
}

test("Private on a child's wish means the parents only, in the other parent's groups too", async () => {
  const { pat, sam, gran, kite, audienceFor, granSeesIt } = await household();
  await ok(sam, `PATCH /items/${kite.id}`, { groupIds: [] });
  for (const parent of [pat, sam]) assert.deepEqual(await audienceFor(parent), [[], undefined]);
  assert.equal(await granSeesIt(), false);
  await refused("NOT_FOUND", gran, `POST /items/${kite.id}/claim`, { anonymous: false });
});

test("a wish that shows in the other parent's group says so, and stays there until that is unticked", async () => {
  const { pat, sam, family, inLaws, kite, audienceFor, granSeesIt } = await household();
  await ok(sam, `PATCH /items/${kite.id}`, { groupIds: [], inOtherGroups: true });
  for (const query of ["", "?view=owner"]) assert.deepEqual(await audienceFor(sam, query), [[], true]);
  assert.deepEqual(await audienceFor(pat), [[inLaws.id], undefined]);

  await ok(sam, `PATCH /items/${kite.id}`, { groupIds: [family.id] });
  assert.equal(await granSeesIt(), true);
  await refused("INVALID_INPUT", sam, `PATCH /items/${kite.id}`, { inOtherGroups: false });
  await ok(sam, `PATCH /items/${kite.id}`, { groupIds: [family.id], inOtherGroups: false });
  assert.equal(await granSeesIt(), false);
});
