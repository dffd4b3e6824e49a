import { LIMITS } from "@shared/limits";
import pLimit from "p-limit";
import { invalidField, HttpError } from "./http-error";

export interface Jpegs {
  large: Buffer;
  thumb: Buffer;
}

const LARGE_PIXELS = 1600;
const THUMB_PIXELS = 192;
const DECODERS = ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map((format) => `VipsForeignLoad${format}Buffer`);

type Sharp = (typeof import("sharp"))["default"];
let loading: Promise<Sharp> | undefined;

/** Loaded with the first photo, which keeps it out of the start-up time. */
const loadSharp = (): Promise<Sharp> =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.block({ operation: ["VipsForeignLoad"] });
    sharp.unblock({ operation: DECODERS });
    return sharp;
  }));

const badPhoto = (message: string): HttpError => invalidField("photo", message);

/** A photo at the limit can take 400 MB while it is decoded, so they take turns. */
const inTurn = pLimit(1);

/** Upright JPEGs with no metadata, whatever the file was called. */
export async function reencode(file: Buffer): Promise<Jpegs> {
  if (file.length === 0) throw badPhoto("That file is empty.");
  const sharp = await loadSharp();
  const image = sharp(file, { limitInputPixels: false, failOn: "error" });

  const { width, height, compression } = await image.metadata().catch((error: Error) => {
    throw badPhoto(
      error.message.includes("unsupported image format")
        ? "That file is not a JPEG, PNG, WebP, GIF or AVIF image."
        : "That image is damaged or incomplete.",
    );
  });
  if (width * height > LIMITS.photoPixels) {
    throw new HttpError("TOO_LARGE", `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  if (compression === "hevc") throw badPhoto("HEIC photos cannot be read. Save it as a JPEG first.");

  const large = await inTurn(() =>
    image
      .autoOrient()
      .resize(LARGE_PIXELS, LARGE_PIXELS, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer(),
  ).catch(() => {
    throw badPhoto("That image is damaged or incomplete.");
  });
  return {
    large,
    thumb: await sharp(large).resize(THUMB_PIXELS, THUMB_PIXELS).jpeg({ quality: 80 }).toBuffer(),
  };
}
