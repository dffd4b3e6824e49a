import { eq } from "drizzle-orm";
import { accounts, people } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";

export type Account = typeof accounts.$inferSelect;

export const findAccount = async (db: Db, email: string): Promise<Account | undefined> =>
  (await db.select().from(accounts).where(eq(accounts.email, email)))[0];

/** The display name stays empty until the app asks for it. */
export async function createAccount(db: Db, email: string, passwordHash: string | null): Promise<Account> {
  const { id } = onlyRow(
    await db.insert(people).values({ type: "user", name: "" }).returning({ id: people.id }),
  );
  return onlyRow(await db.insert(accounts).values({ id, email, passwordHash }).returning());
}
