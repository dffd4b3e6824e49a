import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { freshEmail } from "@/scripts/lib/actor";
import { eventually } from "./faults/rig/scratch";
import { ok, refused, send } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer();
const password = "wrapping-paper";
const device = ({ token }) => ({ serverUrl: server.serverUrl, token });

test("an address is one account in any case, with an empty name until one is chosen", async () => {
  const signedUp = await send(server, "POST /auth/sign-up", { email: "Ann@Example.test ", password });
  assert.equal(signedUp.status, 201);
  const { user } = signedUp.body;
  assert.deepEqual([user.email, user.displayName, user.nameLocked], ["ann@example.test", "", false]);
  assert.deepEqual(
    (await ok(server, "POST /auth/sign-in", { email: "ann@example.test", password })).user,
    user,
  );
  await refused("EMAIL_TAKEN", server, "POST /auth/sign-up", { email: "ANN@example.test", password });
});

test("a wrong password and an unknown address get the same answer", async () => {
  const [ann] = await server.people("Ann");
  const attempt = (email) =>
    refused("BAD_CREDENTIALS", server, "POST /auth/sign-in", { email, password: "guessing" });
  assert.deepEqual(await attempt(ann.email), await attempt(freshEmail()));
});

test("a retried sign-up signs in to the one account, and only with its password", async () => {
  const [email, key] = [freshEmail(), { "Idempotency-Key": "first-try" }];
  const first = await ok(server, "POST /auth/sign-up", { email, password }, key);
  const retry = await ok(server, "POST /auth/sign-up", { email, password }, key);
  assert.equal(retry.user.id, first.user.id);
  await refused("BAD_CREDENTIALS", server, "POST /auth/sign-up", { email, password: "another-one" }, key);
});

test("a chosen name is locked, and signing in again keeps it", async () => {
  const [ann] = await server.people("Ann");
  await ok(ann, "PATCH /me", { displayName: "Annie", background: "mint", email: "other@example.test" });
  const { user } = await ann.newSession();
  assert.deepEqual(
    [user.displayName, user.nameLocked, user.background, user.email],
    ["Annie", true, "mint", ann.email],
  );
});

test("two devices stay signed in, and signing out ends one with its socket", async () => {
  const [ann] = await server.people("Ann");
  const tablet = device(await ann.newSession());
  const [phoneLive, tabletLive] = [await server.listen(ann), await server.listen({ id: ann.id, ...tablet })];
  const closed = once(tabletLive.socket, "disconnect");
  await ok(tablet, "POST /auth/sign-out");
  await closed;
  await refused("UNAUTHENTICATED", tablet, "GET /me");
  await assert.rejects(server.listen({ id: ann.id, ...tablet }), /UNAUTHENTICATED/);
  await ok(ann, "PATCH /me", { christmasMode: true });
  assert.deepEqual(await phoneLive.heard(), [["me"]]);
});

test("a token's digest ends its session with its socket, and signs nobody in", async () => {
  const [ann] = await server.people("Ann");
  const tablet = device(await ann.newSession());
  const closed = once((await server.listen({ id: ann.id, ...tablet })).socket, "disconnect");
  const tokenHash = createHash("sha256").update(tablet.token).digest("hex");
  await refused("UNAUTHENTICATED", device({ token: tokenHash }), "GET /me");
  await ok(server, "POST /auth/revoke", { tokenHash });
  await closed;
  await ok(server, "POST /auth/revoke", { tokenHash });
  await refused("UNAUTHENTICATED", tablet, "GET /me");
  await ok(ann, "GET /me");
});

test("changing the password needs the current one, and ends the other sessions", async () => {
  const [ann] = await server.people("Ann");
  const other = device(await ann.newSession());
  await refused("INVALID_INPUT", ann, "PUT /me/password", { password: "a-new-password" });
  await refused("BAD_CREDENTIALS", ann, "PUT /me/password", {
    password: "a-new-password",
    currentPassword: "no",
  });
  await ok(ann, "PUT /me/password", { password: "a-new-password", currentPassword: ann.password });

  await ok(ann, "GET /me");
  await refused("UNAUTHENTICATED", other, "GET /me");
  await refused("BAD_CREDENTIALS", server, "POST /auth/sign-in", {
    email: ann.email,
    password: ann.password,
  });
  await ok(server, "POST /auth/sign-in", { email: ann.email, password: "a-new-password" });
});

test("deleting an account takes its wishes, claims and only children, and leaves the rest in order", async () => {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  const [kit, lou] = [await ann.addChild("Kit"), await ann.addChild("Lou")];
  const family = await ann.createGroup("Family", [bo, cy]);
  const alone = await ann.createGroup("Alone");
  await ok(ann, `PUT /children/${lou.id}/parents/${cy.id}`);
  await bo.claim(await ann.addWish("Scarf"));
  await bo.claim(await ann.addWish("Kite", kit), { purchased: true });
  await bo.claim(await ann.addWish("Drum", lou));
  await ann.claim(await cy.addWish("Book"), { purchased: true });
  await ann.addIdea("Unclaimed idea", cy);
  await bo.claim(await ann.addIdea("Claimed idea", cy));
  await ann.addEvent({
    groupId: family.id,
    title: "Party",
    date: "2030-01-01",
    type: "other",
    yearly: false,
    personId: ann.id,
  });

  await ok(ann, "DELETE /me");

  await refused("UNAUTHENTICATED", ann, "GET /me");
  const { members } = await ok(bo, `GET /groups/${family.id}`);
  assert.deepEqual(
    members.map(({ name, role, children }) => [name, role, children.map((child) => child.name)]),
    [
      ["Bo", "admin", []],
      ["Cy", "member", ["Lou"]],
    ],
  );
  const { items, ideas } = await bo.listOf(cy);
  assert.deepEqual([items[0].claim, ideas.map(({ title }) => title)], [null, ["Claimed idea"]]);
  assert.deepEqual(
    (await ok(bo, "GET /claims")).claims.map(({ item }) => item.title),
    ["Claimed idea", "Drum"],
  );
  const removals = (await ok(bo, "GET /notices")).notices.filter(({ kind }) => kind.startsWith("claim"));
  assert.deepEqual(
    removals.map(({ kind, itemTitle }) => `${kind} ${itemTitle}`),
    ["claimed_item_removed Kite", "claimed_item_removed Scarf"],
  );
  assert.deepEqual(
    (await ok(bo, "GET /events")).events.map(({ title, personId }) => [title, personId]),
    [["Party", null]],
  );
  await refused("CODE_NOT_FOUND", bo, "POST /groups/join", { code: alone.inviteCode });
  const { rows } = await server.backend.pool.query("select id from people where id = any($1)", [
    [ann.id, kit.id],
  ]);
  assert.deepEqual(rows, []);
});

test("a deleted account's name is left in no notice", async () => {
  const [ann, zelda] = await server.people("Ann", "Zelda");
  await ann.createGroup("Family", [zelda]);
  await zelda.addChild("Zeno");
  await zelda.addWish("Kite");
  const naming = async () =>
    (await server.backend.pool.query("select from notices where message like 'Ze%'")).rowCount;
  assert.equal(await naming(), 3);
  await ok(zelda, "DELETE /me");
  await eventually(async () => assert.equal(await naming(), 0));
});

test("signing up refuses an address with a stray mark, and names it", async () => {
  const body = { email: "o’brien@example.test", password };
  assert.match((await refused("INVALID_INPUT", server, "POST /auth/sign-up", body)).details.email, /stray ’/);
});
