import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer();

async function quietFor(who: { id: string; token: string }): Promise<number> {
  const { socket } = await server.listen(who);
  socket.emit("quietFor", "no callback");
  return socket.emitWithAck("quietFor");
}

test("a claim ends a giver's quiet time, and shows neither in the owner's nor to a child", async () => {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  const kit = await ann.addChild("Kit");
  await ann.createGroup("Family", [bo, cy]);
  const wish = await ann.addWish("Atlas");
  const kitsPhone = { serverUrl: ann.serverUrl, id: ann.id, token: (await ann.newSession()).token };
  await ok(kitsPhone, `POST /children/${kit.id}/hand-over`, { pin: "2412" });

  const beforeClaim = performance.now();
  const sinceClaim = () => Math.floor(performance.now() - beforeClaim);
  await bo.claim(wish);

  assert.ok((await quietFor(cy)) <= sinceClaim());
  assert.equal(await quietFor(kitsPhone), 0);
  // On PostgreSQL another server may have sent a signal.
  if (process.env.TEST_DATABASE_URL) assert.equal(await quietFor(ann), 0);
  else assert.ok(sinceClaim() <= (await quietFor(ann)));
});
