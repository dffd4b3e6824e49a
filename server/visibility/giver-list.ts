import type { Claim, GiverList } from "@shared/api";
import { eq, isNull, ne, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { allOf, holds, when } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { claims } from "../db/schema/claims";
import { qb, statement, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import { audienceOf, editsItem, isInOtherGroups, isParentOf, seesClaimer, seesList, showsTo } from "./rules";
import { byRank, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

const claimer = alias(people, "claimer");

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
      .where(allOf(eq(items.ownerId, owner), isNull(items.receivedAt), showsTo(viewer, items, isParent)));
    // A claim reaches the reply only on one of the items above.
    const claimRows = qb
      .select({
        itemId: claims.itemId,
        status: claims.status,
        anonymous: claims.anonymous,
        claimerId: claimer.id,
        claimerName: claimer.name,
      })
      .from(claims)
      .leftJoin(claimer, eq(claimer.id, when(seesClaimer(viewer, claims, isParent), claims.claimerId)))
      .where(eq(claims.ownerId, owner));
    const isAllowed = asParent
      ? isParentOf(viewer, owner)
      : allOf(ne(viewer, owner), not(isParentOf(viewer, owner)), seesList(viewer, owner));
    return qb
      .select({ ...PERSON_COLUMNS, itemRows: packedRows(itemRows), claimRows: packedRows(claimRows) })
      .from(people)
      .where(allOf(eq(people.id, owner), isAllowed));
  });

const selectAsGiver = listStatement(false);
const selectAsParent = listStatement(true);

/** Someone else's list, with its claims and ideas. */
export async function readGiverList(db: Db, viewer: string, owner: string): Promise<GiverList> {
  const [asGiver] = await selectAsGiver(db, { viewer, owner });
  const person = asGiver ?? found(await selectAsParent(db, { viewer, owner }));

  const claimOn = new Map<string, Claim>();
  for (const { itemId, status, anonymous, claimerId, claimerName } of person.claimRows) {
    claimOn.set(itemId, {
      status,
      anonymous,
      mine: claimerId === viewer,
      claimer: claimerId === null || claimerName === null ? null : { id: claimerId, name: claimerName },
    });
  }

  const list: GiverList = { owner: personOf(person), items: [], ideas: [] };
  for (const row of person.itemRows.sort(byRank)) {
    const claim = claimOn.get(row.id) ?? null;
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
