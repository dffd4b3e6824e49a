import { sql } from "drizzle-orm";
import type { Claim, ClaimChanges, ClaimStatus } from "@shared/api";
import type { Change } from "../db/change";
import { onlyRow, prepared } from "../db/statement";
import { forbidden, found, notFound, Refusal } from "../lib/refusal";
import { dropAbandonedIdeas } from "./release";
import { giversOf, knowsItem } from "./rules";
import { claimJson } from "./shapes";
import { claimKeys } from "./watchers";

const item = sql`item`;

interface Standing {
  ownerId: string;
  isIdea: boolean;
  known: boolean;
  received: boolean;
  claim: Claim | null;
  giverIds: string[];
}

const selectStanding = prepared(
  { viewer: "uuid", itemId: "uuid" },
  ({ viewer, itemId }) => sql<Standing>`
    select item.owner_id as "ownerId", item.is_idea as "isIdea", ${knowsItem(viewer, item)} as known,
      item.received_at is not null as received,
      case when item.owner_id <> ${viewer} then (
        select ${claimJson(viewer, sql`item.owner_id`, sql`claim`)} from claims claim where claim.item_id = item.id
      ) end as claim,
      to_json(case when item.owner_id <> ${viewer} then ${giversOf(item)} end) as "giverIds"
    from items item where item.id = ${itemId}`,
);

/** The way into every claim route. For an owner the claim is not even read. */
async function standingOf({ db, actorId }: Change, itemId: string): Promise<Standing> {
  const standing = found(await selectStanding(db, { viewer: actorId, itemId }));
  if (!standing.known && !standing.claim?.mine) throw notFound();
  if (standing.ownerId === actorId) throw new Refusal("OWN_ITEM", "You can't claim your own wish.");
  return standing;
}

async function standingOfClaimer(change: Change, itemId: string): Promise<Standing & { claim: Claim }> {
  const { claim, ...standing } = await standingOf(change, itemId);
  if (!claim) throw notFound();
  if (!claim.mine) throw forbidden("Only the person who claimed this can change the claim.");
  return { ...standing, claim };
}

function signalGivers({ signal, actorId }: Change, { giverIds, ownerId }: Standing): void {
  signal([...giverIds, actorId], claimKeys(ownerId));
  signal([actorId], ["claims"]);
}

const insertClaim = prepared(
  { viewer: "uuid", owner: "uuid", itemId: "uuid", anonymous: "boolean", status: "text" },
  ({ viewer, owner, itemId, anonymous, status }) => sql<{ claim: Claim }>`
    insert into claims as claim (item_id, claimer_id, anonymous, status)
    values (${itemId}, ${viewer}, ${anonymous}, ${status}::claim_status)
    on conflict do nothing returning ${claimJson(viewer, owner, sql`claim`)} as claim`,
);

export interface ClaimOutcome {
  claim: Claim;
  /** False when it was the caller's already, as after a lost reply. */
  isNew: boolean;
}

export async function placeClaim(
  change: Change,
  itemId: string,
  { anonymous, status }: { anonymous: boolean; status: ClaimStatus },
): Promise<ClaimOutcome> {
  const standing = await standingOf(change, itemId);
  if (standing.claim?.mine) return { claim: standing.claim, isNew: false };
  if (standing.received) throw forbidden("This wish has already been received.");

  const values = { viewer: change.actorId, owner: standing.ownerId, itemId, anonymous, status };
  const [placed] = await insertClaim(change.db, values);
  if (!placed) throw new Refusal("ALREADY_CLAIMED", "Already claimed");
  signalGivers(change, standing);
  return { claim: placed.claim, isNew: true };
}

const updateClaim = prepared(
  { viewer: "uuid", owner: "uuid", itemId: "uuid", anonymous: "boolean", status: "text", seen: "boolean" },
  ({ viewer, owner, itemId, anonymous, status, seen }) => sql<{ claim: Claim }>`
    update claims claim
    set anonymous = ${anonymous}, status = ${status}::claim_status, changed = claim.changed and not ${seen}
    where claim.item_id = ${itemId} returning ${claimJson(viewer, owner, sql`claim`)} as claim`,
);

export async function reviseClaim(change: Change, itemId: string, changes: ClaimChanges): Promise<Claim> {
  const standing = await standingOfClaimer(change, itemId);
  const {
    status = standing.claim.status,
    anonymous = standing.claim.anonymous,
    changeSeen = false,
  } = changes;
  const values = {
    viewer: change.actorId,
    owner: standing.ownerId,
    itemId,
    anonymous,
    status,
    seen: changeSeen,
  };
  const { claim } = onlyRow(await updateClaim(change.db, values));

  if (status !== standing.claim.status || anonymous !== standing.claim.anonymous)
    signalGivers(change, standing);
  else if (changeSeen) change.signal([change.actorId], ["claims"]);
  return claim;
}

const deleteClaim = prepared(
  { itemId: "uuid" },
  ({ itemId }) => sql<never>`delete from claims where item_id = ${itemId}`,
);

export async function withdrawClaim(change: Change, itemId: string): Promise<void> {
  const standing = await standingOfClaimer(change, itemId);
  if (standing.claim.status === "purchased") {
    throw new Refusal("ALREADY_PURCHASED", "This is marked as purchased. Mark it as not purchased first.");
  }
  await deleteClaim(change.db, { itemId });
  if (standing.isIdea) await dropAbandonedIdeas(change, { itemIds: [itemId] });
  signalGivers(change, standing);
}

export async function requireOwnClaim(change: Change, itemId: string): Promise<void> {
  await standingOfClaimer(change, itemId);
}
