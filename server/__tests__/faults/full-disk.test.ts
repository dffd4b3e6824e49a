import assert from "node:assert/strict";
import { it } from "node:test";
import { Actor } from "@/scripts/lib/actor";
import { healthOf, send } from "../support/http";
import { eventually } from "./rig/scratch";
import { initializedPlace, serve } from "./rig/server-process";
import { watchedDisk } from "./rig/watched-disk";

it("a full disk gives 503, loses nothing, and needs no restart", async (t) => {
  const disk = watchedDisk();
  const { url } = await serve(t, await initializedPlace(disk.variables));
  const ann = await Actor.signUp(url, "Ann");
  await ann.addWish("Before");

  disk.fill();
  // The first write stops the engine, and the second finds that it cannot start.
  for (const title of ["Refused", "Refused again"]) {
    const { status, body } = await send(ann, `POST /lists/${ann.id}/items`, { title });
    assert.equal(status, 503);
    assert.match(body.error.message, /space|full|storage/i);
  }
  assert.deepEqual(await healthOf(url), {
    status: 503,
    body: { ok: false, mail: false, problems: ["storage"] },
  });

  disk.makeRoom();
  await eventually(async () => assert.equal((await healthOf(url)).status, 200));
  await ann.addWish("After");
  assert.deepEqual((await ann.listOf(ann)).items.map(({ title }) => title).sort(), ["After", "Before"]);
});
