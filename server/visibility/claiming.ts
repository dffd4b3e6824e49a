import type { Claim, ClaimChanges, ClaimStatus } from "@shared/api";
import { sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { jsonRow } from "../db/json";
import { prepared } from "../db/statement";
import { forbidden, found, notFound, HttpError } from "../lib/http-error";
import { dropAbandonedIdeas } from "./release";
import { giversOf } from "./rules";
import { claimKeys } from "./watchers";

const item = sql`item`;

interface ClaimContext {
  ownerId: string;
  isIdea: boolean;
  received: boolean;
  actorName: string;
  giverIds: string[];
  claim: { mine: boolean; status: ClaimStatus; anonymous: boolean } | null;
}

const selectStanding = prepared(
  { viewer: "uuid", itemId: "uuid" },
  ({ viewer, itemId }) => sql<ClaimContext>`
    select item.owner_id as "ownerId", item.is_idea as "isIdea", item.received_at is not null as received,
      (select name from people where id = ${viewer}) as "actorName",
      case when item.owner_id <> ${viewer} then to_json(${giversOf(item)}) else '[]' end as "giverIds",
      case when item.owner_id <> ${viewer} then ${jsonRow(sql`
        select claimer_id = ${viewer} as mine, status, anonymous from claims where item_id = item.id`)} end as claim
    from items item where item.id = ${itemId}`,
);

/** The way into every claim route. For an owner the claim is not even read. */
async function standingOf({ db, actorId }: Change, itemId: string): Promise<ClaimContext> {
  const standing = found(await selectStanding(db, { viewer: actorId, itemId }));
  if (standing.ownerId === actorId && !standing.isIdea)
    throw new HttpError("OWN_ITEM", "You can't claim your own wish.");
  if (!standing.giverIds.includes(actorId) && !standing.claim?.mine) throw notFound();
  return standing;
}

type Terms = Pick<Claim, "status" | "anonymous">;

const ownClaim = ({ actorId }: Change, { actorName }: ClaimContext, { status, anonymous }: Terms): Claim => ({
  status,
  anonymous,
  mine: true,
  claimer: { id: actorId, name: actorName },
});

async function standingOfClaimer(change: Change, itemId: string): Promise<ClaimContext & { claim: Terms }> {
  const { claim, ...standing } = await standingOf(change, itemId);
  if (!claim) throw notFound();
  if (!claim.mine) throw forbidden("Only the person who claimed this can change the claim.");
  return { ...standing, claim };
}

function signalGivers({ signal, actorId }: Change, { giverIds, ownerId }: ClaimContext): void {
  signal([...giverIds, actorId], claimKeys(ownerId));
  signal([actorId], ["claims"]);
}

const insertClaim = prepared(
  { viewer: "uuid", itemId: "uuid", anonymous: "boolean", status: "text" },
  ({ viewer, itemId, anonymous, status }) => sql<{ placed: true }>`
    insert into claims (item_id, owner_id, is_common, claimer_id, anonymous, status)
    select id, owner_id, is_common, ${viewer}, ${anonymous}, ${status}::claim_status from items where id = ${itemId}
    on conflict do nothing returning true as placed`,
);

export interface ClaimOutcome {
  claim: Claim;
  /** False when it was the caller's already, as after a lost reply. */
  isNew: boolean;
}

export async function placeClaim(change: Change, itemId: string, terms: Terms): Promise<ClaimOutcome> {
  const standing = await standingOf(change, itemId);
  if (standing.claim?.mine) return { claim: ownClaim(change, standing, standing.claim), isNew: false };
  if (standing.received) throw forbidden("This wish has already been received.");

  const [placed] = await insertClaim(change.db, { viewer: change.actorId, itemId, ...terms });
  if (!placed) throw new HttpError("ALREADY_CLAIMED", "Already claimed");
  signalGivers(change, standing);
  return { claim: ownClaim(change, standing, terms), isNew: true };
}

const updateClaim = prepared(
  { itemId: "uuid", anonymous: "boolean", status: "text", changeSeen: "boolean" },
  ({ itemId, anonymous, status, changeSeen }) => sql<never>`
    update claims set anonymous = ${anonymous}, status = ${status}::claim_status, changed = changed and not ${changeSeen}
    where item_id = ${itemId}`,
);

export async function reviseClaim(change: Change, itemId: string, changes: ClaimChanges): Promise<Claim> {
  const standing = await standingOfClaimer(change, itemId);
  const {
    status = standing.claim.status,
    anonymous = standing.claim.anonymous,
    changeSeen = false,
  } = changes;
  await updateClaim(change.db, { itemId, anonymous, status, changeSeen });

  if (status !== standing.claim.status || anonymous !== standing.claim.anonymous)
    signalGivers(change, standing);
  else if (changeSeen) change.signal([change.actorId], ["claims"]);
  return ownClaim(change, standing, { status, anonymous });
}

const deleteClaim = prepared(
  { itemId: "uuid" },
  ({ itemId }) => sql<never>`delete from claims where item_id = ${itemId}`,
);

export async function withdrawClaim(change: Change, itemId: string): Promise<void> {
  const standing = await standingOfClaimer(change, itemId);
  if (standing.claim.status === "purchased") {
    throw new HttpError("ALREADY_PURCHASED", "This is marked as purchased. Mark it as not purchased first.");
  }
  await deleteClaim(change.db, { itemId });
  if (standing.isIdea) await dropAbandonedIdeas(change, { itemIds: [itemId] });
  signalGivers(change, standing);
}

export async function requireOwnClaim(change: Change, itemId: string): Promise<void> {
  await standingOfClaimer(change, itemId);
}
