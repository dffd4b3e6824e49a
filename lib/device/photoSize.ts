const LONGEST_SIDE = 1600;
const MAY_BE_TRANSPARENT = /png|webp|gif|avif/;

export const JPEG_QUALITY = 0.85;

interface PhotoSize {
  width: number;
  height: number;
}

/** A camera's full size is slow to send. */
export function sizeToSend({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** As a JPEG, a picture with a transparent background would get a black one. The server makes it white. */
export const formatToSend = (mimeType = ""): "png" | "jpeg" =>
  MAY_BE_TRANSPARENT.test(mimeType) ? "png" : "jpeg";
