/** Writes that bear on how an address signs in all take that address as their scope. */
import type { Credentials, NewAccount, PasswordChange, SignedIn } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { eq, gt, sql } from "drizzle-orm";
import type { Caller, Visitor } from "../backend";
import { transact, type Transaction } from "../db/change";
import { recallResult, rememberResult } from "../db/retries";
import { accounts, sessions } from "../db/schema";
import type { Db } from "../db/statement";
import { invalidField, notSignedIn, HttpError } from "../lib/http-error";
import { digest, passwordMatches, hashPassword } from "../lib/secrets";
import { accountsSigningInAs, createAccount, emailTaken, findAccount, type Account } from "./accounts";
import { admitting, requireInvitation } from "./admission";
import { readMe } from "./profile";
import { limitPasswordGuesses, limitSignUps } from "./rate-limits";
import { endSessions, createSession } from "./sessions";
import { mailConfirmationLater } from "./sign-in-mail";

const wrongCredentials = (): HttpError =>
  new HttpError("BAD_CREDENTIALS", "That email and password don't match.");

const signedIn = async (db: Db, userId: string): Promise<SignedIn> => ({
  token: await createSession(db, userId),
  user: await readMe(db, userId),
});

async function accountWithPassword(candidates: Account[], password: string): Promise<Account> {
  // An unknown address takes as long as a known one.
  if (candidates.length === 0) await passwordMatches(null, password);
  for (const account of candidates) if (await passwordMatches(account.passwordHash, password)) return account;
  throw wrongCredentials();
}

export async function signInWithPassword(
  visitor: Visitor,
  { email, password }: Credentials,
): Promise<SignedIn> {
  const candidates = await accountsSigningInAs(visitor.db, email);
  const hashes = candidates.map(({ passwordHash }) => passwordHash);
  const { id, passwordHash } = await limitPasswordGuesses(visitor, email, hashes, () =>
    accountWithPassword(candidates, password),
  );
  return transact(visitor, email, async ({ db }) => {
    // The password or the address may have been changed while it was being checked.
    const current = (await accountsSigningInAs(db, email)).find((account) => account.id === id);
    if (current?.passwordHash !== passwordHash) throw wrongCredentials();
    return signedIn(db, id);
  });
}

export async function signUpWithPassword(visitor: Visitor, request: NewAccount): Promise<SignedIn> {
  const { email, password, inviteCode, childLinkToken } = request;
  await limitSignUps(visitor, email);
  // The request's own fingerprint would be a fast digest of the password.
  const retry = visitor.retry && { key: visitor.retry.key, fingerprint: "sign-up" };
  const passwordHash = await hashPassword(password);

  const create = async ({ db }: Transaction): Promise<SignedIn | null> => {
    const existing = await findAccount(db, email);
    if (existing && retry && (await recallResult(db, existing.id, retry))) return null;
    // First, so that a stranger does not learn which addresses have accounts.
    const childLinkHash = childLinkToken && digest(childLinkToken);
    await requireInvitation({ ...visitor, db }, { inviteCode, childLinkHash });
    if (existing) throw emailTaken("Sign in, or choose “Email me a link”.");
    const { id } = await createAccount(db, email, passwordHash);
    if (retry) await rememberResult(db, id, retry, null);
    return signedIn(db, id);
  };
  const guess = { guesser: `${email} ${visitor.network}`, code: inviteCode };
  const created = await admitting(visitor, guess, () => transact(visitor, email, create));
  if (!created) return signInWithPassword(visitor, request);
  mailConfirmationLater(visitor, email);
  return created;
}

/** The session has just redeemed a mailed link, which stands in for a forgotten password. */
const JUST_PROVEN = gt(sessions.provenAt, sql`now() - make_interval(mins => ${LIMITS.signInLinkMinutes})`);

/** Guards a change to how the caller signs in, and gives their account. `newPassword` passes if it is set already. */
export async function requireCurrentPassword(
  caller: Caller,
  currentPassword: string | undefined,
  newPassword?: string,
): Promise<Account> {
  const [holder] = await caller.db
    .select({ account: accounts, justProven: JUST_PROVEN })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.userId))
    .where(eq(sessions.id, caller.sessionId));
  if (!holder) throw notSignedIn();
  const { id, passwordHash } = holder.account;
  if (!passwordHash || holder.justProven) return holder.account;

  const given = [currentPassword, newPassword].filter((password) => password !== undefined);
  const missing = invalidField("currentPassword", "Enter your current password.");
  if (given.length === 0) throw missing;
  await limitPasswordGuesses(caller, id, [passwordHash], async () => {
    for (const password of given) if (await passwordMatches(passwordHash, password)) return;
    const message = "That is not your current password.";
    throw new HttpError("BAD_CREDENTIALS", message, { currentPassword: message });
  }).catch((error: unknown) => {
    throw !currentPassword && error instanceof HttpError && error.code === "BAD_CREDENTIALS"
      ? missing
      : error;
  });
  return holder.account;
}

export async function setPassword(
  caller: Caller,
  { password, currentPassword }: PasswordChange,
): Promise<void> {
  const { userId, sessionId } = caller;
  // After a lost reply the new password is the current one, and the retry must pass.
  const { email } = await requireCurrentPassword(caller, currentPassword, password);
  const passwordHash = await hashPassword(password);
  const ended = await transact(caller, email, async ({ db }) => {
    const stillOpen = await db
      .update(sessions)
      .set({ provenAt: null })
      .where(eq(sessions.id, sessionId))
      .returning();
    if (stillOpen.length === 0) throw notSignedIn();
    await db.update(accounts).set({ passwordHash }).where(eq(accounts.id, userId));
    return endSessions(db, userId, sessionId);
  });
  caller.live.closeSessions(ended);
}
