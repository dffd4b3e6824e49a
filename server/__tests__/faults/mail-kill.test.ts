import assert from "node:assert/strict";
import { it } from "node:test";
import { Actor } from "@/scripts/lib/actor";
import { openDatabase } from "@/server/db/open";
import { ok } from "../support/http";
import { readSignInMail } from "../support/mail";
import { startSmtp } from "../support/smtp";
import { startingAt } from "./rig/clock";
import { eventually, quiet } from "./rig/scratch";
import { initializedPlace, locationOf, serve } from "./rig/server-process";

it("a mail that a kill cut off goes again under its Message-ID, and a plain stop waits for it", async (t) => {
  const smtp = await startSmtp();
  t.after(smtp.close);
  const place = await initializedPlace(smtp.variables);
  const first = await serve(t, place);
  const [ann, bo] = [await Actor.signUp(first.url, "Ann"), await Actor.signUp(first.url, "Bo")];
  await eventually(() => assert.equal(smtp.received.length, 2));
  const confirmation = smtp.received.splice(0).find(({ to }) => to === bo.email)!;
  await ok(bo, "POST /auth/magic-link/redeem", { token: (await readSignInMail(confirmation.raw)).token });
  let accept = () => {};
  smtp.behaviour.beforeAnswer = () => new Promise<void>((resolve) => (accept = resolve));
  await ok(ann, `POST /lists/${bo.id}/nudge`, { groupId: (await ann.createGroup("Family", [bo])).id });
  await first.stop("SIGKILL");

  // A server's first round begins as it starts.
  const killed = await serve(t, place);
  await eventually(() => assert.equal(smtp.received.length, 1));
  await killed.stop("SIGKILL");

  const stopped = await serve(t, { ...place, ...startingAt(Date.now() + 11 * 60_000) });
  await eventually(() => assert.equal(smtp.received.length, 2));
  const ending = stopped.stop();
  await eventually(() => assert.rejects(fetch(stopped.url)));
  accept();
  assert.equal((await ending).exitCode, 0);

  const [cutOff, repeated] = smtp.received;
  assert.equal(repeated.subject, "Ann would love more ideas on your wish list.");
  assert.equal(repeated.messageId, cutOff.messageId);
  const database = await openDatabase(locationOf(place), quiet);
  const { rows } = await database.pool.query("select tries, due_at from mails").finally(database.close);
  assert.deepEqual(rows, [{ tries: 2, due_at: null }]);
});
