import type { Child, ChildInput } from "@shared/api";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change } from "../db/change";
import { jsonList } from "../db/json";
import { children, people } from "../db/schema";
import { onlyRow, prepared, type Db } from "../db/statement";
import { avatarUrlOf, seesList, sharedGroups, tellClaimers, viewersOfList } from "../visibility";
import { setChildGroups } from "./child-groups";
import { makeParent, requireParent } from "./parents";
import { signalPersonChanged } from "./profile";
import { erasePeople, ROSTER_KEYS } from "./rosters";

const selectChildren = prepared(
  { viewer: "uuid", only: "uuid" },
  ({ viewer, only }) => sql<Child>`
    select child.id, person.name, child.birthday::text,
      array(select user_id from child_parents where child_id = child.id order by seq) as "parentIds",
      ${jsonList(sql`
        select parent.id, parent.type, parent.name,
          case when ${seesList(viewer, sql`parent.id`)} then ${avatarUrlOf(sql`parent`)} end as "avatarUrl"
        from child_parents link join people parent on parent.id = link.user_id
        where link.child_id = child.id order by link.seq`)} as parents,
      ${sharedGroups(viewer, sql`child.id`)} as "groupIds"
    from child_parents own join children child on child.id = own.child_id join people person on person.id = child.id
    where own.user_id = ${viewer} and child.id = coalesce(${only}, child.id) order by child.seq`,
);

export const readChildren = (db: Db, viewer: string, only: string | null = null): Promise<Child[]> =>
  selectChildren(db, { viewer, only });

export const addChild = (caller: Caller, { name, birthday, groupIds }: ChildInput): Promise<Child> =>
  change(caller, ALL_VISIBILITY, async (addition) => {
    const { db, actorId } = addition;
    const { id } = onlyRow(
      await db.insert(people).values({ type: "child", name }).returning({ id: people.id }),
    );
    await db.insert(children).values({ id, birthday });
    await makeParent(db, actorId, id);
    await setChildGroups(addition, id, groupIds);
    return onlyRow(await readChildren(db, actorId, id));
  });

export const editChild = (
  caller: Caller,
  id: string,
  { name, birthday, groupIds }: Partial<ChildInput>,
): Promise<Child> =>
  change(caller, ALL_VISIBILITY, async (edit) => {
    const { db, actorId } = edit;
    const parentIds = await requireParent(db, actorId, id);
    // Groups first: whoever loses sight keeps the name as it was.
    if (groupIds) await setChildGroups(edit, id, groupIds);
    if (name !== undefined) {
      const renamed = await db
        .update(people)
        .set({ name })
        .where(and(eq(people.id, id), ne(people.name, name)));
      if (renamed.rowCount) await signalPersonChanged(edit, id);
    }
    if (birthday !== undefined) {
      await db.update(children).set({ birthday }).where(eq(children.id, id));
      edit.signal(parentIds, ["children"]);
    }
    return onlyRow(await readChildren(db, actorId, id));
  });

export const deleteChild = (caller: Caller, id: string): Promise<void> =>
  change(caller, ALL_VISIBILITY, async (removal) => {
    await requireParent(removal.db, removal.actorId, id);
    removal.signal(await viewersOfList(removal.db, id), ROSTER_KEYS);
    await tellClaimers(removal, "claimed_item_removed", { ownerIds: [id] });
    await erasePeople(removal.db, [id]);
  });
