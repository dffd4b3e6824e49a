/** What the owner of a list reads. Nothing here touches claims, so not even its timing tells of one. */
import type { OwnerList, ReceivedReply } from "@shared/api";
import { desc, eq, isNotNull, not } from "drizzle-orm";
import { allOf, holds, NO_TABLE } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import { audienceOf, isInOtherGroups, isListedFor, managesList } from "./rules";
import { PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

const selectOwnerList = statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => {
  const wishes = qb
    .select({
      ...WISH_COLUMNS,
      groupIds: audienceOf(viewer, items),
      inOtherGroups: holds(isInOtherGroups(viewer, items)),
    })
    .from(items)
    .where(allOf(eq(items.ownerId, owner), isListedFor(viewer, items)))
    .orderBy(items.rank);
  return qb
    .select({ ...PERSON_COLUMNS, wishes: packedRows(wishes) })
    .from(people)
    .where(allOf(eq(people.id, owner), managesList(viewer, owner)));
});

export async function readOwnerList(db: Db, viewer: string, owner: string): Promise<OwnerList> {
  const person = found(await selectOwnerList(db, { viewer, owner }));
  // A child's groups may be the other parent's, which whoever lent the phone must not learn of.
  const isChild = person.type === "child" && viewer === owner;
  return {
    owner: personOf(person),
    items: person.wishes.map((row, position) =>
      Object.assign(wishOf(row, position), {
        groupIds: isChild ? null : row.groupIds,
        inOtherGroups: row.inOtherGroups || undefined,
      }),
    ),
  };
}

const selectReceived = statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => {
  const wishes = qb
    .select(WISH_COLUMNS)
    .from(items)
    .where(allOf(eq(items.ownerId, owner), not(items.isIdea), isNotNull(items.receivedAt)))
    .orderBy(desc(items.receivedAt), items.rank);
  return qb
    .select({ wishes: packedRows(wishes) })
    .from(NO_TABLE)
    .where(managesList(viewer, owner));
});

/** The most recently received first. */
export async function readReceived(db: Db, viewer: string, owner: string): Promise<ReceivedReply> {
  return { items: found(await selectReceived(db, { viewer, owner })).wishes.map(wishOf) };
}
