/**
 * One list's new wishes make one unread notice. It stores only the time span in which they were added, and they are
 * counted on reading, so it follows what the reader can see and costs the same for one wish as for a thousand.
 */
import { between, eq, exists, isNotNull, max, min, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "../db/change";
import { AS_IDS, AS_ISO_TIME } from "../db/decoders";
import { allOf, anyOf, expression, idTable, isAmong } from "../db/expressions";
import { items, memberships, notices, people } from "../db/schema";
import { qb, statement } from "../db/statement";
import { isInGroup, isListedFor, isParentOf, showsInGroup } from "../visibility";
import { listensTo } from "./muting";
import { sendNotices } from "./index";

/** The wishes that a notice with a time span stands for, as a condition on `items`. */
export const isAnnouncedTo = (viewer: SQL): SQL =>
  allOf(
    eq(items.ownerId, notices.listOwnerId),
    between(items.createdAt, notices.wishesFrom, notices.wishesUntil),
    isListedFor(viewer, items),
  );

const selectReaders = statement(
  { ownerId: "uuid", itemIds: "uuid[]", watcherIds: "uuid[]" },
  ({ ownerId, itemIds, watcherIds }) => {
    const reader = idTable(expression(watcherIds, AS_IDS), "reader");
    const place = alias(memberships, "place");
    const added = isAmong(items.id, itemIds);
    const showsOneIn = exists(
      qb
        .select({})
        .from(items)
        .where(allOf(added, showsInGroup(place.groupId, items))),
    );
    const hearsInGroup = exists(
      qb
        .select({})
        .from(place)
        .where(
          allOf(
            eq(place.personId, reader.id),
            isInGroup(ownerId, place.groupId),
            listensTo(reader.id, place.groupId),
            showsOneIn,
          ),
        ),
    );
    const timeOf = (time: SQL): SQL => sql`${qb.select({ time }).from(items).where(added)}`;
    return qb
      .select({
        userId: reader.id,
        listOwnerId: people.id,
        recipientName: people.name,
        wishesFrom: expression(
          sql`least(${notices.wishesFrom}, ${timeOf(min(items.createdAt))})`,
          AS_ISO_TIME,
        ),
        wishesUntil: expression(timeOf(max(items.createdAt)), AS_ISO_TIME),
        replacedId: notices.id,
      })
      .from(reader.table)
      .innerJoin(people, eq(people.id, ownerId))
      .leftJoin(
        notices,
        allOf(
          eq(notices.userId, reader.id),
          eq(notices.listOwnerId, ownerId),
          not(notices.read),
          isNotNull(notices.wishesFrom),
        ),
      )
      .where(anyOf(hearsInGroup, isParentOf(reader.id, ownerId)));
  },
);

const deleteReplaced = statement({ ids: "uuid[]" }, ({ ids }) =>
  qb.delete(notices).where(allOf(isAmong(notices.id, ids), not(notices.read))),
);

/**
 * `watcherIds` are those who see any of the wishes. An unread notice is replaced and not edited, so that marking
 * the old one read cannot take along wishes that the reader has not been shown.
 */
export async function announceWishes(
  change: Change,
  ownerId: string,
  itemIds: string[],
  watcherIds: string[],
): Promise<void> {
  const readers = await selectReaders(change.db, { ownerId, itemIds, watcherIds });
  const drafts = readers.map(({ wishesFrom, wishesUntil, ...reader }) => ({
    ...reader,
    wishesFrom: new Date(wishesFrom),
    wishesUntil: new Date(wishesUntil),
  }));
  const told = new Set(await sendNotices(change, "item_added", drafts));
  const ids = readers.filter(({ userId }) => told.has(userId)).map(({ replacedId }) => replacedId);
  await deleteReplaced(change.db, { ids });
}
