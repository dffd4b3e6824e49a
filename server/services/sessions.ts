import DataLoader from "dataloader";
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

const selectSessions = prepared(
  { tokenHashes: "text[]" },
  ({ tokenHashes }) => sql<SessionHolder & { tokenHash: string }>`
    select user_id as "userId", id as "sessionId", token_hash as "tokenHash" from sessions
    where token_hash = any(${tokenHashes}) and expires_at > now()`,
);

async function findSessions(db: Db, tokens: readonly string[]): Promise<(SessionHolder | undefined)[]> {
  const hashes = tokens.map(digest);
  const rows = await selectSessions(db, { tokenHashes: hashes });
  const byHash = new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
  return hashes.map((hash) => byHash.get(hash));
}

export const findSession = async (db: Db, token: string): Promise<SessionHolder | undefined> =>
  (await findSessions(db, [token]))[0];

/** Looks up the requests that arrive together with one query. Nothing is cached, so a sign-out holds at once. */
export function sessionFinder(db: Db): (token: string) => Promise<SessionHolder | undefined> {
  const loader = new DataLoader((tokens: readonly string[]) => findSessions(db, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return (token) => loader.load(token);
}

/** Gives the new session's token. Only its digest is stored. */
export async function createSession(db: Db, userId: string): Promise<string> {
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
