import { CHANGES } from "@shared/api";
import { and, eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { accounts, childParents } from "../db/schema";
import { forbidden, notFound, HttpError } from "../lib/http-error";
import { tellNewParent } from "../notices/members";
import { requireListAccess } from "../visibility";
import { namesakeAnswer } from "./namesakes";
import { makeParent, requireParent, parentsOf } from "./parents";
import { settleRosters } from "./roster-changes";
import { commonGroups } from "./rosters";

async function settleParenthood(
  edit: Change,
  childId: string,
  userId: string,
  parentIds: string[],
): Promise<void> {
  // The child stands under that parent in just the groups that hold them both.
  await settleRosters(edit, { groupIds: await commonGroups(edit.db, userId, childId), people: [childId] });
  edit.signal(parentIds, CHANGES.children);
  edit.signal([userId], CHANGES.membership);
}

/** Needs an `ALL_VISIBILITY` change. A parent sees every claim, so it must not be the child under another account. */
export async function admitCoParent(edit: Change, childId: string, userId: string): Promise<void> {
  const { db } = edit;
  if (((await namesakeAnswer(db, userId, childId)) ?? "no") !== "no")
    throw forbidden(
      "Someone with the child's first name must first open the list, and say that it isn't theirs.",
    );
  const parentIds = await parentsOf(db, childId);
  await makeParent(db, userId, childId);
  await tellNewParent(edit, childId, userId);
  await settleParenthood(edit, childId, userId, parentIds);
}

export const addCoParent = (caller: Caller, childId: string, userId: string): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (edit) => {
    const { db, actorId } = edit;
    const parentIds = await requireParent(db, actorId, childId);
    if (parentIds.includes(userId)) return;
    // One sees another account's list exactly when the two share a group.
    await requireListAccess(db, actorId, userId);
    if ((await db.$count(accounts, eq(accounts.id, userId))) === 0) throw notFound();
    await admitCoParent(edit, childId, userId);
  });

export const removeCoParent = (caller: Caller, childId: string, userId: string): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (edit) => {
    const { db, actorId } = edit;
    const parentIds = await requireParent(db, actorId, childId);
    if (!parentIds.includes(userId)) throw notFound();
    if (parentIds.length === 1) {
      throw new HttpError(
        "LAST_PARENT",
        "A child needs a parent. Add another parent first, or delete the child.",
      );
    }
    if (userId !== actorId && parentIds[0] !== actorId) {
      throw forbidden("Only the longest-standing parent can remove another.");
    }
    await db
      .delete(childParents)
      .where(and(eq(childParents.childId, childId), eq(childParents.userId, userId)));
    await settleParenthood(edit, childId, userId, parentIds);
  });
