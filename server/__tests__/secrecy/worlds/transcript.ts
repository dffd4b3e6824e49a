import type { Label, Step } from "../model/state";
import { listenAs } from "./listener";
import type { Answer } from "./wire";
import { describeStep, type World } from "./world";

export interface Ears {
  observer: Label;
  /** Keeps only these replies, and neither signals nor mail. */
  only?: (step: Step) => boolean;
}

const READS_AT_ONCE = 16;

/** Reads of one route at one moment go together, which costs the server far less. Any other step goes alone. */
function inBatches(steps: Step[]) {
  const batches: Step[][] = [];
  for (const step of steps) {
    const batch = batches.at(-1) ?? [];
    const isAlike = (["route", "actor", "number"] as const).every((key) => step[key] === batch[0]?.[key]);
    if (isAlike && step.route.startsWith("GET") && batch.length < READS_AT_ONCE) batch.push(step);
    else batches.push([step]);
  }
  return batches;
}

/** Plays the steps, and gives everything that reached the observer: replies with headers, signals and mail. */
export async function transcribe(world: World, steps: Step[], { observer, only }: Ears) {
  const transcript: string[] = [];
  const note = (source: string, text: string) => transcript.push(world.blank(`${source}: ${text}`));
  const listener = only ? undefined : await listenAs(world, observer);

  async function noteReplies(step: Step, { status, headers, text }: Answer) {
    note(describeStep(step), `${status} ${text}\n${headers.join("\n")}`);
    const cursor = /"nextCursor":"([^"]+)"/.exec(text)?.[1];
    if (!cursor) return;
    const nextPage = { ...step, query: `cursor=${cursor}` };
    await noteReplies(nextPage, await world.perform(nextPage));
  }

  const batches = inBatches(steps);
  let deleted = false;
  try {
    for (const batch of batches) {
      const answers = await Promise.all(batch.map((step) => world.perform(step)));
      for (const [index, step] of batch.entries())
        if (only?.(step) ?? step.actor === observer) await noteReplies(step, answers[index]);
      const [step] = batch;
      // A deleted account's last signal races with the closing of its socket.
      deleted ||= step.actor === observer && step.route === "DELETE /me";
      if (!listener || deleted) continue;
      for (const message of await listener.heard(batch === batches.at(-1)))
        note(`signal after step ${step.number}`, message);
      for (const letter of world.collectMail(observer)) note(`mail after step ${step.number}`, letter);
    }
  } finally {
    listener?.close();
  }
  return transcript;
}
