import { resolve } from "node:path";
import { restoreBackup, saveBackup, writeBackup } from "../db/backup";
import { refuseOthersFolder } from "../db/embedded/folder";
import { locateDatabase } from "../db/open";
import { createLog } from "../lib/log";
import type { Settings } from "../settings";
import { askRunningServer } from "./control-socket";

export async function backUp(settings: Settings, path: string): Promise<void> {
  const [location, file] = [locateDatabase(settings), resolve(path)];
  const reply = await askRunningServer(location, "backup");
  if (reply)
    await saveBackup(file, (save) =>
      save(reply).catch((error: NodeJS.ErrnoException) => {
        throw error.code === "ECONNRESET" ? new Error("the server stopped or failed half-way") : error;
      }),
    );
  else await writeBackup(location, file, createLog(settings.logLevel));
  console.log(`Backed up to ${file}`);
}

export async function restore(settings: Settings, path: string): Promise<void> {
  const [location, file] = [locateDatabase(settings), resolve(path)];
  if (location.kind === "embedded") refuseOthersFolder(location.folder);
  await restoreBackup(location, file, createLog(settings.logLevel));
  console.log(`Restored from ${file}`);
}
