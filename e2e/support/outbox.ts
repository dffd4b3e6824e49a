import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { simpleParser } from "mailparser";
import { glob } from "tinyglobby";

export interface Mail {
  subject: string;
  text: string;
  /** The first link in the text. */
  link: string;
  /** The six digits to type. */
  code: string;
}

async function mailsTo(outbox: string, address: string): Promise<Mail[]> {
  const files = (await glob("*.eml", { cwd: outbox, absolute: true })).sort();
  const sources = await Promise.all(files.map((file) => readFile(file)));
  const mails = await Promise.all(
    sources.filter((raw) => raw.includes(address)).map((raw) => simpleParser(raw)),
  );
  return mails
    .filter(({ to }) => [to].flat().some((recipient) => recipient?.text.includes(address)))
    .map(({ subject = "", text = "" }) => ({
      subject,
      text,
      link: text.match(/https?:\/\/\S+/)?.[0] ?? "",
      code: text.replace(/https?:\/\/\S+/g, "").match(/\b\d{6}\b/)?.[0] ?? "",
    }));
}

/** Waits for the nth mail to an address, counting from 1. */
export async function waitForMail(outbox: string, address: string, nth = 1): Promise<Mail> {
  await expect
    .poll(async () => (await mailsTo(outbox, address)).length, `mail to ${address}`)
    .toBeGreaterThanOrEqual(nth);
  return (await mailsTo(outbox, address))[nth - 1]!;
}
