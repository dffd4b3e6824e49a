/**
 * Requests that arrive together must end as if they had come one after another: the answers, and all that
 * everyone sees afterwards, must match the model for one of their orders. No answer may be a 500.
 */
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { SMALL_FAMILY } from "./secrecy/histories/cast";
import { stepOf, type Line } from "./secrecy/histories/lines";
import { advance, isAllowed } from "./secrecy/model/advance";
import { expectedView, servedView } from "./secrecy/model/served-view";
import type { State, Step } from "./secrecy/model/state";
import { World } from "./secrecy/worlds/world";
import { send } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer();
const ROUNDS = Number(process.env.ROUNDS ?? 8);

// Each write lingers just before its commit, so that two which are not kept apart by a lock do overlap.
async function slowDownCommits() {
  const triggers = ["claims", "claim_shares", "items", "groups", "memberships", "child_parents"].map(
    (table) => `create constraint trigger linger after insert or update or delete on ${table}
      initially deferred for each row execute function linger()`,
  );
  await server.backend.pool.query(`
    create or replace function linger() returns trigger language plpgsql as $$ begin
      if current_setting('test.lingered', true) is distinct from 'yes' and exists (select from racing) then
        perform set_config('test.lingered', 'yes', true), pg_sleep(0.02);
      end if;
      return null;
    end $$;
    create table racing ();
    ${triggers.join(";")}`);
}

let slowedDown: Promise<void> | undefined;

/** Sends both at once, with a head start for one or the other that differs from round to round. */
async function sendTogether<Result>(requests: (() => Promise<Result>)[], round: number) {
  await (slowedDown ??= slowDownCommits());
  await server.backend.pool.query("insert into racing default values");
  const answers = await Promise.all(
    requests.map(async (send, index) => {
      if (index === round % 2) await sleep(3 * (Math.floor(round / 2) % 4));
      return send();
    }),
  );
  await server.backend.pool.query("delete from racing");
  return answers;
}

function playedInOrder(start: State, steps: Step[], order: number[]) {
  const succeeded: boolean[] = [];
  let state = start;
  for (const index of order) {
    succeeded[index] = state.users.includes(steps[index].actor) && isAllowed(state, steps[index]);
    if (succeeded[index]) state = advance(state, steps[index]);
  }
  return { succeeded, views: state.users.map((user) => expectedView(state, user)), state };
}

function race(name: string, lines: [Line, Line], earlier: Line[] = []) {
  test(name, async () => {
    const steps = lines.map(stepOf);
    const start = earlier.map(stepOf).reduce(advance, SMALL_FAMILY);
    const endings = [playedInOrder(start, steps, [0, 1]), playedInOrder(start, steps, [1, 0])];
    for (let round = 0; round < ROUNDS; round++) {
      const world = await World.of(server, SMALL_FAMILY);
      for (const line of earlier) await world.perform(stepOf(line));
      const requests = steps.map((step) => () => world.perform(step));
      const succeeded = (await sendTogether(requests, round)).map(({ status }) => status < 300);

      const possible = endings.filter((ending) => isDeepStrictEqual(ending.succeeded, succeeded));
      assert.ok(possible.length > 0, `No order of the two has these successes: ${succeeded}`);
      const views = await Promise.all(possible[0].state.users.map((user) => servedView(world, user)));
      const closest = possible.find((ending) => isDeepStrictEqual(ending.views, views)) ?? possible[0];
      assert.deepEqual(views, closest.views);
    }
  });
}

const NAMED = { anonymous: false };
const boClaims: Line = ["@bo", "POST /items/@boots/claim", NAMED];
const boBuys: Line = ["@bo", "PATCH /items/@boots/claim", { status: "purchased" }];
const boIsRemoved: Line = ["@ann", "DELETE /groups/@family/members/@bo"];
const bootsGoPrivate: Line = ["@ann", "PATCH /items/@boots", { groupIds: [] }];
const annLeaves: Line = ["@ann", "DELETE /groups/@family/members/@ann"];
const cyLeaves: Line = ["@cy", "DELETE /groups/@family/members/@cy"];
const cyIsDemoted: Line = ["@ann", "PATCH /groups/@family/members/@cy", { role: "member" }];
const diJoins: Line = ["@di", "POST /groups/join", { code: "@family.code" }];

race("two claims of one wish", [boClaims, ["@cy", "POST /items/@boots/claim", NAMED]]);
race("a claim against its claimer's removal", [boClaims, boIsRemoved]);
race("a claim against the owner's leaving", [boClaims, annLeaves]);
race("a claim against the wish's deletion", [boClaims, ["@ann", "DELETE /items/@boots"]]);
race("a claim against the group's deletion", [boClaims, ["@cy", "DELETE /groups/@family"]]);
race("a claim against a narrowed audience", [boClaims, bootsGoPrivate]);
race("a claim against the wish being received", [boClaims, ["@ann", "PUT /items/@boots/received"]]);
race("a claim against the owner's account deletion", [boClaims, ["@ann", "DELETE /me"]]);
race("a claim against its claimer's account deletion", [boClaims, ["@bo", "DELETE /me"]]);
race("a claim against a child's unlinking", [
  ["@bo", "POST /items/@kite/claim", NAMED],
  ["@ann", "PATCH /children/@kit", { groupIds: [] }],
]);
const kitsLink: Line[] = [["@ann", "POST /children/@kit/links", { kind: "own-account" }]];
const growsUp = (who: string): Line => [who, "POST /children/links/accept", { token: "@kit.own.link" }];
const boClaimsKite: Line = ["@bo", "POST /items/@kite/claim", NAMED];
race("a claim against the list's move", [boClaimsKite, growsUp("@di")], kitsLink);
race("a claim against the list's move to its claimer", [boClaimsKite, growsUp("@bo")], kitsLink);
race(
  "an idea against the list's move",
  [["@bo", "POST /lists/@kit/ideas", { title: "Drum" }, "@drum"], growsUp("@di")],
  kitsLink,
);
race("two people accepting one link", [growsUp("@bo"), growsUp("@di")], kitsLink);
race("a purchase against a narrowed audience", [boBuys, bootsGoPrivate], [boClaims]);
race("a purchase against an unclaim", [boBuys, ["@bo", "DELETE /items/@boots/claim"]], [boClaims]);
race("a purchase against the wish's deletion", [boBuys, ["@ann", "DELETE /items/@boots"]], [boClaims]);
race(
  "a purchase against the wish's renaming",
  [boBuys, ["@ann", "PATCH /items/@boots", { title: "Bicycle" }]],
  [boClaims],
);
race("a claimed idea against its author's removal", [
  ["@bo", "POST /lists/@ann/ideas", { title: "Scarf", claim: { ...NAMED, status: "purchased" } }, "@scarf"],
  boIsRemoved,
]);

const boOpens: Line = ["@bo", "POST /items/@boots/claim", { ...NAMED, open: true }];
const boUnclaims: Line = ["@bo", "DELETE /items/@boots/claim"];
const cyJoins: Line = ["@cy", "PUT /items/@boots/claim/share", NAMED];
const boAddsCy: Line = ["@bo", "PUT /items/@boots/claim/givers/@cy"];
const asksFor = (quantity: number): Line => ["@ann", "PATCH /items/@boots", { quantity }];

race("joining against unclaiming", [cyJoins, boUnclaims], [boOpens]);
race("joining against a purchase", [cyJoins, boBuys], [boOpens]);
race("joining against being added", [cyJoins, boAddsCy], [boOpens]);
race("being added against leaving", [boAddsCy, cyLeaves], [boClaims]);
race(
  "the last two givers stepping out",
  [boUnclaims, ["@cy", "DELETE /items/@boots/claim"]],
  [boOpens, cyJoins],
);
race(
  "lowering the number against a first claim",
  [asksFor(2), ["@cy", "POST /items/@boots/claim", { ...NAMED, count: 3 }]],
  [asksFor(4)],
);
race(
  "lowering the number against taking another",
  [asksFor(2), cyJoins],
  [asksFor(3), ["@bo", "POST /items/@boots/claim", { ...NAMED, count: 2 }]],
);

test("twenty givers for four plates: four get one each", async () => {
  const [ann, ...givers] = await server.people("Ann", ...Array.from({ length: 20 }, (_, n) => `Giver ${n}`));
  await ann.createGroup("Family", givers);
  for (let round = 0; round < 2; round++) {
    const { id } = await ann.addWish({ title: "Plates", quantity: 4 });
    const requests = givers.map((giver) => () => send(giver, `PUT /items/${id}/claim/share`, NAMED));
    const answers = await sendTogether(requests, round);
    const winners = givers.filter((_, at) => answers[at].status === 200);
    assert.equal(answers.filter(({ body }) => body.error?.code === "ALREADY_CLAIMED").length, 16);

    const { claim } = (await givers[0].listOf(ann)).items[round];
    assert.deepEqual(
      claim.givers.map(({ giver, count }) => [giver.id, count]).sort(),
      winners.map((giver) => [giver.id, 1]).sort(),
    );
    assert.deepEqual([winners.length, claim.open], [4, false]);
  }
});

race("two admins demoting each other", [
  cyIsDemoted,
  ["@cy", "PATCH /groups/@family/members/@ann", { role: "member" }],
]);
race("two admins removing each other", [
  ["@ann", "DELETE /groups/@family/members/@cy"],
  ["@cy", "DELETE /groups/@family/members/@ann"],
]);
race("two admins leaving", [annLeaves, cyLeaves]);
race("an admin leaving while she demotes the other", [annLeaves, cyIsDemoted]);
race("two admins deleting their accounts", [
  ["@ann", "DELETE /me"],
  ["@cy", "DELETE /me"],
]);
race("two parents stepping down", [
  ["@ann", "DELETE /children/@kit/parents/@ann"],
  ["@cy", "DELETE /children/@kit/parents/@cy"],
]);
race("a double join", [diJoins, diJoins]);
race("a join against the group's deletion", [diJoins, ["@cy", "DELETE /groups/@family"]]);
race("founding a group against deleting the account", [
  ["@di", "POST /groups", { name: "Club" }, "@club"],
  ["@di", "DELETE /me"],
]);

test("a join against a new invite code: once the code is replaced, nobody else gets in by the old one", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const world = await World.of(server, SMALL_FAMILY);
    const join = stepOf(["@di", "POST /groups/join", { code: world.names.of("@family.code") }]);
    const isMember = async () => (await world.perform(stepOf(["@di", "GET /groups/@family"]))).status === 200;
    const joins = async () => (await world.perform(join)).status === 200;
    // Asked the moment that the admin has her answer, when a join that slipped past would still be committing.
    const renews = async () => {
      assert.equal((await world.perform(stepOf(["@ann", "POST /groups/@family/invite-code"]))).status, 200);
      return isMember();
    };
    const [joined, wasMemberByThen] = await sendTogether([joins, renews], round);

    assert.deepEqual([joined, await isMember()], [wasMemberByThen, wasMemberByThen]);
    assert.match((await world.perform(join)).text, /CODE_NOT_FOUND/);
  }
});
