/** Whose view a change touches, and so who is signalled. */
import { CHANGES } from "@shared/api";
import { eq, exists, ne, not, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Change } from "../db/change";
import { AS_IDS, AS_TEXT } from "../db/decoders";
import { allOf, expression, holds, idArray, idTable, isAmong, NO_TABLE } from "../db/expressions";
import { items } from "../db/schema";
import { shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import {
  giversOf,
  isListedFor,
  managesList,
  onePerAudience,
  seesGiverName,
  sharedGroups,
  viewersOf,
  watchersOf,
} from "./rules";

const watcher = idTable(watchersOf(items), "watcher");

const selectItemWatchers = statement({ itemIds: "uuid[]" }, ({ itemIds }) =>
  qb
    .selectDistinct({ id: watcher.id })
    .from(items)
    .crossJoin(watcher.table)
    .where(isAmong(items.id, onePerAudience(itemIds))),
);

export const watchersOfItems = async (db: Db, itemIds: string[]): Promise<string[]> =>
  (await selectItemWatchers(db, { itemIds })).map(({ id }) => id);

const selectListViewers = statement({ owner: "uuid" }, ({ owner }) =>
  qb.select({ ids: viewersOf(owner) }).from(NO_TABLE),
);

export const viewersOfList = async (db: Db, owner: string): Promise<string[]> =>
  onlyRow(await selectListViewers(db, { owner })).ids;

const selectNameReaders = statement({ claimer: "uuid" }, ({ claimer }) => {
  const isTheirs = eq(shares.giverId, claimer);
  const claimed = (only: SQLWrapper): SQL<string[]> =>
    idArray(qb.select({ id: shares.itemId }).from(shares).where(allOf(isTheirs, only)));
  const named = onePerAudience(claimed(not(shares.anonymous)));
  const anonymous = onePerAudience(claimed(shares.anonymous));
  const other = alias(shares, "other");
  // Who reads the name on a joint gift also depends on who its givers are.
  const joint = claimed(
    exists(
      qb
        .select({})
        .from(other)
        .where(allOf(eq(other.itemId, shares.itemId), ne(other.giverId, claimer))),
    ),
  );
  const giver = idTable(giversOf(items), "giver");
  const fellow = alias(shares, "fellow");
  const alsoGives = qb
    .select({})
    .from(fellow)
    .where(allOf(eq(fellow.itemId, items.id), eq(fellow.giverId, giver.id)));
  return qb
    .selectDistinct({ id: giver.id, ownerId: items.ownerId, givesToo: holds(exists(alsoGives)) })
    .from(items)
    .innerJoin(shares, allOf(eq(shares.itemId, items.id), isTheirs))
    .crossJoin(giver.table)
    .where(
      allOf(isAmong(items.id, sql`${named} || ${anonymous} || ${joint}`), seesGiverName(giver.id, shares)),
    );
});

/** Signals those who read the actor's name on a claim, whatever their group. */
export async function signalClaimerRenamed({ db, actorId, signal }: Change): Promise<void> {
  for (const { id, ownerId, givesToo } of await selectNameReaders(db, { claimer: actorId }))
    signal([id], [...CHANGES.list(ownerId), ...(givesToo ? CHANGES.myClaims : [])]);
}

/** Viewers who see the same, with a digest of what they see. */
interface View {
  viewerIds: string[];
  seen: string;
}

export type Views = () => Promise<View[]>;

const selectAlikeViewers = statement({ owner: "uuid" }, ({ owner }) => {
  const viewer = idTable(viewersOf(owner), "viewer");
  return qb
    .select({ viewerIds: expression(sql`array_agg(${viewer.id})`, AS_IDS) })
    .from(viewer.table)
    .groupBy(managesList(viewer.id, owner), sharedGroups(viewer.id, owner));
});

const selectOrders = statement({ owner: "uuid", viewerIds: "uuid[]" }, ({ owner, viewerIds }) => {
  const viewer = idTable(expression(viewerIds, AS_IDS), "viewer");
  const order = idArray(
    qb
      .select({ id: items.id })
      .from(items)
      .where(allOf(eq(items.ownerId, owner), isListedFor(viewer.id, items)))
      .orderBy(items.rank),
  );
  return qb.select({ id: viewer.id, seen: expression(sql`md5(${order}::text)`, AS_TEXT) }).from(viewer.table);
});

/** The order in which each viewer finds a list. */
export async function orderViews(db: Db, owner: string): Promise<Views> {
  // Viewers with the same rights and groups see the same wishes, so the first stands for them all.
  const alike = await selectAlikeViewers(db, { owner });
  const standsFor = new Map(alike.map(({ viewerIds }) => [onlyRow(viewerIds), viewerIds]));
  return async () =>
    (await selectOrders(db, { owner, viewerIds: [...standsFor.keys()] })).map(({ id, seen }) => ({
      viewerIds: standsFor.get(id) ?? [],
      seen,
    }));
}

/** Makes an edit that may be invisible to some viewers, and gives those whose view it changed. */
export async function viewersAffectedBy(views: Views, edit: () => Promise<unknown>): Promise<string[]> {
  const look = async (): Promise<Map<string, string>> =>
    new Map((await views()).flatMap(({ viewerIds, seen }) => viewerIds.map((id) => [id, seen] as const)));
  const before = await look();
  await edit();
  const after = await look();
  return [...new Set([...before.keys(), ...after.keys()])].filter((id) => before.get(id) !== after.get(id));
}
