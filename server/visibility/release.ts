/** What happens to claims and ideas when people lose sight of a wish. */
import { sql, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { prepared } from "../db/statement";
import { tellClaimers } from "./claimer-notices";
import { giversOf, isInGroup, onePerAudience, seesItem, seesList } from "./rules";
import { claimKeys } from "./watchers";

const item = sql`item`;

/** Someone who left or was removed from a group, or from all of them by closing their account. */
export interface Departure {
  userId: string;
  groupId: string | null;
}

interface Review {
  itemId: string;
  claimerId: string;
  fate: "release" | "keep" | "regain" | null;
}

const reviewClaims = prepared(
  { people: "uuid[]", leaver: "uuid", leftGroup: "uuid" },
  ({ people, leaver, leftGroup }) => {
    const claimer = sql`claim.claimer_id`;
    const owner = sql`item.owner_id`;
    return sql<Review>`
      select claim.item_id as "itemId", claim.claimer_id as "claimerId", case
        when ${seesItem(claimer, item)} then case when claim.kept_title is not null then 'regain' end
        when claim.kept_title is null then
          case when claim.status = 'purchased' and ${claimer} is distinct from ${leaver} then 'keep' else 'release' end
        when ${claimer} = ${leaver} and not ${seesList(claimer, owner)}
          and (${leftGroup} is null or ${isInGroup(owner, leftGroup)}) then 'release'
      end as fate
      from claims claim join items item on item.id = claim.item_id
      where claim.item_id = any(array(
        select item_id from claims where claimer_id = any(${people})
        union select id from items where owner_id = any(${people})))`;
  },
);

const keepWords = prepared(
  { keep: "uuid[]", regain: "uuid[]" },
  ({ keep, regain }) => sql<never>`
    update claims claim
    set kept_title = case when item.id = any(${keep}) then item.title end,
      kept_recipient = case when item.id = any(${keep}) then person.name end
    from items item join people person on person.id = item.owner_id
    where item.id = claim.item_id and claim.item_id = any(${keep} || ${regain})`,
);

interface Gone {
  ownerId: string;
  giverIds: string[];
}

/** Runs a deletion that returns the items concerned, and gives their givers. */
const withGivers = (deletion: SQL): SQL<Gone> => sql`
  with gone as (${deletion} returning item.*)
  select item.owner_id as "ownerId", ${giversOf(item)} as "giverIds" from ${onePerAudience(sql`gone`)} item`;

const deleteClaims = prepared({ itemIds: "uuid[]" }, ({ itemIds }) =>
  withGivers(sql`
    delete from claims claim using items item where claim.item_id = any(${itemIds}) and item.id = claim.item_id`),
);

const deleteIdeas = prepared({ people: "uuid[]", itemIds: "uuid[]" }, ({ people, itemIds }) =>
  withGivers(sql`
    delete from items item
    where item.is_idea
      and (item.id = any(${itemIds}) or item.author_id = any(${people}) or item.owner_id = any(${people}))
      and not exists (select from claims claim where claim.item_id = item.id)
      and (item.received_at is not null or not ${seesList(sql`item.author_id`, sql`item.owner_id`)})`),
);

function signalGone({ signal }: Change, gone: Gone[]): void {
  for (const { ownerId, giverIds } of gone) signal(giverIds, claimKeys(ownerId));
}

/** Deletes the unclaimed ideas that nobody looks after: given ones, and those whose author lost sight of the list. */
export async function dropAbandonedIdeas(
  change: Change,
  { people = [], itemIds = [] }: { people?: string[]; itemIds?: string[] },
): Promise<void> {
  signalGone(change, await deleteIdeas(change.db, { people, itemIds }));
}

/**
 * Call after any change to what these people see, or to who sees their lists, inside an `ALL_VISIBILITY` change.
 * A claim whose wish went out of sight is released. A purchase stays, with the words as last seen, unless its
 * claimer is the one who departed.
 */
export async function settleClaims(change: Change, people: string[], departure?: Departure): Promise<void> {
  const { db } = change;
  const reviews = await reviewClaims(db, {
    people,
    leaver: departure?.userId ?? null,
    leftGroup: departure?.groupId ?? null,
  });
  const itemsTo = (fate: Review["fate"]): string[] =>
    reviews.filter((review) => review.fate === fate).map(({ itemId }) => itemId);
  const released = itemsTo("release");

  await keepWords(db, { keep: itemsTo("keep"), regain: itemsTo("regain") });
  await tellClaimers(change, "claim_released", { itemIds: released });
  signalGone(change, await deleteClaims(db, { itemIds: released }));
  await dropAbandonedIdeas(change, { people, itemIds: released });
  change.signal(
    reviews.filter(({ fate }) => fate).map(({ claimerId }) => claimerId),
    ["claims"],
  );
}
