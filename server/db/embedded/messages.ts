// What the server's thread and the engine's thread say to each other.
import type { Failure } from "./failure";

export interface EngineSetup {
  /** Where the PostgreSQL files lie. Null keeps them in memory. */
  cluster: string | null;
}

export type ToEngine =
  | { kind: "batch"; connection: number; bytes: Uint8Array }
  | { kind: "hang-up"; connection: number }
  | { kind: "close" };

export type FromEngine =
  | { kind: "ready" }
  | { kind: "reply"; connection: number; bytes: Uint8Array }
  | ({ kind: "failed" } & Failure);
