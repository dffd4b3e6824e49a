import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  messageId: string;
  raw: string;
}

export const smtpError = (responseCode: number) => Object.assign(new Error("No"), { responseCode });

/** A real SMTP server on loopback. */
export async function startSmtp() {
  const received: ReceivedMail[] = [];
  /** Replace these to refuse an address, or to fail or stall once a mail has been read. */
  const behaviour = {
    onAddress: (_address: string): Error | undefined => undefined,
    beforeAnswer: async (_mail: ReceivedMail): Promise<unknown> => undefined,
  };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, answer) => answer(behaviour.onAddress(address)),
    async onData(stream, { envelope }, answer) {
      const raw = Buffer.concat(await stream.toArray()).toString();
      const { subject, text, messageId } = await simpleParser(raw);
      const mail = {
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        messageId,
        raw,
      };
      received.push(mail);
      behaviour.beforeAnswer(mail).then(() => answer(), answer);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on("error", () => {});
  await new Promise<void>((listening) => smtp.listen(0, "127.0.0.1", listening));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    variables: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Gift List <gifts@example.test>" },
    received,
    behaviour,
    close: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}

export type Smtp = Awaited<ReturnType<typeof startSmtp>>;
