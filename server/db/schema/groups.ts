import { SHOWN_WISHES } from "@shared/api";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, plainText, randomId, setNull, stamp } from "./columns";
import { accounts, people } from "./people";

export const groups = pgTable(
  "groups",
  {
    id: randomId(),
    name: text().notNull(),
    description: text(),
    inviteCode: text().notNull().unique("groups_invite_code_unique"),
    createdBy: uuid().references(() => accounts.id, setNull),
    createdAt: stamp(),
  },
  (table) => [
    check("invite_code_format", sql`${table.inviteCode} ~ '^[A-HJ-NP-Z2-9]{8}$'`),
    plainText("plain_name", table.name),
    index().on(table.createdBy),
  ],
);

export const membershipRole = pgEnum("membership_role", ["admin", "member", "child"]);
export const shownWishes = pgEnum("shown_wishes", SHOWN_WISHES);

/** Whose lists a group shows: its members, and the children linked to it. */
export const memberships = pgTable(
  "memberships",
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, cascade),
    personId: uuid()
      .notNull()
      .references(() => people.id, cascade),
    role: membershipRole().notNull(),
    /** With `picked`, the group sees only the wishes that have a row for it in `item_groups`. */
    shows: shownWishes().notNull().default("all"),
    /** When false, the member gives only to their `recipients`. */
    givesToAll: boolean().notNull().default(true),
    joinedAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.personId] }),
    index().on(table.personId, table.groupId),
    index("memberships_picked_index")
      .on(table.personId)
      .where(sql`${table.shows} = 'picked'`),
    check("children_show_all", sql`${table.role} <> 'child' or ${table.shows} = 'all'`),
  ],
);

/** Whom a member gives to in a group, if not to everyone. A row goes when either of the two leaves. */
export const recipients = pgTable(
  "recipients",
  { groupId: uuid().notNull(), giverId: uuid().notNull(), personId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.giverId, table.personId] }),
    foreignKey({
      name: "recipients_giver_fk",
      columns: [table.groupId, table.giverId],
      foreignColumns: [memberships.groupId, memberships.personId],
    }).onDelete("cascade"),
    foreignKey({
      name: "recipients_person_fk",
      columns: [table.groupId, table.personId],
      foreignColumns: [memberships.groupId, memberships.personId],
    }).onDelete("cascade"),
    index().on(table.groupId, table.personId),
  ],
);
