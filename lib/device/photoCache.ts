import { Image } from "expo-image";

export const forgetPhotos = (): Promise<unknown> =>
  Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
