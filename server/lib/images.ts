import { fork } from "node:child_process";
import { once } from "node:events";
import { stat } from "node:fs/promises";
import { LIMITS } from "@shared/limits";
import pLimit from "p-limit";
import type { Metadata } from "sharp";
import { invalidField, HttpError } from "./http-error";
import { decodingCost } from "./image-memory";
import { LARGE_PIXELS, openImage, shrink, type Jpegs } from "./shrink";
import { entryPoint } from "./worker-entry";

export type { Jpegs };

const badPhoto = (message: string): HttpError => invalidField("photo", message);

function explain({ message }: Error): HttpError {
  if (message.includes("unsupported image format"))
    return badPhoto("That file is not a JPEG, PNG, WebP, GIF or AVIF image.");
  if (/memory|alloc/i.test(message))
    return new HttpError(
      "UNAVAILABLE",
      "The server has too little memory for this photo. Try a smaller one.",
    );
  return badPhoto("That image is damaged or incomplete.");
}

const MOST_DECODING_BYTES = 140e6;
/** The app shrinks a photo before sending it, so its photos are all light. */
const LIGHT = { pixels: LARGE_PIXELS ** 2, bytes: 48e6 };

// One of each at a time bounds the memory, and a light photo never waits behind a heavy one.
const lightQueue = pLimit(1);
const heavyQueue = pLimit(1);

/** Says which queue decodes an image, and refuses one that is past a limit. */
function classify(metadata: Metadata): "light" | "heavy" {
  const { width, height, compression } = metadata;
  if (width * height > LIMITS.photoPixels)
    throw new HttpError("TOO_LARGE", `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  if (compression === "hevc") throw badPhoto("HEIC photos cannot be read. Save it as a JPEG first.");
  const { kind, bytes } = decodingCost(metadata);
  if (bytes > MOST_DECODING_BYTES)
    throw new HttpError(
      "TOO_LARGE",
      `This ${kind} of ${width} × ${height} pixels would take too much memory to open. Make it smaller first.`,
    );
  return width * height <= LIGHT.pixels && bytes <= LIGHT.bytes ? "light" : "heavy";
}

/** The server's own process would keep much of the memory after each heavy image, and so go on growing. */
async function shrinkInChildProcess(path: string): Promise<Jpegs> {
  const { file, execArgv } = entryPoint("shrink", import.meta.url);
  const child = fork(file, [path], {
    execArgv,
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
  // A child that ends without a message was killed. `explain` takes the word "memory" as the reason.
  let outcome = new Error("The process was ended, as it is when memory runs out.") as Jpegs | Error;
  child.on("message", (sent: Jpegs | Error) => (outcome = sent));
  await once(child, "close");
  if (outcome instanceof Error) throw outcome;
  return outcome;
}

/** Upright JPEGs with no metadata, whatever the file was called. */
export async function reencode(path: string): Promise<Jpegs> {
  if ((await stat(path)).size === 0) throw badPhoto("That file is empty.");
  const fail = (error: Error): Promise<never> => Promise.reject(explain(error));
  const weight = classify(await (await openImage(path)).metadata().catch(fail));
  return (weight === "light" ? lightQueue(shrink, path) : heavyQueue(shrinkInChildProcess, path)).catch(fail);
}
