import { useEffect } from "react";
import { useIsOffline } from "@/lib/api/connectivity";
import { listenForChanges } from "@/lib/api/liveSocket";
import { activeAccount } from "@/lib/session/activeAccount";
import { useStoreValue } from "@/lib/utils/store";
import { useDownload } from "../ui/useDownload";

const downloadSocketIo = (): Promise<typeof import("@/lib/api/socketClient")> =>
  import("@/lib/api/socketClient");

/** Holds the socket open while the server can be reached. */
export function useLiveUpdates(): void {
  const io = useDownload("socket.io", downloadSocketIo)?.io;
  const token = useStoreValue(activeAccount)?.token;
  const offline = useIsOffline();
  useEffect(() => (io && token && !offline ? listenForChanges(io, token) : undefined), [io, token, offline]);
}
