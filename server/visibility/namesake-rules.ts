/** An account with a child's first name may be that child. Until it says no, it is no giver of that list. */
import { eq, ne, not, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { allOf, idArray, isAmong } from "../db/expressions";
import { namesakes } from "../db/schema";
import { qb } from "../db/statement";

const namesake = alias(namesakes, "rule_namesake");

/** As an array, so that a query about one person looks once, however many of its rows ask. */
const inDoubt = (wanted: "userId" | "childId", which: SQL): SQL<string[]> =>
  idArray(
    qb
      .select({ id: namesake[wanted] })
      .from(namesake)
      .where(allOf(which, ne(namesake.answer, "no"))),
  );

/** For someone who sees the list: whether they may learn of its claims and ideas. */
export const isGiverTo = (viewer: SQLWrapper, owner: SQLWrapper): SQL =>
  allOf(ne(viewer, owner), not(isAmong(owner, inDoubt("childId", eq(namesake.userId, viewer)))));

/** The same from the list's side: its owner, and the accounts that may be that child. */
export const surprisedBy = (owner: SQLWrapper): SQL =>
  sql`(${owner} || ${inDoubt("userId", eq(namesake.childId, owner))})`;
