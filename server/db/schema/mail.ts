import type { MailKind } from "@shared/api";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { cascade, instant } from "./columns";
import { accounts } from "./people";

/** The queue of mail. It holds no address and no words, which are looked up at each try. */
export const mails = pgTable(
  "mails",
  {
    userId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    kind: text().$type<MailKind>().notNull(),
    /** The reader's date for a morning's mail, and otherwise the id of one of its notices. */
    topic: text().notNull(),
    noticeIds: uuid().array().notNull(),
    /** When to try next. Null once it is dealt with: the row then keeps that mail from being queued again. */
    dueAt: instant(),
    tries: integer().notNull().default(0),
    /** From here on it is too late to send. */
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.topic] }),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);
