/** The owner learns nothing: each history is played twice, once without what others did in secret. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { useTestServer } from "../support/server";
import { ANN, drawCast, KIT } from "./histories/cast";
import { diceFrom } from "./histories/dice";
import { stepOf } from "./histories/lines";
import { histories, isGivingOn, tours, withGiverAdded, type Setting } from "./histories/turns";
import { isAllowed } from "./model/advance";
import { groupOf, groupsWith, itemOf, type Label, type Step } from "./model/state";
import { assertEveryRouteCalled, assertWorldsAlike } from "./worlds/compare";
import { forHistories } from "./worlds/runs";
import { differencesIn, writeScript, type Experiment, type Script } from "./worlds/script";
import { World } from "./worlds/world";

const server = useTestServer();

/** A nudge reaches the owner only while her list is sparse, which must not depend on what is claimed. */
function nudging({ state, number, focus }: Setting): Step[] {
  const [groupId] = groupsWith(state, focus);
  const actor = groupOf(state, groupId)?.members.find((member) => member !== focus);
  return actor ? [{ ...stepOf([actor, `POST /lists/${focus}/nudge`, { groupId }]), number }] : [];
}

const withoutSecretsOn = (owner: Label, observer: Label): Experiment => ({
  observer,
  focus: owner,
  beforeLooking: nudging,
  counterparts: (step, before) => [isGivingOn(owner, before, step) ? null : step],
});

function coverageOf(script: Script, owner: Label) {
  const secrets = differencesIn(script).map(({ step }) => step.route);
  const touches = script.entries.flatMap(({ step, before }) => {
    const item = itemOf(before, step.params.id);
    if (step.actor !== ANN || item?.owner !== owner || step.route.startsWith("GET")) return [];
    if (item.author) return ["the owner probes an idea"];
    if (!item.claim) return [];
    if (step.body?.quantity !== undefined) return ["the owner changes how many of a claimed wish"];
    return [isAllowed(before, step) ? "the owner changes a claimed wish" : "the owner probes a claimed wish"];
  });
  const ownerActsOnSecrets = script.entries.some(
    ({ step, before }) =>
      step.actor === ANN &&
      !step.route.startsWith("GET") &&
      before.items.some((item) => item.owner === owner && item.claim),
  );
  return [...secrets, ...touches, ...(ownerActsOnSecrets ? ["the owner acts after a claim"] : [])];
}

test("an owner receives the same whether or not anything is claimed or suggested", async (context) => {
  const mixed = histories({ giver: 3, observer: 3, prying: 2, anyone: 2 }, 22);
  const { assertCovered } = await forHistories(context, server, mixed, { usually: 60 }, async (history) => {
    const script = writeScript(withoutSecretsOn(ANN, ANN), withGiverAdded(history), false);
    await assertWorldsAlike(server, script, { observer: ANN });
    return coverageOf(script, ANN);
  });
  assertCovered({
    "the owner acts after a claim": 0.7,
    "the owner changes a claimed wish": 0.2,
    "the owner probes a claimed wish": 0.1,
    "the owner probes an idea": 0.2,
    "POST /items/:id/claim": 0.7,
    "PATCH /items/:id/claim": 0.3,
    "PUT /items/:id/claim/share": 0.2,
    "PUT /items/:id/claim/givers/:userId": 0.2,
    "DELETE /items/:id/claim/givers/:userId": 0.08,
    "the owner changes how many of a claimed wish": 0.03,
    "POST /lists/:ownerId/ideas": 0.5,
  });
});

test("that holds for an owner who calls every route, with every id", async (context) => {
  const scripts: Script[] = [];
  await forHistories(context, server, tours, { usually: 2, share: 0.002 }, async (history) => {
    const script = writeScript(withoutSecretsOn(ANN, ANN), history, true);
    await assertWorldsAlike(server, script, { observer: ANN, withOldNotices: true });
    scripts.push(script);
    return [];
  });
  assertEveryRouteCalled(ANN, scripts);
});

test("a parent who asks for the owner's view gets the same list whatever is claimed", async (context) => {
  const mixed = histories({ giver: 1, anyone: 1 }, 16);
  const runs = { usually: 12, share: 0.02 };
  const { assertCovered } = await forHistories(context, server, mixed, runs, async (history) => {
    const { cast, entries } = writeScript(withoutSecretsOn(KIT, ANN), history, false);
    const [parent] = cast.parents[KIT];
    const handOver = (number: number): Step[] =>
      ["GET /lists/:ownerId", "GET /lists/:ownerId/received"].map((route) => {
        return { number, actor: parent, route, params: { ownerId: KIT }, query: "view=owner" };
      });
    const script = {
      cast,
      entries: entries
        .filter(({ step }) => !step.route.startsWith("GET"))
        .flatMap((entry) => [
          entry,
          ...handOver(entry.step.number).map((step) => ({ ...entry, step, counterpart: step })),
        ]),
    };
    await assertWorldsAlike(server, script, {
      observer: parent,
      only: ({ query }) => query === "view=owner",
    });
    return differencesIn(script).map(({ step }) => step.route);
  });
  assertCovered({ "POST /items/:id/claim": 0.5, "POST /lists/:ownerId/ideas": 0.3 });
});

test("an owner's list is read without the claims table, so its timing cannot depend on a claim", async () => {
  const world = await World.of(server, drawCast(diceFrom(1), ANN));
  await server.backend.pool.query(
    "alter table claims rename to claims_out_of_reach; alter table claim_shares rename to shares_out_of_reach",
  );
  try {
    for (const request of ["GET /lists/@ann", "GET /lists/@ann/received"])
      assert.equal((await world.perform(stepOf([ANN, request]))).status, 200);
  } finally {
    await server.backend.pool.query(
      "alter table claims_out_of_reach rename to claims; alter table shares_out_of_reach rename to claim_shares",
    );
  }
});
