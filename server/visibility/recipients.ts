/** Whom a member gives to. Only that member's own replies may use these. */
import { eq, exists, not, type Column, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { allOf, anyOf, idArray, when } from "../db/expressions";
import { memberships, recipients } from "../db/schema";
import { qb } from "../db/statement";
import type { Id } from "./rules";

/** The giver's row of `memberships`, or an alias of it. */
type OwnMembership = Record<"groupId" | "personId" | "givesToAll", Column>;

const listed = alias(memberships, "recipient");

const isChosenBy = (own: OwnMembership): SQL =>
  allOf(eq(recipients.groupId, own.groupId), eq(recipients.giverId, own.personId));

/** For another person in that group. */
export const givesTo = (own: OwnMembership, person: Id): SQL =>
  anyOf(
    own.givesToAll,
    exists(
      qb
        .select({})
        .from(recipients)
        .where(allOf(isChosenBy(own), eq(recipients.personId, person))),
    ),
  );

export function giveToIds(own: OwnMembership): SQL<string[] | null> {
  const chosen = qb
    .select({ id: recipients.personId })
    .from(recipients)
    .innerJoin(
      listed,
      allOf(eq(listed.groupId, recipients.groupId), eq(listed.personId, recipients.personId)),
    )
    .where(isChosenBy(own))
    .orderBy(listed.seq);
  return when(not(own.givesToAll), idArray(chosen));
}
