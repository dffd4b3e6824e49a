/** Has the browser keep the app's files. It does so only over HTTPS, and not in every private window. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker?.register("/offline-start.js").catch(() => undefined);
}
