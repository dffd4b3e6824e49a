import { LIMITS } from "@shared/limits";
import { json, type RequestHandler } from "express";
import { HttpError } from "../lib/http-error";

// Any content type will do: a bearer token cannot be sent by another site's form.
const parseJson = json({ limit: LIMITS.jsonBytes, type: () => true });

const explain = (error: unknown): HttpError =>
  error instanceof Error && "type" in error && error.type === "entity.too.large"
    ? new HttpError("TOO_LARGE", `A request can be at most ${LIMITS.jsonBytes / 1024} KB.`)
    : new HttpError("INVALID_INPUT", "The request is not a JSON object in UTF-8.");

export const readJson: RequestHandler = (request, response, next) =>
  parseJson(request, response, (error?: unknown) => next(error ? explain(error) : undefined));
