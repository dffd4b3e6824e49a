import { after, before, beforeEach } from "node:test";
import { createLog } from "../../lib/log";
import { createMailer } from "../../lib/mail";
import { runMailRound } from "../../mail/rounds";
import { readSettings } from "../../settings";
import type { TestServer } from "./server";
import { startSmtp, type Smtp } from "./smtp";

export const inMinutes = (minutes: number) => Date.now() + minutes * 60_000;

/** Runs a server's mail by hand, at any moment, into a real SMTP server. Each test starts with no readers. */
export function useMailRounds(server: TestServer) {
  let smtp: Smtp;
  let usually: Smtp["behaviour"];
  before(async () => {
    smtp = await startSmtp();
    usually = { ...smtp.behaviour };
  });
  after(() => smtp.close());
  const behave = (behaviour: Partial<Smtp["behaviour"]> = {}) =>
    void Object.assign(smtp.behaviour, usually, behaviour);
  beforeEach(async () => {
    behave();
    await server.backend.pool.query("update users set email_proven = false");
  });
  const prove = (...users: { id: string }[]) =>
    server.backend.pool.query("update users set email_proven = true where id = any($1)", [
      users.map(({ id }) => id),
    ]);
  const newMailer = () => createMailer(readSettings(smtp.variables), createLog("silent"));

  return {
    behave,
    newMailer,
    prove,
    /** New accounts with proven addresses. */
    async readers<Names extends string[]>(...names: Names) {
      const people = await server.people(...names);
      await prove(...people);
      return people;
    },
    /** What SMTP receives from a round at that moment. By default, just after the last write. */
    async mailAt(moment: string | number = Date.now() + 1000) {
      await runMailRound(server.backend, { courier: newMailer().courier!, clock: () => new Date(moment) });
      return smtp.received.splice(0);
    },
  };
}
