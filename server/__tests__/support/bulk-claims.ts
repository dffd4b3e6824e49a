import type { Pool } from "pg";

/** Every third wish of these owners is claimed by one of `claimerIds`, and half of those are purchased. */
export async function addClaims(pool: Pool, ownerIds: string[], claimerIds: string[]): Promise<void> {
  await pool.query(
    `with claimed as (insert into claims (item_id, owner_id, is_common, claimer_id, anonymous, status)
    select id, owner_id, is_common, ($2::uuid[])[1 + (place - rank) % cardinality($2::uuid[])], false,
      (case when rank % 2 = 0 then 'purchased' else 'claimed' end)::claim_status
    from unnest($1::uuid[]) with ordinality owners (owner, place) join items on owner_id = owner where rank % 3 = 0 and ($2::uuid[])[1 + (place - rank) % cardinality($2::uuid[])] <> owner
    returning *)
    insert into purchases (giver_id, item_id, recipient_id, recipient_name, title, given)
    select claimer_id, item_id, owner_id, 'Member', 'Item', false from claimed where status = 'purchased'`,
    [ownerIds, claimerIds],
  );
}
