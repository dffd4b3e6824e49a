import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import { version } from "@/package.json";
import { restoreBackup, writeBackup } from "@/server/db/backup";
import { SetupError } from "@/server/lib/setup-error";
import { assertFamilyIsWhole, contentsOf, settleFamily } from "./rig/family";
import { quiet, scratchFolder } from "./rig/scratch";
import { Command, locationOf, initializedPlace, newPlace, serve, serveInProcess } from "./rig/server-process";

const FIXTURES = fileURLToPath(new URL("fixtures", import.meta.url));
const THIS_RELEASE = `${version}.backup`;
const GOOD = join(FIXTURES, THIS_RELEASE);

const problem = (message: RegExp) => (error: Error) => {
  assert.match(error.message, message);
  return error instanceof SetupError;
};

function fileHolding(bytes: Buffer | string): string {
  const file = join(scratchFolder(), "family.backup");
  writeFileSync(file, bytes);
  return file;
}

const edited = (edit: (text: string) => string): string =>
  fileHolding(gzipSync(edit(gunzipSync(readFileSync(GOOD)).toString())));

it("gift-list backup and restore move a family to another folder", async (t) => {
  const [from, to] = [await initializedPlace(), newPlace()];
  const [file, again] = [join(scratchFolder(), "first"), join(scratchFolder(), "second")];
  const server = await serve(t, from);
  await settleFamily(server.url);
  await server.stop();

  assert.equal((await new Command(t, from, ["backup", file]).ended).exitCode, 0);
  assert.equal(statSync(file).mode & 0o777, 0o600);
  assert.equal((await new Command(t, to, ["restore", file]).ended).exitCode, 0);

  await assert.rejects(restoreBackup(locationOf(to), file, quiet), problem(/not empty/));
  await writeBackup(locationOf(to), again, quiet);
  assert.deepEqual(contentsOf(again), contentsOf(file));
  await assertFamilyIsWhole((await serve(t, to)).url);
});

for (const name of new Set([
  THIS_RELEASE,
  ...readdirSync(FIXTURES).filter((file) => file.endsWith(".backup")),
]))
  it(`restores ${name}`, async (t) => {
    const place = await initializedPlace();
    await restoreBackup(locationOf(place), join(FIXTURES, name), quiet);
    await assertFamilyIsWhole(await serveInProcess(t, place));
  });

describe("a file that cannot be restored", () => {
  const unreadable: [string, () => string, RegExp][] = [
    ["missing", () => join(scratchFolder(), "missing"), /no such file/],
    ["empty", () => fileHolding(""), /not a Gift List backup/],
    ["plain text", () => fileHolding("Dear Santa\n"), /not a Gift List backup/],
    ["another program's", () => fileHolding(gzipSync('{"format":"other"}\n')), /not a Gift List backup/],
    [
      "of a later format",
      () => edited((text) => text.replace('"version":1', '"version":2')),
      /newer release/,
    ],
    ["of a later schema", () => edited((text) => text.replace("]}", ",9999999999999]}")), /newer release/],
  ];
  for (const [what, makeFile, message] of unreadable)
    it(`is refused before a database is made: ${what}`, async () => {
      const place = newPlace();
      await assert.rejects(restoreBackup(locationOf(place), makeFile(), quiet), problem(message));
      assert.deepEqual(readdirSync(place.DATA_DIR), []);
    });

  it("leaves the database as it was when the fault shows half-way", async () => {
    const location = locationOf(await initializedPlace());
    const bytes = readFileSync(GOOD);
    const damaged: [string, RegExp][] = [
      [fileHolding(bytes.subarray(0, bytes.length * 0.8)), /damaged or cut short/],
      [edited((text) => text.replace('{"end":true}\n', "")), /damaged or cut short/],
      [edited((text) => text.replace(/.*"ann@example.test".*\n/, "")), /foreign key/],
    ];
    for (const [file, message] of damaged)
      await assert.rejects(restoreBackup(location, file, quiet), problem(message));
    await assert.doesNotReject(restoreBackup(location, GOOD, quiet));
  });
});

it("a folder without a database does not replace a good backup", async () => {
  const place = newPlace();
  const file = fileHolding("the good backup");
  await assert.rejects(writeBackup(locationOf(place), file, quiet), problem(/no Gift List database/));
  assert.equal(readFileSync(file, "utf8"), "the good backup");
  assert.deepEqual(readdirSync(place.DATA_DIR), []);
});
