import { locateDatabase, openDatabase, type DatabaseLocation } from "./db/open";
import { createLog, type Log } from "./lib/log";
import type { RunningServer } from "./serve";
import type { Settings } from "./settings";

export async function startServer(
  settings: Settings,
  location: DatabaseLocation = locateDatabase(settings),
  log: Log = createLog(settings.logLevel),
): Promise<RunningServer> {
  const loading = import("./serve");
  // The embedded database starts meanwhile, in its own thread. A connection to PostgreSQL is made on this one, and
  // on a slow machine would time out while the code loads.
  if (location.kind === "postgres") await loading;
  const [database, { serveOn }] = await Promise.all([openDatabase(location, log), loading]);
  return serveOn(database, settings, log);
}
