import { ctx as routeFiles } from "expo-router/_ctx";

/** Each screen is its own download. Fetching them all after sign-in lets any of them open offline. */
export function preloadScreens(): void {
  void Promise.allSettled(routeFiles.keys().map((file) => routeFiles(file) as unknown));
}
