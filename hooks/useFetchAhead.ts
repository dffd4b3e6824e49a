import type { GroupOverview, MyClaim, Occasion } from "@shared/api";
import { upcomingOccasions } from "@shared/occurrences";
import { focusManager, type FetchQueryOptions } from "@tanstack/react-query";
import pLimit from "p-limit";
import { useEffect } from "react";
import { useMe } from "@/context/session";
import { useIsOffline } from "@/lib/connectivity";
import { prepareOfflineStart } from "@/lib/offlineStart";
import { currentPreferences } from "@/lib/preferences";
import { serverCache } from "@/lib/queryCache";
import { useChildren } from "./children";
import { useMyClaims } from "./claims";
import { useOccasions } from "./events";
import { groupQuery, useGroups } from "./groups";
import { wishListQuery } from "./lists";
import { peopleQuery } from "./people";
import { localToday } from "./useToday";

const MOST_GROUPS = 10;
const MOST_LISTS = 30;
const ROUND_EVERY_MS = 60_000;
/** However often something changes, it is fetched ahead at most once in this time. */
const REST_MS = 5 * 60_000;

interface Interests {
  claims: MyClaim[];
  /** The person's own list and their children's. */
  managedIds: string[];
  occasions: Occasion[];
  groups: GroupOverview[];
}

/** One request at a time, so that the screen's own are never kept waiting. */
const inTurn = pLimit(1);

function isDue<Data>({ queryKey }: FetchQueryOptions<Data>): boolean {
  const state = serverCache.getQueryState(queryKey);
  return !state?.data || (state.isInvalidated && Date.now() - state.dataUpdatedAt > REST_MS);
}

async function fetchAhead(interests: Interests, isWanted: () => boolean): Promise<void> {
  const { claims, managedIds, occasions, groups } = interests;
  const keep = async <Data>(query: FetchQueryOptions<Data>): Promise<Data | undefined> => {
    if (isWanted() && isDue(query)) await serverCache.prefetchQuery(query);
    return serverCache.getQueryData<Data>(query.queryKey);
  };
  const keptOwners = new Set<string>();
  const keepLists = async (ownerIds: string[]): Promise<void> => {
    for (const ownerId of ownerIds) {
      if (keptOwners.size === MOST_LISTS) return;
      if (keptOwners.has(ownerId)) continue;
      keptOwners.add(ownerId);
      const hidden =
        managedIds.includes(ownerId) && currentPreferences().surprisesHiddenFor?.includes(ownerId);
      await keep(wishListQuery(ownerId, hidden ? "owner" : "default"));
    }
  };

  await keepLists(
    claims.filter(({ inSight, given }) => inSight && !given).map(({ recipient }) => recipient.id),
  );
  await keepLists(managedIds);
  await keepLists(upcomingOccasions(occasions, localToday()).flatMap(({ personId }) => personId ?? []));
  for (const { id } of groups.slice(0, MOST_GROUPS)) {
    const members = (await keep(groupQuery(id)))?.members ?? [];
    const people = members.flatMap((member) => [member, ...member.children]);
    await keepLists(people.filter(({ itemCount }) => itemCount > 0).map((person) => person.id));
  }
  await keep(peopleQuery);
}

/** Fetches what a giver will want in a shop with no signal, the people they have claims for first. */
export function useFetchAhead(): void {
  const myId = useMe().id;
  const offline = useIsOffline();
  const claims = useMyClaims().data;
  const children = useChildren().data;
  const occasions = useOccasions().data;
  const groups = useGroups().data;

  useEffect(prepareOfflineStart, []);

  useEffect(() => {
    if (offline || !claims || !children || !occasions || !groups) return;
    const interests = { claims, managedIds: [myId, ...children.map(({ id }) => id)], occasions, groups };
    let current = true;
    const startRound = (): void =>
      void inTurn(() => fetchAhead(interests, () => current && focusManager.isFocused()));

    startRound();
    const timer = setInterval(startRound, ROUND_EVERY_MS);
    const stopWatchingFocus = focusManager.subscribe(startRound);
    return () => {
      current = false;
      clearInterval(timer);
      stopWatchingFocus();
    };
  }, [myId, offline, claims, children, occasions, groups]);
}
