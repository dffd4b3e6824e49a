import { Worker } from "node:worker_threads";
import { entryPoint } from "../../lib/worker-entry";
import { EngineStopped } from "../outage";
import type { EngineSetup, FromEngine, ToEngine } from "./messages";

export interface Listener {
  receive(bytes: Uint8Array): void;
  destroy(error: Error): void;
}

/** One run of the engine, from its start until it is closed or fails, as the server's thread sees it. */
export class EngineThread {
  readonly ready: Promise<void>;
  /** Settles when the thread is gone and has let go of its files. */
  readonly ended: Promise<EngineStopped>;
  private readonly worker: Worker;
  private readonly listeners = new Map<number, Listener>();
  private lastConnection = 0;
  private reason = new EngineStopped("The embedded database is closed.");

  constructor(setup: EngineSetup) {
    const { file, execArgv } = entryPoint("engine", import.meta.url);
    this.worker = new Worker(file, { workerData: setup, execArgv });
    this.worker.on("error", (error: Error) => (this.reason = new EngineStopped(error.message)));
    this.ended = new Promise((resolve) => this.worker.once("exit", () => resolve(this.reason)));
    this.ready = new Promise((resolve, reject) => {
      void this.ended.then(reject);
      this.worker.on("message", (message: FromEngine) => {
        if (message.kind === "reply") this.listeners.get(message.connection)?.receive(message.bytes);
        else if (message.kind === "ready") resolve();
        else this.reason = new EngineStopped(message.message, message.code);
      });
    });
    void this.ended.then((reason) => this.listeners.forEach((listener) => listener.destroy(reason)));
  }

  attach(listener: Listener): number {
    this.listeners.set(++this.lastConnection, listener);
    return this.lastConnection;
  }

  send(connection: number, bytes: Uint8Array): void {
    this.tell({ kind: "batch", connection, bytes });
  }

  detach(connection: number): void {
    this.listeners.delete(connection);
    this.tell({ kind: "hang-up", connection });
  }

  async close(): Promise<void> {
    this.tell({ kind: "close" });
    await this.ended;
  }

  private tell(message: ToEngine): void {
    this.worker.postMessage(message);
  }
}
