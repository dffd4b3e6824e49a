/**
 * The browser's Back and Forward reset the router without consulting its screens. Until the result is called, they
 * wait for `ask`. A browser without the Navigation API just goes.
 */
export function holdBrowserBack(ask: (goOn: () => void) => void): () => void {
  function hold(event: NavigateEvent): void {
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
    const { key } = event.destination;
    event.preventDefault();
    ask(() => navigation.traverseTo(key));
  }
  window.navigation?.addEventListener("navigate", hold);
  return () => window.navigation?.removeEventListener("navigate", hold);
}
