import type { Log } from "../lib/log";
import { SetupProblem } from "../settings";
import type { DatabaseLocation } from "./open";

export async function writeBackup(_location: DatabaseLocation, _file: string, _log: Log): Promise<void> {
  throw new SetupProblem("Backups are not written yet.");
}

export async function restoreBackup(_location: DatabaseLocation, _file: string, _log: Log): Promise<void> {
  throw new SetupProblem("Backups are not read yet.");
}
