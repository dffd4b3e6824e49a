import type { ChangeKey } from "@shared/api";
import type { PoolClient } from "pg";
import type { Backend, Caller } from "../backend";
import { digest } from "../lib/secrets";
import { recallResult, rememberResult } from "./retries";
import { dbOn, type Db } from "./statement";
import { withTransaction } from "./transaction";

/**
 * The scope of a change to who sees what. It runs alone, while every other write waits, so no claim can
 * slip in between a wish being hidden and the release that follows. Such changes are rare and short.
 */
export const ALL_VISIBILITY = Symbol("all visibility");

/** Writes that name the same scope, such as a wish's id, run one after another on every server. */
export type Scope = string | typeof ALL_VISIBILITY;

export interface Transaction {
  db: Db;
  /** Tells these users what to fetch again, once the transaction has committed. */
  signal: (userIds: Iterable<string>, keys: ChangeKey[]) => void;
}

export interface Change extends Transaction {
  actorId: string;
}

const VISIBILITY_LOCK = 0;

function beginSql(scope: Scope): string {
  if (scope === ALL_VISIBILITY) return `begin; select pg_advisory_xact_lock(${VISIBILITY_LOCK})`;
  const key = 1 + parseInt(digest(scope).slice(0, 12), 16);
  return `begin; select pg_advisory_xact_lock_shared(${VISIBILITY_LOCK}), pg_advisory_xact_lock(${key})`;
}

const dbByConnection = new WeakMap<PoolClient, Db>();

function dbOf(connection: PoolClient): Db {
  const db = dbByConnection.get(connection) ?? dbOn(connection);
  dbByConnection.set(connection, db);
  return db;
}

export async function transact<Result>(
  { pool, live }: Backend,
  scope: Scope,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const keysByUser = new Map<string, Set<ChangeKey>>();
  const signal: Transaction["signal"] = (userIds, keys) => {
    for (const userId of userIds)
      keysByUser.set(userId, new Set([...(keysByUser.get(userId) ?? []), ...keys]));
  };

  const result = await withTransaction(pool, beginSql(scope), (connection) =>
    work({ db: dbOf(connection), signal }),
  );
  live.announce(keysByUser);
  return result;
}

/** A signed-in person's write. A retry with the same `Idempotency-Key` gets the first result again. */
export const change = <Result>(
  caller: Caller,
  scope: Scope,
  work: (change: Change) => Promise<Result>,
): Promise<Result> =>
  transact(caller, scope, async (transaction) => {
    const { userId, retry } = caller;
    const earlier = retry && (await recallResult<Result>(transaction.db, userId, retry));
    if (earlier) return earlier.result;
    const result = await work({ ...transaction, actorId: userId });
    if (retry) await rememberResult(transaction.db, userId, retry, result);
    return result;
  });
