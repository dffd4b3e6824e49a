import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@shared/limits";
import sharp from "sharp";
import { items } from "../db/schema";
import { sweepDeleted } from "../db/sweep";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const ACCEPT = "POST /children/links/accept";

async function household() {
  const [helen, gran, teen] = await server.people("Helen", "Gran", "JJ");
  const jake = await helen.addChild("Jake");
  const family = await helen.createGroup("Family", [gran]);
  const { token } = await ok(helen, `POST /children/${jake.id}/links`, { kind: "own-account" });
  const growUp = async () => {
    await ok(teen, ACCEPT, { token });
    await sweepDeleted(server.backend.db);
  };
  return { helen, gran, teen, jake, family, token, growUp };
}

const titles = (rows) => rows.map(({ title }) => title);

test("no wish, photo, claim, idea, record or event is lost, and givers find them under the new name", async () => {
  const { helen, gran, teen, jake, family, growUp } = await household();
  await teen.addWish("Own wish");
  const add = (title, more = {}) => helen.addWish({ title, ...more }, jake);
  const [pad, book] = [await add("Controller"), await add("Book", { groupIds: [family.id] })];
  const [old, gone] = [await add("Last year's"), await add("Deleted")];
  const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await helen.setPhoto(pad, png);
  for (const wish of [pad, old, gone]) await gran.claim(wish, { anonymous: true, purchased: true });
  await helen.claim(book);
  await gran.addIdea("Headset", jake);
  await ok(helen, `PUT /items/${old.id}/received`);
  await ok(helen, `DELETE /items/${gone.id}`);
  const party = { groupId: family.id, title: "Party", date: "2040-05-01", yearly: true };
  await helen.addEvent({ ...party, type: "birthday", personId: jake.id });

  await growUp();

  const own = await ok(teen, `GET /lists/${teen.id}`);
  assert.deepEqual(titles(own.items), ["Own wish", "Controller", "Book"]);
  assert.deepEqual(own.items[2].groupIds, [family.id]);
  assert.doesNotMatch(JSON.stringify(own), /claim|idea|Headset/i);
  assert.deepEqual(titles((await ok(teen, `GET /lists/${teen.id}/received`)).items), ["Last year's"]);
  await ok(teen, `GET /items/${pad.id}/photo`);

  const seen = await helen.listOf(teen);
  assert.deepEqual(titles(seen.ideas), ["Headset"]);
  const claimers = seen.items.map(({ claim }) => claim && claim.claimer?.name);
  assert.deepEqual(claimers, [null, undefined, "Helen"], "a parent is now an ordinary giver");
  await refused("FORBIDDEN", helen, `PATCH /items/${pad.id}`, { title: "Mine still" });
  assert.deepEqual((await ok(helen, "GET /children")).children, []);
  await refused("NOT_FOUND", helen, `GET /lists/${jake.id}`);

  const { claims, records } = await ok(gran, "GET /claims");
  const recipients = [
    ...claims.map(({ recipient }) => [recipient.id, recipient.name]),
    ...records.map(({ recipientId, recipientName }) => [recipientId, recipientName]),
  ];
  assert.deepEqual(recipients, Array(3).fill([teen.id, "JJ"]));
  const removal = (await ok(gran, "GET /notices")).notices.find(
    ({ kind }) => kind === "claimed_item_removed",
  );
  assert.deepEqual([removal.itemTitle, removal.listOwnerId], ["Deleted", teen.id]);
  assert.equal(
    (await ok(gran, "GET /events")).events.find(({ title }) => title === "Party").personId,
    teen.id,
  );
  const feed = (await ok(gran, `GET /groups/${family.id}/activity`)).entries;
  assert.ok(feed.some(({ subjectName, listOwner }) => subjectName === "Book" && listOwner.id === teen.id));
});

test("the new owner's own gifts are released, and nothing left over tells of anyone else's", async () => {
  const { helen, gran, teen, jake, family, growUp } = await household();
  await ok(teen, "POST /groups/join", { code: family.inviteCode });
  const [pad, book] = [await helen.addWish("Controller", jake), await helen.addWish("Book", jake)];
  await teen.claim(pad, { purchased: true });
  await ok(teen, `POST /items/${book.id}/claim`, { anonymous: false, open: true });
  await ok(gran, `PUT /items/${book.id}/claim/share`, { anonymous: false });
  await gran.addIdea({ title: "Controller", claim: { anonymous: false, status: "claimed" } }, jake);
  await teen.addIdea("Headset", jake);
  const claimNotices = async (who) =>
    (await ok(who, "GET /notices")).notices
      .map(({ kind }) => kind)
      .filter((kind) => kind.startsWith("claim"));
  assert.deepEqual((await claimNotices(teen)).sort(), ["claim_giver_joined", "claimed_item_doubled"]);

  await growUp();

  assert.deepEqual(await claimNotices(teen), ["claim_released", "claim_released"]);
  const mine = await ok(teen, "GET /claims");
  assert.deepEqual([mine.claims, titles(mine.records)], [[], ["Controller"]]);
  const seen = await gran.listOf(teen);
  assert.deepEqual(
    seen.items.map(({ claim }) => claim?.givers.length),
    [undefined, 1],
  );
  assert.deepEqual(titles(seen.ideas), ["Controller", "Headset"]);
  assert.ok((await claimNotices(gran)).includes("claim_giver_left"));
});

test("a parent's purchase of a private wish stays with them, and the wish stays private", async () => {
  const { helen, gran, teen, jake, growUp } = await household();
  await helen.claim(await helen.addWish({ title: "Bike", groupIds: [] }, jake), { purchased: true });
  await growUp();
  assert.deepEqual((await gran.listOf(teen)).items, []);
  assert.deepEqual(titles((await teen.listOf(teen)).items), ["Bike"]);
  const [{ item, inSight }] = (await ok(helen, "GET /claims")).claims;
  assert.deepEqual([item.title, inSight], ["Bike", false]);
});

test("a group that sees only picked wishes keeps the child's, and who gave to the child gives to the account", async () => {
  const { helen, gran, teen, jake, family, growUp } = await household();
  await teen.addWish("Not for the family");
  await ok(teen, "POST /groups/join", { code: family.inviteCode, shows: "picked" });
  await gran.claim(await helen.addWish("Controller", jake));
  await ok(gran, `PATCH /groups/${family.id}/membership`, { giveToIds: [jake.id] });
  await growUp();
  const seen = (await gran.listOf(teen)).items.map(({ title, claim }) => [title, claim?.mine]);
  assert.deepEqual(seen, [["Controller", true]]);
  assert.deepEqual((await ok(gran, `GET /groups/${family.id}`)).giveToIds, [teen.id]);
});

test("too many wishes refuse the move and keep the link, but ideas never do", async () => {
  const { helen, gran, teen, jake, token } = await household();
  const fill = (count, values) =>
    server.backend.db
      .insert(items)
      .values(Array.from({ length: count }, (_, rank) => ({ title: "Thing", rank, ...values })));
  await fill(LIMITS.wishesPerList, { ownerId: teen.id });
  await fill(LIMITS.ideasPerList, { ownerId: teen.id, isIdea: true, authorId: gran.id });
  await gran.addIdea("One more", jake);
  const wish = await helen.addWish("Kite", jake);
  await refused("LIMIT_REACHED", teen, ACCEPT, { token });
  await ok(helen, `DELETE /items/${wish.id}`);
  await ok(teen, ACCEPT, { token });
  assert.equal((await gran.listOf(teen)).ideas.length, LIMITS.ideasPerList + 1);
});

/** By `table.column`. A new reference to a person must be moved in growing-up.ts, or be fit to go with the profile. */
const MOVED =
  "birthdays.person_id events.birthday_of activities.person_id claims.owner_id events.person_id item_groups.owner_id purchases.recipient_id recipients.person_id";
const DROPPED =
  "activities.actor_id retry_keys.user_id child_links.child_id child_parents.child_id children.id memberships.person_id namesakes.child_id nudges.to_id";
const NEVER_A_CHILD = "muted_groups.user_id photos.person_id recipients.giver_id users.id users.partner_id";

test("every column that can point at a child has been thought of", async () => {
  const { rows } = await server.backend.pool.query(`
    select distinct conrelid::regclass || '.' || own.attname as name
    from pg_constraint, unnest(conkey, confkey) pair (own_number, other_number), pg_attribute own, pg_attribute other
    where contype = 'f' and (own.attrelid, own.attnum) = (conrelid, own_number)
      and (other.attrelid, other.attnum) = (confrelid, other_number)
      and confrelid::regclass || '.' || other.attname
        in ('people.id', 'children.id', 'memberships.person_id', 'child_parents.child_id')`);
  const known = [MOVED, DROPPED, NEVER_A_CHILD].join(" ").split(" ");
  assert.deepEqual(rows.map(({ name }) => name).sort(), known.sort());
});
