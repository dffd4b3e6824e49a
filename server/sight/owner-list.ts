/** What the owner of a list reads. Nothing here touches claims, so not even its timing tells of one. */
import { sql } from "drizzle-orm";
import type { OwnerList, ReceivedReply } from "@shared/api";
import { jsonList, jsonRow, type JsonText } from "../db/json";
import { prepared, type Db } from "../db/statement";
import { found } from "../lib/refusal";
import { audienceOf, isOpenWish, managesList } from "./rules";
import { personJson, rowPosition, wishColumns } from "./shapes";

const wish = sql`wish`;

const selectOwnerList = prepared(
  { viewer: "uuid", owner: "uuid" },
  ({ viewer, owner }) => sql<{ reply: JsonText<OwnerList> }>`
    select ${jsonRow(sql`
      select ${personJson(sql`person`)} as owner, ${jsonList(sql`
        select ${wishColumns(wish, rowPosition(sql`wish.rank`))}, ${audienceOf(viewer, wish)} as "groupIds"
        from items wish where wish.owner_id = ${owner} and ${isOpenWish(wish)} order by wish.rank`)} as items`)}::text as reply
    from people person where person.id = ${owner} and ${managesList(viewer, owner)}`,
);

const newestFirst = sql`wish.received_at desc, wish.rank`;

const selectReceived = prepared(
  { viewer: "uuid", owner: "uuid" },
  ({ viewer, owner }) => sql<{ reply: JsonText<ReceivedReply> }>`
    select ${jsonRow(sql`
      select ${jsonList(sql`
        select ${wishColumns(wish, rowPosition(newestFirst))} from items wish
        where wish.owner_id = ${owner} and not wish.is_idea and wish.received_at is not null
        order by ${newestFirst}`)} as items`)}::text as reply
    where ${managesList(viewer, owner)}`,
);

export const readOwnerList = async (db: Db, viewer: string, owner: string): Promise<JsonText<OwnerList>> =>
  found(await selectOwnerList(db, { viewer, owner })).reply;

export const readReceived = async (db: Db, viewer: string, owner: string): Promise<JsonText<ReceivedReply>> =>
  found(await selectReceived(db, { viewer, owner })).reply;
