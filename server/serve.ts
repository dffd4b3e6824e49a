import { assembleApp } from "./app";
import type { Backend } from "./backend";
import type { Database } from "./db/open";
import { dbOn } from "./db/statement";
import { startUpkeep } from "./db/upkeep";
import { drain, listenOn } from "./lib/listener";
import { openLive } from "./lib/live";
import type { Log } from "./lib/log";
import { createMailer } from "./lib/mail";
import { mailChore } from "./mail/rounds";
import { removeAbandonedUploads, UPLOAD_LIFETIME_MS } from "./middleware/photo-upload";
import { findSession } from "./services/sessions";
import type { Settings } from "./settings";

export interface RunningServer {
  url: string;
  backend: Backend;
  /** Answers the requests under way, then closes the sockets and the database. */
  close: () => Promise<void>;
}

export async function serveOn(database: Database, settings: Settings, log: Log): Promise<RunningServer> {
  const { pool } = database;
  const db = dbOn(pool);
  const live = await openLive({
    identify: (token) => findSession(db, token),
    sharedPool: database.kind === "postgres" ? pool : undefined,
    log,
  });
  const { httpServer, url, answerWith } = await listenOn(settings.host, settings.port).catch(
    async (error: unknown) => {
      await live.close();
      await database.close();
      throw error;
    },
  );

  const backend: Backend = {
    pool,
    db,
    live,
    log,
    mailer: createMailer(settings, log),
    publicUrl: settings.publicUrl ?? url,
    signUp: settings.signUp,
    readLinks: settings.readLinks,
    rateLimitScale: settings.rateLimitScale,
    writePaddingMs: settings.writePaddingMs,
    storage: { full: false },
  };
  answerWith(assembleApp(backend, settings));
  // Socket.IO goes in front of the handlers that it finds, so it comes second.
  live.attach(httpServer);
  const mailing = mailChore(backend);
  const stopUpkeep = startUpkeep(database, log, [
    mailing,
    { name: "uploads", everyMs: UPLOAD_LIFETIME_MS, run: () => removeAbandonedUploads(settings.dataDir) },
  ]);

  return {
    url,
    backend,
    async close() {
      stopUpkeep();
      await Promise.all([drain(httpServer, live.close), mailing.settled()]);
      await database.close();
    },
  };
}
