import type { ErrorCode } from "@shared/api";

/** A request that the server declines. The message is written for the person who made it. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, string>,
  ) {
    super(message);
  }
}

export class TooManyRequests extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(until: Date) {
    const seconds = Math.max(1, Math.ceil((until.getTime() - Date.now()) / 1000));
    const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : "a minute";
    super("TOO_MANY_REQUESTS", `Too many attempts. Try again in ${wait}.`);
    this.retryAfterSeconds = seconds;
  }
}

/** The one answer both for what does not exist and for what the caller may not see. */
export const notFound = (): HttpError => new HttpError("NOT_FOUND", "This is no longer available.");

export const notSignedIn = (): HttpError => new HttpError("UNAUTHENTICATED", "Sign in to continue.");

export const forbidden = (message: string): HttpError => new HttpError("FORBIDDEN", message);

export const invalidField = (field: string, message: string): HttpError =>
  new HttpError("INVALID_INPUT", message, { [field]: message });

export const limitReached = (holder: string, limit: number, things: string): HttpError =>
  new HttpError("LIMIT_REACHED", `${holder} can have at most ${limit.toLocaleString("en")} ${things}.`);

/** The first row of a lookup that is already limited to what the caller may see. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}
