/** A claim that has long gone unpurchased may be forgotten. Other givers see its month, and can ask. */
import { LIMITS } from "@shared/limits";
import { eq, isNull, lt, ne, sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, anyOf, daysAgo } from "../db/expressions";
import { claims, shares } from "../db/schema/claims";
import { forbidden, HttpError, notFound } from "../lib/http-error";
import { requireGiver } from "./claim-access";
import { isOldShare } from "./claim-shape";
import { tellClaimers } from "./claimer-notices";

/** "Still getting this?" The notice names nobody, and the reply says nothing of who got it. */
export async function askClaimers(change: Change, itemId: string): Promise<void> {
  const { db, actorId } = change;
  const context = await requireGiver(change, itemId);
  if (context.shares.length === 0) throw notFound();
  const unpurchased = await db
    .select({ id: shares.id, part: shares.part })
    .from(shares)
    .where(allOf(eq(shares.itemId, itemId), ne(shares.giverId, actorId), isOldShare));
  const old = unpurchased.filter(
    ({ part }) => !context.shares.some((share) => share.part === part && share.given),
  );
  if (context.own || context.received || old.length === 0)
    throw forbidden(
      `You can ask about someone else's claim after ${LIMITS.oldClaimDays} days without a purchase.`,
    );

  const isDue = anyOf(isNull(claims.askedAt), lt(claims.askedAt, daysAgo(LIMITS.nudgeDays)));
  const [asked] = await db
    .update(claims)
    .set({ askedAt: sql`now()` })
    .where(allOf(eq(claims.itemId, itemId), isDue))
    .returning({ itemId: claims.itemId });
  if (!asked) throw new HttpError("ALREADY_NUDGED", "They were already asked this week.");
  await tellClaimers(change, "claim_asked", { shareIds: old.map(({ id }) => id) });
}
