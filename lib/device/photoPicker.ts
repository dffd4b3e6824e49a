import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.85;
const MAY_BE_TRANSPARENT = /png|webp|gif|avif/;

export type PhotoChoice =
  | { outcome: "picked"; uri: string }
  | { outcome: "cancelled" }
  | { outcome: "denied" | "unreadable"; message: string };

/** iOS can hand over HEIC, which the server cannot read, and a camera's full size is slow to send. */
async function shrink({ uri, width, height, mimeType = "" }: ImagePickerAsset): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    edit.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await edit.renderAsync();
  // As a JPEG, a shop's cut-out would get a black ground. The server gives it a white one.
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
}

export async function choosePhoto(): Promise<PhotoChoice> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted)
    return {
      outcome: "denied",
      message: "Gift List may not use your photos. You can allow it in your device's settings.",
    };
  let asset: ImagePickerAsset | undefined;
  try {
    asset = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0];
    return asset ? { outcome: "picked", uri: await shrink(asset) } : { outcome: "cancelled" };
  } catch {
    const message = /hei[cf]/.test(asset?.mimeType ?? "")
      ? "HEIC photos cannot be read here. Save it as a JPEG first."
      : "That file is empty, damaged or not a photo. Choose another.";
    return { outcome: "unreadable", message };
  }
}
