// Runs in a process of its own, since the embedded database works in neither test runner's module loader.
import { startThrowawayServer } from "@/scripts/lib/throwaway-server";

void startThrowawayServer().then(({ url, outbox, close }) => {
  // The channel also closes when the test runner is killed, so no server is left behind.
  process.once("disconnect", close);
  process.send?.({ url, outbox });
});
