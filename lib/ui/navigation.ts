import { router, type Href } from "expo-router";
import { activeAccount } from "../session/activeAccount";

/** Goes back, or to `fallback` from a screen that was opened by link and has nothing behind it. */
export function leaveScreen(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(activeAccount.get()?.parentId ? "/handed-over" : fallback);
}
