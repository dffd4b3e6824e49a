import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { shrinkPhoto } from "./shrinkPhoto";

export type PhotoChoice =
  | { outcome: "picked"; uri: string }
  | { outcome: "cancelled" }
  | { outcome: "denied" | "unreadable"; message: string };

/** The system's picker hands over only the chosen photo, so no permission is asked for. */
export async function choosePhoto(): Promise<PhotoChoice> {
  let asset: ImagePickerAsset | undefined;
  try {
    asset = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0];
    return asset ? { outcome: "picked", uri: await shrinkPhoto(asset) } : { outcome: "cancelled" };
  } catch {
    if (!asset && (await getMediaLibraryPermissionsAsync()).status === "denied")
      return {
        outcome: "denied",
        message: "Gift List may not use your photos. You can allow it in your device's settings.",
      };
    const message = /hei[cf]/.test(asset?.mimeType ?? "")
      ? "HEIC photos cannot be read here. Save it as a JPEG first."
      : "That file is empty, damaged or not a photo. Choose another.";
    return { outcome: "unreadable", message };
  }
}
