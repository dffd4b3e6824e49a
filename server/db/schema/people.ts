import type { Background } from "@shared/api";
import { sql } from "drizzle-orm";
import { boolean, index, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, instant, plainText, randomId, setNull, stamp } from "./columns";

export const personType = pgEnum("person_type", ["user", "child"]);

/** Everyone who has a list. Deleting a row here deletes the account or child with all that it owns. */
export const people = pgTable(
  "people",
  {
    id: randomId(),
    type: personType().notNull(),
    name: text().notNull(),
    /** Changes with the avatar, and so does its address. */
    photoVersion: uuid(),
    /** Sizes and tastes, shown above the list. */
    about: text(),
    createdAt: stamp(),
  },
  (table) => [plainText("plain_name", table.name)],
);

export const accounts = pgTable(
  "users",
  {
    id: uuid()
      .primaryKey()
      .references(() => people.id, cascade),
    email: text().notNull(),
    /** True once a mailed link or code has been redeemed. */
    emailProven: boolean().notNull().default(false),
    /** The mailbox's owner said that this account is not theirs. The address then serves its password alone. */
    emailDisowned: boolean().notNull().default(false),
    passwordHash: text(),
    nameLocked: boolean().notNull().default(false),
    background: text().$type<Background>().notNull().default("default"),
    christmasMode: boolean().notNull().default(false),
    notifyEvents: boolean().notNull().default(true),
    notifyActivity: boolean().notNull().default(true),
    mailReminders: boolean().notNull().default(true),
    mailNudges: boolean().notNull().default(true),
    mailClaims: boolean().notNull().default(true),
    mailDigest: boolean().notNull().default(false),
    /** Signs the links that stop mail. */
    mailKey: uuid().notNull().defaultRandom(),
    /** As the app last reported it. */
    timeZone: text(),
    /** When to look next for a morning's mail. The epoch until the first look. */
    morningAt: instant()
      .notNull()
      .default(sql`'epoch'`),
    /** Whom this person usually gives with. */
    partnerId: uuid().references(() => people.id, setNull),
  },
  (table) => [
    index().on(table.email),
    index()
      .on(table.morningAt)
      .where(sql`${table.emailProven}`),
    index()
      .on(table.partnerId)
      .where(sql`${table.partnerId} is not null`),
    uniqueIndex("users_email_holder")
      .on(table.email)
      .where(sql`not ${table.emailDisowned}`),
  ],
);

export const children = pgTable("children", {
  id: uuid()
    .primaryKey()
    .references(() => people.id, cascade),
  seq: arrivalOrder(),
});

export const childParents = pgTable(
  "child_parents",
  {
    childId: uuid()
      .notNull()
      .references(() => children.id, cascade),
    userId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    seq: arrivalOrder(),
  },
  (table) => [primaryKey({ columns: [table.childId, table.userId] }), index().on(table.userId)],
);

/** Deleted people whose items and notices `sweep.ts` has yet to delete. A trigger on `people` fills it. */
export const deletedPeople = pgTable("deleted_people", { id: uuid().primaryKey() });
