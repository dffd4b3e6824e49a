import type { Pool } from "pg";

/** Fills a group with members, straight in the database: two thousand sign-ups would take minutes. */
export async function addCrowd(pool: Pool, groupId: string, size: number): Promise<string[]> {
  const { rows } = await pool.query(
    `with persons as (insert into people (type, name) select 'user', 'Member ' || n from generate_series(1, $2) n returning id),
      accounts as (insert into users (id, email) select id, id || '@example.test' from persons)
    insert into memberships (group_id, person_id, role) select $1, id, 'member' from persons returning person_id`,
    [groupId, size],
  );
  return rows.map((row) => row.person_id);
}

export async function addItems(pool: Pool, ownerId: string, count: number, authorId: string | null = null) {
  await pool.query(
    `insert into items (owner_id, author_id, is_idea, title, rank)
    select $1, $3::uuid, $3::uuid is not null, 'Item ' || n, -n from generate_series(1, $2) n`,
    [ownerId, count, authorId],
  );
}

export async function addNumberedWishes(pool: Pool, ownerId: string, count: number) {
  await pool.query(
    "insert into items (owner_id, is_idea, title, rank) select $1, false, 'Wish ' || n, n from generate_series(1, $2) n",
    [ownerId, count],
  );
}

export async function addClubs(pool: Pool, adminId: string, count: number) {
  await pool.query(
    `with clubs as (
      insert into groups (name, invite_code, created_by)
      select 'Club ' || n, translate(upper(left(md5($1::uuid::text || n), 8)), '01', 'GH'), $1 from generate_series(1, $2) n
      returning id)
    insert into memberships (group_id, person_id, role) select id, $1, 'admin' from clubs`,
    [adminId, count],
  );
}

export async function ageClaim(pool: Pool, itemId: string) {
  await pool.query("update claim_shares set created_at = now() - interval '1 year' where item_id = $1", [
    itemId,
  ]);
}
