/** What a giver alone decides about their gift: its occasion, what they paid, and whether it is given. */
import { CHANGES, type GiftChanges } from "@shared/api";
import { eq, sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf } from "../db/expressions";
import { purchases, shares } from "../db/schema/claims";
import { found } from "../lib/http-error";
import { occasionColumns, requireOccasion, type OccasionColumns } from "./occasions";
import { isRecordOf, syncPurchases } from "./purchases";

const changesNothing = ({ occasion, paid, given }: GiftChanges): boolean =>
  [occasion, paid, given].every((value) => value === undefined);

async function columnsFor(
  { db, actorId }: Change,
  { occasion, paid }: GiftChanges,
): Promise<Partial<OccasionColumns> & Pick<GiftChanges, "paid">> {
  if (occasion === undefined) return { paid };
  return { paid, ...occasionColumns(await requireOccasion(db, actorId, occasion)) };
}

/** Says whether other givers can see a difference, which they can only of `given`. */
export async function reviseOwnGift(
  change: Change,
  { id: itemId }: { id: string },
  changes: GiftChanges,
): Promise<boolean> {
  if (changesNothing(changes)) return false;
  const { db, actorId, signal } = change;
  await db
    .update(shares)
    .set({ ...(await columnsFor(change, changes)), markedGiven: changes.given })
    .where(allOf(eq(shares.itemId, itemId), eq(shares.giverId, actorId)));
  await syncPurchases(db, [itemId]);
  signal([actorId], CHANGES.myGift);
  return changes.given !== undefined;
}

export async function reviseRecord(change: Change, id: string, changes: GiftChanges): Promise<void> {
  const { db, actorId, signal } = change;
  const values = { ...(await columnsFor(change, changes)), given: changes.given ?? sql`${purchases.given}` };
  const isThatRecord = allOf(eq(purchases.id, id), isRecordOf(actorId));
  found(await db.update(purchases).set(values).where(isThatRecord).returning({ id: purchases.id }));
  signal([actorId], CHANGES.myGift);
}
