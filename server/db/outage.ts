export type Outage = "database" | "storage";

/** The embedded database has stopped or cannot start. `code` is the SQLSTATE that it gave. */
export class EngineStopped extends Error {
  constructor(
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

/** A write waited too long for its turn, and was not started. */
export class DatabaseBusy extends Error {}

/** disk_full, and the same from the file system. */
const NO_ROOM = /^(53100|ENOSPC|EDQUOT)$/;
/** Connection exceptions, shutdowns and restarts, too many connections, and a demoted primary. */
const SERVER_AWAY = /^(08(?!P01)...|57P0[1235]|53300|25006)$/;
const NETWORK_DOWN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives its own errors no code. */
const DRIVER_GAVE_UP =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client (has encountered a connection error|was closed))/;

/** Whether `error`, or an error that it wraps, means "try again shortly" and not a bug. */
export function outageOf(error: unknown): Outage | null {
  if (!(error instanceof Error)) return null;
  const code = "code" in error ? String(error.code) : "";
  if (NO_ROOM.test(code)) return "storage";
  if (error instanceof EngineStopped || error instanceof DatabaseBusy) return "database";
  if (SERVER_AWAY.test(code) || NETWORK_DOWN.test(code) || DRIVER_GAVE_UP.test(error.message))
    return "database";
  return outageOf(error.cause);
}
