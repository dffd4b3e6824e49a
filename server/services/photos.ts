import { CHANGES, type Me, type Wish } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { change, type Change } from "../db/change";
import { people, photos } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";
import { reencode, type Jpegs } from "../lib/images";
import { requireEditableItem, readWish, type PhotoSubject } from "../visibility";
import { reviseItem, type ItemRef } from "./items";
import { readMe, signalPersonChanged } from "./profile";

/** Gives the new version, or nothing when there was no photo before and is none now. */
async function replacePhoto(
  db: Db,
  subject: PhotoSubject,
  jpegs: Jpegs | null,
): Promise<{ photoVersion: string | null } | undefined> {
  // Only the sweep erases a photo, since a backup under way may still need it.
  const { rowCount } = await db
    .update(photos)
    .set({ itemId: null, personId: null })
    .where("itemId" in subject ? eq(photos.itemId, subject.itemId) : eq(photos.personId, subject.personId));
  if (!jpegs) return rowCount ? { photoVersion: null } : undefined;
  return onlyRow(
    await db
      .insert(photos)
      .values({ ...subject, ...jpegs })
      .returning({ photoVersion: photos.id }),
  );
}

export async function storeItemPhoto(edit: Change, item: ItemRef, jpegs: Jpegs | null): Promise<void> {
  const replaced = await replacePhoto(edit.db, { itemId: item.id }, jpegs);
  if (replaced) await reviseItem(edit, item, replaced, [{ field: "photo", was: null, now: null }]);
}

/** Null removes the photo. */
export async function setItemPhoto(caller: Caller, itemId: string, path: string | null): Promise<Wish> {
  // Checked before the costly decoding, and again under the lock.
  await requireEditableItem(caller.db, caller.userId, itemId);
  const jpegs = path === null ? null : await reencode(path);
  return change(caller, itemId, async (edit) => {
    const item = await requireEditableItem(edit.db, edit.actorId, itemId);
    await storeItemPhoto(edit, item, jpegs);
    return readWish(edit.db, edit.actorId, itemId);
  });
}

/** Null removes the avatar. */
export async function setAvatar(caller: Caller, path: string | null): Promise<Me> {
  const jpegs = path === null ? null : await reencode(path);
  return change(caller, caller.userId, async (edit) => {
    const { db, actorId } = edit;
    const replaced = await replacePhoto(db, { personId: actorId }, jpegs);
    if (replaced) {
      await db.update(people).set(replaced).where(eq(people.id, actorId));
      await signalPersonChanged(edit, actorId);
      edit.signal([actorId], CHANGES.me);
    }
    return readMe(db, actorId);
  });
}
