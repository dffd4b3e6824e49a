import type { Log } from "../lib/log";
import type { Database } from "./open";

const EVERY_MS = 60_000;

/** Starts the database's recurring chores, and returns a function that stops them. */
export function startUpkeep({ pool }: Database, log: Log): () => void {
  const timer = setInterval(() => {
    pool
      .query("delete from sessions where expires_at < now()")
      .catch((error: unknown) => log.warn({ error }, "database upkeep failed"));
  }, EVERY_MS).unref();
  return () => clearInterval(timer);
}
