/**
 * What one viewer may count on a list that they see. Common wishes are counted from an index alone; only
 * limited ones, which are few, need the rule.
 */
import { sql, type SQL } from "drizzle-orm";
import { isListedFor } from "./rules";

const limitedWishes = (viewer: SQL, owner: SQL): SQL =>
  sql`items counted where counted.owner_id = ${owner} and counted.limited and ${isListedFor(viewer, sql`counted`)}`;

export const wishCount = (viewer: SQL, owner: SQL, only: SQL = sql`true`): SQL => sql`(
  (select count(*) from items counted where counted.owner_id = ${owner} and counted.is_common and ${only})
  + (select count(*) from ${limitedWishes(viewer, owner)} and ${only}))::int`;

/** How many of those are claimed. For the owner it is null, and claims are not read. */
export const claimedCount = (viewer: SQL, owner: SQL): SQL => sql`case when ${viewer} <> ${owner} then
  (select count(*) from claims taken where taken.owner_id = ${owner} and taken.is_common)
  + (select count(*) from ${limitedWishes(viewer, owner)}
      and (select true from claims taken where taken.item_id = counted.id)) end`;

/** How many of its kind the viewer finds before an item. */
export const positionFor = (viewer: SQL, item: SQL): SQL => sql`case
  when ${item}.is_idea then (select count(*) from items counted where counted.owner_id = ${item}.owner_id
    and counted.is_idea and counted.rank < ${item}.rank and counted.received_at is null)
  else ${wishCount(viewer, sql`${item}.owner_id`, sql`counted.rank < ${item}.rank`)} end`;

/** The viewer's claims that are not given yet, as `gift`. */
export const giftsBy = (viewer: SQL): SQL => sql`claims gift where gift.claimer_id = ${viewer}
  and (gift.is_common or (select received_at is null from items where id = gift.item_id))`;
