import { setTimeout as pause } from "node:timers/promises";
import type { Log } from "../../lib/log";
import type { EngineSetup } from "./messages";
import { EngineThread } from "./thread";

const REST_AFTER_FAILED_START_MS = 1000;

/** Keeps an engine running: after a failure, the next connection starts another, which replays the log. */
export class Engine {
  private current?: Promise<EngineThread>;
  private closed = false;

  constructor(
    private readonly setup: EngineSetup,
    private readonly log: Log,
  ) {}

  running(): Promise<EngineThread> {
    return (this.current ??= this.start());
  }

  async close(): Promise<void> {
    this.closed = true;
    const thread = await this.current?.catch(() => undefined);
    await thread?.close();
  }

  private async start(): Promise<EngineThread> {
    const thread = new EngineThread(this.setup);
    try {
      await thread.ready;
    } catch (error) {
      // While the disk stays full, requests share this failure and do not each start an engine.
      void pause(REST_AFTER_FAILED_START_MS, undefined, { ref: false }).then(
        () => (this.current = undefined),
      );
      throw error;
    }
    void thread.ended.then((error) => {
      if (this.closed) return;
      this.log.error({ error }, "the embedded database stopped, and starts again with the next request");
      this.current = undefined;
    });
    return thread;
  }
}
