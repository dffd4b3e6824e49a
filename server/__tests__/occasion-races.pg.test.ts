import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { send } from "./support/http";
import { useSharedServer } from "./support/shared-server";

const server = useSharedServer();

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Claims a wish while a change to its next occasion's event is made but not yet committed. */
async function claimDuring(eventChange: (eventId: string, otherGroupId: string) => string) {
  const [ann, bo] = await server.people("Ann", "Bo");
  const [family, office] = [await ann.createGroup("Family", [bo]), await ann.createGroup("Office")];
  const event = { groupId: family.id, type: "birthday", personId: ann.id, yearly: false };
  const first = await ann.addEvent({ ...event, title: "First", date: "2090-05-01" });
  await ann.addEvent({ ...event, title: "Second", date: "2091-05-01" });
  const wish = await ann.addWish("Teapot");

  const { pool } = server.backend;
  const other = await pool.connect();
  await other.query(`begin; ${eventChange(first.id, office.id)}`);
  let isAnswered = false;
  const claiming = send(bo, `POST /items/${wish.id}/claim`, { anonymous: false }).finally(
    () => (isAnswered = true),
  );
  while (!isAnswered && !(await pool.query(WAITING)).rowCount) await sleep(5);
  await other.query("commit");
  other.release();
  const { status, body } = await claiming;
  return [status, body.occasion?.title];
}

test("a claim made while its likely occasion is deleted takes the next one", async () => {
  assert.deepEqual(await claimDuring((id) => `delete from events where id = '${id}'`), [201, "Second"]);
});

test("a claim never starts with an event that is just moving to a group that the giver is not in", async () => {
  const move = (id, groupId) => `update events set group_id = '${groupId}' where id = '${id}'`;
  assert.deepEqual(await claimDuring(move), [201, "Second"]);
});
