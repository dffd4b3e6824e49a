/** People with the counts that one viewer may know. */
import { sql, type SQL } from "drizzle-orm";
import type { PeopleReply, Role, Summary } from "@shared/api";
import { isoTime, jsonList, jsonRow, type JsonText } from "../db/json";
import { onlyRow, prepared, type Db } from "../db/statement";
import { isInGroup, isListedFor, listsOpenTo, sharedGroups } from "./rules";
import { personColumns } from "./shapes";

const wish = sql`wish`;
const person = sql`person`;

/** A table of `owner_id` and `gifts`: what the viewer has claimed for each person and not yet given. */
const giftsBy = (viewer: SQL): SQL => sql`(
  select gift.owner_id, count(*)::int as gifts from claims claim join items gift on gift.id = claim.item_id
  where claim.claimer_id = ${viewer} and gift.received_at is null group by gift.owner_id)`;

/** Summaries of the `person` rows in `source`, the viewer's own left out. */
const summariesOfOthers = (viewer: SQL, source: SQL, moreColumns: SQL): SQL => sql`
  select ${personColumns(person)}, tally.wishes as "itemCount", tally.wishes - tally.taken as "availableCount",
    coalesce(mine.gifts, 0) as "myClaimCount", ${moreColumns}
  from ${source}
  cross join lateral (
    select count(*)::int as wishes, count(claim.item_id)::int as taken
    from items wish left join claims claim on claim.item_id = wish.id
    where wish.owner_id = person.id and ${isListedFor(viewer, wish)}) tally
  left join ${giftsBy(viewer)} mine on mine.owner_id = person.id
  where person.id <> ${viewer}`;

const selectPeople = prepared(
  { viewer: "uuid" },
  ({ viewer }) => sql<{ reply: JsonText<PeopleReply> }>`
    select ${jsonRow(sql`
      select ${jsonList(sql`
        ${summariesOfOthers(
          viewer,
          sql`${listsOpenTo(viewer)} seen join people person on person.id = seen.owner_id`,
          sql`${sharedGroups(viewer, sql`person.id`)} as "groupIds"`,
        )} order by lower(person.name), person.created_at`)} as people`)}::text as reply`,
);

export const readPeople = async (db: Db, viewer: string): Promise<JsonText<PeopleReply>> =>
  onlyRow(await selectPeople(db, { viewer })).reply;

export interface RosterEntry extends Summary {
  role: Role | "child";
  joinedAt: string;
  /** The order of joining. It must not leave the server. */
  seq: number;
  parentIds: string[] | null;
}

export interface Roster {
  name: string;
  inviteCode: string;
  own: RosterEntry & { role: Role };
  others: RosterEntry[];
}

const selectRoster = prepared({ viewer: "uuid", group: "uuid" }, ({ viewer, group }) => {
  const source = sql`memberships place join people person on person.id = place.person_id and place.group_id = ${group}`;
  const placeColumns = sql`place.role, ${isoTime(sql`place.joined_at`)} as "joinedAt", place.seq,
    case when place.role = 'child'
      then array(select link.user_id from child_parents link where link.child_id = person.id) end as "parentIds"`;
  return sql<Roster>`
    select circle.name, circle.invite_code as "inviteCode",
      ${jsonRow(sql`
        select ${personColumns(person)}, ${placeColumns}, (select count(*)::int from items wish
          where wish.owner_id = ${viewer} and ${isListedFor(viewer, wish)}) as "itemCount"
        from ${source} where person.id = ${viewer}`)} as own,
      ${jsonList(summariesOfOthers(viewer, source, placeColumns))} as others
    from groups circle where circle.id = ${group} and ${isInGroup(viewer, group)}`;
});

/** Everyone in a group. The viewer's own entry is counted without touching claims. */
export const readRoster = (db: Db, viewer: string, group: string): Promise<Roster[]> =>
  selectRoster(db, { viewer, group });

export interface GroupTally {
  id: string;
  name: string;
  role: Role;
  memberCount: number;
  covered: number;
  total: number;
}

const selectGroupTallies = prepared(
  { viewer: "uuid" },
  ({ viewer }) => sql<GroupTally>`
    select circle.id, circle.name, own.role, tally."memberCount", tally.covered, tally.total
    from memberships own join groups circle on circle.id = own.group_id
    cross join lateral (
      select count(*) filter (where place.role <> 'child')::int as "memberCount", count(*)::int - 1 as total,
        count(*) filter (where place.person_id in (select owner_id from ${giftsBy(viewer)} mine))::int as covered
      from memberships place where place.group_id = own.group_id) tally
    where own.person_id = ${viewer} order by own.seq`,
);

export const readGroupTallies = (db: Db, viewer: string): Promise<GroupTally[]> =>
  selectGroupTallies(db, { viewer });
