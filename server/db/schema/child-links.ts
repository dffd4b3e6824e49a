import { CHILD_LINK_KINDS, NAMESAKE_ANSWERS } from "@shared/api";
import { foreignKey, index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { arrivalOrder, cascade, instant } from "./columns";
import { accounts, childParents, children } from "./people";

export const childLinkKind = pgEnum("child_link_kind", CHILD_LINK_KINDS);

/** A link that is not used yet. It goes when its maker stops being a parent. */
export const childLinks = pgTable(
  "child_links",
  {
    tokenHash: text().primaryKey(),
    childId: uuid().notNull(),
    parentId: uuid().notNull(),
    kind: childLinkKind().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    foreignKey({
      name: "child_links_parent_fk",
      columns: [table.childId, table.parentId],
      foreignColumns: [childParents.childId, childParents.userId],
    }).onDelete("cascade"),
    index().on(table.childId, table.parentId),
  ],
);

export const namesakeAnswer = pgEnum("namesake_answer", NAMESAKE_ANSWERS);

/** An account that may be this child, grown up. Until the answer is no, the list keeps its surprises from it. */
export const namesakes = pgTable(
  "namesakes",
  {
    userId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    childId: uuid()
      .notNull()
      .references(() => children.id, cascade),
    answer: namesakeAnswer().notNull().default("unanswered"),
    seq: arrivalOrder(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.childId] }), index().on(table.childId)],
);
