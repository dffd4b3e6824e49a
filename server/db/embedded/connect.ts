import type { Log } from "../../lib/log";
import { createPool, type Connection } from "../pool";
import { asSetupError } from "../problem";
import { Engine } from "./engine";
import { clusterIn, lockFolder } from "./folder";
import { EngineSocket } from "./socket";

async function startEngine(cluster: string | null, log: Log): Promise<Connection> {
  const engine = new Engine({ cluster }, log);
  await engine.running();
  const pool = createPool(log, {
    stream: () => new EngineSocket(() => engine.running()),
    // Enough to keep the engine busy while replies are being sent.
    max: 8,
    idleTimeoutMillis: 0,
    // Given here, so that the PG* variables of the user's shell have no say.
    user: "postgres",
    host: "embedded",
    ssl: false,
  });
  return { pool, close: () => pool.end().finally(() => engine.close()) };
}

export const connectToMemory = (log: Log): Promise<Connection> => startEngine(null, log);

export async function connectToFolder(folder: string, log: Log): Promise<Connection> {
  let unlock: (() => void) | undefined;
  try {
    unlock = await lockFolder(folder);
    const { pool, close } = await startEngine(await clusterIn(folder), log);
    return { pool, close: () => close().finally(unlock) };
  } catch (error) {
    unlock?.();
    throw asSetupError(error, `Cannot open the database in ${folder} (see DATA_DIR)`);
  }
}
