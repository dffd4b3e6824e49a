import { setTimeout as pause } from "node:timers/promises";
import type { ChangeKey } from "@shared/api";
import type { PoolClient } from "pg";
import type { Backend, Caller } from "../backend";
import { startPadding } from "../lib/padding";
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
  /** Lets the reply go at once. Only for an actor who may see every claim that the change touches. */
  skipPadding: () => void;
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

type Signals = Map<string, Set<ChangeKey>>;

/** Gives the result once it is committed, with the signals that are then due. */
async function commit<Result>(
  { pool }: Backend,
  scope: Scope,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result; signals: Signals }> {
  const signals: Signals = new Map();
  const signal: Transaction["signal"] = (userIds, keys) => {
    for (const userId of userIds) signals.set(userId, new Set([...(signals.get(userId) ?? []), ...keys]));
  };
  const result = await withTransaction(pool, beginSql(scope), (connection) =>
    work({ db: dbOf(connection), signal }),
  );
  return { result, signals };
}

/** A write that has nothing to do with lists, such as a sign-in. */
export async function transact<Result>(
  backend: Backend,
  scope: Scope,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { result, signals } = await commit(backend, scope, work);
  backend.live.announce(signals);
  return result;
}

async function onceOnly<Result>(
  { userId, retry }: Caller,
  db: Db,
  work: () => Promise<Result>,
): Promise<Result> {
  const earlier = retry && (await recallResult<Result>(db, userId, retry));
  if (earlier) return earlier.result;
  const result = await work();
  if (retry) await rememberResult(db, userId, retry, result);
  return result;
}

/**
 * A signed-in person's write. A retry with the same `Idempotency-Key` gets the first result again.
 * The caller's reply, refusal and signal are padded (see lib/padding.ts), with no lock or connection held.
 */
export async function change<Result>(
  caller: Caller,
  scope: Scope,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const { userId: actorId, live, writePaddingMs } = caller;
  // A change to who sees what takes about twice as many statements.
  const padding = startPadding(writePaddingMs * (scope === ALL_VISIBILITY ? 2 : 1));
  let isPadded = writePaddingMs > 0;
  const skipPadding = (): void => void (isPadded = false);
  const held: Signals = new Map();
  try {
    const { result, signals } = await commit(caller, scope, (transaction) =>
      onceOnly(caller, transaction.db, () => work({ ...transaction, actorId, skipPadding })),
    );
    const ownKeys = isPadded && signals.get(actorId);
    if (ownKeys && signals.delete(actorId)) held.set(actorId, ownKeys);
    live.announce(signals);
    return result;
  } finally {
    if (isPadded) await padding();
    live.announce(held);
  }
}

/** Lets other requests run between steps. */
const REST_MS = 50;

/**
 * A change to who sees what that would hold up everyone if it were one transaction. `step` runs until it gives
 * `"done"`. Each step must leave the data whole, and a repeated request must finish what a failed one began.
 */
export async function changeInSteps(
  caller: Caller,
  step: (change: Change) => Promise<"more" | "done">,
): Promise<void> {
  while ((await change(caller, ALL_VISIBILITY, step)) === "more") await pause(REST_MS);
}
