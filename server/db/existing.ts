import type { Log } from "../lib/log";
import { SetupError } from "../lib/setup-error";
import { holdsDatabase, refuseOthersFolder } from "./embedded/folder";
import { connectTo, type Database, type DatabaseLocation } from "./open";

const nothingAt = (place: string): SetupError =>
  new SetupError(`There is no Gift List database in ${place}.`);

/**
 * Lends the database as it is, and neither makes nor migrates one. Otherwise a mistyped setting would put an empty
 * backup in the place of a good one, or print a link that no server knows.
 */
export async function withExistingDatabase<Result>(
  location: DatabaseLocation,
  log: Log,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (location.kind === "embedded") {
    refuseOthersFolder(location.folder);
    if (!holdsDatabase(location.folder)) throw nothingAt(`${location.folder} (see DATA_DIR)`);
  }
  const connection = await connectTo(location, log);
  try {
    const ledger = await connection.pool.query(
      "select where to_regclass('drizzle.__drizzle_migrations') is not null",
    );
    if (!ledger.rowCount)
      throw nothingAt(
        location.kind === "embedded" ? location.folder : "the PostgreSQL that DATABASE_URL names",
      );
    return await work({ ...connection, kind: location.kind });
  } finally {
    await connection.close();
  }
}
