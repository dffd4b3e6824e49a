import assert from "node:assert/strict";
import { test } from "node:test";
import { freshEmail, SAMPLE_PASSWORD as password } from "@/scripts/lib/actor";
import { createOperatorLink } from "../services/sign-in-mail";
import { ok, refused, send, type Sender } from "./support/http";
import { newestMailTo } from "./support/mail";
import { useTestServer } from "./support/server";

const server = useTestServer({ SIGN_UP: "invited", RATE_LIMIT_SCALE: "1" });
const SIGN_UP = "POST /auth/sign-up";
const REDEEM = "POST /auth/magic-link/redeem";

let founder: Sender & { email: string };
let inviteCode: string;

const newcomer = (invitation = {}) => ({ email: freshEmail(), password, ...invitation });
const turnedAway = (line: string, body: object) => refused("INVITATION_NEEDED", server, line, body);

async function mailFor(email: string, invitation = {}) {
  await ok(server, "POST /auth/magic-link", { email, ...invitation });
  return newestMailTo(server.outbox, email);
}

test("of many first sign-ups at once one passes, and can be repeated after a lost reply", async () => {
  const tries = Array.from({ length: 8 }, () => newcomer());
  const replies = await Promise.all(
    tries.map((body) => send(server, SIGN_UP, body, { "Idempotency-Key": body.email })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 403, 403, 403, 403, 403, 403, 403]);

  const first = tries[replies.findIndex(({ status }) => status === 201)];
  const { token } = await ok(server, SIGN_UP, first, { "Idempotency-Key": first.email });
  founder = { serverUrl: server.serverUrl, token, email: first.email };
  await ok(founder, "PATCH /me", { displayName: "Ann" });
  ({ inviteCode } = await ok(founder, "POST /groups", { name: "Family" }));
});

test("a password sign-up needs a group's code, and without one learns nothing of the address", async () => {
  for (const invitation of [{}, { inviteCode: "ABCD2345" }])
    assert.deepEqual(
      await turnedAway(SIGN_UP, { email: founder.email, password, ...invitation }),
      await turnedAway(SIGN_UP, newcomer(invitation)),
    );
  await refused("EMAIL_TAKEN", server, SIGN_UP, { email: founder.email, password, inviteCode });
  const { token } = await ok(server, SIGN_UP, newcomer({ inviteCode: inviteCode.toLowerCase() }));
  assert.deepEqual(await ok({ ...founder, token }, "GET /groups"), { groups: [] });
});

test("a mailed link carries its invitation to another device, while that still works", async () => {
  const { token } = await mailFor(freshEmail(), { inviteCode });
  assert.equal((await ok(server, REDEEM, { token })).inviteCode, inviteCode);

  const club = await ok(founder, "POST /groups", { name: "Club" });
  const late = await mailFor(freshEmail(), { inviteCode: club.inviteCode });
  await ok(founder, `POST /groups/${club.id}/invite-code`);
  await turnedAway(REDEEM, { token: late.token });
  assert.equal((await ok(server, REDEEM, { token: late.token, inviteCode })).inviteCode, inviteCode);
});

test("a refusal spends neither the mailed code nor its tries, and an account needs no second invitation", async () => {
  const email = freshEmail();
  const { code } = await mailFor(email);
  for (let n = 0; n < 11; n++) await turnedAway(REDEEM, { email, code });
  const { user } = await ok(server, REDEEM, { email, code, inviteCode });
  assert.equal((await ok(server, REDEEM, { token: (await mailFor(email)).token })).user.id, user.id);
});

test("“not mine” needs an invitation, and without one leaves the old account its address", async () => {
  const { token: session, user } = await ok(server, SIGN_UP, newcomer({ inviteCode }));
  const { token } = await mailFor(user.email);
  await turnedAway(REDEEM, { token, existing: "not-mine" });
  assert.equal((await ok({ ...founder, token: session }, "GET /me")).needsEmail, false);
  assert.notEqual((await ok(server, REDEEM, { token, existing: "not-mine", inviteCode })).user.id, user.id);
});

test("a child link admits by password or by mail, until it is used", async () => {
  const child = await ok(founder, "POST /children", { name: "Mia" });
  for (const kind of ["co-parent", "own-account"]) {
    const { token: childLinkToken } = await ok(founder, `POST /children/${child.id}/links`, { kind });
    await ok(server, REDEEM, { token: (await mailFor(freshEmail(), { childLinkToken })).token });
    const late = await mailFor(freshEmail(), { childLinkToken });
    const holder = { ...founder, token: (await ok(server, SIGN_UP, newcomer({ childLinkToken }))).token };
    await ok(holder, "PATCH /me", { displayName: "Sam" });
    await ok(holder, "POST /children/links/accept", { token: childLinkToken });
    await turnedAway(SIGN_UP, newcomer({ childLinkToken }));
    await turnedAway(REDEEM, { token: late.token });
  }
});

test("the operator's link admits its address, and does not prove it", async () => {
  const email = freshEmail();
  const { url } = await createOperatorLink(server.backend, email);
  const { user } = await ok(server, REDEEM, { token: url.split("#")[1] });
  assert.deepEqual([user.email, user.emailProven], [email, false]);
});

test("wrong codes count as guesses, and lock out no neighbour", async () => {
  const { token } = await mailFor(freshEmail());
  for (const [line, body] of [
    [SIGN_UP, newcomer()],
    [REDEEM, { token }],
  ] as const) {
    for (let n = 0; n < 10; n++) await turnedAway(line, { ...body, inviteCode: `ABCD234${n}` });
    await refused("TOO_MANY_REQUESTS", server, line, { ...body, inviteCode });
  }
  await ok(server, SIGN_UP, newcomer({ inviteCode }));
});
