import type { ImagePickerAsset } from "expo-image-picker";
import { formatToSend, JPEG_QUALITY, sizeToSend } from "./photoSize";

/**
 * Draws the photo straight at its smaller size. expo-image-manipulator first draws it at full size, and older
 * iPhones refuse a canvas of more than 16.7 megapixels.
 */
export async function shrinkPhoto({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  const canvas = Object.assign(document.createElement("canvas"), sizeToSend(image));
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser gave no canvas.");
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, `image/${formatToSend(mimeType)}`, JPEG_QUALITY),
  );
  if (!blob) throw new Error("The browser could not encode the photo.");
  return URL.createObjectURL(blob);
}
