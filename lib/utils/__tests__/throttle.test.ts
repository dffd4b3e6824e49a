import assert from "node:assert/strict";
import { test, type TestContext } from "node:test";
import { createThrottle } from "../throttle";

function paced(t: TestContext) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const [started, slow] = [[] as string[], new Set<string>()];
  const signal = createThrottle<string>({
    start: (key) => started.push(key),
    isUnderWay: (key) => slow.has(key),
  });
  const wait = (seconds: number) => Array.from({ length: seconds }, () => t.mock.timers.tick(1000));
  return { started, slow, signal, wait };
}

test("a burst of signals fetches each key at once, and once more a second later", (t) => {
  const { started, signal, wait } = paced(t);
  for (let count = 0; count < 200; count += 1) signal("groups");
  signal("events");
  assert.deepEqual(started, ["groups", "events"]);
  wait(5);
  assert.deepEqual(started, ["groups", "events", "groups"]);
  signal("groups");
  assert.equal(started.length, 4);
});

test("a slow fetch is left to finish, and the signals that came meanwhile are not lost", (t) => {
  const { started, slow, signal, wait } = paced(t);
  signal("groups");
  slow.add("groups");
  for (let second = 0; second < 10; second += 1) {
    wait(1);
    signal("groups");
  }
  assert.equal(started.length, 1);
  slow.clear();
  wait(5);
  assert.equal(started.length, 2);
});
