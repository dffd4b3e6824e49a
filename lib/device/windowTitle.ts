/** A phone has no window title. */
export const setWindowTitle = (_title: string): void => undefined;
