import assert from "node:assert/strict";
import { describe, it, type TestContext } from "node:test";
import sharp from "sharp";
import { UNREAD } from "../shop-pages/unread";
import { ok, send } from "./support/http";
import { startTestServer } from "./support/server";
import { useSharedServer } from "./support/shared-server";
import { KETTLE, startShop } from "./support/shop";

const server = useSharedServer();
const preview = (who, url: string) => ok(who, "POST /link-previews", { url });
const fill = (who, { id }, details) => ok(who, `PUT /items/${id}/link-details`, details);

async function scene(t: TestContext, on = server) {
  const [shop, [ann, bo]] = await Promise.all([startShop(), on.people("Ann", "Bo")]);
  t.after(shop.close);
  const url = `${shop.url}/blue-kettle`;
  return { shop, ann, bo, url, details: { url, ...KETTLE, imageUrl: `${shop.url}/photo.png` } };
}

describe("a preview", () => {
  it("gives title, price and photo after up to five redirects, and tells the shop nothing", async (t) => {
    const { shop, ann } = await scene(t);
    assert.deepEqual(await preview(ann, `${shop.url}/?as=redirect&hops=5`), {
      ...KETTLE,
      price: { amount: 34.5, currency: "GBP" },
      imageUrl: `${shop.url}/photo.png`,
    });
    const sent = new Set(shop.requests.flatMap(({ headers }) => Object.keys(headers)));
    assert.deepEqual([...sent].sort(), ["accept", "accept-encoding", "connection", "host", "user-agent"]);
  });

  it("is empty, and alike, whatever keeps the page from being read", async (t) => {
    const { shop, ann, bo } = await scene(t);
    // Both run into a deadline, so they run beside the rest.
    const endless = Promise.all([preview(bo, `${shop.url}/?as=drip`), preview(bo, `${shop.url}/?as=maze`)]);
    for (const as of ["refusal", "robot-check", "flood", "packed-flood", "photo.png", "redirect&hops=6"])
      assert.deepEqual(await preview(ann, `${shop.url}/?as=${as}`), UNREAD, as);
    assert.deepEqual(await endless, [UNREAD, UNREAD]);
    assert.equal((await preview(ann, shop.url)).title, KETTLE.title);
  });

  it("checks a redirect like the link itself", async (t) => {
    const { shop, ann } = await scene(t);
    const byName = `http://localhost:${shop.port}/kettle`;
    assert.deepEqual(await preview(ann, byName), UNREAD);
    assert.deepEqual(await preview(ann, `${shop.url}/?as=redirect&to=${encodeURIComponent(byName)}`), UNREAD);
    assert.equal(shop.requests.length, 1);
  });

  it("needs a session and a link, and is the only route that fetches a page", async (t) => {
    const { shop, ann, url } = await scene(t);
    assert.equal((await send(server, "POST /link-previews", { url })).status, 401);
    for (const bad of ["", "any colour", "javascript:alert(1)", 7])
      assert.equal((await send(ann, "POST /link-previews", { url: bad })).status, 400);
    await fill(ann, await ann.addWish({ title: "Kettle", url }), { url });
    assert.equal(shop.requests.length, 0);
  });

  it("refuses one person's fifth at once, and holds up nobody else", async (t) => {
    const { shop, ann, bo, url } = await scene(t);
    const waiting = Promise.all([1, 2, 3, 4].map(() => preview(ann, `${url}?as=slow`)));
    await shop.holds(4);
    assert.equal((await send(ann, "POST /link-previews", { url })).status, 429);
    assert.equal((await preview(bo, url)).title, KETTLE.title);
    shop.release();
    await waiting;
    assert.equal((await preview(ann, url)).title, KETTLE.title);
  });

  it("is limited in rate", async (t) => {
    const strict = await startTestServer({ RATE_LIMIT_SCALE: "0.01" });
    t.after(strict.close);
    const { shop, ann, url } = await scene(t, strict);
    for (let count = 0; count < 4; count++) await preview(ann, url);
    assert.equal((await send(ann, "POST /link-previews", { url })).status, 429);
    assert.equal(shop.requests.length, 4);
  });

  it("fetches nothing with READ_LINKS=off", async (t) => {
    const closed = await startTestServer({ READ_LINKS: "off" });
    t.after(closed.close);
    const { shop, ann, url, details } = await scene(t, closed);
    assert.deepEqual(await preview(ann, url), UNREAD);
    assert.equal((await fill(ann, await ann.addWish({ title: "Kettle", url }), details)).photoUrl, null);
    assert.equal(shop.requests.length, 0);
  });
});

describe("a link's details", () => {
  it("fill a wish or an idea once, with a re-encoded photo and the same link", async (t) => {
    const { shop, ann, bo, url, details } = await scene(t);
    await ann.createGroup("Family", [bo]);
    const text = { title: "Blue kettle", url };
    for (const item of [await ann.addWish(text), await ann.addIdea(text, bo)]) {
      const filled = await fill(ann, item, details);
      assert.deepEqual([filled.title, filled.priceText, filled.url], [KETTLE.title, KETTLE.priceText, url]);
      const { body } = await send(ann, `GET ${filled.photoUrl.replace("/api", "")}`);
      assert.equal((await sharp(body).metadata()).format, "jpeg");
      assert.deepEqual(await fill(ann, item, details), filled);
    }
    assert.equal(shop.requests.length, 2);
  });

  it("leave what was entered while the photo was on its way", async (t) => {
    const { shop, ann, url, details } = await scene(t);
    const wish = await ann.addWish({ title: "Blue kettle", url });
    const filling = fill(ann, wish, { ...details, imageUrl: `${shop.url}/?as=slow-photo` });
    await shop.holds(1);
    await ok(ann, `PATCH /items/${wish.id}`, { title: "The red one", priceText: "£20" });
    const own = sharp({ create: { width: 9, height: 9, channels: 3, background: "red" } });
    const edited = await ann.setPhoto(wish, await own.png().toBuffer());
    shop.release();
    assert.deepEqual(await filling, edited);
  });

  it("look the same to the owner whether or not the wish is claimed", async (t) => {
    const { ann, bo, url, details } = await scene(t);
    await ann.createGroup("Family", [bo]);
    const { heard } = await server.listen(ann);
    const seen: unknown[] = [];
    for (const isClaimed of [false, true]) {
      const wish = await ann.addWish({ title: "Blue kettle", url });
      if (isClaimed) await bo.claim(wish);
      await heard();
      const { id, photoUrl, position, createdAt, updatedAt, ...rest } = await fill(ann, wish, details);
      seen.push([rest, await heard(), await ok(ann, "GET /notices")]);
    }
    assert.deepEqual(seen[0], seen[1]);
    assert.equal((await ok(bo, "GET /notices")).notices[0].kind, "claimed_item_changed");
  });

  it("leave a wish whose link has changed", async (t) => {
    const { ann, url, details } = await scene(t);
    const wish = await ann.addWish({ title: "Blue kettle", url: `${url}?size=2` });
    assert.deepEqual(await fill(ann, wish, details), wish);
  });

  it("go without a photo that is refused, broken or a tracking pixel", async (t) => {
    const { shop, ann, url, details } = await scene(t);
    const wish = await ann.addWish({ title: "Blue kettle", url });
    for (const as of ["refusal", "broken.png", "pixel.png"]) {
      const { title, photoUrl } = await fill(ann, wish, { ...details, imageUrl: `${shop.url}/?as=${as}` });
      assert.deepEqual([title, photoUrl], [KETTLE.title, null]);
    }
  });
});
