import { LIMITS } from "@shared/limits";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change } from "../db/change";
import { nudges } from "../db/schema";
import { prepared } from "../db/statement";
import { forbidden, HttpError } from "../lib/http-error";
import { requireListAccess, seesList } from "../visibility";
import { spokenName } from "./activity";
import { chosenAmong, commonGroups } from "./rosters";

// A child's nudge goes to the parents. One who shares no group with the sender is not told the name.
const insertNotices = prepared(
  { sender: "uuid", owner: "uuid" },
  ({ sender, owner }) => sql<{ id: string }>`
    insert into notices (user_id, kind, message, recipient_name, list_owner_id)
    select reader.id, 'nudged', format('%s would love more ideas on %s wish list.',
        case when ${seesList(sql`reader.id`, sender)} then ${spokenName(sql`sender`)} else 'Someone' end,
        case when reader.id = owner.id then 'your' else owner.name || '''s' end),
      owner.name, owner.id
    from users reader, people sender, people owner
    where sender.id = ${sender} and owner.id = ${owner} and reader.id <> ${sender}
      and reader.id = any(array(select user_id from child_parents where child_id = ${owner}) || ${owner})
    returning user_id as id`,
);

export const nudgeOwner = (caller: Caller, ownerId: string, groupId: string): Promise<void> =>
  change(caller, caller.userId, async ({ db, actorId, signal }) => {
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
    const told = await insertNotices(db, { sender: actorId, owner: ownerId });
    signal(
      told.map(({ id }) => id),
      ["notices"],
    );
  });
