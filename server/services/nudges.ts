import { CHANGES } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, gt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { holds, idArray, isAmong, when } from "../db/expressions";
import { accounts, childParents, nudges, people } from "../db/schema";
import { qb, statement } from "../db/statement";
import { forbidden, HttpError } from "../lib/http-error";
import { sendNotices } from "../notices";
import { requireListAccess, seesList } from "../visibility";
import { chosenAmong, commonGroups } from "./rosters";

// A child's nudge goes to the parents. One who shares no group with the sender is not told the name.
const selectReaders = statement({ senderId: "uuid", ownerId: "uuid" }, ({ senderId, ownerId }) => {
  const sender = alias(people, "sender");
  const parents = qb
    .select({ id: childParents.userId })
    .from(childParents)
    .where(eq(childParents.childId, ownerId));
  return qb
    .select({
      userId: accounts.id,
      listOwnerId: people.id,
      recipientName: people.name,
      senderId: when(seesList(accounts.id, senderId), sender.id),
      senderName: when(seesList(accounts.id, senderId), sender.name),
      isOwnList: holds(eq(accounts.id, ownerId)),
    })
    .from(accounts)
    .innerJoin(people, eq(people.id, ownerId))
    .innerJoin(sender, eq(sender.id, senderId))
    .where(isAmong(accounts.id, sql`${idArray(parents)} || ${ownerId}`));
});

export const nudgeOwner = (caller: Caller, ownerId: string, groupId: string): Promise<void> =>
  change(caller, caller.userId, async (nudging) => {
    const { db, actorId } = nudging;
    const { wishCount } = await requireListAccess(db, actorId, ownerId);
    chosenAmong(await commonGroups(db, actorId, ownerId), [groupId]);
    if (ownerId === actorId) throw forbidden("You can't nudge yourself.");
    if (wishCount >= LIMITS.sparseList) {
      throw new HttpError("LIST_NOT_SPARSE", `This list already has ${LIMITS.sparseList} or more wishes.`);
    }
    const isRecent = gt(nudges.createdAt, sql`now() - make_interval(days => ${LIMITS.nudgeDays})`);
    if (await db.$count(nudges, and(eq(nudges.fromId, actorId), eq(nudges.toId, ownerId), isRecent))) {
      throw new HttpError("ALREADY_NUDGED", "Already nudged recently.");
    }

    await db.insert(nudges).values({ fromId: actorId, toId: ownerId, groupId });
    const readers = await selectReaders(db, { senderId: actorId, ownerId });
    nudging.signal(await sendNotices(nudging, "nudged", readers), CHANGES.notices);
  });
