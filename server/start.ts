import { locateDatabase, openDatabase, type DatabaseLocation } from "./db/open";
import { createLog, type Log } from "./lib/log";
import type { RunningServer } from "./serve";
import type { Settings } from "./settings";

export async function startServer(
  settings: Settings,
  location: DatabaseLocation = locateDatabase(settings),
  log: Log = createLog(settings.logLevel),
): Promise<RunningServer> {
  // Each takes about half a second, and the embedded database starts in a thread of its own.
  const [database, { serveOn }] = await Promise.all([openDatabase(location, log), import("./serve")]);
  return serveOn(database, settings, log);
}
