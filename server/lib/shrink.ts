import type { Sharp as Image } from "sharp";

export interface Jpegs {
  large: Buffer;
  thumb: Buffer;
}

export const LARGE_PIXELS = 1600;
const THUMB_PIXELS = 192;
const DECODERS = ["JpegBuffer", "JpegFile", "PngFile", "WebpFile", "NsgifFile", "HeifFile"];

type Sharp = (typeof import("sharp"))["default"];
let loading: Promise<Sharp> | undefined;

/** Loaded with the first photo, which keeps it out of the start-up time. */
const loadSharp = (): Promise<Sharp> =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.block({ operation: ["VipsForeignLoad"] });
    sharp.unblock({ operation: DECODERS.map((decoder) => `VipsForeignLoad${decoder}`) });
    return sharp;
  }));

export const openImage = async (source: string | Buffer): Promise<Image> =>
  (await loadSharp())(source, { limitInputPixels: false, failOn: "error" });

export async function shrink(path: string): Promise<Jpegs> {
  const large = await (
    await openImage(path)
  )
    .autoOrient()
    .resize(LARGE_PIXELS, LARGE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
  const thumb = (await openImage(large)).resize(THUMB_PIXELS, THUMB_PIXELS).jpeg({ quality: 80 });
  return { large, thumb: await thumb.toBuffer() };
}
