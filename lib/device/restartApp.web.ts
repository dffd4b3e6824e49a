/** A full load, which also replaces screens whose downloads went with an older release. */
export const restartApp = (): void => window.location.assign("/");
