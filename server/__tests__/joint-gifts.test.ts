import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused, send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const NAMED = { anonymous: false };

async function family(wishFields = {}) {
  const [ann, bo, cy, di] = await server.people("Ann", "Bo", "Cy", "Di");
  const group = await ann.createGroup("Family", [bo, cy, di]);
  const wish = await ann.addWish({ title: "Bike", ...wishFields });
  const claimSeenBy = async (viewer) => (await viewer.listOf(ann)).items[0].claim;
  const giversSeenBy = async (viewer) =>
    (await claimSeenBy(viewer)).givers.map(({ giver, count }) => [giver?.name, count]);
  return { ann, bo, cy, di, group, wish, claimSeenBy, giversSeenBy, claim: `/items/${wish.id}/claim` };
}

const claimNotices = async (user) =>
  (await ok(user, "GET /notices")).notices.filter(({ kind }) => kind.startsWith("claim")).reverse();
const kindsFor = async (user) => (await claimNotices(user)).map(({ kind }) => kind);

test("an open claim is joined, ticked by either giver, and ends with its last", async () => {
  const { bo, cy, di, claim, claimSeenBy, giversSeenBy } = await family();
  await ok(bo, `POST ${claim}`, { ...NAMED, note: " Ordered the\nblue one " });
  await refused("ALREADY_CLAIMED", cy, `PUT ${claim}/share`, NAMED);
  await ok(bo, `PATCH ${claim}`, { open: true });
  await refused("ALREADY_CLAIMED", cy, `POST ${claim}`, NAMED);
  const joined = await ok(cy, `PUT ${claim}/share`, NAMED);
  assert.deepEqual(await ok(cy, `PUT ${claim}/share`, NAMED), joined);
  assert.deepEqual([joined.mine, joined.note], [true, "Ordered the blue one"]);
  assert.deepEqual((await ok(cy, "GET /claims")).claims[0].claim, joined);

  await ok(cy, `PATCH ${claim}`, { status: "purchased" });
  assert.equal((await ok(bo, "GET /claims")).claims[0].status, "purchased");
  await ok(bo, `DELETE ${claim}`);
  assert.deepEqual(await giversSeenBy(di), [["Cy", 1]]);
  await refused("ALREADY_PURCHASED", cy, `DELETE ${claim}`);
  await ok(cy, `PATCH ${claim}`, { status: "claimed" });
  await ok(cy, `DELETE ${claim}`);
  assert.equal(await claimSeenBy(di), null);
  await refused("NOT_FOUND", di, `PUT ${claim}/share`, NAMED);
  assert.deepEqual(await Promise.all([bo, cy, di].map(kindsFor)), [
    ["claim_giver_joined", "claim_purchased"],
    ["claim_giver_left"],
    [],
  ]);
});

test("someone who is added is told, and is anonymous to all but those who added one another", async () => {
  const { bo, cy, di, claim, giversSeenBy } = await family();
  await ok(bo, `POST ${claim}`, { anonymous: true, open: true });
  for (let attempt = 0; attempt < 2; attempt++) await ok(bo, `PUT ${claim}/givers/${cy.id}`);
  await ok(di, `PUT ${claim}/share`, NAMED);

  assert.deepEqual(await giversSeenBy(cy), [
    ["Bo", 1],
    ["Cy", 0],
    ["Di", 0],
  ]);
  assert.deepEqual(await giversSeenBy(di), [
    [undefined, 1],
    [undefined, 0],
    ["Di", 0],
  ]);
  const [{ kind, itemTitle, recipientName, message }] = await claimNotices(cy);
  assert.deepEqual([kind, itemTitle, recipientName], ["claim_added_you", "Bike", "Ann"]);
  assert.doesNotMatch(message, /Bike|Ann|Bo\b/);
});

test("adding someone does not tell whether they are the anonymous giver", async () => {
  const { bo, cy, di, claim } = await family();
  await ok(bo, `POST ${claim}`, { ...NAMED, open: true });
  await ok(cy, `PUT ${claim}/share`, { anonymous: true });
  const [anonymous, outsider] = await Promise.all(
    [cy, di].map(({ id }) => send(bo, `PUT ${claim}/givers/${id}`)),
  );
  assert.deepEqual([anonymous.status, anonymous.body], [403, outsider.body]);
});

test("the owner, a stranger and a giver from another group are refused alike", async () => {
  const { ann, bo, claim } = await family();
  const [wes, sam] = await server.people("Wes", "Sam");
  await ann.createGroup("Work", [wes]);
  await bo.createGroup("Club", [sam]);
  await ok(bo, `POST ${claim}`, NAMED);
  const answers = await Promise.all(
    [ann.id, wes.id, sam.id, crypto.randomUUID()].map((id) => send(bo, `PUT ${claim}/givers/${id}`)),
  );
  for (const { status, body } of answers) assert.deepEqual([status, body], [404, answers[3].body]);
});

test("a joint giver learns nothing of the other's group or its occasions", async () => {
  const { ann, bo, group, claim } = await family();
  const [wes] = await server.people("Wes");
  await ann.createGroup("Work", [wes]);
  await bo.createGroup("Club", [wes]);
  const event = await ann.addEvent({
    groupId: group.id,
    title: "Reunion",
    date: "2020-06-01",
    type: "other",
    yearly: true,
  });
  await ok(bo, `POST ${claim}`, NAMED);
  await ok(bo, `PUT ${claim}/givers/${wes.id}`);
  await ok(bo, `PATCH ${claim}`, { status: "purchased" });

  const requests = ["GET /claims", `GET /lists/${ann.id}`, "GET /notices", "GET /groups", "GET /people"];
  const received = JSON.stringify(await Promise.all(requests.map((request) => ok(wes, request))));
  assert.match(received, /Bike/);
  for (const secret of ["Reunion", "Family", event.id, group.id])
    assert.ok(!received.includes(secret), secret);
});

test("a wish for several is available until the counts add up, and each ticks their own part", async () => {
  const { ann, bo, cy, di, claim, claimSeenBy, giversSeenBy } = await family({ quantity: 4 });
  const available = async () =>
    (await ok(di, "GET /people")).people.find(({ id }) => id === ann.id).availableCount;
  await refused("ALREADY_CLAIMED", bo, `POST ${claim}`, { ...NAMED, count: 5 });
  assert.equal(await claimSeenBy(di), null);
  await ok(bo, `POST ${claim}`, { ...NAMED, count: 3 });
  assert.equal(
    (await send(cy, `PUT ${claim}/share`, { ...NAMED, count: 2 })).body.error.message,
    "Only 1 is left.",
  );
  assert.equal(await available(), 1);
  assert.equal((await ok(cy, `PUT ${claim}/share`, NAMED)).open, false);
  assert.equal(await available(), 0);

  await ok(bo, `PATCH ${claim}`, { status: "purchased" });
  const statuses = await Promise.all([bo, cy, di].map(async (viewer) => (await claimSeenBy(viewer)).status));
  assert.deepEqual(statuses, ["purchased", "claimed", "claimed"]);
  await ok(cy, `DELETE ${claim}`);
  assert.deepEqual([await giversSeenBy(di), await available()], [[["Bo", 3]], 1]);
});

test("lowering the number takes nobody's part, and tells the givers", async () => {
  const { ann, bo, cy, di, wish, claim, giversSeenBy } = await family({ quantity: null });
  for (const giver of [bo, cy]) await ok(giver, `PUT ${claim}/share`, { ...NAMED, count: 2 });
  assert.equal((await ok(ann, `PATCH /items/${wish.id}`, { quantity: 2 })).quantity, 2);

  assert.deepEqual(await giversSeenBy(di), [
    ["Bo", 2],
    ["Cy", 2],
  ]);
  await refused("ALREADY_CLAIMED", di, `PUT ${claim}/share`, NAMED);
  for (const giver of [bo, cy])
    assert.deepEqual((await claimNotices(giver))[0].changes, [{ field: "quantity", was: null, now: "2" }]);
  await ok(bo, `PATCH ${claim}`, { count: 1 });
  await refused("ALREADY_CLAIMED", bo, `PATCH ${claim}`, { count: 2 });
});

test("numbers and notes out of range are refused by field", async () => {
  const { ann, bo, wish, claim } = await family();
  for (const quantity of [0, 100, 1.5, "2"])
    await refused("INVALID_INPUT", ann, `PATCH /items/${wish.id}`, { quantity });
  const { body } = await send(bo, `POST ${claim}`, { ...NAMED, count: 0, note: "x".repeat(201) });
  assert.deepEqual(Object.keys(body.error.details), ["count", "note"]);
});

test("a partner is remembered, must share a group, and is forgotten with their account", async () => {
  const { bo, cy } = await family();
  const [stranger] = await server.people("Sam");
  for (const { id } of [stranger, bo, await bo.addChild("Kit")])
    await refused("NOT_FOUND", bo, "PATCH /me", { partnerId: id });
  assert.equal((await ok(bo, "PATCH /me", { partnerId: cy.id })).partnerId, cy.id);
  await ok(cy, "DELETE /me");
  assert.equal((await ok(bo, "GET /me")).partnerId, null);
});

test("a giver's new name reaches My claims of a fellow giver in another group", async () => {
  const { ann, bo, claim } = await family();
  const [wes] = await server.people("Wes");
  await ann.createGroup("Work", [wes]);
  await bo.claim(await ann.addWish("Boots"));
  await ok(bo, `POST ${claim}`, { ...NAMED, open: true });
  await ok(wes, `PUT ${claim}/share`, NAMED);
  const socket = await server.listen(wes);
  await ok(bo, "PATCH /me", { displayName: "Bob" });
  assert.deepEqual(await socket.heard(), [["claims", `list:${ann.id}`]]);
});

test("unticking a joint gift releases a giver who stayed in it only for the purchase", async () => {
  const { bo, cy, di, group, claim, claimSeenBy, giversSeenBy } = await family();
  await ok(bo, `POST ${claim}`, NAMED);
  await ok(bo, `PUT ${claim}/givers/${cy.id}`);
  await ok(bo, `PATCH ${claim}`, { status: "purchased" });
  await ok(cy, `DELETE /groups/${group.id}/members/${cy.id}`);
  assert.equal((await giversSeenBy(di)).length, 2);

  await ok(bo, `PATCH ${claim}`, { status: "claimed" });
  assert.deepEqual(await giversSeenBy(di), [["Bo", 1]]);
  const { claims, records } = await ok(cy, "GET /claims");
  assert.deepEqual([claims, records], [[], []]);
  const { kind, itemTitle } = (await claimNotices(cy)).at(-1);
  assert.deepEqual([kind, itemTitle], ["claim_released", "Bike"]);
  await ok(bo, `DELETE ${claim}`);
  assert.equal(await claimSeenBy(di), null);
});
