import { once } from "node:events";
import { io } from "socket.io-client";
import { findSession } from "../../../services/sessions";
import type { Label } from "../model/state";
import type { World } from "./world";

/** Sent through the server after its own signals, so when it arrives none is still on its way. */
const MARKER = "list:marker";

async function connect({ server, names }: World, user: Label) {
  const auth = { token: names.of(`${user}.token`) };
  const socket = io(server.serverUrl, {
    auth,
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  const connected = await new Promise((resolve) =>
    socket.on("connect", () => resolve(true)).on("connect_error", () => resolve(false)),
  );
  return connected ? socket : void socket.close();
}

const trafficOn = new WeakMap<object, { addressed: Set<string>; relays: Set<Promise<unknown>> }>();

/** The ids to which the server has sent anything or whose sessions it has closed, and its signals under way. */
function trafficOf({ server: { backend } }: World) {
  const { live, pool } = backend;
  if (!trafficOn.has(live)) {
    const [addressed, relays] = [new Set<string>(), new Set<Promise<unknown>>()];
    trafficOn.set(live, { addressed, relays });
    const { announce, closeSessions } = live;
    live.announce = (keysByUser) => (keysByUser.forEach((_, id) => addressed.add(id)), announce(keysByUser));
    live.closeSessions = (ids) => (ids.forEach((id) => addressed.add(id)), closeSessions(ids));

    const query = pool.query.bind(pool);
    pool.query = (...args) => {
      const result = query(...args);
      if (typeof args[0] === "string" && args[0].includes("pg_notify")) {
        relays.add(result);
        void Promise.allSettled([result]).then(() => relays.delete(result));
      }
      return result;
    };
  }
  return trafficOn.get(live)!;
}

/** Keys come sorted, and so by random ids. Any other order could say something, and is left as it is. */
function withKeysByLabel({ names }: World, [event, signal, ...rest]: any[]) {
  const isSorted = signal?.keys?.every((key, index, keys) => index === 0 || keys[index - 1] < key);
  const keys = isSorted && signal.keys.map((key) => names.blank(key)).sort();
  return JSON.stringify([event, keys ? { ...signal, keys } : signal, ...rest]);
}

/** Listens as the app does, keeping whole messages of any name, and connects again when it is cut off. */
export async function listenAs(world: World, user: Label) {
  const arrivals = new EventTarget();
  const messages: string[] = [];
  let markers = 0;

  const { addressed, relays } = trafficOf(world);
  let session: Awaited<ReturnType<typeof findSession>>;
  const ownIds = () => [world.names.of(user), session?.sessionId ?? ""];

  const open = async () => {
    session = await findSession(world.server.backend.db, world.names.of(`${user}.token`));
    return (await connect(world, user))
      ?.on("disconnect", () => {
        messages.push("the socket was closed");
        arrivals.dispatchEvent(new Event("caught up"));
      })
      .onAny((...message) => {
        const key = message[1]?.keys?.[0];
        if (key === `${MARKER} ${markers}`) arrivals.dispatchEvent(new Event("caught up"));
        else if (!key?.startsWith(MARKER)) messages.push(withKeysByLabel(world, message));
      });
  };
  let socket = await open();
  // A handed-over session is in no room but its own.
  const room = session?.childId ? session.sessionId : world.names.of(user);

  return {
    /**
     * The messages since the last call. Making sure of them is the dearest part of a step, so it is left out where
     * nothing was addressed to this user. A message that came some other way shows later, by `always` at the latest.
     */
    async heard(always = false) {
      if (!always && !ownIds().some((id) => addressed.has(id))) return messages.splice(0);
      // On PostgreSQL signals pass through the database, where the marker could overtake one.
      await Promise.all(relays);
      if (socket?.connected) {
        const caughtUp = once(arrivals, "caught up");
        world.server.backend.live.announce(new Map([[room, new Set([`${MARKER} ${++markers}`])]]));
        await caughtUp;
      }
      for (const id of ownIds()) addressed.delete(id);
      if (socket && !socket.connected) socket = await open();
      return messages.splice(0);
    },
    close: () => socket?.close(),
  };
}
