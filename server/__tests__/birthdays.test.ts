import assert from "node:assert/strict";
import { test } from "node:test";
import { calendarDate } from "@shared/occurrences";
import { addMonths } from "date-fns/addMonths";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();
const eventsOf = async (who) => (await ok(who, "GET /events")).events;
const linesOf = async (who) =>
  (await eventsOf(who)).map(({ groupName, title, date }) => `${groupName}: ${title} ${date}`);

test("a shared birthday is an event without its year in every group, later ones too, and goes on leaving", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const family = await bo.createGroup("Family", [ann]);
  const live = await server.listen(bo);
  const me = await ok(ann, "PATCH /me", { birthday: "1984-03-14" });
  assert.deepEqual([me.birthday, me.shareBirthday], ["1984-03-14", false]);
  assert.deepEqual([await eventsOf(bo), await live.heard()], [[], []]);

  await ok(ann, "PATCH /me", { shareBirthday: true });
  assert.ok((await live.heard()).flat().includes("events"));
  await bo.createGroup("Work", [ann]);
  await ann.createGroup("Choir", [bo]);
  assert.deepEqual(
    await linesOf(bo),
    ["Family", "Work", "Choir"].map((name) => `${name}: Ann's birthday 1904-03-14`),
  );
  const { nextEvent } = (await ok(bo, "GET /groups")).groups[0];
  assert.deepEqual(
    [nextEvent.personId, nextEvent.yearly, nextEvent.nextDate.slice(5)],
    [ann.id, true, "03-14"],
  );

  await live.heard();
  await ok(ann, "PATCH /me", { birthday: "1985-03-14" });
  assert.deepEqual(await live.heard(), [], "a new year changes nothing for others");
  await ok(ann, `DELETE /groups/${family.id}/members/${ann.id}`);
  assert.equal((await eventsOf(bo)).length, 2);
  await ok(ann, "PATCH /me", { shareBirthday: false });
  assert.deepEqual(await eventsOf(bo), []);
});

test("its event keeps its id through a new date or name, and is changed only on the profile", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await bo.createGroup("Family", [ann]);
  await ok(ann, "PATCH /me", { birthday: "14 March", shareBirthday: true });
  const [{ id, canEdit, fromProfile }] = await eventsOf(bo);
  assert.deepEqual([canEdit, fromProfile], [false, true]);
  await refused("FORBIDDEN", bo, `PATCH /events/${id}`, { title: "Party" });
  await refused("FORBIDDEN", ann, `DELETE /events/${id}`);

  await ok(ann, "PATCH /me", { birthday: "29 Feb" });
  await ok(ann, "PATCH /me", { displayName: "Annie" });
  assert.deepEqual(
    [await linesOf(bo), (await eventsOf(bo))[0].id],
    [["Family: Annie's birthday 1904-02-29"], id],
  );
  assert.equal((await ok(ann, "PATCH /me", { birthday: null })).shareBirthday, false);
  assert.deepEqual(await eventsOf(bo), []);
});

test("a child's birthday is shared when a parent says so, in the child's groups alone", async () => {
  const [pat, bo] = await server.people("Pat", "Bo");
  const [family, work] = [await pat.createGroup("Family", [bo]), await pat.createGroup("Work", [bo])];
  const kit = await pat.addChild({ name: "Kit", birthday: "2015-12-09", groupIds: [family.id] });
  assert.deepEqual([kit.shareBirthday, await eventsOf(bo)], [false, []]);
  await refused("FORBIDDEN", bo, `PATCH /children/${kit.id}`, { shareBirthday: true });
  await ok(pat, `PATCH /children/${kit.id}`, { shareBirthday: true });
  await pat.addChild({ name: "Lou", birthday: "1 May", shareBirthday: true, groupIds: [family.id] });
  assert.deepEqual(await linesOf(bo), [
    "Family: Lou's birthday 1904-05-01",
    "Family: Kit's birthday 1904-12-09",
  ]);

  await ok(pat, `PATCH /children/${kit.id}`, { name: "Kitty", groupIds: [work.id] });
  assert.equal((await linesOf(bo))[1], "Work: Kitty's birthday 1904-12-09");
  await ok(pat, `DELETE /children/${kit.id}`);
  assert.equal((await eventsOf(bo)).length, 1);
});

test("a birthday years ahead is refused with the cause, and a due date is fine", async () => {
  const [pat] = await server.people("Pat");
  const inMonths = (months) => calendarDate(addMonths(new Date(), months));
  const { details } = await refused("INVALID_INPUT", pat, "POST /children", {
    name: "Kit",
    birthday: inMonths(13),
  });
  assert.match(details.birthday, /more than a year from now/);
  await refused("INVALID_INPUT", pat, "PATCH /me", { birthday: inMonths(60) });
  assert.equal((await pat.addChild({ name: "Bump", birthday: inMonths(8) })).birthday, inMonths(8));
});

test("an event typed without a year repeats if it is a birthday, and otherwise has to say so", async () => {
  const [ann] = await server.people("Ann");
  const event = {
    groupId: (await ann.createGroup("Family")).id,
    title: "Gran",
    date: "14 March",
    yearly: false,
  };
  const { id, date, yearly } = await ok(ann, "POST /events", { ...event, type: "birthday" });
  assert.deepEqual([date, yearly], ["1904-03-14", true]);
  await refused("INVALID_INPUT", ann, "POST /events", { ...event, type: "other" });
  await refused("INVALID_INPUT", ann, `PATCH /events/${id}`, { type: "other", yearly: false });
});

test("a child's birthday and its events go along to the account, unless that has one of its own", async () => {
  const [pat, teen, twin] = await server.people("Pat", "Teen", "Twin");
  await pat.createGroup("Family");
  await teen.createGroup("Band");
  await ok(twin, "PATCH /me", { birthday: "2 May" });
  const growUp = async (who) => {
    const child = await pat.addChild({ name: "Kit", birthday: "2010-05-01", shareBirthday: true });
    const { id } = (await eventsOf(pat)).find(({ personId }) => personId === child.id);
    const { token } = await ok(pat, `POST /children/${child.id}/links`, { kind: "own-account" });
    await ok(who, "POST /children/links/accept", { token });
    const { birthday, shareBirthday } = await ok(who, "GET /me");
    return { id, profile: [birthday, shareBirthday] };
  };
  const { id, profile } = await growUp(teen);
  assert.deepEqual(profile, ["2010-05-01", true]);
  assert.deepEqual(await linesOf(teen), [
    "Family: Teen's birthday 1904-05-01",
    "Band: Teen's birthday 1904-05-01",
  ]);
  assert.deepEqual((await growUp(twin)).profile, ["1904-05-02", false]);
  assert.deepEqual(
    (await eventsOf(pat)).map((event) => [event.id, event.personId]),
    [[id, teen.id]],
  );
});

test("a shared birthday is a claim's occasion like any other event, also after a correction", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await bo.createGroup("Family", [ann]);
  await ok(ann, "PATCH /me", { birthday: "14 March", shareBirthday: true });
  await bo.claim(await ann.addWish("Scarf"));
  await ok(ann, "PATCH /me", { birthday: "15 March" });
  const [{ id: eventId, nextDate: date }] = (await ok(bo, "GET /groups")).groups.map(
    ({ nextEvent }) => nextEvent,
  );
  assert.deepEqual((await ok(bo, "GET /claims")).claims[0].occasion, {
    eventId,
    title: "Ann's birthday",
    date,
  });
  assert.match(date, /^20\d\d-03-15$/);
});

test("a giver's record keeps no deleted person's name in its occasion", async () => {
  const [zelda, bo] = await server.people("Zelda", "Bo");
  await bo.createGroup("Family", [zelda]);
  await ok(zelda, "PATCH /me", { birthday: "1990-05-01", shareBirthday: true });
  await bo.claim(await zelda.addWish("Teapot"), { purchased: true });
  assert.equal((await ok(bo, "GET /claims")).claims[0].occasion.title, "Zelda's birthday");

  await ok(zelda, "DELETE /me");
  const [{ title, recipientName, occasion }] = (await ok(bo, "GET /claims")).records;
  assert.deepEqual([title, recipientName, occasion.title], ["Teapot", null, "Birthday"]);
});
