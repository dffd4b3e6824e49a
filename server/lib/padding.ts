/**
 * A write to a claimed wish does a little more work than one to a free wish, and a patient owner could time that.
 * So its end is put off to a moment that the work does not decide.
 */
import { randomInt } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

/** Leaves time for what follows a commit, such as signals, so that it cannot slow the next request either. */
const SETTLING_SHARE = 0.1;
/** A random extra of up to this share drowns what is left, such as the phase of a timer. */
const JITTER_SHARE = 0.3;

/** The first of one, two, four… steps that the work fits into. */
export function paddedDuration(elapsedMs: number, stepMs: number): number {
  const steps = elapsedMs / stepMs + SETTLING_SHARE;
  return stepMs * 2 ** Math.max(0, Math.ceil(Math.log2(steps)));
}

/** Call before the work, and await the result after it. */
export function startPadding(stepMs: number): () => Promise<void> {
  const started = performance.now();
  return async () => {
    const elapsed = performance.now() - started;
    const duration = paddedDuration(elapsed, stepMs);
    await pause(duration + randomInt(1 + Math.ceil(duration * JITTER_SHARE)) - elapsed);
  };
}
