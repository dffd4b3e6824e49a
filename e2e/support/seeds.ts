// What a test can have done inside the server's process, where the API is too slow or has no way.
import type { Pool } from "pg";
import { dbOn } from "@/server/db/statement";
import { createSession } from "@/server/services/sessions";

export { addAccount } from "@/server/__tests__/support/accounts";
export { addClubs, addCrowd, addNumberedWishes, ageClaim } from "@/server/__tests__/support/crowd";

/** Gives the session's token. */
export const addSession = (pool: Pool, userId: string): Promise<string> => createSession(dbOn(pool), userId);

/** Needs `movableClock`. The clock runs on from that moment. */
export const moveClockTo = async (_: Pool, moment: number): Promise<void> => globalThis.moveClockTo(moment);
