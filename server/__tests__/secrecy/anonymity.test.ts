/** Bo and Di trade their anonymous claims and their ideas in the second world, and Cy must not notice. */
import { test } from "node:test";
import { useSharedServer } from "../support/shared-server";
import { ANN, BO, CY, DI, KIT } from "./histories/cast";
import { histories, isGivingOn, tours, withGiverAdded, type History } from "./histories/turns";
import { itemOf, shareOf } from "./model/state";
import { assertEveryRouteCalled, assertWorldsAlike } from "./worlds/compare";
import { forHistories } from "./worlds/runs";
import { differencesIn, writeScript, type Experiment, type Script } from "./worlds/script";

const server = useSharedServer();

const STAND_INS = { [BO]: DI, [DI]: BO };

const swapped = ({ castSeed }: History): Experiment => ({
  observer: CY,
  focus: castSeed % 4 === 0 ? KIT : ANN,
  givers: [BO, DI],
  onlyWhileAlike: true,
  counterparts(step, before) {
    const owner = step.params.ownerId ?? itemOf(before, step.params.id)?.owner;
    const standIn = STAND_INS[step.actor];
    // A named claim cannot be traded unseen, so it falls back on the same person in both worlds.
    return standIn && isGivingOn(owner!, before, step) ? [{ ...step, actor: standIn }, step] : [step];
  },
});

function coverageOf(script: Script) {
  const traded = differencesIn(script).map(({ step }) => step.route);
  const laterSteps = script.entries.flatMap(({ step, before }) => {
    const isHidden = (who) => before.items.some((item) => shareOf(item, who)?.anonymous);
    const isOwnAffair = !step.route.includes("/items/") && !step.route.includes("/lists/");
    return step.actor in STAND_INS && isHidden(step.actor) && isOwnAffair ? ["a claimer acts elsewhere"] : [];
  });
  return [...traded, ...laterSteps];
}

test("a giver receives the same whoever made an anonymous claim or added an idea", async (context) => {
  const mixed = histories({ giver: 4, observer: 1, prying: 1, anyone: 4 }, 30);
  const runs = { usually: 30, share: 0.2 };
  const { assertCovered } = await forHistories(context, server, mixed, runs, async (history) => {
    const script = writeScript(swapped(history), withGiverAdded(history), false);
    await assertWorldsAlike(server, script, { observer: CY });
    return coverageOf(script);
  });
  assertCovered({
    "POST /items/:id/claim": 0.5,
    "PATCH /items/:id/claim": 0.2,
    "PUT /items/:id/claim/share": 0.1,
    "POST /lists/:ownerId/ideas": 0.3,
    "a claimer acts elsewhere": 0.2,
  });
});

test("that holds for a giver who calls every route, with every id", async (context) => {
  const scripts: Script[] = [];
  await forHistories(context, server, tours, { usually: 2, share: 0.002 }, async (history) => {
    const script = writeScript(swapped(history), history, true);
    await assertWorldsAlike(server, script, { observer: CY, withOldNotices: true });
    scripts.push(script);
    return coverageOf(script);
  });
  assertEveryRouteCalled(CY, scripts);
});
