import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import type { Pool } from "pg";
import { POSTGRES_MAJOR } from "@/server/db/embedded/tuning";
import { openDatabase, type Database } from "@/server/db/open";
import { quiet } from "./rig/scratch";

describe("connections that share the embedded database's one session", () => {
  let database: Database;
  let pool: Pool;

  before(async () => {
    database = await openDatabase({ kind: "memory" }, quiet);
    pool = database.pool;
    await pool.query("create table marks (mark text primary key)");
  });
  after(() => database.close());

  const isMarked = async (mark: string): Promise<boolean> =>
    (await pool.query("select from marks where mark = $1", [mark])).rowCount === 1;

  it("run on the PostgreSQL version that folders are checked against", async () => {
    const { rows } = await pool.query("select current_setting('server_version_num')::int / 10000 as major");
    assert.equal(String(rows[0].major), POSTGRES_MAJOR);
  });

  it("neither see nor join another's open transaction", async () => {
    const writer = await pool.connect();
    await writer.query("begin; insert into marks values ('undone')");
    const seenMeanwhile = isMarked("undone");
    const writtenMeanwhile = pool.query("insert into marks values ('kept')");
    for (let trip = 0; trip < 20; trip++) await writer.query("select 1");
    await writer.query("rollback");
    writer.release();
    await writtenMeanwhile;
    assert.deepEqual([await seenMeanwhile, await isMarked("kept")], [false, true]);
  });

  it("are not harmed by another's failed transaction", async () => {
    const writer = await pool.connect();
    await assert.rejects(writer.query("begin; select 1 / 0"), { code: "22012" });
    const meanwhile = pool.query("select 1 as one");
    await assert.rejects(writer.query("select 1"), { code: "25P02" });
    await writer.query("rollback");
    writer.release();
    assert.deepEqual((await meanwhile).rows, [{ one: 1 }]);
  });

  it("roll back the transaction of one that is dropped", async () => {
    const writer = await pool.connect();
    await writer.query("begin; insert into marks values ('dropped')");
    writer.release(true);
    assert.equal(await isMarked("dropped"), false);
  });

  it("each get their own answer to one named statement, whatever fails in between", async () => {
    const divide = (by: number): Promise<number | string> =>
      pool.query({ name: "divide", text: "select 840 / $1::int as share" }, [by]).then(
        ({ rows }) => rows[0].share,
        (error) => error.code,
      );
    const divisors = Array.from({ length: 200 }, (_, index) => index % 8);
    assert.deepEqual(
      await Promise.all(divisors.map(divide)),
      divisors.map((by) => (by === 0 ? "22012" : 840 / by)),
    );
  });

  it("prepare a statement anew when preparing it failed", async () => {
    const statement = { name: "later", text: "select from later" };
    await assert.rejects(pool.query(statement), { code: "42P01" });
    await pool.query("create table later ()");
    assert.equal((await pool.query(statement)).rowCount, 0);
  });

  it("carry values of several megabytes both ways", async () => {
    const bytes = Buffer.alloc(5_000_000, "gift");
    const { rows } = await pool.query("select $1::bytea as bytes", [bytes]);
    assert.ok(bytes.equals(rows[0].bytes));
  });

  it("survive thousands of errors", async () => {
    const client = await pool.connect();
    for (let round = 0; round < 5000; round++)
      await assert.rejects(client.query("select 1 / $1::int", [0]), { code: "22012" });
    client.release();
    assert.equal(await isMarked("never"), false);
  });
});
