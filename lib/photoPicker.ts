import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.85;

export type PhotoChoice =
  | { outcome: "picked"; uri: string }
  | { outcome: "cancelled" }
  | { outcome: "denied" | "unreadable"; message: string };

/** iOS can hand over HEIC, which the server cannot read, and a camera's full size is slow to send. */
async function asSmallJpeg(uri: string, width: number, height: number): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    edit.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await edit.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export async function choosePhoto(): Promise<PhotoChoice> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted)
    return {
      outcome: "denied",
      message: "Gift List may not use your photos. You can allow it in your device's settings.",
    };
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0];
    if (!asset) return { outcome: "cancelled" };
    return { outcome: "picked", uri: await asSmallJpeg(asset.uri, asset.width, asset.height) };
  } catch {
    return { outcome: "unreadable", message: "That file is empty, damaged or not a photo. Choose another." };
  }
}
