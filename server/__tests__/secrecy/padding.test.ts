/** What is held back, and from whom. Whether that defeats a stopwatch is measured by `npm run bench -- timing`. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { paddedDuration } from "../../lib/padding";
import { useSharedServer } from "../support/shared-server";

const server = useSharedServer();

test("work of different lengths ends at the same few moments", () => {
  const durations = [0, 5, 26, 28, 56, 58, 200].map((elapsed) => paddedDuration(elapsed, 30));
  assert.deepEqual(durations, [30, 30, 30, 60, 60, 120, 240]);
});

test("an owner's reply, refusal and signal wait, while givers go on", async (context) => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await ann.createGroup("Family", [bo]);
  const wish = await ann.addWish("Boots");
  await bo.claim(wish);
  const [annHears, boHears] = [await server.listen(ann), await server.listen(bo)];

  // The padding never ends until the test says so.
  const waits: (() => void)[] = [];
  const timers = process.getBuiltinModule("node:timers/promises");
  const { setTimeout: pause } = timers;
  server.backend.writePaddingMs = 1_000_000;
  context.after(() => (server.backend.writePaddingMs = 0));
  context.mock.method(timers, "setTimeout", (ms, ...rest) =>
    ms > 500_000 ? new Promise<void>((resolve) => waits.push(resolve)) : pause(ms, ...rest),
  );

  let answered = 0;
  const asked = [
    ann.call("PATCH", `/items/${wish.id}`, { title: "Red boots" }),
    assert.rejects(ann.claim(wish), /OWN_ITEM/),
  ].map((request) => request.then(() => answered++));
  while (waits.length + answered < asked.length) await pause(1);

  const { notices } = await bo.call<any>("GET", "/notices");
  assert.equal(notices[0].kind, "claimed_item_changed", "the notice is committed before the wait");
  assert.equal((await boHears.heard()).length, 1);
  assert.deepEqual([answered, await annHears.heard()], [0, []]);

  const giving = bo.call("DELETE", `/items/${wish.id}/claim`).then(() => bo.claim(wish));
  let given = false;
  void giving.then(() => (given = true));
  while (!given && waits.length === asked.length) await pause(1);
  assert.ok(given, "a giver's write was padded");

  for (const end of waits) end();
  await Promise.all(asked);
  assert.equal((await annHears.heard()).length, 1);
});
