/** A phone has the app's files already. */
export const prepareOfflineStart = (): void => undefined;
