import type { GroupEvent, MyClaim } from "@shared/api";
import { focusManager, type FetchQueryOptions, type Query } from "@tanstack/react-query";
import pLimit from "p-limit";
import { MOST_OFFLINE_LISTS, offlineListOwners } from "@/lib/api/offlineLists";
import { appQueryClient, wideChangeCount } from "@/lib/api/queryCache";
import { activeAccount } from "@/lib/session/activeAccount";
import { createThrottle } from "@/lib/utils/throttle";
import { childrenQuery } from "../resources/children";
import { groupQuery, groupsQuery } from "../resources/groups";
import { wishListQuery } from "../resources/lists";
import { peopleQuery } from "../resources/people";
import { localToday } from "../ui/useToday";

const MOST_GROUPS = 10;
/** Every claim changes the counts in rosters, which can be long. They wait this long, as does a failed fetch. */
const PAUSE_MS = 60_000;

/** What decides which lists come first. */
interface Interests {
  myId: string;
  claims: MyClaim[];
  events: GroupEvent[];
}

const cache = appQueryClient.getQueryCache();
/** One request at a time, so that the screen's own are never kept waiting. */
const inTurn = pLimit(1);

/** What no screen shows. A screen fetches its own queries again, and says when they are gone. */
const offScreen = (...queryKey: string[]): Query[] => cache.findAll({ queryKey, type: "inactive" });

/** Forgets the stale queries whose key has another id at `index` than those that the person can still see. */
function dropUnless(queries: Query[], index: number, visibleIds: string[]): void {
  const visible = new Set<unknown>(visibleIds);
  for (const query of queries)
    if (query.state.isInvalidated && !visible.has(query.queryKey[index])) cache.remove(query);
}

/** Lists that were opened by hand stay current too, up to a limit. Past it, a stale one is forgotten. */
function otherOpenedLists(wanted: string[]): string[] {
  const others = offScreen("lists")
    .filter(({ queryKey, state }) => state.data !== undefined && !wanted.includes(String(queryKey[1])))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const kept = [...new Set(others.map(({ queryKey }) => String(queryKey[1])))].slice(0, MOST_OFFLINE_LISTS);
  dropUnless(others, 1, kept);
  return kept;
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Gives a function that prefetches, again after each change, until its result is called. */
export function createPrefetcher(): (interests: Interests) => () => void {
  /** For each query, `wideChangeCount` when it was last fetched here. A wide change ends its pause. */
  const fetchedAt = new Map<string, number>();

  async function refresh<Data>(options: FetchQueryOptions<Data>, pauseMs: number): Promise<void> {
    const key = JSON.stringify(options.queryKey);
    const state = appQueryClient.getQueryState(options.queryKey);
    if (state?.data !== undefined && !state.isInvalidated) return;
    if (state && fetchedAt.get(key) === wideChangeCount()) {
      const hasFailed = state.status === "error";
      const age = Date.now() - (hasFailed ? state.errorUpdatedAt : state.dataUpdatedAt);
      if (Math.abs(age) < (hasFailed ? PAUSE_MS : pauseMs)) return;
    }
    fetchedAt.set(key, wideChangeCount());
    await appQueryClient.prefetchQuery(options);
  }

  async function round({ myId, claims, events }: Interests, isWanted: () => boolean): Promise<void> {
    const changesAtStart = wideChangeCount();
    // After a wide change, whom the person can see must be read again. That change starts another round.
    const current = async <Data>(
      options: FetchQueryOptions<Data>,
      pauseMs = 0,
    ): Promise<Data | undefined> => {
      if (!isWanted() || wideChangeCount() !== changesAtStart) return undefined;
      await refresh(options, pauseMs);
      return appQueryClient.getQueryData<Data>(options.queryKey);
    };
    const groups = await current(groupsQuery);
    const children = await current(childrenQuery);
    const people = await current(peopleQuery, PAUSE_MS);
    if (!groups || !children || !people) return;

    const managedIds = [myId, ...idsOf(children)];
    dropUnless(offScreen("lists"), 1, [...managedIds, ...idsOf(people)]);
    dropUnless(offScreen("groups", "one"), 2, idsOf(groups));

    const wanted = offlineListOwners({ managedIds, people, claims, events, today: localToday() });
    for (const ownerId of [...wanted, ...otherOpenedLists(wanted)]) await current(wishListQuery(ownerId));
    for (const { id } of groups.slice(0, MOST_GROUPS)) await current(groupQuery(id), PAUSE_MS);
  }

  return (interests) => {
    let running = true;
    const isWanted = (): boolean =>
      running && activeAccount.get()?.userId === interests.myId && focusManager.isFocused();
    const throttled = createThrottle<null>({
      start: () => void inTurn(() => round(interests, isWanted)),
      isUnderWay: () => inTurn.activeCount > 0,
    });
    const startRound = (): void => throttled(null);

    startRound();
    const timer = setInterval(startRound, PAUSE_MS);
    const stopWatchingCache = cache.subscribe(({ type }) => type === "updated" && startRound());
    const stopWatchingFocus = focusManager.subscribe(startRound);
    return () => {
      running = false;
      clearInterval(timer);
      stopWatchingCache();
      stopWatchingFocus();
    };
  };
}
