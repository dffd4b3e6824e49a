import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { it, type TestContext } from "node:test";
import { listKey } from "@shared/api";
import { Client } from "pg";
import { Actor } from "@/scripts/lib/actor";
import { runSql } from "@/scripts/lib/scratch-database";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { healthOf } from "../support/http";
import { blankPostgres } from "./rig/databases";
import { listen } from "./rig/live";
import { eventually, quiet, scratchFolder } from "./rig/scratch";
import { freePort, newPlace } from "./rig/server-process";

async function serveHere(t: TestContext, DATABASE_URL: string) {
  const server = await startServer(
    readSettings(newPlace({ DATABASE_URL, PORT: "0", READ_LINKS: "off" })),
    undefined,
    quiet,
  );
  t.after(server.close);
  return server;
}

/** Debian's PgBouncer in front of a database, with its default settings, of which session mode is one. */
async function startPgBouncer(databaseUrl: string) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const listenPort = await freePort();
  const config = join(scratchFolder(), "pgbouncer.ini");
  const target = `host=${hostname} port=${port || 5432} user=${username} dbname=${pathname.slice(1)}`;
  const lines = [
    "[databases]",
    `gifts = ${target} ${password && `password=${decodeURIComponent(password)}`}`,
    "[pgbouncer]",
    "listen_addr = 127.0.0.1",
    `listen_port = ${listenPort}`,
    "unix_socket_dir =",
    "auth_type = any",
    // It refuses to run as root.
    process.getuid?.() === 0 ? "user = nobody" : "",
  ];
  writeFileSync(config, lines.join("\n") + "\n");
  const pgBouncer = spawn("/usr/sbin/pgbouncer", [config], { stdio: "ignore" });
  await once(pgBouncer, "spawn");
  const url = `postgres://gifts@127.0.0.1:${listenPort}/gifts`;
  await eventually(() => runSql(url, "select 1"));
  return { url, stop: () => void pgBouncer.kill() };
}

it("two servers work behind PgBouncer in session mode, with their deadlines", async (t) => {
  const pgBouncer = await startPgBouncer(await blankPostgres());
  const starting = Promise.all([serveHere(t, pgBouncer.url), serveHere(t, pgBouncer.url)]);
  const [east, west] = await starting.finally(() => t.after(pgBouncer.stop));
  const [ann, bo] = [await Actor.signUp(east.url, "Ann"), await Actor.signUp(west.url, "Bo")];
  await ann.createGroup("Family", [bo]);
  const socket = await listen(t, west.url, bo.token);

  await bo.claim(await ann.addWish("Scarf"));
  await eventually(() => assert.ok(socket.keys.includes(listKey(ann.id))));
  assert.equal((await bo.listOf(ann)).items[0]?.claim?.status, "claimed");
  const { rows } = await east.backend.pool.query("show idle_in_transaction_session_timeout");
  assert.deepEqual(rows, [{ idle_in_transaction_session_timeout: "30s" }]);
});

it("reads go on while more writes wait than the pool has connections", async (t) => {
  const DATABASE_URL = await blankPostgres();
  const { url } = await serveHere(t, DATABASE_URL);
  const ann = await Actor.signUp(url, "Ann");
  const holder = new Client(DATABASE_URL);
  await holder.connect();
  await holder.query("begin; lock table items in share mode");

  const writes = Promise.allSettled(Array.from({ length: 20 }, (_, n) => ann.addWish(`Wish ${n}`)));
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  try {
    await eventually(async () => assert.equal((await runSql(DATABASE_URL, waiting)).length, 6));
    assert.deepEqual((await ann.listOf(ann)).items, []);
    assert.equal((await healthOf(url)).status, 200);
  } finally {
    await holder.end();
  }
  const saved = (await writes).filter(({ status }) => status === "fulfilled").length;
  assert.ok(saved >= 6);
  assert.equal((await ann.listOf(ann)).items.length, saved);
});

it("clients who may have missed a signal are made to reconnect, and so to refetch", async (t) => {
  const DATABASE_URL = await blankPostgres();
  const [east, west] = await Promise.all([serveHere(t, DATABASE_URL), serveHere(t, DATABASE_URL)]);
  const ann = await Actor.signUp(east.url, "Ann");

  await t.test("when their server was not listening, and then they hear again", async (t) => {
    const before = await listen(t, west.url, ann.token);
    await runSql(
      DATABASE_URL,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN%'",
    );
    await eventually(() => assert.equal(before.isConnected(), false));

    const after = await listen(t, west.url, ann.token);
    await ann.addWish("Scarf");
    await eventually(() => assert.ok(after.keys.includes(listKey(ann.id))));
  });

  await t.test("when another server could not send it", async (t) => {
    const socket = await listen(t, west.url, ann.token);
    // A signal to this many is too long for NOTIFY, and goes through the table.
    await runSql(DATABASE_URL, "alter table socket_io_attachments add check (false)");
    const readers = [ann.id, ...Array.from({ length: 300 }, () => randomUUID())];
    east.backend.live.announce(new Map(readers.map((id) => [id, new Set(["me"] as const)])));
    await eventually(() => assert.equal(socket.isConnected(), false));
  });
});
