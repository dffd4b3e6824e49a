/** What wishes and ideas have in common: being added, edited and deleted. */
import {
  CHANGEABLE_FIELDS,
  CHANGES,
  type Audience,
  type Wish,
  type WishChange,
  type WishInput,
} from "@shared/api";
import { and, eq, max, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { items } from "../db/schema";
import { onlyRow } from "../db/statement";
import { invalidField } from "../lib/http-error";
import {
  requireEditableItem,
  readWish,
  recountClaims,
  retitleOwnPurchase,
  tellClaimers,
  tellOfEdit,
  watchersOfItems,
  type ItemAccess,
} from "../visibility";
import { changeAudience } from "./audiences";

type ItemContent = Omit<WishInput, keyof Audience>;
export type ItemRef = Pick<ItemAccess, "id" | "ownerId" | "isIdea">;

/** Adds an item at the end of its list. With an author, it is an idea. */
export async function appendItem(
  { db }: Change,
  ownerId: string,
  authorId: string | null,
  text: ItemContent,
): Promise<ItemRef> {
  const isIdea = authorId !== null;
  const lastRank = db
    .select({ rank: max(items.rank) })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), eq(items.isIdea, isIdea)));
  const now = sql`statement_timestamp()`;
  return onlyRow(
    await db
      .insert(items)
      .values({
        ...text,
        ownerId,
        authorId,
        isIdea,
        rank: sql`coalesce(${lastRank} + 1, 0)`,
        createdAt: now,
        updatedAt: now,
      })
      .returning({ id: items.id, ownerId: items.ownerId, isIdea: items.isIdea }),
  );
}

/** Signals everyone who can see these items of one list, and gives their ids. */
export async function signalWatchersOfMany(
  { db, actorId, signal }: Change,
  { ownerId, isIdea }: Pick<ItemRef, "ownerId" | "isIdea">,
  itemIds: string[],
): Promise<string[]> {
  const watcherIds = await watchersOfItems(db, itemIds);
  signal(watcherIds, isIdea ? CHANGES.claim(ownerId) : CHANGES.wish(ownerId));
  // A parent may be the claimer too, and gets no notice of their own edit to refresh My claims.
  if (watcherIds.includes(actorId)) signal([actorId], CHANGES.myClaims);
  return watcherIds;
}

export const signalWatchers = (change: Change, item: ItemRef): Promise<string[]> =>
  signalWatchersOfMany(change, item, [item.id]);

/** For a change of words or photo. Order and audience leave `updatedAt` alone, since not every viewer sees those. */
export async function reviseItem(
  edit: Change,
  item: ItemRef,
  values: Partial<typeof items.$inferInsert>,
  changes: WishChange[],
): Promise<void> {
  await edit.db
    .update(items)
    // The transaction's start, since the present moment would tell how long claims took to settle.
    .set({ ...values, updatedAt: sql`greatest(now(), ${items.updatedAt} + interval '1 millisecond')` })
    .where(eq(items.id, item.id));
  await tellOfEdit(edit, item.id, changes);
  await signalWatchers(edit, item);
}

export async function editText(edit: Change, item: ItemRef, text: Partial<ItemContent>): Promise<void> {
  const before = await readWish(edit.db, edit.actorId, item.id);
  const changes = CHANGEABLE_FIELDS.flatMap((field): WishChange[] => {
    if (field === "photo") return [];
    const [was, now] = [before[field], text[field]];
    return now === undefined || now === was
      ? []
      : [{ field, was: was?.toString() ?? null, now: now?.toString() ?? null }];
  });
  if (changes.length === 0) return;
  await reviseItem(edit, item, text, changes);
  if (text.quantity !== undefined) await recountClaims(edit.db, [item.id]);
  if (item.isIdea && text.title && text.title !== before.title)
    await retitleOwnPurchase(edit, item.id, text.title);
}

export const editItem = (
  caller: Caller,
  itemId: string,
  { groupIds, alsoGroupIds, inOtherGroups, ...text }: Partial<WishInput>,
): Promise<Wish> =>
  change(caller, groupIds === undefined ? itemId : ALL_VISIBILITY, async (edit) => {
    const { db, actorId } = edit;
    const item = await requireEditableItem(db, actorId, itemId);
    if (item.isIdea && groupIds)
      throw invalidField("groupIds", "An idea is shown to every giver of the list.");
    if (item.isIdea && text.quantity !== undefined && text.quantity !== 1)
      throw invalidField("quantity", "An idea is for one gift.");
    for (const [field, value] of Object.entries({ alsoGroupIds, inOtherGroups }))
      if (groupIds === undefined && value !== undefined)
        throw invalidField(field, "Send it together with groupIds.");

    const wishes = { ownerId: item.ownerId, itemIds: [itemId] };
    const saveText = (): Promise<void> => editText(edit, item, text);
    if (groupIds === undefined || item.isIdea) await saveText();
    else await changeAudience(edit, wishes, { groupIds, alsoGroupIds, inOtherGroups }, saveText);
    return readWish(db, actorId, itemId);
  });

export const deleteItem = (caller: Caller, itemId: string): Promise<void> =>
  change(caller, itemId, async (removal) => {
    await signalWatchers(removal, await requireEditableItem(removal.db, removal.actorId, itemId));
    await tellClaimers(removal, "claimed_item_removed", { itemIds: [itemId] });
    await removal.db.delete(items).where(eq(items.id, itemId));
  });
