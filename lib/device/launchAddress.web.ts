export const launchAddress = (): string | null =>
  window.location.pathname + window.location.search + window.location.hash;
