import { randomBytes } from "node:crypto";
import type { Health } from "@shared/api";
import { sql } from "drizzle-orm";
import type { Backend } from "../backend";
import { outageOf } from "../db/outage";
import { socketAttachments } from "../db/schema";
import type { Db } from "../db/statement";

/** Large enough to need new space, and in a table whose rows are disposable. */
function trialWrite(db: Db): Promise<unknown> {
  const payload = randomBytes(16_384);
  return db
    .insert(socketAttachments)
    .values({ id: 0, payload })
    .onConflictDoUpdate({ target: socketAttachments.id, set: { payload } });
}

async function databaseProblem({ db, storage }: Backend): Promise<"database" | "storage" | null> {
  try {
    await (storage.full ? trialWrite(db) : db.execute(sql`select 1`));
    storage.full = false;
    return null;
  } catch (error) {
    return outageOf(error) ?? "database";
  }
}

export async function checkHealth(backend: Backend): Promise<Health> {
  const database = await databaseProblem(backend);
  const mailWorks = backend.mailer.isWorking();
  const problems = [...(database ? [database] : []), ...(mailWorks ? [] : (["mail"] as const))];
  return { ok: problems.length === 0, mail: backend.mailer.sendsMail, problems };
}
