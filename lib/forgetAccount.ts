import { Image } from "expo-image";
import { closeAccountStorage, eraseAccountStorage } from "./accountStorage";
import { activeAccount } from "./activeAccount";
import { answerQuestion } from "./confirmation";
import { forgetPreferences } from "./preferences";
import { pushService } from "./push/service";
import { serverCache } from "./queryCache";
import { dismissToast } from "./toast";

/** Erases all that this device holds about the account, apart from the stored token. */
export async function forgetAccount(): Promise<void> {
  closeAccountStorage();
  activeAccount.set(null);
  serverCache.clear();
  forgetPreferences();
  dismissToast();
  answerQuestion(false);
  // Whatever else keeps something of an account on the device belongs in this list.
  await Promise.allSettled([
    eraseAccountStorage(),
    pushService.forget(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
