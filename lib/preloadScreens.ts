/** A phone has every screen in its bundle. */
export const preloadScreens = (): void => undefined;
