/** Where every claim route starts: what the caller may do about the claim on one item. */
import { CHANGES } from "@shared/api";
import { eq, isNotNull, ne } from "drizzle-orm";
import type { Change } from "../db/change";
import { holds, when } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items } from "../db/schema";
import { claims, shares } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { forbidden, found, notFound, HttpError } from "../lib/http-error";
import { giversOf, seesGiverName } from "./rules";

const selectContext = statement({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) => {
  const isGiver = ne(items.ownerId, viewer);
  const shareRows = qb
    .select({
      id: shares.id,
      giverId: shares.giverId,
      anonymous: shares.anonymous,
      part: shares.part,
      count: shares.count,
      status: shares.status,
      teamId: shares.teamId,
      given: shares.given,
      /** This giver no longer sees the wish. */
      isHidden: holds(isNotNull(shares.keptTitle)),
      isNameSeen: holds(seesGiverName(viewer, shares)),
    })
    .from(shares)
    .where(eq(shares.itemId, claims.itemId))
    .orderBy(shares.part, shares.seq);
  return qb
    .select({
      id: items.id,
      ownerId: items.ownerId,
      title: items.title,
      quantity: items.quantity,
      isIdea: items.isIdea,
      received: holds(isNotNull(items.receivedAt)),
      /** Everyone who may learn of a claim on it. */
      viewerIds: when(isGiver, giversOf(items)),
      open: claims.open,
      note: claims.note,
      shares: packedRows(shareRows),
    })
    .from(items)
    .leftJoin(claims, eq(claims.itemId, when(isGiver, items.id)))
    .where(eq(items.id, itemId));
});

type ContextRow = Awaited<ReturnType<typeof selectContext>>[number];
export type Share = ContextRow["shares"][number];

export interface ClaimContext extends ContextRow {
  viewerIds: string[];
  /** The caller's share, if they are one of the givers. */
  own?: Share;
}

export type OwnClaimContext = ClaimContext & { own: Share };

/** For an owner the claim is not even read. */
export async function requireGiver(
  { db, actorId, skipPadding }: Change,
  itemId: string,
): Promise<ClaimContext> {
  const { viewerIds, ...item } = found(await selectContext(db, { viewer: actorId, itemId }));
  if (item.ownerId === actorId && !item.isIdea)
    throw new HttpError("OWN_ITEM", "You can't claim your own wish.");
  const own = item.shares.find(({ giverId }) => giverId === actorId);
  if (!viewerIds || !(own || viewerIds.includes(actorId))) throw notFound();
  skipPadding();
  return { ...item, viewerIds, own };
}

export async function requireOwnClaim(change: Change, itemId: string): Promise<OwnClaimContext> {
  const { own, ...context } = await requireGiver(change, itemId);
  if (context.shares.length === 0) throw notFound();
  if (!own) throw forbidden("Only the person who claimed this can change the claim.");
  return { ...context, own };
}

/** The other givers of the caller's part. */
export const partnersOf = ({ shares: all, own }: OwnClaimContext): Share[] =>
  all.filter((share) => share !== own && share.part === own.part);

/** After a change that shows on the list. Those in the claim also see it in My claims. */
export function signalClaimChanged({ signal, actorId }: Change, context: ClaimContext): void {
  signal([...context.viewerIds, actorId], CHANGES.claim(context.ownerId));
  const informed = context.shares.filter(({ isHidden }) => !isHidden);
  signal([actorId, ...informed.map(({ giverId }) => giverId)], CHANGES.myClaims);
}
