/** The three things that a group hears of, each as an entry in its feed and as one notice per person. */
import type { ActivityPage } from "@shared/api";
import { eq, isNull, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import type { Change } from "../db/change";
import { allOf, anyOf, coalesce, bulkInsert, isAmong, isoTime } from "../db/expressions";
import { CURSOR_PARAMETERS, isAfterCursor, newestFirst, PAGE_LIMIT, toPage, type Cursor } from "../db/paging";
import { activities, groups, items, memberships, people } from "../db/schema";
import { qb, statement } from "../db/statement";
import { sendNotices } from "../notices";
import { listensTo } from "../notices/muting";
import { announceWishes } from "../notices/new-wishes";
import { isInGroup, isOpenWish, showsInGroup } from "../visibility";
import { roleIn } from "./rosters";

const insertEntries = bulkInsert(activities, ["groupId", "personId", "actorId", "kind"]);

/** Each member of these groups once, with the name of the first one that they joined and have not muted. */
const selectReaders = statement({ personId: "uuid", groupIds: "uuid[]" }, ({ personId, groupIds }) =>
  qb
    .selectDistinctOn([memberships.personId], {
      userId: memberships.personId,
      groupName: groups.name,
      personName: people.name,
      listOwnerId: people.id,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(people, eq(people.id, personId))
    .where(
      allOf(
        isAmong(memberships.groupId, groupIds),
        ne(memberships.role, "child"),
        listensTo(memberships.personId, memberships.groupId),
      ),
    )
    .orderBy(memberships.personId, memberships.seq),
);

export async function reportArrival(
  change: Change,
  kind: "member_joined" | "child_added",
  personId: string,
  groupIds: string[],
): Promise<void> {
  const { db, actorId } = change;
  await insertEntries(
    db,
    groupIds.map((groupId) => ({ groupId, personId, actorId, kind })),
  );
  await sendNotices(change, kind, await selectReaders(db, { personId, groupIds }));
}

const insertWishEntries = statement({ actorId: "uuid", itemIds: "uuid[]" }, ({ actorId, itemIds }) => {
  const entries = qb
    .select({
      groupId: memberships.groupId,
      personId: items.ownerId,
      itemId: items.id,
      actorId,
      kind: sql`'item_added'::activity_kind`,
    })
    .from(items)
    .innerJoin(memberships, eq(memberships.personId, items.ownerId))
    .where(isAmong(items.id, itemIds))
    .orderBy(items.rank);
  return sql`insert into ${activities} (group_id, person_id, item_id, actor_id, kind) ${entries}`;
});

/**
 * For any number of wishes just added to one list; `watcherIds` are those who see any of them. Every group of the
 * owner's gets the entries. Which of them show one is decided on reading, as the audience may change.
 */
export async function reportWishes(
  change: Change,
  ownerId: string,
  itemIds: string[],
  watcherIds: string[],
  idsForFeed = itemIds,
): Promise<void> {
  await insertWishEntries(change.db, { actorId: change.actorId, itemIds: idsForFeed });
  await announceWishes(change, ownerId, itemIds, watcherIds);
}

// A parent outside the group is not named: the child takes their place as the actor.
const selectEntries = statement({ group: "uuid", ...CURSOR_PARAMETERS }, ({ group, ...cursor }) => {
  const actor = alias(people, "actor");
  return qb
    .select({
      id: activities.id,
      kind: activities.kind,
      actorId: coalesce(actor.id, people.id),
      actorName: coalesce(actor.name, people.name),
      subjectName: coalesce(items.title, people.name),
      createdAt: isoTime(activities.createdAt),
      ownerId: people.id,
      ownerName: people.name,
    })
    .from(activities)
    .innerJoin(people, eq(people.id, activities.personId))
    .leftJoin(actor, allOf(eq(actor.id, activities.actorId), isInGroup(actor.id, group)))
    .leftJoin(items, eq(items.id, activities.itemId))
    .where(
      allOf(
        eq(activities.groupId, group),
        anyOf(isNull(items.id), allOf(isOpenWish(items), showsInGroup(group, items))),
        isAfterCursor(activities, cursor),
      ),
    )
    .orderBy(...newestFirst(activities))
    .limit(PAGE_LIMIT);
});

export async function readActivity(
  { db, userId }: Caller,
  group: string,
  cursor: Cursor,
): Promise<ActivityPage> {
  await roleIn(db, group, userId);
  const { rows, nextCursor } = toPage(await selectEntries(db, { group, ...cursor }));
  const entries = rows.map(({ ownerId, ownerName, ...entry }) => ({
    ...entry,
    listOwner: { id: ownerId, name: ownerName },
  }));
  return { entries, nextCursor };
}
