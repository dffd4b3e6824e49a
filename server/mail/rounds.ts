/** Mail that nobody is waiting for: reminders, nudges, news of claims and the digest. */
import { setTimeout as pause } from "node:timers/promises";
import type { Backend } from "../backend";
import { transact } from "../db/change";
import type { Db } from "../db/statement";
import type { UpkeepJob } from "../db/upkeep";
import type { Courier } from "../lib/mail";
import { writeLetter } from "./letters";
import { queueMornings } from "./mornings";
import { leaseNext, markDone, retryLater } from "./queue";
import { queueNotices } from "./unread-notices";

const ROUND_EVERY_MS = 5_000;
const SENT_AT_ONCE = 3;
const LONGEST_SHUTDOWN_MS = 10_000;

/** Each queues a small batch, and says whether more may be due. */
const PLANNERS: ((db: Db, now: Date) => Promise<boolean>)[] = [
  (db, now) => queueNotices(db, "nudges", now),
  (db, now) => queueNotices(db, "claims", now),
  queueMornings,
];

interface Round {
  courier: Courier;
  clock: () => Date;
  stopped?: AbortSignal;
}

async function sendQueued(backend: Backend, { courier, clock, stopped }: Round): Promise<void> {
  const { db } = backend;
  while (!stopped?.aborted) {
    const mail = await leaseNext(db, clock());
    if (!mail) return;
    const letter = await writeLetter(backend, mail, clock());
    const delivery = letter && (await courier(letter));
    if (delivery === "deferred" || delivery === "failed") await retryLater(db, mail, clock());
    else await markDone(db, mail);
    // The rest wait for the next round, so that a mail server in trouble is not hammered.
    if (delivery === "failed") return;
  }
}

/** Queues what has fallen due, and sends it. Any number of servers may do so at once. */
export async function runMailRound(backend: Backend, round: Round): Promise<void> {
  for (const plan of PLANNERS) {
    let hasMore = true;
    while (hasMore && !round.stopped?.aborted)
      hasMore = await transact(backend, "mail", ({ db }) => plan(db, round.clock()));
  }
  const senders = Array.from({ length: SENT_AT_ONCE }, () => sendQueued(backend, round));
  // One sender's error must not end the round while the others are sending.
  await Promise.allSettled(senders);
  await Promise.all(senders);
}

/** `settled` lets a server that is stopping record the mail under way, which would otherwise go out again. */
export function mailChore(backend: Backend): UpkeepJob & { settled: () => Promise<unknown> } {
  const { courier } = backend.mailer;
  let round = Promise.resolve();
  return {
    name: "mail",
    everyMs: ROUND_EVERY_MS,
    run(_db, stopped) {
      if (courier) round = runMailRound(backend, { courier, clock: () => new Date(), stopped });
      return round;
    },
    settled: () => Promise.race([round.catch(() => {}), pause(LONGEST_SHUTDOWN_MS, null, { ref: false })]),
  };
}
