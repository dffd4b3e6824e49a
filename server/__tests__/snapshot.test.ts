import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { it } from "node:test";
import sharp from "sharp";
import { withSnapshot } from "../db/backup/snapshot";
import { sweepDeleted } from "../db/sweep";
import { eventually } from "./faults/rig/scratch";
import { ok, photoForm } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer();

const square = (background: string): Promise<Buffer> =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();

it("a snapshot holds its moment, photos too, whatever is changed and erased before it is read", async () => {
  const { pool, db } = server.backend;
  async function linesAround(meanwhile: () => Promise<void>): Promise<string[]> {
    let read = "";
    await withSnapshot(
      { pool, kind: process.env.TEST_DATABASE_URL ? "postgres" : "memory" },
      async (lines) => {
        await meanwhile();
        read = await text(lines);
      },
    );
    return read.split("\n").slice(1);
  }
  const [ann, bo] = await server.people("Ann", "Bo");
  await ann.createGroup("Family", [bo]);
  const [scarf, teapot] = [await ann.addWish("Scarf"), await ann.addWish("Teapot")];
  await ann.setPhoto(scarf, await square("teal"));
  await ann.setPhoto(teapot, await square("navy"));
  await ok(bo, "PUT /me/avatar", photoForm(await square("olive")));

  const undisturbed = await linesAround(async () => {});
  const disturbed = await linesAround(async () => {
    await bo.claim(scarf);
    await ann.setPhoto(scarf, await square("red"));
    await ok(ann, `DELETE /items/${teapot.id}`);
    await ok(bo, "DELETE /me/avatar");
    await assert.rejects(pool.query("select 1 / 0"));
    await sweepDeleted(db);
    await pool.query("vacuum items, photos");
  });
  assert.deepEqual(disturbed, undisturbed);
  assert.equal(disturbed.filter((line) => line.includes("\\\\xffd8")).length, 3);

  await sweepDeleted(db);
  await eventually(async () => assert.equal((await pool.query("select from photos")).rowCount, 1));
});
