/** Only `server/visibility` may touch these tables, which is why the schema's index does not export them. */
import { CLAIM_STATUSES } from "@shared/api";
import { sql, type Column, type SQL } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, instant, plainText, randomId, setNull, stamp } from "./columns";
import { events } from "./events";
import { items } from "./items";
import { accounts, people } from "./people";

export const claimStatus = pgEnum("claim_status", CLAIM_STATUSES);

/** What all the givers of one wish have in common. It ends with its last share. */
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
    isOnList: boolean().notNull(),
    /** Any giver may join. It applies to a wish for one. */
    open: boolean().notNull().default(false),
    note: text(),
    /** The wish asks for more than its givers have taken. Kept by `recountClaims`. */
    someLeft: boolean().notNull().default(false),
    /** When another giver last asked whether it is still being bought. */
    askedAt: instant(),
    createdAt: stamp(),
  },
  (table) => [
    foreignKey({
      name: "claims_item_fk",
      columns: [table.itemId, table.ownerId, table.isCommon, table.isOnList],
      foreignColumns: [items.id, items.ownerId, items.isCommon, items.isOnList],
    })
      .onDelete("cascade")
      .onUpdate("cascade"),
    unique("claims_as_shared").on(table.itemId, table.ownerId, table.isOnList),
    index().on(table.ownerId, table.isCommon, table.someLeft),
    index("claims_detailed_index")
      .on(table.ownerId)
      .where(sql`${table.isOnList} and (${table.open} or ${table.note} is not null)`),
    plainText("plain_note", table.note),
  ],
);

/** What a giver alone knows about their gift. A record of a purchase keeps a copy. */
const privateColumns = () => ({
  /** Null once the event is gone. The occasion keeps its title and date. */
  occasionEventId: uuid().references(() => events.id, setNull),
  occasionTitle: text(),
  occasionDate: date(),
  /** As typed. */
  paid: text(),
});

/** The last day on which a gift is not history: its occasion's once it is given, and until then none. */
export const currentUntil = ({ given, occasionDate }: Record<"given" | "occasionDate", Column>): SQL =>
  sql`(case when ${given} then ${occasionDate} else 'infinity'::date end)`;

/** One giver's place in a claim. */
export const shares = pgTable(
  "claim_shares",
  {
    id: randomId(),
    itemId: uuid().notNull(),
    /** Copies of the claim's own, so that a list's shares are read without its history. */
    ownerId: uuid().notNull(),
    isOnList: boolean().notNull(),
    giverId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    anonymous: boolean().notNull(),
    /**
     * Givers of one part give the same thing together, and always have the same `count` and `status`. A joint
     * gift is one part. A wish for several has a part for everyone who took some.
     */
    part: integer().notNull().default(0),
    count: integer().notNull().default(1),
    status: claimStatus().notNull().default("claimed"),
    /** The same for givers who added one another. They see each other's names, anonymous or not. */
    teamId: uuid(),
    markedGiven: boolean().notNull().default(false),
    /** Marked so by this giver, or purchased and received. `syncPurchases` keeps it, so that an index skips history. */
    given: boolean().notNull().default(false),
    ...privateColumns(),
    /** The wish was edited after it was claimed. */
    changed: boolean().notNull().default(false),
    /** Set while a purchase is hidden from this giver: the title and name as they last saw them. */
    keptTitle: text(),
    keptRecipient: text(),
    createdAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    foreignKey({
      name: "claim_shares_claim_fk",
      columns: [table.itemId, table.ownerId, table.isOnList],
      foreignColumns: [claims.itemId, claims.ownerId, claims.isOnList],
    })
      .onDelete("cascade")
      .onUpdate("cascade"),
    unique("claim_shares_one_per_giver").on(table.itemId, table.giverId),
    index().on(table.giverId, table.given, table.isOnList),
    index("claim_shares_current_index").on(table.giverId, currentUntil(table)),
    index("claim_shares_on_list_index")
      .on(table.ownerId, table.seq)
      .where(sql`${table.isOnList}`),
    index()
      .on(table.occasionEventId)
      .where(sql`${table.occasionEventId} is not null`),
    check("kept_together", sql`(${table.keptTitle} is null) = (${table.keptRecipient} is null)`),
    check("whole_occasion", sql`(${table.occasionTitle} is null) = (${table.occasionDate} is null)`),
    check("positive_count", sql`${table.count} > 0`),
    plainText("plain_details", table.occasionTitle, table.paid),
  ],
);

/**
 * A giver's own record of a gift that they purchased or gave. It is written when they do, so that nothing
 * which later deletes their share has to remember it.
 */
export const purchases = pgTable(
  "purchases",
  {
    id: randomId(),
    giverId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    /** Null once the giver is no longer in the claim. */
    shareId: uuid()
      .unique("purchases_one_per_share")
      .references(() => shares.id, setNull),
    /** Recognises the gift if its giver returns to it. No foreign key, since the wish may be long gone. */
    itemId: uuid(),
    /** Both are null once the recipient is deleted. */
    recipientId: uuid().references(() => people.id, setNull),
    recipientName: text(),
    /** As it was when bought. */
    title: text().notNull(),
    priceText: text(),
    count: integer().notNull().default(1),
    given: boolean().notNull(),
    ...privateColumns(),
    createdAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    index().on(table.giverId, table.given),
    index("purchases_current_records_index")
      .on(table.giverId, currentUntil(table))
      .where(sql`${table.shareId} is null`),
    index("purchases_records_by_item_index")
      .on(table.itemId)
      .where(sql`${table.shareId} is null`),
    index().on(table.recipientId),
    index()
      .on(table.occasionEventId)
      .where(sql`${table.occasionEventId} is not null`),
    plainText("plain_details", table.occasionTitle, table.paid, table.priceText),
  ],
);
