/** What wishes and ideas have in common: being added, edited and deleted. */
import type { Wish, WishInput, WishText } from "@shared/api";
import { eq, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { items } from "../db/schema";
import { onlyRow, prepared } from "../db/statement";
import { invalidField } from "../lib/http-error";
import {
  claimKeys,
  requireEditableItem,
  readWish,
  tellClaimers,
  watchersOfItems,
  wishKeys,
  type ItemAccess,
} from "../visibility";
import { changeAudience } from "./audiences";

type ItemRef = Pick<ItemAccess, "id" | "ownerId" | "isIdea">;

const insertLast = prepared(
  { owner: "uuid", author: "uuid", title: "text", url: "text", note: "text", priceText: "text" },
  ({ owner, author, title, url, note, priceText }) => sql<ItemRef>`
    insert into items (owner_id, is_idea, author_id, title, url, note, price_text, rank, created_at, updated_at)
    select ${owner}, ${author} is not null, ${author}, ${title}, ${url}, ${note}, ${priceText},
      coalesce(max(rank) + 1, 0), statement_timestamp(), statement_timestamp()
    from items where owner_id = ${owner} and is_idea = (${author} is not null)
    returning id, owner_id as "ownerId", is_idea as "isIdea"`,
);

/** With an author, the item is an idea. */
export async function appendItem(
  { db }: Change,
  owner: string,
  author: string | null,
  text: WishText,
): Promise<ItemRef> {
  const { title, url = null, note = null, priceText = null } = text;
  return onlyRow(await insertLast(db, { owner, author, title, url, note, priceText }));
}

/** Signals everyone who knows the item, and gives their ids. */
export async function signalWatchers(
  { db, signal }: Change,
  { id, ownerId, isIdea }: ItemRef,
): Promise<string[]> {
  const watcherIds = await watchersOfItems(db, [id]);
  signal(watcherIds, isIdea ? claimKeys(ownerId) : wishKeys(ownerId));
  return watcherIds;
}

/** For a change of words or photo. Order and audience leave `updatedAt` alone, since not every viewer sees those. */
export async function reviseItem(
  edit: Change,
  item: ItemRef,
  values: Partial<typeof items.$inferInsert>,
): Promise<void> {
  await edit.db
    .update(items)
    .set({ ...values, updatedAt: sql`clock_timestamp()` })
    .where(eq(items.id, item.id));
  await tellClaimers(edit, "claimed_item_changed", { itemIds: [item.id] });
  await signalWatchers(edit, item);
}

export const editItem = (
  caller: Caller,
  itemId: string,
  { groupIds, ...text }: Partial<WishInput>,
): Promise<Wish> =>
  change(caller, groupIds === undefined ? itemId : ALL_VISIBILITY, async (edit) => {
    const { db, actorId } = edit;
    const item = await requireEditableItem(db, actorId, itemId);
    // The audience first: whoever loses sight keeps the title as it was.
    if (groupIds !== undefined) {
      if (item.isIdea && groupIds)
        throw invalidField("groupIds", "An idea is shown to every giver of the list.");
      await changeAudience(edit, item, groupIds);
    }
    const before = await readWish(db, actorId, itemId);
    const differs = Object.entries(text).some(([field, value]) => before[field as keyof WishText] !== value);
    if (!differs) return before;
    await reviseItem(edit, item, text);
    return readWish(db, actorId, itemId);
  });

export const deleteItem = (caller: Caller, itemId: string): Promise<void> =>
  change(caller, itemId, async (removal) => {
    await signalWatchers(removal, await requireEditableItem(removal.db, removal.actorId, itemId));
    await tellClaimers(removal, "claimed_item_removed", { itemIds: [itemId] });
    await removal.db.delete(items).where(eq(items.id, itemId));
  });
