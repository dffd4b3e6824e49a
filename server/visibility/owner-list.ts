/** What the owner of a list reads. Nothing here touches claims, so not even its timing tells of one. */
import type { OwnerList, ReceivedReply } from "@shared/api";
import { and, desc, eq, isNotNull, not, ne, sql } from "drizzle-orm";
import { allOf, holds, NO_TABLE } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people, namesakes } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import {
  audienceOf,
  isInGroup,
  isInOtherGroups,
  isListedFor,
  managesList,
  picksOf,
  showsInGroup,
  type Id,
  seesList,
} from "./rules";
import { PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

function ownerListQuery(viewer: Id, owner: Id, group?: Id) {
  const wishes = qb
    .select({
      ...WISH_COLUMNS,
      groupIds: audienceOf(viewer, items),
      alsoGroupIds: picksOf(owner, items),
      inOtherGroups: holds(isInOtherGroups(viewer, items)),
    })
    .from(items)
    .where(
      and(
        eq(items.ownerId, owner),
        isListedFor(viewer, items, sql`true`),
        group && showsInGroup(group, items),
      ),
    )
    .orderBy(items.rank);
  const bothInGroup = group && allOf(isInGroup(viewer, group), isInGroup(owner, group));
  return qb
    .select({ ...PERSON_COLUMNS, about: people.about, wishes: packedRows(wishes) })
    .from(people)
    .where(and(eq(people.id, owner), managesList(viewer, owner), bothInGroup));
}

const selectOwnerList = statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) =>
  ownerListQuery(viewer, owner),
);

const selectListInGroup = statement(
  { viewer: "uuid", owner: "uuid", group: "uuid" },
  ({ viewer, owner, group }) => ownerListQuery(viewer, owner, group),
);

function ownerListOf(viewer: string, rows: Awaited<ReturnType<typeof selectOwnerList>>): OwnerList {
  const person = found(rows);
  // A child's `about` is a parent's word to the givers. Their groups may be the other parent's, which whoever
  // lent the phone must not learn of.
  const isChild = person.type === "child" && viewer === person.personId;
  return {
    owner: personOf(person),
    about: isChild ? null : person.about,
    items: person.wishes.map((row, position) =>
      Object.assign(wishOf(row, position), {
        groupIds: isChild ? null : row.groupIds,
        alsoGroupIds: row.alsoGroupIds?.length ? row.alsoGroupIds : undefined,
        inOtherGroups: row.inOtherGroups || undefined,
      }),
    ),
  };
}

export const readOwnerList = async (db: Db, viewer: string, owner: string): Promise<OwnerList> =>
  ownerListOf(viewer, await selectOwnerList(db, { viewer, owner }));

/** Only the wishes that show in one group. */
export const readListInGroup = async (
  db: Db,
  viewer: string,
  owner: string,
  group: string,
): Promise<OwnerList> => ownerListOf(viewer, await selectListInGroup(db, { viewer, owner, group }));

const selectAsNamesake = statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => {
  const saidYes = eq(namesakes.answer, "yes");
  const wishes = qb
    .select(WISH_COLUMNS)
    .from(items)
    .where(allOf(saidYes, eq(items.ownerId, owner), isListedFor(viewer, items)))
    .orderBy(items.rank);
  return qb
    .select({ ...PERSON_COLUMNS, saidYes: holds(saidYes), wishes: packedRows(wishes) })
    .from(namesakes)
    .innerJoin(people, eq(people.id, namesakes.childId))
    .where(
      allOf(
        eq(namesakes.userId, viewer),
        eq(namesakes.childId, owner),
        ne(namesakes.answer, "no"),
        seesList(viewer, owner),
      ),
    );
});

/** The list of a child who may be the viewer. It is empty until they have answered. */
export async function readNamesakeList(db: Db, viewer: string, owner: string): Promise<OwnerList> {
  const child = found(await selectAsNamesake(db, { viewer, owner }));
  return {
    owner: personOf(child),
    about: null,
    items: child.wishes.map((row, position) => Object.assign(wishOf(row, position), { groupIds: null })),
    namesake: child.saidYes ? "yes" : "unanswered",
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
