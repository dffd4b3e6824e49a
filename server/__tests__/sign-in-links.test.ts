import assert from "node:assert/strict";
import { once } from "node:events";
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

test("the first link takes an account back from whoever signed up with its address", async () => {
  const [squatter] = await server.people("Ann");
  const { token, user } = await ok(server, REDEEM, await mailFor(squatter.email));
  assert.deepEqual([user.id, user.hasPassword, user.displayName], [squatter.id, false, "Ann"]);
  await refused("UNAUTHENTICATED", squatter, "GET /me");

  const owner = { serverUrl: server.serverUrl, token };
  await ok(owner, "PUT /me/password", { password: "my-own-password" });
  const second = await ok(server, REDEEM, await mailFor(squatter.email));
  assert.equal(second.user.hasPassword, true);
  await ok(owner, "GET /me");
});

test("a link redeemed inside the account's session clears nothing, and stands in for a forgotten password", async () => {
  const [ann] = await server.people("Ann");
  const tablet = { serverUrl: server.serverUrl, token: (await ann.newSession()).token };
  const { token, user } = await ok(ann, REDEEM, await mailFor(ann.email));
  assert.equal(user.hasPassword, true);
  await ok(tablet, "GET /me");

  const proven = { serverUrl: server.serverUrl, token };
  await ok(proven, "PUT /me/password", { password: "remembered-now" });
  await refused("INVALID_INPUT", proven, "PUT /me/password", { password: "and-once-more" });
});

test("with SMTP_URL the mail goes to that server", async (t) => {
  const letters = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      void readSignInMail(stream).then((mail) => done(void letters.push(mail))),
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
});
