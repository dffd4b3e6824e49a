import type { ChangeKey, LiveMessages } from "@shared/api";
import { focusManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";
import { createThrottle } from "../utils/throttle";
import { queryKeyOf, refetchChanged, refetchEverything, appQueryClient } from "./queryCache";
import { serverAddress } from "./serverAddress";
import { probeServer } from "./transport";

const REDIAL_MS = 5000;

/** Keeps the cache current until the result is called. */
export function listenForChanges(token: string): () => void {
  const socket: Socket<LiveMessages> = io(serverAddress(), {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
  });
  let redial: ReturnType<typeof setTimeout> | undefined;

  // The server turned us away, and Socket.IO will not try again. If the session has ended, a request says so.
  const checkSession = (): void => {
    refetchChanged(["me"]);
    clearTimeout(redial);
    redial = setTimeout(() => socket.connect(), REDIAL_MS);
  };

  // Each refetch cancels the one before, so in a busy group none would finish.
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
    clearTimeout(redial);
    socket.disconnect();
  };
}
