import type { Pool } from "pg";

/** Every third wish of these owners is claimed by one of `claimerIds`, and half of those are purchased. */
export async function addClaims(pool: Pool, ownerIds: string[], claimerIds: string[]): Promise<void> {
  await pool.query(
    `with chosen as (select id, owner_id, is_common, is_on_list, rank,
      ($2::uuid[])[1 + (place - rank) % cardinality($2::uuid[])] giver_id
      from unnest($1::uuid[]) with ordinality owners (owner, place) join items on owner_id = owner where rank % 3 = 0),
    claimed as (insert into claims (item_id, owner_id, is_common, is_on_list)
      select id, owner_id, is_common, is_on_list from chosen where giver_id <> owner_id),
    shared as (insert into claim_shares (item_id, owner_id, is_on_list, giver_id, anonymous, status)
      select id, owner_id, is_on_list, giver_id, false, (case when rank % 2 = 0 then 'purchased' else 'claimed' end)::claim_status
      from chosen where giver_id <> owner_id returning *)
    insert into purchases (giver_id, share_id, recipient_id, recipient_name, title, given)
    select giver_id, id, owner_id, 'Member', 'Item', false from shared where status = 'purchased'`,
    [ownerIds, claimerIds],
  );
}
