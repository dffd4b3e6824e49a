import { and, eq, lt, ne, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { sessions } from "../db/schema";
import { prepared, type Db } from "../db/statement";
import { digest, randomSecret } from "../lib/secrets";

// Longer than a year, so that someone who only comes at Christmas is still signed in.
const renewedExpiry = sql`now() + interval '400 days'`;

export interface SessionHolder {
  userId: string;
  sessionId: string;
}

const selectSession = prepared(
  { tokenHash: "text" },
  ({ tokenHash }) => sql<SessionHolder>`
    select user_id as "userId", id as "sessionId" from sessions where token_hash = ${tokenHash} and expires_at > now()`,
);

export const findSession = async (db: Db, token: string): Promise<SessionHolder | undefined> =>
  (await selectSession(db, { tokenHash: digest(token) }))[0];

/** Gives the new session's token. Only its digest is stored. */
export async function openSession(db: Db, userId: string): Promise<string> {
  const token = randomSecret();
  await db.insert(sessions).values({ userId, tokenHash: digest(token), expiresAt: renewedExpiry });
  return token;
}

/** Writes at most once a day. */
export async function renewSession({ db, sessionId }: Caller): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: renewedExpiry })
    .where(and(eq(sessions.id, sessionId), lt(sessions.expiresAt, sql`${renewedExpiry} - interval '1 day'`)));
}

/** Gives the ended sessions' ids, whose sockets are to be closed after the commit. */
export async function endSessions(db: Db, userId: string, exceptId?: string): Promise<string[]> {
  const ended = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), exceptId ? ne(sessions.id, exceptId) : undefined))
    .returning({ id: sessions.id });
  return ended.map(({ id }) => id);
}

export async function endOwnSession({ db, live, sessionId }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  live.closeSessions([sessionId]);
}
