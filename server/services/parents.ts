import { LIMITS } from "@shared/limits";
import { eq, inArray } from "drizzle-orm";
import { childParents } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { forbidden, limitReached } from "../lib/http-error";
import { requireListAccess } from "../visibility";

export async function childrenOf(db: Db, userId: string): Promise<string[]> {
  const links = await db
    .select()
    .from(childParents)
    .where(eq(childParents.userId, userId))
    .orderBy(childParents.seq);
  return links.map(({ childId }) => childId);
}

const selectParents = statement({ childId: "uuid" }, ({ childId }) =>
  qb
    .select({ userId: childParents.userId })
    .from(childParents)
    .where(eq(childParents.childId, childId))
    .orderBy(childParents.seq),
);

/** Longest-standing first. */
export const parentsOf = async (db: Db, childId: string): Promise<string[]> =>
  (await selectParents(db, { childId })).map(({ userId }) => userId);

/** The parents of a child, or all who have a child with a user. */
export async function coParentsOf(db: Db, personId: string): Promise<string[]> {
  const childIds = [personId, ...(await childrenOf(db, personId))];
  const parents = await db
    .selectDistinct({ id: childParents.userId })
    .from(childParents)
    .where(inArray(childParents.childId, childIds));
  return parents.map(({ id }) => id);
}

/** Gives the child's parents, of whom the user must be one. */
export async function requireParent(db: Db, userId: string, childId: string): Promise<string[]> {
  await requireListAccess(db, userId, childId);
  const parentIds = await parentsOf(db, childId);
  if (!parentIds.includes(userId)) throw forbidden("Only a child's parent can do that.");
  return parentIds;
}

export async function makeParent(db: Db, userId: string, childId: string): Promise<void> {
  if ((await childrenOf(db, userId)).length >= LIMITS.childrenPerParent) {
    throw limitReached("A parent", LIMITS.childrenPerParent, "children");
  }
  await db.insert(childParents).values({ childId, userId });
}
