/** A whole list is larger than any other JSON body, and may also come as a file. */
import { LIMITS } from "@shared/limits";
import type { RequestHandler } from "express";
import multer, { MulterError } from "multer";
import type { Backend } from "../backend";
import { invalidField } from "../lib/http-error";
import { decodeFile, listTooLarge } from "../lib/list-reading";
import { drawOnQuotas } from "../services/rate-limits";
import { jsonReader } from "./bodies";

/** As JSON, a list grows by its escapes and the names of its fields. */
const readListJson = jsonReader(2 * LIMITS.listBytes, listTooLarge);

const parseForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: LIMITS.listBytes, files: 1, fields: 1, fieldSize: LIMITS.listBytes },
}).single("file");

const readForm: RequestHandler = (request, response, next) =>
  parseForm(request, response, (error?: unknown) => {
    if (error instanceof MulterError && /^LIMIT_(?:FILE_SIZE|FIELD_VALUE)$/.test(error.code))
      return next(listTooLarge());
    if (error) return next(invalidField("file", "Send one file in the multipart field “file”."));
    if (request.file) request.body = { text: decodeFile(request.file.buffer) };
    next();
  });

/** A file's text becomes the body's field `text`. */
export const readList =
  (backend: Backend): RequestHandler =>
  async (request, response, next) => {
    await drawOnQuotas(backend, { lists: response.locals.session?.userId });
    (request.is("multipart") ? readForm : readListJson)(request, response, next);
  };
