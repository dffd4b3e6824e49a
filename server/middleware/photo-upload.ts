/** A photo is written to disk as it arrives, so that slow or stalled uploads take no memory. */
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { LIMITS } from "@shared/limits";
import type { Request, RequestHandler, Response } from "express";
import multer, { MulterError } from "multer";
import { HttpError, invalidField } from "../lib/http-error";

/** Bounds the disk that one person can take. */
const UPLOADS_AT_ONCE = 10;
const STALL_SECONDS = 30;
export const UPLOAD_LIFETIME_MS = 3_600_000;

const uploadsIn = (dataDir: string): string => join(dataDir, "uploads");

const noPhoto = (): HttpError => invalidField("photo", "Send one image in the multipart field “photo”.");

function explain(error: unknown): unknown {
  if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE")
    return new HttpError("TOO_LARGE", `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);
  const isDiskError = error instanceof Error && "syscall" in error;
  return isDiskError ? error : noPhoto();
}

function receive(parse: RequestHandler, request: Request, response: Response): Promise<void> {
  return new Promise((resolve, reject) => {
    request.setTimeout(STALL_SECONDS * 1000, () => {
      // Ending the request is what makes multer delete the part that came.
      response.setHeader("Connection", "close").once("finish", () => request.destroy());
      reject(invalidField("photo", `The upload stalled for ${STALL_SECONDS} seconds. Try again.`));
    });
    parse(request, response, (error?: unknown) => {
      request.socket?.setTimeout(0);
      if (error) reject(explain(error));
      else if (request.file) resolve();
      else reject(noPhoto());
    });
  });
}

/** Gives a wrapper for handlers that take a photo. `request.file` is on disk for as long as the handler runs. */
export function photoUploads(dataDir: string): (handle: RequestHandler) => RequestHandler {
  const folder = uploadsIn(dataDir);
  const parse = multer({
    // As a function, so that the folder is not made before the first upload.
    storage: multer.diskStorage({ destination: (_request, _file, use) => use(null, folder) }),
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 },
  }).single("photo");
  const underWay = new Set<Response>();

  return (handle) => async (request, response, next) => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Multer would wait for ever for a request that has already ended.
    if (request.destroyed) return;
    const sender: unknown = response.locals.session?.userId;
    if ([...underWay].filter(({ locals }) => locals.session?.userId === sender).length >= UPLOADS_AT_ONCE) {
      response.setHeader("Retry-After", STALL_SECONDS);
      throw new HttpError(
        "TOO_MANY_REQUESTS",
        `You are already uploading ${UPLOADS_AT_ONCE} photos. Try again when they are done.`,
      );
    }
    underWay.add(response);
    try {
      await receive(parse, request, response);
      await handle(request, response, next);
    } finally {
      underWay.delete(response);
      if (request.file) await rm(request.file.path, { force: true });
    }
  };
}

/** Deletes the uploads that a crash left behind. Recent ones may belong to another server that shares the folder. */
export async function removeAbandonedUploads(dataDir: string): Promise<void> {
  const folder = uploadsIn(dataDir);
  for (const name of await readdir(folder).catch(() => [])) {
    const path = join(folder, name);
    const file = await stat(path).catch(() => null);
    if (file && file.mtimeMs < Date.now() - UPLOAD_LIFETIME_MS) await rm(path, { force: true });
  }
}
