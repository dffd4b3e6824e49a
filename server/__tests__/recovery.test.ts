import assert from "node:assert/strict";
import { test } from "node:test";
import type { Actor } from "@/scripts/lib/actor";
import { recoveryCookies } from "../lib/recovery-cookies";
import { ok, refused, send } from "./support/http";
import { useTestServer } from "./support/server";

const server = useTestServer({ PUBLIC_URL: "https://gifts.example.test" });
const RECOVER = "POST /auth/recovery";
const PIN = { pin: "2412" };

const asSent = (...cookies: string[]) => ({ Cookie: cookies.map((set) => set.split(";")[0]).join("; ") });
const recover = (...cookies: string[]) => ok(server, RECOVER, undefined, asSent(...cookies));
const recoversNothing = (...cookies: string[]) =>
  refused("UNAUTHENTICATED", server, RECOVER, undefined, asSent(...cookies));

const cookiesOf = async (who: Actor, headers = {}) =>
  (await send(who, "PUT /auth/recovery", undefined, headers)).headers.getSetCookie();

test("scripts cannot read the cookie that holds the session, and it goes to one path only", async () => {
  const [ann] = await server.people("Ann");
  assert.deepEqual(
    (await cookiesOf(ann)).map((cookie) => cookie.replace(/=[^;]+/, "")),
    [
      "gift-list.recovery; Max-Age=34560000; Path=/api/auth/recovery; HttpOnly; Secure; SameSite=Strict",
      "gift-list.recoverable; Max-Age=34560000; Path=/; Secure; SameSite=Lax",
    ],
  );
  assert.doesNotMatch(recoveryCookies({ token: "a", asChild: false }, "http://gifts.local").join(), /Secure/);
});

test("the cookies give the same session as often as they are asked, and authorise nothing else", async () => {
  const [ann] = await server.people("Ann");
  const cookies = await cookiesOf(ann);
  const session = { token: ann.token, userId: ann.id, parentId: null };
  assert.deepEqual(await Promise.all([recover(...cookies), recover(...cookies)]), [session, session]);
  assert.deepEqual(await cookiesOf(ann), cookies);

  for (const line of ["GET /me", "PUT /auth/recovery", "POST /auth/sign-out"])
    await refused("UNAUTHENTICATED", server, line, undefined, asSent(...cookies));
  for (const token of cookies.map((cookie) => /=([^;]+)/.exec(cookie)[1])) {
    assert.ok(!Buffer.from(token, "base64url").includes(ann.token));
    await refused("UNAUTHENTICATED", { serverUrl: server.serverUrl, token }, "GET /me");
  }
});

test("neither cookie is of use without the other", async () => {
  const [ann, bo] = await server.people("Ann", "Bo");
  const [[sealed, key], [, otherKey]] = [await cookiesOf(ann), await cookiesOf(bo)];
  for (const cookies of [[], [sealed], [key], [sealed, otherKey], [sealed, "gift-list.recoverable=%"]])
    await recoversNothing(...cookies);
  await recoversNothing('gift-list.recovery="%00"', key);
});

test("a session that has ended cannot be recovered", async () => {
  const newPassword = (who: Actor) => ({ currentPassword: who.password, password: "ribbons-and-bows" });
  const endings: ((who: Actor) => Promise<unknown>)[] = [
    (who) => ok(who, "POST /auth/sign-out"),
    (who) => ok(who, "DELETE /me"),
    async (who) => ok({ ...who, ...(await who.newSession()) }, "PUT /me/password", newPassword(who)),
    (who) =>
      server.backend.pool.query("update sessions set expires_at = 'epoch' where user_id = $1", [who.id]),
  ];
  for (const end of endings) {
    const [ann] = await server.people("Ann");
    const cookies = await cookiesOf(ann);
    await end(ann);
    await recoversNothing(...cookies);
  }

  const [bo] = await server.people("Bo");
  const cookies = await cookiesOf(bo);
  await ok(bo, "PUT /me/password", newPassword(bo));
  assert.equal((await recover(...cookies)).token, bo.token, "the device that set the password stays");
});

test("a handed-over session recovers as the child, until the browser has seen it taken back", async () => {
  const [pat] = await server.people("Pat");
  const kit = await pat.addChild("Kit");
  const asKit = { token: pat.token, userId: kit.id, parentId: pat.id };
  const fromBefore = await cookiesOf(pat);
  await ok(pat, `POST /children/${kit.id}/hand-over`, PIN);
  assert.deepEqual(await recover(...fromBefore), asKit);

  const fromDuring = await cookiesOf(pat);
  await ok(pat, "POST /auth/take-back", PIN);
  assert.deepEqual(await recover(...fromDuring), asKit);
  assert.deepEqual(await recover(...(await cookiesOf(pat, { "Handed-Over": "true" }))), asKit);
  assert.equal((await recover(...(await cookiesOf(pat)))).userId, pat.id);
});
