import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { formatToSend, JPEG_QUALITY, sizeToSend } from "./photoSize";

/** Also converts HEIC, which iOS can hand over and the server cannot read. */
export async function shrinkPhoto(photo: ImagePickerAsset): Promise<string> {
  const edit = ImageManipulator.manipulate(photo.uri);
  const { width, height } = sizeToSend(photo);
  // One side only, so that the library keeps the proportions.
  if (width < photo.width || height < photo.height) edit.resize(width > height ? { width } : { height });
  const image = await edit.renderAsync();
  const format = formatToSend(photo.mimeType) === "png" ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
}
