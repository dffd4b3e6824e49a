/** Pages are parsed in one thread, so that none holds up a request and a slow one can be stopped. */
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { LinkPreview } from "@shared/api";
import pLimit from "p-limit";
import { entryPoint } from "../lib/worker-entry";
import type { Download } from "./page";

const DEADLINE_MS = 3000;
const MOST_MEGABYTES = 256;
const IDLE_MS = 60_000;

const oneAtATime = pLimit(1);
let thread: Worker | undefined;
let idle: NodeJS.Timeout | undefined;

function stopThread(): void {
  void thread?.terminate();
  thread = undefined;
}

async function startThread(): Promise<Worker> {
  const { file, execArgv } = entryPoint("page-reader", import.meta.url);
  const worker = new Worker(file, { execArgv, resourceLimits: { maxOldGenerationSizeMb: MOST_MEGABYTES } });
  // A failure reaches whoever waits for a message. One that comes after the deadline must not end the server.
  worker.on("error", () => {});
  await once(worker, "message");
  worker.unref();
  return worker;
}

/** Rejects when the page takes too much time or memory. */
export const readInThread = (page: Download): Promise<LinkPreview> =>
  oneAtATime(async () => {
    clearTimeout(idle);
    thread ??= await startThread();
    try {
      thread.postMessage(page);
      const [preview] = await once(thread, "message", { signal: AbortSignal.timeout(DEADLINE_MS) });
      return preview as LinkPreview;
    } catch (error) {
      stopThread();
      throw error;
    } finally {
      idle = setTimeout(stopThread, IDLE_MS).unref();
    }
  });
