import type { Label, Step } from "../model/state";
import { listenAs } from "./listener";
import { describeStep, type World } from "./world";

export interface Ears {
  observer: Label;
  /** Keeps only these replies, and neither signals nor mail. */
  only?: (step: Step) => boolean;
}

/** Plays the steps, and gives everything that reached the observer: replies with headers, signals and mail. */
export async function transcribe(world: World, steps: Step[], { observer, only }: Ears) {
  const transcript: string[] = [];
  const note = (source: string, text: string) => transcript.push(world.blank(`${source}: ${text}`));
  const listener = only ? undefined : await listenAs(world, observer);

  async function noteReplies(step: Step) {
    const { status, headers, text } = await world.perform(step);
    note(describeStep(step), `${status} ${text}\n${headers.join("\n")}`);
    const cursor = /"nextCursor":"([^"]+)"/.exec(text)?.[1];
    if (cursor) await noteReplies({ ...step, query: `cursor=${cursor}` });
  }

  let deleted = false;
  try {
    for (const [index, step] of steps.entries()) {
      await ((only?.(step) ?? step.actor === observer) ? noteReplies(step) : world.perform(step));
      // A deleted account's last signal races with the closing of its socket.
      deleted ||= step.actor === observer && step.route === "DELETE /me";
      if (!listener || deleted) continue;
      for (const message of await listener.heard(index === steps.length - 1))
        note(`signal after step ${step.number}`, message);
      for (const letter of world.collectMail(observer)) note(`mail after step ${step.number}`, letter);
    }
  } finally {
    listener?.close();
  }
  return transcript;
}
