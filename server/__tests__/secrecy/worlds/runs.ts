/** How many histories a property gets. `HISTORIES=10000 SEED=7` is the long mode. */
import assert from "node:assert/strict";
import type { TestContext } from "node:test";
import fc from "fast-check";
import type { TestServer } from "../../support/server";
import type { History } from "../histories/turns";

const { HISTORIES, SEED = "1" } = process.env;
/** A wipe makes every connection plan every statement again. */
const HISTORIES_BETWEEN_WIPES = 500;
const SHRINKING_ATTEMPTS = 40;

interface Runs {
  usually: number;
  /** The part of `HISTORIES` that it gets in the long mode. */
  share?: number;
}

export const checkHistories = (
  histories: fc.Arbitrary<History>,
  numRuns: number,
  seed: number,
  property: (history: History) => Promise<void>,
) =>
  fc.assert(fc.asyncProperty(fc.limitShrink(histories, SHRINKING_ATTEMPTS), property), {
    numRuns,
    seed,
    unbiased: true,
    includeErrorInReport: true,
  });

/** Checks a property of histories, which names the things that each history covered. Gives their shares. */
export async function forHistories(
  context: TestContext,
  server: TestServer,
  histories: fc.Arbitrary<History>,
  { usually, share = 1 }: Runs,
  property: (history: History) => Promise<string[]>,
) {
  const numRuns = HISTORIES ? Math.ceil(Number(HISTORIES) * share) : usually;
  const covered = new Map<string, number>();
  let played = 0;

  await checkHistories(histories, numRuns, Number(SEED), async (history) => {
    if (++played % HISTORIES_BETWEEN_WIPES === 0)
      await server.backend.pool.query("truncate people, groups cascade");
    for (const name of new Set(await property(history))) covered.set(name, (covered.get(name) ?? 0) + 1);
  });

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
