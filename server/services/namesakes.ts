/** A teenager who signs up and joins the family must not find their old list with its claims on show. */
import { CHANGES, type NamesakeAnswer } from "@shared/api";
import { comparableFirstName } from "@shared/first-names";
import { and, eq, exists, ne, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { allOf, isAmong, NO_TABLE } from "../db/expressions";
import { childParents, memberships, namesakes, people } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { forbidden, found } from "../lib/http-error";
import { sendNotices } from "../notices";
import { hasGiftFor, requireListAccess } from "../visibility";
import { parentsOf } from "./parents";

/** The children of these groups for an account, and their accounts for a child. */
const selectCandidates = statement({ personId: "uuid", groupIds: "uuid[]" }, ({ personId, groupIds }) => {
  const newcomer = alias(people, "newcomer");
  return qb
    .selectDistinct({ id: people.id, type: people.type, name: people.name, newcomerName: newcomer.name })
    .from(memberships)
    .innerJoin(people, eq(people.id, memberships.personId))
    .innerJoin(newcomer, eq(newcomer.id, personId))
    .where(allOf(isAmong(memberships.groupId, groupIds), ne(people.type, newcomer.type)));
});

/** Gives no row for a parent, or for someone who gives to the child already: they need no asking. */
const selectIfInDoubt = statement({ userId: "uuid", childId: "uuid" }, ({ userId, childId }) => {
  const parenthood = qb
    .select({})
    .from(childParents)
    .where(allOf(eq(childParents.userId, userId), eq(childParents.childId, childId)));
  return qb
    .select({ one: sql`1`.mapWith(Number) })
    .from(NO_TABLE)
    .where(allOf(not(exists(parenthood)), not(hasGiftFor(userId, childId))));
});

/** Call when an account or a child comes into these groups. Nobody is asked twice about one child. */
export async function askNamesakes(
  { db, signal }: Change,
  personId: string,
  groupIds: string[],
): Promise<void> {
  for (const { id, type, name, newcomerName } of await selectCandidates(db, { personId, groupIds })) {
    const firstName = comparableFirstName(name);
    if (!firstName || firstName !== comparableFirstName(newcomerName)) continue;
    const pair = type === "child" ? { userId: personId, childId: id } : { userId: id, childId: personId };
    if ((await selectIfInDoubt(db, pair)).length === 0) continue;
    await db.insert(namesakes).values(pair).onConflictDoNothing();
    signal([pair.userId], CHANGES.membership);
  }
}

const isPair = (userId: string, childId: string): SQL | undefined =>
  and(eq(namesakes.userId, userId), eq(namesakes.childId, childId));

/** Undefined for someone who was never asked. */
export async function namesakeAnswer(
  db: Db,
  userId: string,
  childId: string,
): Promise<NamesakeAnswer | undefined> {
  const [row] = await db.select({ answer: namesakes.answer }).from(namesakes).where(isPair(userId, childId));
  return row?.answer;
}

async function askForHandOver(answering: Change, childId: string, parentIds: string[]): Promise<void> {
  const { name } = onlyRow(
    await answering.db.select({ name: people.name }).from(people).where(eq(people.id, childId)),
  );
  await sendNotices(
    answering,
    "child_has_account",
    parentIds.map((userId) => ({ userId, listOwnerId: childId, recipientName: name })),
  );
}

/** Someone answers once for themselves. Only a parent can overrule a yes, or the claims would be a tap away. */
export const answerNamesake = (
  caller: Caller,
  childId: string,
  userId: string,
  answer: "yes" | "no",
): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (answering) => {
    const { db, actorId, signal } = answering;
    await requireListAccess(db, actorId, childId);
    const parentIds = await parentsOf(db, childId);
    const isOverruling = parentIds.includes(actorId) && answer === "no";
    if (userId !== actorId && !isOverruling) throw forbidden("Only that person can answer this.");
    const earlier = found(await db.select().from(namesakes).where(isPair(userId, childId))).answer;
    if (earlier === answer) return;
    if (earlier !== "unanswered" && !isOverruling)
      throw forbidden("You have answered already. If that was a slip, ask a parent.");

    await db.update(namesakes).set({ answer }).where(isPair(userId, childId));
    if (answer === "yes") await askForHandOver(answering, childId, parentIds);
    signal([userId], CHANGES.membership);
    signal(parentIds, [...CHANGES.children, ...CHANGES.notices]);
  });
