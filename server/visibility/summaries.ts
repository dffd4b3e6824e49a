/** People and groups with the counts that one viewer may know. */
import type { GroupMember, MembershipChoices, PeopleReply, Role, Summary } from "@shared/api";
import type { PlannedGift } from "@shared/coverage";
import { and, count, eq, ne, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { AS_NUMBER } from "../db/decoders";
import {
  allOf,
  anyOf,
  expression,
  idArray,
  isAmong,
  isoTime,
  NO_TABLE,
  when,
  type RowOf,
} from "../db/expressions";
import { packedRows } from "../db/packed";
import { childParents, groups, memberships, people } from "../db/schema";
import { shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import { claimedCount, isOpenClaimOf, wishCount } from "./counts";
import { plannedColumns, plannedGiftsOf } from "./planned-gifts";
import { givesTo, giveToIds } from "./recipients";
import {
  anyonePicksWishes,
  everyoneShowsAll,
  listsOpenTo,
  seesAllWishes,
  sharedGroups,
  type Id,
} from "./rules";
import { byName, PERSON_COLUMNS, personOf } from "./shapes";

const own = alias(memberships, "own");
const CHOICE_COLUMNS = { shows: own.shows, giveToIds: giveToIds(own) };

/**
 * `surelySeesAll` is a cheap test for the usual case, which saves asking the rule about each person.
 * Where it is the constant `true`, the rule and the counts of picked wishes drop out of the plan.
 */
function summaryColumns(viewer: Id, surelySeesAll: SQL) {
  const seesAll = anyOf(surelySeesAll, seesAllWishes(viewer, people.id));
  return {
    ...PERSON_COLUMNS,
    itemCount: wishCount(viewer, people.id, seesAll),
    claimedCount: claimedCount(viewer, people.id, seesAll),
  };
}

/** One row for each of the viewer's claims that is not given yet. */
const giftRecipients = (viewer: Id) =>
  qb.select({ id: shares.ownerId }).from(shares).where(isOpenClaimOf(viewer));

function summariser(recipientIds: string[]): (row: RowOf<ReturnType<typeof summaryColumns>>) => Summary {
  const giftCounts = new Map<string, number>();
  for (const id of recipientIds) giftCounts.set(id, (giftCounts.get(id) ?? 0) + 1);
  return (row) => {
    const { itemCount, claimedCount } = row;
    // Null on the viewer's own list, and on that of a child who may be the viewer.
    if (claimedCount === null) return Object.assign(personOf(row), { itemCount });
    return Object.assign(personOf(row), {
      itemCount,
      availableCount: itemCount - claimedCount,
      myClaimCount: giftCounts.get(row.personId) ?? 0,
    });
  };
}

const selectPeople = statement({ viewer: "uuid" }, ({ viewer }) =>
  qb
    .select({
      recipientIds: idArray(giftRecipients(viewer)),
      rows: packedRows(
        qb
          .select({
            ...summaryColumns(viewer, not(anyonePicksWishes(viewer))),
            since: isoTime(people.createdAt),
            groupIds: sharedGroups(viewer, people.id),
          })
          .from(people)
          .where(allOf(isAmong(people.id, listsOpenTo(viewer)), ne(people.id, viewer))),
      ),
    })
    .from(NO_TABLE),
);

export async function readPeople(db: Db, viewer: string): Promise<PeopleReply> {
  const { recipientIds, rows } = onlyRow(await selectPeople(db, { viewer }));
  const summaryOf = summariser(recipientIds);
  return {
    people: rows.sort(byName).map((row) => Object.assign(summaryOf(row), { groupIds: row.groupIds })),
  };
}

function rosterQuery(viewer: Id, group: Id, surelySeesAll: SQL, only?: SQL) {
  const parents = qb
    .select({ id: childParents.userId })
    .from(childParents)
    .where(eq(childParents.childId, people.id));
  const rows = qb
    .select({
      ...summaryColumns(viewer, surelySeesAll),
      role: memberships.role,
      joinedAt: isoTime(memberships.joinedAt),
      seq: memberships.seq,
      parentIds: when(eq(memberships.role, "child"), idArray(parents)),
    })
    .from(memberships)
    .innerJoin(people, eq(people.id, memberships.personId))
    .where(eq(memberships.groupId, group));
  return qb
    .select({
      name: groups.name,
      description: groups.description,
      inviteCode: groups.inviteCode,
      ...CHOICE_COLUMNS,
      recipientIds: idArray(giftRecipients(viewer)),
      rows: packedRows(rows),
    })
    .from(groups)
    .innerJoin(own, allOf(eq(own.groupId, group), eq(own.personId, viewer)))
    .where(and(eq(groups.id, group), only));
}

/** The smaller plan, which gives no row if any member shows the group only picked wishes. */
const selectUsualRoster = statement({ viewer: "uuid", group: "uuid" }, ({ viewer, group }) =>
  rosterQuery(viewer, group, sql`true`, everyoneShowsAll(group)),
);

const selectAnyRoster = statement({ viewer: "uuid", group: "uuid" }, ({ viewer, group }) =>
  rosterQuery(viewer, group, eq(memberships.shows, "all")),
);

export interface Roster extends MembershipChoices {
  name: string;
  description: string | null;
  inviteCode: string;
  role: Role;
  members: GroupMember[];
}

/** Members in the order of joining, each with those of their children who are in the group. */
export async function readRoster(db: Db, viewer: string, group: string): Promise<Roster> {
  const [usual] = await selectUsualRoster(db, { viewer, group });
  const { recipientIds, rows, ...facts } = usual ?? found(await selectAnyRoster(db, { viewer, group }));
  const summaryOf = summariser(recipientIds);
  rows.sort((a, b) => a.seq - b.seq);

  const members = new Map<string, GroupMember>();
  for (const row of rows) {
    const { role, joinedAt } = row;
    if (role !== "child")
      members.set(row.personId, Object.assign(summaryOf(row), { role, joinedAt, children: [] }));
  }
  for (const row of rows) {
    for (const parentId of row.parentIds ?? []) members.get(parentId)?.children.push(summaryOf(row));
  }
  return { ...facts, role: members.get(viewer)?.role ?? "member", members: [...members.values()] };
}

export interface GroupTally extends MembershipChoices {
  id: string;
  name: string;
  role: Role;
  memberCount: number;
  /** How many people in the group the viewer gives to. */
  total: number;
}

const selectGroupTallies = statement({ viewer: "uuid", today: shares.occasionDate }, ({ viewer, today }) => {
  const isRecipient = allOf(ne(memberships.personId, viewer), givesTo(own, memberships.personId));
  const countWhere = (condition: SQL): SQL<number> =>
    expression(sql`${count()} filter (where ${condition})`, AS_NUMBER);
  const tally = qb
    .select({
      memberCount: countWhere(ne(memberships.role, "child")).as("member_count"),
      total: countWhere(isRecipient).as("total"),
    })
    .from(memberships)
    .where(eq(memberships.groupId, own.groupId))
    .as("tally");
  const tallies = qb
    .select({
      id: groups.id,
      name: groups.name,
      role: own.role,
      ...CHOICE_COLUMNS,
      memberCount: tally.memberCount,
      total: tally.total,
    })
    .from(own)
    .innerJoin(groups, eq(groups.id, own.groupId))
    .crossJoinLateral(tally)
    .where(eq(own.personId, viewer))
    .orderBy(own.seq);
  return qb.select({ rows: packedRows(tallies), ...plannedColumns(viewer, today) }).from(NO_TABLE);
});

/** The viewer's groups, and the gifts that they plan. */
export async function readGroupTallies(
  db: Db,
  viewer: string,
  today: string,
): Promise<{ tallies: GroupTally[]; gifts: PlannedGift[] }> {
  const { rows, ...planned } = onlyRow(await selectGroupTallies(db, { viewer, today }));
  return {
    tallies: rows.flatMap(({ role, ...tally }) => (role === "child" ? [] : { ...tally, role })),
    gifts: plannedGiftsOf(planned),
  };
}
