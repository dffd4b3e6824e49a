import { CHANGES, type ClaimNoticeKind, type WishChange } from "@shared/api";
import { comparableTitle, soundAlike } from "@shared/similar-titles";
import { eq, isNotNull, isNull, ne } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, anyOf, holds, isAmong } from "../db/expressions";
import { items, people } from "../db/schema";
import { claims } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { sendNotices } from "../notices";
import { GIFT_AS_SEEN, isGiven } from "./purchases";

const selectClaimers = statement({ itemIds: "uuid[]", ownerIds: "uuid[]" }, ({ itemIds, ownerIds }) =>
  qb
    .select({
      userId: claims.claimerId,
      listOwnerId: items.ownerId,
      itemTitle: GIFT_AS_SEEN.title,
      recipientName: GIFT_AS_SEEN.recipientName,
      isHidden: holds(isNotNull(claims.keptTitle)),
      isReceived: holds(isNotNull(items.receivedAt)),
      isGiven: holds(isGiven),
    })
    .from(items)
    .innerJoin(claims, eq(claims.itemId, items.id))
    .innerJoin(people, eq(people.id, items.ownerId))
    .where(anyOf(isAmong(items.id, itemIds), isAmong(items.ownerId, ownerIds)))
    .orderBy(claims.seq),
);

type Claimer = Awaited<ReturnType<typeof selectClaimers>>[number];

/** What a claimer is not told: anything new about a wish that they no longer see, and alarms about a given gift. */
const SPARED: Record<ClaimNoticeKind, { hidden?: true; given?: true }> = {
  claim_released: { given: true },
  claimed_item_removed: { given: true },
  claimed_item_changed: { hidden: true, given: true },
  claimed_item_doubled: { hidden: true, given: true },
  claimed_item_wished_again: { hidden: true },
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
 * Leaves a notice for whoever claimed these items, or anything on these lists. Like `tellOfEdit`, it runs the
 * same statements whether or not there is a claim.
 */
export async function tellClaimers(
  change: Change,
  kind: Exclude<ClaimNoticeKind, "claimed_item_changed" | "claimed_item_doubled">,
  { itemIds = [], ownerIds = [] }: { itemIds?: string[]; ownerIds?: string[] },
): Promise<void> {
  await notify(change, kind, await selectClaimers(change.db, { itemIds, ownerIds }));
}

const markChanged = statement({ actor: "uuid", itemId: "uuid" }, ({ actor, itemId }) =>
  qb
    .update(claims)
    .set({ changed: true })
    .where(allOf(eq(claims.itemId, itemId), ne(claims.claimerId, actor), isNull(claims.keptTitle))),
);

export async function tellOfEdit(edit: Change, itemId: string, changes: WishChange[]): Promise<void> {
  const { db, actorId } = edit;
  await markChanged(db, { actor: actorId, itemId });
  await notify(
    edit,
    "claimed_item_changed",
    await selectClaimers(db, { itemIds: [itemId], ownerIds: [] }),
    changes,
  );
}

/** After an idea is claimed, tells the other givers on its list whose gifts sound like it. They all see the idea. */
export async function tellOfDouble(
  claiming: Change,
  idea: { ownerId: string; title: string },
): Promise<void> {
  const words = comparableTitle(idea.title);
  const claimers = await selectClaimers(claiming.db, { itemIds: [], ownerIds: [idea.ownerId] });
  const doubled = claimers.filter(
    ({ userId, isReceived, itemTitle }) =>
      userId !== claiming.actorId && !isReceived && soundAlike(words, comparableTitle(itemTitle)),
  );
  await notify(claiming, "claimed_item_doubled", doubled);
}
