// A process that runs several test files loads this first, so that the hook belongs to none of their suites.
import { after } from "node:test";

const steps: (() => Promise<void>)[] = [];
after(() => Promise.all(steps.map((step) => step())));

/** Runs `step` after the last test of this process. */
export const afterAllFiles = (step: () => Promise<void>): void => void steps.push(step);
