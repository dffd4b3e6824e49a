/** What each viewer finds of a list before and after a change of audience, so that only those affected are signalled. */
import { eq, ne, sql, type SQL } from "drizzle-orm";
import { AS_IDS, AS_TEXT } from "../db/decoders";
import { allOf, expression, idArray, idTable, isAmong, NO_TABLE, when } from "../db/expressions";
import { items, memberships } from "../db/schema";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import {
  audienceOf,
  isInOtherGroups,
  isOpenWish,
  managesList,
  onePerAudience,
  sharedGroups,
  showsInGroup,
  watchersOf,
} from "./rules";
import type { Views } from "./watchers";

const asText = (value: SQL): SQL<string> => expression(value, AS_TEXT);

const selectRepresentatives = statement({ itemIds: "uuid[]" }, ({ itemIds }) =>
  qb.select({ ids: onePerAudience(itemIds) }).from(NO_TABLE),
);

const selectAudienceViews = statement({ itemIds: "uuid[]" }, ({ itemIds }) => {
  const watcher = idTable(watchersOf(items), "watcher");
  const group = idTable(sharedGroups(watcher.id, items.ownerId), "shared_group");
  const shownIn = idArray(qb.select({ id: group.id }).from(group.table).where(showsInGroup(group.id, items)));
  const audience = when(managesList(watcher.id, items.ownerId), audienceOf(watcher.id, items));
  const elsewhere = when(managesList(watcher.id, items.ownerId), isInOtherGroups(watcher.id, items));
  return qb
    .select({
      viewerIds: expression(sql`array[${watcher.id}]`, AS_IDS),
      seen: asText(
        sql`md5(string_agg(concat(${items.id}, ${shownIn}, ${audience}, ${elsewhere}), '' order by ${items.id}))`,
      ),
    })
    .from(items)
    .crossJoin(watcher.table)
    .where(isAmong(items.id, itemIds))
    .groupBy(watcher.id);
});

/** In which of their own groups each viewer finds these wishes, which are about to get one audience. */
export async function audienceViews(db: Db, itemIds: string[]): Promise<Views> {
  const { ids } = onlyRow(await selectRepresentatives(db, { itemIds }));
  return () => selectAudienceViews(db, { itemIds: ids });
}

const selectGroupViews = statement({ group: "uuid", owner: "uuid" }, ({ group, owner }) => {
  const members = qb
    .select({ id: memberships.personId })
    .from(memberships)
    .where(allOf(eq(memberships.groupId, group), ne(memberships.role, "child")));
  const shown = qb
    .select({ id: items.id })
    .from(items)
    .where(allOf(eq(items.ownerId, owner), isOpenWish(items), showsInGroup(group, items)))
    .orderBy(items.rank);
  return qb
    .select({ viewerIds: idArray(members), seen: asText(sql`md5(${idArray(shown)}::text)`) })
    .from(NO_TABLE);
});

/** Which of the owner's wishes one group finds. */
export const groupViews =
  (db: Db, group: string, owner: string): Views =>
  () =>
    selectGroupViews(db, { group, owner });
