/**
 * One process at a time can open the embedded database, so a command asks the running server instead. They speak HTTP
 * over a socket in the database's folder, which only its owner and root can open.
 */
import { once } from "node:events";
import { existsSync } from "node:fs";
import { chmod, mkdtemp, rm, symlink } from "node:fs/promises";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import type { DatabaseLocation } from "../db/open";
import { asSetupError } from "../db/problem";
import type { Log } from "../lib/log";
import { SetupError } from "../lib/setup-error";

const SOCKET = "control.sock";
/** macOS's limit, and Linux's is four more. Node cuts a longer path short, which would put the socket elsewhere. */
const LONGEST_SOCKET_PATH = 103;
/** A backup that nobody reads keeps deleted photos from being erased. */
const IDLE_MS = 600_000;

type Task = "backup" | "sign-in-link";
export type TaskHandlers = Record<Task, (input: string, reply: ServerResponse) => Promise<void>>;

async function withSocketPath<Result>(
  folder: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (Buffer.byteLength(join(folder, SOCKET)) <= LONGEST_SOCKET_PATH) return use(join(folder, SOCKET));
  const shortcut = await mkdtemp(join(tmpdir(), "gift-list-"));
  try {
    await symlink(folder, join(shortcut, "to"));
    return await use(join(shortcut, "to", SOCKET));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

/** For the holder of the folder's lock, to whom a socket that is there is a dead server's. Returns what closes it. */
export async function openControlSocket(
  folder: string,
  handlers: TaskHandlers,
  log: Log,
): Promise<() => void> {
  const server = createServer(async (asked, reply) => {
    try {
      await handlers[asked.url?.slice(1) as Task](await text(asked), reply);
    } catch (error) {
      log.warn({ error, task: asked.url }, "a command was not carried out");
      if (reply.headersSent) reply.destroy();
      else reply.writeHead(500).end();
    }
  }).setTimeout(IDLE_MS);
  try {
    await rm(join(folder, SOCKET), { force: true });
    await withSocketPath(folder, (path) => once(server.listen(path), "listening"));
    await chmod(join(folder, SOCKET), 0o600);
  } catch (error) {
    server.close();
    log.warn({ error }, "DATA_DIR cannot hold a socket, so backup and sign-in-link need the server stopped");
  }
  return () => server.close().closeAllConnections();
}

/** The reply of the server that has the embedded database open, or nothing if none has. */
export async function askRunningServer(
  location: DatabaseLocation,
  task: Task,
  input = "",
): Promise<IncomingMessage | undefined> {
  if (location.kind !== "embedded" || !existsSync(join(location.folder, SOCKET))) return undefined;
  try {
    const socket = await withSocketPath(location.folder, async (path) => {
      const connecting = connect(path);
      await once(connecting, "connect");
      return connecting;
    });
    const asked = request({ method: "POST", path: `/${task}`, createConnection: () => socket }).end(input);
    // A later failure shows in the reply.
    const [reply] = (await once(
      asked.on("error", () => {}),
      "response",
    )) as [IncomingMessage];
    if (reply.statusCode === 200) return reply;
    throw new SetupError("The running server could not do that. Its log says why.");
  } catch (error) {
    const isLeftByCrash = (error as NodeJS.ErrnoException).code === "ECONNREFUSED";
    if (isLeftByCrash) return undefined;
    throw asSetupError(error, `Cannot reach the server that uses ${location.folder}`);
  }
}
