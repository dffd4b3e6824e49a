/** What this device holds about an account, apart from its token. */
import { appQueryClient } from "../api/queryCache";
import { keepCacheIn } from "../api/storedCache";
import { forgetListFiles } from "../device/listFiles";
import { forgetPhotos } from "../device/photoCache";
import { pushService } from "../push/service";
import { answerQuestion } from "../ui/confirmation";
import { clearToasts } from "../ui/toast";
import { closeAccountStorage, eraseAccountStorage, openAccountStorage } from "./accountStorage";
import { forgetPreferences, restorePreferences } from "./preferences";
import type { Account } from "./reducer";

let loaded: { userId: string; stopStoringCache: () => void } | undefined;

export async function forgetDeviceData(): Promise<void> {
  loaded?.stopStoringCache();
  loaded = undefined;
  closeAccountStorage();
  appQueryClient.clear();
  forgetPreferences();
  clearToasts();
  answerQuestion(false);
  // Whatever else keeps something of an account on the device belongs in this list.
  await Promise.allSettled([eraseAccountStorage(), pushService.forget(), forgetListFiles(), forgetPhotos()]);
}

/** Erases everyone else's first. */
export async function loadDeviceData({ userId, parentId }: Account): Promise<void> {
  if (loaded?.userId === userId) return;
  if (loaded) await forgetDeviceData();
  // A sign-out or a hand-over that was cut short may have left something behind.
  await eraseAccountStorage(userId);
  if (parentId) await Promise.allSettled([pushService.forget()]);
  const storage = openAccountStorage(userId);
  const [stopStoringCache] = await Promise.all([keepCacheIn(storage), restorePreferences(storage)]);
  loaded = { userId, stopStoringCache };
}
