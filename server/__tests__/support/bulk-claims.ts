import type { Pool } from "pg";

/** Every third wish of these owners is claimed by one of `claimerIds`. */
export async function addClaims(pool: Pool, ownerIds: string[], claimerIds: string[]): Promise<void> {
  await pool.query(
    `insert into claims (item_id, owner_id, is_common, claimer_id, anonymous)
    select id, owner_id, is_common, ($2::uuid[])[1 + place % cardinality($2::uuid[])], false
    from unnest($1::uuid[]) with ordinality owners (owner, place) join items on owner_id = owner where rank % 3 = 0`,
    [ownerIds, claimerIds],
  );
}
