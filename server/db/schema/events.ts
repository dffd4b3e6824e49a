import { EVENT_TYPES } from "@shared/api";
import { boolean, date, foreignKey, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, randomId, setNull, stamp } from "./columns";
import { groups, memberships } from "./groups";
import { accounts, people } from "./people";

export const eventType = pgEnum("event_type", EVENT_TYPES);

export const events = pgTable(
  "events",
  {
    id: randomId(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, cascade),
    title: text().notNull(),
    date: date().notNull(),
    type: eventType().notNull(),
    yearly: boolean().notNull(),
    personId: uuid().references(() => people.id, setNull),
    /** Set on the event of a shared birthday, which goes with that person's membership. */
    birthdayOf: uuid(),
    createdBy: uuid().references(() => accounts.id, setNull),
    seq: arrivalOrder(),
  },
  (table) => [
    index().on(table.groupId),
    index().on(table.personId),
    index().on(table.createdBy),
    unique("events_one_birthday").on(table.birthdayOf, table.groupId),
    foreignKey({
      name: "events_membership_fk",
      columns: [table.groupId, table.birthdayOf],
      foreignColumns: [memberships.groupId, memberships.personId],
    }).onDelete("cascade"),
  ],
);

/** An account's or a child's. The year is for that person and their parents alone. */
export const birthdays = pgTable("birthdays", {
  personId: uuid()
    .primaryKey()
    .references(() => people.id, cascade),
  date: date().notNull(),
  shared: boolean().notNull().default(false),
});

export const nudges = pgTable(
  "nudges",
  {
    id: randomId(),
    fromId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    toId: uuid()
      .notNull()
      .references(() => people.id, cascade),
    /** The weekly limit holds across groups, so a nudge outlives its group. */
    groupId: uuid().references(() => groups.id, setNull),
    createdAt: stamp(),
  },
  (table) => [index().on(table.fromId, table.toId), index().on(table.toId), index().on(table.groupId)],
);
