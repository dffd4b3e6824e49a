import assert from "node:assert/strict";
import { test } from "node:test";
import type { GroupEventInput } from "@shared/api";
import type { Actor } from "@/scripts/lib/actor";
import { ok, refused } from "./support/http";
import { inMinutes, useMailRounds } from "./support/mail-rounds";
import { useTestServer } from "./support/server";
import { smtpError, type ReceivedMail } from "./support/smtp";

const server = useTestServer();
const { readers, prove, mailAt, behave, newMailer } = useMailRounds(server);

const DAY = 24 * 60;
const dateIn = (days: number) => new Date(inMinutes(days * DAY)).toISOString().slice(0, 10);
const heads = (mails: ReceivedMail[]) => mails.map(({ to, subject }) => `${to}: ${subject}`).sort();
const to = (people: { email: string }[], subject: string) =>
  people.map(({ email }) => `${email}: ${subject}`).sort();
/** The last is the one that stops such mail. */
const linksIn = ({ text }: ReceivedMail) => text.match(/http\S+/g)!;
const pathsIn = (mail: ReceivedMail) =>
  linksIn(mail)
    .slice(0, -1)
    .map((link) => link.replace(server.serverUrl, ""));
const failing = { beforeAnswer: () => Promise.reject(smtpError(451)) };

/** A group on UTC, and a way to give it a Party. */
async function circle(...people: Actor[]) {
  const [host, ...others] = people;
  const { id: groupId } = await host.createGroup("Family", others);
  for (const who of people) await ok(who, "PATCH /me", { timeZone: "UTC" });
  return {
    groupId,
    party: (date: string, more: Partial<GroupEventInput> = {}) =>
      host.addEvent({ groupId, title: "Party", date, type: "other", yearly: false, ...more }),
    nudge: (owner: { id: string }, sender = host) => ok(sender, `POST /lists/${owner.id}/nudge`, { groupId }),
  };
}

test("reminders come once, at 09:00 in each reader's time zone, across a clock change", async () => {
  const [ann, bo] = await readers("Ann", "Bo");
  const [unproven] = await server.people("Cy");
  await (await circle(ann, bo, unproven)).party("2041-03-15", { personId: ann.id });
  await ok(ann, "PATCH /me", { timeZone: "America/New_York" });
  await ok(bo, "PATCH /me", { timeZone: "Pacific/Auckland" });
  await refused("INVALID_INPUT", bo, "PATCH /me", { timeZone: "Middle/Earth" });

  for (const [moment, reader, subject, path] of [
    ["2041-03-07T20:00Z", bo, "In one week: Party", `/lists/${ann.id}`],
    ["2041-03-08T14:00Z", ann, "In one week: Party", "/events"],
    ["2041-03-14T20:00Z", bo, "Today: Party", `/lists/${ann.id}`],
    ["2041-03-15T13:00Z", ann, "Today: Party", "/events"],
  ] as const) {
    assert.deepEqual(await mailAt(Date.parse(moment) - 1), []);
    const mails = await mailAt(moment);
    assert.deepEqual([heads(mails), mails.flatMap(pathsIn)], [to([reader], subject), [path]]);
    assert.deepEqual(await mailAt(Date.parse(moment) + 3_600_000), []);
  }
});

test("the morning of a clock change comes after 23 hours, and a traveller gets no morning twice", async () => {
  const [ann] = await readers("Ann");
  await (await circle(ann)).party("2041-03-10");
  await ok(ann, "PATCH /me", { timeZone: "America/New_York" });
  assert.deepEqual([await mailAt("2041-03-09T14:00Z"), await mailAt("2041-03-10T12:59Z")], [[], []]);
  assert.equal((await mailAt("2041-03-10T13:00Z")).length, 1);
  await ok(ann, "PATCH /me", { timeZone: "America/Los_Angeles" });
  assert.deepEqual([await mailAt("2041-03-10T15:00Z"), await mailAt("2041-03-10T16:00Z")], [[], []]);
});

test("a morning is one mail with each occasion once, on the server's clock until a zone is known", async () => {
  const [ann, bo] = [...(await readers("Ann")), ...(await server.people("Bo"))];
  for (const name of ["Family", "Choir"]) {
    const { id: groupId } = await bo.createGroup(name, [ann]);
    await bo.addEvent({
      groupId,
      title: "Leap",
      date: "2024-02-29",
      type: "birthday",
      yearly: true,
      personId: bo.id,
    });
    await bo.addEvent({ groupId, title: "Fête <b>", date: "2041-02-21", type: "other", yearly: false });
  }
  assert.deepEqual(await mailAt("2041-02-21T08:59"), []);
  const mails = await mailAt("2041-02-21T09:00");
  assert.deepEqual(heads(mails), to([ann], "Today: Fête <b> (and 1 more)"));
  assert.deepEqual(pathsIn(mails[0]), ["/events", `/lists/${bo.id}`]);
  assert.match(mails[0].text, /^Leap · In one week · Family$/m);
});

test("a phone holds reminders back only while it is allowed to remind, signed in, its owner's and heard from", async () => {
  const people = await readers("Phone", "Denied", "Out", "Lent", "Silent");
  const [phone, denied, out, lent, silent] = people;
  const tomorrow = dateIn(1);
  await (await circle(...people)).party(tomorrow);
  for (const who of people) await ok(who, "PATCH /me", { schedulesReminders: true });
  const browser = { ...server, ...(await phone.newSession()) };
  assert.equal((await ok(browser, "PATCH /me", { schedulesReminders: false })).phoneReminds, true);
  assert.equal((await ok(denied, "PATCH /me", { schedulesReminders: false })).phoneReminds, false);
  await ok(out, "POST /auth/sign-out");
  await ok(lent, `POST /children/${(await lent.addChild("Kit")).id}/hand-over`, { pin: "1234" });
  await server.backend.pool.query(
    "update sessions set reminders_set_at = now() - interval '3 days' where user_id = $1",
    [silent.id],
  );
  await mailAt(`${tomorrow}T08:00Z`);
  assert.deepEqual(
    heads(await mailAt(`${tomorrow}T09:00Z`)),
    to([denied, out, lent, silent], "Today: Party"),
  );
});

test("a failed mail is tried again after longer and longer pauses, under one Message-ID", async () => {
  const [ann] = await readers("Ann");
  await (await circle(ann)).party("2041-05-01");
  await mailAt("2041-05-01T08:00Z");
  behave(failing);
  const tries = [];
  for (let minute = 0; minute < 20; minute++) {
    if (minute === 5) behave();
    const mails = await mailAt(Date.parse("2041-05-01T09:00Z") + minute * 60_000);
    tries.push(...mails.map(({ messageId }) => [minute, messageId]));
  }
  assert.deepEqual(
    tries,
    [0, 1, 3, 7].map((minute) => [minute, tries[0][1]]),
  );
});

test("bad mailboxes hold nobody up, and only one that is refused for good is not tried again", async () => {
  const [ann, gone, ...full] = await readers("Ann", "Gone", "Full 1", "Full 2", "Full 3");
  const { nudge } = await circle(ann, gone, ...full);
  for (const owner of [gone, ...full]) await nudge(owner);
  behave({
    onAddress: (address) =>
      address === ann.email ? undefined : smtpError(address === gone.email ? 550 : 452),
  });
  assert.deepEqual(await mailAt(), []);
  await nudge(ann, gone);
  const sentence = "would love more ideas on your wish list.";
  assert.deepEqual(heads(await mailAt(inMinutes(2))), to([ann], `Gone ${sentence}`));
  behave();
  assert.deepEqual(heads(await mailAt(inMinutes(90))), to(full, `Ann ${sentence}`));
});

test("a bad mailbox is no fault of the mail server's health, and a failed delivery is", async () => {
  const letter = { to: "bo@example.test", subject: "Hello", text: "", messageId: "<1@test>", headers: {} };
  for (const [behaviour, isWorking] of [
    [{ onAddress: () => smtpError(550) }, true],
    [{ onAddress: () => smtpError(452) }, true],
    [failing, false],
  ] as const) {
    const mailer = newMailer();
    behave(behaviour);
    await mailer.courier!(letter);
    assert.equal(mailer.isWorking(), isWorking);
  }
});

test("a waiting mail follows what has changed since, and is dropped once its day is over", async () => {
  const people = await readers("Stays", "No mail", "No reminders", "Leaves", "Unproven", "Moved");
  const [stays, noMail, noReminders, leaves, unproven, moved] = people;
  const [postponed] = await readers("Postponed");
  const { party, groupId } = await circle(...people);
  await party("2041-05-08");
  const other = await (await circle(postponed)).party("2041-05-08");
  await mailAt("2041-05-01T08:00Z");
  behave(failing);
  await mailAt("2041-05-01T09:00Z");

  await ok(noMail, "PATCH /me", { mailReminders: false });
  await ok(noReminders, "PATCH /me", { notifyEvents: false });
  await ok(leaves, `DELETE /groups/${groupId}/members/${leaves.id}`);
  for (const who of [unproven, moved])
    await ok(who, "PUT /me/email", { email: `new-${who.email}`, currentPassword: who.password });
  await prove(moved);
  await ok(postponed, `PATCH /events/${other.id}`, { date: "2041-06-01" });
  behave();
  assert.deepEqual(
    heads(await mailAt("2041-05-01T23:59Z")),
    to([stays, { email: `new-${moved.email}` }], "In one week: Party"),
  );

  behave(failing);
  assert.equal((await mailAt("2041-05-08T09:00Z")).length, 2);
  behave();
  assert.deepEqual(await mailAt("2041-05-09T00:00Z"), []);
});

test("a nudge leads to the list, for a child through the parents, unless it was read or switched off", async () => {
  const [ann, bo, pat, read, off] = await readers("Ann", "Bo", "Pat", "Read", "Off");
  const kit = await pat.addChild("Kit");
  const { nudge } = await circle(ann, bo, pat, read, off);
  await ok(off, "PATCH /me", { mailNudges: false });
  for (const owner of [bo, kit, read, off]) await nudge(owner);
  await ok(read, "PUT /notices/read", { upToId: (await ok(read, "GET /notices")).notices[0].id });
  assert.deepEqual((await mailAt()).map((mail) => [mail.subject, mail.to, ...pathsIn(mail)]).sort(), [
    ["Ann would love more ideas on Kit's wish list.", pat.email, `/lists/${kit.id}`],
    ["Ann would love more ideas on your wish list.", bo.email, "/my-list"],
  ]);
  assert.deepEqual(await mailAt(inMinutes(90)), []);
});

test("notices about claims that stay unread for ten minutes make one mail, which names no gift or person", async () => {
  const [ann, bo, cy] = await readers("Annabel", "Bo", "Cy");
  await circle(ann, bo, cy);
  const [teapot, scarf] = [await ann.addWish("Teapot"), await ann.addWish("Scarf")];
  await bo.claim(teapot);
  await cy.claim(scarf);
  for (const note of ["Yellow", "Purple"]) await ok(ann, `PATCH /items/${teapot.id}`, { note });
  for (const { id } of [teapot, scarf]) await ok(ann, `DELETE /items/${id}`);
  assert.deepEqual(await mailAt(inMinutes(9)), []);
  await ok(cy, "PUT /notices/read", { upToId: (await ok(cy, "GET /notices")).notices[0].id });

  const mails = await mailAt(inMinutes(11));
  assert.deepEqual(heads(mails), to([bo], "There is news about your claims"));
  assert.match(mails[0].text, /^An item you claimed was changed.\nAn item you claimed was removed.\nhttp/);
  assert.deepEqual(pathsIn(mails[0]), ["/notices"]);
  assert.doesNotMatch(
    JSON.stringify(mails),
    new RegExp(`Annabel|Teapot|Yellow|Family|${ann.id}|${teapot.id}`),
  );
  assert.deepEqual(await mailAt(inMinutes(90)), []);
});

test("news of a claim for a child waits while that child holds one of the reader's devices", async () => {
  const [pat, ann, bo] = await readers("Pat", "Ann", "Bo");
  const kit = await pat.addChild("Kit");
  await circle(pat, ann, bo);
  const forKit = (title: string) => ok(pat, `POST /lists/${kit.id}/items`, { title });
  const [kite, drum, scarf] = [await forKit("Kite"), await forKit("Drum"), await ann.addWish("Scarf")];
  for (const wish of [kite, scarf]) await pat.claim(wish);
  await bo.claim(drum);
  await ok(pat, `POST /children/${kit.id}/hand-over`, { pin: "1234" });
  for (const { id } of [kite, drum]) await ok(pat, `PATCH /items/${id}`, { note: "Red" });
  assert.deepEqual(heads(await mailAt(inMinutes(11))), to([bo], "An item you claimed was changed."));

  await ok(ann, `DELETE /items/${scarf.id}`);
  assert.deepEqual(heads(await mailAt(inMinutes(12))), to([pat], "An item you claimed was removed."));
  await ok(pat, "POST /auth/take-back", { pin: "1234" });
  assert.deepEqual(heads(await mailAt(inMinutes(13))), to([pat], "An item you claimed was changed."));
});

test("the notices of an account that has just been deleted hold up nobody's mail", async () => {
  const [ann, bo, gone] = await readers("Ann", "Bo", "Gone");
  const { nudge } = await circle(ann, bo, gone);
  for (const owner of [bo, gone]) await nudge(owner);
  await ok(gone, "DELETE /me");
  assert.deepEqual(heads(await mailAt()), to([bo], "Ann would love more ideas on your wish list."));
});

test("the digest is for those who ask, and tells once of what they can still see", async () => {
  const [ann, bo, cy] = await readers("Ann", "Bo", "Cy");
  await circle(ann, bo, cy);
  await ok(bo, "PATCH /me", { mailDigest: true });
  const [first, second] = [`${dateIn(1)}T09:00Z`, `${dateIn(2)}T09:00Z`];
  await ann.addWish("Teapot");
  await ann.addWish("Scarf");
  await ok(cy, `DELETE /items/${(await cy.addWish("Slip")).id}`);

  assert.deepEqual(await mailAt(Date.parse(first) - 1), []);
  const mails = await mailAt(first);
  assert.deepEqual(heads(mails), to([bo], "News from your groups"));
  assert.deepEqual(mails[0].text.match(/^.*\.$/gm), ["Cy joined Family.", "Ann added 2 wishes."]);
  assert.deepEqual(pathsIn(mails[0]), [`/lists/${cy.id}`, `/lists/${ann.id}`]);
  assert.deepEqual(await mailAt(second), []);
});

test("a new time zone after the day's digest leaves later news for the next one", async () => {
  const [ann, bo] = await readers("Ann", "Bo");
  await circle(ann, bo);
  await ok(bo, "PATCH /me", { mailDigest: true });
  const [today, tomorrow] = [dateIn(0), dateIn(1)];
  await ann.addWish("Teapot");
  await mailAt(`${today}T08:00Z`);
  assert.deepEqual(heads(await mailAt(`${today}T09:00Z`)), to([bo], "Ann has a new wish."));

  await ann.addWish("Scarf");
  await ok(bo, "PATCH /me", { timeZone: "Atlantic/Cape_Verde" });
  assert.deepEqual(await mailAt(`${tomorrow}T00:30Z`), []);
  assert.deepEqual(heads(await mailAt(`${tomorrow}T10:00Z`)), to([bo], "Ann added 2 wishes."));
});

test("when mail starts, or starts again after days, old notices and past mornings stay unsent", async () => {
  const [ann, bo] = await readers("Ann", "Bo");
  const { nudge, party } = await circle(ann, bo);
  await nudge(bo);
  for (const days of [3, 4, 5]) await party(dateIn(days), { title: `Day ${days}` });
  assert.equal(server.backend.mailer.courier, undefined);
  assert.deepEqual(await mailAt(`${dateIn(3)}T15:00Z`), []);
  assert.deepEqual(heads(await mailAt(`${dateIn(5)}T15:00Z`)), to([ann, bo], "Today: Day 5"));
});

test("a mail's link stops its kind on a POST, and nothing when opened, altered or left at an old address", async () => {
  const [ann, bo] = await readers("Ann", "Bo");
  await (await circle(ann, bo)).nudge(bo);
  const [mail] = await mailAt();
  const link = linksIn(mail).at(-1)!;
  const headers = mail.raw.replace(/\r\n[ \t]+/g, " ").split("\r\n");
  assert.ok(headers.includes(`List-Unsubscribe: <${link}>`));
  assert.ok(headers.includes("List-Unsubscribe-Post: List-Unsubscribe=One-Click"));
  const oneClick = async (url: string) =>
    (await fetch(url, { method: "POST", body: new URLSearchParams("List-Unsubscribe=One-Click") })).status;
  const before = await ok(bo, "GET /me");

  assert.match(await (await fetch(link)).text(), /<form method="post">/);
  for (const [part, other] of [
    ["nudges", "claims"],
    ["nudges", "x"],
    [bo.id, ann.id],
    [bo.id, "x"],
    [/.$/, "x"],
  ])
    assert.equal(await oneClick(link.replace(part, other as string)), 404);
  assert.deepEqual(await ok(bo, "GET /me"), before);

  assert.deepEqual([await oneClick(link), await oneClick(link)], [200, 200]);
  assert.deepEqual(await ok(bo, "GET /me"), { ...before, mailNudges: false });
  await ok(bo, "PUT /me/email", { email: `new-${bo.email}`, currentPassword: bo.password });
  assert.equal(await oneClick(link), 404);
});
