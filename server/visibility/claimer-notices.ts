import { CHANGES, type ClaimNoticeKind, type WishChange } from "@shared/api";
import { comparableTitle, soundAlike } from "@shared/similar-titles";
import { eq, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "../db/change";
import { allOf, anyOf, holds, idArray, isAmong } from "../db/expressions";
import { items, people } from "../db/schema";
import { shares } from "../db/schema/claims";
import { qb, statement, type Db } from "../db/statement";
import { sendNotices } from "../notices";
import { GIFT_AS_SEEN, isGiven } from "./purchases";

const selectClaimers = statement(
  { itemIds: "uuid[]", ownerIds: "uuid[]", shareIds: "uuid[]" },
  ({ itemIds, ownerIds, shareIds }) => {
    const onItem = alias(shares, "on_item");
    const listed = alias(items, "listed_item");
    const onThose = qb
      .select({ id: onItem.id })
      .from(listed)
      .innerJoin(onItem, eq(onItem.itemId, listed.id))
      .where(anyOf(isAmong(listed.id, itemIds), isAmong(listed.ownerId, ownerIds)));
    return qb
      .select({
        userId: shares.giverId,
        listOwnerId: items.ownerId,
        itemTitle: GIFT_AS_SEEN.title,
        recipientName: GIFT_AS_SEEN.recipientName,
        isHidden: holds(isNotNull(shares.keptTitle)),
        isReceived: holds(isNotNull(items.receivedAt)),
        isGiven: holds(isGiven),
      })
      .from(shares)
      .innerJoin(items, eq(items.id, shares.itemId))
      .innerJoin(people, eq(people.id, items.ownerId))
      .where(isAmong(shares.id, sql`(${shareIds} || ${idArray(onThose)})`))
      .orderBy(shares.seq);
  },
);

/** The givers of these items, of anything on these lists, and of these shares. */
interface Whose {
  itemIds?: string[];
  ownerIds?: string[];
  shareIds?: string[];
}

const claimersOf = (db: Db, { itemIds = [], ownerIds = [], shareIds = [] }: Whose): Promise<Claimer[]> =>
  selectClaimers(db, { itemIds, ownerIds, shareIds });

type Claimer = Awaited<ReturnType<typeof selectClaimers>>[number];

/** What a claimer is not told: anything new about a wish that they no longer see, and alarms about a given gift. */
const SPARED: Record<ClaimNoticeKind, { hidden?: true; given?: true }> = {
  claim_released: { given: true },
  claimed_item_removed: { given: true },
  claimed_item_changed: { hidden: true, given: true },
  claimed_item_doubled: { hidden: true, given: true },
  claimed_item_wished_again: { hidden: true },
  claim_asked: {},
  claim_added_you: {},
  claim_removed_you: { given: true },
  claim_giver_joined: { hidden: true, given: true },
  claim_giver_left: { hidden: true, given: true },
  claim_purchased: { given: true },
  claim_unpurchased: { given: true },
  claimed_item_received: {},
  claimed_item_restored: {},
};

async function notify(
  change: Change,
  kind: ClaimNoticeKind,
  claimers: Claimer[],
  changes?: WishChange[],
): Promise<void> {
  const concerned = claimers.filter(({ isHidden }) => !(isHidden && SPARED[kind].hidden));
  const told = concerned.filter((claimer) => !(claimer.isGiven && SPARED[kind].given));
  await sendNotices(
    change,
    kind,
    told.map((claimer) => ({ ...claimer, changes })),
  );
  change.signal(
    concerned.map(({ userId }) => userId),
    CHANGES.claimedWish,
  );
}

/**
 * Leaves a notice for each of those givers. Like `tellOfEdit`, it runs the
 * same statements whether or not there is a claim.
 */
export async function tellClaimers(
  change: Change,
  kind: Exclude<ClaimNoticeKind, "claimed_item_changed" | "claimed_item_doubled">,
  whose: Whose,
): Promise<void> {
  await notify(change, kind, await claimersOf(change.db, whose));
}

const markChanged = statement({ actor: "uuid", itemId: "uuid" }, ({ actor, itemId }) =>
  qb
    .update(shares)
    .set({ changed: true })
    .where(allOf(eq(shares.itemId, itemId), ne(shares.giverId, actor), isNull(shares.keptTitle))),
);

export async function tellOfEdit(edit: Change, itemId: string, changes: WishChange[]): Promise<void> {
  const { db, actorId } = edit;
  await markChanged(db, { actor: actorId, itemId });
  await notify(edit, "claimed_item_changed", await claimersOf(db, { itemIds: [itemId] }), changes);
}

/** After an idea is claimed, tells the other givers on its list whose gifts sound like it. They all see the idea. */
export async function tellOfDouble(
  claiming: Change,
  idea: { ownerId: string; title: string },
): Promise<void> {
  const words = comparableTitle(idea.title);
  const claimers = await claimersOf(claiming.db, { ownerIds: [idea.ownerId] });
  const doubled = claimers.filter(
    ({ userId, isReceived, itemTitle }) =>
      userId !== claiming.actorId && !isReceived && soundAlike(words, comparableTitle(itemTitle)),
  );
  await notify(claiming, "claimed_item_doubled", doubled);
}
