import { join } from "node:path";
import type { Log } from "../lib/log";
import type { Settings } from "../settings";
import { connectToFolder, connectToMemory } from "./embedded/connect";
import { migrateToLatest } from "./migrate";
import type { Connection } from "./pool";
import { connectToPostgres, REQUEST_DEADLINES } from "./postgres";
import { asSetupError } from "./problem";

export type DatabaseLocation =
  { kind: "postgres"; url: string } | { kind: "embedded"; folder: string } | { kind: "memory" };

export interface Database extends Connection {
  kind: DatabaseLocation["kind"];
}

export const locateDatabase = ({ databaseUrl, dataDir }: Settings): DatabaseLocation =>
  databaseUrl
    ? { kind: "postgres", url: databaseUrl }
    : { kind: "embedded", folder: join(dataDir, "database") };

/** Connects to the database as it is, without migrating it. */
export function connectTo(location: DatabaseLocation, log: Log): Promise<Connection> {
  if (location.kind === "postgres") return connectToPostgres(location.url, log);
  return location.kind === "embedded" ? connectToFolder(location.folder, log) : connectToMemory(log);
}

/** Opens the database for requests, after bringing it up to this release. */
export async function openDatabase(location: DatabaseLocation, log: Log): Promise<Database> {
  const connection = await connectTo(location, log);
  try {
    await migrateToLatest(connection.pool);
  } catch (error) {
    await connection.close();
    throw asSetupError(error, "Cannot bring the database up to this release");
  }
  if (location.kind !== "postgres") return { ...connection, kind: location.kind };
  await connection.close();
  return { ...(await connectToPostgres(location.url, log, REQUEST_DEADLINES)), kind: location.kind };
}
