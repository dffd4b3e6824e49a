import type { GiverList, WishList } from "@shared/api";
import { eq, isNull, not, sql } from "drizzle-orm";
import { allOf, holds, when } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { shares } from "../db/schema/claims";
import { qb, statement, type Db } from "../db/statement";
import { byItem, claimOf, detailRows, shareRows } from "./claim-shape";
import { isGiverTo } from "./namesake-rules";
import { readNamesakeList } from "./owner-list";
import {
  audienceOf,
  editsItem,
  isInOtherGroups,
  isParentOf,
  seesAllWishes,
  seesList,
  seesWholeListInGroup,
  showsTo,
} from "./rules";
import { byRank, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

/**
 * Each way of seeing a list gets a statement, so that no row has to ask which it is. The usual way gets the
 * smallest, because every lookup in a plan costs time to set up, even one that never runs.
 */
const listStatement = (access: "whole list" | "parent" | "any giver") =>
  statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => {
    const asParent = access === "parent";
    const isParent = sql`${asParent}`;
    // `isAllowed`, below, has checked that.
    const isKnownGiver = !asParent;
    const [opensList, seesAll] =
      access === "whole list"
        ? [seesWholeListInGroup(viewer, owner), sql`true`]
        : [seesList(viewer, owner), seesAllWishes(viewer, owner)];
    const itemRows = qb
      .select({
        ...WISH_COLUMNS,
        rank: items.rank,
        /** Null for a wish. */
        canEditIdea: when(items.isIdea, holds(editsItem(viewer, items, isParent))),
        ...(asParent && {
          groupIds: audienceOf(viewer, items),
          inOtherGroups: holds(isInOtherGroups(viewer, items)),
        }),
      })
      .from(items)
      .where(
        allOf(
          eq(items.ownerId, owner),
          isNull(items.receivedAt),
          showsTo(viewer, items, isParent, seesAll, isKnownGiver),
        ),
      );
    // A claim reaches the reply only on one of the items above.
    const sharesOnList = shareRows(viewer, allOf(eq(shares.ownerId, owner), shares.isOnList), isParent);
    const isAllowed = asParent
      ? isParentOf(viewer, owner)
      : allOf(isGiverTo(viewer, owner), not(isParentOf(viewer, owner)), opensList);
    return qb
      .select({
        ...PERSON_COLUMNS,
        about: people.about,
        itemRows: packedRows(itemRows),
        shareRows: sharesOnList,
        detailRows: detailRows(owner),
      })
      .from(people)
      .where(allOf(eq(people.id, owner), isAllowed));
  });

const selectWholeList = listStatement("whole list");
const selectAsParent = listStatement("parent");
const selectAsAnyGiver = listStatement("any giver");

/** Someone else's list, with its claims and ideas. A viewer who may be that child gets it without them. */
export async function readGiverList(db: Db, viewer: string, owner: string): Promise<WishList> {
  const pair = { viewer, owner };
  // A statement gives no row to a viewer whom it is not for.
  const person =
    (await selectWholeList(db, pair))[0] ??
    (await selectAsParent(db, pair))[0] ??
    (await selectAsAnyGiver(db, pair))[0];
  if (!person) return readNamesakeList(db, viewer, owner);

  const sharesOn = byItem(person.shareRows);
  const detailsOn = new Map(person.detailRows.map((row) => [row.itemId, row]));

  const list: GiverList = { owner: personOf(person), about: person.about, items: [], ideas: [] };
  for (const row of person.itemRows.sort(byRank)) {
    const rows = sharesOn.get(row.id);
    const claim = rows ? claimOf(viewer, rows, row.quantity, detailsOn.get(row.id)) : null;
    if (row.canEditIdea === null) {
      const { groupIds } = row;
      const inOtherGroups = row.inOtherGroups || undefined;
      list.items.push(Object.assign(wishOf(row, list.items.length), { claim, groupIds, inOtherGroups }));
    } else {
      list.ideas.push(Object.assign(wishOf(row, list.ideas.length), { claim, canEdit: row.canEditIdea }));
    }
  }
  return list;
}
