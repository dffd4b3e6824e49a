import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { cascade, instant, randomId } from "./columns";
import { accounts } from "./people";

/** One row per signed-in device. */
export const sessions = pgTable(
  "sessions",
  {
    id: randomId(),
    userId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    pushToken: text(),
    /** When this device last said that it schedules reminders. */
    remindersSetAt: instant(),
    /** When this device last redeemed a mailed link, which stands in for a forgotten password. */
    provenAt: instant(),
    isHandedOver: boolean().notNull().default(false),
    /** Whom it was last handed over to. No foreign key: the session stays locked when the child goes. */
    childId: uuid(),
    pinHash: text(),
    pinTries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInLinks = pgTable(
  "sign_in_links",
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    codeTries: integer().notNull().default(0),
    /** Sent to confirm an account's address, and not because someone needs a way in. */
    confirmsEmail: boolean().notNull().default(false),
    /** The invitation that was open when the mail was asked for. */
    inviteCode: text(),
    /** The digest of the child link that was open then. */
    childLinkHash: text(),
    /** Made by whoever runs the server, so its address needs no invitation. */
    byOperator: boolean().notNull().default(false),
    /** The digest of the `Idempotency-Key` that spent the link. Only that request may be repeated. */
    spentBy: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);
