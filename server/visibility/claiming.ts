/** Claiming, changing one's share, and unclaiming. Joining and adding someone are in joint-gifts.ts. */
import { CHANGES, type Claim, type ClaimChanges, type ClaimInput, type ClaimStatus } from "@shared/api";
import { countLeft } from "@shared/claim-parts";
import { eq, not } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf } from "../db/expressions";
import { claims, shares } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { forbidden, HttpError } from "../lib/http-error";
import {
  partnersOf,
  requireGiver,
  requireOwnClaim,
  signalClaimChanged,
  type ClaimContext,
  type OwnClaimContext,
} from "./claim-access";
import { readOwnClaim } from "./claim-shape";
import { tellClaimers, tellOfDouble } from "./claimer-notices";
import { reviseOwnGift } from "./gift-details";
import { syncPurchases } from "./purchases";
import { dropAbandonedIdeas, releaseHiddenPartners } from "./release";
import { addShare, recountClaims, removeShares, startClaim } from "./shares";

export const alreadyClaimed = (): HttpError => new HttpError("ALREADY_CLAIMED", "Already claimed");

export function requireWanted({ received }: ClaimContext): void {
  if (received) throw forbidden("This wish has already been received.");
}

/** Refuses to take more than the wish still asks for. */
export function requireLeft({ quantity, shares: all }: ClaimContext, wanted: number): void {
  const parts = all.filter(({ part }, at) => part !== all[at - 1]?.part);
  const left = countLeft(quantity, parts);
  if (wanted <= left) return;
  if (left === 0) throw alreadyClaimed();
  throw new HttpError("ALREADY_CLAIMED", `Only ${left} ${left === 1 ? "is" : "are"} left.`);
}

/** Once a wish is hidden from a giver, they can only undo: anything more would show them its present state. */
export function requireVisible({ own }: OwnClaimContext): void {
  if (own.isHidden) throw forbidden("You can no longer see this wish.");
}

const updateClaim = statement({ itemId: "uuid", open: "boolean", note: "text?" }, ({ itemId, ...details }) =>
  qb.update(claims).set(details).where(eq(claims.itemId, itemId)),
);

export interface ClaimOutcome {
  claim: Claim;
  /** False when it was the caller's already, as after a lost reply. */
  isNew: boolean;
}

export async function placeClaim(
  change: Change,
  itemId: string,
  input: ClaimInput & { status?: ClaimStatus },
): Promise<ClaimOutcome> {
  const { db, actorId } = change;
  const { anonymous, status = "claimed", count = 1, open = false, note = null, today } = input;
  const context = await requireGiver(change, itemId);
  if (!context.own) {
    requireWanted(context);
    if (!(await startClaim(db, itemId))) throw alreadyClaimed();
    requireLeft(context, count);
    await addShare(change, context, {
      giverId: actorId,
      anonymous,
      part: 0,
      count,
      status,
      teamId: null,
      today,
    });
    await reviseOwnGift(change, context, input);
    if (open || note) await updateClaim(db, { itemId, open, note });
    if (context.isIdea) await tellOfDouble(change, context);
    signalClaimChanged(change, context);
  }
  return { claim: await readOwnClaim(db, actorId, itemId), isNew: !context.own };
}

/** Each of these applies its own fields of an edit, and says whether other givers can see a difference. */
type Revision = (change: Change, context: OwnClaimContext, changes: ClaimChanges) => Promise<boolean>;

const updateShare = statement(
  { id: "uuid", anonymous: "boolean", changeSeen: "boolean" },
  ({ id, anonymous, changeSeen }) =>
    qb
      .update(shares)
      .set({ anonymous, changed: allOf(shares.changed, not(changeSeen)) })
      .where(eq(shares.id, id)),
);

const reviseOwnShare: Revision = async (change, { own }, changes) => {
  const { anonymous = own.anonymous, changeSeen = false } = changes;
  if (anonymous === own.anonymous && !changeSeen) return false;
  await updateShare(change.db, { id: own.id, anonymous, changeSeen });
  change.signal([change.actorId], CHANGES.myClaims);
  return anonymous !== own.anonymous;
};

const updatePart = statement(
  { itemId: "uuid", part: "int", count: "int", status: shares.status },
  ({ itemId, part, ...values }) =>
    qb
      .update(shares)
      .set(values)
      .where(allOf(eq(shares.itemId, itemId), eq(shares.part, part))),
);

const revisePart: Revision = async (change, context, changes) => {
  const { id: itemId, own } = context;
  const { status = own.status, count = own.count } = changes;
  if (status === own.status && count === own.count) return false;
  if (count !== own.count) requireVisible(context);
  if (count > own.count) {
    requireWanted(context);
    requireLeft(context, count - own.count);
  }
  await updatePart(change.db, { itemId, part: own.part, count, status });
  if (count !== own.count) await recountClaims(change.db, [itemId]);
  await syncPurchases(change.db, [itemId]);

  const shareIds = partnersOf(context).map(({ id }) => id);
  if (status === own.status || shareIds.length === 0) return true;
  if (status === "claimed") await releaseHiddenPartners(change, shareIds);
  await tellClaimers(change, status === "purchased" ? "claim_purchased" : "claim_unpurchased", { shareIds });
  return true;
};

const reviseDetails: Revision = async (change, context, changes) => {
  if (changes.open === undefined && changes.note === undefined) return false;
  requireVisible(context);
  const { open = context.open === true, note = context.note } = changes;
  await updateClaim(change.db, { itemId: context.id, open, note });
  return open !== context.open || note !== context.note;
};

const REVISIONS: Revision[] = [reviseOwnShare, revisePart, reviseDetails, reviseOwnGift];

export async function reviseClaim(change: Change, itemId: string, changes: ClaimChanges): Promise<Claim> {
  const context = await requireOwnClaim(change, itemId);
  for (const revise of REVISIONS)
    if (await revise(change, context, changes)) signalClaimChanged(change, context);
  return readOwnClaim(change.db, change.actorId, itemId);
}

/** A giver may step out of a purchased gift that others go on giving, since unticking it would undo it for them too. */
export async function withdrawClaim(change: Change, itemId: string): Promise<void> {
  const context = await requireOwnClaim(change, itemId);
  if (context.own.status === "purchased" && partnersOf(context).length === 0) {
    throw new HttpError("ALREADY_PURCHASED", "This is marked as purchased. Mark it as not purchased first.");
  }
  await removeShares(change, [context.own.id]);
  if (context.isIdea) await dropAbandonedIdeas(change, { itemIds: [itemId] });
  signalClaimChanged(change, context);
}
