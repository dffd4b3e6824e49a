import { CLAIM_NOTICE_KINDS, type Notice, type NoticePage } from "@shared/api";
import { sql, type SQL } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { isoTime } from "../db/json";
import { CURSOR_SIGNATURE, pageAfter, toPage, type Cursor } from "../db/paging";
import { onlyRow, prepared } from "../db/statement";
import { isListedFor, listsOpenTo } from "../visibility";

/** A badge needs no more, and counting further would slow a busy account. */
const MOST_UNREAD_COUNTED = sql.raw("100");
const CLAIM_KINDS = sql.raw(CLAIM_NOTICE_KINDS.map((kind) => `'${kind}'`).join());

const listInSight = (viewer: SQL): SQL => sql`notice.list_owner_id in ${listsOpenTo(viewer)}`;

/** Notices of one's own claims always show. The others follow what the viewer can see now. */
const isShown = (viewer: SQL): SQL => sql`notice.user_id = ${viewer} and case
  when notice.kind in (${CLAIM_KINDS}) then true
  when ${listInSight(viewer)} then notice.item_id is null or (
    select ${isListedFor(viewer, sql`wish`)} from items wish where wish.id = notice.item_id) end`;

const selectNotices = prepared(
  { viewer: "uuid", ...CURSOR_SIGNATURE },
  ({ viewer, ...cursor }) => sql<Notice>`
    select notice.id, notice.kind, notice.message, notice.item_title as "itemTitle", notice.recipient_name as "recipientName",
      case when ${listInSight(viewer)} then notice.list_owner_id end as "listOwnerId", notice.read,
      ${isoTime(sql`notice.created_at`)} as "createdAt"
    from notices notice where ${isShown(viewer)} and ${pageAfter(sql`notices`, sql`notice`, cursor)}`,
);

const countUnread = prepared(
  { viewer: "uuid" },
  ({ viewer }) => sql<{ unreadCount: number }>`
    select count(*)::int as "unreadCount"
    from (select from notices notice where not notice.read and ${isShown(viewer)} limit ${MOST_UNREAD_COUNTED}) unread`,
);

export async function readNotices({ db, userId: viewer }: Caller, cursor: Cursor): Promise<NoticePage> {
  const [fetched, unread] = await Promise.all([
    selectNotices(db, { viewer, ...cursor }),
    countUnread(db, { viewer }),
  ]);
  const { rows, nextCursor } = toPage(fetched);
  return { notices: rows, nextCursor, unreadCount: onlyRow(unread).unreadCount };
}

const updateRead = prepared(
  { viewer: "uuid", upToId: "uuid" },
  ({ viewer, upToId }) => sql<{ id: string }>`
    update notices notice set read = true from notices newest
    where newest.id = ${upToId} and newest.user_id = ${viewer} and notice.user_id = ${viewer} and not notice.read
      and (notice.created_at, notice.seq) <= (newest.created_at, newest.seq)
    returning notice.id`,
);

/** Marks one notice and all older ones as read. Those that arrived since stay unread. */
export const markNoticesRead = (caller: Caller, upToId: string): Promise<void> =>
  change(caller, `notices of ${caller.userId}`, async ({ db, actorId, signal }) => {
    const marked = await updateRead(db, { viewer: actorId, upToId });
    if (marked.length > 0) signal([actorId], ["notices"]);
  });
