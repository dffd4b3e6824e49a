import { CHANGES, type LinkProof, type RedeemedLink } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, gt, isNull, lt, ne, or, sql, type SQL } from "drizzle-orm";
import type { Visitor } from "../backend";
import { transact, type Transaction } from "../db/change";
import { accounts, people, sessions, signInLinks } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";
import { HttpError } from "../lib/http-error";
import { digest } from "../lib/secrets";
import { createAccount, findAccount } from "./accounts";
import { admitting, requireInvitation } from "./admission";
import { readMe } from "./profile";
import { createSession, sessionOfVisitor } from "./sessions";

type SignInLink = typeof signInLinks.$inferSelect;

const DAY = new Intl.DateTimeFormat("en-GB", { dateStyle: "long" });

const isUsableBy = (retryHash: string | undefined): SQL | undefined =>
  and(
    gt(signInLinks.expiresAt, sql`now()`),
    or(isNull(signInLinks.spentBy), retryHash ? eq(signInLinks.spentBy, retryHash) : undefined),
  );

async function linkOfToken(
  db: Db,
  token: string,
  isUsable: SQL | undefined,
): Promise<SignInLink | undefined> {
  const isThisLink = eq(signInLinks.tokenHash, digest(token));
  return (await db.select().from(signInLinks).where(and(isThisLink, isUsable)))[0];
}

/** A wrong code uses up one try of every open link for the address. With the limit on mail, that bounds guessing. */
async function linkOfCode(
  db: Db,
  { email, code }: { email: string; code: string },
  isUsable: SQL | undefined,
): Promise<SignInLink | undefined> {
  const isOpen = and(
    eq(signInLinks.email, email),
    lt(signInLinks.codeTries, LIMITS.signInCodeTries),
    isUsable,
  );
  const [link] = await db
    .select()
    .from(signInLinks)
    .where(and(isOpen, eq(signInLinks.codeHash, digest(code))));
  if (link) return link;
  await db
    .update(signInLinks)
    .set({ codeTries: sql`${signInLinks.codeTries} + 1` })
    .where(isOpen);
  return undefined;
}

/** Spends every link to the address. One that came with an `Idempotency-Key` stays for that request's retry. */
async function spendLinks(
  db: Db,
  { email, tokenHash }: SignInLink,
  retryHash: string | undefined,
): Promise<void> {
  const isNotKept = retryHash ? ne(signInLinks.tokenHash, tokenHash) : undefined;
  await db.delete(signInLinks).where(and(eq(signInLinks.email, email), isNotKept));
  if (retryHash)
    await db.update(signInLinks).set({ spentBy: retryHash }).where(eq(signInLinks.tokenHash, tokenHash));
}

async function whoseAccount(db: Db, userId: string): Promise<HttpError> {
  const { name, createdAt } = onlyRow(await db.select().from(people).where(eq(people.id, userId)));
  const account = name ? `An account named ${name}` : "An account";
  const question = `${account} was made with this address on ${DAY.format(createdAt)}. Is it yours?`;
  return new HttpError("WHOSE_ACCOUNT", question, { name, createdAt: createdAt.toISOString() });
}

/**
 * Anyone can sign up with someone else's address, so an unproven account opens only to a person who says it is theirs.
 * Undefined if they need a new one.
 */
async function accountOfMailbox(
  { db, signal }: Transaction,
  email: string,
  answer: LinkProof["existing"],
  signedInAs: string | undefined,
): Promise<string | undefined> {
  const holder = await findAccount(db, email);
  if (holder?.emailProven) return holder.id;
  if (holder) {
    if (!answer && holder.id !== signedInAs) throw await whoseAccount(db, holder.id);
    signal([holder.id], CHANGES.me);
    if (answer !== "not-mine") return holder.id;
    await db.update(accounts).set({ emailDisowned: true }).where(eq(accounts.id, holder.id));
  }
  return undefined;
}

/** An invitation that comes with the redemption replaces the one that the mail was asked with. */
const withInvitation = (link: SignInLink, { inviteCode, childLinkToken }: LinkProof): SignInLink => ({
  ...link,
  inviteCode: inviteCode ?? link.inviteCode,
  childLinkHash: childLinkToken ? digest(childLinkToken) : link.childLinkHash,
});

async function signUpByLink(visitor: Visitor, link: SignInLink): Promise<string> {
  if (!link.byOperator) await requireInvitation(visitor, link);
  return (await createAccount(visitor.db, link.email, null)).id;
}

export async function redeemSignInLink(visitor: Visitor, proof: LinkProof): Promise<RedeemedLink> {
  const retryHash = visitor.retry && digest(visitor.retry.key);
  const isUsable = isUsableBy(retryHash);
  const findLink = (db: Db): Promise<SignInLink | undefined> =>
    "token" in proof ? linkOfToken(db, proof.token, isUsable) : linkOfCode(db, proof, isUsable);

  const redeem = async (transaction: Transaction): Promise<RedeemedLink | undefined> => {
    const { db } = transaction;
    const found = await findLink(db);
    // Not thrown, so that a wrong code's try is committed.
    if (!found) return undefined;
    const link = withInvitation(found, proof);
    const carried = await sessionOfVisitor({ ...visitor, db });
    const userId =
      (await accountOfMailbox(transaction, link.email, proof.existing, carried?.userId)) ??
      (await signUpByLink({ ...visitor, db }, link));
    await spendLinks(db, link, retryHash);
    // The operator's link was not mailed, so it proves nothing about the mailbox.
    if (!link.byOperator) await db.update(accounts).set({ emailProven: true }).where(eq(accounts.id, userId));

    const token = (carried?.userId === userId && visitor.token) || (await createSession(db, userId));
    await db
      .update(sessions)
      .set({ provenAt: sql`now()` })
      .where(eq(sessions.tokenHash, digest(token)));
    const { inviteCode, confirmsEmail } = link;
    const user = await readMe(db, userId);
    return { token, user, inviteCode, offerPassword: !confirmsEmail || !user.hasPassword };
  };

  const email = "token" in proof ? (await findLink(visitor.db))?.email : proof.email;
  // Counted apart from sign-ups with a password, where anyone can name this address.
  const guess = { guesser: `mailbox ${email}`, code: proof.inviteCode };
  const redeemed = email && (await admitting(visitor, guess, () => transact(visitor, email, redeem)));
  if (redeemed) return redeemed;
  throw new HttpError(
    "BAD_CREDENTIALS",
    "token" in proof
      ? "This link has expired or was already used. Ask for a new one."
      : "That code is wrong or has expired. Check it, or ask for a new one.",
  );
}
