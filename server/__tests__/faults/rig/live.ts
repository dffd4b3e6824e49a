import type { TestContext } from "node:test";
import type { ChangeKey } from "@shared/api";
import { io } from "socket.io-client";

export interface Listening {
  keys: ChangeKey[];
  isConnected(): boolean;
}

/** Opens a socket that does not reconnect, and collects the keys that it is told to fetch again. */
export async function listen(t: TestContext, serverUrl: string, token: string): Promise<Listening> {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  t.after(() => void socket.close());
  const keys: ChangeKey[] = [];
  socket.on("changed", (signal: { keys: ChangeKey[] }) => keys.push(...signal.keys));
  await new Promise<void>((connected, failed) =>
    socket.once("connect", connected).once("connect_error", failed),
  );
  return { keys, isConnected: () => socket.connected };
}
