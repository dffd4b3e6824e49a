import assert from "node:assert/strict";
import { it } from "node:test";
import { listKey } from "@shared/api";
import { Actor } from "@/scripts/lib/actor";
import { runSql } from "@/scripts/lib/scratch-database";
import { knownMigrations } from "@/server/db/migrate";
import { openDatabase } from "@/server/db/open";
import { send } from "../support/http";
import { blankPostgres } from "./rig/databases";
import { listen } from "./rig/live";
import { eventually, quiet } from "./rig/scratch";
import { newPlace, serve } from "./rig/server-process";

it("migrations run once when many open a new database at the same moment", async () => {
  const url = await blankPostgres();
  const opened = await Promise.all(
    Array.from({ length: 6 }, () => openDatabase({ kind: "postgres", url }, quiet)),
  );
  await Promise.all(opened.map((database) => database.close()));
  assert.equal(
    (await runSql(url, "select from drizzle.__drizzle_migrations")).length,
    knownMigrations().length,
  );
});

it("two servers started at once on one database", async (t) => {
  const DATABASE_URL = await blankPostgres();
  const start = () => serve(t, newPlace({ DATABASE_URL }));
  const [east, west] = await Promise.all([start(), start()]);
  const ann = await Actor.signUp(east.url, "Ann");
  const givers: Actor[] = [];
  for (let count = 0; count < 10; count++)
    givers.push(await Actor.signUp((count % 2 ? west : east).url, "Giver"));
  await ann.createGroup("Family", givers);
  const [bo, cy] = givers as [Actor, Actor];

  await t.test("tell a giver on one of a claim through the other, and tell the owner nothing", async (t) => {
    const toCy = await listen(t, west.url, cy.token);
    const toAnn = await listen(t, west.url, ann.token);
    const wish = await ann.addWish("Scarf");
    await eventually(() => assert.ok([toCy, toAnn].every(({ keys }) => keys.includes(listKey(ann.id)))));
    toCy.keys.length = toAnn.keys.length = 0;

    await bo.claim(wish);
    await eventually(() => assert.ok(toCy.keys.includes(listKey(ann.id))));

    // Signals arrive in order, so once this later one is in, one about the claim would be too.
    await ann.call("PATCH", "/me", { christmasMode: true });
    await eventually(() => assert.ok(toAnn.keys.includes("me")));
    assert.ok(!toAnn.keys.includes(listKey(ann.id)));
  });

  await t.test("give a race across both one winner", async () => {
    for (let round = 0; round < 5; round++) {
      const { id } = await ann.addWish(`Prize ${round}`);
      const answers = await Promise.all(
        givers.map((giver) => send(giver, `POST /items/${id}/claim`, { anonymous: false })),
      );
      assert.deepEqual(answers.map(({ status }) => status).sort(), [201, ...Array(9).fill(409)]);
    }
  });

  await t.test("close a socket on one when its session ends on the other", async (t) => {
    const { token } = await bo.newSession();
    const socket = await listen(t, west.url, token);
    await send({ serverUrl: east.url, token }, "POST /auth/sign-out");
    await eventually(() => assert.equal(socket.isConnected(), false));
  });
});

it("two servers share one limit on password guesses", async (t) => {
  const DATABASE_URL = await blankPostgres();
  const start = () => serve(t, newPlace({ DATABASE_URL, RATE_LIMIT_SCALE: "1" }));
  const [east, west] = await Promise.all([start(), start()]);
  const { email } = await Actor.signUp(east.url, "Ann");
  const guess = async (serverUrl: string): Promise<number> =>
    (await send({ serverUrl }, "POST /auth/sign-in", { email, password: "not her password" })).status;

  assert.equal(await guess(west.url), 401);
  await eventually(async () => assert.equal(await guess(east.url), 429));
  assert.equal(await guess(west.url), 429);
});
