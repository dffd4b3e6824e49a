import type { ErrorCode } from "@shared/api";

const LOCAL_MESSAGES = {
  /** Not sent, because the app knew that it was offline. */
  OFFLINE: "You're offline.",
  /** Sent, and the connection failed: the server may have acted on it. */
  UNREACHABLE: "You're offline.",
  TIMEOUT: "The server took too long to answer.",
  /** Something answered that is not our API, such as a proxy's error page. */
  BAD_REPLY: "The server is not answering properly. Try again in a moment.",
  /** Dropped on purpose, as at sign-out. Never shown. */
  CANCELLED: "The request was cancelled.",
} as const;

type LocalCode = keyof typeof LOCAL_MESSAGES;
export type FailureCode = ErrorCode | LocalCode;

/** Every way in which a request fails. The message can be shown as it is. */
export class RequestFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly details: Record<string, string> = {},
  ) {
    super(message);
    this.name = "RequestFailure";
  }
}

export const localFailure = (code: LocalCode): RequestFailure =>
  new RequestFailure(code, LOCAL_MESSAGES[code]);

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is RequestFailure =>
  error instanceof RequestFailure && codes.includes(error.code);

/** Whether the same request could succeed later. */
export const isWorthRetrying = (error: unknown): boolean =>
  failedWith(error, "UNREACHABLE", "TIMEOUT", "BAD_REPLY", "INTERNAL", "UNAVAILABLE", "TOO_MANY_REQUESTS");

/** The same, or the request was never sent because the app was offline. */
export const isTemporary = (error: unknown): boolean =>
  isWorthRetrying(error) || failedWith(error, "OFFLINE");

export const failureText = (error: unknown): string =>
  error instanceof RequestFailure ? error.message : "Something went wrong. Try again.";
