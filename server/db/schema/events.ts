import { EVENT_TYPES } from "@shared/api";
import { boolean, date, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, randomId, setNull, stamp } from "./columns";
import { groups } from "./groups";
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
    createdBy: uuid().references(() => accounts.id, setNull),
    seq: arrivalOrder(),
  },
  (table) => [index().on(table.groupId), index().on(table.personId), index().on(table.createdBy)],
);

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
