import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Pool } from "pg";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";

export interface ThrowawayServer {
  url: string;
  /** The folder that its mail is written to. */
  outbox: string;
  close(): Promise<void>;
}

/** The real server on a database in memory. It reads no settings but the ones given. */
export async function startThrowawayServer(
  variables: Record<string, string | undefined> = {},
): Promise<ThrowawayServer & { pool: Pool }> {
  const dataDir = await mkdtemp(join(tmpdir(), "gift-list-"));
  const settings = readSettings({
    PORT: "0",
    LOG_LEVEL: "error",
    READ_LINKS: "loopback",
    RATE_LIMIT_SCALE: "1000",
    WRITE_PADDING_MS: "0",
    ...variables,
    DATA_DIR: dataDir,
  });
  const server = await startServer(settings, { kind: "memory" });
  return {
    url: server.url,
    pool: server.backend.pool,
    outbox: join(dataDir, "outbox"),
    close: async () => {
      await server.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
