import { LIMITS } from "@shared/limits";
import { json, type RequestHandler } from "express";
import { HttpError } from "../lib/http-error";

export function jsonReader(limit: number, tooLarge: () => HttpError): RequestHandler {
  // Any content type will do: a bearer token cannot be sent by another site's form.
  const parseJson = json({ limit, type: () => true });
  const explain = (error: unknown): HttpError =>
    error instanceof Error && "type" in error && error.type === "entity.too.large"
      ? tooLarge()
      : new HttpError("INVALID_INPUT", "The request is not a JSON object in UTF-8.");
  return (request, response, next) =>
    parseJson(request, response, (error?: unknown) => next(error ? explain(error) : undefined));
}

export const readJson = jsonReader(
  LIMITS.jsonBytes,
  () => new HttpError("TOO_LARGE", `A request can be at most ${LIMITS.jsonBytes / 1024} KB.`),
);
