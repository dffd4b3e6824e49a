// The build draws the ready sign-in page once for each side of these.

/** A window that is less wide is narrow. */
export const ROOMY_FROM = 360;
/** A window that is less high is short. */
export const TALL_FROM = 480;
