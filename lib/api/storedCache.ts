import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import type { AccountStorage } from "../session/accountStorage";
import { appQueryClient } from "./queryCache";

type StoredQuery = PersistedClient["clientState"]["queries"][number];

/** Change this when a reply's shape changes in a way that an old copy would break a screen. */
const SHAPE_VERSION = "6";
/** Android cannot read back an entry above 2 MB. */
const BUDGET_BYTES = 1_800_000;
/** What is kept first when not everything fits. Nothing else is stored. */
const KEPT: unknown[] = ["me", "claims", "events", "children", "lists", "groups", "people", "notices"];

/** The overview of groups is the first screen, so it goes ahead of lists and of each group's members. */
const rankOf = ({ queryKey: [name, part] }: StoredQuery): number =>
  part === "overview" ? 0 : KEPT.indexOf(name);

const byImportance = (a: StoredQuery, b: StoredQuery): number =>
  rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** A refetch that failed leaves good data behind, so the data is stored without the failure. */
const asStale = ({ state, ...rest }: StoredQuery): StoredQuery => ({
  ...rest,
  promise: undefined,
  state: { ...state, status: "success", error: null, fetchFailureReason: null, isInvalidated: true },
});

function serializeWithinBudget(stored: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = BUDGET_BYTES;
  const queries = stored.clientState.queries
    .map(asStale)
    .sort(byImportance)
    .filter((query) => {
      const bytes = encoder.encode(JSON.stringify(query)).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

/** Fills the cache from an account's storage and keeps that copy current, until the result is called. */
export async function keepCacheIn(storage: AccountStorage): Promise<() => void> {
  const options = {
    queryClient: appQueryClient,
    buster: SHAPE_VERSION,
    persister: createAsyncStoragePersister({ storage, key: "cache", serialize: serializeWithinBudget }),
  };
  // An unreadable copy is discarded, and the server has everything that it held.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => state.data !== undefined && KEPT.includes(queryKey[0]),
      shouldDehydrateMutation: () => false,
    },
  });
}
