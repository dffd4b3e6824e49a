import { CLAIM_STATUSES } from "@shared/api";
import { sql } from "drizzle-orm";
import { boolean, check, foreignKey, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, stamp } from "./columns";
import { items } from "./items";
import { accounts } from "./people";

export const claimStatus = pgEnum("claim_status", CLAIM_STATUSES);

/** Only `server/visibility` may touch this table, which is why the schema's index does not export it. */
export const claims = pgTable(
  "claims",
  {
    /** The primary key, so one wish has at most one claim. */
    itemId: uuid().primaryKey(),
    /** Copies of the item's own, which the foreign key keeps exact. They let a list's claims be counted alone. */
    ownerId: uuid().notNull(),
    isCommon: boolean().notNull(),
    claimerId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    anonymous: boolean().notNull(),
    status: claimStatus().notNull().default("claimed"),
    /** The wish was edited after it was claimed. */
    changed: boolean().notNull().default(false),
    /** Set while a purchase outlives its claimer's sight of the wish: the words as they last saw them. */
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
