import type { LinkDetails, Wish } from "@shared/api";
import { titleFromLink } from "@shared/input/link-title";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { fetchShopPhoto } from "../shop-pages";
import { readWish, requireEditableItem } from "../visibility";
import { editText } from "./items";
import { storeItemPhoto } from "./photos";

/** Fills only what is still empty under the item's lock, so whatever anyone entered meanwhile stays. */
export async function fillFromLink(caller: Caller, itemId: string, details: LinkDetails): Promise<Wish> {
  const { url, title, priceText, imageUrl } = details;
  const lacksPhoto = (wish: Wish): boolean => wish.url === url && wish.photoUrl === null;
  // Checked before the download, and again under the lock.
  await requireEditableItem(caller.db, caller.userId, itemId);
  const wantsPhoto = imageUrl && lacksPhoto(await readWish(caller.db, caller.userId, itemId));
  const jpegs = wantsPhoto ? await fetchShopPhoto(caller, imageUrl) : null;

  return change(caller, itemId, async (edit) => {
    const item = await requireEditableItem(edit.db, edit.actorId, itemId);
    const wish = await readWish(edit.db, edit.actorId, itemId);
    if (wish.url !== url) return wish;
    await editText(edit, item, {
      ...(title && wish.title === titleFromLink(url) && { title }),
      ...(priceText && wish.priceText === null && { priceText }),
    });
    if (jpegs && lacksPhoto(wish)) await storeItemPhoto(edit, item, jpegs);
    return readWish(edit.db, edit.actorId, itemId);
  });
}
