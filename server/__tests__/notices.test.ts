import assert from "node:assert/strict";
import { test } from "node:test";
import { change } from "../db/change";
import { reportWishes } from "../services/activity";
import { addItems } from "./support/crowd";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const inbox = (who) => ok(who, "GET /notices");
const messagesFor = async (who) => (await inbox(who)).notices.map(({ message }) => message);
const readAll = async (who) => ok(who, "PUT /notices/read", { upToId: (await inbox(who)).notices[0].id });

test("one person's new wishes are one unread notice, however many groups are shared", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await ann.addWish("From before");
  for (const name of ["Family", "Choir"]) await ann.createGroup(name, [bo]);
  await ann.addWish("Scarf");
  const [first] = (await inbox(bo)).notices;
  assert.deepEqual([first.message, first.itemTitle], ["Ann has a new wish.", "Scarf"]);

  await ann.addWish("Boots");
  await ann.addWish("Atlas");
  await ok(bo, "PUT /notices/read", { upToId: first.id });
  const { notices, unreadCount } = await inbox(bo);
  assert.deepEqual(
    [unreadCount, notices.map(({ message, itemTitle, listOwnerId }) => [message, itemTitle, listOwnerId])],
    [1, [["Ann added 3 wishes.", null, ann.id]]],
  );

  await readAll(bo);
  await ann.addWish("Kite");
  assert.deepEqual(await messagesFor(bo), ["Ann has a new wish.", "Ann added 3 wishes."]);
});

test("that notice follows what its reader can see", async () => {
  const [ann, bo, wes] = await server.people("Ann", "Bo", "Wes");
  const family = await ann.createGroup("Family", [bo]);
  await ann.createGroup("Work", [wes]);
  const scarf = await ann.addWish("Scarf");
  await ann.addWish({ title: "Pyjamas", groupIds: [family.id] });
  await bo.addIdea("Tea", ann);
  const mug = await ann.addWish("Mug");
  assert.deepEqual(
    [await messagesFor(bo), await messagesFor(wes)],
    [["Ann added 3 wishes."], ["Ann added 2 wishes."]],
  );

  await ok(ann, `PATCH /items/${mug.id}`, { groupIds: [family.id] });
  assert.equal((await inbox(wes)).notices[0].itemTitle, "Scarf");
  await ok(ann, `DELETE /items/${scarf.id}`);
  assert.deepEqual([await messagesFor(wes), (await inbox(wes)).unreadCount], [[], 0]);
  assert.deepEqual(await messagesFor(bo), ["Ann added 2 wishes."]);
});

test("a thousand wishes in one write are one notice", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const { id: kitId } = await ann.addChild("Kit");
  await ann.createGroup("Family", [bo]);
  const { pool } = server.backend;
  await addItems(pool, kitId, 1000);
  const ids = (await pool.query("select id from items where owner_id = $1", [kitId])).rows.map(
    ({ id }) => id,
  );
  await change({ ...server.backend, userId: ann.id } as never, kitId, (write) =>
    reportWishes(write, kitId, ids, [ann.id, bo.id]),
  );
  assert.deepEqual(await messagesFor(bo), ["Kit has 1000 new wishes."]);
  assert.deepEqual(await messagesFor(ann), ["Bo joined Family."]);
});

test("unread notices about claims come apart however far back, and stay unread until seen", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const group = await ann.createGroup("Family", [bo]);
  for (const title of ["Mug", "Boots"]) {
    const wish = await ann.addWish(title);
    await bo.claim(wish);
    await ok(ann, `DELETE /items/${wish.id}`);
  }
  for (let n = 0; n < 30; n++) await ok(ann, `PATCH /groups/${group.id}`, { name: `Family ${n}` });
  const { notices, unreadAboutClaims } = await inbox(bo);
  assert.ok(notices.every(({ kind }) => kind === "group_renamed"));
  assert.deepEqual(
    unreadAboutClaims.map(({ itemTitle }) => itemTitle),
    ["Boots", "Mug"],
  );

  const upToId = notices[0].id;
  await ok(ann, "PUT /notices/read", { upToId, seenIds: unreadAboutClaims.map(({ id }) => id) });
  assert.equal((await inbox(bo)).unreadCount, 32);
  await ok(bo, "PUT /notices/read", { upToId, seenIds: [unreadAboutClaims[0].id] });
  const after = await inbox(bo);
  assert.deepEqual([after.unreadCount, after.unreadAboutClaims[0].itemTitle], [1, "Mug"]);
  await ok(bo, "PUT /notices/read", { upToId });
  assert.equal((await inbox(bo)).unreadCount, 0);
});

test("a muted group sends no news, unless another group carries it, and claims still speak", async () => {
  const [ann, bo, cy, di] = await server.people("Ann", "Bo", "Cy", "Di");
  const [work, family] = [await ann.createGroup("Work", [cy, bo]), await ann.createGroup("Family", [bo])];
  await refused("NOT_FOUND", di, `PUT /groups/${work.id}/mute`);
  for (let taps = 0; taps < 2; taps++) await ok(bo, `PUT /groups/${work.id}/mute`);
  assert.deepEqual([(await inbox(bo)).mutedGroupIds, (await inbox(ann)).mutedGroupIds], [[work.id], []]);

  await ok(di, "POST /groups/join", { code: work.inviteCode });
  const mug = await cy.addWish("Mug");
  await ann.addWish({ title: "Stapler", groupIds: [work.id] });
  assert.deepEqual(await messagesFor(bo), []);
  await ann.addChild("Kit");
  await ann.addWish({ title: "Scarf", groupIds: [work.id, family.id] });
  await bo.claim(mug);
  await ok(cy, `DELETE /items/${mug.id}`);
  assert.deepEqual(await messagesFor(bo), [
    "An item you claimed was removed.",
    "Ann has a new wish.",
    "Kit was added to Family.",
  ]);

  await ok(bo, `DELETE /groups/${work.id}/mute`);
  await cy.addWish("Pen");
  assert.equal((await messagesFor(bo))[0], "Cy has a new wish.");
  await ok(bo, `PUT /groups/${work.id}/mute`);
  await ok(bo, `DELETE /groups/${work.id}/members/${bo.id}`);
  assert.deepEqual((await inbox(bo)).mutedGroupIds, []);
});

test("a member is told of their role, a new name, parenthood, removal and deletion, whatever is switched off", async () => {
  const [ann, bo, cy, di] = await server.people("Ann", "Bo", "Cy", "Di");
  for (const who of [ann, bo, cy, di]) await ok(who, "PATCH /me", { notifyActivity: false });
  const group = await ann.createGroup("Family", [bo, cy, di]);
  await ok(bo, `PUT /groups/${group.id}/mute`);
  await ok(di, `DELETE /groups/${group.id}/members/${di.id}`);
  const live = await server.listen(bo);
  for (const role of ["admin", "admin", "member"])
    await ok(ann, `PATCH /groups/${group.id}/members/${bo.id}`, { role });
  assert.ok((await live.heard()).flat().includes("notices"));
  for (let taps = 0; taps < 2; taps++) await ok(ann, `PATCH /groups/${group.id}`, { name: "Smiths" });
  await ok(ann, `PUT /children/${(await ann.addChild("Kit")).id}/parents/${bo.id}`);
  await ok(ann, `DELETE /groups/${group.id}/members/${bo.id}`);
  await ok(ann, `DELETE /groups/${group.id}`);

  assert.deepEqual((await messagesFor(bo)).reverse(), [
    "You are now an admin of Family.",
    "You are no longer an admin of Family.",
    "Family is now called Smiths.",
    "You were made a parent of Kit, and can now manage their list.",
    "You were removed from Smiths.",
  ]);
  assert.deepEqual(await messagesFor(cy), ["Smiths was deleted.", "Family is now called Smiths."]);
  assert.deepEqual([await messagesFor(ann), await messagesFor(di)], [[], []]);
});

test("whoever takes over from a deleted last admin is told, and nobody where an admin is left", async () => {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  await ok(cy, "PATCH /me", { notifyActivity: false });
  await ann.createGroup("Family", [bo]);
  await cy.createGroup("Choir", [ann]);
  await ok(ann, "DELETE /me");
  assert.deepEqual([await messagesFor(bo), await messagesFor(cy)], [["You are now an admin of Family."], []]);
});
