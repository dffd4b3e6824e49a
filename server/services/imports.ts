import { randomUUID } from "node:crypto";
import type { ImportReply, WishDraft } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, max, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { AS_ISO_TIME } from "../db/decoders";
import { bulkInsert, expression } from "../db/expressions";
import { items } from "../db/schema";
import { onlyRow, qb, statement } from "../db/statement";
import { HttpError } from "../lib/http-error";
import { requireManagedList } from "../visibility";
import { reportWishes } from "./activity";
import { signalWatchersOfMany } from "./items";
import { listIsFull } from "./lists";

const insertWishes = bulkInsert(items, [
  ...(["id", "ownerId", "rank", "limited", "createdAt", "updatedAt"] as const),
  ...(["title", "url", "note", "priceText", "quantity"] as const),
]);

const selectListEnd = statement({ ownerId: "uuid" }, ({ ownerId }) =>
  qb
    .select({
      lastRank: max(items.rank),
      now: expression(sql`statement_timestamp()::timestamptz(3)`, AS_ISO_TIME),
    })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), eq(items.isIdea, false))),
);

function requireRoom(count: number, room: number): void {
  if (room <= 0) throw listIsFull();
  if (count > room)
    throw new HttpError("LIMIT_REACHED", `${listIsFull().message} This one has room for ${room} more.`);
}

/** Adds all of them to the end of the list or none, as one notice to others. */
export const importWishes = (caller: Caller, ownerId: string, drafts: WishDraft[]): Promise<ImportReply> =>
  change(caller, ownerId, async (addition) => {
    const { db, actorId } = addition;
    const { wishCount } = await requireManagedList(db, actorId, ownerId);
    requireRoom(drafts.length, LIMITS.wishesPerList - wishCount);

    const { lastRank, now } = onlyRow(await selectListEnd(db, { ownerId }));
    const rows = drafts.map(({ private: limited = false, quantity = 1, ...text }, index) => ({
      ...text,
      id: randomUUID(),
      ownerId,
      quantity,
      limited,
      rank: (lastRank ?? -1) + 1 + index,
      createdAt: new Date(now),
      updatedAt: new Date(now),
    }));
    await insertWishes(db, rows);
    const itemIds = rows.map(({ id }) => id);
    const watcherIds = await signalWatchersOfMany(addition, { ownerId, isIdea: false }, itemIds);
    // More than a page would bury each group's other news, and take longer to write than the wishes.
    const forFeed = rows.toSorted((a, b) => Number(a.limited) - Number(b.limited)).slice(0, LIMITS.pageSize);
    await reportWishes(
      addition,
      ownerId,
      itemIds,
      watcherIds,
      forFeed.map(({ id }) => id),
    );
    return { itemIds };
  });
