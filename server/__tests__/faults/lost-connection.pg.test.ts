import assert from "node:assert/strict";
import { it } from "node:test";
import { Client } from "pg";
import { Actor } from "@/scripts/lib/actor";
import { runSql } from "@/scripts/lib/scratch-database";
import { healthOf, send } from "../support/http";
import { blankPostgres } from "./rig/databases";
import { listen } from "./rig/live";
import { relayTo } from "./rig/relay";
import { eventually } from "./rig/scratch";
import { Command, freePort, newPlace, serve } from "./rig/server-process";

it("losing PostgreSQL gives 503, signs nobody out, and needs no restart", async (t) => {
  const DATABASE_URL = await blankPostgres();
  const relay = await relayTo(t, DATABASE_URL);
  const server = await serve(t, newPlace({ DATABASE_URL: relay.url }));
  const { url } = server;
  const ann = await Actor.signUp(url, "Ann");
  const bo = await Actor.signUp(url, "Bo");
  await ann.createGroup("Family", [bo]);
  const socket = await listen(t, url, bo.token);

  // A lock keeps one write in the middle of its transaction when the connection goes.
  const holder = new Client(DATABASE_URL);
  await holder.connect();
  await holder.query("begin; lock table items");
  const caught = send(ann, `POST /lists/${ann.id}/items`, { title: "Caught" });
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await eventually(async () => assert.equal((await runSql(DATABASE_URL, waiting)).length, 1));
  await relay.cut();
  await holder.end();

  for (const { status, body } of [await caught, await send(ann, "GET /me")])
    assert.deepEqual([status, body.error.code], [503, "UNAVAILABLE"]);
  assert.deepEqual(await healthOf(url), {
    status: 503,
    body: { ok: false, mail: false, problems: ["database"] },
  });

  await relay.mend();
  assert.equal((await healthOf(url)).status, 200);
  assert.deepEqual((await ann.listOf(ann)).items, []);

  // Signals from other servers were lost meanwhile. The app refetches everything when it reconnects.
  await eventually(() => assert.equal(socket.isConnected(), false));
  await ann.addWish("After");

  // The lost listener's place in the pool was given back, or closing would wait for it.
  assert.equal((await server.stop()).exitCode, 0);
});

it("a wrong DATABASE_URL is named, without its password", async (t) => {
  const missingDatabase = Object.assign(new URL(await blankPostgres()), { pathname: "no_such_database" });
  missingDatabase.password ||= "hunter2";
  const wrong = [
    missingDatabase.href,
    `postgres://ann:hunter2@127.0.0.1:${await freePort()}/gifts`,
    "postgres://ann:hunter2@127.0.0.1:port/gifts",
  ];
  for (const DATABASE_URL of wrong) {
    const { exitCode, output } = await new Command(t, newPlace({ DATABASE_URL })).ended;
    assert.equal(exitCode, 1);
    assert.match(output, /^Cannot connect to the PostgreSQL that DATABASE_URL names: .+\n$/);
    assert.doesNotMatch(output, /hunter2/);
  }
});
