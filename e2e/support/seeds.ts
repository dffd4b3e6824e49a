// What a test can have done inside the server's process, where the API is too slow or has no way.
import type { Pool } from "pg";
import { SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import { dbOn } from "@/server/db/statement";
import { hashPassword } from "@/server/lib/secrets";
import { createAccount } from "@/server/services/accounts";
import { createSession } from "@/server/services/sessions";

export { addClubs, addCrowd, addNumberedWishes, ageClaim } from "@/server/__tests__/support/crowd";

/** Hashing is slow on purpose, so everyone shares one hash. */
const sampleHash = hashPassword(SAMPLE_PASSWORD);

/** Gives the session's token. */
export const addSession = (pool: Pool, userId: string): Promise<string> => createSession(dbOn(pool), userId);

export async function addAccount(pool: Pool, email: string): Promise<{ id: string; token: string }> {
  const { id } = await createAccount(dbOn(pool), email, await sampleHash);
  return { id, token: await addSession(pool, id) };
}

/** Needs `movableClock`. The clock runs on from that moment. */
export const moveClockTo = async (_: Pool, moment: number): Promise<void> => globalThis.moveClockTo(moment);
