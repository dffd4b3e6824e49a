import { useEffect, useState } from "react";
import { useMe } from "@/context/session";
import { useIsOffline } from "@/lib/api/connectivity";
import { prepareOfflineStart } from "@/lib/device/offlineStart";
import { useChildren } from "../resources/children";
import { useMyClaims } from "../resources/claims";
import { useGroupEvents } from "../resources/events";
import { useGroups } from "../resources/groups";
import { createPrefetcher } from "./prefetcher";

/** Keeps what a giver will want in a shop with no signal on the device, and current. */
export function usePrefetch(): void {
  const myId = useMe().id;
  const offline = useIsOffline();
  const claims = useMyClaims().data;
  const children = useChildren().data;
  const events = useGroupEvents().data;
  const groups = useGroups().data;
  const [startPrefetching] = useState(createPrefetcher);

  useEffect(prepareOfflineStart, []);

  useEffect(() => {
    if (offline || !claims || !children || !events || !groups) return;
    return startPrefetching({ claims, managedIds: [myId, ...children.map(({ id }) => id)], events, groups });
  }, [startPrefetching, myId, offline, claims, children, events, groups]);
}
