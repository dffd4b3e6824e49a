/** What happens to claims and ideas when people can no longer see a wish. */
import { CHANGES } from "@shared/api";
import { eq, inArray, isNotNull, isNull, ne, not, notExists } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "../db/change";
import { allOf, anyOf, holds, idArray, isAmong, when } from "../db/expressions";
import { items, people } from "../db/schema";
import { shares } from "../db/schema/claims";
import { qb, statement, type Db } from "../db/statement";
import { tellClaimers } from "./claimer-notices";
import { isGiven, isPaidFor } from "./purchases";
import { giversOf, isInGroup, onePerAudience, seesItem, seesList } from "./rules";
import { removeShares } from "./shares";

/** Someone who left or was removed from a group, or from all of them by closing their account. */
export interface Departure {
  userId: string;
  groupId: string | null;
  how: "left" | "leftAndReleased" | "removed" | "closedAccount";
}

const selectAffectedClaims = statement(
  { claimerIds: "uuid[]", ownerIds: "uuid[]", leaver: "uuid?", leftGroup: "uuid?" },
  ({ claimerIds, ownerIds, leaver, leftGroup }) => {
    const theirShare = alias(shares, "their_share");
    const theirItem = alias(items, "their_item");
    const givenOrOwned = qb
      .select({ id: theirShare.id })
      .from(theirShare)
      .where(isAmong(theirShare.giverId, claimerIds))
      .union(
        qb
          .select({ id: theirShare.id })
          .from(theirItem)
          .innerJoin(theirShare, eq(theirShare.itemId, theirItem.id))
          .where(isAmong(theirItem.ownerId, ownerIds)),
      );
    const leftOwner = allOf(
      not(seesList(shares.giverId, items.ownerId)),
      anyOf(isNull(leftGroup), isInGroup(items.ownerId, leftGroup)),
    );
    return qb
      .select({
        shareId: shares.id,
        itemId: shares.itemId,
        claimerId: shares.giverId,
        isPaidFor: holds(isPaidFor),
        isGiven: holds(isGiven),
        isVisible: holds(seesItem(shares.giverId, items)),
        isKept: holds(isNotNull(shares.keptTitle)),
        /** Set on the leaver's claims: whether they have just left the last group shared with the owner. */
        leftOwner: when(eq(shares.giverId, leaver), holds(leftOwner)),
      })
      .from(shares)
      .innerJoin(items, eq(items.id, shares.itemId))
      .where(isAmong(shares.id, idArray(givenOrOwned)));
  },
);

type AffectedClaim = Awaited<ReturnType<typeof selectAffectedClaims>>[number];

export const affectedClaims = (
  db: Db,
  whose: { claimerIds: string[]; ownerIds: string[] },
  departure?: Departure,
): Promise<AffectedClaim[]> =>
  selectAffectedClaims(db, {
    ...whose,
    leaver: departure?.userId ?? null,
    leftGroup: departure?.groupId ?? null,
  });

/** `keep` freezes the title and name as last seen, and `regain` shows the live wish again. */
type Outcome = "release" | "keep" | "regain" | "unchanged";

/** Money already spent keeps a claim, except in these cases. Its record stays with the giver even then. */
function givesUpPurchase(claim: AffectedClaim, departure?: Departure): boolean {
  if (claim.claimerId !== departure?.userId) return false;
  const { how } = departure;
  return (
    how === "closedAccount" ||
    (how === "leftAndReleased" && !claim.isGiven) ||
    (how === "removed" && claim.leftOwner === true)
  );
}

export function outcomeOf(claim: AffectedClaim, departure?: Departure): Outcome {
  if (claim.isVisible) return claim.isKept ? "regain" : "unchanged";
  const givesUp = givesUpPurchase(claim, departure);
  if (claim.isKept) return givesUp && claim.leftOwner ? "release" : "unchanged";
  return claim.isPaidFor && !givesUp ? "keep" : "release";
}

const keepText = statement({ shareIds: "uuid[]" }, ({ shareIds }) =>
  qb
    .update(shares)
    .set({ keptTitle: items.title, keptRecipient: people.name })
    .from(items)
    .innerJoin(people, eq(people.id, items.ownerId))
    .where(allOf(eq(items.id, shares.itemId), isAmong(shares.id, shareIds))),
);

const dropKeptText = statement({ shareIds: "uuid[]" }, ({ shareIds }) =>
  qb
    .update(shares)
    .set({
      keptTitle: null,
      keptRecipient: null,
      changed: anyOf(shares.changed, ne(shares.keptTitle, items.title)),
    })
    .from(items)
    .where(allOf(eq(items.id, shares.itemId), isAmong(shares.id, shareIds))),
);

const GIVER_COLUMNS = { ownerId: items.ownerId, giverIds: giversOf(items) };

const selectGivers = statement({ itemIds: "uuid[]" }, ({ itemIds }) =>
  qb
    .select(GIVER_COLUMNS)
    .from(items)
    .where(isAmong(items.id, onePerAudience(itemIds))),
);

// The select beside the deletion still sees the deleted rows, and so finds who could see them.
const deleteIdeas = statement({ personIds: "uuid[]", itemIds: "uuid[]" }, ({ personIds, itemIds }) => {
  const isAbandoned = allOf(
    items.isIdea,
    anyOf(isAmong(items.id, itemIds), isAmong(items.authorId, personIds), isAmong(items.ownerId, personIds)),
    notExists(qb.select({}).from(shares).where(eq(shares.itemId, items.id))),
    anyOf(isNotNull(items.receivedAt), not(seesList(items.authorId, items.ownerId))),
  );
  const gone = qb.$with("gone").as(qb.delete(items).where(isAbandoned).returning({ id: items.id }));
  const goneIds = idArray(qb.select({ id: gone.id }).from(gone));
  return qb
    .with(gone)
    .select(GIVER_COLUMNS)
    .from(items)
    .where(isAmong(items.id, onePerAudience(goneIds)));
});

function signalGivers({ signal }: Change, lists: { ownerId: string; giverIds: string[] }[]): void {
  for (const { ownerId, giverIds } of lists) signal(giverIds, CHANGES.claim(ownerId));
}

export async function signalReleased(change: Change, itemIds: string[]): Promise<void> {
  signalGivers(change, await selectGivers(change.db, { itemIds }));
}

/** Deletes the unclaimed ideas that nobody looks after: given ones, and those whose author no longer sees the list. */
export async function dropAbandonedIdeas(
  change: Change,
  { personIds = [], itemIds = [] }: { personIds?: string[]; itemIds?: string[] },
): Promise<void> {
  signalGivers(change, await deleteIdeas(change.db, { personIds, itemIds }));
}

/** When a joint purchase is unticked, no money spent keeps those of its other givers who no longer see the wish. */
export async function releaseHiddenPartners(change: Change, partnerShareIds: string[]): Promise<void> {
  const unpaid = await change.db
    .select({ id: shares.id })
    .from(shares)
    .where(allOf(inArray(shares.id, partnerShareIds), isNotNull(shares.keptTitle), not(isPaidFor)));
  if (unpaid.length === 0) return;
  const shareIds = unpaid.map(({ id }) => id);
  await tellClaimers(change, "claim_released", { shareIds });
  await removeShares(change, shareIds);
}

interface Settling {
  departure?: Departure;
  /** An edit to make when some have lost the wish and others have yet to regain it, so that neither is told of it. */
  meanwhile?: () => Promise<void>;
  /** Collects the items whose claims were released, for a caller that will pass them to `signalReleased`. */
  signalLater?: string[];
}

/**
 * Call after any change to what these people see, or to who sees their lists, inside an `ALL_VISIBILITY` change.
 * A giver's share is released when they no longer see the wish. A purchase stays, with the title and name as
 * last seen, unless `givesUpPurchase` says otherwise.
 */
export async function settleClaims(
  change: Change,
  personIds: string[],
  { departure, meanwhile, signalLater }: Settling = {},
): Promise<void> {
  const { db } = change;
  const affected = await affectedClaims(db, { claimerIds: personIds, ownerIds: personIds }, departure);
  const sharesTo = (outcome: Outcome): string[] =>
    affected.filter((claim) => outcomeOf(claim, departure) === outcome).map(({ shareId }) => shareId);

  await keepText(db, { shareIds: sharesTo("keep") });
  await tellClaimers(change, "claim_released", { shareIds: sharesTo("release") });
  const released = await removeShares(change, sharesTo("release"));
  if (signalLater) for (const id of released) signalLater.push(id);
  else await signalReleased(change, released);
  await dropAbandonedIdeas(change, { personIds, itemIds: released });
  await meanwhile?.();
  await dropKeptText(db, { shareIds: sharesTo("regain") });
  change.signal(
    affected.filter((claim) => outcomeOf(claim, departure) !== "unchanged").map(({ claimerId }) => claimerId),
    CHANGES.myClaims,
  );
}
