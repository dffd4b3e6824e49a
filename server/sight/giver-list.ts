import { sql, type SQL } from "drizzle-orm";
import type { GiverList } from "@shared/api";
import { jsonList, jsonRow, type JsonText } from "../db/json";
import { prepared, type Db } from "../db/statement";
import { found } from "../lib/refusal";
import { audienceOf, editsItem, isListedFor, isOpenIdea, isParentOf, seesList } from "./rules";
import { claimJson, personJson, rowPosition, wishColumns } from "./shapes";

const item = sql`item`;
const signature = { viewer: "uuid", owner: "uuid" } as const;

function giverListQuery(viewer: SQL, owner: SQL, asParent: boolean): SQL<{ reply: JsonText<GiverList> }> {
  const rows = (which: SQL, moreColumns: SQL): SQL =>
    jsonList(sql`
      select ${wishColumns(item, rowPosition(sql`item.rank`))}, ${claimJson(viewer, owner, sql`claim`)} as claim
        ${moreColumns}
      from items item left join claims claim on claim.item_id = item.id
      where item.owner_id = ${owner} and ${which} order by item.rank`);
  const audience = asParent ? sql`, ${audienceOf(viewer, item)} as "groupIds"` : sql``;
  const allowed = asParent
    ? isParentOf(viewer, owner)
    : sql`${viewer} <> ${owner} and not ${isParentOf(viewer, owner)} and ${seesList(viewer, owner)}`;
  return sql`
    select ${jsonRow(sql`
      select ${personJson(sql`person`)} as owner,
        ${rows(isListedFor(viewer, item), audience)} as items,
        ${rows(isOpenIdea(item), sql`, ${editsItem(viewer, item)} as "canEdit"`)} as ideas`)}::text as reply
    from people person where person.id = ${owner} and ${allowed}`;
}

const selectAsGiver = prepared(signature, ({ viewer, owner }) => giverListQuery(viewer, owner, false));
const selectAsParent = prepared(signature, ({ viewer, owner }) => giverListQuery(viewer, owner, true));

/** Someone else's list, with its claims and ideas. */
export async function readGiverList(db: Db, viewer: string, owner: string): Promise<JsonText<GiverList>> {
  const [asGiver] = await selectAsGiver(db, { viewer, owner });
  return (asGiver ?? found(await selectAsParent(db, { viewer, owner }))).reply;
}
