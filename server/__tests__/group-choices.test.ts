import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@shared/limits";
import sharp from "sharp";
import { ok, photoForm, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

const titlesOf = ({ items }) => items.map(({ title, position }) => `${position} ${title}`);
const choose = (who, group, choices) => ok(who, `PATCH /groups/${group.id}/membership`, choices);

/** Ann is in Family with Bo, and has joined Wes's Office showing only what she picks. */
async function familyAndOffice() {
  const [ann, bo, wes] = await server.people("Ann", "Bo", "Wes");
  const [family, office] = [await ann.createGroup("Family", [bo]), await wes.createGroup("Office")];
  await ok(ann, "POST /groups/join", { code: office.inviteCode, shows: "picked" });
  return { ann, bo, wes, family, office };
}

test("a group that sees only picked wishes finds no trace of the others, later ones included", async () => {
  const { ann, bo, wes, office } = await familyAndOffice();
  const live = await server.listen(wes);
  const wishes = [await ann.addWish("Pyjamas"), await ann.addWish("Perfume"), await ann.addWish("Slippers")];
  const create = { width: 8, height: 8, channels: 3, background: "red" } as const;
  await ok(ann, `PUT /items/${wishes[0].id}/photo`, photoForm(await sharp({ create }).jpeg().toBuffer()));
  await bo.claim(wishes[0]);
  assert.deepEqual(await live.heard(), []);

  const mug = await ann.addWish({ title: "Mug", alsoGroupIds: [office.id] });
  assert.deepEqual(titlesOf(await wes.listOf(ann)), ["0 Mug"]);
  assert.deepEqual(titlesOf(await bo.listOf(ann)), ["0 Pyjamas", "1 Perfume", "2 Slippers", "3 Mug"]);
  const [{ itemCount, availableCount }] = (await ok(wes, "GET /people")).people;
  assert.deepEqual([itemCount, availableCount], [1, 1]);
  await wes.claim(mug);
  assert.equal((await ok(wes, "GET /people")).people[0].availableCount, 0);
  assert.equal((await ok(wes, "GET /claims")).claims[0].item.position, 0);
  await refused("NOT_FOUND", wes, `GET /items/${wishes[0].id}/photo`);
  await refused("NOT_FOUND", wes, `POST /items/${wishes[1].id}/claim`, { anonymous: false });
  await ok(wes, `POST /lists/${ann.id}/nudge`, { groupId: office.id });

  const news = JSON.stringify([
    await ok(wes, `GET /groups/${office.id}/activity`),
    await ok(wes, "GET /notices"),
  ]);
  assert.match(news, /Mug/);
  assert.doesNotMatch(news, /Pyjamas|Perfume|Slippers|\d wishes/);
});

test("someone who shares another group with the owner still sees everything, though not in that feed", async () => {
  const { ann, bo, office } = await familyAndOffice();
  await ok(bo, "POST /groups/join", { code: office.inviteCode });
  await ann.addWish("Pyjamas");
  assert.deepEqual(titlesOf(await bo.listOf(ann)), ["0 Pyjamas"]);
  assert.doesNotMatch(JSON.stringify(await ok(bo, `GET /groups/${office.id}/activity`)), /Pyjamas/);
});

test("changing to picked wishes releases claims on the others only, and the preview follows", async () => {
  const [ann, wes] = await server.people("Ann", "Wes");
  const office = await ann.createGroup("Office", [wes]);
  const [mug, scarf] = [await ann.addWish("Mug"), await ann.addWish("Scarf")];
  for (const wish of [mug, scarf]) await wes.claim(wish);
  const preview = () => ok(ann, `GET /groups/${office.id}/lists/${ann.id}`);

  assert.equal((await choose(ann, office, { shows: "picked", pickIds: [mug.id] })).shows, "picked");
  assert.deepEqual(
    (await ok(wes, "GET /claims")).claims.map(({ item }) => item.title),
    ["Mug"],
  );
  assert.match(JSON.stringify(await ok(wes, "GET /notices")), /claim_released/);
  assert.deepEqual((await preview()).items, [{ ...mug, groupIds: null, alsoGroupIds: [office.id] }]);

  await choose(ann, office, { shows: "all" });
  assert.deepEqual(titlesOf(await preview()), ["0 Mug", "1 Scarf"]);
  await choose(ann, office, { shows: "picked" });
  assert.deepEqual(titlesOf(await preview()), []);
});

test("many wishes get one audience, and opening them to all groups keeps what they were picked for", async () => {
  const { ann, bo, wes, family, office } = await familyAndOffice();
  const [mug, pen, hat] = [await ann.addWish("Mug"), await ann.addWish("Pen"), await ann.addWish("Hat")];
  const theirs = await bo.addWish("Kite");
  const setAudience = (audience) =>
    ok(ann, `PUT /lists/${ann.id}/audience`, { itemIds: [mug.id, pen.id, theirs.id], ...audience });
  const seen = async () => [titlesOf(await bo.listOf(ann)).length, titlesOf(await wes.listOf(ann)).length];
  for (const wish of [mug, hat]) await bo.claim(wish);

  await setAudience({ groupIds: [office.id] });
  assert.deepEqual(await seen(), [1, 2]);
  assert.deepEqual(
    (await ok(bo, "GET /claims")).claims.map(({ item }) => item.title),
    ["Hat"],
  );
  await setAudience({ groupIds: null });
  assert.deepEqual(await seen(), [3, 2]);
  const live = await server.listen(bo);
  await setAudience({ groupIds: null, alsoGroupIds: [] });
  assert.deepEqual(await seen(), [3, 0]);
  assert.deepEqual(await live.heard(), []);
  assert.deepEqual(titlesOf(await ann.listOf(bo)), ["0 Kite"]);
  await refused("INVALID_INPUT", ann, `PUT /lists/${ann.id}/audience`, { itemIds: [mug.id] });
  await refused("INVALID_INPUT", ann, `PATCH /items/${mug.id}`, { alsoGroupIds: [family.id] });
});

test("children start only in groups that see all of their parent's wishes", async () => {
  const { ann, family, office } = await familyAndOffice();
  assert.deepEqual((await ok(ann, "POST /children", { name: "Kit" })).groupIds, [family.id]);
  const club = await ok(ann, "POST /groups", { name: "Club", shows: "picked" });
  assert.deepEqual(club.members[0].children, []);
  const lou = await ok(ann, "POST /children", { name: "Lou", groupIds: [office.id] });
  await ann.addWish("Kite", lou);
  assert.deepEqual(titlesOf(await ok(ann, `GET /groups/${office.id}/lists/${lou.id}`)), ["0 Kite"]);
});

test("coverage counts only those whom I give to, and nobody else can tell", async () => {
  const [ann, bo, cy, di, stranger] = await server.people("Ann", "Bo", "Cy", "Di", "Stranger");
  const office = await bo.createGroup("Office", [ann, cy]);
  await ann.claim(await cy.addWish("Mug"));
  const coverage = async () => (await ok(ann, "GET /groups")).groups[0].coverage;
  const viewOfBo = async () => [await ok(bo, "GET /groups"), await ok(bo, `GET /groups/${office.id}`)];
  const [before, live] = [await viewOfBo(), await server.listen(bo)];
  assert.deepEqual(await coverage(), { covered: 1, total: 2, occasion: null });

  const chosen = await choose(ann, office, { giveToIds: [bo.id, bo.id, ann.id, stranger.id] });
  assert.deepEqual(chosen.giveToIds, [bo.id]);
  assert.deepEqual(await coverage(), { covered: 0, total: 1, occasion: null });
  assert.deepEqual([await viewOfBo(), await live.heard()], [before, []]);

  await choose(ann, office, { giveToIds: [bo.id, cy.id] });
  await ok(di, "POST /groups/join", { code: office.inviteCode });
  assert.deepEqual(await coverage(), { covered: 1, total: 2, occasion: null });
  await ok(cy, `DELETE /groups/${office.id}/members/${cy.id}`);
  assert.deepEqual(await coverage(), { covered: 0, total: 1, occasion: null });
  await choose(ann, office, { giveToIds: null });
  assert.deepEqual(await coverage(), { covered: 0, total: 2, occasion: null });
});

test("admins edit a short description, which every member reads", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const office = await ann.createGroup("Office", [bo]);
  const edit = `PATCH /groups/${office.id}`;
  await ok(ann, edit, { description: " Up to £20.\r\nBring it on the 17th. " });
  await ok(ann, edit, { name: "Work" });
  assert.equal((await ok(bo, `GET /groups/${office.id}`)).description, "Up to £20.\nBring it on the 17th.");
  await refused("FORBIDDEN", bo, edit, { description: "No limit" });
  await refused("INVALID_INPUT", ann, edit, { description: "x".repeat(LIMITS.groupDescription + 1) });
  assert.equal((await ok(ann, edit, { description: " " })).description, null);
});
