import { setStringAsync } from "expo-clipboard";
import { showToast } from "../ui/toast";

export async function copyText(text: string, confirmation = "Copied"): Promise<void> {
  showToast((await setStringAsync(text)) ? confirmation : "That could not be copied.");
}
