import { sql } from "drizzle-orm";
import type { ClaimsReply } from "@shared/api";
import { isoTime, jsonList, jsonRow, type JsonText } from "../db/json";
import { onlyRow, prepared, type Db } from "../db/statement";
import { personJson, positionFor, wishColumns } from "./shapes";

const item = sql`item`;
const claimedAt = isoTime(sql`claim.created_at`);

const keptWish = jsonRow(sql`
  select item.id, claim.kept_title as title, null as url, null as note, null as "priceText", null as "photoUrl",
    0 as position, ${claimedAt} as "createdAt", ${claimedAt} as "updatedAt"`);
const keptRecipient = jsonRow(
  sql`select person.id, person.type, claim.kept_recipient as name, null as "avatarUrl"`,
);
const isGiven = sql`(item.received_at is not null and (item.is_idea or claim.status = 'purchased'))`;

// A claim without kept words is in sight: every loss of sight releases it or keeps them (see release.ts).
const selectMyClaims = prepared(
  { viewer: "uuid" },
  ({ viewer }) => sql<{ reply: JsonText<ClaimsReply> }>`
    select ${jsonRow(sql`
      select ${jsonList(sql`
        select
          case when claim.kept_title is null then ${jsonRow(sql`select ${wishColumns(item, positionFor(viewer, item))}`)}
            else ${keptWish} end as item,
          case when claim.kept_title is null then ${personJson(sql`person`)} else ${keptRecipient} end as recipient,
          claim.status, claim.anonymous, ${isGiven} as given,
          item.received_at is not null and not ${isGiven} as "noLongerNeeded",
          claim.changed, item.is_idea as "isIdea", claim.kept_title is null as "inSight"
        from claims claim join items item on item.id = claim.item_id join people person on person.id = item.owner_id
        where claim.claimer_id = ${viewer}
        order by lower(coalesce(claim.kept_recipient, person.name)), person.created_at, claim.seq`)} as claims`)}::text as reply`,
);

export const readMyClaims = async (db: Db, viewer: string): Promise<JsonText<ClaimsReply>> =>
  onlyRow(await selectMyClaims(db, { viewer })).reply;
