import { after } from "node:test";
import type { DatabaseLocation } from "@/server/db/open";
import { freshDatabase } from "../../support/database";

// Dropped when the file ends, by which time every server on them has stopped.
const drops: (() => Promise<void>)[] = [];
after(() => Promise.all(drops.map((drop) => drop())));

/** A database without tables, on whichever engine this run of the tests is for. */
export async function blankDatabase(): Promise<DatabaseLocation> {
  const { location, drop } = await freshDatabase();
  drops.push(drop);
  return location;
}

export async function blankPostgres(): Promise<string> {
  const location = await blankDatabase();
  if (location.kind !== "postgres") throw new Error("This test needs TEST_DATABASE_URL.");
  return location.url;
}
