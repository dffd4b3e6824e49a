/** People and groups with the counts that one viewer may know. */
import type { GroupMember, PeopleReply, Role, Summary } from "@shared/api";
import { sql, type SQL } from "drizzle-orm";
import { idsIn, preparedPacks, timeIn, type Fields } from "../db/packed";
import { onlyRow, prepared, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import { claimedCount, giftsBy, wishCount } from "./counts";
import { isInGroup, listsOpenTo, sharedGroups } from "./rules";
import { byName, PERSON_COLUMNS, personOf } from "./shapes";

const personId = sql`person.id`;

type SummaryColumns = typeof PERSON_COLUMNS & { wishes: SQL; claimed: SQL };

const summaryColumns = (viewer: SQL): SummaryColumns => ({
  ...PERSON_COLUMNS,
  wishes: wishCount(viewer, personId),
  claimed: claimedCount(viewer, personId),
});

const giftsPack = (viewer: SQL): { columns: { ownerId: SQL }; from: SQL } => ({
  columns: { ownerId: sql`gift.owner_id` },
  from: giftsBy(viewer),
});

function summariser(
  viewer: string,
  gifts: { ownerId: string }[],
): (fields: Fields<SummaryColumns>) => Summary {
  const giftCounts = new Map<string, number>();
  for (const { ownerId } of gifts) giftCounts.set(ownerId, (giftCounts.get(ownerId) ?? 0) + 1);
  return (fields) => {
    const itemCount = Number(fields.wishes);
    if (fields.personId === viewer) return Object.assign(personOf(fields), { itemCount });
    return Object.assign(personOf(fields), {
      itemCount,
      availableCount: itemCount - Number(fields.claimed),
      myClaimCount: giftCounts.get(fields.personId) ?? 0,
    });
  };
}

const selectPeople = preparedPacks({ viewer: "uuid" }, ({ viewer }) => ({
  packs: {
    gifts: giftsPack(viewer),
    people: {
      columns: {
        ...summaryColumns(viewer),
        since: sql`person.created_at`,
        groupIds: sharedGroups(viewer, personId),
      },
      from: sql`${listsOpenTo(viewer)} seen join people person on person.id = seen.owner_id where person.id <> ${viewer}`,
    },
  },
}));

export async function readPeople(db: Db, viewer: string): Promise<PeopleReply> {
  const { gifts, people } = onlyRow(await selectPeople(db, { viewer }));
  const summaryOf = summariser(viewer, gifts);
  return {
    people: people
      .sort(byName)
      .map((fields) => Object.assign(summaryOf(fields), { groupIds: idsIn(fields.groupIds) })),
  };
}

const selectRoster = preparedPacks({ viewer: "uuid", group: "uuid" }, ({ viewer, group }) => ({
  onlyIf: isInGroup(viewer, group),
  packs: {
    groups: {
      columns: { name: sql`name`, inviteCode: sql`invite_code` },
      from: sql`groups where id = ${group}`,
    },
    gifts: giftsPack(viewer),
    places: {
      columns: {
        ...summaryColumns(viewer),
        role: sql`place.role`,
        joinedAt: sql`place.joined_at`,
        seq: sql`place.seq`,
        parentIds: sql`case when place.role = 'child'
          then array(select link.user_id from child_parents link where link.child_id = person.id) end`,
      },
      from: sql`memberships place join people person on person.id = place.person_id where place.group_id = ${group}`,
    },
  },
}));

export interface Roster {
  name: string;
  inviteCode: string;
  role: Role;
  members: GroupMember[];
}

/** Members in the order of joining, each with those of their children who are in the group. */
export async function readRoster(db: Db, viewer: string, group: string): Promise<Roster> {
  const { groups, gifts, places } = found(await selectRoster(db, { viewer, group }));
  const summaryOf = summariser(viewer, gifts);
  places.sort((a, b) => Number(a.seq) - Number(b.seq));

  const members = new Map<string, GroupMember>();
  for (const place of places.filter(({ role }) => role !== "child")) {
    const standing = { role: place.role as Role, joinedAt: timeIn(place.joinedAt), children: [] };
    members.set(place.personId, Object.assign(summaryOf(place), standing));
  }
  for (const place of places) {
    for (const parentId of idsIn(place.parentIds)) members.get(parentId)?.children.push(summaryOf(place));
  }
  return { ...onlyRow(groups), role: members.get(viewer)?.role ?? "member", members: [...members.values()] };
}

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
        count(*) filter (where place.person_id in (select gift.owner_id from ${giftsBy(viewer)}))::int as covered
      from memberships place where place.group_id = own.group_id) tally
    where own.person_id = ${viewer} order by own.seq`,
);

export const readGroupTallies = (db: Db, viewer: string): Promise<GroupTally[]> =>
  selectGroupTallies(db, { viewer });
