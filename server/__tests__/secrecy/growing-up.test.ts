/** A child who gets an account: their columns of the access matrix, and their two worlds. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { useSharedServer } from "../support/shared-server";
import { ADDING_PHOTOS, CAST, SETTING_UP } from "./access/scene";
import { KIT } from "./histories/cast";
import { diceFrom } from "./histories/dice";
import { stepOf, type Line } from "./histories/lines";
import { histories, isGivingOn, type History } from "./histories/turns";
import { isAllowed } from "./model/advance";
import { groupsWith, isGiverTo, seesList, type State } from "./model/state";
import { assertWorldsAlike } from "./worlds/compare";
import { forHistories } from "./worlds/runs";
import { writeScript, type Experiment, type Script, type WrittenTurn } from "./worlds/script";
import { World } from "./worlds/world";

const server = useSharedServer();

const TEEN = "@teen";
const ACCEPT = "POST /children/links/accept";
const withTeen = (cast: State): State => ({
  ...cast,
  users: [...cast.users, TEEN],
  names: { [TEEN]: "kit" },
});
const saysYes: Line = [TEEN, "PUT /children/@kit/namesakes/@teen", { answer: "yes" }];
const growsUp: Line = [TEEN, ACCEPT, { token: "@kit.own.link" }];

const NAMED = { anonymous: false };
const TITLE = { title: "New title" };

/** Before his answer, after a yes, and after the move. The toy is claimed, and `@bought` is an idea. */
// prettier-ignore
const ROWS: [answers: string, request: string, body?: unknown][] = [
  ["ok  ok  404", "GET /lists/@kit"],
  ["403 403 404", "GET /lists/@kit?view=owner"],
  ["ok  ok  ok ", "GET /lists/@teen"],
  ["404 404 404", "GET /lists/@kit/received"],
  ["ok  ok  ok ", "GET /items/@toy/photo"],
  ["403 403 ok ", "PATCH /items/@toy", TITLE],
  ["404 404 403", "POST /items/@toy/claim", NAMED],
  ["404 404 403", "PATCH /items/@toy/claim", NAMED],
  ["404 404 403", "DELETE /items/@toy/claim"],
  ["404 404 403", "PUT /items/@toy/claim/share", NAMED],
  ["403 403 404", "POST /lists/@kit/ideas", TITLE],
  ["404 404 404", "GET /items/@bought/photo"],
  ["404 404 404", "PATCH /items/@bought", TITLE],
  ["404 404 404", "DELETE /items/@bought"],
  ["404 404 404", "POST /items/@bought/claim", NAMED],
  ["404 404 404", "PUT /items/@bought/received"],
  ["403 403 404", "POST /children/@kit/links", { kind: "co-parent" }],
  ["403 403 404", ACCEPT, { token: "@kit.co.link" }],
];

test("the access matrix of someone with a child's name, up to the move and after it", async () => {
  const world = await World.of(server, withTeen(CAST));
  const joining: Line[] = [
    ["@claimer", "PUT /items/@bought/photo"],
    [TEEN, "POST /groups/join", { code: "@family.code" }],
  ];
  for (const [column, stage] of [
    [...SETTING_UP, ...ADDING_PHOTOS, ...joining],
    [saysYes],
    [growsUp],
  ].entries()) {
    for (const line of stage) assert.ok((await world.perform(stepOf(line))).status < 300, line[1]);
    for (const [answers, request, body] of ROWS) {
      const { status, text } = await world.perform(stepOf([TEEN, request, body]));
      assert.equal(
        status < 300 ? "ok" : String(status),
        answers.split(/ +/)[column],
        `${column}: ${request}`,
      );
      if (status < 300) assert.doesNotMatch(text, /claim|idea|Bought/i);
    }
  }
});

/** The second world lacks what others give on the list, while it is Kit's and once it is his. */
const growingUp: Experiment = {
  observer: TEEN,
  focus: KIT,
  recast: withTeen,
  focusIn: ({ parents }) => (KIT in parents ? KIT : TEEN),
  counterparts(step, before, after) {
    // He never becomes a giver of that list, by a no or by its moving to someone else.
    const gives = KIT in after.parents && seesList(after, TEEN, KIT) && isGiverTo(after, TEEN, KIT);
    if (gives || (step.route === ACCEPT && step.actor !== TEEN)) return [];
    const isSecret = step.actor !== TEEN && [KIT, TEEN].some((owner) => isGivingOn(owner, before, step));
    return [isSecret ? null : step];
  },
};

/** Most join first and are asked. The others come by the link alone. */
function withMilestones({ castSeed, turns }: History): History {
  const dice = diceFrom(castSeed + 7);
  const written = (line: WrittenTurn["line"], looksFirst = false): WrittenTurn => {
    return { role: "anyone", seed: 0, line, looksFirst };
  };
  const joins = written((state) => [
    TEEN,
    "POST /groups/join",
    { code: `${groupsWith(state, KIT)[0] ?? "@family"}.code` },
  ]);
  const makesLink = written(({ parents }) => [
    parents[KIT]?.[0] ?? TEEN,
    "POST /children/@kit/links",
    { kind: "own-account" },
  ]);
  const middle = Math.max(3, turns.length >> 1);
  return {
    castSeed,
    turns: [
      ...turns.slice(0, 2),
      ...(dice.chance(0.8) ? [joins] : []),
      ...(dice.chance(0.5) ? [written(() => saysYes)] : []),
      ...turns.slice(2, middle),
      makesLink,
      written(() => growsUp, true),
      { role: "giver", seed: castSeed - 1 },
      { role: "prying", seed: castSeed - 2 },
      ...turns.slice(middle),
    ],
  };
}

function coverageOf({ entries }: Script) {
  return entries.flatMap(({ step, counterpart, before }) => {
    if (!isAllowed(before, step)) return [];
    if (step.route === ACCEPT && before.items.some(({ owner, claim }) => owner === KIT && claim))
      return ["claims move"];
    if (counterpart) return [];
    if (!(KIT in before.parents)) return ["giving after the move"];
    return isGiverTo(before, TEEN, KIT) ? [] : ["giving while he is in the group"];
  });
}

test("a child who grows up in mid-history receives the same whatever is claimed or suggested", async (context) => {
  const mixed = histories({ giver: 4, observer: 2, prying: 2, anyone: 2 }, 20);
  const { assertCovered } = await forHistories(
    context,
    server,
    mixed,
    { usually: 15, share: 0.05 },
    async (history) => {
      const script = writeScript(growingUp, withMilestones(history), false);
      await assertWorldsAlike(server, script, { observer: TEEN });
      return coverageOf(script);
    },
  );
  assertCovered({ "claims move": 0.5, "giving while he is in the group": 0.4, "giving after the move": 0.5 });
});
