import { CHANGES } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { people } from "../db/schema";
import { requireManagedList, viewersOfList } from "../visibility";

/** Everyone who sees the list sees this text. */
export const setAbout = (caller: Caller, ownerId: string, about: string | null): Promise<void> =>
  change(caller, ownerId, async ({ db, actorId, signal }) => {
    await requireManagedList(db, actorId, ownerId);
    await db.update(people).set({ about }).where(eq(people.id, ownerId));
    signal(await viewersOfList(db, ownerId), CHANGES.list(ownerId));
  });
