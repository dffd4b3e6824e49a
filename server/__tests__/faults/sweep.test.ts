import assert from "node:assert/strict";
import { it } from "node:test";
import sharp from "sharp";
import { addItems } from "../support/crowd";
import { ok, photoForm, send } from "../support/http";
import { useTestServer } from "../support/server";
import { eventually } from "./rig/scratch";

const server = useTestServer();

const LEFT = `select (select count(*) from items)::int as items, (select count(*) from photos)::int as photos,
  (select count(*) from deleted_people)::int as people`;

it("a deleted list is out of reach before it is swept up, and a sweep that failed is taken up again", async () => {
  const { pool } = server.backend;
  const [ann, bo] = await server.people("Ann", "Bo");
  const kit = await ann.addChild("Kit");
  const group = await ann.createGroup("Family", [bo]);
  const picture = await sharp({ create: { width: 4, height: 4, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  const [kite, drum] = [await ann.addWish("Kite", kit), await ann.addWish("Drum", kit)];
  const idea = await bo.addIdea("Yo-yo", kit);
  for (const wish of [kite, drum, await ann.addWish("Kept")]) await ann.setPhoto(wish, picture);
  await ok(bo, "PUT /me/avatar", photoForm(picture));
  await bo.claim(kite);
  await addItems(pool, kit.id, 300);

  // As after a crash: the deletion is committed, and the sweep stopped half-way.
  await pool.query(`
    create function refuse() returns trigger language plpgsql as $$ begin raise 'Not now'; end $$;
    create trigger held before delete on items execute function refuse()`);
  await ok(ann, `DELETE /children/${kit.id}`);
  const news = async () => [await ok(bo, "GET /notices"), await ok(bo, `GET /groups/${group.id}/activity`)];
  const beforeSweep = await news();
  assert.doesNotMatch(JSON.stringify(beforeSweep), new RegExp(`Drum|${kit.id}`));
  assert.deepEqual((await ok(bo, "GET /claims")).claims, []);
  for (const who of [ann, bo]) {
    const answers = [
      await send(who, `GET /lists/${kit.id}`),
      await send(who, `GET /items/${kite.id}/photo`),
      await send(who, `POST /items/${drum.id}/claim`, { anonymous: false }),
      await send(who, `PATCH /items/${idea.id}`, { title: "Top" }),
    ];
    assert.deepEqual(
      answers.map(({ status }) => status),
      [404, 404, 404, 404],
    );
  }
  assert.deepEqual((await pool.query(LEFT)).rows, [{ items: 304, photos: 4, people: 1 }]);

  await pool.query("drop trigger held on items");
  await eventually(async () =>
    assert.deepEqual((await pool.query(LEFT)).rows, [{ items: 1, photos: 2, people: 0 }]),
  );
  assert.deepEqual(await news(), beforeSweep);
});
