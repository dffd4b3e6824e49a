import assert from "node:assert/strict";
import { test } from "node:test";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { ok, photoForm, refused, send } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer();
const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });
const fetchPhoto = (who, url: string) => send(who, `GET ${url.replace("/api", "")}`);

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
  for (const [bytes, cause] of [
    [Buffer.alloc(0), /empty/],
    [jpeg.subarray(0, jpeg.length / 2), /damaged or incomplete/],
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

  const bomb = await picture(1, 1).png().toBuffer();
  bomb.writeUInt32BE(60_000, 16);
  bomb.writeUInt32BE(60_000, 20);
  bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);
  assert.match((await refused("TOO_LARGE", ann, upload, photoForm(bomb))).message, /100 megapixels/);
});

test("an avatar needs the same sight as its person's list", async () => {
  const { ann, bo, stranger } = await wishOfAnn();
  const { avatarUrl } = await ok(ann, "PUT /me/avatar", photoForm(await picture(50, 50).webp().toBuffer()));
  assert.equal((await bo.listOf(ann)).owner.avatarUrl, avatarUrl);
  assert.deepEqual(
    [(await fetchPhoto(bo, avatarUrl)).status, (await fetchPhoto(stranger, avatarUrl)).status],
    [200, 404],
  );
  assert.equal((await ok(ann, "DELETE /me/avatar")).avatarUrl, null);
});
