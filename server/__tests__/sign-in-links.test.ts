import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { freshEmail } from "@/scripts/lib/actor";
import { ok, refused } from "./support/http";
import { newestMailTo, readSignInMail } from "./support/mail";
import { startTestServer, useTestServer } from "./support/server";

const server = useTestServer({ PUBLIC_URL: "https://gifts.example.test" });
const REDEEM = "POST /auth/magic-link/redeem";

async function mailFor(email: string) {
  await ok(server, "POST /auth/magic-link", { email }, { "X-Forwarded-Host": "elsewhere.test" });
  return newestMailTo(server.outbox, email);
}

test("a link creates the account, points at PUBLIC_URL, and works once", async () => {
  const email = freshEmail();
  const { link, token, code } = await mailFor(email);
  assert.equal(link, `https://gifts.example.test/sign-in/link#${token}`);
  const { user } = await ok(server, REDEEM, { token });
  assert.deepEqual([user.email, user.hasPassword, user.displayName], [email, false, ""]);
  await refused("BAD_CREDENTIALS", server, REDEEM, { token });
  await refused("BAD_CREDENTIALS", server, REDEEM, { email, code });
  assert.equal((await ok(server, "GET /health")).mail, false);
});

test("a code allows five tries, and wrong ones do not spend the link", async () => {
  for (const wrongTries of [4, 5]) {
    const email = freshEmail();
    const { token, code } = await mailFor(email);
    const wrong = code === "000000" ? "000001" : "000000";
    for (let n = 0; n < wrongTries; n++)
      await refused("BAD_CREDENTIALS", server, REDEEM, { email, code: wrong });
    if (wrongTries === 5) await refused("BAD_CREDENTIALS", server, REDEEM, { email, code });
    await ok(server, REDEEM, wrongTries === 5 ? { token } : { email: email.toUpperCase(), code });
  }
});

test("a link lives 30 minutes", async () => {
  const email = freshEmail();
  const { token, code } = await mailFor(email);
  await server.backend.pool.query(
    "update sign_in_links set expires_at = expires_at - interval '30 minutes 1 second'",
  );
  await refused("BAD_CREDENTIALS", server, REDEEM, { token });
  await refused("BAD_CREDENTIALS", server, REDEEM, { email, code });
});

const device = ({ token }) => ({ serverUrl: server.serverUrl, token });
const signIn = ({ email, password }) => ok(server, "POST /auth/sign-in", { email, password });

test("a link to an unproven account asks whose it is, and the question spends neither link nor tries", async () => {
  const [ann] = await server.people("Ann");
  const { token, code } = await mailFor(ann.email);
  const { message, details } = await refused("WHOSE_ACCOUNT", server, REDEEM, { token });
  assert.match(message, /named Ann was made with this address on \d+ \w+ \d{4}/);
  assert.deepEqual([details.name, Date.parse(details.createdAt) <= Date.now()], ["Ann", true]);
  for (let n = 0; n < 6; n++) await refused("WHOSE_ACCOUNT", server, REDEEM, { email: ann.email, code });

  const { user, offerPassword } = await ok(server, REDEEM, { email: ann.email, code, existing: "mine" });
  assert.deepEqual([user.id, user.hasPassword, user.emailProven, offerPassword], [ann.id, true, true, true]);
  await ok(ann, "GET /me");
  await signIn(ann);

  const second = await ok(server, REDEEM, { ...(await mailFor(ann.email)), existing: "not-mine" });
  assert.deepEqual([second.user.id, second.offerPassword], [ann.id, true]);
});

test("the real owner of a mistyped address gets an empty account, and the other keeps everything", async () => {
  const [ann] = await server.people("Ann");
  await ann.addChild("Kit");
  await ann.createGroup("Family");
  const live = await server.listen(ann);

  const redeemed = await ok(server, REDEEM, { ...(await mailFor(ann.email)), existing: "not-mine" });
  const { id, displayName, hasPassword, emailProven } = redeemed.user;
  assert.deepEqual([id === ann.id, displayName, hasPassword, emailProven], [false, "", false, true]);
  assert.deepEqual(await ok(device(redeemed), "GET /children"), { children: [] });
  assert.deepEqual(await ok(device(redeemed), "GET /groups"), { groups: [] });
  await ok(device(redeemed), "PUT /me/password", { password: "bobs-own-password" });

  assert.deepEqual(await live.heard(), [["me"]]);
  assert.equal((await ok(ann, "GET /me")).needsEmail, true);
  assert.equal((await ok(ann, "GET /children")).children.length, 1);
  assert.equal((await signIn(ann)).user.id, ann.id);
  assert.equal((await signIn({ email: ann.email, password: "bobs-own-password" })).user.id, id);
  assert.equal((await ok(ann, REDEEM, await mailFor(ann.email))).user.id, id);

  const currentPassword = ann.password;
  await refused("EMAIL_TAKEN", ann, "PUT /me/email", { email: ann.email, currentPassword });
  const corrected = await ok(ann, "PUT /me/email", { email: freshEmail(), currentPassword });
  assert.equal(corrected.needsEmail, false);
  await refused("BAD_CREDENTIALS", server, "POST /auth/sign-in", {
    email: ann.email,
    password: ann.password,
  });
});

test("changing an address needs the password, frees the old one, and leaves the new one unproven", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  await ok(server, REDEEM, { ...(await mailFor(ann.email)), existing: "mine" });
  const oldMail = await mailFor(ann.email);
  const change = { email: freshEmail(), currentPassword: ann.password };
  await refused("INVALID_INPUT", ann, "PUT /me/email", { email: change.email });
  await refused("BAD_CREDENTIALS", ann, "PUT /me/email", { ...change, currentPassword: "guessing" });
  await refused("EMAIL_TAKEN", ann, "PUT /me/email", { ...change, email: bo.email });

  const me = await ok(ann, "PUT /me/email", change);
  assert.deepEqual([me.email, me.emailProven], [change.email, false]);
  assert.deepEqual(await ok(ann, "PUT /me/email", change), me);
  assert.equal((await signIn({ email: change.email, password: ann.password })).user.id, ann.id);
  await refused("BAD_CREDENTIALS", server, REDEEM, oldMail);
  await refused("WHOSE_ACCOUNT", server, REDEEM, await mailFor(change.email));
  await ok(server, "POST /auth/sign-up", { email: ann.email, password: "someone-else" });
});

test("an account without a password keeps its address, which is its only way in", async () => {
  const redeemed = await ok(server, REDEEM, await mailFor(freshEmail()));
  const { message } = await refused("FORBIDDEN", device(redeemed), "PUT /me/email", { email: freshEmail() });
  assert.match(message, /Set a password first/);
});

test("a link brings its invitation to whichever device redeems it", async () => {
  const email = freshEmail();
  await ok(server, "POST /auth/magic-link", { email, inviteCode: "abcd 2345" });
  assert.equal((await ok(server, REDEEM, await newestMailTo(server.outbox, email))).inviteCode, "ABCD2345");
});

test("after a lost reply, the same request redeems the link again and no other does", async () => {
  const mail = await mailFor(freshEmail());
  const key = { "Idempotency-Key": "first-try" };
  const { user } = await ok(server, REDEEM, mail, key);
  await refused("BAD_CREDENTIALS", server, REDEEM, mail);
  await refused("BAD_CREDENTIALS", server, REDEEM, mail, { "Idempotency-Key": "another" });
  assert.deepEqual((await ok(server, REDEEM, mail, key)).user, user);
});

test("a link redeemed inside the account's session clears nothing, and stands in for a forgotten password", async () => {
  const [ann] = await server.people("Ann");
  const tablet = { serverUrl: server.serverUrl, token: (await ann.newSession()).token };
  const { token, user } = await ok(ann, REDEEM, await mailFor(ann.email));
  assert.equal(user.hasPassword, true);
  await ok(tablet, "GET /me");

  const proven = { serverUrl: server.serverUrl, token };
  await ok(proven, "PUT /me/password", { password: "remembered-now" });
  // The retry after a lost reply.
  await ok(proven, "PUT /me/password", { password: "remembered-now" });
  await refused("INVALID_INPUT", proven, "PUT /me/password", { password: "and-once-more" });
});

test("with SMTP_URL the mail goes to that server, and a new address is asked to confirm", async (t) => {
  const letters = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      void readSignInMail(stream).then((mail) =>
        done(void (letters.push(mail), arrivals.emit("mail", mail))),
      ),
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  const mailing = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${socket.address().port}`,
    MAIL_FROM: "gifts@example.test",
  });
  t.after(() => mailing.close().then(() => smtp.close()));

  await ok(mailing, "POST /auth/magic-link", { email: "Bo@Example.test" });
  assert.deepEqual(
    letters.map(({ to }) => to),
    ["bo@example.test"],
  );
  await ok(mailing, REDEEM, { email: "bo@example.test", code: letters[0].code });
  assert.deepEqual(await ok(mailing, "GET /health"), { ok: true, mail: true, problems: [] });

  const mailAfter = async (request: () => Promise<unknown>) => {
    const arrival = once(arrivals, "mail");
    await request();
    return (await arrival)[0];
  };
  let ann;
  const first = await mailAfter(async () => ([ann] = await mailing.people("Ann")));
  const again = await mailAfter(() => ok(ann, "POST /auth/magic-link", { email: ann.email }));
  const change = { email: freshEmail(), currentPassword: ann.password };
  const changed = await mailAfter(() => ok(ann, "PUT /me/email", change));
  assert.deepEqual(
    [first, again, changed].map(({ to, subject }) => [to, subject]),
    [ann.email, ann.email, change.email].map((to) => [to, "Confirm your email for Gift List"]),
  );
  const { token, user, offerPassword } = await ok(ann, REDEEM, changed);
  assert.deepEqual([token, user.emailProven, offerPassword], [ann.token, true, false]);
});
