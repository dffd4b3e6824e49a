import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { it } from "node:test";
import { SMTPServer } from "smtp-server";
import { Actor } from "@/scripts/lib/actor";
import { createMailer } from "@/server/lib/mail";
import { readSettings } from "@/server/settings";
import { healthOf, send } from "../support/http";
import { eventually, quiet } from "./rig/scratch";
import { freePort, initializedPlace, serve } from "./rig/server-process";

it("a dead mail server gives 503 for mail alone, and mail resumes when it is back", async (t) => {
  const port = await freePort();
  const server = await serve(
    t,
    await initializedPlace({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "gifts@example.test" }),
  );
  const ann = await Actor.signUp(server.url, "Ann");
  const askForLink = () => send({ serverUrl: server.url }, "POST /auth/magic-link", { email: ann.email });

  const refused = await askForLink();
  assert.equal(refused.status, 503);
  assert.match(refused.body.error.message, /could not be sent/);
  assert.deepEqual((await healthOf(server.url)).body, { ok: false, mail: true, problems: ["mail"] });
  assert.equal((await ann.addWish("Scarf")).title, "Scarf");
  assert.ok(!server.output.includes(ann.email));

  const recipients: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(message, { envelope }, done) {
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      message.on("end", done).resume();
    },
  });
  await new Promise<void>((listening) => smtp.listen(port, "127.0.0.1", listening));
  t.after(() => smtp.close());

  await eventually(async () =>
    assert.deepEqual(await healthOf(server.url), {
      status: 200,
      body: { ok: true, mail: true, problems: [] },
    }),
  );
  assert.equal((await askForLink()).status, 204);
  assert.deepEqual(recipients, [ann.email]);
});

const LETTER = { to: "ann@example.test", subject: "Hello", text: "Hello" };

const mailerAt = (address: unknown) =>
  createMailer(
    readSettings({
      SMTP_URL: `smtp://127.0.0.1:${(address as AddressInfo).port}`,
      MAIL_FROM: "gifts@example.test",
    }),
    quiet,
  );

it("health does not wait for a silent mail server, and keeps one question open to it", async (t) => {
  const silent = createServer().listen(0, "127.0.0.1");
  await once(silent, "listening");
  t.after(() => silent.close());
  const mailer = mailerAt(silent.address());
  silent.once("connection", (socket) => socket.end("554 No\r\n").resume());
  await assert.rejects(mailer.send(LETTER), /could not be sent/);

  let connections = 0;
  silent.on("connection", (socket) => {
    connections++;
    t.after(() => socket.destroy());
  });
  assert.deepEqual([mailer.isWorking(), mailer.isWorking()], [false, false]);
  await eventually(() => assert.ok(connections > 0));
  assert.deepEqual([mailer.isWorking(), connections], [false, 1]);
});

it("a slow mail server finishes after the request has been answered", async (t) => {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (message, _session, accept) => message.on("end", () => smtp.emit("held", accept)).resume(),
    onClose: () => smtp.emit("left"),
  });
  await new Promise<void>((listening) => smtp.listen(0, "127.0.0.1", listening));
  t.after(() => smtp.close());
  const mailer = mailerAt(smtp.server.address());

  const timers = t.mock.method(globalThis, "setTimeout");
  const sent = mailer.send(LETTER);
  const [accept] = await once(smtp, "held");
  const longestWait = timers.mock.calls.find(({ arguments: [, ms] }) => ms === 12_000);
  longestWait!.arguments[0]();
  await sent;

  accept();
  await once(smtp, "left");
  assert.equal(mailer.isWorking(), true);
});
