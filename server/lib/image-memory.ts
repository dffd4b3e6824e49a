import type { Metadata } from "sharp";

export interface DecodingCost {
  /** As a refusal names it. */
  kind: string;
  bytes: number;
}

/** Resizing and encoding the result. */
const OVERHEAD_BYTES = 32e6;
/** The rows of a PNG that the resizer holds at once. */
const BUFFERED_ROWS = 2000;

const JPEG_SAMPLES_PER_PIXEL: Record<string, number> = { "4:2:0": 1.5, "4:2:2": 2 };

/**
 * The memory that decoding will take, judged from the header. A plain JPEG or PNG is decoded a strip at a time, and
 * the other kinds whole. The factors were measured with libvips 8.18 and rounded up.
 */
export function decodingCost(image: Metadata): DecodingCost {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling = "" } = image;
  const isDeep = depth !== "uchar";
  const whole = (kind: string, bytesPerPixel: number): DecodingCost => ({
    kind,
    bytes: OVERHEAD_BYTES + width * height * bytesPerPixel,
  });

  if (format === "jpeg") {
    const samples = JPEG_SAMPLES_PER_PIXEL[chromaSubsampling] ?? channels;
    return isProgressive ? whole("progressive JPEG", 2 * samples) : whole("JPEG", 0);
  }
  if (format === "png") {
    // Grey and palette images are widened on the way, so every PNG counts as four channels.
    const rowBytes = width * 4 * (isDeep ? 2 : 1);
    const rows = Math.min(BUFFERED_ROWS, 2 * height + 100) + (isProgressive ? height : 0);
    return { kind: isProgressive ? "interlaced PNG" : "PNG", bytes: OVERHEAD_BYTES + rowBytes * rows };
  }
  if (format === "heif") return whole("AVIF", isDeep ? 24 : 16);
  return whole(format === "gif" ? "GIF" : "WebP", 5);
}
