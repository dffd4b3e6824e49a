/** Wes is only at Work. The second world leaves out what happens only in other groups, and he must not notice. */
import { test } from "node:test";
import { useSharedServer } from "../support/shared-server";
import { ANN, KIT, WES, WORK } from "./histories/cast";
import { histories, tours, type History } from "./histories/turns";
import { groupOfCode } from "./model/people-rules";
import { groupOf, groupsWith, itemOf, knowsOf, manages, seesList, shareOf } from "./model/state";
import type { Label, State, Step } from "./model/state";
import { assertEveryRouteCalled, assertWorldsAlike } from "./worlds/compare";
import { forHistories } from "./worlds/runs";
import { differencesIn, writeScript, type Experiment, type Script } from "./worlds/script";

const server = useSharedServer();

const isForeign = (state: State, group?: Label) => group !== WORK && groupOf(state, group)?.founder !== WES;

function groupConcerned(state: State, { route, params, body, creates }: Step): Label | undefined {
  if (route === "POST /groups") return creates;
  if (route === "POST /groups/join") return groupOfCode(body.code);
  if (route.includes("/groups/:id")) return params.id;
  if (route.includes("/events/:id")) return state.events.find(({ id }) => id === params.id)?.group;
  // A nudge reaches a child's parents in whatever group it was sent.
  return manages(state, WES, params.ownerId) ? undefined : body?.groupId;
}

/** Whether a step is about a group, an item or a list that is nothing to Wes, before it and after. */
function isElsewhere(step: Step, before: State, after: State) {
  const { route, params, creates } = step;
  const group = groupConcerned(before, step);
  if (group) return isForeign(before, group);

  const isItem = route.includes("/items/:id") || (creates && params.ownerId);
  const subject = creates ?? (isItem ? params.id : params.ownerId);
  if (!subject) return false;
  return [before, after].every((state) => {
    if (!isItem) return !seesList(state, WES, subject);
    const item = itemOf(state, subject);
    return !item || (!knowsOf(state, WES, item) && !shareOf(item, WES));
  });
}

/** These are about a list or a group that Wes may share, and yet can leave his part of it as it was. */
const mayPassHimBy = ({ route, body }: Step) =>
  /^(PUT \/lists\/:ownerId\/(order|received|audience)|PATCH \/groups\/:id\/membership)$/.test(route) ||
  (["PATCH /items/:id", "PATCH /children/:id"].includes(route) &&
    !body.title &&
    !body.name &&
    body.quantity === undefined);

const onlyAtWork = ({ castSeed }: History): Experiment => ({
  observer: WES,
  focus: castSeed % 4 === 0 ? KIT : ANN,
  onlyWhileAlike: true,
  counterparts(step, before, after) {
    if (groupsWith(after, WES).some((group) => isForeign(after, group))) return [];
    if (step.actor === WES) return [step];
    if (isElsewhere(step, before, after)) return [null];
    return mayPassHimBy(step) ? [null, step] : [step];
  },
});

/** The cast's first wishes are in no feed and no notice, so each history adds some, a few of them limited. */
function withWishesAdded({ castSeed, turns }: History): History {
  const route = "POST /lists/:ownerId/items";
  const adding = [1, 2, 3, 4].map((n) => ({ role: "anyone" as const, route, seed: castSeed - n }));
  // These are too rare among the drawn turns. Wes mutes first, so that the wishes meet his mute.
  const muting =
    castSeed % 3 === 0 ? [{ role: "observer" as const, route: "PUT /groups/:id/mute", seed: castSeed }] : [];
  // Some of these share a birthday, which must tell Wes nothing of that person's other groups.
  const profiles = [5, 6].map((n) => ({ role: "anyone" as const, route: "PATCH /me", seed: castSeed - n }));
  const departure = { role: "anyone" as const, route: "DELETE /groups/:id/members/:userId", seed: castSeed };
  return { castSeed, turns: [...profiles, ...muting, ...adding, ...turns, departure] };
}

const coverageOf = (script: Script) => differencesIn(script).map(({ step }) => step.route);

test("a member of one group receives the same whatever happens in the others", async (context) => {
  const mixed = histories({ giver: 1, observer: 1, anyone: 8 }, 36);
  const runs = { usually: 30, share: 0.2 };
  const { assertCovered } = await forHistories(context, server, mixed, runs, async (history) => {
    const script = writeScript(onlyAtWork(history), withWishesAdded(history), false);
    await assertWorldsAlike(server, script, { observer: WES });
    return coverageOf(script);
  });
  assertCovered({
    "POST /lists/:ownerId/items": 0.2,
    "PATCH /items/:id": 0.2,
    "PATCH /groups/:id/membership": 0.2,
    "PUT /lists/:ownerId/audience": 0.1,
    "POST /items/:id/claim": 0.1,
    "DELETE /groups/:id/members/:userId": 0.2,
  });
});

test("that holds for a member who calls every route, with every id", async (context) => {
  const scripts: Script[] = [];
  await forHistories(context, server, tours, { usually: 2, share: 0.002 }, async (history) => {
    const script = writeScript(onlyAtWork(history), history, true);
    await assertWorldsAlike(server, script, { observer: WES, withOldNotices: true });
    scripts.push(script);
    return coverageOf(script);
  });
  assertEveryRouteCalled(WES, scripts);
});
