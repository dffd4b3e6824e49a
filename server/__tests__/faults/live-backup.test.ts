import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { chownSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { it } from "node:test";
import sharp from "sharp";
import { Actor } from "@/scripts/lib/actor";
import { askRunningServer } from "@/server/commands/control-socket";
import { restoreBackup, saveBackup } from "@/server/db/backup";
import { copyBlankDatabase } from "../support/blank-folder";
import { ok } from "../support/http";
import { assertFamilyIsWhole, settleFamily } from "./rig/family";
import { quiet, scratchFolder } from "./rig/scratch";
import { Command, initializedPlace, locationOf, serve, serveInProcess } from "./rig/server-process";

const raw = { width: 1000, height: 1000, channels: 3 } as const;
const noise = (): Promise<Buffer> => sharp(randomBytes(3e6), { raw }).jpeg().toBuffer();

it("the embedded database is backed up while its server runs", async (t) => {
  const place = { DATA_DIR: join(scratchFolder(), "too long for the path of a socket ".repeat(4).trim()) };
  mkdirSync(place.DATA_DIR);
  await copyBlankDatabase(place.DATA_DIR);
  const server = await serve(t, place);
  await settleFamily(server.url);
  const eve = await Actor.signUp(server.url, "Eve");
  // More than the buffers between the two processes hold.
  const picture = await noise();
  for (const title of ["One", "Two", "Three", "Four"]) await eve.setPhoto(await eve.addWish(title), picture);
  const folder = scratchFolder();
  const file = join(folder, "family.backup");

  await t.test("through a socket that only its owner can open", () => {
    assert.equal(statSync(join(place.DATA_DIR, "database/control.sock")).mode & 0o777, 0o600);
  });

  await t.test("a backup taken under writes restores whole", async (t) => {
    const fay = await Actor.signUp(server.url, "Fay");
    const states: string[][] = [];
    const titles = async (serverUrl: string): Promise<string[]> =>
      (await ok({ serverUrl, token: fay.token }, `GET /lists/${fay.id}`)).items.map(({ title }) => title);
    const counter = await fay.addWish("Round 0");
    let isOver = false;
    const backup = new Command(t, place, ["backup", file]).ended.finally(() => (isOver = true));
    for (let round = 1; !isOver; round++) {
      const { id, title } = await fay.addWish(`Wish ${round}`);
      await fay.call("PATCH", `/items/${counter.id}`, { title: `Round ${round}` });
      await fay.call("DELETE", `/items/${id}`);
      states.push([`Round ${round - 1}`, title], [`Round ${round}`, title], [`Round ${round}`]);
    }
    assert.deepEqual(await backup, { exitCode: 0, output: `Backed up to ${file}\n` });
    assert.equal(statSync(file).mode & 0o777, 0o600);

    const elsewhere = await initializedPlace();
    await restoreBackup(locationOf(elsewhere), file, quiet);
    const url = await serveInProcess(t, elsewhere);
    await assertFamilyIsWhole(url);
    assert.ok(states.map(String).includes(String(await titles(url))));
    for (const { id } of (await eve.listOf(eve)).items) {
      const line = `GET /items/${id}/photo`;
      assert.deepEqual(await ok({ serverUrl: url, token: eve.token }, line), await ok(eve, line));
    }
  });

  await t.test("stuck readers hold up nobody, and a crash leaves them the earlier file", async () => {
    // More of them than the pool has connections.
    const stuck = await Promise.all(
      Array.from({ length: 9 }, () => askRunningServer(locationOf(place), "backup")),
    );
    assert.equal((await eve.addWish("Five")).title, "Five");
    await server.stop("SIGKILL");

    writeFileSync(file, "the good backup");
    for (const reply of stuck)
      await assert.rejects(
        saveBackup(file, (save) => save(reply!)),
        /Cannot back up/,
      );
    assert.equal(readFileSync(file, "utf8"), "the good backup");
    assert.deepEqual(readdirSync(folder), ["family.backup"]);
  });

  await t.test("the socket of a crashed server is passed over, and replaced by the next", async (t) => {
    assert.equal(await askRunningServer(locationOf(place), "backup"), undefined);
    const next = await serve(t, place);
    const stuck = await askRunningServer(locationOf(place), "backup");
    assert.ok(stuck);
    assert.equal((await next.stop()).exitCode, 0);
    stuck.destroy();
  });

  await t.test(
    "root does not open another user's database itself",
    { skip: process.getuid?.() !== 0 },
    async (t) => {
      chownSync(join(place.DATA_DIR, "database"), 65534, 65534);
      const { output } = await new Command(t, place, ["backup", file]).ended;
      assert.match(output, /belongs to another user/);
    },
  );
});
