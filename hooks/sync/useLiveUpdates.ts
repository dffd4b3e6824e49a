import { useEffect } from "react";
import { useIsOffline } from "@/lib/api/connectivity";
import { listenForChanges } from "@/lib/api/liveSocket";
import { activeAccount } from "@/lib/session/activeAccount";
import { useStoreValue } from "@/lib/utils/store";

/** Holds the socket open while the server can be reached. */
export function useLiveUpdates(): void {
  const token = useStoreValue(activeAccount)?.token;
  const offline = useIsOffline();
  useEffect(() => (token && !offline ? listenForChanges(token) : undefined), [token, offline]);
}
