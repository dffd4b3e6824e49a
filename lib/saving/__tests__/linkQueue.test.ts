import assert from "node:assert/strict";
import { it } from "node:test";
import { setImmediate as settled } from "node:timers/promises";
import { localFailure, RequestFailure } from "../../api/failure";
import { createLinkQueue } from "../linkQueue";

it("reads two links at a time, and a new one before the rest of an import", async () => {
  const queue = createLinkQueue();
  const started = new Map<string, (value: unknown) => void>();
  const job = (itemId: string) => ({ itemId, run: () => new Promise((end) => started.set(itemId, end)) });
  queue.add(["a", "b", "c"].map(job));
  queue.add([job("new")]);
  started.get("a")!(null);
  await settled();
  assert.deepEqual([...started.keys()], ["a", "b", "new"]);
  assert.deepEqual(queue.pending.get(), ["b", "new", "c"]);
});

it("tries again after a failure that may pass, but not for ever, and not after a refusal", async () => {
  const queue = createLinkQueue(async () => {});
  const tries = { offline: 0, busy: 0, deleted: 0 };
  const failing = (itemId, times, error) => ({
    itemId,
    run: async () => (++tries[itemId] <= times ? Promise.reject(error) : null),
  });
  queue.add([
    failing("offline", 2, localFailure("OFFLINE")),
    failing("busy", Infinity, new RequestFailure("TOO_MANY_REQUESTS", "")),
    failing("deleted", Infinity, new RequestFailure("NOT_FOUND", "")),
  ]);
  await settled();
  assert.deepEqual(tries, { offline: 3, busy: 6, deleted: 1 });
  assert.deepEqual(queue.pending.get(), []);
});
