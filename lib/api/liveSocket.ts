import { CHANGES, type ChangeKey, type LiveMessages, type LiveQuestions } from "@shared/api";
import { focusManager } from "@tanstack/react-query";
import type { io as Connect, Socket } from "socket.io-client";
import { createThrottle } from "../utils/throttle";
import { cacheAgeMs, queryKeyOf, refetchChanged, refetchEverything, appQueryClient } from "./queryCache";
import { serverAddress } from "./serverAddress";
import { probeServer } from "./transport";

const RECONNECT_MS = 5000;
const ANSWER_MS = 2000;

/** Keeps the cache current until the result is called. */
export function listenForChanges(io: typeof Connect, token: string): () => void {
  const socket: Socket<LiveMessages, LiveQuestions> = io(serverAddress(), {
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
  // Signals sent while the socket was down are lost. At start-up there usually were none, and nothing is fetched twice.
  socket.once("connect", () => {
    socket.timeout(ANSWER_MS).emit("quietFor", (error, quietMs) => {
      if (error || quietMs <= cacheAgeMs()) refetchEverything();
    });
    socket.on("connect", refetchEverything);
  });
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
