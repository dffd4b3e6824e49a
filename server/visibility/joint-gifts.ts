/** How a claim gets more givers: they join it, or one of its givers adds them. */
import { randomUUID } from "node:crypto";
import type { Claim, ShareInput } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Change } from "../db/change";
import { NO_TABLE } from "../db/expressions";
import { shares } from "../db/schema/claims";
import { onlyRow, qb, statement } from "../db/statement";
import { forbidden, HttpError, notFound } from "../lib/http-error";
import {
  partnersOf,
  requireGiver,
  requireOwnClaim,
  signalClaimChanged,
  type ClaimContext,
  type Share,
} from "./claim-access";
import { readOwnClaim } from "./claim-shape";
import { tellClaimers } from "./claimer-notices";
import {
  alreadyClaimed,
  placeClaim,
  requireLeft,
  requireVisible,
  requireWanted,
  reviseClaim,
} from "./claiming";
import { reviseOwnGift } from "./gift-details";
import { sharedGroups } from "./rules";
import { addShare, removeShares, type NewShare } from "./shares";

type Part = Pick<NewShare, "part" | "count" | "status">;

const samePartAs = ({ part, count, status }: Share): Part => ({ part, count, status });

/** A wish for one is given together. On a wish for several, everyone takes a part of their own. */
function partToJoin(context: ClaimContext, count: number): Part {
  if (context.quantity === 1) {
    if (!context.open || count > 1 || context.shares.some(({ given }) => given)) throw alreadyClaimed();
    return samePartAs(onlyRow(context.shares));
  }
  requireLeft(context, count);
  return { part: Math.max(...context.shares.map(({ part }) => part)) + 1, count, status: "claimed" };
}

const tellOfJoining = (change: Change, { shares: all }: ClaimContext, { part }: Part): Promise<void> =>
  tellClaimers(change, "claim_giver_joined", {
    shareIds: all.filter((share) => share.part === part).map(({ id }) => id),
  });

/** Repeating it only sets what it names, so a retry takes no more. */
export async function joinClaim(change: Change, itemId: string, input: ShareInput): Promise<Claim> {
  const { db, actorId } = change;
  const context = await requireGiver(change, itemId);
  if (context.own) return reviseClaim(change, itemId, input);
  if (context.shares.length === 0) {
    // Someone who meant to join in must not end up giving the whole gift alone.
    if (context.quantity === 1) throw notFound();
    return (await placeClaim(change, itemId, input)).claim;
  }
  requireWanted(context);
  const part = partToJoin(context, input.count ?? 1);
  const { anonymous, today } = input;
  await addShare(change, context, { ...part, giverId: actorId, anonymous, teamId: null, today });
  await reviseOwnGift(change, context, input);
  await tellOfJoining(change, context, part);
  signalClaimChanged(change, context);
  return readOwnClaim(db, actorId, itemId);
}

const selectSharedGroups = statement({ one: "uuid", other: "uuid" }, ({ one, other }) =>
  qb.select({ ids: sharedGroups(one, other) }).from(NO_TABLE),
);

/** A list's owner is not among those who see its claims, and so gets a stranger's answer. */
async function requireAddable({ db, actorId }: Change, context: ClaimContext, userId: string): Promise<void> {
  const { ids } = onlyRow(await selectSharedGroups(db, { one: actorId, other: userId }));
  if (userId === actorId || ids.length === 0 || !context.viewerIds.includes(userId))
    throw new HttpError("NOT_FOUND", "That person can't be added to this gift.");
}

export async function addGiver(change: Change, itemId: string, userId: string): Promise<Claim> {
  const { db, actorId } = change;
  const context = await requireOwnClaim(change, itemId);
  const { own } = context;
  requireVisible(context);
  requireWanted(context);
  if (own.given) throw forbidden("This gift is already given.");
  await requireAddable(change, context, userId);

  const present = context.shares.find(({ giverId, isNameSeen }) => giverId === userId && isNameSeen);
  if (present && present.part !== own.part)
    throw new HttpError("ALREADY_CLAIMED", "They have already claimed some of these.");
  if (present) return readOwnClaim(db, actorId, itemId);
  // Whether adding this person worked would tell whether they are the anonymous one.
  if (context.shares.some(({ isNameSeen }) => !isNameSeen))
    throw forbidden(
      "Nobody can be added while another giver is anonymous. They can still join by themselves.",
    );

  const teamId = own.teamId ?? randomUUID();
  const shareId = await addShare(change, context, {
    ...samePartAs(own),
    giverId: userId,
    anonymous: true,
    teamId,
  });
  // Only now: an edit of the occasion locks its event and then the shares, so the other order could deadlock.
  await db.update(shares).set({ teamId }).where(eq(shares.id, own.id));
  await tellClaimers(change, "claim_added_you", { shareIds: [shareId] });
  await tellOfJoining(change, context, own);
  signalClaimChanged(change, context);
  return readOwnClaim(db, actorId, itemId);
}

/** Takes back an addition. Those who joined by themselves, or came first, are nobody else's to remove. */
export async function removeGiver(change: Change, itemId: string, userId: string): Promise<void> {
  const context = await requireOwnClaim(change, itemId);
  const { own, shares: all } = context;
  requireVisible(context);
  const added = partnersOf(context).find(
    ({ giverId, teamId }) => giverId === userId && teamId === own.teamId,
  );
  if (!own.teamId || !added || all.indexOf(added) < all.indexOf(own)) throw notFound();
  await tellClaimers(change, "claim_removed_you", { shareIds: [added.id] });
  await removeShares(change, [added.id]);
  signalClaimChanged(change, context);
}
