/** The API's shapes as SQL, field by field, so that a new column never reaches a reply by itself. */
import { sql, type SQL } from "drizzle-orm";
import { isoTime, jsonRow } from "../db/json";
import { seesClaimer, showsTo } from "./rules";

export const avatarUrlOf = (person: SQL): SQL => sql`case when ${person}.photo_version is not null
  then concat('/api/people/', ${person}.id, '/avatar?v=', ${person}.photo_version) end`;

export const personColumns = (person: SQL): SQL =>
  sql`${person}.id, ${person}.type, ${person}.name, ${avatarUrlOf(person)} as "avatarUrl"`;

export const personJson = (person: SQL): SQL => jsonRow(sql`select ${personColumns(person)}`);

export const wishColumns = (item: SQL, position: SQL): SQL => sql`
  ${item}.id, ${item}.title, ${item}.url, ${item}.note, ${item}.price_text as "priceText",
  case when ${item}.photo_version is not null
    then concat('/api/items/', ${item}.id, '/photo?v=', ${item}.photo_version) end as "photoUrl",
  ${position} as position,
  ${isoTime(sql`${item}.created_at`)} as "createdAt", ${isoTime(sql`${item}.updated_at`)} as "updatedAt"`;

/** The position of each row of a whole list. */
export const rowPosition = (order: SQL): SQL => sql`(row_number() over (order by ${order}))::int - 1`;

/** The position of one item: how many of its kind the viewer finds before it. */
export const positionFor = (viewer: SQL, item: SQL): SQL => sql`(
  select count(*)::int from items earlier
  where earlier.owner_id = ${item}.owner_id and earlier.is_idea = ${item}.is_idea and earlier.rank < ${item}.rank
    and earlier.received_at is null and ${showsTo(viewer, sql`earlier`)})`;

/** Null for the owner, whatever the query around it does. */
export const claimJson = (viewer: SQL, owner: SQL, claim: SQL): SQL => sql`
  case when ${claim}.item_id is not null and ${owner} <> ${viewer} then ${jsonRow(sql`
    select ${claim}.status, ${claim}.anonymous, ${claim}.claimer_id = ${viewer} as mine,
      case when ${seesClaimer(viewer, owner, claim)}
        then ${jsonRow(sql`select giver.id, giver.name from people giver where giver.id = ${claim}.claimer_id`)}
      end as claimer`)} end`;
