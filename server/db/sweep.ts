/**
 * Deleting a long list or its photos in one transaction would hold up everyone else for seconds. So a deletion only
 * cuts them off from their owner, which hides them, and they are swept up here in small batches. What is left to
 * sweep is itself in the database, so a crash loses track of nothing.
 */
import { setTimeout as pause } from "node:timers/promises";
import { CLAIM_NOTICE_KINDS } from "@shared/api";
import { and, eq, inArray, isNull, notExists, notInArray, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { deletedPeople, items, notices, photos } from "./schema";
import type { Db } from "./statement";

/** After a batch, requests have the database to themselves for this many times as long. */
const REST_FACTOR = 3;

/** Does a little, and gives the number of rows that it changed. */
type Batch = () => Promise<{ rowCount: number | null }>;
type TableWithId = PgTable & { id: PgColumn };

const firstRows = (db: Db, table: TableWithId, which: SQL | undefined, count: number): SQL =>
  inArray(table.id, db.select({ id: table.id }).from(table).where(which).limit(count));

const deletion =
  (db: Db, table: TableWithId, which: SQL | undefined, count: number): Batch =>
  () =>
    db.delete(table).where(firstRows(db, table, which, count));

async function repeatUntilDone(batch: Batch, signal?: AbortSignal): Promise<void> {
  for (;;) {
    const started = performance.now();
    if (!(await batch()).rowCount) return;
    await pause(REST_FACTOR * (performance.now() - started), undefined, { signal });
  }
}

async function sweepPerson(db: Db, id: string, signal?: AbortSignal): Promise<void> {
  const toThem = eq(notices.userId, id);
  const aboutThem = eq(notices.listOwnerId, id);
  const theirs = eq(items.ownerId, id);
  const batches: Batch[] = [
    deletion(db, notices, toThem, 1000),
    // A claimer keeps the notice that a gift is gone.
    deletion(db, notices, and(aboutThem, notInArray(notices.kind, [...CLAIM_NOTICE_KINDS])), 1000),
    () =>
      db
        .update(notices)
        .set({ listOwnerId: null })
        .where(firstRows(db, notices, and(aboutThem, inArray(notices.kind, [...CLAIM_NOTICE_KINDS])), 1000)),
    deletion(db, items, theirs, 100),
  ];
  for (const batch of batches) await repeatUntilDone(batch, signal);

  // A batch also comes back empty when another server took the same rows, so look before finishing.
  const noneIn = (table: TableWithId, which: SQL): SQL =>
    notExists(db.select({ id: table.id }).from(table).where(which));
  await db
    .delete(deletedPeople)
    .where(
      and(
        eq(deletedPeople.id, id),
        noneIn(notices, toThem),
        noneIn(notices, aboutThem),
        noneIn(items, theirs),
      ),
    );
}

/**
 * A backup of the embedded database reads photos after its snapshot (backup/snapshot.ts). All connections share one
 * session there, so its cursors show here.
 */
const noBackupNeedsPhotos = sql`not exists (select from pg_cursors where is_holdable)`;

export async function sweepDeleted(db: Db, signal?: AbortSignal): Promise<void> {
  for (const { id } of await db.select().from(deletedPeople)) await sweepPerson(db, id, signal);
  const isUnused = and(isNull(photos.itemId), isNull(photos.personId), noBackupNeedsPhotos);
  await repeatUntilDone(deletion(db, photos, isUnused, 4), signal);
}
