/** Whose view a change touches, and so who is signalled. */
import { listKey, type ChangeKey } from "@shared/api";
import { sql } from "drizzle-orm";
import type { Change } from "../db/change";
import { prepared, type Db } from "../db/statement";
import {
  audienceOf,
  giversOf,
  isListedFor,
  managesList,
  onePerAudience,
  seesClaimer,
  sharedGroups,
  showsInGroup,
  viewersOf,
  watchersOf,
} from "./rules";

const item = sql`item`;
const watcher = sql`watcher.viewer_id`;

/** What a claim or an idea can change. */
export const claimKeys = (ownerId: string): ChangeKey[] => [listKey(ownerId), "groups", "people"];

/** What a wish can change. Everyone gets the same keys, so they say nothing about its claim. */
export const wishKeys = (ownerId: string): ChangeKey[] => [...claimKeys(ownerId), "activity", "notices"];

const selectItemWatchers = prepared(
  { itemIds: "uuid[]" },
  ({ itemIds }) => sql<{ id: string }>`
    select distinct ${watcher} as id from ${onePerAudience(sql`items where id = any(${itemIds})`)} item
    cross join lateral ${watchersOf(item)} watcher`,
);

export const watchersOfItems = async (db: Db, itemIds: string[]): Promise<string[]> =>
  (await selectItemWatchers(db, { itemIds })).map(({ id }) => id);

const selectListViewers = prepared(
  { owner: "uuid" },
  ({ owner }) => sql<{ id: string }>`select viewer_id as id from ${viewersOf(owner)} watcher`,
);

export const viewersOfList = async (db: Db, owner: string): Promise<string[]> =>
  (await selectListViewers(db, { owner })).map(({ id }) => id);

const selectNameReaders = prepared({ claimer: "uuid" }, ({ claimer }) => {
  const claimedAlike = sql`items where id = any(claim.item_ids)`;
  return sql<{ id: string; ownerId: string }>`
    select distinct reader.id, item.owner_id as "ownerId"
    from (
      select claimer_id, owner_id, anonymous, array_agg(item_id) as item_ids from claims
      where claimer_id = ${claimer} group by claimer_id, owner_id, anonymous) claim
    cross join lateral ${onePerAudience(claimedAlike)} item cross join lateral unnest(${giversOf(item)}) reader (id)
    where ${seesClaimer(sql`reader.id`, sql`claim`)}`;
});

/** Signals those who read the actor's name on a claim, whatever their group. */
export async function signalClaimerRenamed({ db, actorId, signal }: Change): Promise<void> {
  for (const { id, ownerId } of await selectNameReaders(db, { claimer: actorId }))
    signal([id], [listKey(ownerId)]);
}

/** Viewers who see the same, with a digest of what they see. */
interface View {
  viewerIds: string[];
  seen: string | null;
}

export type Views = () => Promise<View[]>;

const selectOrderViews = prepared(
  { owner: "uuid" },
  ({ owner }) => sql<View>`
    select alike.ids as "viewerIds", (
      select md5(string_agg(item.id::text, '' order by item.rank)) from items item
      where item.owner_id = ${owner} and ${isListedFor(sql`alike.ids[1]`, item)}) as seen
    from (
      select array_agg(${watcher}) as ids from ${viewersOf(owner)} watcher
      group by ${managesList(watcher, owner)}, ${sharedGroups(watcher, owner)}) alike`,
);

/** The order in which each viewer finds a list. */
export const orderViews =
  (db: Db, owner: string): Views =>
  () =>
    selectOrderViews(db, { owner });

const selectAudienceViews = prepared({ itemId: "uuid" }, ({ itemId }) => {
  const owner = sql`item.owner_id`;
  return sql<View>`
    select array[${watcher}] as "viewerIds", concat(
      array(select id from unnest(${sharedGroups(watcher, owner)}) shared (id) where ${showsInGroup(sql`shared.id`, item)}),
      case when ${managesList(watcher, owner)} then ${audienceOf(watcher, item)} end) as seen
    from items item cross join lateral ${watchersOf(item)} watcher where item.id = ${itemId}`;
});

/** In which of their own groups each viewer finds a wish. */
export const audienceViews =
  (db: Db, itemId: string): Views =>
  () =>
    selectAudienceViews(db, { itemId });

/** Makes an edit that may be invisible to some viewers, and gives those who can tell. */
export async function whoNotices(views: Views, edit: () => Promise<unknown>): Promise<string[]> {
  const look = async (): Promise<Map<string, string | null>> =>
    new Map((await views()).flatMap(({ viewerIds, seen }) => viewerIds.map((id) => [id, seen] as const)));
  const before = await look();
  await edit();
  const after = await look();
  return [...new Set([...before.keys(), ...after.keys()])].filter((id) => before.get(id) !== after.get(id));
}
