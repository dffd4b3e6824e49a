/** A child who holds a parent's phone: their column of the access matrix, and their two worlds. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { ROUTE_TABLE } from "../../routes";
import { useSharedServer } from "../support/shared-server";
import { ROWS } from "./access/rows";
import { ADDING_PHOTOS, CAST, SETTING_UP } from "./access/scene";
import { ANN, KIT } from "./histories/cast";
import { diceFrom, type Dice } from "./histories/dice";
import { stepOf, type Line } from "./histories/lines";
import { drawStep, WEIGHTS } from "./histories/moves";
import { histories, isGivingOn, type History } from "./histories/turns";
import { itemOf, type Label, type State, type Step } from "./model/state";
import { assertWorldsAlike } from "./worlds/compare";
import { forHistories } from "./worlds/runs";
import { differencesIn, writeScript, type Entry } from "./worlds/script";
import { World } from "./worlds/world";

const server = useSharedServer();

const handingOver = (parent: Label): Line => [parent, "POST /children/@kit/hand-over", { pin: "2412" }];
const TITLE = { title: "New title" };

/** All that answers the child. Any other row of the matrix that needs a session must give `HANDED_OVER`. */
const OPEN_TO_CHILD: [answer: string, request: string, body?: unknown][] = [
  ["ok", "GET /lists/@kit"],
  ["ok", "GET /lists/@kit?view=owner"],
  ["ok", "POST /lists/@kit/items", TITLE],
  ["HANDED_OVER", "POST /lists/@kit/items", { ...TITLE, groupIds: [] }],
  ["ok", "PUT /lists/@kit/order", { itemIds: ["@toy"] }],
  ["ok", "GET /items/@toy/photo?size=thumb"],
  ["ok", "PATCH /items/@toy", TITLE],
  ["HANDED_OVER", "PATCH /items/@toy", { groupIds: null }],
  ["ok", "PUT /items/@toy/photo"],
  ["ok", "DELETE /items/@toy/photo"],
  ["ok", "DELETE /items/@toy"],
  ["ok", "PUT /auth/recovery"],
  ["BAD_CREDENTIALS", "POST /auth/take-back", { pin: "0000" }],
];
const ON_ONE_ITEM = [
  "PATCH /items/:id",
  "DELETE /items/:id",
  ...["GET", "PUT", "DELETE"].map((method) => `${method} /items/:id/photo`),
];
/** Tried in hand-over.test.ts, since they end the child's turn. */
const WAYS_OUT = ["POST /auth/take-back", "POST /auth/sign-out"];
const GUARDED = ROUTE_TABLE.filter(({ name, needsSession }) => needsSession && !WAYS_OUT.includes(name)).map(
  ({ name }) => name,
);

test("a handed-over session gets its own wishes, and nothing else of the access matrix", async () => {
  const world = await World.of(server, CAST);
  const parentsOwn: Line[] = [
    ["@parent", "POST /lists/@kit/items", { title: "Bike", groupIds: [] }, "@bike"],
    ["@parent", "POST /lists/@kit/items", { title: "Had" }, "@had"],
    ["@parent", "POST /lists/@parent/items", { title: "Socks" }, "@socks"],
    ["@parent", "POST /children", { name: "Lou" }, "@lou"],
    ["@parent", "POST /lists/@lou/items", { title: "Ball" }, "@ball"],
    ...["@bike", "@had", "@socks", "@ball", "@bought"].map((id): Line => [
      "@parent",
      `PUT /items/${id}/photo`,
    ]),
    ["@parent", "PUT /items/@had/received"],
  ];
  for (const line of [...SETTING_UP, ...ADDING_PHOTOS, ...parentsOwn, handingOver("@parent")])
    assert.ok((await world.perform(stepOf(line))).status < 300, line[1]);
  const answerTo = async (request: string, body?: unknown) => {
    const { status, text } = await world.perform(stepOf([KIT, request, body]));
    return status < 300 ? "ok" : JSON.parse(text).error.code;
  };

  for (const [, request, body] of ROWS) {
    const { route } = stepOf([KIT, request]);
    const isElsewhere = ON_ONE_ITEM.includes(route) || OPEN_TO_CHILD.some(([, open]) => open === request);
    if (GUARDED.includes(route) && !isElsewhere)
      assert.equal(await answerTo(request, body), "HANDED_OVER", request);
  }
  for (const owner of ["@parent", "@lou", "@unknown"])
    assert.equal(await answerTo(`GET /lists/${owner}`), "HANDED_OVER");
  for (const id of ["@bike", "@had", "@socks", "@ball", "@bought", "@claimed", "@idea", "@unknown"]) {
    for (const request of ON_ONE_ITEM.map((route) => route.replace(":id", id)))
      assert.equal(
        await answerTo(request, request.startsWith("PATCH") ? TITLE : undefined),
        "NOT_FOUND",
        request,
      );
  }
  for (const [answer, request, body] of OPEN_TO_CHILD)
    assert.equal(await answerTo(request, body), answer, request);
});

const CHILDS_ROUTES = ROUTE_TABLE.filter(({ name, forChild }) => forChild && GUARDED.includes(name)).map(
  ({ name }) => name,
);

/** Mostly what a child may do, also with the ids of secrets, and otherwise any route. */
function childsStep(state: State, secrets: Label[], number: number, dice: Dice): Step {
  const route = dice.pick(dice.chance(0.8) ? CHILDS_ROUTES : GUARDED.filter((name) => name in WEIGHTS));
  const items = [...state.items, ...secrets.map((id) => ({ id, owner: KIT, title: "", audience: [] }))];
  const step = drawStep(route, { state: { ...state, items }, dice, number, actor: KIT, focus: KIT });
  if (step.body && dice.chance(0.8)) delete step.body.groupIds;
  return step;
}

/** The second world lacks the claims and ideas on Kit's list, and some private wishes too. */
function scriptFor(history: History) {
  const dice = diceFrom(history.castSeed + 1);
  const counterparts = (step: Step, before: State) => [isGivingOn(KIT, before, step) ? null : step];
  const { cast, entries: played } = writeScript({ observer: ANN, focus: KIT, counterparts }, history, false);
  const [parent] = cast.parents[KIT];
  const secrets: Label[] = [];
  // A restored wish returns to its old rank, which a parent's reorder may have moved past a private wish.
  const writes = played.filter(({ step }) => !/^GET|^DELETE .*received$/.test(step.route));

  const entries = writes.flatMap((entry, index): Entry[] => {
    const { before } = entry;
    const number = 100 + index;
    const hiding: Entry[] = [];
    if (index === 0 || dice.chance(0.15)) {
      secrets.push(`@secret${number}`);
      const step = stepOf([
        parent,
        "POST /lists/@kit/items",
        { title: "Secret", groupIds: [] },
        secrets.at(-1),
      ]);
      hiding.push({ step, counterpart: null, before });
    }
    const turn = [childsStep(before, secrets, number, dice), stepOf([KIT, "GET /lists/@kit"])];
    return [...hiding, entry, ...turn.map((step) => ({ step, counterpart: step, before }))];
  });
  return { cast, entries };
}

test("a child receives the same whatever is claimed, suggested or kept private", async (context) => {
  const mixed = histories({ giver: 2, anyone: 1 }, 16);
  const { assertCovered } = await forHistories(
    context,
    server,
    mixed,
    { usually: 15, share: 0.1 },
    async (history) => {
      const script = scriptFor(history);
      const settingUp = [stepOf(handingOver(script.cast.parents[KIT][0]))];
      await assertWorldsAlike(server, script, { observer: KIT, settingUp });
      const touchesClaim = ({ step, before }: Entry) =>
        step.actor === KIT && ON_ONE_ITEM.includes(step.route) && itemOf(before, step.params.id)?.claim;
      return [
        ...differencesIn(script).map(({ step }) => step.route),
        ...(script.entries.some(touchesClaim) ? ["the child touches a claimed wish"] : []),
      ];
    },
  );
  assertCovered({
    "POST /items/:id/claim": 0.5,
    "POST /lists/:ownerId/ideas": 0.3,
    "the child touches a claimed wish": 0.3,
  });
});
