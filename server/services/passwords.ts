/** Writes that bear on how an address signs in all take that address as their scope. */
import type { Credentials, PasswordChange, SignedIn } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { eq, gt, sql } from "drizzle-orm";
import type { Caller, Visitor } from "../backend";
import { transact } from "../db/change";
import { recallResult, rememberResult } from "../db/retries";
import { accounts, sessions } from "../db/schema";
import type { Db } from "../db/statement";
import { invalidField, notSignedIn, HttpError } from "../lib/http-error";
import { passwordMatches, hashPassword } from "../lib/secrets";
import { findAccount, createAccount } from "./accounts";
import { readMe } from "./profile";
import { endSessions, createSession } from "./sessions";

const wrongCredentials = (): HttpError =>
  new HttpError("BAD_CREDENTIALS", "That email and password don't match.");

const signedIn = async (db: Db, userId: string): Promise<SignedIn> => ({
  token: await createSession(db, userId),
  user: await readMe(db, userId),
});

export async function signInWithPassword(
  visitor: Visitor,
  { email, password }: Credentials,
): Promise<SignedIn> {
  const account = await findAccount(visitor.db, email);
  if (!(await passwordMatches(account?.passwordHash, password)) || !account) throw wrongCredentials();
  return transact(visitor, email, async ({ db }) => {
    // The password may have been changed or cleared while it was being checked.
    if ((await findAccount(db, email))?.passwordHash !== account.passwordHash) throw wrongCredentials();
    return signedIn(db, account.id);
  });
}

export async function signUpWithPassword(visitor: Visitor, credentials: Credentials): Promise<SignedIn> {
  const { email, password } = credentials;
  // The request's own fingerprint would be a fast digest of the password.
  const retry = visitor.retry && { key: visitor.retry.key, fingerprint: "sign-up" };
  const passwordHash = await hashPassword(password);

  const created = await transact(visitor, email, async ({ db }) => {
    const existing = await findAccount(db, email);
    if (existing && retry && (await recallResult(db, existing.id, retry))) return null;
    if (existing)
      throw new HttpError("EMAIL_TAKEN", "There is already an account with this email. Sign in instead.");
    const { id } = await createAccount(db, email, passwordHash);
    if (retry) await rememberResult(db, id, retry, null);
    return signedIn(db, id);
  });
  return created ?? signInWithPassword(visitor, credentials);
}

/** The session has just redeemed a mailed link, which stands in for a forgotten password. */
const JUST_PROVEN = gt(sessions.provenAt, sql`now() - make_interval(mins => ${LIMITS.signInLinkMinutes})`);

export async function setPassword(
  caller: Caller,
  { password, currentPassword }: PasswordChange,
): Promise<void> {
  const { userId, sessionId } = caller;
  const [holder] = await caller.db
    .select({
      email: accounts.email,
      passwordHash: accounts.passwordHash,
      justProven: JUST_PROVEN,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  if (!holder) throw notSignedIn();

  if (holder.passwordHash && !holder.justProven) {
    if (!currentPassword) throw invalidField("currentPassword", "Enter your current password.");
    if (!(await passwordMatches(holder.passwordHash, currentPassword))) {
      const message = "That is not your current password.";
      throw new HttpError("BAD_CREDENTIALS", message, { currentPassword: message });
    }
  }

  const passwordHash = await hashPassword(password);
  const ended = await transact(caller, holder.email, async ({ db }) => {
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
