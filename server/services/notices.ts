import { CHANGES, CLAIM_NOTICE_KINDS, type NoticePage } from "@shared/api";
import { count, eq, inArray, isNull, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { allOf, anyOf, holds, isAmong, isoTime, scalar, when } from "../db/expressions";
import { CURSOR_PARAMETERS, isAfterCursor, newestFirst, PAGE_LIMIT, toPage, type Cursor } from "../db/paging";
import { items, notices } from "../db/schema";
import { onlyRow, qb, statement } from "../db/statement";
import { isListedFor, listsOpenTo } from "../visibility";

/** A badge needs no more, and counting further would slow a busy account. */
const MOST_UNREAD_COUNTED = 100;

const listIsVisible = (viewer: SQL): SQL => isAmong(notices.listOwnerId, listsOpenTo(viewer));

const wishIsVisible = (viewer: SQL): SQL =>
  scalar(
    qb
      .select({ listed: holds(isListedFor(viewer, items)) })
      .from(items)
      .where(eq(items.id, notices.itemId)),
  );

/** Notices of one's own claims always show. The others follow what the viewer can see now. */
const isShown = (viewer: SQL): SQL =>
  allOf(
    eq(notices.userId, viewer),
    sql`case when ${inArray(notices.kind, CLAIM_NOTICE_KINDS)} then true
      when ${listIsVisible(viewer)} then ${anyOf(isNull(notices.itemId), wishIsVisible(viewer))} end`,
  );

const selectNotices = statement({ viewer: "uuid", ...CURSOR_PARAMETERS }, ({ viewer, ...cursor }) =>
  qb
    .select({
      id: notices.id,
      kind: notices.kind,
      message: notices.message,
      itemTitle: notices.itemTitle,
      recipientName: notices.recipientName,
      listOwnerId: when(listIsVisible(viewer), notices.listOwnerId),
      changes: notices.changes,
      read: notices.read,
      createdAt: isoTime(notices.createdAt),
    })
    .from(notices)
    .where(allOf(isShown(viewer), isAfterCursor(notices, cursor)))
    .orderBy(...newestFirst(notices))
    .limit(PAGE_LIMIT),
);

const countUnread = statement({ viewer: "uuid" }, ({ viewer }) => {
  const unread = qb
    .select({ id: notices.id })
    .from(notices)
    .where(allOf(not(notices.read), isShown(viewer)))
    .limit(MOST_UNREAD_COUNTED);
  return qb.select({ unreadCount: count() }).from(unread.as("unread"));
});

export async function readNotices({ db, userId: viewer }: Caller, cursor: Cursor): Promise<NoticePage> {
  const [fetched, unread] = await Promise.all([
    selectNotices(db, { viewer, ...cursor }),
    countUnread(db, { viewer }),
  ]);
  const { rows, nextCursor } = toPage(fetched);
  return { notices: rows, nextCursor, unreadCount: onlyRow(unread).unreadCount };
}

const updateRead = statement({ viewer: "uuid", upToId: "uuid" }, ({ viewer, upToId }) => {
  const newest = alias(notices, "newest");
  return qb
    .update(notices)
    .set({ read: true })
    .from(newest)
    .where(
      allOf(
        eq(newest.id, upToId),
        eq(newest.userId, viewer),
        eq(notices.userId, viewer),
        not(notices.read),
        sql`(${notices.createdAt}, ${notices.seq}) <= (${newest.createdAt}, ${newest.seq})`,
      ),
    )
    .returning({ id: notices.id });
});

/** Marks one notice and all older ones as read. Those that arrived since stay unread. */
export const markNoticesRead = (caller: Caller, upToId: string): Promise<void> =>
  change(caller, `notices of ${caller.userId}`, async ({ db, actorId, signal }) => {
    const marked = await updateRead(db, { viewer: actorId, upToId });
    if (marked.length > 0) signal([actorId], CHANGES.notices);
  });
