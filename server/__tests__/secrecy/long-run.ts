// `tsx server/__tests__/secrecy/long-run.ts <histories> [seed] [processes]`: many of the owner's histories, on every
// core. It is cheaper than the test, whose runner tracks every promise and which plays one history at a time.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { startTestServer } from "../support/server";
import { ownersHistories, playOwnersHistory } from "./worlds/owner-experiment";
import { checkHistories } from "./worlds/runs";

/** Histories at once in one process, so that each wake-up of the server and the database finds more to do. */
const LANES = 4;

const [total, seed = 1, processes = availableParallelism()] = process.argv.slice(2).map(Number);
const numRuns = Math.ceil(total / processes / LANES);

async function playShard(shard: number) {
  const server = await startTestServer();
  let played = 0;
  const playLane = (lane: number) =>
    checkHistories(ownersHistories, numRuns, (seed * processes + shard) * LANES + lane, async (history) => {
      await playOwnersHistory(server, history);
      if (++played % 250 === 0) console.log(`Process ${shard + 1}: ${played} of ${numRuns * LANES}`);
    });
  const lanes = await Promise.allSettled(Array.from({ length: LANES }, (_, lane) => playLane(lane)));
  await server.close();
  for (const lane of lanes) if (lane.status === "rejected") throw lane.reason;
}

async function playAll() {
  if (!(total > 0)) throw new Error("Say how many histories to play.");
  const exits = await Promise.all(
    Array.from({ length: processes }, (_, shard) =>
      once(
        fork(process.argv[1], process.argv.slice(2), { env: { ...process.env, SHARD: String(shard) } }),
        "exit",
      ),
    ),
  );
  if (exits.some(([code]) => code !== 0)) throw new Error("Some histories failed.");
  console.log(
    `${numRuns * LANES * processes} histories passed in ${Math.round(process.uptime())} s, seed ${seed}.`,
  );
}

void (process.env.SHARD ? playShard(Number(process.env.SHARD)) : playAll());
