import { ACTIVITY_KINDS, type NoticeKind, type NoticeMailKind, type WishChange } from "@shared/api";
import { sql } from "drizzle-orm";
import {
  boolean,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, instant, randomId, setNull, stamp } from "./columns";
import { memberships } from "./groups";
import { items } from "./items";
import { accounts, people } from "./people";

export const activityKind = pgEnum("activity_kind", ACTIVITY_KINDS);

/** A group's feed. It holds references and no names, so an entry goes with its wish or its person's membership. */
export const activities = pgTable(
  "activities",
  {
    id: randomId(),
    groupId: uuid().notNull(),
    /** The member who joined, the child who was added, or the owner of the wish. */
    personId: uuid().notNull(),
    actorId: uuid().references(() => people.id, setNull),
    kind: activityKind().notNull(),
    itemId: uuid().references(() => items.id, cascade),
    createdAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    foreignKey({
      name: "activities_membership_fk",
      columns: [table.groupId, table.personId],
      foreignColumns: [memberships.groupId, memberships.personId],
    }).onDelete("cascade"),
    index().on(table.groupId, table.createdAt, table.seq),
    index().on(table.groupId, table.personId),
    index().on(table.itemId),
    index().on(table.actorId),
  ],
);

/** `userId` and `listOwnerId` have no foreign keys: a deleted person can leave so many that `sweep.ts` takes them. */
export const notices = pgTable(
  "notices",
  {
    id: randomId(),
    userId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    message: text().notNull(),
    itemTitle: text(),
    recipientName: text(),
    /** The list concerned. A notice about a claim outlives it; the other kinds show only while the reader can open it. */
    listOwnerId: uuid(),
    /** Makes a notice show only while the reader can see that wish. */
    itemId: uuid().references(() => items.id, cascade),
    /** Set on `item_added`: when the first and the last of its wishes were added. */
    wishesFrom: instant(),
    wishesUntil: instant(),
    /** Set on `claimed_item_changed`. */
    changes: jsonb().$type<WishChange[]>(),
    /** Set on `nudged`, whose message holds the sender's name and so goes with their account. */
    senderId: uuid().references(() => accounts.id, cascade),
    read: boolean().notNull().default(false),
    /** The mail that is to tell of it if it stays unread. Null once that is queued. */
    awaitedMail: text().$type<NoticeMailKind>(),
    createdAt: stamp(),
    seq: arrivalOrder(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.seq),
    index("notices_unread_index")
      .on(table.userId, table.listOwnerId)
      .where(sql`not ${table.read}`),
    index("notices_awaiting_mail_index")
      .on(table.awaitedMail, table.createdAt)
      .where(sql`${table.awaitedMail} <> 'digest' and not ${table.read}`),
    index().on(table.listOwnerId),
    index()
      .on(table.senderId)
      .where(sql`${table.senderId} is not null`),
    index().on(table.itemId),
  ],
);

/** The groups whose feed a member gets no notices of. A row goes with the membership. */
export const mutedGroups = pgTable(
  "muted_groups",
  { userId: uuid().notNull(), groupId: uuid().notNull(), seq: arrivalOrder() },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId] }),
    foreignKey({
      name: "muted_groups_membership_fk",
      columns: [table.groupId, table.userId],
      foreignColumns: [memberships.groupId, memberships.personId],
    }).onDelete("cascade"),
  ],
);
