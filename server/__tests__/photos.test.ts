import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdirSync, readdirSync, utimesSync, writeFileSync } from "node:fs";
import { IncomingMessage, request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { removeAbandonedUploads } from "../middleware/photo-upload";
import { eventually, scratchFolder } from "./faults/rig/scratch";
import { ok, photoForm, refused, send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });
const fetchPhoto = (who, url: string) => send(who, `GET ${url.replace("/api", "")}`);

/** One pixel, under a header that gives another size. */
async function pngClaiming(width: number, height: number, options = {}) {
  const png = await picture(1, 1).png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function wishOfAnn() {
  const [ann, bo, stranger] = await server.people("Ann", "Bo", "Stranger");
  await ann.createGroup("Family", [bo]);
  const wish = await ann.addWish("Mug");
  return { ann, bo, stranger, wish, upload: `PUT /items/${wish.id}/photo` };
}

test("a sideways photo with GPS data is served upright and bare, to those who see the wish", async () => {
  const { ann, bo, stranger, wish, upload } = await wishOfAnn();
  const fromPhone = await picture(4000, 2000)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await ok(ann, upload, photoForm(fromPhone));

  const { body, headers } = await fetchPhoto(bo, photoUrl);
  const { format, width, height, exif, orientation } = await sharp(body).metadata();
  assert.deepEqual([format, width, height, exif, orientation], ["jpeg", 800, 1600, undefined, undefined]);
  assert.deepEqual([headers.get("Content-Type"), headers.get("Cache-Control")], ["image/jpeg", "no-store"]);
  assert.equal((await sharp((await fetchPhoto(bo, `${photoUrl}&size=thumb`)).body).metadata()).width, 192);

  assert.equal((await fetchPhoto(stranger, photoUrl)).status, 404);
  assert.equal((await fetchPhoto(server, photoUrl)).status, 401);
  await ok(ann, `PATCH /items/${wish.id}`, { groupIds: [] });
  assert.equal((await fetchPhoto(bo, photoUrl)).status, 404);
  assert.equal((await ok(ann, `DELETE /items/${wish.id}/photo`)).photoUrl, null);
  assert.equal((await fetchPhoto(ann, photoUrl)).status, 404);
});

test("a bad image gets a message that names the cause, and the wish stays as it was", async () => {
  const { ann, wish, upload } = await wishOfAnn();
  const noise = { type: "gaussian", mean: 128, sigma: 40 } as const;
  const jpeg = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const heavy = await picture(2000, 2000).jpeg().toBuffer();
  for (const [bytes, cause] of [
    [Buffer.alloc(0), /empty/],
    [jpeg.subarray(0, jpeg.length / 2), /damaged or incomplete/],
    [heavy.subarray(0, heavy.length / 2), /damaged or incomplete/],
    [jpeg.subarray(0, 20), /damaged or incomplete/],
    [Buffer.from("A shopping list, not a photo"), /not a JPEG/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /not a JPEG/],
  ] as const) {
    assert.match((await refused("INVALID_INPUT", ann, upload, photoForm(bytes))).details.photo, cause);
  }
  assert.match((await refused("INVALID_INPUT", ann, upload, {})).message, /multipart/);
  assert.deepEqual((await ann.listOf(ann)).items, [{ ...wish, groupIds: null }]);
  assert.ok(
    (await ok(ann, upload, photoForm(await picture(9, 9).png().toBuffer(), "misnamed.jpg"))).photoUrl,
  );
});

test("a huge file and a pixel bomb are refused by name", async () => {
  const { ann, upload } = await wishOfAnn();
  assert.match(
    (await refused("TOO_LARGE", ann, upload, photoForm(Buffer.alloc(21 * 2 ** 20)))).message,
    /20 MB/,
  );

  const bomb = await pngClaiming(60_000, 60_000);
  assert.match((await refused("TOO_LARGE", ann, upload, photoForm(bomb))).message, /100 megapixels/);
});

test("an image that would take too much memory is refused as that, and not as damaged", async () => {
  const { ann, upload } = await wishOfAnn();
  const jpeg = await picture(8, 8).jpeg({ progressive: true }).toBuffer();
  jpeg.writeUInt32BE(9000 * 0x10001, jpeg.indexOf(Buffer.from([0xff, 0xc2])) + 5);
  for (const [bytes, kind] of [
    [await pngClaiming(10_000, 10_000, { progressive: true }), "interlaced PNG of 10000 × 10000"],
    [await pngClaiming(4_000_000, 4), "PNG of 4000000 × 4"],
    [jpeg, "progressive JPEG of 9000 × 9000"],
  ] as const) {
    const { message } = await refused("TOO_LARGE", ann, upload, photoForm(bytes));
    assert.match(message, new RegExp(`^This ${kind} pixels would take too much memory`));
  }
  for (const format of ["gif", "avif"] as const)
    await ok(ann, upload, photoForm(await picture(16, 16).toFormat(format).toBuffer()));
});

test("stalled uploads wait on disk, hold up only their sender, and leave nothing behind", async (t) => {
  const { ann, bo, upload } = await wishOfAnn();
  const waiting = () => readdirSync(join(server.outbox, "../uploads")).length;
  const timers = t.mock.method(IncomingMessage.prototype, "setTimeout");
  const stalled = Array.from({ length: 10 }, () => {
    const sending = request(`${server.serverUrl}/api/me/avatar`, {
      method: "PUT",
      headers: { Authorization: `Bearer ${ann.token}`, "Content-Type": "multipart/form-data; boundary=x" },
    }).on("error", () => {});
    sending.write(
      '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nThe beginning',
    );
    return sending;
  });
  await eventually(() => assert.equal(waiting(), 10));

  const photo = await picture(9, 9).png().toBuffer();
  assert.match(
    (await refused("TOO_MANY_REQUESTS", ann, upload, photoForm(photo))).message,
    /already uploading 10/,
  );
  await ok(bo, "PUT /me/avatar", photoForm(photo));

  const answered = Promise.any(stalled.map((sending) => once(sending, "response")));
  (timers.mock.calls[0]!.this as IncomingMessage).socket.setTimeout(1);
  const [answer] = await answered;
  assert.match(await text(answer), /stalled for 30 seconds/);
  await eventually(() => assert.equal(waiting(), 9));

  for (const sending of stalled) sending.destroy();
  await eventually(() => assert.equal(waiting(), 0));
  await ok(ann, upload, photoForm(photo));
  await eventually(() => assert.equal(waiting(), 0));
});

test("an upload that a crash left behind is removed once it is an hour old", async () => {
  const dataDir = scratchFolder();
  mkdirSync(join(dataDir, "uploads"));
  for (const name of ["old", "recent"]) writeFileSync(join(dataDir, "uploads", name), "");
  utimesSync(join(dataDir, "uploads/old"), 0, 0);
  await removeAbandonedUploads(dataDir);
  assert.deepEqual(readdirSync(join(dataDir, "uploads")), ["recent"]);
});

test("an avatar shows only to those who see its person's list", async () => {
  const { ann, bo, stranger } = await wishOfAnn();
  const { avatarUrl } = await ok(ann, "PUT /me/avatar", photoForm(await picture(50, 50).webp().toBuffer()));
  assert.equal((await bo.listOf(ann)).owner.avatarUrl, avatarUrl);
  assert.deepEqual(
    [(await fetchPhoto(bo, avatarUrl)).status, (await fetchPhoto(stranger, avatarUrl)).status],
    [200, 404],
  );
  assert.equal((await ok(ann, "DELETE /me/avatar")).avatarUrl, null);
});
