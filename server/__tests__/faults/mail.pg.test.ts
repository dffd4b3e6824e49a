import assert from "node:assert/strict";
import { it } from "node:test";
import { Actor } from "@/scripts/lib/actor";
import { openDatabase } from "@/server/db/open";
import { addCrowd } from "../support/crowd";
import { startSmtp } from "../support/smtp";
import { startingAt } from "./rig/clock";
import { blankPostgres } from "./rig/databases";
import { eventually, quiet } from "./rig/scratch";
import { newPlace, serve } from "./rig/server-process";

it("two servers share a morning's mail, and send each once", async (t) => {
  const smtp = await startSmtp();
  t.after(smtp.close);
  const DATABASE_URL = await blankPostgres();
  const withoutMail = await serve(t, newPlace({ DATABASE_URL }));
  const ann = await Actor.signUp(withoutMail.url, "Ann");
  const { id: groupId } = await ann.createGroup("Firm");
  await ann.addEvent({ groupId, title: "Christmas", date: "2020-12-25", type: "holiday", yearly: true });
  const { pool, close } = await openDatabase({ kind: "postgres", url: DATABASE_URL }, quiet);
  t.after(close);
  const crowd = await addCrowd(pool, groupId, 110);
  await pool.query(
    "update users set email_proven = true, time_zone = 'UTC', morning_at = '2041-12-25 09:00Z' where id = any($1)",
    [crowd],
  );

  // No mail is accepted until both servers are sending.
  const senders = () => new Set(smtp.received.map(({ text }) => /east|west/.exec(text)![0]));
  smtp.behaviour.beforeAnswer = () => eventually(() => assert.equal(senders().size, 2));
  const variables = { DATABASE_URL, ...smtp.variables, ...startingAt(Date.parse("2041-12-25T09:00Z")) };
  const servers = await Promise.all(
    ["east", "west"].map((name) =>
      serve(t, newPlace({ ...variables, PUBLIC_URL: `https://${name}.example.test` })),
    ),
  );
  await eventually(() => assert.ok(smtp.received.length >= crowd.length));
  await Promise.all(servers.map((server) => server.stop()));

  assert.deepEqual(smtp.received.map(({ to }) => to).sort(), crowd.map((id) => `${id}@example.test`).sort());
  assert.equal(
    (await pool.query("select from mails where due_at is not null and user_id = any($1)", [crowd])).rowCount,
    0,
  );
});
