import assert from "node:assert/strict";
import { mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { it } from "node:test";
import { Actor } from "@/scripts/lib/actor";
import { openDatabase } from "@/server/db/open";
import { quiet, scratchFolder } from "./rig/scratch";
import { Command, locationOf, initializedPlace, newPlace, serve, type Outcome } from "./rig/server-process";

function assertRefused({ exitCode, output }: Outcome, message: RegExp): void {
  assert.equal(exitCode, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
}

it("a server keeps its folder to itself", async (t) => {
  const place = newPlace();
  const { url } = await serve(t, place);

  await t.test("a second server is refused, and the first carries on", async (t) => {
    assertRefused(await new Command(t, place).ended, /Another Gift List is already using .*DATA_DIR/);
    assert.equal((await (await Actor.signUp(url, "Ann")).addWish("Scarf")).title, "Scarf");
  });

  await t.test("other users can read none of it", () => {
    const paths = readdirSync(place.DATA_DIR, { recursive: true, encoding: "utf8" });
    const exposed = paths.filter((path) => statSync(join(place.DATA_DIR, path)).mode & 0o077);
    assert.ok(paths.length > 100);
    assert.deepEqual(exposed, []);
  });
});

it("a folder of another PostgreSQL version is refused, with the way across", async (t) => {
  const place = newPlace();
  const cluster = join(place.DATA_DIR, "database/cluster");
  mkdirSync(cluster, { recursive: true });
  writeFileSync(join(cluster, "PG_VERSION"), "17\n");
  assertRefused(await new Command(t, place).ended, /files of PostgreSQL 17.*gift-list backup/);
});

it("a database that a newer release has migrated is refused", async (t) => {
  const place = await initializedPlace();
  const { pool, close } = await openDatabase(locationOf(place), quiet);
  await pool.query("insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9999999999999)");
  await close();
  assertRefused(await new Command(t, place).ended, /newer release/);
});

it("a DATA_DIR that cannot be made is refused", async (t) => {
  const file = join(scratchFolder(), "file");
  writeFileSync(file, "");
  assertRefused(await new Command(t, { DATA_DIR: file }).ended, /Cannot open the database in .*DATA_DIR/);
});
