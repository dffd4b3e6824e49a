import { useEffect } from "react";
import { activeAccount } from "@/lib/activeAccount";
import { useCell } from "@/lib/cell";
import { useIsOffline } from "@/lib/connectivity";
import { preloadScreens } from "@/lib/preloadScreens";

/** Holds the socket open while someone is signed in and the server can be reached. */
export function useLiveUpdates(): void {
  const token = useCell(activeAccount)?.token;
  const offline = useIsOffline();

  useEffect(() => {
    if (!token || offline) return;
    preloadScreens();
    const listening = startListening(token);
    return () => void listening.then((stop) => stop?.());
  }, [token, offline]);
}

/** If the download fails, screens still refetch after their own writes and on returning to the front. */
const startListening = (token: string): Promise<(() => void) | undefined> =>
  import("@/lib/liveSocket").then(({ listenForChanges }) => listenForChanges(token)).catch(() => undefined);
