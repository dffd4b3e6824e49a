import type { DatabaseLocation } from "@/server/db/open";
import { freshDatabase } from "../../support/database";
import { afterAllFiles } from "../../support/teardown";

/** A database without tables, on whichever engine this run of the tests is for. */
export async function blankDatabase(): Promise<DatabaseLocation> {
  const { location, drop } = await freshDatabase();
  // By then every server on it has stopped.
  afterAllFiles(drop);
  return location;
}

export async function blankPostgres(): Promise<string> {
  const location = await blankDatabase();
  if (location.kind !== "postgres") throw new Error("This test needs TEST_DATABASE_URL.");
  return location.url;
}
