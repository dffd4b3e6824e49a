import type { LinkProof, SignedIn } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Visitor } from "../backend";
import { transact } from "../db/change";
import { accounts, sessions, signInLinks } from "../db/schema";
import type { Db } from "../db/statement";
import { HttpError } from "../lib/http-error";
import { digest, randomCode, randomSecret } from "../lib/secrets";
import { findAccount, createAccount } from "./accounts";
import { readMe } from "./profile";
import { endSessions, findSession, createSession } from "./sessions";

const isUnexpired = gt(signInLinks.expiresAt, sql`now()`);

/** The same for known and unknown addresses: the link creates the account if there is none. */
export async function mailSignInLink({ db, mailer, publicUrl }: Visitor, email: string): Promise<void> {
  const token = randomSecret();
  const code = randomCode("0123456789", 6);
  await db.insert(signInLinks).values({
    tokenHash: digest(token),
    email,
    codeHash: digest(code),
    expiresAt: sql`now() + make_interval(mins => ${LIMITS.signInLinkMinutes})`,
  });
  await mailer.send({
    to: email,
    subject: "Sign in to Gift List",
    text: [
      `Type this code in Gift List: ${code}`,
      // In the fragment, the token reaches no log and no other site.
      `Or open this link:\n${publicUrl}/sign-in/link#${token}`,
      `Either works once, for ${LIMITS.signInLinkMinutes} minutes.\nIf you did not ask to sign in, ignore this email.`,
    ].join("\n\n"),
  });
}

/** Finds the link that a proof belongs to. A typed code uses up one try of every open link for the address. */
async function findLink(db: Db, proof: LinkProof): Promise<typeof signInLinks.$inferSelect | undefined> {
  if ("token" in proof) {
    const isThisLink = eq(signInLinks.tokenHash, digest(proof.token));
    return (await db.select().from(signInLinks).where(and(isThisLink, isUnexpired)))[0];
  }
  const tried = await db
    .update(signInLinks)
    .set({ codeTries: sql`${signInLinks.codeTries} + 1` })
    .where(
      and(eq(signInLinks.email, proof.email), lt(signInLinks.codeTries, LIMITS.signInCodeTries), isUnexpired),
    )
    .returning();
  return tried.find(({ codeHash }) => codeHash === digest(proof.code));
}

export async function redeemSignInLink(visitor: Visitor, proof: LinkProof): Promise<SignedIn> {
  const spent = new HttpError(
    "BAD_CREDENTIALS",
    "token" in proof
      ? "This link has expired or was already used. Ask for a new one."
      : "That code is wrong or has expired. Check it, or ask for a new one.",
  );
  const link = await findLink(visitor.db, proof);
  if (!link) throw spent;
  const { email } = link;

  const { ended, reply } = await transact(visitor, email, async ({ db }) => {
    const open = await db.delete(signInLinks).where(eq(signInLinks.email, email)).returning();
    if (!open.some(({ tokenHash }) => tokenHash === link.tokenHash)) throw spent;

    const account = (await findAccount(db, email)) ?? (await createAccount(db, email, null));
    const carried = visitor.token && (await findSession(db, visitor.token));
    const ownToken = carried && carried.userId === account.id ? visitor.token : undefined;

    // Anyone can sign up with someone else's address. Its first proof takes the account back from them.
    const takesOver = !account.emailProven && !ownToken;
    const ended = takesOver ? await endSessions(db, account.id) : [];
    await db
      .update(accounts)
      .set({ emailProven: true, ...(takesOver && { passwordHash: null }) })
      .where(eq(accounts.id, account.id));

    const token = ownToken ?? (await createSession(db, account.id));
    await db
      .update(sessions)
      .set({ provenAt: sql`now()` })
      .where(eq(sessions.tokenHash, digest(token)));
    return { ended, reply: { token, user: await readMe(db, account.id) } };
  });
  visitor.live.closeSessions(ended);
  return reply;
}
