import { setTimeout as sleep } from "node:timers/promises";

const INSTANT = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?Z/g;

/**
 * Names each instant after the step in which it fell. Two worlds then agree on a timestamp only if the same
 * step set it in both, so one that a secret step bumped stands out.
 */
export class StepClock {
  private starts = [{ name: "the beginning", at: 0 }];
  private lastWrite = 0;

  /** Runs a write in milliseconds that no other write shares, with one between for the database's rounding. */
  async during<Result>(name: string, write: () => Promise<Result>) {
    while (Date.now() <= this.lastWrite + 1) await sleep(1);
    this.starts.push({ name, at: Date.now() });
    const result = await write();
    this.lastWrite = Date.now();
    return result;
  }

  blank = (text: string) =>
    text.replace(
      INSTANT,
      (instant) => `time of ${this.starts.findLast(({ at }) => at <= Date.parse(instant))!.name}`,
    );
}
