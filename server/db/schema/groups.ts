import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, plainText, randomId, setNull, stamp } from "./columns";
import { accounts, people } from "./people";

export const groups = pgTable(
  "groups",
  {
    id: randomId(),
    name: text().notNull(),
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
    joinedAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.personId] }),
    index().on(table.personId, table.groupId),
  ],
);
