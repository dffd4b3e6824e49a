import type { Server as HttpServer } from "node:http";
import type { ChangeKey, ErrorCode, LiveMessages, LiveQuestions } from "@shared/api";
import type { Pool } from "pg";
import { Server } from "socket.io";
import { relayThroughPostgres } from "./live-relay";
import type { Log } from "./log";

export interface Live {
  attach: (httpServer: HttpServer) => void;
  /** Sends each user one bare `changed` signal. */
  announce: (keysByUser: Map<string, Set<ChangeKey>>) => void;
  closeSessions: (sessionIds: string[]) => void;
  /** Closes the sockets, and then the HTTP server once its requests are answered. */
  close: () => Promise<void>;
}

interface LiveOptions {
  identify: (token: string) => Promise<{ userId: string; sessionId: string; childId?: string } | undefined>;
  /** Set on PostgreSQL, where other servers may hold some of the sockets. */
  sharedPool?: Pool;
  log: Log;
}

interface Listener {
  userId: string;
  isHandedOver: boolean;
}

const handshakeError = (code: ErrorCode): Error => new Error(code);

export async function openLive({ identify, sharedPool, log }: LiveOptions): Promise<Live> {
  const io = new Server<LiveQuestions, LiveMessages, Record<string, never>, Listener>({
    serveClient: false,
    maxHttpBufferSize: 4096,
  });
  const stopRelay = sharedPool && (await relayThroughPostgres(io, sharedPool, log));

  const startedAt = performance.now();
  const lastSignalAt = new Map<string, number>();

  function quietFor({ userId, isHandedOver }: Listener): number {
    // Other servers' signals do not pass through here, and a child must not learn when givers act.
    if (sharedPool || isHandedOver) return 0;
    return Math.floor(performance.now() - (lastSignalAt.get(userId) ?? startedAt));
  }

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== "string") return next(handshakeError("UNAUTHENTICATED"));
    identify(token).then(
      (session) => {
        if (!session) return next(handshakeError("UNAUTHENTICATED"));
        // Rooms are named by user id and by session id; both are random, so they cannot collide.
        // A handed-over session gets no signals: their timing would tell the child what givers do.
        void socket.join(session.childId ? session.sessionId : [session.userId, session.sessionId]);
        socket.data = { userId: session.userId, isHandedOver: Boolean(session.childId) };
        next();
      },
      () => next(handshakeError("UNAVAILABLE")),
    );
  });

  // A session that ended or was handed over during the handshake was closed before this socket could be found.
  io.on("connection", (socket) => {
    identify(socket.handshake.auth.token).then(
      (session) => {
        if (!session || session.userId !== socket.data.userId) socket.disconnect(true);
      },
      () => socket.conn.close(),
    );
    socket.on("quietFor", (answer) => {
      if (typeof answer === "function") answer(quietFor(socket.data));
    });
  });

  return {
    attach: (httpServer) => void io.attach(httpServer),
    announce(keysByUser) {
      const audiences = new Map<string, { keys: ChangeKey[]; userIds: string[] }>();
      for (const [userId, keySet] of keysByUser) {
        lastSignalAt.set(userId, performance.now());
        // Sorted, so that their order does not tell which step added which.
        const keys = [...keySet].sort();
        const audience = audiences.get(keys.join()) ?? { keys, userIds: [] };
        audience.userIds.push(userId);
        audiences.set(keys.join(), audience);
      }
      for (const { keys, userIds } of audiences.values()) io.to(userIds).emit("changed", { keys });
    },
    closeSessions(sessionIds) {
      // To Socket.IO, no rooms means everyone.
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
    async close() {
      stopRelay?.();
      await (io.httpServer ? io.close() : io.sockets.adapter.close());
    },
  };
}
