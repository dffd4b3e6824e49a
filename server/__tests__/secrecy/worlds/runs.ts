/** How many histories a property gets. `HISTORIES=10000 SEED=7` is the long mode. */
import assert from "node:assert/strict";
import type { TestContext } from "node:test";
import fc from "fast-check";
import pLimit from "p-limit";
import type { TestServer } from "../../support/server";
import type { History } from "../histories/turns";

const { HISTORIES, SEED = "1" } = process.env;
/** A wipe makes every connection plan every statement again. */
const HISTORIES_BETWEEN_WIPES = 500;
/** So that each wake-up of the server and the database finds more to do. */
const HISTORIES_AT_ONCE = 6;
const SHRINKING_ATTEMPTS = 40;

interface Runs {
  usually: number;
  /** The part of `HISTORIES` that it gets in the long mode. */
  share?: number;
  /** One, for a property that needs the database to itself. */
  atOnce?: number;
}

interface Draw extends Pick<Runs, "atOnce"> {
  seed: number;
  count: number;
  /** How many of the seed's histories to pass over. */
  skip?: number;
}

/** Plays histories, several at a time. The first that fails is then played alone, and shrunk. */
export async function checkHistories(
  histories: fc.Arbitrary<History>,
  { seed, count, skip = 0, atOnce = HISTORIES_AT_ONCE }: Draw,
  property: (history: History) => Promise<void>,
) {
  const checked = fc.asyncProperty(fc.limitShrink(histories, SHRINKING_ATTEMPTS), property);
  const drawing = { seed, unbiased: true };
  let failure: { place: number; error: unknown } | undefined;

  const inTurn = pLimit(atOnce);
  const play = async (history: History, place: number) => {
    if (!failure) await property(history).catch((error) => (failure ??= { place, error }));
  };
  const drawn = fc.sample(checked, { ...drawing, numRuns: count, path: String(skip) });
  await Promise.all(drawn.map(([history], place) => inTurn(play, history, skip + place)));
  if (!failure) return;

  await fc.assert(checked, {
    ...drawing,
    numRuns: 1,
    path: String(failure.place),
    includeErrorInReport: true,
  });
  throw new Error("A history failed beside others, and passed alone.", { cause: failure.error });
}

/** Checks a property of histories, which names the things that each history covered. Gives their shares. */
export async function forHistories(
  context: TestContext,
  server: TestServer,
  histories: fc.Arbitrary<History>,
  { usually, share = 1, atOnce }: Runs,
  property: (history: History) => Promise<string[]>,
) {
  const numRuns = HISTORIES ? Math.ceil(Number(HISTORIES) * share) : usually;
  const covered = new Map<string, number>();
  let played = 0;

  while (played < numRuns) {
    if (played > 0) await server.backend.pool.query("truncate people, groups cascade");
    const count = Math.min(HISTORIES_BETWEEN_WIPES, numRuns - played);
    await checkHistories(histories, { seed: Number(SEED), count, skip: played, atOnce }, async (history) => {
      for (const name of new Set(await property(history))) covered.set(name, (covered.get(name) ?? 0) + 1);
      played++;
    });
  }

  context.diagnostic(
    `${played} histories passed, seed ${SEED}: ${JSON.stringify(Object.fromEntries(covered))}`,
  );
  return {
    /** A property holds trivially for histories in which nothing happens, so each test says what must. */
    assertCovered(leastShares: Record<string, number>) {
      for (const [name, least] of Object.entries(leastShares)) {
        const count = covered.get(name) ?? 0;
        assert.ok(count >= least * played, `Only ${count} of ${played} histories had: ${name}`);
      }
    },
  };
}
