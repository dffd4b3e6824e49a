import { useEffect, useState } from "react";
import { useMe } from "@/context/session";
import { useIsOffline } from "@/lib/api/connectivity";
import { prepareOfflineStart } from "@/lib/device/offlineStart";
import { useMyClaims } from "../resources/claims";
import { useGroupEvents } from "../resources/events";
import { createPrefetcher } from "./prefetcher";

/** Keeps what a giver will want in a shop with no signal on the device, and current. */
export function usePrefetch(): void {
  const myId = useMe().id;
  const offline = useIsOffline();
  const claims = useMyClaims().data;
  const events = useGroupEvents().data;
  const [startPrefetching] = useState(createPrefetcher);

  useEffect(prepareOfflineStart, []);

  useEffect(() => {
    if (!offline && claims && events) return startPrefetching({ myId, claims, events });
  }, [startPrefetching, myId, offline, claims, events]);
}
