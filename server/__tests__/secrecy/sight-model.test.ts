/** After every step of a generated history, each person must see exactly what the model says. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { useTestServer } from "../support/server";
import { ANN, drawCast, KIT } from "./histories/cast";
import { diceFrom } from "./histories/dice";
import { candidatesFor, histories, type Turn } from "./histories/turns";
import { advance, isAllowed, RULES } from "./model/advance";
import { expectedView, servedView } from "./model/served-view";
import { itemOf, type State, type Step } from "./model/state";
import { listenAs } from "./worlds/listener";
import { forHistories } from "./worlds/runs";
import { describeStep, World } from "./worlds/world";

const server = useTestServer();

/** Purchases have the most rules about them, so every history starts with some. */
const buying = (seed: number): Turn[] =>
  ["POST", "PATCH", "POST", "PATCH"].map((method, index) => ({
    role: "giver",
    route: `${method} /items/:id/claim`,
    seed: seed - index - 1,
  }));

function fatesOfClaims(before: State, after: State, { route }: Step) {
  return before.items.flatMap(({ id, claim }) => {
    const item = itemOf(after, id);
    if (!claim || !item || route.endsWith("/claim")) return [];
    if (!item.claim) return ["a claim is released"];
    if (item.claim.keptTitle === claim.keptTitle) return [];
    return [claim.keptTitle ? "a kept purchase is back in sight" : "a purchase is kept out of sight"];
  });
}

async function assertViews(world: World, state: State) {
  const served = await Promise.all(state.users.map((user) => servedView(world, user)));
  for (const [index, user] of state.users.entries())
    assert.deepEqual({ [user]: served[index] }, { [user]: expectedView(state, user) });
}

test("everyone sees what the rules say, and is signalled when that changes", async (context) => {
  const mixed = histories({ giver: 2, anyone: 2, shifting: 7 }, 30);
  const runs = { usually: 12, share: 0.05 };
  const { assertCovered } = await forHistories(context, server, mixed, runs, async ({ castSeed, turns }) => {
    const focus = castSeed % 2 === 0 ? KIT : ANN;
    let state = drawCast(diceFrom(castSeed), focus);
    const story = [JSON.stringify(state)];
    const covered: string[] = [];
    const world = await World.of(server, state);
    const listeners = new Map(
      await Promise.all(state.users.map(async (user) => [user, await listenAs(world, user)] as const)),
    );

    try {
      for (const [index, turn] of [...buying(castSeed), ...turns].entries()) {
        const [step] = candidatesFor(turn, { state, number: index + 1, observer: ANN, focus });
        if (!step || !(step.route in RULES)) continue;
        story.push(describeStep(step));
        const { status, text } = await world.perform(step);
        assert.equal(status < 300, isAllowed(state, step), `The server answered ${status} ${text}`);

        if (status >= 300) continue;

        const before = state;
        state = advance(before, step);
        covered.push(...fatesOfClaims(before, state, step));
        await assertViews(world, state);
        for (const user of state.users) {
          const signals = await listeners.get(user)!.heard();
          const changed = !isDeepStrictEqual(expectedView(before, user), expectedView(state, user));
          assert.ok(!changed || signals.length > 0, `${user} was not signalled.`);
        }
      }
      await assertViews(world, state);
    } catch (error) {
      throw new Error(`${error.message}\n${story.join("\n")}`);
    } finally {
      for (const listener of listeners.values()) listener.close();
    }
    return covered;
  });
  assertCovered({ "a claim is released": 0.3, "a purchase is kept out of sight": 0.1 });
});
