import { useEffect } from "react";
import { activeAccount } from "@/lib/activeAccount";
import { useCell } from "@/lib/cell";
import { useIsOffline } from "@/lib/connectivity";
import { listenForChanges } from "@/lib/liveSocket";

/** Holds the socket open while the server can be reached. */
export function useLiveUpdates(): void {
  const token = useCell(activeAccount)?.token;
  const offline = useIsOffline();
  useEffect(() => (token && !offline ? listenForChanges(token) : undefined), [token, offline]);
}
