import type { RecoveredSession } from "@shared/recovery";
import DataLoader from "dataloader";
import { and, eq, gt, isNotNull, lt, ne, sql } from "drizzle-orm";
import type { Caller, Visitor } from "../backend";
import { holds, isAmong } from "../db/expressions";
import { childParents, sessions } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { digest, randomSecret } from "../lib/secrets";

// Longer than a year, so that someone who only comes at Christmas is still signed in.
const renewedExpiry = sql`now() + interval '400 days'`;

export interface SessionHolder {
  /** Whom the session acts as: an account, or the child that it is handed over to. */
  userId: string;
  sessionId: string;
  /** Set while it is handed over. */
  childId?: string;
}

const selectSessions = statement({ tokenHashes: "text[]" }, ({ tokenHashes }) =>
  qb
    .select({
      userId: sessions.userId,
      sessionId: sessions.id,
      tokenHash: sessions.tokenHash,
      isHandedOver: sessions.isHandedOver,
      childId: sessions.childId,
      isParent: holds(isNotNull(childParents.userId)),
    })
    .from(sessions)
    .leftJoin(
      childParents,
      and(eq(childParents.childId, sessions.childId), eq(childParents.userId, sessions.userId)),
    )
    .where(and(isAmong(sessions.tokenHash, tokenHashes), gt(sessions.expiresAt, sql`now()`))),
);

type SessionRow = Awaited<ReturnType<typeof selectSessions>>[number];

async function findSessions(db: Db, tokens: readonly string[]): Promise<(SessionRow | undefined)[]> {
  const hashes = tokens.map(digest);
  const rows = await selectSessions(db, { tokenHashes: hashes });
  const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => byHash.get(hash));
}

/** A handed-over session never carries the parent's id, so no handler can read or write as the parent. */
function holderOf(row: SessionRow | undefined, asChild = false): SessionHolder | undefined {
  if (!row) return undefined;
  const { userId, sessionId, isHandedOver, childId, isParent } = row;
  if (!isHandedOver && !asChild) return { userId, sessionId };
  if (!childId) return undefined;
  // Once the child is gone or no longer this parent's, it acts under an id that is nobody's, and sees nothing.
  return { userId: isParent ? childId : sessionId, sessionId, childId };
}

export const findSession = async (db: Db, token: string): Promise<SessionHolder | undefined> =>
  holderOf((await findSessions(db, [token]))[0]);

/** What a device stores about its session. That includes the parent's id, which it needs after a take-back. */
export async function describeSession(
  db: Db,
  token: string,
  asChild: boolean,
): Promise<RecoveredSession | undefined> {
  const [row] = await findSessions(db, [token]);
  const holder = holderOf(row, asChild);
  if (!row || !holder) return undefined;
  return { token, userId: holder.childId ?? row.userId, parentId: holder.childId ? row.userId : null };
}

/** For a route that needs no session, and acts differently with one. */
export const sessionOfVisitor = async ({ db, token }: Visitor): Promise<SessionHolder | undefined> =>
  token ? findSession(db, token) : undefined;

/** Looks up the requests that arrive together with one query. Nothing is cached, so a sign-out holds at once. */
export function sessionFinder(
  db: Db,
): (token: string, asChild: boolean) => Promise<SessionHolder | undefined> {
  const loader = new DataLoader((tokens: readonly string[]) => findSessions(db, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return async (token, asChild) => holderOf(await loader.load(token), asChild);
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
