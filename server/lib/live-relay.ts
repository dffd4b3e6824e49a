import { EventEmitter, once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient, QueryResult } from "pg";
import type { Server } from "socket.io";
import type { Log } from "./log";

/** What a server tells the others when one of its signals may not have reached them. */
const SIGNALS_LOST = "signals-lost";
const RETRY_MS = 2000;

/**
 * Passes signals between the servers on one PostgreSQL, and gives a function that stops retrying. A signal that is
 * lost cannot be replayed, so the sockets that may have missed one are dropped. Their clients reconnect, which checks
 * their sessions again, and fetch everything afresh.
 */
export async function relayThroughPostgres(io: Server, pool: Pool, log: Log): Promise<() => void> {
  const listener = new EventEmitter();
  let retry: NodeJS.Timeout | undefined;

  /** The adapter borrows one connection to LISTEN on, and another whenever that one ends. */
  async function lendListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter never returns a lost connection, which would leave the pool one smaller after each outage.
    return client.once("drain", () => listener.emit("listening")).once("end", () => client.release(true));
  }

  const dropSockets = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());

  /** Failures are caught here because the adapter's `errorHandler` misses those of long signals. */
  const query = (text: string, values?: unknown[]): Promise<QueryResult> =>
    pool.query(text, values).catch((error: unknown) => {
      log.warn({ error }, "A signal was not relayed");
      retry ??= setTimeout(() => {
        retry = undefined;
        dropSockets();
        // If this fails too, it comes back here.
        io.serverSideEmit(SIGNALS_LOST);
      }, RETRY_MS).unref();
      throw error;
    });

  io.adapter(createAdapter({ connect: lendListener, query } as Pool));
  // Until its LISTEN is answered the adapter misses signals, and if closed it keeps the connection for ever.
  await once(listener, "listening");
  listener.on("listening", dropSockets);
  io.on(SIGNALS_LOST, dropSockets);
  return () => clearTimeout(retry);
}
