/** After every step of a generated history, each person must see exactly what the model says. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { useSharedServer } from "../support/shared-server";
import { ANN, BO, CY, DI, drawCast, KIT, SMALL_FAMILY } from "./histories/cast";
import { diceFrom } from "./histories/dice";
import { stepOf, type Line } from "./histories/lines";
import { candidatesFor, histories, type Turn } from "./histories/turns";
import { advance, isAllowed, RULES } from "./model/advance";
import { assertLossesForetold, assertNothingVanished } from "./model/giver-checks";
import { expectedView, servedView } from "./model/served-view";
import {
  allShares,
  CHOSEN_DATE,
  itemOf,
  purchaseOf,
  seesList,
  shareOf,
  type Label,
  type State,
  type Step,
} from "./model/state";
import { listenAs } from "./worlds/listener";
import { forHistories } from "./worlds/runs";
import { describeStep, World } from "./worlds/world";

const server = useSharedServer();

const RELEASED = "a claim is released";
const KEPT = "a purchase is kept out of sight";
const REGAINED = "a kept purchase is back in sight";
const RECORDED = "a purchase outlives its claim";

const [CLAIM, CHANGE] = ["POST /items/:id/claim", "PATCH /items/:id/claim"];

/** Purchases and joint gifts have the most rules about them, so every history starts with some. */
const buying = (seed: number): Turn[] =>
  [CLAIM, CHANGE, CLAIM, "PUT /items/:id/claim/givers/:userId", "PUT /items/:id/claim/share", CHANGE].map(
    (route, index) => ({
      role: "giver",
      route,
      seed: seed - index - 1,
    }),
  );

/** And it ends with claimed wishes being deleted, so that purchases outlive their claims. */
const clearing = (seed: number): Turn[] =>
  [1, 2].map((step) => ({ role: "prying", route: "DELETE /items/:id", seed: seed + step }));

function fatesOfClaims(before: State, after: State, { route }: Step) {
  return allShares(before).flatMap(({ item: { id }, share: { by, keptTitle } }) => {
    const item = itemOf(after, id);
    const share = shareOf(item, by);
    if (route.includes("/claim")) return [];
    if (!share) {
      const isRecorded = purchaseOf(before, id, by) && after.users.includes(by);
      return [...(item ? [RELEASED] : []), ...(isRecorded ? [RECORDED] : [])];
    }
    if (share.keptTitle === keptTitle) return [];
    return [keptTitle ? REGAINED : KEPT];
  });
}

async function assertViews(world: World, state: State) {
  const served = await Promise.all(state.users.map((user) => servedView(world, user)));
  for (const [index, user] of state.users.entries())
    assert.deepEqual({ [user]: served[index] }, { [user]: expectedView(state, user) });
  return new Map(state.users.map((user, index) => [user, served[index]]));
}

/** A change of view is signalled, with bare keys that name no list out of the user's sight. */
function assertSignals(user: Label, messages: string[], before: State, after: State) {
  const changed = !isDeepStrictEqual(expectedView(before, user), expectedView(after, user));
  assert.ok(!changed || messages.length > 0, `${user} was not signalled.`);
  for (const message of messages) {
    assert.match(message, /^\["changed",\{"keys":\[("([a-z]+|list:@\w+)",?)+\]\}\]$/);
    for (const [owner] of message.matchAll(/@\w+/g)) {
      const holdsClaim = before.items.some((item) => item.owner === owner && shareOf(item, user));
      const isKnown = holdsClaim || seesList(before, user, owner) || seesList(after, user, owner);
      assert.ok(isKnown, `${user} was signalled about ${owner}.`);
    }
  }
}

/** Plays each step that the moves choose, checks everyone after it, and gives what became of claims. */
async function playAgainstModel(cast: State, moves: ((state: State) => Step | undefined)[]) {
  const world = await World.of(server, cast);
  const listeners = new Map(
    await Promise.all(cast.users.map(async (user) => [user, await listenAs(world, user)] as const)),
  );
  const story = [JSON.stringify(cast)];
  const fates: string[] = [];
  let state = cast;

  try {
    let views = await assertViews(world, state);
    for (const move of moves) {
      const step = move(state);
      if (!step || !(step.route in RULES)) continue;
      story.push(describeStep(step));
      if (isAllowed(state, step)) await assertLossesForetold(world, state, step);
      const { status, text } = await world.perform(step);
      assert.equal(status < 300, isAllowed(state, step), `The server answered ${status} ${text}`);
      if (status >= 300) continue;

      const before = state;
      state = advance(before, step);
      fates.push(...fatesOfClaims(before, state, step));
      const viewsBefore = views;
      views = await assertViews(world, state);
      for (const user of state.users) {
        assertNothingVanished(
          user,
          step,
          itemOf(before, step.params.id),
          viewsBefore.get(user)!,
          views.get(user)!,
        );
        assertSignals(user, await listeners.get(user)!.heard(), before, state);
      }
    }
    await assertViews(world, state);
  } catch (error) {
    throw new Error(`${error.message}\n${story.join("\n")}`);
  } finally {
    for (const listener of listeners.values()) listener.close();
  }
  return fates;
}

test("everyone sees what the rules say, and is signalled when that changes", async (context) => {
  const mixed = histories({ giver: 2, anyone: 2, shifting: 7 }, 30);
  // Each history already reads the views of its whole cast at once.
  const runs = { usually: 12, share: 0.05, atOnce: 2 };
  const { assertCovered } = await forHistories(context, server, mixed, runs, ({ castSeed, turns }) => {
    const focus = castSeed % 2 === 0 ? KIT : ANN;
    const moves = [...buying(castSeed), ...turns, ...clearing(castSeed)].map(
      (turn, index) => (state: State) => {
        const [step] = candidatesFor(turn, { state, number: index + 1, observer: ANN, focus });
        return step;
      },
    );
    return playAgainstModel(drawCast(diceFrom(castSeed), focus), moves);
  });
  assertCovered({ [RELEASED]: 0.25, [RECORDED]: 0.1 });
});

// Turns of events that are too rare for a short run to be sure of meeting them.
const playLines = (lines: Line[]) =>
  playAgainstModel(
    SMALL_FAMILY,
    lines.map((line) => () => stepOf(line)),
  );

const BOUGHT_AND_HIDDEN: Line[] = [
  [BO, "POST /items/@boots/claim", { anonymous: true }],
  [BO, "PATCH /items/@boots/claim", { status: "purchased" }],
  [ANN, "PATCH /items/@boots", { title: "Private boots", groupIds: [] }],
];

test("a purchase kept out of sight outlasts a revert, and is whole again when sight returns", async () => {
  const fates = await playLines([
    ...BOUGHT_AND_HIDDEN,
    [BO, "PATCH /items/@boots/claim", { status: "claimed" }],
    [DI, "POST /groups/join", { code: "@family.code" }],
    [ANN, "PATCH /items/@boots", { groupIds: null }],
  ]);
  assert.deepEqual(fates, [KEPT, REGAINED]);
});

test("a leaver's purchase stays unless they release it, and then only they can remove its record", async () => {
  const fates = await playLines([
    ...BOUGHT_AND_HIDDEN.slice(0, 2),
    [ANN, "PATCH /items/@boots", { title: "Bicycle" }],
    [BO, "DELETE /groups/@family/members/@bo"],
    [BO, "POST /groups/join", { code: "@family.code" }],
    [BO, "DELETE /groups/@family/members/@bo?purchases=release"],
    [ANN, "DELETE /records/@bo.record"],
    [BO, "PATCH /records/@bo.record", { given: true }],
    [ANN, "DELETE /me"],
    [BO, "DELETE /records/@bo.record"],
  ]);
  assert.deepEqual(fates, [KEPT, REGAINED, RELEASED, RECORDED]);
});

test("a given gift outlasts a fresh wish for it, a leave and its recipient", async () => {
  const fates = await playLines([
    ...BOUGHT_AND_HIDDEN.slice(0, 2),
    [ANN, "PUT /items/@boots/received"],
    [ANN, "POST /items/@boots/wish-again", undefined, "@again"],
    [CY, "POST /items/@again/claim", { anonymous: false }],
    [BO, "DELETE /groups/@family/members/@bo?purchases=release"],
    [ANN, "DELETE /me"],
  ]);
  assert.deepEqual(fates, [KEPT, RECORDED]);
});

test("a gift keeps its occasion and amount through a question, a giving and a leave", async () => {
  const birthday = { groupId: "@family", personId: ANN, title: "Ann's day", date: "2030-12-24" };
  const fates = await playLines([
    [CY, "POST /events", { ...birthday, type: "birthday", yearly: true }, "@birthday"],
    [BO, "POST /items/@boots/claim", { anonymous: true, open: true }],
    [BO, "PATCH /items/@boots/claim", { paid: "£40", occasion: { eventId: "@birthday", date: CHOSEN_DATE } }],
    [CY, "POST /items/@boots/claim/ask"],
    [CY, "POST /items/@boots/claim/ask"],
    [BO, "PATCH /items/@boots/claim", { given: true }],
    [CY, "PUT /items/@boots/claim/share", { anonymous: false }],
    [BO, "PUT /items/@boots/claim/givers/@cy"],
    [BO, "DELETE /groups/@family/members/@bo"],
    [ANN, "DELETE /items/@boots"],
  ]);
  assert.deepEqual(fates, [KEPT, RECORDED]);
});

test("a parent is told when a wish stops showing in a group that only the other parent is in", async () => {
  const limitToInLaws: Line = [CY, "PATCH /items/@kite", { groupIds: ["@inlaws"] }];
  await playLines([
    [CY, "POST /groups", { name: "In-laws" }, "@inlaws"],
    limitToInLaws,
    [ANN, "PATCH /items/@kite", { groupIds: ["@family"] }],
    [ANN, "PATCH /items/@kite", { groupIds: [], inOtherGroups: true }],
    [ANN, "PATCH /items/@kite", { groupIds: [] }],
    limitToInLaws,
    [CY, "PATCH /children/@kit", { groupIds: ["@family"] }],
    [CY, "PATCH /children/@kit", { groupIds: ["@family", "@inlaws"] }],
    limitToInLaws,
    [DI, "POST /groups/join", { code: "@inlaws.code" }],
    [CY, "PATCH /groups/@inlaws/members/@di", { role: "admin" }],
    [DI, "DELETE /groups/@inlaws/members/@cy"],
    [CY, "POST /groups/join", { code: "@inlaws.code" }],
    limitToInLaws,
    [DI, "DELETE /groups/@inlaws"],
  ]);
});

test("a group that sees only picked wishes keeps the claims on those, and a choice ends with its membership", async () => {
  const choose = (choices: object): Line => [ANN, "PATCH /groups/@family/membership", choices];
  const fates = await playLines([
    [ANN, "POST /lists/@ann/items", { title: "Mug" }, "@mug"],
    ...BOUGHT_AND_HIDDEN.slice(0, 2),
    [CY, "POST /items/@mug/claim", { anonymous: false }],
    choose({ shows: "picked", pickIds: ["@mug"], giveToIds: [BO, KIT] }),
    [ANN, "POST /children", { name: "Lou" }, "@lou"],
    [ANN, "PUT /lists/@ann/audience", { itemIds: ["@boots", "@mug"], groupIds: ["@family"] }],
    [ANN, "PUT /lists/@ann/audience", { itemIds: ["@boots", "@mug"], groupIds: null }],
    choose({ unpickIds: ["@mug"] }),
    [BO, "DELETE /groups/@family/members/@bo"],
    [ANN, "DELETE /groups/@family/members/@ann"],
    [ANN, "POST /groups/join", { code: "@family.code", shows: "picked" }],
  ]);
  assert.deepEqual(fates, [KEPT, REGAINED, RELEASED, KEPT]);
});

test("a kept purchase becomes a record when its claimer is removed from the last group shared with the owner", async () => {
  const fates = await playLines([
    ...BOUGHT_AND_HIDDEN,
    [ANN, "POST /groups", { name: "Club" }, "@club"],
    [BO, "POST /groups/join", { code: "@club.code" }],
    [BO, "DELETE /groups/@family/members/@bo"],
    [ANN, "DELETE /groups/@club/members/@bo"],
  ]);
  assert.deepEqual(fates, [KEPT, RELEASED, RECORDED]);
});

test("an idea outlives its author's sight only while it is claimed, and a purchase survives an unlinking", async () => {
  const fates = await playLines([
    [BO, "POST /lists/@ann/ideas", { title: "Scarf" }, "@scarf"],
    [CY, "POST /items/@scarf/claim", { anonymous: false }],
    [
      BO,
      "POST /lists/@kit/ideas",
      { title: "Drum", claim: { anonymous: true, status: "purchased" } },
      "@drum",
    ],
    [CY, "PATCH /children/@kit", { groupIds: [] }],
    [CY, "PATCH /children/@kit", { groupIds: ["@family"] }],
    [ANN, "DELETE /groups/@family/members/@bo"],
    [CY, "DELETE /items/@scarf/claim"],
  ]);
  assert.deepEqual(fates, [KEPT, REGAINED, RECORDED]);
});

test("a joint purchase stays with a giver who leaves, and each of the others goes alone", async () => {
  const fates = await playLines([
    [DI, "POST /groups/join", { code: "@family.code" }],
    [BO, "POST /items/@boots/claim", { anonymous: true, note: "The brown ones" }],
    [BO, "PUT /items/@boots/claim/givers/@ann"],
    [BO, "PUT /items/@boots/claim/givers/@cy"],
    [CY, "DELETE /items/@boots/claim/givers/@bo"],
    [DI, "PUT /items/@boots/claim/share", { anonymous: true }],
    [CY, "PATCH /items/@boots/claim", { open: true }],
    [DI, "PUT /items/@boots/claim/share", { anonymous: true }],
    [BO, "DELETE /items/@boots/claim/givers/@di"],
    [DI, "PATCH /items/@boots/claim", { status: "purchased" }],
    [BO, "DELETE /groups/@family/members/@bo"],
    [BO, "PATCH /items/@boots/claim", { note: null }],
    [ANN, "DELETE /groups/@family/members/@di"],
    [CY, "DELETE /items/@boots/claim"],
    [BO, "PATCH /items/@boots/claim", { status: "claimed" }],
    [BO, "DELETE /items/@boots/claim"],
  ]);
  assert.deepEqual(fates, [KEPT, RELEASED, RECORDED]);
});

test("a joint purchase that is unticked no longer keeps a giver who left", async () => {
  const fates = await playLines([
    [BO, "POST /items/@boots/claim", { anonymous: true }],
    [BO, "PUT /items/@boots/claim/givers/@cy"],
    [CY, "PATCH /items/@boots/claim", { status: "purchased" }],
    [BO, "DELETE /groups/@family/members/@bo"],
    [CY, "PATCH /items/@boots/claim", { status: "claimed" }],
    [BO, "POST /groups/join", { code: "@family.code" }],
  ]);
  assert.deepEqual(fates, [KEPT], "there is nothing to regain");
});

test("parts of a wish for several keep their counts and ticks while its number changes", async () => {
  const fates = await playLines([
    [DI, "POST /groups/join", { code: "@family.code" }],
    [ANN, "PATCH /items/@boots", { quantity: 4 }],
    [BO, "PUT /items/@boots/claim/share", { anonymous: false, count: 2 }],
    [CY, "PUT /items/@boots/claim/share", { anonymous: false, count: 3 }],
    [CY, "PUT /items/@boots/claim/share", { anonymous: false }],
    [BO, "PUT /items/@boots/claim/givers/@di"],
    [DI, "PATCH /items/@boots/claim", { count: 3, status: "purchased" }],
    [ANN, "PATCH /items/@boots", { quantity: 1 }],
    [BO, "DELETE /items/@boots/claim/givers/@di"],
    [ANN, "PATCH /items/@boots", { quantity: null }],
    [ANN, "PATCH /items/@boots", { quantity: 4 }],
    [ANN, "DELETE /groups/@family/members/@cy"],
  ]);
  assert.deepEqual(fates, [RELEASED]);
});

test("notices follow mutes, audiences and roles, and a shared birthday its person's groups", async () => {
  const adding = (owner: Label, id: Label, groupIds?: Label[]): Line => [
    ANN,
    `POST /lists/${owner}/items`,
    { title: id.slice(1), groupIds },
    id,
  ];
  await playLines([
    [ANN, "POST /groups", { name: "Club" }, "@club"],
    [BO, "PATCH /me", { birthday: "1980-03-14", shareBirthday: true }],
    [CY, "PATCH /children/@kit", { birthday: "2016-02-29" }],
    [BO, "POST /groups/join", { code: "@club.code" }],
    [ANN, "PATCH /children/@kit", { shareBirthday: true }],
    [BO, "PUT /groups/@family/mute"],
    [CY, "PUT /groups/@family/mute"],
    adding(ANN, "@hat", ["@family"]),
    adding(ANN, "@mug"),
    adding(KIT, "@drum", ["@family"]),
    adding(ANN, "@pen"),
    [ANN, "PATCH /items/@mug", { groupIds: [] }],
    [ANN, "PATCH /groups/@club", { name: "Choir" }],
    [ANN, "PATCH /groups/@club/members/@bo", { role: "admin" }],
    [ANN, "PUT /children/@kit/parents/@bo"],
    [BO, "DELETE /groups/@club/members/@ann"],
    [CY, "DELETE /groups/@family"],
  ]);
});

test("a namesake sees nothing secret, and a list moves with its claims, ideas and records", async () => {
  const fates = await playLines([
    [DI, "PATCH /me", { displayName: "kit" }],
    [BO, "POST /items/@kite/claim", { anonymous: true }],
    [BO, "POST /lists/@kit/ideas", { title: "Drum" }, "@drum"],
    [CY, "POST /lists/@kit/items", { title: "Bike", groupIds: [] }, "@bike"],
    [CY, "POST /items/@bike/claim", { anonymous: false }],
    [DI, "POST /groups/join", { code: "@family.code" }],
    [DI, "POST /items/@drum/claim", { anonymous: false }],
    [BO, "PUT /items/@kite/claim/givers/@di"],
    [DI, "PUT /children/@kit/namesakes/@di", { answer: "yes" }],
    [DI, "PUT /children/@kit/namesakes/@di", { answer: "no" }],
    [ANN, "PUT /children/@kit/parents/@di"],
    [ANN, "PUT /children/@kit/namesakes/@di", { answer: "no" }],
    [BO, "PUT /items/@kite/claim/givers/@di"],
    [DI, "PATCH /items/@kite/claim", { status: "purchased" }],
    [ANN, "POST /children/@kit/links", { kind: "own-account" }],
    [CY, "POST /children/links/accept", { token: "@kit.own.link" }],
    [DI, "POST /children/links/accept", { token: "@kit.own.link" }],
  ]);
  assert.deepEqual(fates, [RELEASED, RECORDED, RELEASED]);
});
