import type { GroupOverview, MyClaim, GroupEvent } from "@shared/api";
import { upcomingEvents } from "@shared/occurrences";
import { focusManager, type FetchQueryOptions } from "@tanstack/react-query";
import pLimit from "p-limit";
import { useEffect } from "react";
import { useMe } from "@/context/session";
import { useIsOffline } from "@/lib/api/connectivity";
import { appQueryClient } from "@/lib/api/queryCache";
import { prepareOfflineStart } from "@/lib/device/offlineStart";
import { currentPreferences } from "@/lib/session/preferences";
import { useChildren } from "../resources/children";
import { useMyClaims } from "../resources/claims";
import { useGroupEvents } from "../resources/events";
import { groupQuery, useGroups } from "../resources/groups";
import { wishListQuery } from "../resources/lists";
import { peopleQuery } from "../resources/people";
import { localToday } from "../ui/useToday";

const MOST_GROUPS = 10;
const MOST_LISTS = 30;
const ROUND_EVERY_MS = 60_000;
/** However often something changes, it is fetched ahead at most once in this time. */
const REST_MS = 5 * 60_000;

interface Interests {
  claims: MyClaim[];
  /** The person's own list and their children's. */
  managedIds: string[];
  events: GroupEvent[];
  groups: GroupOverview[];
}

/** One request at a time, so that the screen's own are never kept waiting. */
const inTurn = pLimit(1);

function isDue<Data>({ queryKey }: FetchQueryOptions<Data>): boolean {
  const state = appQueryClient.getQueryState(queryKey);
  return !state?.data || (state.isInvalidated && Date.now() - state.dataUpdatedAt > REST_MS);
}

async function fetchAhead(interests: Interests, isWanted: () => boolean): Promise<void> {
  const { claims, managedIds, events, groups } = interests;
  const keep = async <Data>(query: FetchQueryOptions<Data>): Promise<Data | undefined> => {
    if (isWanted() && isDue(query)) await appQueryClient.prefetchQuery(query);
    return appQueryClient.getQueryData<Data>(query.queryKey);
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
  await keepLists(upcomingEvents(events, localToday()).flatMap(({ personId }) => personId ?? []));
  for (const { id } of groups.slice(0, MOST_GROUPS)) {
    const members = (await keep(groupQuery(id)))?.members ?? [];
    const people = members.flatMap((member) => [member, ...member.children]);
    await keepLists(people.filter(({ itemCount }) => itemCount > 0).map((person) => person.id));
  }
  await keep(peopleQuery);
}

/** Fetches what a giver will want in a shop with no signal, the people they have claims for first. */
export function usePrefetch(): void {
  const myId = useMe().id;
  const offline = useIsOffline();
  const claims = useMyClaims().data;
  const children = useChildren().data;
  const events = useGroupEvents().data;
  const groups = useGroups().data;

  useEffect(prepareOfflineStart, []);

  useEffect(() => {
    if (offline || !claims || !children || !events || !groups) return;
    const interests = { claims, managedIds: [myId, ...children.map(({ id }) => id)], events, groups };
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
  }, [myId, offline, claims, children, events, groups]);
}
