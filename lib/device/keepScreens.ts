import type { AccountStorage } from "../session/accountStorage";

/** A phone shows its splash screen while the app starts. */
export function keepScreensIn(_storage: AccountStorage): () => void {
  return () => undefined;
}
