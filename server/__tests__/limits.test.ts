import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { addCrowd, addItems } from "./support/crowd";
import { ok, refused } from "./support/http";
import { useTestServer } from "./support/server";
import { useSharedServer } from "./support/shared-server";

describe("sizes", () => {
  const server = useSharedServer();
  const full = async (...request: [any, string, unknown?]) =>
    (await refused("LIMIT_REACHED", ...request)).message;

  test("a list holds 1,000 wishes and, apart from them, 1,000 ideas", async () => {
    const [ann, bo] = await server.people("Ann", "Bo");
    await ann.createGroup("Family", [bo]);
    await addItems(server.backend.pool, ann.id, 999);
    await addItems(server.backend.pool, ann.id, 1000, bo.id);
    const last = await ann.addWish("The thousandth");
    assert.match(await full(ann, `POST /lists/${ann.id}/items`, { title: "One more" }), /1,000 wishes/);
    assert.match(await full(bo, `POST /lists/${ann.id}/ideas`, { title: "One more" }), /1,000 ideas/);

    await ok(ann, `PUT /items/${last.id}/received`);
    await ann.addWish("Room again");
    assert.match(await full(ann, `DELETE /items/${last.id}/received`), /1,000 wishes/);
  });

  test("a group holds 2,000 members", async () => {
    const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
    const { id, inviteCode: code } = await ann.createGroup("Firm");
    await addCrowd(server.backend.pool, id, 1998);
    assert.equal((await ok(bo, "POST /groups/join", { code })).members.length, 2000);
    assert.match(await full(cy, "POST /groups/join", { code }), /2,000 members/);
  });

  test("a parent has at most 50 children", async () => {
    const [pat] = await server.people("Pat");
    for (let n = 0; n < 50; n++) await pat.addChild(`Child ${n}`);
    assert.match(await full(pat, "POST /children", { name: "One more" }), /50 children/);
    assert.equal((await ok(pat, "GET /children")).children.length, 50);
  });

  test("a JSON body is at most 100 KB, and must be JSON", async () => {
    const [ann] = await server.people("Ann");
    assert.match(
      (await refused("TOO_LARGE", ann, "POST /groups", { name: "x".repeat(103_000) })).message,
      /100 KB/,
    );
    assert.match(
      (await refused("INVALID_INPUT", ann, "POST /groups", Buffer.from("{name:"))).message,
      /not a JSON/,
    );
  });
});

describe("rates", () => {
  const server = useTestServer({ RATE_LIMIT_SCALE: "1" });
  const times = async (count: number, request: () => Promise<unknown>) => {
    for (let n = 0; n < count; n++) await request();
  };

  test("requests count per user, so one person does not hold up the household", async () => {
    const [ann, bo] = await server.people("Ann", "Bo");
    await times(1199, () => ok(ann, "GET /claims"));
    await refused("TOO_MANY_REQUESTS", ann, "GET /claims");
    await ok(bo, "GET /claims");
  });
});
