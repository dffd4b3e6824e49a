/** The three things that a group hears of, each as an entry in its feed and as one notice per person. */
import type { ActivityEntry, ActivityPage } from "@shared/api";
import { sql, type SQL } from "drizzle-orm";
import type { Caller } from "../backend";
import type { Change } from "../db/change";
import { isoTime, jsonRow } from "../db/json";
import { CURSOR_SIGNATURE, pageAfter, toPage, type Cursor } from "../db/paging";
import { prepared } from "../db/statement";
import { isInGroup, isOpenWish, showsInGroup } from "../visibility";
import { roleIn } from "./rosters";

/** For sentences, where a name that is not chosen yet would leave a hole. */
export const spokenName = (person: SQL): SQL => sql`coalesce(nullif(${person}.name, ''), 'Someone')`;

const insertArrival = prepared(
  { actor: "uuid", kind: "text", person: "uuid", groupIds: "uuid[]" },
  ({ actor, kind, person, groupIds }) => sql<never>`
    with entries as (
      insert into activities (group_id, person_id, actor_id, kind)
      select unnest(${groupIds}), ${person}, ${actor}, ${kind}::activity_kind
    )
    insert into notices (user_id, kind, message, list_owner_id)
    select distinct on (reader.id) reader.id, ${kind},
      case ${kind} when 'member_joined' then format('%s joined %s.', ${spokenName(sql`arrival`)}, circle.name)
        else format('%s was added to %s.', arrival.name, circle.name) end, ${person}
    from memberships place join users reader on reader.id = place.person_id join groups circle on circle.id = place.group_id
    join people arrival on arrival.id = ${person}
    where place.group_id = any(${groupIds}) and reader.notify_activity and reader.id <> ${actor}
    order by reader.id, place.seq`,
);

export async function reportArrival(
  { db, actorId }: Change,
  kind: "member_joined" | "child_added",
  person: string,
  groupIds: string[],
): Promise<void> {
  await insertArrival(db, { actor: actorId, kind, person, groupIds });
}

// An entry goes to every group of the owner's. Which of them show it is decided on reading, as the audience may change.
const insertWish = prepared(
  { actor: "uuid", itemId: "uuid", readerIds: "uuid[]" },
  ({ actor, itemId, readerIds }) => sql<never>`
    with entries as (
      insert into activities (group_id, person_id, actor_id, kind, item_id)
      select place.group_id, place.person_id, ${actor}, 'item_added', wish.id
      from items wish join memberships place on place.person_id = wish.owner_id where wish.id = ${itemId}
    )
    insert into notices (user_id, kind, message, item_title, recipient_name, list_owner_id, item_id)
    select reader.id, 'item_added', format('%s has a new wish.', ${spokenName(sql`owner`)}),
      wish.title, owner.name, owner.id, wish.id
    from items wish join people owner on owner.id = wish.owner_id join users reader on reader.id = any(${readerIds})
    where wish.id = ${itemId} and reader.notify_activity and reader.id <> ${actor}`,
);

export async function reportWish(
  { db, actorId }: Change,
  itemId: string,
  readerIds: string[],
): Promise<void> {
  await insertWish(db, { actor: actorId, itemId, readerIds });
}

// A parent outside the group is not named: the child stands in for them.
const selectEntries = prepared(
  { group: "uuid", ...CURSOR_SIGNATURE },
  ({ group, ...cursor }) => sql<ActivityEntry>`
    select entry.id, entry.kind, coalesce(actor.name, owner.name) as "actorName",
      coalesce(wish.title, owner.name) as "subjectName", ${jsonRow(sql`select owner.id, owner.name`)} as "listOwner",
      ${isoTime(sql`entry.created_at`)} as "createdAt"
    from activities entry join people owner on owner.id = entry.person_id
    left join people actor on actor.id = entry.actor_id and ${isInGroup(sql`actor.id`, group)}
    left join items wish on wish.id = entry.item_id
    where entry.group_id = ${group} and (wish.id is null or (${isOpenWish(sql`wish`)} and ${showsInGroup(group, sql`wish`)}))
      and ${pageAfter(sql`activities`, sql`entry`, cursor)}`,
);

export async function readActivity(
  { db, userId }: Caller,
  group: string,
  cursor: Cursor,
): Promise<ActivityPage> {
  await roleIn(db, group, userId);
  const { rows, nextCursor } = toPage(await selectEntries(db, { group, ...cursor }));
  return { entries: rows, nextCursor };
}
