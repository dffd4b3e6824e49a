import { assembleApp } from "./app";
import type { Backend } from "./backend";
import { locateDatabase, openDatabase, type DatabaseLocation } from "./db/open";
import { dbOn } from "./db/statement";
import { startUpkeep } from "./db/upkeep";
import { drain, listenOn } from "./lib/listener";
import { openLive } from "./lib/live";
import { createLog, type Log } from "./lib/log";
import { createMailer } from "./lib/mail";
import { findSession } from "./services/sessions";
import type { Settings } from "./settings";

export interface RunningServer {
  url: string;
  backend: Backend;
  /** Answers the requests under way, then closes the sockets and the database. */
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  location: DatabaseLocation = locateDatabase(settings),
  log: Log = createLog(settings.logLevel),
): Promise<RunningServer> {
  const database = await openDatabase(location, log);
  const { httpServer, url } = await listenOn(settings.host, settings.port).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });

  const { pool } = database;
  const db = dbOn(pool);
  const live = openLive({
    identify: (token) => findSession(db, token),
    sharedPool: database.kind === "postgres" ? pool : undefined,
    log,
  });
  const backend: Backend = {
    pool,
    db,
    live,
    log,
    mailer: createMailer(settings, log),
    publicUrl: settings.publicUrl ?? url,
    storage: { full: false },
  };
  // Socket.IO goes in front of the handlers that it finds, so it comes second.
  live.attach(httpServer.on("request", assembleApp(backend, settings)));
  const stopUpkeep = startUpkeep(database, log);

  return {
    url,
    backend,
    async close() {
      stopUpkeep();
      await drain(httpServer, live.close);
      await database.close();
    },
  };
}
