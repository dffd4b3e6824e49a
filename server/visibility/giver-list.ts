import type { Claim, ClaimStatus, GiverList } from "@shared/api";
import { sql } from "drizzle-orm";
import { isTrue, preparedPacks } from "../db/packed";
import { onlyRow, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import { audienceOf, editsItem, isParentOf, seesClaimer, seesList, showsTo } from "./rules";
import { byRank, groupIdsOf, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

const item = sql`item`;

const prepareList = (asParent: boolean) =>
  preparedPacks({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => {
    const isParent = sql.raw(String(asParent));
    return {
      onlyIf: asParent
        ? isParentOf(viewer, owner)
        : sql`${viewer} <> ${owner} and not ${isParentOf(viewer, owner)} and ${seesList(viewer, owner)}`,
      packs: {
        owners: { columns: PERSON_COLUMNS, from: sql`people person where person.id = ${owner}` },
        items: {
          columns: {
            ...WISH_COLUMNS,
            canEditIdea: sql`case when item.is_idea then ${editsItem(viewer, item, isParent)} end`,
            audience: asParent ? audienceOf(viewer, item) : sql`null`,
          },
          from: sql`items item
            where item.owner_id = ${owner} and item.received_at is null and ${showsTo(viewer, item, isParent)}`,
        },
        // A claim reaches the reply only on one of the items above.
        claims: {
          columns: {
            itemId: sql`claim.item_id`,
            status: sql`claim.status`,
            anonymous: sql`claim.anonymous`,
            claimerId: sql`giver.id`,
            claimerName: sql`giver.name`,
          },
          from: sql`claims claim left join people giver
            on giver.id = case when ${seesClaimer(viewer, sql`claim`, isParent)} then claim.claimer_id end
            where claim.owner_id = ${owner}`,
        },
      },
    };
  });

const selectAsGiver = prepareList(false);
const selectAsParent = prepareList(true);

/** Someone else's list, with its claims and ideas. */
export async function readGiverList(db: Db, viewer: string, owner: string): Promise<GiverList> {
  const [asGiver] = await selectAsGiver(db, { viewer, owner });
  const { owners, items, claims } = asGiver ?? found(await selectAsParent(db, { viewer, owner }));

  const claimOn = new Map<string, Claim>();
  for (const { itemId, status, anonymous, claimerId, claimerName } of claims) {
    claimOn.set(itemId, {
      status: status as ClaimStatus,
      anonymous: isTrue(anonymous),
      mine: claimerId === viewer,
      claimer: claimerId ? { id: claimerId, name: claimerName } : null,
    });
  }

  const list: GiverList = { owner: personOf(onlyRow(owners)), items: [], ideas: [] };
  for (const fields of items.sort(byRank)) {
    const claim = claimOn.get(fields.id) ?? null;
    if (fields.canEditIdea) {
      list.ideas.push(
        Object.assign(wishOf(fields, list.ideas.length), { claim, canEdit: isTrue(fields.canEditIdea) }),
      );
    } else {
      const groupIds = asGiver ? undefined : groupIdsOf(fields);
      list.items.push(Object.assign(wishOf(fields, list.items.length), { claim, groupIds }));
    }
  }
  return list;
}
