import { createScratchDatabase } from "@/scripts/lib/scratch-database";
import type { DatabaseLocation } from "../../db/open";

const adminUrl = process.env.TEST_DATABASE_URL;

/** An empty database: on the PostgreSQL of TEST_DATABASE_URL when that is set, and otherwise in memory. */
export async function freshDatabase(): Promise<{ location: DatabaseLocation; drop: () => Promise<void> }> {
  if (!adminUrl) return { location: { kind: "memory" }, drop: async () => {} };
  const { url, drop } = await createScratchDatabase(adminUrl);
  return { location: { kind: "postgres", url }, drop };
}
