import { and, eq, not } from "drizzle-orm";
import { accounts, people } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";
import { HttpError } from "../lib/http-error";

export type Account = typeof accounts.$inferSelect;

/** The one account that mail to this address is for. */
export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
  const holdsIt = and(eq(accounts.email, email), not(accounts.emailDisowned));
  return (await db.select().from(accounts).where(holdsIt))[0];
}

/** That account, and after it any that lost the address and has not given another yet. */
export const accountsSigningInAs = (db: Db, email: string): Promise<Account[]> =>
  db.select().from(accounts).where(eq(accounts.email, email)).orderBy(accounts.emailDisowned);

export const emailTaken = (advice: string): HttpError =>
  new HttpError("EMAIL_TAKEN", `There is already an account with this email. ${advice}`);

/** The display name stays empty until the app asks for it. */
export async function createAccount(db: Db, email: string, passwordHash: string | null): Promise<Account> {
  const { id } = onlyRow(
    await db.insert(people).values({ type: "user", name: "" }).returning({ id: people.id }),
  );
  return onlyRow(await db.insert(accounts).values({ id, email, passwordHash }).returning());
}
