import { stat } from "node:fs/promises";
import { LIMITS } from "@shared/limits";
import pLimit, { type LimitFunction } from "p-limit";
import type { Metadata, Sharp as Image } from "sharp";
import { invalidField, HttpError } from "./http-error";
import { decodingCost } from "./image-memory";

export interface Jpegs {
  large: Buffer;
  thumb: Buffer;
}

const LARGE_PIXELS = 1600;
const THUMB_PIXELS = 192;
const DECODERS = ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map((format) => `VipsForeignLoad${format}File`);

type Sharp = (typeof import("sharp"))["default"];
let loading: Promise<Sharp> | undefined;

/** Loaded with the first photo, which keeps it out of the start-up time. */
const loadSharp = (): Promise<Sharp> =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.block({ operation: ["VipsForeignLoad"] });
    sharp.unblock({ operation: [...DECODERS, "VipsForeignLoadJpegBuffer"] });
    return sharp;
  }));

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

const MOST_DECODING_BYTES = 220e6;
/** The app shrinks a photo before sending it, so its photos are all light. */
const LIGHT = { pixels: LARGE_PIXELS ** 2, bytes: 48e6 };

// One of each at a time bounds the memory, and a light photo never waits behind a heavy one.
const lightQueue = pLimit(1);
const heavyQueue = pLimit(1);

/** Refuses an image that is past a limit. */
function queueFor(metadata: Metadata): LimitFunction {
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
  return width * height <= LIGHT.pixels && bytes <= LIGHT.bytes ? lightQueue : heavyQueue;
}

async function shrink(sharp: Sharp, image: Image): Promise<Jpegs> {
  const large = await image
    .autoOrient()
    .resize(LARGE_PIXELS, LARGE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
  return {
    large,
    thumb: await sharp(large).resize(THUMB_PIXELS, THUMB_PIXELS).jpeg({ quality: 80 }).toBuffer(),
  };
}

/** Upright JPEGs with no metadata, whatever the file was called. */
export async function reencode(path: string): Promise<Jpegs> {
  if ((await stat(path)).size === 0) throw badPhoto("That file is empty.");
  const sharp = await loadSharp();
  const image = sharp(path, { limitInputPixels: false, failOn: "error" });
  const fail = (error: Error): Promise<never> => Promise.reject(explain(error));
  const inTurn = queueFor(await image.metadata().catch(fail));
  return inTurn(() => shrink(sharp, image)).catch(fail);
}
