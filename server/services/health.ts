import type { Health } from "@shared/api";
import { sql } from "drizzle-orm";
import type { Backend } from "../backend";
import { outageOf } from "../db/outage";

// Large enough to need new space, and in a table whose rows are disposable.
const trialWrite = sql`
  insert into socket_io_attachments (id, payload)
  select 0, decode(string_agg(md5(random()::text), ''), 'hex') from generate_series(1, 1024)
  on conflict (id) do update set payload = excluded.payload`;

async function databaseProblem({ db, storage }: Backend): Promise<"database" | "storage" | null> {
  try {
    await db.execute(storage.full ? trialWrite : sql`select 1`);
    storage.full = false;
    return null;
  } catch (error) {
    return outageOf(error) ?? "database";
  }
}

export async function checkHealth(backend: Backend): Promise<Health> {
  const [database, mailWorks] = await Promise.all([databaseProblem(backend), backend.mailer.isWorking()]);
  const problems = [...(database ? [database] : []), ...(mailWorks ? [] : (["mail"] as const))];
  return { ok: problems.length === 0, mail: backend.mailer.sendsMail, problems };
}
