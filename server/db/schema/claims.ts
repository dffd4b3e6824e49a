import { CLAIM_STATUSES } from "@shared/api";
import { sql } from "drizzle-orm";
import { boolean, check, foreignKey, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, randomId, setNull, stamp } from "./columns";
import { items } from "./items";
import { accounts, people } from "./people";

export const claimStatus = pgEnum("claim_status", CLAIM_STATUSES);

/** Only `server/visibility` may touch this table, which is why the schema's index does not export it. */
export const claims = pgTable(
  "claims",
  {
    /** The primary key, so one wish has at most one claim. */
    itemId: uuid().primaryKey(),
    /** Copies of the item's own, which the foreign key keeps exact. They let a list's claims be counted alone. */
    ownerId: uuid()
      .notNull()
      .references(() => people.id, cascade),
    isCommon: boolean().notNull(),
    claimerId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    anonymous: boolean().notNull(),
    status: claimStatus().notNull().default("claimed"),
    /** The wish was edited after it was claimed. */
    changed: boolean().notNull().default(false),
    /** Set while a purchase is hidden from its claimer: the title and name as they last saw them. */
    keptTitle: text(),
    keptRecipient: text(),
    createdAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    foreignKey({
      name: "claims_item_fk",
      columns: [table.itemId, table.ownerId, table.isCommon],
      foreignColumns: [items.id, items.ownerId, items.isCommon],
    })
      .onDelete("cascade")
      .onUpdate("cascade"),
    index().on(table.claimerId),
    index().on(table.ownerId, table.isCommon),
    check("kept_together", sql`(${table.keptTitle} is null) = (${table.keptRecipient} is null)`),
  ],
);

/**
 * A giver's own record of a gift that they purchased or gave. It is written when they do, so that nothing
 * which later deletes the claim has to remember it. Only `server/visibility` may touch this table too.
 */
export const purchases = pgTable(
  "purchases",
  {
    id: randomId(),
    giverId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    /** Null once the claim is gone. */
    itemId: uuid().references(() => claims.itemId, setNull),
    /** Both are null once the recipient is deleted. */
    recipientId: uuid().references(() => people.id, setNull),
    recipientName: text(),
    /** As it was when bought. */
    title: text().notNull(),
    given: boolean().notNull(),
    createdAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    unique("purchases_one_per_giver").on(table.itemId, table.giverId),
    index().on(table.giverId),
    index().on(table.recipientId),
  ],
);
