import { pino, type Logger } from "pino";

export type Log = Logger;

export const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

interface SafeError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SafeError;
}

/** Leaves the message out: database and mail errors quote addresses, tokens and wish text in it. */
function withoutMessage(error: unknown): SafeError {
  if (!(error instanceof Error)) return { type: typeof error };
  const afterMessage = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? "";
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: afterMessage.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : withoutMessage(error.cause),
  };
}

/** Log an error as `log.error({ error }, "what failed")`. */
export const createLog = (level: LogLevel, destination?: { write: (line: string) => void }): Log =>
  pino({ level, base: null, serializers: { error: withoutMessage } }, destination);
