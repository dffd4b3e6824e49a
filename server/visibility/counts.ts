/**
 * What one viewer may count on a list that they see. Wishes shown in every group are counted from an index
 * alone; only limited or picked ones, which are few, need the rule.
 */
import { eq, isNull, lt, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { AS_NUMBER } from "../db/decoders";
import { allOf, countRows, expression, holds, isAmong, scalar, when } from "../db/expressions";
import { items } from "../db/schema";
import { claims, shares } from "../db/schema/claims";
import { qb } from "../db/statement";
import { isGiverTo } from "./namesake-rules";
import { isListedFor, isOpenWish, seesAllWishes, wishesChosenFor, type Id, type ItemTable } from "./rules";

const counted = alias(items, "counted_item");
const claim = alias(claims, "counted_claim");

/** `common` counts those that need no rule, and `only` narrows the others to the same kind. */
function countListed(
  viewer: Id,
  owner: Id,
  common: SQL<number>,
  only: SQL,
  seesAll: SQL = seesAllWishes(viewer, owner),
): SQL<number> {
  const isLimited = allOf(
    eq(counted.ownerId, owner),
    counted.limited,
    isListedFor(viewer, counted, sql`true`),
  );
  const isPicked = allOf(isAmong(counted.id, wishesChosenFor(viewer, owner)), isOpenWish(counted));
  return expression(
    sql`case when ${seesAll} then ${common} + ${countRows(counted, allOf(isLimited, only))}
      else ${countRows(counted, allOf(isPicked, only))} end`,
    AS_NUMBER,
  );
}

const countWishes = (viewer: Id, owner: Id, only: SQL, seesAll?: SQL): SQL<number> =>
  countListed(
    viewer,
    owner,
    countRows(counted, allOf(eq(counted.ownerId, owner), counted.isCommon, only)),
    only,
    seesAll,
  );

export const wishCount = (viewer: Id, owner: Id, seesAll?: SQL): SQL<number> =>
  countWishes(viewer, owner, sql`true`, seesAll);

/** How many of those are claimed, with none left. For the owner it is null, and claims are not read. */
export function claimedCount(viewer: Id, owner: Id, seesAll?: SQL): SQL<number | null> {
  // Not `exists`, which the planner may turn into a join that starts from everyone's claims.
  const isClaimed = scalar(
    qb
      .select({ found: holds(not(claim.someLeft)) })
      .from(claim)
      .where(eq(claim.itemId, counted.id)),
  );
  return when(
    isGiverTo(viewer, owner),
    countListed(
      viewer,
      owner,
      countRows(claim, allOf(eq(claim.ownerId, owner), claim.isCommon, not(claim.someLeft))),
      isClaimed,
      seesAll,
    ),
  );
}

/** How many wishes the viewer finds before a wish, or ideas before an idea. */
export function positionFor(viewer: Id, item: ItemTable): SQL<number> {
  const isBefore = lt(counted.rank, item.rank);
  const ideas = countRows(
    counted,
    allOf(eq(counted.ownerId, item.ownerId), counted.isIdea, isBefore, isNull(counted.receivedAt)),
  );
  const wishes = countWishes(viewer, item.ownerId, isBefore);
  return expression(sql`case when ${item.isIdea} then ${ideas} else ${wishes} end`, AS_NUMBER);
}

/** Whether a row of `shares` is the viewer's and not given yet. */
export const isOpenClaimOf = (viewer: Id): SQL =>
  allOf(eq(shares.giverId, viewer), shares.isOnList, not(shares.given));
