/** Crashlytics has no web version, and the web app contacts no host but its own. */
export const reportError = (_error: unknown): void => undefined;
