import { LIMITS } from "@shared/limits";
import { json, type RequestHandler } from "express";
import multer, { MulterError } from "multer";
import { invalidField, HttpError } from "../lib/http-error";

/** Runs a parser, and words its errors for the caller. */
const explained =
  (parser: RequestHandler, explain: (error: unknown) => HttpError): RequestHandler =>
  (request, response, next) =>
    parser(request, response, (error?: unknown) => next(error ? explain(error) : undefined));

// Any content type will do: a bearer token cannot be sent by another site's form.
export const readJson = explained(json({ limit: LIMITS.jsonBytes, type: () => true }), (error) =>
  error instanceof Error && "type" in error && error.type === "entity.too.large"
    ? new HttpError("TOO_LARGE", `A request can be at most ${LIMITS.jsonBytes / 1024} KB.`)
    : new HttpError("INVALID_INPUT", "The request is not a JSON object in UTF-8."),
);

const noPhoto = (): HttpError => invalidField("photo", "Send one image in the multipart field “photo”.");

const upload = multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 } });

const requireFile: RequestHandler = (request, _response, next) => next(request.file ? undefined : noPhoto());

export const readPhotoUpload: RequestHandler[] = [
  explained(upload.single("photo"), (error) =>
    error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
      ? new HttpError("TOO_LARGE", `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`)
      : noPhoto(),
  ),
  requireFile,
];
