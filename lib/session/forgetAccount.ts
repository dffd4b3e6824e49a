import { Image } from "expo-image";
import { appQueryClient } from "../api/queryCache";
import { pushService } from "../push/service";
import { answerQuestion } from "../ui/confirmation";
import { clearToasts } from "../ui/toast";
import { closeAccountStorage, eraseAccountStorage } from "./accountStorage";
import { activeAccount } from "./activeAccount";
import { forgetPreferences } from "./preferences";

/** Erases all that this device holds about the account, apart from the stored token. */
export async function forgetAccount(): Promise<void> {
  closeAccountStorage();
  activeAccount.set(null);
  appQueryClient.clear();
  forgetPreferences();
  clearToasts();
  answerQuestion(false);
  // Whatever else keeps something of an account on the device belongs in this list.
  await Promise.allSettled([
    eraseAccountStorage(),
    pushService.forget(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
