/** A phone's Back goes through the navigator, which can be held already. */
export const holdBrowserBack = (_ask: (goOn: () => void) => void): (() => void) | undefined => undefined;
