// `tsx server/__tests__/secrecy/long-run.ts <histories> [seed] [processes]`: many of the owner's histories, on every
// core. It is cheaper than the test, whose runner tracks every promise.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { startTestServer } from "../support/server";
import { ownersHistories, playOwnersHistory } from "./worlds/owner-experiment";
import { checkHistories } from "./worlds/runs";

const [total, seed = 1, processes = availableParallelism()] = process.argv.slice(2).map(Number);
const count = Math.ceil(total / processes);

async function playShard(shard: number) {
  const server = await startTestServer();
  let played = 0;
  await checkHistories(ownersHistories, { seed: seed * processes + shard, count }, async (history) => {
    await playOwnersHistory(server, history);
    if (++played % 250 === 0) console.log(`Process ${shard + 1}: ${played} of ${count}`);
  }).finally(server.close);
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
  console.log(`${count * processes} histories passed in ${Math.round(process.uptime())} s, seed ${seed}.`);
}

void (process.env.SHARD ? playShard(Number(process.env.SHARD)) : playAll());
