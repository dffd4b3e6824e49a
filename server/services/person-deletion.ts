/** The steps that deleting an account and deleting a child share. */
import { and, eq, inArray } from "drizzle-orm";
import type { Change } from "../db/change";
import { events, people } from "../db/schema";
import type { Db } from "../db/statement";
import { forgetRecipients, tellClaimers } from "../visibility";

/** Tells their givers, and takes them out of gift records and birthdays. Call it while they are still in their groups. */
export async function prepareToErase(deletion: Change, personIds: string[]): Promise<void> {
  await tellClaimers(deletion, "claimed_item_removed", { ownerIds: personIds });
  await forgetRecipients(deletion, personIds);
  await deletion.db
    .delete(events)
    .where(and(inArray(events.personId, personIds), eq(events.type, "birthday")));
}

/** Their claims and memberships go at once. Their items and notices then show to nobody, and `db/sweep.ts` erases them. */
export async function erasePeople(db: Db, personIds: string[]): Promise<void> {
  await db.delete(people).where(inArray(people.id, personIds));
}
