import assert from "node:assert/strict";
import { it } from "node:test";
import { openDatabase } from "@/server/db/open";
import { startUpkeep } from "@/server/db/upkeep";
import { blankDatabase } from "./rig/databases";
import { eventually, quiet } from "./rig/scratch";

// Two rows in each table: one a minute past its time, and one with ten minutes to go.
const EXPIRING_ROWS = `
  with person as (insert into people (type, name) values ('user', 'Ann') returning id)
  insert into users (id, email) select id, 'ann@example.test' from person;
  create view moments as select id, state, now() + minutes * interval '1 minute' as at
    from users, (values ('expired', -1), ('current', 10)) as states (state, minutes);
  insert into sessions (user_id, token_hash, expires_at) select id, state, at from moments;
  insert into sign_in_links (token_hash, email, code_hash, expires_at) select state, '', '', at from moments;
  insert into retry_keys (user_id, key, fingerprint, expires_at) select id, state, '', at from moments;
  insert into attempts (key_hash, count, expires_at) select state, 1, at from moments;
  insert into nudges (from_id, to_id, created_at) select id, id, at - interval '7 days' from moments;
  insert into notices (user_id, kind, message, created_at)
    select id, 'nudged', state, at - interval '400 days' from moments`;

const ROWS_LEFT = `
  select token_hash as state from sessions
  union all select token_hash from sign_in_links
  union all select key from retry_keys
  union all select key_hash from attempts
  union all select case when created_at > now() - interval '7 days' then 'current' end from nudges
  union all select message from notices`;

it("deletes what has expired and nothing else", async (t) => {
  const database = await openDatabase(await blankDatabase(), quiet);
  t.after(() => database.close());
  await database.pool.query(EXPIRING_ROWS);

  t.after(startUpkeep(database, quiet));

  await eventually(async () => {
    const { rows } = await database.pool.query(ROWS_LEFT);
    assert.deepEqual(rows, Array(6).fill({ state: "current" }));
  });
});

it("analyzes, vacuums and checkpoints the embedded database", async (t) => {
  const database = await openDatabase({ kind: "memory" }, quiet);
  t.after(() => database.close());
  const one = async (text: string): Promise<unknown> =>
    (await database.pool.query({ text, rowMode: "array" })).rows[0]?.[0];
  const lastCheckpoint = "select checkpoint_lsn from pg_control_checkpoint()";
  const checkpointAtStart = await one(lastCheckpoint);

  t.after(startUpkeep(database, quiet));
  await eventually(async () => assert.notEqual(await one(lastCheckpoint), checkpointAtStart));

  await one("insert into people (type, name) select 'child', 'Kit' from generate_series(1, 500)");
  await eventually(async () =>
    assert.equal(await one("select reltuples from pg_class where relname = 'people'"), 500),
  );

  await one("delete from people");
  await eventually(async () => assert.equal(await one("select pg_relation_size('people')::int"), 0));
});
