import { ERROR_STATUS, type ErrorReply } from "@shared/api";
import type { ErrorRequestHandler } from "express";
import type { Backend } from "../backend";
import { outageOf } from "../db/outage";
import { notFound, HttpError, TooManyRequests } from "../lib/http-error";

const FOREIGN_KEY_VIOLATION = "23503";

const refersToDeletedRow = (error: unknown): boolean =>
  error instanceof Error &&
  (("code" in error && error.code === FOREIGN_KEY_VIOLATION) || refersToDeletedRow(error.cause));

/** Express marks an address that it cannot decode, or a file that it will not serve, with a 4xx status. */
const isBadAddress = (error: unknown): boolean =>
  error instanceof Error && "status" in error && Number(error.status) < 500;

function asHttpError(error: unknown, { log, storage }: Backend, route?: string): HttpError {
  if (error instanceof HttpError) return error;
  if (isBadAddress(error) || refersToDeletedRow(error)) return notFound();

  log.error({ error, route }, "A request failed");
  const outage = outageOf(error);
  storage.full ||= outage === "storage";
  if (outage === "storage")
    return new HttpError("UNAVAILABLE", "The server's disk is full, so nothing was saved.");
  if (outage)
    return new HttpError("UNAVAILABLE", "The server cannot reach its database. Try again in a moment.");
  return new HttpError("INTERNAL", "Something went wrong on the server. Try again.");
}

export const answerErrors =
  (backend: Backend): ErrorRequestHandler =>
  // Express knows an error handler by its four parameters.
  (error: unknown, request, response, _next) => {
    const { code, message, details } = asHttpError(error, backend, request.route?.path);
    if (response.headersSent) return void response.destroy();
    if (error instanceof TooManyRequests) response.setHeader("Retry-After", error.retryAfterSeconds);
    const reply: ErrorReply = { error: { code, message, details } };
    response.status(ERROR_STATUS[code]).json(reply);
  };
