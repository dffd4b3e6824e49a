import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused, send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

async function family() {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  const group = await ann.createGroup("Family", [bo, cy]);
  const wish = await ann.addWish("Boots 38");
  const claimSeenBy = async (viewer) => (await ok(viewer, `GET /lists/${ann.id}`)).items[0].claim;
  return { ann, bo, cy, group, wish, claimSeenBy, claim: `/items/${wish.id}/claim` };
}

test("the owner's list is the same before and after a claim, at any address", async () => {
  const { ann, bo, wish } = await family();
  const before = await ok(ann, `GET /lists/${ann.id}`);
  assert.deepEqual(before.items, [{ ...wish, groupIds: null }]);
  await bo.claim(wish);
  for (const query of ["", "?view=giver", "?view=owner&view=x", "?filter=claimed"]) {
    assert.deepEqual(await ok(ann, `GET /lists/${ann.id.toUpperCase()}${query}`), before);
  }
});

test("every claim route answers OWN_ITEM to the owner, claimed or not", async () => {
  const { ann, bo, wish, claim } = await family();
  for (const step of [async () => {}, () => bo.claim(wish)]) {
    await step();
    await refused("OWN_ITEM", ann, `POST ${claim}`, { anonymous: false });
    await refused("OWN_ITEM", ann, `PATCH ${claim}`, { status: "purchased" });
    await refused("OWN_ITEM", ann, `DELETE ${claim}`);
  }
});

test("givers see a named claimer, and no name once the claim is anonymous", async () => {
  const { bo, cy, wish, claim, claimSeenBy } = await family();
  await bo.claim(wish);
  const claimer = { id: bo.id, name: "Bo" };
  const alone = (mine, claimer) => ({
    mine,
    claimer,
    open: false,
    note: null,
    givers: [{ mine, count: 1, giver: claimer }],
  });
  assert.deepEqual(await claimSeenBy(cy), { status: "claimed", anonymous: false, ...alone(false, claimer) });

  await ok(bo, `PATCH ${claim}`, { anonymous: true });
  await ok(bo, `PATCH ${claim}`, { status: "purchased" });
  assert.deepEqual(await claimSeenBy(cy), {
    status: "purchased",
    anonymous: true,
    ...alone(false, null),
  });
  assert.deepEqual(await claimSeenBy(bo), { status: "purchased", anonymous: true, ...alone(true, claimer) });
});

test("a parent sees who claimed anonymously, may claim too, and cannot undo a claim", async () => {
  const [pat, dee] = await server.people("Pat", "Dee");
  const kit = await pat.addChild("Kit");
  await pat.createGroup("Family", [dee]);
  const [kite, drum] = [await pat.addWish("Kite", kit), await pat.addWish("Drum", kit)];
  await dee.claim(kite, { anonymous: true });
  await pat.claim(drum);

  const { items } = await ok(pat, `GET /lists/${kit.id}`);
  assert.deepEqual(
    items.map(({ claim, groupIds }) => [claim.claimer.name, groupIds]),
    [
      ["Dee", null],
      ["Pat", null],
    ],
  );
  await refused("FORBIDDEN", pat, `DELETE /items/${kite.id}/claim`);

  const asChild = await ok(pat, `GET /lists/${kit.id}?view=owner`);
  assert.doesNotMatch(JSON.stringify(asChild), /claim|ideas/);
  assert.ok(!("groupIds" in (await ok(dee, `GET /lists/${kit.id}`)).items[0]));
  await refused("FORBIDDEN", dee, `GET /lists/${kit.id}?view=owner`);
});

test("a second claimer is refused, and the claimer's own retry changes nothing", async () => {
  const { bo, cy, claim } = await family();
  const first = await send(bo, `POST ${claim}`, { anonymous: true });
  const retry = await send(bo, `POST ${claim}`, { anonymous: false });
  assert.deepEqual([first.status, retry.status], [201, 200]);
  assert.deepEqual(retry.body, first.body);

  const { message } = await refused("ALREADY_CLAIMED", cy, `POST ${claim}`, { anonymous: false });
  assert.equal(message, "Already claimed");
  await refused("FORBIDDEN", cy, `PATCH ${claim}`, { status: "purchased" });
});

test("a purchase must be reverted before it is unclaimed", async () => {
  const { bo, cy, wish, claim, claimSeenBy } = await family();
  await bo.claim(wish, { purchased: true });
  await refused("ALREADY_PURCHASED", bo, `DELETE ${claim}`);
  await ok(bo, `PATCH ${claim}`, { status: "claimed" });
  await ok(bo, `DELETE ${claim}`);
  assert.equal(await claimSeenBy(cy), null);
  await refused("NOT_FOUND", bo, `DELETE ${claim}`);
});

test("twenty people claiming one wish at once give one claim and nineteen refusals", async () => {
  const [ann, ...givers] = await server.people("Ann", ...Array.from({ length: 20 }, (_, n) => `Giver ${n}`));
  await ann.createGroup("Office", givers);
  const wish = await ann.addWish("Mug");

  const replies = await Promise.all(
    givers.map((giver) => send(giver, `POST /items/${wish.id}/claim`, { anonymous: false })),
  );
  const winners = replies.filter(({ status }) => status === 201);
  assert.equal(winners.length, 1);
  assert.equal(replies.filter(({ body }) => body.error?.code === "ALREADY_CLAIMED").length, 19);
  assert.deepEqual((await givers[0].listOf(ann)).items[0].claim.claimer, winners[0].body.claimer);
});

test("four people claiming four wishes on one list at once all succeed", async () => {
  const [ann, ...givers] = await server.people("Ann", "Bo", "Cy", "Di", "Ed");
  await ann.createGroup("Family", givers);
  const wishes = await Promise.all(givers.map((_, n) => ann.addWish(`Wish ${n}`)));
  const claims = await Promise.all(givers.map((giver, n) => giver.claim(wishes[n])));
  assert.ok(claims.every(({ mine }) => mine));
});

test("a claim is one claim in every group, and one row in My claims", async () => {
  const { ann, bo, wish } = await family();
  const [wes] = await server.people("Wes");
  await ann.createGroup("Work", [bo, wes]);
  const pen = await wes.addWish("Pen");
  await bo.claim(pen, { purchased: true });
  await bo.claim(wish);

  assert.equal((await wes.listOf(ann)).items[0].claim.claimer.name, "Bo");
  const { claims } = await ok(bo, "GET /claims");
  assert.deepEqual(
    claims.map(({ item, recipient, status }) => [item, recipient.name, status]),
    [
      [wish, "Ann", "claimed"],
      [pen, "Wes", "purchased"],
    ],
  );
});

test("counts tell a giver what is free and covered, and an owner only her own total", async () => {
  const { ann, bo, cy, group, wish } = await family();
  await ann.addWish("Scarf");
  await bo.claim(wish);
  await bo.addIdea({ title: "Tea", claim: { anonymous: false, status: "purchased" } }, ann);

  const countsFor = async (viewer) => {
    const { itemCount, availableCount, myClaimCount } = (await ok(viewer, `GET /groups/${group.id}`))
      .members[0];
    return [itemCount, availableCount, myClaimCount];
  };
  assert.deepEqual(await countsFor(ann), [2, undefined, undefined]);
  assert.deepEqual(await countsFor(bo), [2, 1, 2]);
  assert.deepEqual(await countsFor(cy), [2, 1, 0]);
  assert.deepEqual((await ok(bo, "GET /groups")).groups[0].coverage, {
    covered: 1,
    total: 2,
    occasion: null,
  });
  const { people } = await ok(bo, "GET /people");
  assert.deepEqual(
    people.map(({ name, myClaimCount, groupIds }) => [name, myClaimCount, groupIds]),
    [
      ["Ann", 2, [group.id]],
      ["Cy", 0, [group.id]],
    ],
  );
});

test("the claimer hears of an edit and of a deletion, and the owner's replies are as for a free wish", async () => {
  const { ann, bo, wish, claim } = await family();
  await bo.claim(wish);
  const edited = await ok(ann, `PATCH /items/${wish.id}`, { title: "Boots 40" });
  assert.deepEqual(edited, { ...wish, title: "Boots 40", updatedAt: edited.updatedAt });
  assert.equal((await ok(bo, "GET /claims")).claims[0].changed, true);
  await ok(bo, `PATCH ${claim}`, { changeSeen: true });
  await ok(ann, `PATCH /items/${wish.id}`, { title: " Boots  40 " });
  assert.equal((await ok(bo, "GET /claims")).claims[0].changed, false);

  await ok(ann, `DELETE /items/${wish.id}`);
  const { notices } = await ok(bo, "GET /notices");
  assert.deepEqual(
    notices
      .slice(0, 2)
      .map(({ kind, message, itemTitle, recipientName }) => [kind, message, itemTitle, recipientName]),
    [
      ["claimed_item_removed", "An item you claimed was removed.", "Boots 40", "Ann"],
      ["claimed_item_changed", "An item you claimed was changed.", "Boots 40", "Ann"],
    ],
  );
  assert.deepEqual((await ok(bo, "GET /claims")).claims, []);
});

test("a claim signals the givers and not the owner", async () => {
  const { ann, bo, cy, wish } = await family();
  const [owner, claimer, giver] = await Promise.all([ann, bo, cy].map(server.listen));
  await bo.claim(wish);
  assert.deepEqual(await owner.heard(), []);
  assert.deepEqual(await giver.heard(), [["groups", `list:${ann.id}`, "people"]]);
  assert.deepEqual(await claimer.heard(), [["claims", "groups", `list:${ann.id}`, "people"]]);
});
