import type { Pool } from "pg";
import { SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import { digest, hashPassword, randomSecret } from "../../lib/secrets";

/** Hashing is slow on purpose, so everyone shares one hash. */
let sampleHash: Promise<string> | undefined;

const ADD_ACCOUNT = `
  with person as (insert into people (type, name) values ('user', $1) returning id, name),
    account as (insert into users (id, email, password_hash, name_locked) select id, $2, $3, name <> '' from person)
  insert into sessions (user_id, token_hash, expires_at) select id, $4, now() + interval '400 days' from person
  returning user_id`;

/** Stores what signing up and giving a name would, for tests that are about something else. */
export async function addAccount(
  pool: Pool,
  email: string,
  name = "",
): Promise<{ id: string; token: string }> {
  const token = randomSecret();
  const values = [name, email, await (sampleHash ??= hashPassword(SAMPLE_PASSWORD)), digest(token)];
  const { rows } = await pool.query({ name: "add_account", text: ADD_ACCOUNT, values });
  return { id: rows[0].user_id, token };
}
