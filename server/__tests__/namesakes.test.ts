import assert from "node:assert/strict";
import { test } from "node:test";
import { comparableFirstName } from "@shared/first-names";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

/** Helen keeps Jake's list, on which Gran has a claim and an idea. */
async function family(newcomerName: string) {
  const [helen, gran, teen] = await server.people("Helen", "Gran", newcomerName);
  const jake = await helen.addChild("Jake");
  const group = await helen.createGroup("Family", [gran]);
  const wish = await helen.addWish("Controller", jake);
  await gran.claim(wish);
  const idea = await gran.addIdea("Headset", jake);
  const join = () => ok(teen, "POST /groups/join", { code: group.inviteCode });
  const question = `PUT /children/${jake.id}/namesakes/${teen.id}`;
  const list = () => ok(teen, `GET /lists/${jake.id}`);
  return { helen, gran, teen, jake, group, wish, idea, join, question, list };
}

async function assertLearnsNothing({ teen, jake, group, wish, idea, list }) {
  const everything = [await list(), await ok(teen, "GET /people"), await ok(teen, `GET /groups/${group.id}`)];
  const rows = [everything[1].people, everything[2].members.flatMap(({ children }) => children)];
  for (const people of rows) assert.equal(people.find(({ id }) => id === jake.id).availableCount, undefined);
  assert.doesNotMatch(JSON.stringify(everything[0]), /claim|idea|Headset|Gran/i);
  await refused("NOT_FOUND", teen, `POST /items/${wish.id}/claim`, { anonymous: false });
  await refused("NOT_FOUND", teen, `PATCH /items/${idea.id}`, { title: "Probe" });
  await refused("OWN_ITEM", teen, `POST /lists/${jake.id}/ideas`, { title: "Probe" });
}

test("first names match whatever their case, accents and company", () => {
  const names = ["Zoë", "zoe hill", " ZOE-Ann", "🎈 Zoe", "Zoey", "🎈", "D’Arcy", "花子"];
  assert.deepEqual(names.map(comparableFirstName), ["zoe", "zoe", "zoe", "zoe", "zoey", "", "darcy", "花子"]);
});

test("someone with a child's first name gets nothing of that list until they say no", async () => {
  const scene = await family("jake Hill");
  const { teen, gran, wish, join, question, list } = scene;
  await join();
  assert.deepEqual([(await list()).namesake, (await list()).items], ["unanswered", []]);
  await assertLearnsNothing(scene);
  const { heard } = await server.listen(teen);
  await ok(gran, `PATCH /items/${wish.id}/claim`, { status: "purchased" });
  assert.deepEqual(await heard(), []);

  await ok(teen, question, { answer: "no" });
  assert.equal((await list()).items[0].claim.claimer.name, "Gran");
});

test("a yes stands through a new name and a rejoining, and asks the parents to move the list", async () => {
  const scene = await family("Jake");
  const { helen, gran, teen, jake, group, join, question, list } = scene;
  await join();
  for (const repeat of [1, 2]) await ok(teen, question, { answer: "yes", repeat });
  const asked = (await ok(helen, "GET /notices")).notices.filter(({ kind }) => kind === "child_has_account");
  assert.equal(asked.length, 1);
  assert.equal((await ok(helen, "GET /children")).children[0].askedForBy[0].id, teen.id);

  await ok(teen, "PATCH /me", { displayName: "Somebody" });
  await ok(teen, `DELETE /groups/${group.id}/members/${teen.id}`);
  await refused("NOT_FOUND", teen, `GET /lists/${jake.id}`);
  await join();
  for (const who of [teen, gran]) await refused("FORBIDDEN", who, question, { answer: "no" });
  await refused("FORBIDDEN", helen, `PUT /children/${jake.id}/parents/${teen.id}`);
  const { token } = await ok(helen, `POST /children/${jake.id}/links`, { kind: "co-parent" });
  await refused("FORBIDDEN", teen, "POST /children/links/accept", { token });
  assert.deepEqual([(await list()).namesake, (await list()).items[0].title], ["yes", "Controller"]);
  await assertLearnsNothing(scene);

  await ok(helen, question, { answer: "no" });
  assert.equal((await list()).ideas.length, 1);
});

test("the question is also asked when the child comes second, or the name does", async () => {
  const unnamed = await family("");
  await unnamed.join();
  await ok(unnamed.teen, "PATCH /me", { displayName: "Jake" });
  await assertLearnsNothing(unnamed);

  const first = await family("Jake");
  const cousins = await first.teen.createGroup("Cousins", [first.helen]);
  await assertLearnsNothing({ ...first, group: cousins });
});

test("nobody asks a parent, another name, or someone who gives to the child already", async () => {
  const { helen, gran, jake, join, list } = await family("Jakob");
  await join();
  assert.equal((await list()).namesake, undefined);
  for (const who of [helen, gran]) await ok(who, "PATCH /me", { displayName: "Jake Senior" });
  await helen.createGroup("Another", [gran]);
  for (const who of [helen, gran]) assert.equal((await who.listOf(jake)).ideas.length, 1);
});
