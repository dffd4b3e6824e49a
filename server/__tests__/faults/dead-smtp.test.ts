import assert from "node:assert/strict";
import { it } from "node:test";
import { SMTPServer } from "smtp-server";
import { Actor } from "@/scripts/lib/actor";
import { healthOf, send } from "../support/http";
import { freePort, newPlace, serve } from "./rig/server-process";

it("a dead mail server gives 503 for mail alone, and mail resumes when it is back", async (t) => {
  const port = await freePort();
  const server = await serve(
    t,
    newPlace({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "gifts@example.test" }),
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

  assert.deepEqual(await healthOf(server.url), { status: 200, body: { ok: true, mail: true, problems: [] } });
  assert.equal((await askForLink()).status, 204);
  assert.deepEqual(recipients, [ann.email]);
});
