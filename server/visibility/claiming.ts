import { CHANGES, type Claim, type ClaimChanges } from "@shared/api";
import { eq, isNotNull, ne, not, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, holds, scalar, when } from "../db/expressions";
import { items, people } from "../db/schema";
import { claims } from "../db/schema/claims";
import { qb, statement } from "../db/statement";
import { forbidden, found, notFound, HttpError } from "../lib/http-error";
import { tellOfDouble } from "./claimer-notices";
import { syncPurchase } from "./purchases";
import { dropAbandonedIdeas } from "./release";
import { giversOf } from "./rules";

type Terms = Pick<Claim, "status" | "anonymous">;

interface ClaimContext {
  ownerId: string;
  title: string;
  isIdea: boolean;
  received: boolean;
  actorName: string;
  giverIds: string[];
  claim: (Terms & { mine: boolean }) | null;
}

const selectContext = statement({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) => {
  const isGiver = ne(items.ownerId, viewer);
  return qb
    .select({
      ownerId: items.ownerId,
      title: items.title,
      isIdea: items.isIdea,
      received: holds(isNotNull(items.receivedAt)),
      actorName: people.name,
      giverIds: when(isGiver, giversOf(items)),
      claimerId: claims.claimerId,
      status: claims.status,
      anonymous: claims.anonymous,
    })
    .from(items)
    .innerJoin(people, eq(people.id, viewer))
    .leftJoin(claims, eq(claims.itemId, when(isGiver, items.id)))
    .where(eq(items.id, itemId));
});

/** Every claim route starts here. For an owner the claim is not even read. */
async function requireGiver({ db, actorId }: Change, itemId: string): Promise<ClaimContext> {
  const { claimerId, status, anonymous, giverIds, ...item } = found(
    await selectContext(db, { viewer: actorId, itemId }),
  );
  if (item.ownerId === actorId && !item.isIdea)
    throw new HttpError("OWN_ITEM", "You can't claim your own wish.");
  const mine = claimerId === actorId;
  if (!giverIds || !(mine || giverIds.includes(actorId))) throw notFound();
  return { ...item, giverIds, claim: status && { mine, status, anonymous: anonymous === true } };
}

const ownClaim = ({ actorId }: Change, { actorName }: ClaimContext, { status, anonymous }: Terms): Claim => ({
  status,
  anonymous,
  mine: true,
  claimer: { id: actorId, name: actorName },
});

async function requireClaimer(change: Change, itemId: string): Promise<ClaimContext & { claim: Terms }> {
  const { claim, ...context } = await requireGiver(change, itemId);
  if (!claim) throw notFound();
  if (!claim.mine) throw forbidden("Only the person who claimed this can change the claim.");
  return { ...context, claim };
}

function signalGivers({ signal, actorId }: Change, { giverIds, ownerId }: ClaimContext): void {
  signal([...giverIds, actorId], CHANGES.claim(ownerId));
  signal([actorId], CHANGES.myClaims);
}

const insertClaim = statement(
  { itemId: "uuid", claimerId: "uuid", anonymous: "boolean", status: claims.status },
  (claim) => {
    const ofItem = (column: typeof items.ownerId | typeof items.isCommon): SQL =>
      scalar(qb.select({ column }).from(items).where(eq(items.id, claim.itemId)));
    return qb
      .insert(claims)
      .values({ ...claim, ownerId: ofItem(items.ownerId), isCommon: ofItem(items.isCommon) })
      .onConflictDoNothing()
      .returning({ itemId: claims.itemId });
  },
);

export interface ClaimOutcome {
  claim: Claim;
  /** False when it was the caller's already, as after a lost reply. */
  isNew: boolean;
}

export async function placeClaim(change: Change, itemId: string, terms: Terms): Promise<ClaimOutcome> {
  const context = await requireGiver(change, itemId);
  if (context.claim?.mine) return { claim: ownClaim(change, context, context.claim), isNew: false };
  if (context.received) throw forbidden("This wish has already been received.");

  const [placed] = await insertClaim(change.db, { claimerId: change.actorId, itemId, ...terms });
  if (!placed) throw new HttpError("ALREADY_CLAIMED", "Already claimed");
  if (terms.status === "purchased") await syncPurchase(change.db, itemId);
  if (context.isIdea) await tellOfDouble(change, context);
  signalGivers(change, context);
  return { claim: ownClaim(change, context, terms), isNew: true };
}

const updateClaim = statement(
  { itemId: "uuid", anonymous: "boolean", status: claims.status, changeSeen: "boolean" },
  ({ itemId, anonymous, status, changeSeen }) =>
    qb
      .update(claims)
      .set({ anonymous, status, changed: allOf(claims.changed, not(changeSeen)) })
      .where(eq(claims.itemId, itemId)),
);

export async function reviseClaim(change: Change, itemId: string, changes: ClaimChanges): Promise<Claim> {
  const context = await requireClaimer(change, itemId);
  const { status = context.claim.status, anonymous = context.claim.anonymous, changeSeen = false } = changes;
  await updateClaim(change.db, { itemId, anonymous, status, changeSeen });
  if (status !== context.claim.status) await syncPurchase(change.db, itemId);

  if (status !== context.claim.status || anonymous !== context.claim.anonymous) signalGivers(change, context);
  else if (changeSeen) change.signal([change.actorId], CHANGES.myClaims);
  return ownClaim(change, context, { status, anonymous });
}

const deleteClaim = statement({ itemId: "uuid" }, ({ itemId }) =>
  qb.delete(claims).where(eq(claims.itemId, itemId)),
);

export async function withdrawClaim(change: Change, itemId: string): Promise<void> {
  const context = await requireClaimer(change, itemId);
  if (context.claim.status === "purchased") {
    throw new HttpError("ALREADY_PURCHASED", "This is marked as purchased. Mark it as not purchased first.");
  }
  await deleteClaim(change.db, { itemId });
  if (context.isIdea) await dropAbandonedIdeas(change, { itemIds: [itemId] });
  signalGivers(change, context);
}

export async function requireOwnClaim(change: Change, itemId: string): Promise<void> {
  await requireClaimer(change, itemId);
}
