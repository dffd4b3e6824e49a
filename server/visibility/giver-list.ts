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
  showsTo,
} from "./rules";
import { byRank, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

/** Parents and other givers get a statement each, so that no row has to ask which the viewer is. */
const listStatement = (asParent: boolean) =>
  statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => {
    const isParent = sql`${asParent}`;
    const itemRows = qb
      .select({
        ...WISH_COLUMNS,
        rank: items.rank,
        /** Null for a wish. */
        canEditIdea: when(items.isIdea, holds(editsItem(viewer, items, isParent))),
        groupIds: when(isParent, audienceOf(viewer, items)),
        inOtherGroups: when(isParent, holds(isInOtherGroups(viewer, items))),
      })
      .from(items)
      .where(
        allOf(
          eq(items.ownerId, owner),
          isNull(items.receivedAt),
          showsTo(viewer, items, isParent, seesAllWishes(viewer, owner), !asParent),
        ),
      );
    // A claim reaches the reply only on one of the items above.
    const onList = shareRows(viewer, allOf(eq(shares.ownerId, owner), shares.isOnList), isParent);
    const isAllowed = asParent
      ? isParentOf(viewer, owner)
      : allOf(isGiverTo(viewer, owner), not(isParentOf(viewer, owner)), seesList(viewer, owner));
    return qb
      .select({
        ...PERSON_COLUMNS,
        about: people.about,
        itemRows: packedRows(itemRows),
        shareRows: onList,
        detailRows: detailRows(owner),
      })
      .from(people)
      .where(allOf(eq(people.id, owner), isAllowed));
  });

const selectAsGiver = listStatement(false);
const selectAsParent = listStatement(true);

/** Someone else's list, with its claims and ideas unless it may be the viewer's own. */
export async function readGiverList(db: Db, viewer: string, owner: string): Promise<WishList> {
  const [asGiver] = await selectAsGiver(db, { viewer, owner });
  const person = asGiver ?? (await selectAsParent(db, { viewer, owner }))[0];
  if (!person) return readNamesakeList(db, viewer, owner);

  const sharesOn = byItem(person.shareRows);
  const detailsOn = new Map(person.detailRows.map((row) => [row.itemId, row]));

  const list: GiverList = { owner: personOf(person), about: person.about, items: [], ideas: [] };
  for (const row of person.itemRows.sort(byRank)) {
    const rows = sharesOn.get(row.id);
    const claim = rows ? claimOf(viewer, rows, row.quantity, detailsOn.get(row.id)) : null;
    if (row.canEditIdea === null) {
      const groupIds = asGiver ? undefined : row.groupIds;
      const inOtherGroups = row.inOtherGroups || undefined;
      list.items.push(Object.assign(wishOf(row, list.items.length), { claim, groupIds, inOtherGroups }));
    } else {
      list.ideas.push(Object.assign(wishOf(row, list.ideas.length), { claim, canEdit: row.canEditIdea }));
    }
  }
  return list;
}
