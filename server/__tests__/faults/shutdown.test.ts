import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { request, type IncomingMessage } from "node:http";
import { join } from "node:path";
import { it } from "node:test";
import { Actor } from "@/scripts/lib/actor";
import { healthOf } from "../support/http";
import { listen } from "./rig/live";
import { eventually } from "./rig/scratch";
import { freePort, initializedPlace, serve } from "./rig/server-process";

it("SIGTERM lets a request finish, closes sockets and the database, and exits with 0", async (t) => {
  const place = await initializedPlace({ PORT: String(await freePort()) });
  const server = await serve(t, place);
  const ann = await Actor.signUp(server.url, "Ann");
  const socket = await listen(t, server.url, ann.token);

  // The server's "continue" shows that it has begun the request, whose body is then held back.
  const saving = request(`${server.url}/api/lists/${ann.id}/items`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${ann.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(saving, "continue");
  const stopped = server.stop("SIGTERM");
  await eventually(() => assert.rejects(healthOf(server.url)));

  const [reply] = (await once(saving.end(JSON.stringify({ title: "Scarf" })), "response")) as [
    IncomingMessage,
  ];
  assert.equal(reply.resume().statusCode, 201);
  await eventually(() => assert.equal(socket.isConnected(), false));
  const { exitCode, output } = await stopped;
  assert.equal(exitCode, 0);
  assert.doesNotMatch(output, /"level":[45]0/);
  // PostgreSQL removes this file as the last step of a clean shutdown.
  assert.equal(existsSync(join(place.DATA_DIR, "database/cluster/postmaster.pid")), false);

  await serve(t, place);
  assert.deepEqual(
    (await ann.listOf(ann)).items.map(({ title }) => title),
    ["Scarf"],
  );
});
