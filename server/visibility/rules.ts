/**
 * Who sees what, as SQL conditions. Every query that needs one of these rules is built from them.
 * A person or group is given as a column or placeholder, and an item as the `items` table or an alias of it.
 * Aliases that start with `rule_` belong to the files of rules.
 */
import {
  eq,
  exists,
  isNotNull,
  isNull,
  ne,
  not,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { allOf, anyOf, holds, idArray, idTable, isAmong, scalar, when } from "../db/expressions";
import { itemGroups, items, memberships } from "../db/schema";
import { shares } from "../db/schema/claims";
import { qb } from "../db/statement";
import {
  isAccount,
  isInGroup,
  isParentOf,
  managesList,
  picksWishes,
  seesAllWishes,
  seesList,
  sharedGroups,
  viewersOf,
  type Id,
} from "./list-rules";
import { isGiverTo, surprisedBy } from "./namesake-rules";

export * from "./list-rules";

export type ItemTable = Record<keyof typeof items.$inferSelect, Column>;
type ShareTable = Record<keyof typeof shares.$inferSelect, Column>;

const mine = alias(memberships, "rule_mine");
const theirs = alias(memberships, "rule_theirs");
const member = alias(memberships, "rule_member");
const chosen = alias(itemGroups, "rule_chosen");
const share = alias(shares, "rule_share");

/** The owner's wishes that were chosen for any of the viewer's groups. */
export const wishesChosenFor = (viewer: Id, owner: Id): SQL<string[]> =>
  idArray(
    qb
      .select({ id: chosen.itemId })
      .from(chosen)
      .where(allOf(isAmong(chosen.groupId, sharedGroups(viewer, owner)), eq(chosen.ownerId, owner))),
  );

/** The groups that a wish was chosen for and that the viewer is in. */
const chosenGroups = (viewer: Id, item: ItemTable) =>
  qb
    .select({ id: chosen.groupId })
    .from(chosen)
    .innerJoin(member, allOf(eq(member.groupId, chosen.groupId), eq(member.personId, viewer)))
    .where(eq(chosen.itemId, item.id));

/** A wish's `groupIds`, for its owner or a parent. */
export const audienceOf = (viewer: Id, item: ItemTable): SQL<string[] | null> =>
  when(item.limited, idArray(chosenGroups(viewer, item).orderBy(member.seq)));

/** A wish's `alsoGroupIds`, for its owner. */
export const picksOf = (owner: Id, item: ItemTable): SQL<string[] | null> =>
  when(allOf(picksWishes(owner), not(item.limited)), idArray(chosenGroups(owner, item).orderBy(member.seq)));

/** Whether a limited wish shows in a group that the viewer is not in, as a child's can through another parent. */
export const isInOtherGroups = (viewer: Id, item: ItemTable): SQL =>
  allOf(
    item.limited,
    exists(
      qb
        .select({})
        .from(chosen)
        .where(allOf(eq(chosen.itemId, item.id), not(isInGroup(viewer, chosen.groupId)))),
    ),
  );

export const isPrivate = (item: ItemTable): SQL =>
  allOf(item.limited, not(exists(qb.select({}).from(chosen).where(eq(chosen.itemId, item.id)))));

const showsAllWishes = (group: Id, owner: Id): SQL =>
  holds(
    scalar(
      qb
        .select({ all: holds(eq(member.shows, "all")) })
        .from(member)
        .where(allOf(eq(member.groupId, group), eq(member.personId, owner))),
    ),
  );

/** For one of the owner's groups. */
export const showsInGroup = (group: Id, item: ItemTable): SQL =>
  anyOf(
    allOf(not(item.limited), showsAllWishes(group, item.ownerId)),
    exists(
      qb
        .select({})
        .from(chosen)
        .where(allOf(eq(chosen.itemId, item.id), eq(chosen.groupId, group))),
    ),
  );

/** Whether an account's wish shows in a group that has another member. */
export const isShownToOthers = (item: ItemTable): SQL =>
  exists(
    qb
      .select({})
      .from(mine)
      .innerJoin(theirs, eq(theirs.groupId, mine.groupId))
      .where(
        allOf(
          eq(mine.personId, item.ownerId),
          showsInGroup(mine.groupId, item),
          ne(theirs.personId, item.ownerId),
          ne(theirs.role, "child"),
        ),
      ),
  );

/** A child is in each group that their wish is limited to, and so finds all but the parents' private wishes. */
function wishShowsTo(
  viewer: Id,
  wish: ItemTable,
  isParent: SQL = isParentOf(viewer, wish.ownerId),
  seesAll: SQL = seesAllWishes(viewer, wish.ownerId),
  isKnownGiver = false,
): SQL {
  const isOwnAccount = isKnownGiver ? sql`false` : allOf(eq(viewer, wish.ownerId), isAccount(viewer));
  return sql`case
    when case when ${wish.limited} then ${anyOf(isParent, isOwnAccount)} else ${seesAll} end then true
    else ${exists(chosenGroups(viewer, wish))} end`;
}

/**
 * For someone who sees the item's list: an idea shows to its givers, a wish to its audience.
 * A query that already knows `seesAll`, or that the viewer is a giver, passes it in, which keeps its plan small.
 */
export const showsTo = (
  viewer: Id,
  item: ItemTable,
  isParent?: SQL,
  seesAll?: SQL,
  isKnownGiver = false,
): SQL => sql`case
  when ${item.isIdea} then ${isKnownGiver ? sql`true` : isGiverTo(viewer, item.ownerId)}
  else ${wishShowsTo(viewer, item, isParent, seesAll, isKnownGiver)} end`;

export const seesItem = (viewer: Id, item: ItemTable): SQL =>
  allOf(showsTo(viewer, item), seesList(viewer, item.ownerId));

export const isOpenWish = (item: ItemTable): SQL => allOf(not(item.isIdea), isNull(item.receivedAt));

/** For someone who sees the list: the wishes that they find on it, and that count. */
export const isListedFor = (viewer: Id, item: ItemTable, seesAll?: SQL): SQL =>
  allOf(isOpenWish(item), wishShowsTo(viewer, item, undefined, seesAll));

const claimersOf = (item: ItemTable): SQL<string[]> =>
  idArray(
    qb.select({ id: share.giverId }).from(share).where(eq(share.itemId, item.id)).orderBy(share.giverId),
  );

/** A received item is hidden from everyone but those who manage its list and its givers. */
const isOpenOrKeptFor = (viewer: Id, item: ItemTable): SQL => sql`case
  when ${isNull(item.receivedAt)} then true
  when ${managesList(viewer, item.ownerId)} then true
  else ${isAmong(viewer, claimersOf(item))} end`;

/** Whether the item exists at all, as far as the viewer can tell. */
export const knowsItem = (viewer: Id, item: ItemTable): SQL =>
  allOf(seesItem(viewer, item), isOpenOrKeptFor(viewer, item));

function viewersWhoKnow(item: ItemTable, only: (viewer: Id) => SQL): SQL<string[]> {
  const { table, id } = idTable(viewersOf(item.ownerId), "rule_viewer");
  return idArray(
    qb
      .select({ id })
      .from(table)
      .where(allOf(only(id), showsTo(id, item), isOpenOrKeptFor(id, item))),
  );
}

/** Everyone who knows the item. */
export const watchersOf = (item: ItemTable): SQL<string[]> => viewersWhoKnow(item, () => sql`true`);

/** Those who may learn of a claim on the item: its watchers, without anyone whose list it is or may be. */
export const giversOf = (item: ItemTable): SQL<string[]> =>
  viewersWhoKnow(item, (id) => not(isAmong(id, surprisedBy(item.ownerId))));

/** Drops the items that must have the same watchers as another, so that watchers are worked out once for them all. */
export function onePerAudience(itemIds: SQLWrapper): SQL<string[]> {
  const item = alias(items, "rule_item");
  const groups = qb
    .select({ id: chosen.groupId })
    .from(chosen)
    .where(eq(chosen.itemId, item.id))
    .orderBy(chosen.groupId);
  const audience = [
    item.ownerId,
    item.isIdea,
    item.limited,
    idArray(groups),
    isNull(item.receivedAt),
    when(isNotNull(item.receivedAt), claimersOf(item)),
  ];
  return idArray(qb.selectDistinctOn(audience, { id: item.id }).from(item).where(isAmong(item.id, itemIds)));
}

/** For someone who sees the claim. Joining it shows no more names, or anyone could unmask a giver that way. */
export function seesGiverName(
  viewer: Id,
  { itemId, anonymous, giverId, ownerId, teamId }: ShareTable,
  isParent: SQL = isParentOf(viewer, ownerId),
): SQL {
  const ownTeam = qb
    .select({ id: share.teamId })
    .from(share)
    .where(allOf(eq(share.itemId, itemId), eq(share.giverId, viewer)));
  const isTeammate = allOf(isNotNull(teamId), eq(teamId, scalar(ownTeam)));
  return anyOf(not(anonymous), eq(giverId, viewer), isParent, isTeammate);
}

/** An idea is its author's until someone claims it, and then its givers'. Parents may always edit. */
export function editsItem(
  viewer: Id,
  item: ItemTable,
  isParent: SQL = isParentOf(viewer, item.ownerId),
): SQL {
  const editors = sql`case
    when not ${item.isIdea} then array[${item.ownerId}]
    else coalesce(nullif(${claimersOf(item)}, '{}'), array[${item.authorId}]) end`;
  return anyOf(isParent, isAmong(viewer, editors));
}
