import { CHANGES, type EmailChange, type Me } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, transact } from "../db/change";
import { accounts, signInLinks } from "../db/schema";
import { forbidden } from "../lib/http-error";
import { emailTaken, findAccount } from "./accounts";
import { requireCurrentPassword } from "./passwords";
import { readMe } from "./profile";
import { drawOnQuotas } from "./rate-limits";
import { mailConfirmationLater } from "./sign-in-mail";

/** The new address counts at once, and is unproven until a mail to it is redeemed. */
export async function changeEmail(caller: Caller, { email, currentPassword }: EmailChange): Promise<Me> {
  const { userId } = caller;
  const before = await requireCurrentPassword(caller, currentPassword);
  if (before.email === email && !before.emailDisowned) return readMe(caller.db, userId);
  if (!before.passwordHash)
    throw forbidden("Set a password first, so that a slip in the new address cannot lock you out.");
  await drawOnQuotas(caller, { emailChanges: userId });

  // It bears on two addresses, and this is the scope that covers both.
  const me = await transact(caller, ALL_VISIBILITY, async ({ db, signal }) => {
    const holder = await findAccount(db, email);
    if (holder && holder.id !== userId) throw emailTaken("Use another one.");
    await db
      .update(accounts)
      .set({ email, emailProven: false, emailDisowned: false })
      .where(eq(accounts.id, userId));
    // A link to the old address would now open a new, empty account.
    if (!before.emailDisowned) await db.delete(signInLinks).where(eq(signInLinks.email, before.email));
    signal([userId], CHANGES.me);
    return readMe(db, userId);
  });
  mailConfirmationLater(caller, email);
  return me;
}
