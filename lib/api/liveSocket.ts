import { CHANGES, type ChangeKey, type LiveMessages } from "@shared/api";
import { focusManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";
import { createThrottle } from "../utils/throttle";
import { queryKeyOf, refetchChanged, refetchEverything, appQueryClient } from "./queryCache";
import { serverAddress } from "./serverAddress";
import { probeServer } from "./transport";

const RECONNECT_MS = 5000;

/** Keeps the cache current until the result is called. */
export function listenForChanges(token: string): () => void {
  const socket: Socket<LiveMessages> = io(serverAddress(), {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect once the server has refused it. Reading the account shows if the session ended.
  const checkSession = (): void => {
    refetchChanged(CHANGES.me);
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_MS);
  };

  // Throttled, because each refetch cancels the one before: in a busy group none would finish.
  const refetchSoon = createThrottle<ChangeKey>({
    start: (key) => refetchChanged([key]),
    isUnderWay: (key) => appQueryClient.isFetching({ queryKey: queryKeyOf(key) }) > 0,
  });

  socket.on("changed", ({ keys }) => keys.forEach(refetchSoon));
  // Signals sent while the socket was down are lost.
  socket.on("connect", refetchEverything);
  socket.on("connect_error", () => {
    if (!socket.active) checkSession();
  });
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") checkSession();
    else if (reason !== "io client disconnect") void probeServer();
  });

  // Skips the rest of Socket.IO's back-off.
  const stopWatchingFocus = focusManager.subscribe((inFront) => {
    if (inFront && !socket.connected) socket.disconnect().connect();
  });

  return () => {
    stopWatchingFocus();
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
