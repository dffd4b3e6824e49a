/** What an earlier release wrote must open whole after every migration since. */
import assert from "node:assert/strict";
import { join } from "node:path";
import { it } from "node:test";
import { restoreBackup, writeBackup } from "@/server/db/backup";
import { readBackup } from "@/server/db/backup/read";
import { openDatabase } from "@/server/db/open";
import { assertFamilyIsWhole } from "./rig/family";
import { assertYearIsWhole } from "./rig/history";
import { filesOf, storedReleases, unpackFolder } from "./rig/releases";
import { quiet, scratchFolder } from "./rig/scratch";
import { initializedPlace, locationOf, newPlace, serve, type Place } from "./rig/server-process";

type Row = Record<string, string | null>;

/** What a claim held about its one giver, with each column's name in `claim_shares`. */
const MOVED_TO_SHARES = {
  claimer_id: "giver_id",
  anonymous: "anonymous",
  status: "status",
  changed: "changed",
  kept_title: "kept_title",
  kept_recipient: "kept_recipient",
  seq: "seq",
};

/**
 * Every stored value must survive as it was. A migration that moves or rewrites some on purpose names the
 * table or `table.column` here, and checks the result below or in `assertYearIsWhole`.
 */
const REWRITTEN = new Set([
  "children.birthday",
  "notices.message",
  ...Object.keys(MOVED_TO_SHARES).map((name) => `claims.${name}`),
]);

async function tablesIn(backup: string) {
  const tables = new Map<string, { columns: string[]; rows: Row[] }>();
  await readBackup(backup, async ({ entries }) => {
    let current;
    for await (const entry of entries) {
      if ("table" in entry) tables.set(entry.table, (current = { columns: entry.columns, rows: [] }));
      else if (Array.isArray(entry))
        current.rows.push(Object.fromEntries(current.columns.map((name, at) => [name, entry[at]])));
    }
  });
  return tables;
}

async function assertNoValueLost(oldBackup: string, place: Place) {
  const newBackup = join(scratchFolder(), "upgraded.backup");
  await writeBackup(locationOf(place), newBackup, quiet);
  const [before, after] = [await tablesIn(oldBackup), await tablesIn(newBackup)];

  for (const [table, { columns, rows }] of before) {
    if (REWRITTEN.has(table)) continue;
    const kept = columns.filter((column) => !REWRITTEN.has(`${table}.${column}`));
    const valuesOf = (all: Row[] = []) =>
      all.map((row) => JSON.stringify(kept.map((name) => row[name]))).sort();
    assert.deepEqual({ [table]: valuesOf(after.get(table)?.rows) }, { [table]: valuesOf(rows) });
  }

  const giversIn = (rows: Row[], columns: string[]) =>
    rows.map((row) => ["item_id", "created_at", ...columns].map((name) => row[name]).join()).sort();
  assert.deepEqual(
    giversIn(after.get("claim_shares")!.rows, Object.values(MOVED_TO_SHARES)),
    giversIn(before.get("claims")!.rows, Object.keys(MOVED_TO_SHARES)),
  );

  // Notices expire, so they are checked here, before a server tidies up.
  const [oldNotices, notices] = [before, after].map((tables) => tables.get("notices")!.rows);
  const messagesOf = (rows: Row[]) => rows.flatMap(({ kind, message }) => (kind === "nudged" ? [] : message));
  assert.deepEqual(messagesOf(notices).sort(), messagesOf(oldNotices).sort());
  const nudges = notices.filter(({ kind }) => kind === "nudged");
  assert.equal(
    nudges.find(({ sender_id }) => sender_id)?.message,
    "Fay would love more ideas on your wish list.",
  );
  assert.doesNotMatch(JSON.stringify(nudges), /Hal/);
}

for (const version of storedReleases()) {
  const { archive, backup } = filesOf(version);
  const ways = {
    "data folder": async () => {
      const place = newPlace();
      unpackFolder(archive, place.DATA_DIR);
      await (await openDatabase(locationOf(place), quiet)).close();
      return place;
    },
    backup: async () => {
      const place = await initializedPlace();
      await restoreBackup(locationOf(place), backup, quiet);
      return place;
    },
  };
  for (const [what, upgrade] of Object.entries(ways))
    it(`opens the ${what} of ${version} whole`, async (t) => {
      const place = await upgrade();
      await assertNoValueLost(backup, place);
      const { url } = await serve(t, place);
      await assertFamilyIsWhole(url);
      await assertYearIsWhole(url);
    });
}
