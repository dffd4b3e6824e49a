import assert from "node:assert/strict";
import { ROUTE_TABLE } from "../../../routes";
import type { TestServer } from "../../support/server";
import type { Label, Step } from "../model/state";
import { addOldNotices } from "./populate";
import type { Script } from "./script";
import { transcribe, type Ears } from "./transcript";
import { describeStep, World } from "./world";

interface Options extends Ears {
  withOldNotices?: boolean;
  /** Made in both worlds before the observer listens. */
  settingUp?: Step[];
}

function retell({ cast, entries }: Script) {
  const lines = entries
    .filter(({ step }) => !step.route.startsWith("GET"))
    .map(({ step, counterpart }) => {
      if (counterpart === step) return `  ${describeStep(step)}`;
      return `* ${describeStep(step)}   (second world: ${counterpart?.actor ?? "left out"})`;
    });
  return `The cast: ${JSON.stringify(cast)}\n${lines.join("\n")}`;
}

/** Plays a script in both worlds, and fails at the first thing that reaches the observer in only one. */
export async function assertWorldsAlike(server: TestServer, script: Script, options: Options) {
  const { observer, withOldNotices, settingUp = [] } = options;
  const play = async (steps: Step[]) => {
    const world = await World.of(server, script.cast, async ({ names }) => {
      if (withOldNotices) await addOldNotices(server.backend.db, observer, names);
    });
    for (const step of settingUp) await world.perform(step);
    return transcribe(world, steps, options);
  };
  const [first, second] = await Promise.all([
    play(script.entries.map(({ step }) => step)),
    play(script.entries.flatMap(({ counterpart }) => counterpart ?? [])),
  ]);

  assert.ok(first.length > 0, "The observer received nothing.");
  const place = [...first, ""].findIndex((line, index) => line !== (second[index] ?? ""));
  if (place === -1) return;
  const [one, other] = [first, second].map((transcript) => transcript[place] ?? "nothing more");
  assert.fail(`${observer} can tell the worlds apart.\nFirst: ${one}\nSecond: ${other}\n${retell(script)}`);
}

export function assertEveryRouteCalled(observer: Label, scripts: Script[]) {
  const steps = scripts.flatMap(({ entries }) => entries.map(({ step }) => step));
  const called = new Set(steps.filter(({ actor }) => actor === observer).map(({ route }) => route));
  const missed = ROUTE_TABLE.map(({ name }) => name).filter((name) => !called.has(name));
  assert.deepEqual(missed, [], "Give each of these routes a move in histories/*-moves.ts.");
}
