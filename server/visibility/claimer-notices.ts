import type { ClaimNoticeKind } from "@shared/api";
import { sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { prepared } from "../db/statement";

/** They name neither the gift nor the person, so they are safe on a lock screen. */
const MESSAGES: Record<ClaimNoticeKind, string> = {
  claimed_item_removed: "An item you claimed was removed.",
  claimed_item_changed: "An item you claimed was changed.",
  claimed_item_received: "An item you claimed was marked as received.",
  claimed_item_restored: "An item you claimed is back on its list.",
  claim_released: "One of your claims was released, because you can no longer see the item.",
};

// One statement whether or not there is a claim, so that an owner's edit runs the same steps either way.
const insertNotices = prepared(
  { actor: "uuid", kind: "text", message: "text", itemIds: "uuid[]", ownerIds: "uuid[]" },
  ({ actor, kind, message, itemIds, ownerIds }) => {
    const isEdit = sql`${kind} = 'claimed_item_changed'`;
    return sql<{ claimerId: string }>`
      with touched as (
        select claim.item_id, claim.claimer_id, claim.seq, item.owner_id,
          coalesce(claim.kept_title, item.title) as title, coalesce(claim.kept_recipient, person.name) as recipient
        from items item join claims claim on claim.item_id = item.id join people person on person.id = item.owner_id
        where (item.id = any(${itemIds}) or item.owner_id = any(${ownerIds}))
          and not (${isEdit} and claim.kept_title is not null)
      ), flagged as (
        update claims set changed = true
        where ${isEdit} and item_id in (select item_id from touched where claimer_id <> ${actor})
      ), told as (
        insert into notices (user_id, kind, message, item_title, recipient_name, list_owner_id)
        select claimer_id, ${kind}, ${message}, title, recipient, owner_id from touched
        where claimer_id <> ${actor} order by seq
      )
      select distinct claimer_id as "claimerId" from touched`;
  },
);

/** Leaves a notice for whoever claimed these items, or anything on these lists, unless it was their own doing. */
export async function tellClaimers(
  { db, actorId, signal }: Change,
  kind: ClaimNoticeKind,
  { itemIds = [], ownerIds = [] }: { itemIds?: string[]; ownerIds?: string[] },
): Promise<void> {
  const told = await insertNotices(db, { actor: actorId, kind, message: MESSAGES[kind], itemIds, ownerIds });
  signal(
    told.map(({ claimerId }) => claimerId),
    ["claims", "groups", "notices", "people"],
  );
}
