import {
  CHANGES,
  CLAIM_NOTICE_KINDS,
  GROUP_NOTICE_KINDS,
  type Notice,
  type NoticePage,
  type NoticesRead,
} from "@shared/api";
import { count, eq, exists, inArray, isNotNull, isNull, min, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { AS_NUMBER, AS_TEXT } from "../db/decoders";
import { allOf, anyOf, expression, holds, idArray, isAmong, isoTime, scalar, when } from "../db/expressions";
import { packedRows } from "../db/packed";
import { CURSOR_PARAMETERS, isAfterCursor, newestFirst, PAGE_LIMIT, toPage, type Cursor } from "../db/paging";
import { items, mutedGroups, notices, people } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { isAnnouncedTo } from "../notices/new-wishes";
import { newWishesInWords } from "../notices/wording";
import { isListedFor, listsOpenTo } from "../visibility";
import { roleIn } from "./rosters";

/** A badge needs no more, and counting further would slow a busy account. */
const MOST_UNREAD_COUNTED = 100;

const isAboutClaim = inArray(notices.kind, CLAIM_NOTICE_KINDS);
const isAboutWishes = isNotNull(notices.wishesFrom);

const listIsVisible = (viewer: SQL): SQL => isAmong(notices.listOwnerId, listsOpenTo(viewer));

const wishIsVisible = (viewer: SQL): SQL =>
  scalar(
    qb
      .select({ listed: holds(isListedFor(viewer, items)) })
      .from(items)
      .where(eq(items.id, notices.itemId)),
  );

/** Notices of one's own claims and one's own place in a group always show. The others follow what is visible now. */
const isShown = (viewer: SQL): SQL =>
  allOf(
    eq(notices.userId, viewer),
    sql`case when ${anyOf(isAboutClaim, inArray(notices.kind, GROUP_NOTICE_KINDS))} then true
      when ${not(holds(listIsVisible(viewer)))} then false
      when ${isAboutWishes} then ${exists(qb.select({}).from(items).where(isAnnouncedTo(viewer)))}
      else ${anyOf(isNull(notices.itemId), wishIsVisible(viewer))} end`,
  );

function newestShown(viewer: SQL, which: SQL, isPinned: boolean) {
  const wishes = qb
    .select({
      count: expression(count(), AS_NUMBER),
      title: expression(min(items.title), AS_TEXT),
      name: people.name,
      type: people.type,
    })
    .from(items)
    .innerJoin(people, eq(people.id, notices.listOwnerId))
    .where(isAnnouncedTo(viewer))
    .groupBy(people.id);
  return qb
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
      wishes: when(isAboutWishes, packedRows(wishes)),
      isPinned: holds(sql`${isPinned}`),
    })
    .from(notices)
    .where(allOf(isShown(viewer), which))
    .orderBy(...newestFirst(notices))
    .limit(PAGE_LIMIT);
}

/** A page, and with the first one the unread notices about claims. */
const selectPage = statement({ viewer: "uuid", ...CURSOR_PARAMETERS }, ({ viewer, ...cursor }) =>
  newestShown(viewer, isAfterCursor(notices, cursor), false).unionAll(
    newestShown(viewer, allOf(isNull(cursor.beforeId), not(notices.read), isAboutClaim), true),
  ),
);

const selectTotals = statement({ viewer: "uuid" }, ({ viewer }) => {
  const unread = qb
    .select({ id: notices.id })
    .from(notices)
    .where(allOf(not(notices.read), isShown(viewer)))
    .limit(MOST_UNREAD_COUNTED);
  const muted = qb
    .select({ id: mutedGroups.groupId })
    .from(mutedGroups)
    .where(eq(mutedGroups.userId, viewer))
    .orderBy(mutedGroups.seq);
  return qb.select({ unreadCount: count(), mutedGroupIds: idArray(muted) }).from(unread.as("unread"));
});

function toNotice({
  wishes,
  isPinned: _,
  ...notice
}: Awaited<ReturnType<typeof selectPage>>[number]): Notice {
  const added = wishes?.[0];
  if (!added) return notice;
  return {
    ...notice,
    message: newWishesInWords(added.name, added.count, added.type === "child"),
    itemTitle: added.count === 1 ? added.title : null,
    recipientName: added.name,
  };
}

export async function readNotices({ db, userId: viewer }: Caller, cursor: Cursor): Promise<NoticePage> {
  const [fetched, totals] = await Promise.all([
    selectPage(db, { viewer, ...cursor }),
    selectTotals(db, { viewer }),
  ]);
  const { rows, nextCursor } = toPage(fetched.filter(({ isPinned }) => !isPinned));
  return {
    notices: rows.map(toNotice),
    nextCursor,
    unreadAboutClaims: toPage(fetched.filter(({ isPinned }) => isPinned)).rows.map(toNotice),
    ...onlyRow(totals),
  };
}

const selectUnread = statement({ viewer: "uuid", ids: "uuid[]" }, ({ viewer, ids }) =>
  newestShown(viewer, allOf(isAmong(notices.id, ids), not(notices.read)), false),
);

/** Up to a page of these notices, if they are still shown and unread, newest first. */
export async function readUnread(
  db: Db,
  viewer: string,
  ids: string[],
): Promise<{ notices: Notice[]; hasMore: boolean }> {
  const { rows, nextCursor } = toPage(await selectUnread(db, { viewer, ids }));
  return { notices: rows.map(toNotice), hasMore: nextCursor !== null };
}

const updateRead = statement(
  { viewer: "uuid", upToId: "uuid", withClaims: "boolean", seenIds: "uuid[]" },
  ({ viewer, upToId, withClaims, seenIds }) => {
    const newest = alias(notices, "newest");
    const limit = qb
      .select({ createdAt: newest.createdAt, seq: newest.seq })
      .from(newest)
      .where(allOf(eq(newest.id, upToId), eq(newest.userId, viewer)));
    const isNoNewer = sql`(${notices.createdAt}, ${notices.seq}) <= ${limit}`;
    return qb
      .update(notices)
      .set({ read: true })
      .where(
        allOf(
          eq(notices.userId, viewer),
          not(notices.read),
          anyOf(isAmong(notices.id, seenIds), allOf(isNoNewer, anyOf(withClaims, not(isAboutClaim)))),
        ),
      )
      .returning({ id: notices.id });
  },
);

/** Marks one notice and all older ones as read. Those that arrived since stay unread. */
export const markNoticesRead = (caller: Caller, { upToId, seenIds }: NoticesRead): Promise<void> =>
  change(caller, `notices of ${caller.userId}`, async ({ db, actorId: viewer, signal }) => {
    const marked = await updateRead(db, { viewer, upToId, withClaims: !seenIds, seenIds: seenIds ?? [] });
    if (marked.length > 0) signal([viewer], CHANGES.notices);
  });

export const setGroupMuted = (caller: Caller, groupId: string, muted: boolean): Promise<void> =>
  change(caller, `notices of ${caller.userId}`, async ({ db, actorId: userId, signal }) => {
    await roleIn(db, groupId, userId);
    await (muted
      ? db.insert(mutedGroups).values({ groupId, userId }).onConflictDoNothing()
      : db
          .delete(mutedGroups)
          .where(allOf(eq(mutedGroups.groupId, groupId), eq(mutedGroups.userId, userId))));
    signal([userId], CHANGES.notices);
  });
