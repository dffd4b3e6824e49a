/** The rules about whole lists and groups, on which those of `rules.ts` build. */
import { eq, exists, ne, not, sql, type Column, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { AS_IDS } from "../db/decoders";
import { allOf, anyOf, expression, holds, idArray, scalar } from "../db/expressions";
import { accounts, childParents, memberships } from "../db/schema";
import { qb } from "../db/statement";

export type Id = SQLWrapper;

const mine = alias(memberships, "rule_mine");
const theirs = alias(memberships, "rule_theirs");
const member = alias(memberships, "rule_member");
const parent = alias(childParents, "rule_parent");
const self = alias(accounts, "rule_self");

interface ListAccessPair {
  viewer: Column;
  owner: Column;
}

const IN_GROUP = { viewer: mine.personId, owner: theirs.personId };

const groupAccessPairs = (side: keyof ListAccessPair, only: SQL) =>
  qb
    .select({ id: IN_GROUP[side] })
    .from(mine)
    .innerJoin(theirs, eq(theirs.groupId, mine.groupId))
    .where(allOf(ne(mine.role, "child"), only));

/** One side of the pairs of a viewer and a list that they may open: those in their groups, their children's, their own. */
function listAccessPairs(side: keyof ListAccessPair, only: (pair: ListAccessPair) => SQL): SQL {
  const asParent = { viewer: parent.userId, owner: parent.childId };
  const own = { viewer: self.id, owner: self.id };
  const ways = [
    groupAccessPairs(side, only(IN_GROUP)),
    qb.select({ id: asParent[side] }).from(parent).where(only(asParent)),
    qb.select({ id: own[side] }).from(self).where(only(own)),
  ];
  return sql`(${sql.join(ways, sql` union all `)})`;
}

const distinctIds = (ids: SQL): SQL<string[]> =>
  expression(sql`array(select distinct * from ${ids} rule_ids)`, AS_IDS);

export const seesList = (viewer: Id, owner: Id): SQL =>
  exists(listAccessPairs("owner", (pair) => allOf(eq(pair.viewer, viewer), eq(pair.owner, owner))));

/** Everyone who may open the owner's list. */
export const viewersOf = (owner: Id): SQL<string[]> =>
  distinctIds(listAccessPairs("viewer", (pair) => eq(pair.owner, owner)));

/** The owners of the lists that the viewer may open. */
export const listsOpenTo = (viewer: Id): SQL<string[]> =>
  distinctIds(listAccessPairs("owner", (pair) => eq(pair.viewer, viewer)));

export const isInGroup = (person: Id, group: Id): SQL =>
  exists(
    qb
      .select({})
      .from(member)
      .where(allOf(eq(member.groupId, group), eq(member.personId, person))),
  );

/** The groups that both are in, in the order in which the viewer joined them. */
export const sharedGroups = (viewer: Id, owner: Id): SQL<string[]> =>
  idArray(
    qb
      .select({ id: mine.groupId })
      .from(mine)
      .innerJoin(theirs, eq(theirs.groupId, mine.groupId))
      .where(allOf(eq(mine.personId, viewer), eq(theirs.personId, owner)))
      .orderBy(mine.seq),
  );

export const isParentOf = (viewer: Id, owner: Id): SQL =>
  exists(
    qb
      .select({})
      .from(parent)
      .where(allOf(eq(parent.childId, owner), eq(parent.userId, viewer))),
  );

/** Here and below, a query that already knows `isParent` passes it in, and saves the lookups. */
export const managesList = (viewer: Id, owner: Id, isParent: SQL = isParentOf(viewer, owner)): SQL =>
  anyOf(eq(viewer, owner), isParent);

/** Whether any of the owner's groups sees only picked wishes. Few do, and a small index says so. */
export const picksWishes = (owner: Id): SQL =>
  // Not `exists`, which the planner may turn into a scan of that whole index.
  holds(
    scalar(
      qb
        .select({ found: sql`true` })
        .from(theirs)
        .where(allOf(eq(theirs.personId, owner), eq(theirs.shows, "picked")))
        .limit(1),
    ),
  );

/** Whether anyone shows only picked wishes to one of the viewer's groups. */
export const anyonePicksWishes = (viewer: Id): SQL =>
  exists(
    qb
      .select({})
      .from(mine)
      .innerJoin(theirs, eq(theirs.groupId, mine.groupId))
      .where(allOf(eq(mine.personId, viewer), eq(theirs.shows, "picked"))),
  );

/** For someone who sees the list: whether they see its unlimited wishes, and not only those picked for their groups. */
export const seesAllWishes = (viewer: Id, owner: Id): SQL =>
  anyOf(
    eq(viewer, owner),
    not(picksWishes(owner)),
    exists(
      qb
        .select({})
        .from(theirs)
        .where(allOf(eq(theirs.personId, owner), eq(theirs.shows, "all"), isInGroup(viewer, theirs.groupId))),
    ),
  );

/** The usual way to see a list: through a group that is shown all of it. It implies `seesList` and `seesAllWishes`. */
export const seesWholeListInGroup = (viewer: Id, owner: Id): SQL =>
  exists(
    groupAccessPairs(
      "owner",
      allOf(eq(mine.personId, viewer), eq(theirs.personId, owner), eq(theirs.shows, "all")),
    ),
  );

/** As is usual, nobody shows the group only picked wishes. Then `seesAllWishes` holds between all its members. */
export const everyoneShowsAll = (group: Id): SQL =>
  // Not `exists`, which the planner may turn into a scan of everyone who picks.
  holds(
    scalar(
      qb
        .select({ all: holds(sql`every(${eq(member.shows, "all")})`) })
        .from(member)
        .where(eq(member.groupId, group)),
    ),
  );

export const isAccount = (person: Id): SQL => exists(qb.select({}).from(self).where(eq(self.id, person)));

/** The viewer is a child who holds a parent's phone, and the list is theirs. */
export const isChildsOwnList = (viewer: Id, owner: Id): SQL =>
  allOf(eq(viewer, owner), exists(qb.select({}).from(parent).where(eq(parent.childId, viewer))));
