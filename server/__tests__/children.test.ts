import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const tree = ({ members }) =>
  members.map(({ name, children }) => [name, ...children.map((child) => child.name)].join());

test("children come along to a group unless they are unticked, and stand under their parents", async () => {
  const [pat, bo] = await server.people("Pat", "Bo");
  const [kit] = [await pat.addChild({ name: "Kit", birthday: "2015-12-09" }), await pat.addChild("Lou")];
  assert.equal(kit.birthday, "2015-12-09");
  assert.deepEqual(tree(await pat.createGroup("Family")), ["Pat,Kit,Lou"]);

  const work = await bo.createGroup("Work");
  await refused("NOT_FOUND", pat, "POST /groups/join", { code: work.inviteCode, childIds: [bo.id] });
  assert.deepEqual(tree(await ok(pat, "POST /groups/join", { code: work.inviteCode, childIds: [kit.id] })), [
    "Bo",
    "Pat,Kit",
  ]);
  await pat.addChild("Max");
  assert.deepEqual(tree(await ok(bo, `GET /groups/${work.id}`)), ["Bo", "Pat,Kit,Max"]);
});

test("each parent reads and sets only their own groups, and a child leaves with their last parent there", async () => {
  const [pat, sam, bo] = await server.people("Pat", "Sam", "Bo");
  const kit = await pat.addChild("Kit");
  const home = await pat.createGroup("Home", [sam]);
  await ok(pat, `PUT /children/${kit.id}/parents/${sam.id}`);
  const club = await bo.createGroup("Club", [sam]);
  const kite = await sam.addWish({ title: "Kite", groupIds: [club.id] }, kit);

  assert.deepEqual((await ok(pat, "GET /children")).children[0].groupIds, [home.id]);
  assert.deepEqual((await pat.listOf(kit)).items[0].groupIds, []);
  await refused("NOT_FOUND", pat, `PATCH /children/${kit.id}`, { groupIds: [club.id] });
  await ok(pat, `PATCH /items/${kite.id}`, { groupIds: [home.id] });
  await ok(pat, `PATCH /children/${kit.id}`, { groupIds: [] });
  await bo.claim(kite);

  await ok(sam, `DELETE /groups/${club.id}/members/${sam.id}`);
  await refused("NOT_FOUND", bo, `GET /lists/${kit.id}`);
  assert.equal((await pat.listOf(kit)).items[0].claim, null);
});

test("co-parents share a group, and only the longest-standing one removes another", async () => {
  const [pat, sam, stranger] = await server.people("Pat", "Sam", "Stranger");
  const kit = await pat.addChild("Kit");
  await pat.createGroup("Home", [sam]);
  const parents = `/children/${kit.id}/parents`;
  await refused("NOT_FOUND", pat, `PUT ${parents}/${stranger.id}`);
  await refused("NOT_FOUND", pat, `PUT ${parents}/${kit.id}`);
  await refused("FORBIDDEN", sam, `PUT ${parents}/${sam.id}`);
  await ok(pat, `PUT ${parents}/${sam.id}`);
  assert.deepEqual((await ok(sam, "GET /children")).children[0].parentIds, [pat.id, sam.id]);

  await refused("FORBIDDEN", sam, `DELETE ${parents}/${pat.id}`);
  await ok(pat, `DELETE ${parents}/${pat.id}`);
  await refused("LAST_PARENT", sam, `DELETE ${parents}/${sam.id}`);
});

test("deleting a child with live claims tells the claimers", async () => {
  const [pat, bo] = await server.people("Pat", "Bo");
  const kit = await pat.addChild("Kit");
  await pat.createGroup("Family", [bo]);
  await bo.claim(await pat.addWish("Kite", kit));
  await refused("FORBIDDEN", bo, `DELETE /children/${kit.id}`);
  await ok(pat, `DELETE /children/${kit.id}`);

  assert.deepEqual((await ok(bo, "GET /claims")).claims, []);
  const { notices } = await ok(bo, "GET /notices");
  assert.deepEqual(
    notices.map(({ kind, recipientName }) => [kind, recipientName]),
    [["claimed_item_removed", "Kit"]],
  );
});
