import type { ErrorCode } from "@shared/api";

/** A request that the server declines. The message is written for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, string>,
  ) {
    super(message);
  }
}

/** The one answer both for what does not exist and for what the caller may not see. */
export const notFound = (): Refusal => new Refusal("NOT_FOUND", "This is no longer available.");

export const notSignedIn = (): Refusal => new Refusal("UNAUTHENTICATED", "Sign in to continue.");

export const forbidden = (message: string): Refusal => new Refusal("FORBIDDEN", message);

export const invalidField = (field: string, message: string): Refusal =>
  new Refusal("INVALID_INPUT", message, { [field]: message });

export const limitReached = (holder: string, limit: number, things: string): Refusal =>
  new Refusal("LIMIT_REACHED", `${holder} can have at most ${limit.toLocaleString("en")} ${things}.`);

/** The first row of a lookup that the caller's sight has filtered. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}
