import type { Wish, WishText } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change } from "../db/change";
import { itemGroups, items, photos } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";
import { forbidden } from "../lib/http-error";
import { readWish, requireItemAccess, requireManagedList, tellClaimers } from "../visibility";
import { reportWishes } from "./activity";
import { appendItem, signalWatchers } from "./items";
import { listIsFull } from "./lists";

/** Gives the copy's version, or null where there is no photo. */
async function copyPhoto(db: Db, fromId: string, itemId: string): Promise<string | null> {
  const [jpegs] = await db
    .select({ large: photos.large, thumb: photos.thumb })
    .from(photos)
    .where(eq(photos.itemId, fromId));
  if (!jpegs) return null;
  return onlyRow(
    await db
      .insert(photos)
      .values({ ...jpegs, itemId })
      .returning({ id: photos.id }),
  ).id;
}

/** A fresh, free copy of a received wish, for the same groups. The old one stays received, with its claim. */
export const wishAgain = (caller: Caller, oldId: string): Promise<Wish> =>
  change(caller, ALL_VISIBILITY, async (wishing) => {
    const { db, actorId } = wishing;
    const { ownerId, isIdea } = await requireItemAccess(db, actorId, oldId);
    const { wishCount } = await requireManagedList(db, actorId, ownerId);
    const old = onlyRow(await db.select().from(items).where(eq(items.id, oldId)));
    if (isIdea || !old.receivedAt) throw forbidden("Only a received wish can be wished for again.");
    if (wishCount >= LIMITS.wishesPerList) throw listIsFull();

    const text: Required<WishText> = {
      title: old.title,
      url: old.url,
      note: old.note,
      priceText: old.priceText,
    };
    const wish = await appendItem(wishing, ownerId, null, { ...text, quantity: old.quantity });
    const photoVersion = await copyPhoto(db, oldId, wish.id);
    await db.update(items).set({ limited: old.limited, photoVersion }).where(eq(items.id, wish.id));
    const chosen = await db.select().from(itemGroups).where(eq(itemGroups.itemId, oldId));
    if (chosen.length > 0)
      await db.insert(itemGroups).values(chosen.map((row) => ({ ...row, itemId: wish.id })));

    await reportWishes(wishing, ownerId, [wish.id], await signalWatchers(wishing, wish));
    await tellClaimers(wishing, "claimed_item_wished_again", { itemIds: [oldId] });
    return readWish(db, actorId, wish.id);
  });
