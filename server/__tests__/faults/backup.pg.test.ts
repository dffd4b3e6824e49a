import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { it } from "node:test";
import { Client } from "pg";
import { Actor } from "@/scripts/lib/actor";
import { runSql } from "@/scripts/lib/scratch-database";
import { restoreBackup, writeBackup } from "@/server/db/backup";
import { openDatabase } from "@/server/db/open";
import { blankPostgres } from "./rig/databases";
import { assertFamilyIsWhole, contentsOf, settleFamily } from "./rig/family";
import { eventually, quiet, scratchFolder } from "./rig/scratch";
import {
  Command,
  initializedPlace,
  locationOf,
  newPlace,
  serve,
  serveInProcess,
  type Place,
} from "./rig/server-process";

const onPostgres = async (): Promise<Place> => newPlace({ DATABASE_URL: await blankPostgres() });

async function backUp(place: Place): Promise<string> {
  const file = join(scratchFolder(), "family.backup");
  await writeBackup(locationOf(place), file, quiet);
  return file;
}

/** Holds a backup up at the users, which come last, until the returned client ends. */
async function lockUsers({ DATABASE_URL }: Place): Promise<Client> {
  const client = new Client(DATABASE_URL);
  await client.connect();
  await client.query("begin; lock table users");
  return client;
}

const WAITING = "from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
const untilHeldUp = ({ DATABASE_URL }: Place): Promise<void> =>
  eventually(async () => assert.equal((await runSql(DATABASE_URL, `select ${WAITING}`)).length, 1));

it("moves a family from a running PostgreSQL to the embedded database and back", async (t) => {
  const [first, embedded, second] = [await onPostgres(), await initializedPlace(), await onPostgres()];
  await settleFamily((await serve(t, first)).url);
  const original = await backUp(first);

  await restoreBackup(locationOf(embedded), original, quiet);
  // A database that a server has set up, and nobody has used, counts as empty.
  await (await openDatabase(locationOf(second), quiet)).close();
  await restoreBackup(locationOf(second), await backUp(embedded), quiet);

  assert.deepEqual(contentsOf(await backUp(second)), contentsOf(original));
  await assertFamilyIsWhole(await serveInProcess(t, second));
  await assertFamilyIsWhole(await serveInProcess(t, embedded));
});

it("leaves out what is written while the backup runs", async (t) => {
  const place = await onPostgres();
  const server = await serve(t, place);
  await Actor.signUp(server.url, "Ann");
  await server.stop();
  const before = contentsOf(await backUp(place));

  const writer = await lockUsers(place);
  const during = backUp(place);
  await untilHeldUp(place);
  await writer.query("update users set email = 'later@example.test'; commit");
  await writer.end();

  assert.deepEqual(contentsOf(await during), before);
});

it("keeps the earlier file when a backup fails half-way", async () => {
  const place = await onPostgres();
  await (await openDatabase(locationOf(place), quiet)).close();
  const folder = scratchFolder();
  const file = join(folder, "family.backup");
  writeFileSync(file, "the good backup");

  const holder = await lockUsers(place);
  const failed = assert.rejects(writeBackup(locationOf(place), file, quiet), /Cannot back up/);
  await untilHeldUp(place);
  await runSql(place.DATABASE_URL, `select pg_terminate_backend(pid) ${WAITING}`);
  await failed.finally(() => holder.end());

  assert.equal(readFileSync(file, "utf8"), "the good backup");
  assert.deepEqual(readdirSync(folder), ["family.backup"]);
});

it("leaves no unfinished file after Ctrl+C, and clears up after a backup that was killed", async (t) => {
  const place = await onPostgres();
  await (await openDatabase(locationOf(place), quiet)).close();
  const folder = scratchFolder();
  writeFileSync(join(folder, "family.backup.0123abcd.unfinished"), "killed");
  writeFileSync(join(folder, "other.backup.0123abcd.unfinished"), "not ours");

  const holder = await lockUsers(place);
  t.after(() => holder.end());
  const backup = new Command(t, place, ["backup", join(folder, "family.backup")]);
  await untilHeldUp(place);
  assert.equal(readdirSync(folder).length, 2);
  assert.equal((await backup.stop("SIGINT")).exitCode, 130);
  assert.deepEqual(readdirSync(folder), ["other.backup.0123abcd.unfinished"]);
});
