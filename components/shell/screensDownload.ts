// Installs the loader that `import()` needs.
import "expo";
import { createStore } from "@/lib/utils/store";

export type SignedInScreens = typeof import("./signedInScreens");

// Not `lazy`: React holds a Suspense fallback for 300 ms, however soon the download is done.
export const screensDownload = createStore<SignedInScreens | "failed" | null>(null);

export function downloadScreens(): void {
  import("./signedInScreens").then(screensDownload.set, () => screensDownload.set("failed"));
}
