import { eq } from "drizzle-orm";
import { claims } from "../db/schema/claims";
import type { Db } from "../db/statement";

/** For a list that is about to be deleted, once its claimers have been told. */
export async function deleteClaimsOnList(db: Db, ownerId: string): Promise<void> {
  await db.delete(claims).where(eq(claims.ownerId, ownerId));
}
