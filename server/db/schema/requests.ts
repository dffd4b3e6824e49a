import { integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { cascade, instant } from "./columns";
import { people } from "./people";

/** The result of a request that carried an `Idempotency-Key`, kept so that a retry creates nothing twice. */
export const retryKeys = pgTable(
  "retry_keys",
  {
    /** An account, or a child who holds a parent's phone. */
    userId: uuid()
      .notNull()
      .references(() => people.id, cascade),
    key: text().notNull(),
    fingerprint: text().notNull(),
    result: json(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** Counts of password, code and mail attempts, shared by every server on the database. */
export const attempts = pgTable("attempts", {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
