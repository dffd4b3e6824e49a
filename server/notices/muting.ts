import { eq, notExists, type SQL, type SQLWrapper } from "drizzle-orm";
import { allOf } from "../db/expressions";
import { mutedGroups } from "../db/schema";
import { qb } from "../db/statement";

/** Whether a member gets the notices of a group's feed. */
export const listensTo = (userId: SQLWrapper, groupId: SQLWrapper): SQL =>
  notExists(
    qb
      .select({})
      .from(mutedGroups)
      .where(allOf(eq(mutedGroups.userId, userId), eq(mutedGroups.groupId, groupId))),
  );
