import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, before, beforeEach, test } from "node:test";
import { onlineManager } from "@tanstack/react-query";
import { callApi } from "../client";
import { noteDisconnection, probeServer } from "../transport";

type Answer = [status: number, body: unknown] | "hang";

/** Stands where a proxy would, and answers as a test says. */
let answer: (url: string) => Answer;
let received: { line: string; key: unknown }[];
const proxy = createServer(({ method, url = "", headers }, response) => {
  received.push({ line: `${method} ${url}`, key: headers["idempotency-key"] });
  const reply = answer(url);
  if (reply === "hang") return;
  const [status, body] = reply;
  response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
});

const HEALTHY: Answer = [200, { ok: true, mail: true, problems: [] }];
const nextRequest = () => once(proxy, "request");
const goesOffline = () => new Promise<void>((done) => onlineManager.subscribe((online) => online || done()));

before(async () => {
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  Object.assign(globalThis, { __DEV__: true });
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${proxy.address().port}`;
  process.env.no_proxy = "*";
});
beforeEach(() => {
  received = [];
  onlineManager.setOnline(true);
});
after(() => proxy.close().closeAllConnections());

test("parameters stay within their part of the path, and only what is given is sent", async () => {
  answer = () => [200, {}];
  await callApi("GET /groups/:id/activity", { params: { id: "../me?" }, query: { cursor: undefined } });
  await callApi("POST /groups", { body: { name: "Family" }, idempotencyKey: "one" });
  assert.deepEqual(received, [
    { line: "GET /api/groups/..%2Fme%3F/activity", key: undefined },
    { line: "POST /api/groups", key: "one" },
  ]);
});

test("the server's own error keeps its code and words, and shows that the server is there", async () => {
  onlineManager.setOnline(false);
  answer = () => [503, { error: { code: "UNAVAILABLE", message: "The disk is full." } }];
  await assert.rejects(callApi("GET /me"), { code: "UNAVAILABLE", message: "The disk is full." });
  assert.equal(onlineManager.isOnline(), true);
});

test("a reply that was on its way when the device lost its network leaves the app offline", async () => {
  answer = () => (noteDisconnection(), [200, {}]);
  await callApi("GET /me");
  assert.equal(onlineManager.isOnline(), false);

  answer = () => [200, {}];
  await callApi("GET /me");
  assert.equal(onlineManager.isOnline(), true);
});

for (const [name, reply] of Object.entries<Answer>({
  "a proxy's 502 page": [502, "<h1>Bad Gateway</h1>"],
  "a gateway's 504 in JSON": [504, { message: "Endpoint request timed out" }],
  "a Wi-Fi sign-in page": [200, "<h1>Welcome</h1>"],
}))
  test(`${name} takes the app offline, and writes are refused until the server is back`, async () => {
    answer = () => reply;
    await Promise.all([goesOffline(), assert.rejects(callApi("GET /me"), { code: "BAD_REPLY" })]);
    await assert.rejects(callApi("DELETE /me/avatar"), { code: "OFFLINE" });
    await assert.rejects(callApi("GET /me"), { code: "BAD_REPLY" });
    assert.equal(onlineManager.isOnline(), false);

    answer = () => HEALTHY;
    while (!onlineManager.isOnline()) await new Promise(setImmediate).then(probeServer);
  });

test("a server that hangs takes the app offline by the time that a request gives up", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  answer = () => "hang";
  const waiting = assert.rejects(callApi("GET /me"), { code: "TIMEOUT" });
  await nextRequest();
  t.mock.timers.tick(5000);
  await nextRequest();
  assert.equal(onlineManager.isOnline(), true);
  t.mock.timers.tick(10_000);
  await Promise.all([goesOffline(), waiting]);
});

test("a probe that hangs while other requests are answered is no outage", async (t) => {
  // Node 20's mock timers lose the probe's timer when the other request clears its own.
  const timers = t.mock.method(globalThis, "setTimeout").mock;
  answer = (url) => (url === "/api/health" ? "hang" : [200, {}]);
  const probe = probeServer();
  const [giveUp, afterMs] = timers.calls[0].arguments;
  assert.equal(afterMs, 10_000);
  await nextRequest();
  await callApi("GET /me");
  giveUp();
  await probe;
  assert.equal(onlineManager.isOnline(), true);
});
