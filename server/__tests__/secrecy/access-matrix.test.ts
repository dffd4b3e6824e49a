/** Every route against every kind of person. The expected answers are in access/rows.ts. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { sweepDeleted } from "../../db/sweep";
import { ROUTE_TABLE } from "../../routes";
import { useSharedServer } from "../support/shared-server";
import { takeSnapshot } from "../support/snapshot";
import { ROWS } from "./access/rows";
import { ADDING_PHOTOS, CAST, SETTING_UP, VIEWERS } from "./access/scene";
import { stepOf, type Line } from "./histories/lines";
import { advance } from "./model/advance";
import { CODE } from "./model/people-rules";
import { everyone, groupsWith, knowsOf, seesList, type Label, type State, type Step } from "./model/state";
import type { Answer } from "./worlds/wire";
import { World } from "./worlds/world";

const server = useSharedServer();

const STATE = SETTING_UP.map(stepOf).reduce(advance, CAST);
const TABLES =
  "people users child_parents child_links namesakes groups memberships recipients items item_groups photos claims purchases events notices";

function hiddenFrom(viewer: Label, state: State) {
  const own = groupsWith(state, viewer);
  return [
    ...everyone(state).filter((person) => !seesList(state, viewer, person)),
    ...state.groups.filter(({ id }) => !own.includes(id)).map(({ id }) => id),
    ...state.items.filter((item) => !knowsOf(state, viewer, item)).map(({ id }) => id),
    ...state.events.filter(({ group }) => !own.includes(group)).map(({ id }) => id),
  ];
}

const DIGESTS = TABLES.split(" ").map((table) => `(select sum(hashtext(t::text)) from ${table} t)`);

async function storedData() {
  const text = `select concat_ws(' ', ${DIGESTS.join()}) as digest`;
  return (await server.backend.pool.query({ name: "stored_data", text })).rows[0].digest;
}

/** Plays the lines once. Gives a function that brings back the world as they left it, which is far cheaper. */
async function setScene(world: World, lines: Line[]) {
  const { db, pool } = server.backend;
  for (const line of lines) {
    const { status, text } = await world.perform(stepOf(line));
    assert.ok(status < 300, `${line[1]} gave ${text}`);
  }
  const [original, restore] = [world.copy(), await takeSnapshot(pool)];
  return async () => {
    const copy = original.copy();
    const { names } = copy;
    // The server's own sweep may still be erasing what belongs to a deleted person's id.
    const newIds = new Map(everyone(CAST).map((who) => [names.of(who), names.bind(who, randomUUID())]));
    await sweepDeleted(db);
    await restore(newIds);
    return { world: copy, data: await storedData() };
  };
}

async function setScenes() {
  await server.backend.pool.query("truncate people, groups, items cascade");
  const world = await World.of(server, CAST);
  return { plain: await setScene(world, SETTING_UP), withPhotos: await setScene(world, ADDING_PHOTOS) };
}

function shorthandOf({ status, text }: Answer) {
  if (status < 300) return "ok";
  return JSON.parse(text).error.code === "OWN_ITEM" ? "own" : String(status);
}

async function assertHiddenIdsActUnknown(world: World, step: Step, answer: Answer) {
  const sent = JSON.stringify(step);
  for (const label of hiddenFrom(step.actor, STATE).filter((label) => sent.includes(`"${label}"`))) {
    const withUnknownId = { ...JSON.parse(sent.replaceAll(`"${label}"`, '"@unknown"')), actor: step.actor };
    assert.deepEqual(
      answer,
      await world.perform(withUnknownId),
      `${step.actor} can tell that ${label} exists`,
    );
  }
}

function assertNamesNothingHidden(world: World, step: Step, { text }: Answer) {
  const state = advance(STATE, { ...step, creates: "@new" });
  const forbidden = [
    ...hiddenFrom(step.actor, state),
    ...state.users.filter((user) => user !== step.actor).map((user) => `${user}.email`),
    ...state.groups.filter(({ admins }) => !admins.includes(step.actor)).map(({ id }) => id + CODE),
  ];
  const shown = forbidden.filter((label) => text.includes(world.names.of(label)));
  assert.deepEqual(shown, [], `${step.actor} was shown these`);
}

test("every route has a row", () => {
  const covered = new Set(ROWS.map(([, request]) => stepOf(["", request]).route));
  const missed = ROUTE_TABLE.map(({ name }) => name).filter((name) => !covered.has(name));
  assert.deepEqual(missed, [], "Add a row for each of these routes to access/rows.ts.");
});

let scenes: ReturnType<typeof setScenes> | undefined;
/** A scene lasts until a request changes it. */
let unchanged: { world: World; data: string } | undefined;

for (const [answers, request, body] of ROWS) {
  test(`${request} ${JSON.stringify(body) ?? ""}`, async () => {
    const { plain, withPhotos } = await (scenes ??= setScenes());
    const got: Record<Label, string> = {};
    if (/^GET .*(photo|avatar)/.test(request)) unchanged = undefined;

    for (const viewer of VIEWERS) {
      const step = stepOf([viewer, request, body]);
      const { givesPhoto } = ROUTE_TABLE.find(({ name }) => name === step.route)!;
      const { world, data } = unchanged ?? (await (givesPhoto ? withPhotos() : plain()));
      unchanged = undefined;

      const answer = await world.perform(step);
      got[viewer] = shorthandOf(answer);
      assert.ok(answer.headers.includes("Cache-Control: no-store"), `The reply to ${viewer} may be cached`);
      await assertHiddenIdsActUnknown(world, step, answer);
      assertNamesNothingHidden(world, step, answer);

      if ((await storedData()) === data) unchanged = { world, data };
      else assert.equal(got[viewer], "ok", `A refusal to ${viewer} changed something`);
    }
    const expected = answers.trim().split(/ +/);
    assert.deepEqual(got, Object.fromEntries(VIEWERS.map((viewer, index) => [viewer, expected[index]])));
  });
}
