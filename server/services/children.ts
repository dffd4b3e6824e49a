import { CHANGES, type Child, type ChildInput } from "@shared/api";
import { and, eq, ne, exists, gt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change, type Change } from "../db/change";
import { coalesce, when, holds } from "../db/expressions";
import { packedRows } from "../db/packed";
import { birthdays, childParents, children, people, childLinks, namesakes } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { avatarUrlOf, seesList, sharedGroups, viewersOfList } from "../visibility";
import { BIRTHDAY_FIELDS, saveBirthday, showBirthdays } from "./birthdays";
import { setChildGroups } from "./child-groups";
import { makeParent, requireParent } from "./parents";
import { erasePeople, prepareToErase } from "./person-deletion";
import { signalPersonChanged } from "./profile";

const selectChildren = statement({ viewer: "uuid", only: "uuid?" }, ({ viewer, only }) => {
  const link = alias(childParents, "link");
  const parent = alias(people, "parent");
  const parents = qb
    .select({
      id: parent.id,
      type: parent.type,
      name: parent.name,
      avatarUrl: when(seesList(viewer, parent.id), avatarUrlOf(parent)),
    })
    .from(link)
    .innerJoin(parent, eq(parent.id, link.userId))
    .where(eq(link.childId, children.id))
    .orderBy(link.seq);
  const asker = alias(people, "asker");
  const askers = qb
    .select({ id: asker.id, type: asker.type, name: asker.name, avatarUrl: avatarUrlOf(asker) })
    .from(namesakes)
    .innerJoin(asker, eq(asker.id, namesakes.userId))
    .where(and(eq(namesakes.childId, children.id), eq(namesakes.answer, "yes"), seesList(viewer, asker.id)))
    .orderBy(namesakes.seq);
  const openLinks = qb
    .select({})
    .from(childLinks)
    .where(and(eq(childLinks.childId, children.id), gt(childLinks.expiresAt, sql`now()`)));
  return qb
    .select({
      id: children.id,
      name: people.name,
      ...BIRTHDAY_FIELDS,
      parents: packedRows(parents),
      askedForBy: packedRows(askers),
      hasOpenLinks: holds(exists(openLinks)),
      groupIds: sharedGroups(viewer, children.id),
    })
    .from(childParents)
    .innerJoin(children, eq(children.id, childParents.childId))
    .innerJoin(people, eq(people.id, children.id))
    .leftJoin(birthdays, eq(birthdays.personId, children.id))
    .where(and(eq(childParents.userId, viewer), eq(children.id, coalesce(only, children.id))))
    .orderBy(children.seq);
});

export const readChildren = async (db: Db, viewer: string, only: string | null = null): Promise<Child[]> =>
  (await selectChildren(db, { viewer, only })).map((child) => ({
    ...child,
    parentIds: child.parents.map(({ id }) => id),
  }));

export const addChild = (caller: Caller, { name, groupIds, ...birthday }: ChildInput): Promise<Child> =>
  change(caller, ALL_VISIBILITY, async (addition) => {
    const { db, actorId } = addition;
    const { id } = onlyRow(
      await db.insert(people).values({ type: "child", name }).returning({ id: people.id }),
    );
    await db.insert(children).values({ id });
    await saveBirthday(addition, id, birthday);
    await makeParent(db, actorId, id);
    await setChildGroups(addition, id, groupIds);
    return onlyRow(await readChildren(db, actorId, id));
  });

export const editChild = (
  caller: Caller,
  id: string,
  { name, groupIds, birthday, shareBirthday }: Partial<ChildInput>,
): Promise<Child> =>
  change(caller, ALL_VISIBILITY, async (edit) => {
    const { db, actorId } = edit;
    const parentIds = await requireParent(db, actorId, id);
    // Groups first: whoever can no longer see the child must not learn the new name or birthday.
    if (groupIds) await setChildGroups(edit, id, groupIds);
    if (name !== undefined) {
      const renamed = await db
        .update(people)
        .set({ name })
        .where(and(eq(people.id, id), ne(people.name, name)));
      if (renamed.rowCount) await signalPersonChanged(edit, id);
      await showBirthdays(edit, [id]);
    }
    if (birthday !== undefined || shareBirthday !== undefined) {
      await saveBirthday(edit, id, { birthday, shareBirthday });
      edit.signal(parentIds, CHANGES.children);
    }
    return onlyRow(await readChildren(db, actorId, id));
  });

export async function eraseChild(removal: Change, id: string): Promise<void> {
  removal.signal(await viewersOfList(removal.db, id), CHANGES.membership);
  await prepareToErase(removal, [id]);
  await erasePeople(removal.db, [id]);
}

export const deleteChild = (caller: Caller, id: string): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (removal) => {
    await requireParent(removal.db, removal.actorId, id);
    await eraseChild(removal, id);
  });
