/** A link that switches one kind of mail off, and can do nothing else. It dies with a change of address. */
import { createHmac } from "node:crypto";
import { CHANGES, MAIL_SWITCHES, type MailKind } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Backend } from "../backend";
import { transact } from "../db/change";
import { accounts } from "../db/schema";
import type { Db } from "../db/statement";
import { digest } from "../lib/secrets";
import type { Account } from "../services/accounts";

export const STOP_PAGES = "/mail/stop";

/** To follow "emails with". */
export const MAIL_NAMES: Record<MailKind, string> = {
  reminders: "reminders",
  nudges: "nudges",
  claims: "news of your claims",
  digest: "the daily digest",
};

export interface StopLink {
  kind: MailKind;
  userId: string;
  signature: string;
}

const signatureOf = ({ mailKey, email }: Account, kind: MailKind): string =>
  createHmac("sha256", mailKey).update(`${kind} ${email}`).digest("hex").slice(0, 32);

export const stopPath = (account: Account, kind: MailKind): string =>
  `${STOP_PAGES}/${kind}/${account.id}/${signatureOf(account, kind)}`;

export async function isGenuine(db: Db, { kind, userId, signature }: StopLink): Promise<boolean> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, userId));
  // Comparing digests takes a time that tells nothing of the signature.
  return account !== undefined && digest(signature) === digest(signatureOf(account, kind));
}

export const stopMail = (backend: Backend, { kind, userId }: StopLink): Promise<void> =>
  transact(backend, userId, async ({ db, signal }) => {
    await db
      .update(accounts)
      .set({ [MAIL_SWITCHES[kind]]: false })
      .where(eq(accounts.id, userId));
    signal([userId], CHANGES.me);
  });
