import type { ChangeKey } from "@shared/api";
import { MutationCache, QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { reportError } from "../device/crashReports";
import { failedWith } from "./failure";

export const appQueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      reportError(error);
      // What the viewer may no longer see must not stay readable as stale data.
      if (failedWith(error, "NOT_FOUND", "FORBIDDEN")) query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  mutationCache: new MutationCache({ onError: (error) => reportError(error) }),
  defaultOptions: {
    // "always": offline, a read fails at once and a write is refused. Neither waits in a queue.
    queries: {
      networkMode: "always",
      retry: false,
      staleTime: 30_000,
      gcTime: Infinity,
      refetchOnWindowFocus: "always",
      refetchOnReconnect: "always",
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

const createdAt = Date.now();

/** Nothing that counts as fresh was asked for longer ago than this. */
export const cacheAgeMs = (): number => Math.abs(Date.now() - createdAt);

/** Every query key starts with the name that the server's signals use for it. */
export const queryKeyOf = (key: ChangeKey): QueryKey =>
  key.startsWith("list:") ? ["lists", key.slice("list:".length)] : [key];

const waiting = new Set<ChangeKey>();
let holds = 0;
let wideChanges = 0;

/** Goes up whenever it may have changed whose lists the person can see. */
export const wideChangeCount = (): number => wideChanges;

/** Fetches again what is on screen, and marks the rest as stale. */
export function refetchChanged(keys: ChangeKey[]): void {
  keys.forEach((key) => waiting.add(key));
  if (holds > 0) return;
  if (waiting.has("lists")) wideChanges += 1;
  for (const key of waiting) {
    const queryKey = queryKeyOf(key);
    // A first load that is under way may predate the change, and invalidating alone would let it finish.
    void appQueryClient
      .cancelQueries({ queryKey })
      .then(() => appQueryClient.invalidateQueries({ queryKey }));
  }
  waiting.clear();
}

/** For when changes may have gone unsignalled. */
export function refetchEverything(): void {
  wideChanges += 1;
  // Invalidating restarts neither a first load nor a prefetch, and their replies may predate the changes.
  for (const query of appQueryClient.getQueryCache().findAll({ fetchStatus: "fetching" }))
    if (query.state.data === undefined || !query.isActive())
      query.promise
        ?.then(() => appQueryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }))
        .catch(() => undefined);
  void appQueryClient.invalidateQueries();
}

/** Puts refetches off until the returned function is called, so that none undoes an optimistic change. */
export function holdRefetches(): () => void {
  holds += 1;
  return () => {
    holds -= 1;
    refetchChanged([]);
  };
}
