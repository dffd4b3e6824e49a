import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

test("a group's next event rolls over the year, and 29 February falls on the 28th", async () => {
  const [ann] = await server.people("Ann");
  const groupId = (await ann.createGroup("Family")).id;
  await ann.addEvent({ groupId, title: "Leap day", date: "2016-02-29", type: "birthday", yearly: true });
  await ann.addEvent({ groupId, title: "Wedding", date: "2027-06-01", type: "other", yearly: false });
  const nextOn = async (today) => {
    const { title, nextDate } = (await ok(ann, `GET /groups?today=${today}`)).groups[0].nextEvent;
    return `${title} ${nextDate}`;
  };
  assert.equal(await nextOn("2027-02-28"), "Leap day 2027-02-28");
  assert.equal(await nextOn("2027-03-01"), "Wedding 2027-06-01");
  assert.equal(await nextOn("2027-06-02"), "Leap day 2028-02-29");
});

test("an event is changed by its creator or an admin, and its person must be and stay in the group", async () => {
  const [ann, bo, cy, stranger] = await server.people("Ann", "Bo", "Cy", "Stranger");
  const groupId = (await ann.createGroup("Family", [bo, cy])).id;
  const birthday = {
    groupId,
    title: "Bo's birthday",
    date: "2015-12-09",
    type: "birthday",
    yearly: true,
  } as const;
  await refused("INVALID_INPUT", bo, "POST /events", { ...birthday, personId: stranger.id });
  const { id, date, personName } = await bo.addEvent({ ...birthday, personId: bo.id });
  assert.deepEqual([date, personName], ["2015-12-09", "Bo"]);

  await refused("FORBIDDEN", cy, `PATCH /events/${id}`, { title: "Mine" });
  await refused("NOT_FOUND", stranger, `DELETE /events/${id}`);
  assert.equal((await ok(bo, `PATCH /events/${id}`, { yearly: false })).personId, bo.id);

  await ok(bo, `DELETE /groups/${groupId}/members/${bo.id}`);
  assert.deepEqual(
    (await ok(cy, "GET /events")).events.map(({ personId, canEdit }) => [personId, canEdit]),
    [[null, false]],
  );
  await ok(ann, `DELETE /events/${id}`);
  assert.deepEqual((await ok(cy, "GET /events")).events, []);
});
