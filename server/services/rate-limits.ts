/** Limits on guessing and on costly requests. Each counts only what it guards against. */
import type { Backend, Caller, Visitor } from "../backend";
import { countAttempt, readAttempts, refundAttempt } from "../db/attempt-store";
import { HttpError, TooManyRequests } from "../lib/http-error";

const QUOTAS = {
  mailToAddress: { max: 5, minutes: 30 },
  mailFromNetwork: { max: 60, minutes: 30 },
  emailChanges: { max: 10, minutes: 60 },
  signUps: { max: 200, minutes: 60 },
  lists: { max: 100, minutes: 10 },
  shopFetches: { max: 400, minutes: 10 },
  photos: { max: 100, minutes: 10 },
};

const GUESS_MINUTES = 15;
const WRONG_GUESSES = {
  perGuesser: 10,
  /** At one account's password, from all networks together. */
  perTarget: 50,
  /** Past this a network is not shut out, since neighbours share it. Each guesser on it gets fewer tries. */
  perNetwork: 100,
  perGuesserOnBusyNetwork: 2,
};

/** Which quotas to draw on, each with whom it is counted for. */
type Quotas = Partial<Record<keyof typeof QUOTAS, string>>;

/** Gives a function that takes the use back. A refused request uses nothing. */
export async function drawOnQuotas(backend: Backend, quotas: Quotas): Promise<() => Promise<void>> {
  const { db, rateLimitScale } = backend;
  const drawn: string[] = [];
  const refund = async (): Promise<void> => {
    for (const key of drawn) await refundAttempt(db, key);
  };
  for (const [name, holder] of Object.entries(quotas)) {
    const { max, minutes } = QUOTAS[name as keyof Quotas];
    const key = `${name} ${holder}`;
    const { count, expiresAt } = await countAttempt(db, key, minutes);
    drawn.push(key);
    if (count <= Math.ceil(max * rateLimitScale)) continue;
    await refund();
    throw new TooManyRequests(expiresAt);
  }
  return refund;
}

/** Work that fails does not count. */
export async function withinQuotas<Result>(
  backend: Backend,
  quotas: Quotas,
  work: () => Promise<Result>,
): Promise<Result> {
  const refund = await drawOnQuotas(backend, quotas);
  try {
    return await work();
  } catch (error) {
    await refund();
    throw error;
  }
}

/** A taken address counts too, since the reply tells that it has an account, but no address counts twice. */
export async function limitSignUps(visitor: Visitor, email: string): Promise<void> {
  const tried = `signUpOf ${visitor.network} ${email}`;
  const [earlier] = await readAttempts(visitor.db, [tried]);
  if (earlier) return;
  await drawOnQuotas(visitor, { signUps: visitor.network });
  await countAttempt(visitor.db, tried, QUOTAS.signUps.minutes);
}

const lastInLine = new Map<string, Promise<unknown>>();

function oneAtATime<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  return turn.finally(() => lastInLine.get(key) === turn && lastInLine.delete(key));
}

interface Guess {
  /** The error that says that the guess was wrong. */
  wrong: "BAD_CREDENTIALS" | "CODE_NOT_FOUND";
  guesser: string;
  /** What is guessed at, if many could gang up on it. */
  target?: string;
  /** What was tried, if it may be stored. Trying it again is then no new guess. */
  value?: string;
}

/** Only wrong guesses count. One guesser's tries wait for each other, so a burst gains none. */
function limitGuesses<Result>(visitor: Visitor, guess: Guess, check: () => Promise<Result>): Promise<Result> {
  const { db, network, rateLimitScale } = visitor;
  const { wrong, guesser, target = guesser, value } = guess;
  const counted = [`by ${guesser}`, `at ${target}`, `from ${network}`].map((key) => `${wrong} ${key}`);
  const reached = (max: number, count = 0): boolean => count >= max * rateLimitScale;

  return oneAtATime(guesser, async () => {
    const [own, atTarget, onNetwork] = await readAttempts(db, counted);
    const isBusy = reached(WRONG_GUESSES.perNetwork, onNetwork?.count);
    const tries = isBusy ? WRONG_GUESSES.perGuesserOnBusyNetwork : WRONG_GUESSES.perGuesser;
    if (own && reached(tries, own.count)) throw new TooManyRequests(own.expiresAt);
    if (atTarget && reached(WRONG_GUESSES.perTarget, atTarget.count))
      throw new TooManyRequests(atTarget.expiresAt);
    try {
      return await check();
    } catch (error) {
      if (!(error instanceof HttpError) || error.code !== wrong) throw error;
      const isRepeat =
        value && (await countAttempt(db, `${guesser} tried ${value}`, GUESS_MINUTES)).count > 1;
      if (!isRepeat) for (const key of counted) await countAttempt(db, key, GUESS_MINUTES);
      throw error;
    }
  });
}

/**
 * Counted by the stored hashes, so a new password starts afresh, and by network, so that a stranger's
 * guesses do not lock the owner out at once.
 */
export function limitPasswordGuesses<Result>(
  visitor: Visitor,
  account: string,
  passwordHashes: (string | null)[],
  check: () => Promise<Result>,
): Promise<Result> {
  const target = `${account} ${passwordHashes.join()}`;
  const guesser = `${target} ${visitor.network}`;
  return limitGuesses(visitor, { wrong: "BAD_CREDENTIALS", guesser, target }, check);
}

/** Without a session the network is the guesser. That stops only its look-ups, and neighbours can still join. */
export const limitInviteGuesses = <Result>(
  who: Visitor | Caller,
  code: string,
  check: () => Promise<Result>,
): Promise<Result> =>
  limitGuesses(
    who,
    { wrong: "CODE_NOT_FOUND", guesser: "userId" in who ? who.userId : who.network, value: code },
    check,
  );

/** The guesser is an address, so that a neighbour can still sign up. The quotas on sign-ups and mail bound addresses. */
export const limitAdmissionGuesses = <Result>(
  visitor: Visitor,
  guesser: string,
  code: string | undefined,
  check: () => Promise<Result>,
): Promise<Result> => limitGuesses(visitor, { wrong: "CODE_NOT_FOUND", guesser, value: code }, check);
