// Runs in a process of its own, since the embedded database works in neither test runner's module loader.
import { startThrowawayServer } from "@/scripts/lib/throwaway-server";
import * as crowd from "@/server/__tests__/support/crowd";

const actions = {
  ...crowd,
  moveClockTo: async (_: unknown, moment: number) => globalThis.moveClockTo(moment),
};

void startThrowawayServer().then(({ url, outbox, close, pool }) => {
  // The channel also closes when the test runner is killed, so no server is left behind.
  process.once("disconnect", close);
  process.on("message", ([name, ...args]: [keyof typeof actions, ...unknown[]]) => {
    void actions[name](pool, ...args).then(() => process.send?.("done"));
  });
  process.send?.({ url, outbox });
});
