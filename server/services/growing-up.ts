/** A child's list becomes the actor's own, with all that hangs on it, and the profile goes. */
import { CHANGES, CLAIM_NOTICE_KINDS } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, inArray, max, ne, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "../db/change";
import {
  activities,
  events,
  itemGroups,
  items,
  memberships,
  notices,
  people,
  recipients,
} from "../db/schema";
import { isOpenWish, movePurchases, releaseOwnShares, viewersOfList } from "../visibility";
import { reportArrival } from "./activity";
import { moveBirthday } from "./birthdays";
import { listIsFull } from "./lists";
import { askNamesakes } from "./namesakes";
import { erasePeople } from "./person-deletion";
import { addMember, settleRosters } from "./roster-changes";
import { groupsOf } from "./rosters";

async function joinGroups(move: Change, groupIds: string[]): Promise<void> {
  const { db, actorId: personId } = move;
  for (const groupId of groupIds) await addMember(db, groupId, personId);
  await reportArrival(move, "member_joined", personId, groupIds);
}

/** In a group that sees only the wishes picked for it, the child's wishes must stay as visible as they were. */
async function pickWishesFor({ db, actorId }: Change, childId: string, groupIds: string[]): Promise<void> {
  const picks = db
    .select({ itemId: items.id, groupId: memberships.groupId, ownerId: memberships.personId })
    .from(items)
    .innerJoin(memberships, and(eq(memberships.personId, actorId), inArray(memberships.groupId, groupIds)))
    .where(
      and(eq(items.ownerId, childId), not(items.isIdea), not(items.limited), eq(memberships.shows, "picked")),
    );
  await db.insert(itemGroups).select(picks).onConflictDoNothing();
}

/** Wishes go below the new owner's own, and ideas below the ideas. Claims and photos follow their item. */
async function moveItems({ db, actorId }: Change, childId: string): Promise<void> {
  const own = alias(items, "own_item");
  for (const isIdea of [false, true]) {
    const lastRank = db
      .select({ rank: max(own.rank) })
      .from(own)
      .where(and(eq(own.ownerId, actorId), eq(own.isIdea, isIdea)));
    await db
      .update(items)
      .set({ ownerId: actorId, rank: sql`${items.rank} + coalesce(${lastRank} + 1, 0)` })
      .where(and(eq(items.ownerId, childId), eq(items.isIdea, isIdea)));
  }
  await db.update(itemGroups).set({ ownerId: actorId }).where(eq(itemGroups.ownerId, childId));
}

/** Events, the feed's wishes, givers' notices and their choices of whom to give to. What else names the child goes with the profile. */
async function moveMentions({ db, actorId }: Change, childId: string): Promise<void> {
  await db.update(events).set({ personId: actorId }).where(eq(events.personId, childId));
  await db
    .update(activities)
    .set({ personId: actorId })
    .where(and(eq(activities.personId, childId), ne(activities.kind, "child_added")));
  const choices = db
    .select({
      groupId: recipients.groupId,
      giverId: recipients.giverId,
      personId: sql`${actorId}::uuid`.as("person_id"),
    })
    .from(recipients)
    .where(and(eq(recipients.personId, childId), ne(recipients.giverId, actorId)));
  await db.insert(recipients).select(choices).onConflictDoNothing();
  await db
    .update(notices)
    .set({ listOwnerId: actorId })
    .where(and(eq(notices.listOwnerId, childId), inArray(notices.kind, [...CLAIM_NOTICE_KINDS])));
}

/** A text that the account already has wins. */
async function moveAbout({ db, actorId }: Change, childId: string): Promise<void> {
  const child = alias(people, "child");
  const about = db.select({ about: child.about }).from(child).where(eq(child.id, childId));
  await db
    .update(people)
    .set({ about: sql`coalesce(${people.about}, ${about})` })
    .where(eq(people.id, actorId));
}

/** Needs an `ALL_VISIBILITY` change. */
export async function growUp(move: Change, childId: string): Promise<void> {
  const { db, actorId } = move;
  // Ideas may pass their limit here: a refusal would tell of them.
  const wishCount = await db.$count(
    items,
    and(inArray(items.ownerId, [actorId, childId]), isOpenWish(items)),
  );
  if (wishCount > LIMITS.wishesPerList) throw listIsFull();
  for (const ownerId of [childId, actorId]) move.signal(await viewersOfList(db, ownerId), CHANGES.membership);

  const [groupIds, ownGroupIds] = [await groupsOf(db, childId), await groupsOf(db, actorId)];
  const newGroupIds = groupIds.filter((id) => !ownGroupIds.includes(id));
  await joinGroups(move, newGroupIds);
  // The new owner's notices from the time as a giver would tell of what others give.
  await db.delete(notices).where(and(eq(notices.userId, actorId), eq(notices.listOwnerId, childId)));
  await releaseOwnShares(move, childId);

  await pickWishesFor(move, childId, groupIds);
  await moveItems(move, childId);
  await moveMentions(move, childId);
  await moveBirthday(move, childId, actorId);
  await moveAbout(move, childId);
  await movePurchases(move, childId);
  await erasePeople(db, [childId]);
  // Two parents may each have kept a list for the same child.
  await askNamesakes(move, actorId, newGroupIds);
  await settleRosters(move, { groupIds, people: [actorId] });
}
