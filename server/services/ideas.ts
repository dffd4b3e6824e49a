import type { IdeaInput, Wish } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, isNull } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { items } from "../db/schema";
import type { Db } from "../db/statement";
import { limitReached, HttpError } from "../lib/http-error";
import { requireListAccess, placeClaim, readWish } from "../visibility";
import { appendItem, signalWatchers } from "./items";

export async function requireRoomForIdea(db: Db, ownerId: string): Promise<void> {
  const open = await db.$count(
    items,
    and(eq(items.ownerId, ownerId), items.isIdea, isNull(items.receivedAt)),
  );
  if (open >= LIMITS.ideasPerList) throw limitReached("A list", LIMITS.ideasPerList, "ideas");
}

// A scope apart from the list's, so that the owner never waits for an idea.
export const addIdea = (caller: Caller, ownerId: string, { claim, ...text }: IdeaInput): Promise<Wish> =>
  change(caller, `ideas for ${ownerId}`, async (addition) => {
    const { db, actorId } = addition;
    if (!(await requireListAccess(db, actorId, ownerId)).gives)
      throw new HttpError("OWN_ITEM", "Ideas are for other people's lists. Add a wish instead.");
    await requireRoomForIdea(db, ownerId);

    const idea = await appendItem(addition, ownerId, actorId, text);
    if (claim) await placeClaim(addition, idea.id, claim);
    await signalWatchers(addition, idea);
    return readWish(db, actorId, idea.id);
  });
