import { openURL } from "expo-linking";
import { showToast } from "../ui/toast";

export function openOutside(url: string): void {
  openURL(url).catch(() => showToast("That link could not be opened."));
}
