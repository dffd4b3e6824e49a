import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { freshEmail } from "@/scripts/lib/actor";
import { HttpError } from "../lib/http-error";
import { ok, refused, send } from "./support/http";
import { newestMailTo } from "./support/mail";
import { useTestServer } from "./support/server";

// Every request here comes from one network.
const server = useTestServer({ RATE_LIMIT_SCALE: "1" });
beforeEach(() => server.backend?.pool.query("delete from attempts"));

const [MAIL, REDEEM] = ["POST /auth/magic-link", "POST /auth/magic-link/redeem"];
const [SIGN_IN, JOIN] = ["POST /auth/sign-in", "POST /groups/join"];
const atOnce = <T>(length: number, request: (n: number) => Promise<T>) =>
  Promise.all(Array.from({ length }, (_, n) => request(n)));
const wrongCode = (n: number) => ({ code: `AAAA${String(n).padStart(4, "0")}` });

async function mailFor(email: string) {
  await ok(server, MAIL, { email });
  return newestMailTo(server.outbox, email);
}

test("ten wrong passwords pause that account's sign-ins, also in a burst, and right ones are not counted", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await atOnce(12, () => ann.newSession());
  const guess = { email: ` ${ann.email.toUpperCase()}`, password: "guessing" };
  const burst = await atOnce(15, () => send(server, SIGN_IN, guess));
  assert.equal(burst.filter(({ status }) => status === 401).length, 10);
  const { status, headers, body } = await send(server, SIGN_IN, { email: ann.email, password: ann.password });
  assert.deepEqual([status, body.error.message], [429, "Too many attempts. Try again in 15 minutes."]);
  assert.ok(Number(headers.get("Retry-After")) > 60);
  await bo.newSession();
});

test("after ten wrong old passwords, a new one can be set by mail and signs in at once", async () => {
  const [ann] = await server.people("Ann");
  const change = { password: "a-new-password", currentPassword: "forgotten" };
  await atOnce(10, () =>
    refused("BAD_CREDENTIALS", server, SIGN_IN, { email: ann.email, password: "forgotten" }),
  );
  await atOnce(10, () => refused("BAD_CREDENTIALS", ann, "PUT /me/password", change));
  await refused("TOO_MANY_REQUESTS", ann, "PUT /me/password", change);

  await ok(ann, REDEEM, await mailFor(ann.email));
  await ok(ann, "PUT /me/password", { password: change.password });
  await ok(server, SIGN_IN, { email: ann.email, password: change.password });
});

test("a spent link that is retried blocks nobody, and 25 links open at once", async () => {
  const spent = await mailFor(freshEmail());
  await ok(server, REDEEM, spent);
  await atOnce(20, () => refused("BAD_CREDENTIALS", server, REDEEM, spent));
  const mails = [];
  for (let n = 0; n < 25; n++) mails.push(await mailFor(freshEmail()));
  await Promise.all(mails.map((mail) => ok(server, REDEEM, mail)));
});

test("an address gets five mails, and one that was not sent neither counts nor leaves a code", async (t) => {
  const email = freshEmail();
  const failing = t.mock.method(server.backend.mailer, "send", async () => {
    throw new HttpError("UNAVAILABLE", "The email could not be sent.");
  });
  for (let n = 0; n < 6; n++) await refused("UNAVAILABLE", server, MAIL, { email });
  const links = await server.backend.pool.query("select from sign_in_links where email = $1", [email]);
  assert.equal(links.rowCount, 0);
  failing.mock.restore();

  await atOnce(5, () => ok(server, MAIL, { email }));
  for (let n = 0; n < 60; n++) await refused("TOO_MANY_REQUESTS", server, MAIL, { email });
  await ok(server, MAIL, { email: freshEmail() });
});

test("trying a replaced invite code again and again is one guess, and ten different ones are the limit", async () => {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  const { id, inviteCode: replaced } = await bo.createGroup("Family");
  const { inviteCode: code } = await ok(bo, `POST /groups/${id}/invite-code`);
  await atOnce(100, () => refused("CODE_NOT_FOUND", ann, JOIN, { code: replaced }));
  await ok(ann, JOIN, { code });

  await atOnce(10, (n) => refused("CODE_NOT_FOUND", cy, JOIN, wrongCode(n)));
  await refused("TOO_MANY_REQUESTS", cy, JOIN, { code });
});

test("looking up an invitation counts as a guess, and stops no neighbour from joining", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const { inviteCode: code } = await ann.createGroup("Family");
  const stranger = { serverUrl: server.serverUrl };
  await atOnce(20, () => ok(stranger, `GET /invitations/${code}`));
  await atOnce(10, (n) => refused("CODE_NOT_FOUND", stranger, `GET /invitations/${wrongCode(n).code}`));
  await refused("TOO_MANY_REQUESTS", stranger, `GET /invitations/${code}`);
  await ok(bo, JOIN, { code });
});

test("opening an invitation's page counts as a guess too", async () => {
  const [ann] = await server.people("Ann");
  const { inviteCode: code } = await ann.createGroup("Tinselton");
  const pageFor = async (tried: unknown) => (await fetch(`${server.serverUrl}/join/${tried}`)).text();
  await atOnce(10, (n) => pageFor(wrongCode(n).code));
  await refused("TOO_MANY_REQUESTS", { serverUrl: server.serverUrl }, `GET /invitations/${code}`);
  assert.doesNotMatch(await pageFor(code), /Tinselton/);
});

test("a hundred wrong guesses on a network leave each neighbour two tries", async () => {
  const [ann, bo, cy] = await server.people("Ann", "Bo", "Cy");
  const { inviteCode: code } = await ann.createGroup("Family");
  for (const guesser of await server.people(...Array<string>(10).fill("Guesser")))
    await atOnce(10, (n) => refused("CODE_NOT_FOUND", guesser, JOIN, wrongCode(n)));

  await refused("CODE_NOT_FOUND", bo, JOIN, wrongCode(0));
  await ok(bo, JOIN, { code });
  await atOnce(2, (n) => refused("CODE_NOT_FOUND", cy, JOIN, wrongCode(n)));
  await refused("TOO_MANY_REQUESTS", cy, JOIN, { code });
});
