import * as screens from "./signedInScreens";

/**
 * A screen that needs a session. Phones have it in their bundle. The web downloads it after sign-in, and
 * shows a spinner meanwhile unless it is `invisible`.
 */
export const signedInScreen = <Screen,>(
  pick: (all: typeof screens) => Screen,
  _options?: { invisible: boolean },
): Screen => pick(screens);
