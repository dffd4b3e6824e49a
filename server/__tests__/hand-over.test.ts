import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { LIMITS } from "@shared/limits";
import { ok, refused, send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

const PIN = { pin: "2412" };
const WRONG = { pin: "0000" };
const TAKE_BACK = "POST /auth/take-back";

/** Pat's phone, not yet handed to Kit. `pat` itself is another device. */
async function household() {
  const [pat, sam] = await server.people("Pat", "Sam");
  const kit = await pat.addChild("Kit");
  const family = await pat.createGroup("Family", [sam]);
  const phone = { serverUrl: pat.serverUrl, id: pat.id, token: (await pat.newSession()).token };
  const handOver = () => ok(phone, `POST /children/${kit.id}/hand-over`, PIN);
  const list = `/lists/${kit.id}`;
  const titlesFor = async (who) => (await ok(who, `GET ${list}`)).items.map(({ title }) => title);
  return { pat, sam, kit, family, phone, handOver, list, titlesFor };
}

test("the child finds their wishes without private ones or groups, and a reorder leaves those in place", async () => {
  const { pat, kit, family, phone, handOver, list, titlesFor } = await household();
  const bike = await pat.addWish({ title: "Bike", groupIds: [] }, kit);
  await pat.addWish({ title: "Kite", groupIds: [family.id] }, kit);
  await handOver();

  const yoyo = await ok(phone, `POST ${list}/items`, { title: "Yo-yo", groupIds: null });
  assert.equal(yoyo.position, 1);
  await ok(phone, `PUT ${list}/order`, {
    itemIds: [yoyo.id, "00000000-0000-4000-8000-000000000000", bike.id],
  });
  const { items, ...rest } = await ok(phone, `GET ${list}`);
  assert.deepEqual(Object.keys(rest), ["owner", "about"]);
  assert.deepEqual(
    items.map(({ title, position, groupIds, claim }) => [title, position, groupIds, claim]),
    [
      ["Yo-yo", 0, null, undefined],
      ["Kite", 1, null, undefined],
    ],
  );
  assert.deepEqual(await titlesFor(pat), ["Bike", "Yo-yo", "Kite"]);
});

test("private wishes do not count towards the child's limit", async () => {
  const { kit, phone, handOver, list } = await household();
  await server.backend.pool.query(
    `insert into items (owner_id, title, rank, limited) select $1, 'Wish', n, n = 1 from generate_series(1, $2) n`,
    [kit.id, LIMITS.wishesPerList],
  );
  await handOver();
  await ok(phone, `POST ${list}/items`, { title: "The last" });
  await refused("LIMIT_REACHED", phone, `POST ${list}/items`, { title: "One more" });
});

test("a parent who has bought a wish is told when the child changes or deletes it", async () => {
  const { pat, kit, phone, handOver } = await household();
  const kite = await pat.addWish("Kite", kit);
  await pat.claim(kite, { purchased: true });
  await handOver();
  await ok(phone, `PATCH /items/${kite.id}`, { title: "Drone" });
  await ok(phone, `DELETE /items/${kite.id}`);
  const { notices } = await ok(pat, "GET /notices");
  assert.deepEqual(
    notices.slice(0, 2).map(({ kind, read }) => [kind, read]),
    [
      ["claimed_item_removed", false],
      ["claimed_item_changed", false],
    ],
  );
});

test("the child's idempotency keys are their own", async () => {
  const { phone, handOver, list, titlesFor } = await household();
  const key = { "Idempotency-Key": "one" };
  await ok(phone, `POST ${list}/items`, { title: "Bike", groupIds: [] }, key);
  await handOver();
  const first = await ok(phone, `POST ${list}/items`, { title: "Kite" }, key);
  assert.deepEqual(await ok(phone, `POST ${list}/items`, { title: "Kite" }, key), first);
  assert.deepEqual(await titlesFor(phone), ["Kite"]);
});

test("a hand-over closes the session's sockets, and drops its push token", async () => {
  const { pat, phone, handOver } = await household();
  await ok(phone, "PATCH /me", { pushToken: "local:phone" });
  const { socket } = await server.listen(phone);
  await Promise.all([once(socket as any, "disconnect"), handOver()]);
  const { rows } = await server.backend.pool.query("select push_token from sessions where user_id = $1", [
    pat.id,
  ]);
  assert.deepEqual(rows, [{ push_token: null }, { push_token: null }]);
});

test("a repeated hand-over says whose the session is, and cannot set another PIN", async () => {
  const { kit, phone, handOver } = await household();
  await refused("INVALID_INPUT", phone, `POST /children/${kit.id}/hand-over`, { pin: "123" });
  await handOver();
  const { details } = await refused("HANDED_OVER", phone, `POST /children/${kit.id}/hand-over`, WRONG);
  assert.deepEqual(details, { childId: kit.id });
  await refused("BAD_CREDENTIALS", phone, TAKE_BACK, WRONG);
  await ok(phone, TAKE_BACK, { pin: " ２４ 12" });
  await ok(phone, "GET /claims");
});

test("a device that missed the reply to its take-back stays the child's, and needs the PIN again", async () => {
  const { pat, kit, phone, handOver, list } = await household();
  const stillLocked = { "Handed-Over": "true" };
  await refused("UNAUTHENTICATED", phone, `GET ${list}`, undefined, stillLocked);
  await pat.addWish({ title: "Bike", groupIds: [] }, kit);
  await handOver();
  await ok(phone, TAKE_BACK, PIN, stillLocked);

  assert.deepEqual((await ok(phone, `GET ${list}`, undefined, stillLocked)).items, []);
  await refused("HANDED_OVER", phone, "GET /claims", undefined, stillLocked);
  await refused("BAD_CREDENTIALS", phone, TAKE_BACK, WRONG, stillLocked);
  await ok(phone, TAKE_BACK, PIN, stillLocked);
});

test("five wrong PINs, also sent at once, end the guessing, and cost the parent only a sign-in", async () => {
  const { pat, phone, handOver, list } = await household();
  await handOver();
  const guesses = await Promise.all(
    Array.from({ length: 9 }, (_, n) => send(phone, TAKE_BACK, { pin: `000${n}` })),
  );
  assert.deepEqual(guesses.map(({ status }) => status).sort(), [
    ...Array(5).fill(401),
    ...Array(4).fill(429),
  ]);
  await refused("TOO_MANY_REQUESTS", phone, TAKE_BACK, PIN);
  await ok(phone, `GET ${list}`);

  await ok(phone, "POST /auth/sign-out");
  await ok({ ...phone, ...(await pat.newSession()) }, "GET /claims");
});

test("a mailed link redeemed on the phone gives a new session, and leaves the child's as it is", async (context) => {
  const { pat, phone, handOver } = await household();
  const mailing = context.mock.method(server.backend.mailer, "send", async () => {});
  await handOver();
  await ok(phone, "POST /auth/magic-link", { email: pat.email });
  const [, token] = /#([\w-]+)/.exec(mailing.mock.calls[0].arguments[0].text)!;
  await refused("WHOSE_ACCOUNT", phone, "POST /auth/magic-link/redeem", { token });
  const signedIn = await ok(phone, "POST /auth/magic-link/redeem", { token, existing: "mine" });
  await ok({ ...phone, token: signedIn.token }, "GET /claims");
  await refused("HANDED_OVER", phone, "GET /claims");
});

const ENDINGS = {
  "the child is deleted": ({ sam, kit }) => ok(sam, `DELETE /children/${kit.id}`),
  async "the child grows up"({ sam, kit }) {
    const { token } = await ok(sam, `POST /children/${kit.id}/links`, { kind: "own-account" });
    const [teenager] = await server.people("Kit");
    await ok(teenager, "POST /children/links/accept", { token });
  },
  "the parent steps down": ({ pat, kit }) => ok(pat, `DELETE /children/${kit.id}/parents/${pat.id}`),
};

for (const [ending, happen] of Object.entries(ENDINGS)) {
  test(`when ${ending}, the phone shows nothing and stays locked`, async () => {
    const home = await household();
    const { pat, sam, kit, phone, handOver, list } = home;
    const kite = await pat.addWish("Kite", kit);
    await ok(pat, `PUT /children/${kit.id}/parents/${sam.id}`);
    await handOver();
    await happen(home);

    await refused("NOT_FOUND", phone, `GET ${list}`);
    await refused("NOT_FOUND", phone, `POST ${list}/items`, { title: "Drone" }, { "Idempotency-Key": "one" });
    await refused("NOT_FOUND", phone, `PATCH /items/${kite.id}`, { title: "Drone" });
    await refused("HANDED_OVER", phone, "GET /me");
    await ok(phone, TAKE_BACK, PIN);
    await ok(phone, "GET /me");
  });
}

test("what a parent wrote for the list's givers is not for the child", async () => {
  const { pat, sam, phone, handOver, list } = await household();
  const about = "No bikes, we are getting one";
  await ok(pat, `PUT ${list}/about`, { about });
  await handOver();
  assert.equal((await ok(phone, `GET ${list}`)).about, null);
  assert.equal((await ok(sam, `GET ${list}`)).about, about);
  assert.equal((await ok(pat, `GET ${list}?view=owner`)).about, about);
});
