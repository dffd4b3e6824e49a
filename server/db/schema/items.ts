import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { bytes, cascade, instant, plainText, randomId, setNull, stamp } from "./columns";
import { memberships } from "./groups";
import { accounts, people } from "./people";

/** Wishes, and the ideas that givers add to a list behind its owner's back. */
export const items = pgTable(
  "items",
  {
    id: randomId(),
    /** No foreign key: a deleted person's items show to nobody, and are left to `sweep.ts`. */
    ownerId: uuid().notNull(),
    isIdea: boolean().notNull().default(false),
    /** Who added an idea. */
    authorId: uuid().references(() => accounts.id, setNull),
    title: text().notNull(),
    url: text(),
    note: text(),
    priceText: text(),
    /** How many are wished for. Null: any number. */
    quantity: integer().default(1),
    photoVersion: uuid(),
    /** Sorts the list. Replies carry a position counted per viewer, because gaps here would tell of hidden wishes. */
    rank: integer().notNull(),
    /** Shown only in the groups of `item_groups`, and so private when there are none. */
    limited: boolean().notNull().default(false),
    receivedAt: instant(),
    /** An open wish that every group finds, unless it sees only picked ones. These are counted from an index alone. */
    isCommon: boolean()
      .notNull()
      .generatedAlwaysAs(sql`not is_idea and not limited and received_at is null`),
    isOnList: boolean()
      .notNull()
      .generatedAlwaysAs(sql`received_at is null`),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  (table) => [
    index().on(table.ownerId, table.isIdea, table.rank),
    index().on(table.ownerId, table.createdAt),
    index("items_common_index")
      .on(table.ownerId, table.rank)
      .where(sql`${table.isCommon}`),
    index("items_on_list_index")
      .on(table.ownerId, table.isIdea, table.rank)
      .where(sql`${table.receivedAt} is null`),
    index("items_limited_index")
      .on(table.ownerId, table.rank)
      .where(sql`${table.limited}`),
    unique("items_as_claimed").on(table.id, table.ownerId, table.isCommon, table.isOnList),
    plainText("plain_words", table.title, table.url, table.note, table.priceText),
    index()
      .on(table.authorId)
      .where(sql`${table.authorId} is not null`),
    check("only_ideas_have_authors", sql`${table.isIdea} or ${table.authorId} is null`),
    check("positive_quantity", sql`${table.quantity} > 0`),
    check("only_wishes_are_limited", sql`not (${table.isIdea} and ${table.limited})`),
  ],
);

/**
 * The audience of a limited wish, and for any other the groups that it is picked for.
 * A row goes with the owner's membership, so rejoining reveals nothing.
 */
export const itemGroups = pgTable(
  "item_groups",
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, cascade),
    groupId: uuid().notNull(),
    ownerId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.groupId] }),
    foreignKey({
      name: "item_groups_membership_fk",
      columns: [table.groupId, table.ownerId],
      foreignColumns: [memberships.groupId, memberships.personId],
    }).onDelete("cascade"),
    index().on(table.groupId, table.ownerId),
  ],
);

/** A wish's photo or a person's avatar, as JPEG. One that has lost its subject waits for `sweep.ts`. */
export const photos = pgTable(
  "photos",
  {
    id: randomId(),
    itemId: uuid()
      .unique("photos_item_id_unique")
      .references(() => items.id, setNull),
    personId: uuid()
      .unique("photos_person_id_unique")
      .references(() => people.id, setNull),
    large: bytes().notNull(),
    thumb: bytes().notNull(),
  },
  (table) => [
    check("one_subject", sql`num_nonnulls(${table.itemId}, ${table.personId}) <= 1`),
    index("photos_unattached_index")
      .on(table.id)
      .where(sql`${table.itemId} is null and ${table.personId} is null`),
  ],
);
