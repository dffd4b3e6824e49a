import DataLoader from "dataloader";
import { and, eq, gt, lt, ne, sql } from "drizzle-orm";
import type { Caller, Visitor } from "../backend";
import { isAmong } from "../db/expressions";
import { sessions } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { digest, randomSecret } from "../lib/secrets";

// Longer than a year, so that someone who only comes at Christmas is still signed in.
const renewedExpiry = sql`now() + interval '400 days'`;

export interface SessionHolder {
  userId: string;
  sessionId: string;
}

const selectSessions = statement({ tokenHashes: "text[]" }, ({ tokenHashes }) =>
  qb
    .select({ userId: sessions.userId, sessionId: sessions.id, tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(isAmong(sessions.tokenHash, tokenHashes), gt(sessions.expiresAt, sql`now()`))),
);

async function findSessions(db: Db, tokens: readonly string[]): Promise<(SessionHolder | undefined)[]> {
  const hashes = tokens.map(digest);
  const rows = await selectSessions(db, { tokenHashes: hashes });
  const byHash = new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
  return hashes.map((hash) => byHash.get(hash));
}

export const findSession = async (db: Db, token: string): Promise<SessionHolder | undefined> =>
  (await findSessions(db, [token]))[0];

/** For a route that needs no session, and acts differently with one. */
export const sessionOfVisitor = async ({ db, token }: Visitor): Promise<SessionHolder | undefined> =>
  token ? findSession(db, token) : undefined;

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

/** Answers alike whether or not there was such a session. */
export async function revokeSession({ db, live }: Visitor, tokenHash: string): Promise<void> {
  const ended = await db
    .delete(sessions)
    .where(eq(sessions.tokenHash, tokenHash))
    .returning({ id: sessions.id });
  if (ended.length > 0) live.closeSessions(ended.map(({ id }) => id));
}
