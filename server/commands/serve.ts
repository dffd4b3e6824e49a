import { join } from "node:path";
import { dailyBackupFolder } from "../db/backup/daily-folder";
import { locateDatabase, type DatabaseLocation } from "../db/open";
import type { Settings } from "../settings";
import { startServer } from "../start";

function announce(url: string, location: DatabaseLocation, settings: Settings): void {
  console.log(`Gift List is ready at ${url}`);
  console.log(`Data: ${location.kind === "embedded" ? location.folder : "the PostgreSQL of DATABASE_URL"}`);
  if (settings.dailyBackups > 0)
    console.log(`Backups: daily, the last ${settings.dailyBackups} in ${dailyBackupFolder(settings)}`);
  if (!settings.smtpUrl) console.log(`Mail: not sent, but written to ${join(settings.dataDir, "outbox")}`);
  if (!settings.publicUrl && ["0.0.0.0", "::"].includes(settings.host))
    console.log("Links: invitations and mail point to localhost. Set PUBLIC_URL for other devices.");
}

export async function serve(settings: Settings): Promise<void> {
  const location = locateDatabase(settings);
  const { url, backend, close } = await startServer(settings, location);
  // Ctrl+C under npm arrives twice, from the terminal and from npm, so the listeners stay on.
  const stopAsked = new Promise((asked) => process.on("SIGINT", asked).on("SIGTERM", asked));

  const { startOperatorTasks } = await import("./operator-tasks");
  const stopTasks = await startOperatorTasks(backend, settings);
  announce(url, location, settings);

  await stopAsked;
  stopTasks();
  await close();
}
