/** A parent sees that a child's wish shows in another parent's group, and so must be signalled when that ends. */
import { CHANGES } from "@shared/api";
import { eq, sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { AS_TEXT } from "../db/decoders";
import { allOf, expression, idArray, isAmong } from "../db/expressions";
import { childParents, itemGroups, items } from "../db/schema";
import { qb, statement } from "../db/statement";
import { isInOtherGroups, isOpenWish } from "./rules";

const selectChildrenLimitedTo = statement({ groupIds: "uuid[]" }, ({ groupIds }) =>
  qb
    .selectDistinct({ id: itemGroups.ownerId })
    .from(itemGroups)
    .innerJoin(childParents, eq(childParents.childId, itemGroups.ownerId))
    .where(isAmong(itemGroups.groupId, groupIds)),
);

const selectParentViews = statement({ childIds: "uuid[]" }, ({ childIds }) => {
  const isElsewhere = allOf(
    eq(items.ownerId, childParents.childId),
    isOpenWish(items),
    isInOtherGroups(childParents.userId, items),
  );
  const wishIds = idArray(qb.select({ id: items.id }).from(items).where(isElsewhere).orderBy(items.id));
  return qb
    .select({
      parentId: childParents.userId,
      childId: childParents.childId,
      seen: expression(sql`md5(${wishIds}::text)`, AS_TEXT),
    })
    .from(childParents)
    .where(isAmong(childParents.childId, childIds));
});

/** Runs an edit that may take children out of these groups. */
export async function signallingOtherParents<Result>(
  { db, signal }: Change,
  groupIds: string[],
  edit: () => Promise<Result>,
): Promise<Result> {
  const childIds = (await selectChildrenLimitedTo(db, { groupIds })).map(({ id }) => id);
  if (childIds.length === 0) return edit();

  const before = new Set((await selectParentViews(db, { childIds })).map((view) => JSON.stringify(view)));
  const result = await edit();
  for (const view of await selectParentViews(db, { childIds }))
    if (!before.has(JSON.stringify(view))) signal([view.parentId], CHANGES.list(view.childId));
  return result;
}
