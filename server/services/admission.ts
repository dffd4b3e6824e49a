/** Who may make an account when `SIGN_UP` is `invited`. */
import { sql } from "drizzle-orm";
import type { Visitor } from "../backend";
import { accounts, childLinks } from "../db/schema";
import type { Db } from "../db/statement";
import { HttpError } from "../lib/http-error";
import { isOpenChildLink } from "./child-links";
import { groupWithCode } from "./invitations";
import { limitAdmissionGuesses } from "./rate-limits";

interface Grounds {
  inviteCode?: string | null;
  childLinkHash?: string | null;
}

const invitationNeeded = (message: string): HttpError => new HttpError("INVITATION_NEEDED", message);

const hasAccounts = async (db: Db): Promise<boolean> =>
  (await db.select({ id: accounts.id }).from(accounts).limit(1)).length > 0;

/** Those who find the server empty take turns until their commit, so only one of them is first. */
async function isFirstAccount(db: Db): Promise<boolean> {
  if (await hasAccounts(db)) return false;
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('gift-list first account'), 0)`);
  return !(await hasAccounts(db));
}

/** Call it in the transaction that makes the account, and that inside `admitting`. */
export async function requireInvitation(
  { db, signUp }: Pick<Visitor, "db" | "signUp">,
  { inviteCode, childLinkHash }: Grounds,
): Promise<void> {
  if (signUp === "open" || (await isFirstAccount(db))) return;
  if (childLinkHash && (await db.$count(childLinks, isOpenChildLink(childLinkHash))) > 0) return;
  if (inviteCode) return void (await groupWithCode(db, inviteCode));
  throw invitationNeeded(
    childLinkHash
      ? "The link that you opened has been used or has expired. Ask for a new one, or for an invite code."
      : "New accounts here need an invitation. Ask your group for its invite link or code.",
  );
}

/** Counts a wrong code as a guess. That happens outside the transaction, which a refusal rolls back. */
export async function admitting<Result>(
  visitor: Visitor,
  guess: { guesser: string; code: string | undefined },
  signUp: () => Promise<Result>,
): Promise<Result> {
  if (visitor.signUp === "open") return signUp();
  try {
    return await limitAdmissionGuesses(visitor, guess.guesser, guess.code, signUp);
  } catch (error) {
    if (!(error instanceof HttpError) || error.code !== "CODE_NOT_FOUND") throw error;
    throw invitationNeeded("That invitation doesn't work. Check the code, or ask for a new one.");
  }
}
