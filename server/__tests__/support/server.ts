import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before } from "node:test";
import { io } from "socket.io-client";
import { Actor } from "@/scripts/lib/actor";
import { createLog } from "../../lib/log";
import { readSettings } from "../../settings";
import { startServer } from "../../start";
import { freshDatabase } from "./database";

/** The real server on a database of its own. `variables` are settings, by their names in the environment. */
export async function startTestServer(variables: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "gift-list-test-"));
  const { location, drop } = await freshDatabase();
  const logLines: string[] = [];
  const log = createLog("debug", {
    write: (line) => {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  });
  const settings = readSettings({
    PORT: "0",
    DATA_DIR: dataDir,
    READ_LINKS: "loopback",
    RATE_LIMIT_SCALE: "1000",
    WRITE_PADDING_MS: "0",
    ...variables,
  });
  const { url, backend, close } = await startServer(settings, location, log);
  const sockets: { close(): unknown }[] = [];

  return {
    /** Also makes the server itself a sender who is not signed in. */
    serverUrl: url,
    backend,
    logLines,
    outbox: join(dataDir, "outbox"),

    /** New accounts with these names. */
    people: <Names extends string[]>(...names: Names) =>
      Promise.all(names.map((name) => Actor.signUp(url, name))) as Promise<{ [Index in keyof Names]: Actor }>,

    /** Opens a socket. `heard()` gives the keys of each signal since the last call, with none still on its way. */
    async listen(who: { id: string; token: string }) {
      const socket = io(url, { auth: { token: who.token }, transports: ["websocket"], reconnection: false });
      sockets.push(socket);
      await new Promise((resolve, reject) =>
        socket.on("connect", () => resolve(null)).on("connect_error", reject),
      );
      const signals: string[][] = [];
      const marker = `list:${randomUUID()}` as const;
      let markerArrived = () => {};
      socket.on("changed", ({ keys }) => (keys[0] === marker ? markerArrived() : signals.push(keys)));

      const heard = async () => {
        const arrived = new Promise<void>((resolve) => (markerArrived = resolve));
        // On PostgreSQL a signal is relayed before it is sent, so the marker waits for the pool to be idle.
        while (backend.pool.totalCount - backend.pool.idleCount > (location.kind === "postgres" ? 1 : 0)) {
          await new Promise((resolve) => setTimeout(resolve, 1));
        }
        backend.live.announce(new Map([[who.id, new Set([marker])]]));
        await arrived;
        return signals.splice(0);
      };
      return { socket, heard };
    },

    async close() {
      for (const socket of sockets) socket.close();
      await close();
      await drop();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the tests of the enclosing file or suite. Its fields are there once they run. */
export function useTestServer(variables: Record<string, string> = {}): TestServer {
  const server = {} as TestServer;
  before(async () => void Object.assign(server, await startTestServer(variables)));
  after(() => server.close());
  return server;
}
