/** The owner learns nothing: each history is played twice, once without what others did in secret. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { useSharedServer } from "../support/shared-server";
import { ANN, drawCast, KIT } from "./histories/cast";
import { diceFrom } from "./histories/dice";
import { stepOf } from "./histories/lines";
import { histories, tours } from "./histories/turns";
import { type Step } from "./model/state";
import { assertEveryRouteCalled, assertWorldsAlike } from "./worlds/compare";
import { compareOwnersMail } from "./worlds/mail-experiment";
import { ownersHistories, playOwnersHistory, withoutSecretsOn } from "./worlds/owner-experiment";
import { forHistories } from "./worlds/runs";
import { differencesIn, writeScript, type Script } from "./worlds/script";
import { World } from "./worlds/world";

const server = useSharedServer();

test("an owner receives the same whether or not anything is claimed or suggested", async (context) => {
  const { assertCovered } = await forHistories(context, server, ownersHistories, { usually: 60 }, (history) =>
    playOwnersHistory(server, history),
  );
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

test("her reminders, nudges and digest are the same too, and leave in the same round", async (context) => {
  const runs = { usually: 6, share: 0.05, atOnce: 1 };
  const { assertCovered } = await forHistories(context, server, ownersHistories, runs, (history) =>
    compareOwnersMail(server, history),
  );
  assertCovered({
    "the owner gets reminders": 0.3,
    "the owner gets nudges": 0.1,
    "the owner gets digest": 0.1,
    "the givers' mail differs": 0.3,
  });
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
