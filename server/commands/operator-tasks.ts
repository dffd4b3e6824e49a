import { pipeline } from "node:stream/promises";
import type { Backend } from "../backend";
import { startDailyBackups, streamBackup } from "../db/backup";
import { locateDatabase } from "../db/open";
import type { Settings } from "../settings";
import { openControlSocket, type TaskHandlers } from "./control-socket";
import { issueSignInLink } from "./sign-in-link";

/** What a throwaway server goes without: daily backups, and a way in for commands. Returns what stops them. */
export async function startOperatorTasks(backend: Backend, settings: Settings): Promise<() => void> {
  const location = locateDatabase(settings);
  const database = { pool: backend.pool, kind: location.kind };
  const tasks: TaskHandlers = {
    backup: (_input, reply) => streamBackup(database, (bytes) => pipeline(bytes, reply)),
    "sign-in-link": async (email, reply) => void reply.end(await issueSignInLink(backend, email)),
  };
  const closeSocket =
    location.kind === "embedded" ? await openControlSocket(location.folder, tasks, backend.log) : undefined;
  const stopBackups = startDailyBackups(database, settings, backend.log);
  return () => {
    stopBackups();
    closeSocket?.();
  };
}
