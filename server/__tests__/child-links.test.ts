import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused, send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const ACCEPT = "POST /children/links/accept";

async function separated(kind = "co-parent") {
  const [pat, sam, gran] = await server.people("Pat", "Sam", "Gran");
  const kit = await pat.addChild("Kit");
  const family = await pat.createGroup("Family", [gran]);
  const kite = await pat.addWish("Kite", kit);
  const { token, url } = await ok(pat, `POST /children/${kit.id}/links`, { kind });
  return { pat, sam, gran, kit, family, kite, token, url };
}

test("separated parents share a child by a link, and nothing else", async () => {
  const { pat, sam, gran, kit, family, kite, token, url } = await separated();
  await gran.claim(kite, { anonymous: true });
  assert.equal(url, `${server.serverUrl}/child-link#${token}`);
  const offer = await ok(sam, "POST /children/links/preview", { token });
  assert.deepEqual(offer, { kind: "co-parent", childName: "Kit", parentName: "Pat" });
  await refused("NOT_FOUND", sam, `GET /lists/${kit.id}`);

  assert.deepEqual(await ok(sam, ACCEPT, { token }), { kind: "co-parent", listOwnerId: kit.id });
  const [child] = (await ok(sam, "GET /children")).children;
  assert.deepEqual([child.parentIds, child.groupIds, child.hasOpenLinks], [[pat.id, sam.id], [], false]);
  assert.equal((await sam.listOf(kit)).items[0].claim?.claimer?.name, "Gran");
  await refused("NOT_FOUND", sam, `GET /lists/${pat.id}`);
  await refused("NOT_FOUND", pat, `GET /lists/${sam.id}`);
  await refused("NOT_FOUND", sam, `GET /groups/${family.id}`);
});

for (const kind of ["co-parent", "own-account"]) {
  test(`${kind}: a link works once, and a parent cannot spend it`, async () => {
    const { pat, sam, gran, token } = await separated(kind);
    await refused("FORBIDDEN", pat, ACCEPT, { token });
    const retry = { "Idempotency-Key": "one tap" };
    assert.deepEqual(await ok(sam, ACCEPT, { token }, retry), await ok(sam, ACCEPT, { token }, retry));
    await refused("NOT_FOUND", gran, ACCEPT, { token });
  });
}

test("a link ends after seven days, when it is cancelled, and when its maker stops being a parent", async () => {
  const { pat, sam, gran, kit, token } = await separated();
  const { pool } = server.backend;
  const age = (days: number) =>
    pool.query(
      "update child_links set expires_at = expires_at - make_interval(days => $1) where child_id = $2",
      [days, kit.id],
    );
  const make = () => ok(pat, `POST /children/${kit.id}/links`, { kind: "own-account" });

  await age(6);
  await ok(sam, "POST /children/links/preview", { token });
  await age(1);
  await refused("NOT_FOUND", sam, ACCEPT, { token });

  const cancelled = await make();
  await ok(pat, `DELETE /children/${kit.id}/links`);
  await refused("NOT_FOUND", sam, ACCEPT, { token: cancelled.token });

  const orphaned = await make();
  await ok(pat, `PUT /children/${kit.id}/parents/${gran.id}`);
  await ok(pat, `DELETE /children/${kit.id}/parents/${pat.id}`);
  await refused("NOT_FOUND", sam, ACCEPT, { token: orphaned.token });
});

test("a retry gets the same link, whose token is stored nowhere", async () => {
  const { pat, kit } = await separated();
  const make = () =>
    send(pat, `POST /children/${kit.id}/links`, { kind: "co-parent" }, { "Idempotency-Key": "k" });
  const [first, second] = [await make(), await make()];
  assert.deepEqual([first.status, first.body], [201, second.body]);
  const { rows } = await server.backend.pool.query(
    "select l::text from child_links l union all select k::text from retry_keys k",
  );
  assert.ok(!JSON.stringify(rows).includes(first.body.token));
});
