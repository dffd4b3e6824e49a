import { fileURLToPath } from "node:url";

const MOVABLE_CLOCK = fileURLToPath(new URL("../../../../e2e/support/movable-clock.cjs", import.meta.url));

/** Variables that start a server's process at another moment. */
export const startingAt = (moment: number) => ({
  NODE_OPTIONS: `--require ${JSON.stringify(MOVABLE_CLOCK)} --import data:text/javascript,moveClockTo(${moment})`,
});
