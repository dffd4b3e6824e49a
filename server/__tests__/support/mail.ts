import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { simpleParser } from "mailparser";

export async function readSignInMail(source: Parameters<typeof simpleParser>[0]) {
  const { to, subject, text } = await simpleParser(source);
  const [link, token] = /http\S+#(\S+)/.exec(text);
  return { to: to.text, subject, link, token, code: /\b\d{6}\b/.exec(text)[0] };
}

export async function newestMailTo(outbox: string, email: string) {
  for (const file of (await readdir(outbox)).sort().reverse()) {
    const mail = await readSignInMail(await readFile(join(outbox, file)));
    if (mail.to === email) return mail;
  }
  throw new Error(`No mail to ${email}`);
}
